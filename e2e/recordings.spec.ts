import { readFileSync } from 'node:fs';
import type { Page } from '@playwright/test';
import Papa from 'papaparse';
import { aCapture, times } from './testing/captures';
import { expect, test } from './testing/fixtures';
import { visit } from './testing/page';
import { printToPdf, squeezed, watchPrinting } from './testing/pdf';

const THROTTLED = '/recordings/demo-highest-graphics';
const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true });
const rows = (page: Page) => page.getByTestId('recording').filter({ visible: true });

async function record(page: Page, name: string) {
  await button(page, 'Record').click();
  await page.getByLabel('Name').fill(name);
  await button(page, 'Start').click();
  await expect(page.getByText('Recording now')).toBeVisible();
}

/** A driven browser keeps every tab visible. */
const setVisibility = (page: Page, value: DocumentVisibilityState) =>
  page.evaluate((state) => {
    Object.defineProperty(document, 'visibilityState', { value: state, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, value);

async function exportedRows(page: Page) {
  const [download] = await Promise.all([page.waitForEvent('download'), button(page, 'Export as CSV').click()]);
  const text = readFileSync(await download.path(), 'utf8');
  return { name: download.suggestedFilename(), data: Papa.parse<Record<string, string>>(text, { header: true }).data };
}

test('with the tab hidden the host records, and the page still notifies', async ({ page, context, replay }) => {
  await context.grantPermissions(['notifications']);
  await page.addInitScript(() => {
    window.Notification = class extends Notification {
      constructor(title: string, options: NotificationOptions) {
        super(title, options);
        document.documentElement.dataset.notified = title;
      }
    };
  });
  // Each snapshot is 12 s of the phone's time, so the alert's minute is over at the sixth.
  const hot = times(100, { battery: { temperature: 470 }, thermalStatus: 3 });
  await replay(aCapture(hot.map((change, tick) => ({ ...change, awakeMs: tick * 12_000 }))));
  await button(page, 'Record').click();
  await page.route('**/api/probe/snapshot', (route) => route.abort());
  await button(page, 'Start').click();
  await expect(page.getByText('Recording now')).toBeVisible();
  await setVisibility(page, 'hidden');
  await expect(page.locator('html')).toHaveAttribute('data-notified', 'High temperature', { timeout: 60_000 });

  await setVisibility(page, 'visible');
  await button(page, 'Stop').click();
  await expect(page.getByTestId('verdict').filter({ visible: true })).toHaveText('Throttling reported');
  expect((await exportedRows(page)).data.length).toBeGreaterThanOrEqual(6);
});

test('a recording of this computer outlives its page, and a killed host', async ({ page, openApp, startHost }) => {
  const host = await openApp();
  await record(page, 'Build <b>=1');
  await page.goto('about:blank');
  await page.waitForTimeout(6000);
  await openApp(host);
  await expect(page.getByTestId('recorder')).toHaveText(/Recording now.*\d+\s(s|min) of 1\sh/);

  await host.stop('SIGKILL');
  await startHost('--port', String(host.port));
  await expect(button(page, 'Record')).toBeVisible();
  await page.getByTestId('open-recordings').click();
  await rows(page).click();
  await expect(page.getByRole('heading', { name: 'Build <b>=1' })).toBeVisible();
  await expect(page.getByText('It was cut short')).toBeVisible();
  await expect(page.getByText('The device gave no thermal status')).toBeVisible();
  const { name, data } = await exportedRows(page);
  expect(name).toMatch(/^[\d-]+Build-b-=1\.csv$/);
  expect(Number(data[1]!.elapsed_s)).toBeCloseTo(5, -0.5);
  expect(data[1]).toMatchObject({ cpu_percent: expect.stringMatching(/^\d/), thermal_status: '' });
});

test('the demo’s throttled recording: its verdict, one cursor on every graph, and its CSV', async ({
  page,
  openApp,
}) => {
  await openApp(['--demo'], THROTTLED);
  await expect(page.getByText(/^The system first reported it after \d+\smin\.$/)).toBeVisible();
  await expect(page.getByTestId('level-severe')).toHaveText(/\d\smin/);
  await page.getByRole('slider', { name: /^Cluster 3 clock/ }).hover();
  const tooltips = page.getByTestId('chart-tooltip');
  await expect(tooltips).toHaveCount(8);
  const [time] = /\d\d:\d\d$/.exec((await tooltips.first().textContent())!)!;
  await expect(tooltips).toContainText(Array(8).fill(time));

  const { data } = await exportedRows(page);
  expect(data).toHaveLength(481);
  expect(data.at(-1)).toMatchObject({ elapsed_s: '2400', thermal_status: 'severe', plugged: 'false' });
  expect(Number(data.at(-1)!.battery_power_W)).toBeLessThan(-2);
});

test('a recording prints as a PDF with its verdict on page one, and is listed', async ({ page, openApp }, info) => {
  const printing = await watchPrinting(page);
  const host = await openApp(['--demo'], THROTTLED);
  await button(page, 'Export as PDF').click();
  const { pages, ...pdf } = await printToPdf(page, await printing.document(), info.outputPath('recording.pdf'));
  expect(pdf).toMatchObject({ split: [], images: 0, requests: [] });
  expect(pages).toHaveLength(3);
  for (const text of ['Racing game, highest graphics', 'Simulated phone', 'Throttling reported', 'Battery used']) {
    expect(pages[0]).toContain(squeezed(text));
  }
  expect(pages.join().split(squeezed('First throttling report'))).toHaveLength(9);

  await openApp(host, '/reports');
  await expect(page.getByTestId('report')).toContainText('Racing game, highest graphics');
});

test('the demo’s two recordings compare; a deleted one stays deleted, in that browser', async ({
  page,
  browser,
  openApp,
}) => {
  const host = await openApp(['--demo'], '/recordings');
  await expect(rows(page)).toHaveText([/highest.*Throttling reported/, /medium.*No throttling reported/]);
  await button(page, 'Compare').click();
  await expect(page.getByTestId('fact').filter({ hasText: 'Severe' })).toHaveText(/\d\smin0\ss$/);
  await page.getByRole('slider', { name: /^Battery temperature/ }).hover();
  await expect(page.getByTestId('chart-tooltip').nth(1)).toHaveText(/^4\d.*highest graphics3\d.*medium graphics/);

  await openApp(host, THROTTLED);
  await button(page, 'Delete').click();
  await page.getByTestId('dialog-confirm').click();
  await expect(rows(page)).toHaveText([/medium/]);
  await openApp(host, THROTTLED);
  await expect(page.getByText('There is no such recording')).toBeVisible();

  const elsewhere = await browser.newPage();
  await visit(elsewhere, `${host.url}/recordings`);
  await expect(rows(elsewhere)).toHaveCount(2);
  await elsewhere.close();
});
