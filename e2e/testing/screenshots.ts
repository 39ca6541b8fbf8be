// node scripts/run.mjs e2e/testing/screenshots.ts --help
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { chromium, type Page } from '@playwright/test';
import { launchOptions } from '../../scripts/chromium.mjs';
import build from './build';
import { launchHost } from './host';
import { visit } from './page';

const HELP = `Usage: node scripts/run.mjs e2e/testing/screenshots.ts [OPTION...] [ROUTE...]

Builds the app if need be, saves a picture of each route (default /), and prints the files and the page's errors.

  --source S     demo (default), computer, or the path of a capture
  --scheme S     light or dark; may be repeated (default both)
  --width N      default 390          --height N   default 844       --scale N   default 1
  --language L   the browser's language (default en-US)
  --click TEXT   click this test id, label or text first; may be repeated
  --wait N       seconds to let readings come in (default 5)
  --out FOLDER   default .cache/screenshots`;

const { values: options, positionals } = parseArgs({
  allowPositionals: true,
  options: {
    source: { type: 'string', default: 'demo' },
    scheme: { type: 'string', multiple: true, default: ['light', 'dark'] },
    width: { type: 'string', default: '390' },
    height: { type: 'string', default: '844' },
    scale: { type: 'string', default: '1' },
    language: { type: 'string', default: 'en-US' },
    click: { type: 'string', multiple: true, default: [] },
    wait: { type: 'string', default: '5' },
    out: { type: 'string', default: '.cache/screenshots' },
    help: { type: 'boolean' },
  },
});

const HOST_ARGUMENTS: Record<string, string[]> = { demo: ['--demo'], computer: [] };
const REPAINT_MS = 700;

async function photograph(page: Page, url: string, route: string): Promise<void> {
  await visit(page, url + route);
  for (const text of options.click) {
    const target = page.getByTestId(text).or(page.getByLabel(text)).or(page.getByText(text));
    await target.filter({ visible: true }).first().click();
  }
  await page.waitForTimeout(Number(options.wait) * 1000);
  const name = route.replace(/\W+/g, ' ').trim().replaceAll(' ', '-') || 'dashboard';
  for (const scheme of options.scheme) {
    await page.emulateMedia({ colorScheme: scheme === 'dark' ? 'dark' : 'light' });
    await page.waitForTimeout(REPAINT_MS);
    const path = join(options.out, `${name}-${scheme}.png`);
    await page.screenshot({ path });
    console.log(path);
  }
}

async function main(): Promise<void> {
  if (options.help) return console.log(HELP);
  build();
  const dataFolder = mkdtempSync(join(tmpdir(), 'screenshots-'));
  const host = await launchHost(HOST_ARGUMENTS[options.source] ?? ['--replay', options.source], dataFolder);
  try {
    const browser = await chromium.launch(launchOptions());
    const page = await browser.newPage({
      viewport: { width: Number(options.width), height: Number(options.height) },
      deviceScaleFactor: Number(options.scale),
      locale: options.language,
    });
    page.on('pageerror', (error) => console.error('Page error:', error.stack));
    page.on('console', (message) => message.type() === 'error' && console.error('Console:', message.text()));
    try {
      for (const route of positionals.length > 0 ? positionals : ['/']) await photograph(page, host.url, route);
    } finally {
      await browser.close();
    }
  } finally {
    await host.stop();
    rmSync(dataFolder, { recursive: true });
  }
}

void main();
