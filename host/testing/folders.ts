import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { afterAll } from '@jest/globals';

const parent = mkdtempSync(join(tmpdir(), 'host-test-'));
afterAll(() => rmSync(parent, { recursive: true, force: true }));

export function writeFiles(folder: string, files: Record<string, string>): void {
  for (const [path, text] of Object.entries(files)) {
    mkdirSync(dirname(join(folder, path)), { recursive: true });
    writeFileSync(join(folder, path), text);
  }
}

/** A new folder with these files in it, gone when the test file ends. */
export function aFolder(files: Record<string, string> = {}): string {
  const folder = mkdtempSync(join(parent, 'folder-'));
  writeFiles(folder, files);
  return folder;
}
