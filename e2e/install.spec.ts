import { execFile } from 'node:child_process';
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { promisify } from 'node:util';
import { expect, test } from './testing/fixtures';
import { launchHost } from './testing/host';
import { visit } from './testing/page';

const ROOT = join(__dirname, '..');
const NAME = 'phone-performance-monitor';

let folder: string;
const run = async (cwd: string, program: string, ...args: string[]) =>
  (await promisify(execFile)(program, args, { cwd })).stdout;

/** Installs globally, outside the checkout, and returns the command's path. */
async function install(...what: string[]) {
  await run(folder, 'npm', 'install', '--global', '--prefix', join(folder, 'global'), ...what);
  return join(folder, 'global/bin', NAME);
}

test.skip(process.platform === 'win32', 'Windows lays a global install out differently.');
test.beforeEach(() => (folder = fs.mkdtempSync(join(tmpdir(), `${NAME}-`))));
test.afterEach(() => fs.rmSync(folder, { recursive: true, force: true }));

test('the packed command shows this computer and the demo, and installs nothing else', async ({ page }) => {
  await run(ROOT, 'npm', 'pack', '--pack-destination', folder);
  const command = await install('--ignore-scripts', join(folder, fs.readdirSync(folder)[0]!));
  const installed = fs.readdirSync(join(folder, 'global/lib/node_modules', NAME));
  expect(installed.sort()).toEqual(['LICENSE', 'README.md', 'dist', 'package.json']);

  const missing: string[] = [];
  page.on('response', (response) => response.status() === 404 && missing.push(response.url()));
  for (const args of [[], ['--demo']]) {
    const host = await launchHost(args, join(folder, 'data'), [command]);
    try {
      await visit(page, host.url + '/');
      await expect(page.getByTestId('tile-cpu')).toHaveAttribute('aria-label', /^CPU, ≈?\d+/);
      await expect(page.getByTestId('source-banner')).toBeVisible({ visible: args.length > 0 });
      await page.goto('about:blank');
    } finally {
      await host.stop();
    }
  }
  expect(missing).toEqual([]);
});

test('a global install from a git URL outlives the clone that npm builds it in', async () => {
  // The real build takes minutes, so this repository has the real `prepare` around a build of one line.
  const repository = join(folder, 'repository');
  for (const name of ['prepare.mjs', 'project.mjs']) {
    fs.cpSync(join(ROOT, 'scripts', name), join(repository, 'scripts', name));
  }
  const { name, version, bin, files, scripts } = JSON.parse(fs.readFileSync(join(ROOT, 'package.json'), 'utf8'));
  const texts = {
    'package.json': JSON.stringify({ name, version, bin, files, scripts }),
    'scripts/install.mjs': 'export const installPackages = () => true, applyPatches = () => process.exit(1);',
    'scripts/bundles.mjs': `import fs from 'node:fs';
      export const buildHost = () => fs.cpSync('host.mjs', 'dist/host.mjs'), buildWeb = () => {};`,
    'host.mjs': '#!/usr/bin/env node\nconsole.log("built");',
  };
  for (const [path, text] of Object.entries(texts)) fs.writeFileSync(join(repository, path), text);
  const git = (...args: string[]) => run(repository, 'git', '-c', 'user.name=test', '-c', 'user.email=', ...args);
  await git('init');
  await git('add', '.');
  await git('commit', '--no-gpg-sign', '--message', 'Start');

  expect(await run(folder, await install(`git+${pathToFileURL(repository).href}`))).toBe('built\n');
});
