// npm runs this after an install in the checkout, and before it packs one, as it does for an install from a git URL.
import { existsSync, lstatSync, mkdirSync, realpathSync, unlinkSync } from 'node:fs';
import { isAbsolute, join, relative } from 'node:path';
import { buildHost, buildWeb } from './bundles.mjs';
import { applyPatches, installPackages } from './install.mjs';
import { ROOT } from './project.mjs';

const { env } = process;
const isGlobal = env.npm_config_global === 'true' || env.npm_config_location === 'global';
/** For a git URL, npm first runs an install of its own in a temporary clone, and later this script again to pack it. */
const isFirstPassOfGitInstall = env._PACOTE_NO_PREPARE_ !== undefined;

function startedOutside() {
  const startedIn = env.INIT_CWD ?? ROOT;
  const way = relative(ROOT, existsSync(startedIn) ? realpathSync(startedIn) : startedIn);
  return way.startsWith('..') || isAbsolute(way);
}

/** That first install inherits --global, and links the package's place to the clone, which npm then deletes. */
function undoLinkToClone() {
  const packages = process.platform === 'win32' ? 'node_modules' : 'lib/node_modules';
  const place = join(env.npm_config_global_prefix, packages, env.npm_package_name);
  if (!existsSync(place) || !lstatSync(place).isSymbolicLink() || realpathSync(place) !== realpathSync(ROOT)) return;
  unlinkSync(place);
  mkdirSync(place);
}

if (isFirstPassOfGitInstall) {
  if (isGlobal) undoLinkToClone();
} else if (['pack', 'publish', 'link'].includes(env.npm_command) || isGlobal || startedOutside()) {
  if (!installPackages()) applyPatches();
  await buildHost();
  await buildWeb();
} else {
  applyPatches();
}
