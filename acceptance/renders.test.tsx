// What a tick costs React. Every string on screen goes through Text, and every picture through Drawing.
import * as drawing from '@/ui/Drawing';
import * as text from '@/ui/Text';
import { fireEvent, pass, phone, screen, startApp } from './testing/app';

async function textsRenderedBy(change) {
  const spy = jest.mocked(text.Text).mockClear();
  change();
  await pass(2000);
  return spy.mock.calls.map(([{ children }]) =>
    [children]
      .flat()
      .filter((part) => typeof part === 'string')
      .join(''),
  );
}

beforeEach(() => {
  jest.spyOn(text, 'Text');
  jest.spyOn(drawing, 'Drawing');
});

test('a tick renders nothing when nothing changed, and only the value that did', async () => {
  await startApp();
  await pass(64_000);
  jest.mocked(drawing.Drawing).mockClear();
  expect(await textsRenderedBy(() => {})).toEqual([]);
  expect(drawing.Drawing).not.toHaveBeenCalled();
  expect(await textsRenderedBy(() => (phone.battery.level = 81))).toEqual(['81', '\u00a0%']);
});

test('a tick renders nothing on hidden screens, which catch up when they are shown', async () => {
  await startApp();
  fireEvent.press(screen.getByTestId('tab-health'));
  await pass();
  fireEvent.press(screen.getByTestId('factor-storage'));
  await pass(4000);
  jest.mocked(drawing.Drawing).mockClear();
  expect(await textsRenderedBy(() => (phone.battery.temperature = 460))).toEqual([]);
  expect(drawing.Drawing).not.toHaveBeenCalled();
  fireEvent.press(screen.getByLabelText('Back'));
  await pass();
  expect(screen.getByTestId('factor-temperature')).toHaveTextContent(/46 °C/);
});
