import { readFileSync } from 'node:fs';
import Papa from 'papaparse';
import { expect, test } from './testing/fixtures';

test('a day of the demo exports as CSV, with ISO times and units in the headers', async ({ page, openApp }) => {
  await openApp(['--demo'], '/history');
  await expect(page.getByText(/Samples cover [1-9]\d+\s%/)).toBeVisible();
  await page.getByTestId('tab-dashboard').click();
  await page.getByRole('button', { name: 'Reports' }).click();
  const downloading = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Export as CSV' }).click();
  const { data } = Papa.parse(readFileSync(await (await downloading).path(), 'utf8'), { header: true });
  expect(data.length).toBeGreaterThan(20);
  expect(data[0]).toMatchObject({
    time: expect.stringMatching(/^\d{4}-\d\d-\d\dT.*Z$/),
    battery_temp_C: expect.stringMatching(/^\d\d(\.\d+)?$/),
  });
});
