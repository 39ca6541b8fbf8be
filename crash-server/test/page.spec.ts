import { randomUUID } from 'node:crypto';
import { expect } from '@playwright/test';
import { aReport, test as base, times } from './testing/backend';
import hermes from './testing/hermesCrash.json';

const test = base.extend({
  httpCredentials: ({ backend }, provide) => provide({ username: 'maintainer', password: backend.token }),
});

test('crashes are grouped by cause, with counts, installs, versions, models, trend and breadcrumbs', async ({
  backend,
  page,
}) => {
  await page.goto(backend.url);
  await expect(page.getByText('No reports yet')).toBeVisible();

  const installId = randomUUID();
  const moved = aReport().stack.replaceAll('00', '77');
  await backend.postAll([
    aReport({ installId, occurredAt: Date.now() - 40 * 864e5 }),
    aReport({ installId }),
    aReport({ appVersion: '1.1.0', deviceModel: 'Samsung SM-S911B', stack: moved }),
  ]);
  await backend.postAll([aReport({ message: 'App not responding', stack: '', kind: 'anr' })]);
  await page.goto(backend.url);
  const rows = page.locator('tbody tr');
  await expect(rows.getByRole('link')).toHaveText([/TypeError/, 'App not responding']);
  await expect(rows.first().getByRole('cell')).toHaveText([/./, '3', '2']);
  await expect(rows.first().getByRole('img')).toHaveAccessibleName('2 reports in the last 30 days');

  await page.getByRole('link', { name: 'Latest' }).click();
  await expect(rows.getByRole('link')).toHaveText(['App not responding', /TypeError/]);
  await page.getByLabel('Seen in').selectOption('1.1.0');
  await page.getByRole('button', { name: 'Show' }).click();
  await expect(rows).toHaveCount(1);

  await rows.getByRole('link').click();
  const items = (role, name) => page.getByRole(role, { name }).getByRole('listitem');
  await expect(page.getByRole('definition')).toHaveText(['3', '2']);
  await expect(page.getByRole('img')).toHaveAccessibleName('3 reports in the last 90 days');
  await expect(items('region', 'Versions')).toHaveText(['1.0.02', '1.1.01']);
  await expect(items('region', 'Models')).toHaveText(['Google Pixel 82', 'Samsung SM-S911B1']);
  await expect(items('list', 'Breadcrumbs')).toHaveText(['/', '/battery']);
});

test('every cause can be reached, a page at a time', async ({ backend, page }) => {
  await backend.postAll(times(30, (n) => aReport({ message: `Error in step${n}` })));
  await page.goto(backend.url);
  const titles = page.locator('tbody a');
  const first = await titles.allTextContents();
  await page.getByRole('link', { name: 'Next' }).click();
  await expect(titles).toHaveCount(5);
  expect(new Set([...first, ...(await titles.allTextContents())]).size).toBe(30);
  expect((await page.goto(`${backend.url}/?cause=gone`)).status()).toBe(404);
});

test.describe('even with no content security policy', () => {
  test.use({ bypassCSP: true });

  test('markup in a report or a source map stays text', async ({ backend, page }) => {
    const markup = (field) =>
      `"'></title></pre></select><img src=x onerror="self.ran=1"><script>self.ran=1</script>${field}`;
    const [message, appVersion, deviceModel, osVersion, screen, line, code] = ['m', 'v', 'd', 'o', 'b', 's', 'c'].map(
      markup,
    );
    const stack = `at ${markup('f')} (index.android.bundle:1:1)\n${line}`;
    await backend.postAll([aReport({ message, appVersion, deviceModel, osVersion, stack, breadcrumbs: [screen] })]);
    const map = { version: 3, names: [], sources: ['<img>.ts'], sourcesContent: [code], mappings: 'AAAA' };
    await backend.asMaintainer(`/v1/source-maps/${encodeURIComponent(appVersion)}`, {
      method: 'PUT',
      body: JSON.stringify(map),
    });

    const expectAsText = async (texts) => {
      for (const text of texts) await expect(page.locator('main')).toContainText(text);
      await expect(page.locator('img, script')).toHaveCount(0);
      expect(await page.evaluate('self.ran')).toBeUndefined();
    };
    const response = await page.goto(`${backend.url}/?version=${encodeURIComponent(appVersion)}`);
    expect(response.headers()['content-security-policy']).toContain("default-src 'none'");
    await expectAsText([message, appVersion, deviceModel, markup('f')]);
    await page.locator('tbody a').click();
    await expectAsText([message, appVersion, deviceModel, osVersion, screen, line, code, '<img>.ts']);
  });
});

// hermesCrash.json holds a stack that Hermes printed, and the map that its compiler wrote for that bytecode.
test('a Hermes bytecode stack is mapped to source by a map uploaded later', async ({ backend, page }) => {
  const upload = async (version, map) =>
    (await backend.asMaintainer(`/v1/source-maps/${version}`, { method: 'PUT', body: JSON.stringify(map) })).status;
  await backend.postAll([aReport({ stack: hermes.stack })]);
  const [{ id }] = await backend.sql('select cause_id as id from reports');
  const expectStack = async (pattern) => {
    for (const { url } of backend.copies) {
      await page.goto(`${url}/?cause=${id}`);
      await expect(page.getByRole('list', { name: 'Stack' })).toContainText(pattern, { useInnerText: true });
    }
  };

  expect(await upload('0.9.0', hermes.map)).toBe(201);
  await expectStack(/at readLevel \(address at/);
  await expect(page.getByText('No uploaded source map covers this stack')).toBeVisible();

  expect(await upload('1.0.0', hermes.map)).toBe(201);
  for (const notAMap of [null, 'text', {}, { version: 3, sources: [], names: [], mappings: 5 }]) {
    expect(await upload('1.0.0', notAMap)).toBe(400);
  }
  await expectStack(/readLevel battery\.js:2:\d+\s+return battery\.level;[^]*tick battery\.js:6:\d+/);

  await upload('1.0.0', { ...hermes.map, sources: ['renamed.js'] });
  await expectStack(/readLevel renamed\.js:2:/);
});
