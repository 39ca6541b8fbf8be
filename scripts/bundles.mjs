import { createHash } from 'node:crypto';
import fs from 'node:fs';
import { join, relative } from 'node:path';
import { fail, inProject, ROOT, run, say, tool } from './project.mjs';

const SHARED_INPUTS = ['src', 'modules/hardware/src', 'patches', 'package-lock.json', 'scripts/bundles.mjs'];
const NEVER_BUNDLED = /\.test\.|(^|[\\/])testing[\\/]/;
/** What app.config.js and Expo take from the environment into the bundle. */
const BUILD_SETTING = /^(EXPO_PUBLIC_|CRASH_|APP_VARIANT$)/;

function filesUnder(path) {
  if (!fs.existsSync(path)) return [];
  if (!fs.statSync(path).isDirectory()) return [path];
  return fs.readdirSync(path).flatMap((name) => filesUnder(join(path, name)));
}

function fingerprint(inputs, settings) {
  const hash = createHash('sha256').update(JSON.stringify(settings));
  for (const path of inputs.flatMap((input) => filesUnder(inProject(input))).sort()) {
    const name = relative(ROOT, path);
    if (!NEVER_BUNDLED.test(name)) hash.update(`\0${name}\0`).update(fs.readFileSync(path));
  }
  return hash.digest('hex');
}

async function buildIfStale({ output, inputs, settings = [] }, build) {
  const stamp = inProject('dist', `.${output}.sha256`);
  const wanted = fingerprint([...SHARED_INPUTS, ...inputs], settings);
  const path = inProject('dist', output);
  if (fs.existsSync(path) && fs.existsSync(stamp) && fs.readFileSync(stamp, 'utf8') === wanted) return;
  fs.rmSync(stamp, { force: true });
  await build(path);
  fs.writeFileSync(stamp, wanted);
}

export function buildHost() {
  return buildIfStale({ output: 'host.mjs', inputs: ['host'] }, async (outfile) => {
    const esbuild = await import('esbuild');
    await esbuild.build({
      absWorkingDir: ROOT,
      entryPoints: ['host/main.ts'],
      outfile,
      bundle: true,
      platform: 'node',
      format: 'esm',
      target: 'node20.19',
      banner: { js: '#!/usr/bin/env node' },
    });
  });
}

export function buildWeb() {
  const rootFiles = fs.readdirSync(ROOT).filter((name) => /^(index\.|\.env|(?!jest).*\.js(on)?$)/.test(name));
  const settings = Object.entries(process.env).filter(([name]) => BUILD_SETTING.test(name));
  return buildIfStale({ output: 'web', inputs: ['assets', ...rootFiles], settings }, (folder) => {
    say('Building the app. This happens once after each change and takes a minute or two…');
    // Built aside, so that a failed build leaves the last good one in place.
    const draft = `${folder}-draft`;
    const exported = run([...tool('expo'), 'export', '--platform', 'web', '--output-dir', relative(ROOT, draft)], {
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    });
    if (!exported) fail('The app could not be built: see the messages above.');
    fs.rmSync(folder, { recursive: true, force: true });
    fs.renameSync(draft, folder);
  });
}
