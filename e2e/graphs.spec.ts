import type { Locator, Page } from '@playwright/test';
import { expect, test } from './testing/fixtures';

const HOUR = 3_600_000;
const tooltipOf = (page: Page) => page.getByTestId('chart-tooltip');
const choose = (page: Page, name: string) => page.getByRole('radio', { name, exact: true }).click();

/** Puts a finger on the middle of `target` and moves it, as a touch screen would. Returns what lifts it. */
async function swipe(page: Page, target: Locator, dx: number, dy: number) {
  const { x, y, width, height } = (await target.boundingBox())!;
  const screen = await page.context().newCDPSession(page);
  const touch = (type: 'touchStart' | 'touchMove', part: number) =>
    screen.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: [{ x: x + width / 2 + dx * part, y: y + height / 2 + dy * part }],
    });
  // Sent at once, so that a slow machine does not turn the swipe into a long press.
  await Promise.all([touch('touchStart', 0), ...[0.25, 0.5, 0.75, 1].map((part) => touch('touchMove', part))]);
  return () => screen.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test('acceptance 1: a fresh install shows the empty state in History, and no graph', async ({ page, openApp }) => {
  await openApp([], '/history');
  await expect(page.getByText('Collecting data, check back in a few minutes.')).toBeVisible();
  await expect(page.getByTestId('graph').locator('canvas')).toHaveCount(0);
});

test('every metric of the demo week is drawn, and clearing empties it', async ({ page, openApp }) => {
  await openApp(['--demo'], '/history');
  const graph = page.getByTestId('graph');
  await choose(page, '7 d');
  await expect(page.getByTestId('metric-clock3')).toBeVisible();

  const pictures = new Set<string>();
  const picture = () => graph.locator('canvas').evaluate((canvas: HTMLCanvasElement) => canvas.toDataURL());
  for (const chip of await page.getByRole('radiogroup', { name: 'Metric' }).getByRole('radio').all()) {
    await chip.click();
    await expect(graph.getByRole('heading')).toHaveText(await chip.innerText());
    // A blank canvas packs into far less.
    await expect.poll(() => picture().then((drawn) => drawn.length > 5000 && !pictures.has(drawn))).toBe(true);
    pictures.add(await picture());
  }
  expect(pictures.size).toBe(11);

  const storedBytes = () => page.evaluate(async () => (await navigator.storage.estimate()).usage);
  const before = await storedBytes();
  await page.getByRole('button', { name: 'Clear history' }).click();
  await page.getByTestId('dialog-confirm').click();
  await expect(page.getByText('Collecting data, check back in a few minutes.')).toBeVisible();
  await expect.poll(storedBytes).toBeLessThan(before - 100_000);
});

test('the mouse and the arrow keys read values off the graph', async ({ page, openApp }) => {
  await openApp(['--demo'], '/history');
  const chart = page.getByRole('slider', { name: /^CPU usage: from/ });
  await chart.hover();
  await expect(tooltipOf(page)).toHaveText(/\d+\s%.*\d:\d\d/);
  await page.mouse.move(0, 0);
  await expect(tooltipOf(page)).toHaveCount(0);

  await chart.press('Home');
  await chart.press('ArrowRight');
  await expect(chart).toHaveAttribute('aria-valuenow', '1');
  await expect(tooltipOf(page)).toContainText((await chart.getAttribute('aria-valuetext'))!.split(', ').at(-1)!);
  await chart.press('Escape');
  await expect(tooltipOf(page)).toHaveCount(0);
});

test('a link opens the graph on its moment', async ({ page, openApp }) => {
  const to = Date.now() - 50 * HOUR;
  await openApp(['--demo'], `/history?metric=temperature&from=${to - 3 * HOUR}&to=${to}`);
  await expect(page.getByRole('slider', { name: /^Battery temperature/ })).toBeVisible();
  await expect(page.getByTestId('chart-legend')).toContainText('Selected time');
  await page.getByRole('button', { name: 'Back to now' }).click();
  await expect(page.getByTestId('chart-legend')).not.toContainText('Selected time');
  await expect(page).toHaveURL(/\/history$/);
});

test.describe('on a touch screen', () => {
  test.use({ hasTouch: true, viewport: { width: 360, height: 640 } });

  test('a sideways drag moves the cursor, and an upright one scrolls', async ({ page, openApp }) => {
    await openApp(['--demo'], '/history');
    const chart = page.getByTestId('chart');
    await expect(chart).toBeVisible();
    const { x, y, width } = (await chart.boundingBox())!;

    let lift = await swipe(page, chart, -90, 4);
    await expect(tooltipOf(page)).toBeVisible();
    const cursorX = async () => (await page.getByTestId('chart-cursor').boundingBox())!.x;
    await expect.poll(async () => Math.abs((await cursorX()) - (x + width / 2 - 90))).toBeLessThan(25);
    await lift();
    await expect(tooltipOf(page)).toHaveCount(0);
    expect((await chart.boundingBox())!.y).toBe(y);

    await chart.tap();
    await expect(tooltipOf(page)).toBeVisible();
    await chart.tap();
    await expect(tooltipOf(page)).toHaveCount(0);

    lift = await swipe(page, chart, 3, -120);
    await expect.poll(async () => (await chart.boundingBox())!.y).toBeLessThan(y - 50);
    await expect(tooltipOf(page)).toHaveCount(0);
    await lift();
  });
});

test('an alert opens its graph in view, and Back returns to the list', async ({ page, openApp }) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await openApp(['--demo'], '/history');
  await expect(page.getByTestId('chart')).toBeVisible();
  await page.getByRole('button', { name: 'Clear history' }).scrollIntoViewIfNeeded();
  await page.getByTestId('tab-alerts').click();
  await page.getByTestId('alert-event').first().click();
  await expect(page.getByTestId('moment')).toBeInViewport();
  await expect(page.getByRole('radio', { name: /^1\sh$/ })).toBeChecked();
  await page.goBack();
  await expect(page.getByTestId('tab-alerts')).toHaveAttribute('aria-selected', 'true');
});
