// npm runs this after an install in the checkout, and before it packs one, as it does for an install from a git URL.
import { existsSync, realpathSync } from 'node:fs';
import { isAbsolute, relative } from 'node:path';
import { buildHost, buildWeb } from './bundles.mjs';
import { applyPatches, installPackages } from './install.mjs';
import { ROOT } from './project.mjs';

const { npm_command: command, INIT_CWD: startedIn = ROOT } = process.env;
const way = relative(ROOT, existsSync(startedIn) ? realpathSync(startedIn) : startedIn);
const startedOutside = way.startsWith('..') || isAbsolute(way);

if (command === 'pack' || command === 'publish' || startedOutside) {
  if (!installPackages()) applyPatches();
  await buildHost();
  await buildWeb();
} else {
  applyPatches();
}
