import axe from 'axe-core';
import { expect, test } from './testing/fixtures';

const ROUTES = [
  '',
  'cpu',
  'ram',
  'battery',
  'storage',
  'device',
  'health',
  'history',
  'alerts',
  'recordings',
  'recordings/demo-highest-graphics',
  'recordings/compare?a=demo-highest-graphics&b=demo-medium-graphics',
  'reports',
  'settings',
  'language',
  'about',
];

// A tile is spoken as "CPU, 42 %, normal", which is not the order of its words on screen.
const TILE_RULES = { 'label-content-name-mismatch': { enabled: false } };

/** Text that runs out of its own box or off the screen, other than in a strip that scrolls sideways. */
function clippedTexts() {
  const scrollsSideways = (element) =>
    element !== null && (getComputedStyle(element).overflowX === 'auto' || scrollsSideways(element.parentElement));
  return [...document.querySelectorAll('div[dir="auto"], h1, h2')]
    .filter((text) => text.checkVisibility({ visibilityProperty: true }) && !text.closest('[aria-hidden="true"]'))
    .filter((text) => {
      const { left, right } = text.getBoundingClientRect();
      const offScreen = (left < -1 || right > innerWidth + 1) && !scrollsSideways(text);
      return offScreen || text.scrollWidth > text.clientWidth + 1;
    })
    .map((text) => text.textContent);
}

for (const locale of ['de', 'ar', 'ja']) {
  test.describe(() => {
    test.use({ locale, viewport: { width: 320, height: 640 }, colorScheme: locale === 'de' ? 'dark' : 'light' });

    test(`in ${locale} at 320 px, every screen passes axe and clips no text`, async ({ page, openApp }) => {
      test.slow();
      const host = await openApp(['--demo']);
      await expect(page.locator('html')).toHaveAttribute('lang', locale);
      for (const route of ROUTES) {
        await openApp(host, `/${route}`);
        await page.waitForTimeout(500);
        await page.evaluate(axe.source);
        const { violations } = await page.evaluate(
          (rules) => window.axe.run({ rules }),
          route === '' ? TILE_RULES : {},
        );
        expect
          .soft(
            violations.map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`),
            `/${route}`,
          )
          .toEqual([]);
        expect.soft(await page.evaluate(clippedTexts), `/${route}`).toEqual([]);
      }
    });
  });
}
