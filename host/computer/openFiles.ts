import fs from 'node:fs';

/** How long a file that is missing, or fails twice running, is left alone. A core or a battery can come back. */
const RETRY_MS = 30_000;
const DENIALS = new Set(['EACCES', 'EPERM']);

interface Entry {
  descriptor?: number;
  failedLast: boolean;
  retryAtMs: number;
}

/** The text of a file, if it can be read. */
export function readText(path: string): string | undefined {
  try {
    return fs.readFileSync(path, 'utf8');
  } catch {
    return undefined;
  }
}

/** Kernel files that are read on every tick. They stay open, since the kernel writes them anew at each read from 0. */
export class OpenFiles {
  private readonly entries = new Map<string, Entry>();
  private buffer = Buffer.allocUnsafe(16_384);

  read(path: string, nowMs: number): string | undefined {
    let entry = this.entries.get(path);
    if (!entry) this.entries.set(path, (entry = { failedLast: false, retryAtMs: -Infinity }));
    if (nowMs < entry.retryAtMs) return undefined;
    try {
      entry.descriptor ??= fs.openSync(path, 'r');
      const text = this.readWhole(entry.descriptor);
      entry.failedLast = false;
      return text;
    } catch (error) {
      if (DENIALS.has((error as NodeJS.ErrnoException).code ?? '')) entry.retryAtMs = Infinity;
      else if (entry.descriptor === undefined || entry.failedLast) entry.retryAtMs = nowMs + RETRY_MS;
      if (entry.descriptor !== undefined) fs.closeSync(entry.descriptor);
      entry.descriptor = undefined;
      entry.failedLast = true;
      return undefined;
    }
  }

  private readWhole(descriptor: number): string {
    for (;;) {
      const length = fs.readSync(descriptor, this.buffer, 0, this.buffer.length, 0);
      if (length < this.buffer.length) return this.buffer.toString('latin1', 0, length);
      this.buffer = Buffer.allocUnsafe(length * 2);
    }
  }
}
