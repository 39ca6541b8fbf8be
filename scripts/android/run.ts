import { execFile } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { basename, join } from 'node:path';

interface Surroundings {
  /** Laid over this process's own. */
  env?: Record<string, string>;
  cwd?: string;
}

/** Resolves with what the program printed. If it fails, the error carries that output. */
export function run(program: string, args: string[], { env, cwd }: Surroundings = {}) {
  return new Promise<string>((resolve, reject) => {
    const options = { cwd, env: { ...process.env, ...env }, maxBuffer: 2 ** 28 };
    execFile(program, args, options, (error, stdout, stderr) => {
      if (!error) return resolve(stdout);
      reject(new Error(`${basename(program)} failed (${error.code}):\n${stdout}${stderr}`, { cause: error }));
    });
  });
}

export async function inScratchFolder<Result>(work: (folder: string) => Promise<Result>): Promise<Result> {
  const folder = mkdtempSync(join(tmpdir(), 'phone-performance-monitor-'));
  try {
    return await work(folder);
  } finally {
    rmSync(folder, { recursive: true, force: true });
  }
}
