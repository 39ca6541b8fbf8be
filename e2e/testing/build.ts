import { execFileSync } from 'node:child_process';
import { join } from 'node:path';

/** Brings dist/ up to date, so that no test runs on an old build. */
export default function build(): void {
  execFileSync(process.execPath, [join(__dirname, '../../scripts/build.mjs')], { stdio: ['ignore', 2, 2] });
}
