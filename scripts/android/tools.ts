import { spawnSync } from 'node:child_process';
import { existsSync, rmSync, writeFileSync } from 'node:fs';
import { homedir } from 'node:os';
import { join } from 'node:path';
import { run } from './run';

const CACHE = join(process.env.XDG_CACHE_HOME || join(homedir(), '.cache'), 'phone-performance-monitor');

const installs = new Map<string, Promise<string>>();

async function install(folder: string, packages: string[]): Promise<string> {
  const marker = join(folder, '.installed');
  if (existsSync(marker)) return folder;
  if (spawnSync('micromamba', ['--version']).error) {
    throw new Error(`micromamba is not on PATH. Install it and run this again: it fetches ${packages.join(', ')}.`);
  }
  console.error(`Installing ${packages.join(', ')} into ${folder}`);
  rmSync(folder, { recursive: true, force: true });
  await run('micromamba', [
    'create',
    '-y',
    '-q',
    '-p',
    folder,
    '--override-channels',
    '-c',
    'conda-forge',
    ...packages,
  ]);
  writeFileSync(marker, '');
  return folder;
}

/** The folder that holds these conda-forge packages. They are installed on first use. */
export function tools(...packages: string[]): Promise<string> {
  const folder = join(CACHE, packages.join('_').replaceAll('=', '-'));
  if (!installs.has(folder)) installs.set(folder, install(folder, packages));
  return installs.get(folder)!;
}
