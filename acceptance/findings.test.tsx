import { act } from '@testing-library/react-native';
import { router } from 'expo-router';
import { saveSamples } from '@/history/samples';
import { aBackgroundSample, someMinutes } from '@/history/testing/aSample';
import { DAY, HOUR, MINUTE } from '@/time';
import { fireEvent, pass, screen, startApp } from './testing/app';

const NOW = new Date(2026, 2, 2, 12).getTime();

beforeEach(() => jest.setSystemTime(NOW));

const startWith = (samples) => startApp({ url: '/health', prepare: ({ store }) => saveSamples(store, samples) });

async function press(element) {
  fireEvent.press(element);
  await pass();
  await pass();
}

test('a fresh install has too little data to tell', async () => {
  await startWith([]);
  expect(screen.getByText('Too little data to tell')).toBeOnTheScreen();
  expect(screen.getByText(/^No stretch on battery/)).toBeOnTheScreen();
});

test('a quiet day says so, and what that rests on', async () => {
  await startWith(someMinutes(8 * 60, NOW, () => ({ thermalStatus: 'unknown' })));
  expect(screen.getByText('All quiet')).toBeOnTheScreen();
  expect(
    screen.getByText(/^History covers 8 h of 24 h \(480 samples\)\. Throttling was not checked/),
  ).toBeOnTheScreen();
});

test('a hot spell two days ago shows in the week, and opens its graph at that time', async () => {
  const hot = someMinutes(20, NOW - 2 * DAY, () => ({ batteryTempC: 46, charging: true }));
  await startWith([...hot, ...someMinutes(10, NOW - 2 * DAY + 10 * MINUTE)]);
  expect(screen.queryByTestId('finding-heat')).toBeNull();
  await press(screen.getByRole('radio', { name: '7 d' }));
  const finding = screen.getByTestId('finding-heat');
  expect(finding).toHaveTextContent(/The battery reached 46 °C\. Charging in 100 % of samples\./);
  expect(finding).toHaveTextContent(/Feb 28, 11:40 – 12:00 · 20 samples/);

  await press(finding);
  expect(screen.getByTestId('moment')).toHaveTextContent(/Feb 28, 11:40 – 12:00/);
  expect(screen.getByTestId('temperature-max')).toHaveTextContent(/46/);
  expect(screen.getByTestId('temperature-min')).toHaveTextContent(/46/);
  expect(screen.getByText(/^The figures are for the selected time/)).toBeOnTheScreen();
  act(() => router.back());
  expect(screen.getByTestId('tab-health')).toBeSelected();
});

test('a night on battery is told from two background samples', async () => {
  const [from, to] = [NOW - 12 * HOUR - 50 * MINUTE, NOW - 5 * HOUR - 10 * MINUTE];
  await startWith([
    aBackgroundSample({ takenAt: from, batteryPercent: 92 }),
    aBackgroundSample({ takenAt: to, batteryPercent: 41, batteryTempC: 33 }),
  ]);
  expect(screen.getByTestId('drain')).toHaveTextContent(
    /92 → 41 %6\.7 ?%\/hMar 1, 23:10 – Mar 2, 06:50Screen on in 0 % of samples · Peak 33 °C/,
  );
});

test('a long list shows its first few until all are asked for', async () => {
  const spells = [1, 2, 3, 4, 5, 6, 7].flatMap((hours) =>
    someMinutes(6, NOW - hours * HOUR, () => ({ batteryTempC: 41, plug: 'ac' })),
  );
  await startWith(spells);
  expect(screen.getAllByTestId('finding-heat')).toHaveLength(4);
  await press(screen.getByRole('button', { name: 'Show all (7)' }));
  expect(screen.getAllByTestId('finding-heat')).toHaveLength(7);
});

test('CPU usage that needs a second reading is being measured, not unavailable', async () => {
  await startWith([]);
  expect(screen.getByTestId('factor-cpu')).toHaveTextContent(/Measuring…/);
});
