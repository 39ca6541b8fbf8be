import type { Page } from '@playwright/test';
import type { Sample } from '@/history/sample';
import { DAY } from '@/time';
import { aCapture, times } from './testing/captures';
import { expect, test } from './testing/fixtures';
import { visit } from './testing/page';

const problem = (page: Page) => page.getByTestId('storage-problem');

/** The demo's last background sample can only come out of a working database. */
async function expectStoredWeek(page: Page) {
  await expect(page.getByText('Last background sample')).toBeVisible();
  await expect(page.getByText('None yet')).toBeHidden();
  await expect(problem(page)).toBeHidden();
}

test('a second tab says why it stores nothing, and shows live readings', async ({ page, context, openApp }) => {
  const { url } = await openApp(['--demo'], '/history');
  await expectStoredWeek(page);

  const second = await context.newPage();
  await second.goto(url);
  await expect(problem(second)).toContainText('open in another tab');
  await expect(second.getByLabel(/^RAM.*\d/).first()).toBeVisible();
  await expectStoredWeek(page);

  await page.close();
  await second.goto(`${url}/history`);
  await expectStoredWeek(second);
});

test('history outlives reloads', async ({ page, openApp }) => {
  await openApp(['--demo'], '/history');
  await expectStoredWeek(page);
  await page.route('**/api/demo/history', (route) => route.abort());
  for (let reload = 0; reload < 3; reload++) {
    await page.reload();
    await expectStoredWeek(page);
  }
});

test('a graph of the demo waits for its week, and never says that it is empty', async ({ page, openApp }) => {
  let sendWeek = () => {};
  const sent = new Promise<void>((resolve) => (sendWeek = resolve));
  await page.route('**/api/demo/history', (route) => sent.then(() => route.continue()));
  await openApp(['--demo'], '/cpu');
  await expect(page.getByLabel(/^CPU.*\d/).first()).toBeVisible();
  await expect(page.getByTestId('graph').getByLabel('Loading…')).toBeVisible();
  sendWeek();
  await expect(page.getByTestId('chart').first()).toBeVisible();
});

test('the demo gets a new week when it is opened days later', async ({ page, openApp }) => {
  await openApp(['--demo'], '/history');
  await expectStoredWeek(page);
  const before = await page.getByTestId('last-background-sample').innerText();

  await page.clock.setSystemTime(Date.now() + 3 * DAY);
  await page.route('**/api/demo/history', async (route) => {
    const week: Sample[] = await (await route.fetch()).json();
    await route.fulfill({ json: week.map((sample) => ({ ...sample, takenAt: sample.takenAt + 3 * DAY })) });
  });
  await page.reload();
  await expect(page.getByTestId('last-background-sample')).not.toHaveText(before, { useInnerText: true });
  await expectStoredWeek(page);
});

test('one address holds the databases of many sources', async ({ page, startHost, writeCapture }) => {
  test.slow();
  let port = 0;
  for (let source = 0; source < 7; source++) {
    const capture = writeCapture(aCapture(times(2, { cpuPercent: 10 + source })));
    const host = await startHost('--replay', capture, '--port', String(port));
    port = host.port;
    await visit(page, `${host.url}/history`);
    await expect(page.getByText(/^Collecting data/)).toBeVisible();
    await expect(problem(page)).toBeHidden();
    await page.goto('about:blank');
    await host.stop();
  }
});
