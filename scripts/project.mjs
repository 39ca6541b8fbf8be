// What the scripts share. They run before anything is installed, so they import nothing but Node's own modules.
import { spawnSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('..', import.meta.url));

export const inProject = (...parts) => join(ROOT, ...parts);

export const readJson = (path) => JSON.parse(readFileSync(path, 'utf8'));

/** Progress goes to stderr, so that stdout holds only what a command was asked for. */
export const say = (text) => console.error(text);

export function fail(text) {
  say(text);
  process.exit(1);
}

/** On Windows npm is a batch file, which only a shell can start. */
export const spawnOptions = (command) => ({ cwd: ROOT, shell: command === 'npm' && process.platform === 'win32' });

/** Runs a command in the project's root with its output on stderr, and tells whether it succeeded. */
export function run([command, ...args], options = {}) {
  return spawnSync(command, args, { ...spawnOptions(command), stdio: ['ignore', 2, 2], ...options }).status === 0;
}

/** The command line that starts an installed package's program on any system. */
export function tool(packageName, program = packageName) {
  const { bin } = readJson(inProject('node_modules', packageName, 'package.json'));
  return [process.execPath, inProject('node_modules', packageName, bin[program] ?? bin)];
}
