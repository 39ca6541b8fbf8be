import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

/** Chromium's path, if it is on PATH. Without one, Playwright uses its own download. */
export function findChromium() {
  const names = process.platform === 'win32' ? ['chromium.exe'] : ['chromium', 'chromium-browser'];
  const folders = (process.env.PATH ?? '').split(delimiter);
  return folders.flatMap((folder) => names.map((name) => join(folder, name))).find((path) => existsSync(path));
}

export const launchOptions = () => ({ executablePath: findChromium(), args: ['--disable-quic'] });
