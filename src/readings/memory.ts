import type { Snapshot } from '@hardware/types';
import { MEMINFO } from './paths';
import type { ReadFile } from './types';
import { within } from './values';

export function getMemory({ memory }: Snapshot) {
  const totalBytes = within(memory?.totalBytes, 1);
  // Android says 0 available where the kernel is too old to tell.
  return { totalBytes, availBytes: within(memory?.availBytes, 1, totalBytes ?? undefined) };
}

export function getStorage({ storage }: Snapshot) {
  const totalBytes = within(storage?.totalBytes, 1);
  // A full disk has 0 free bytes, but so has one that gave no figures.
  return { totalBytes, freeBytes: within(storage?.freeBytes, totalBytes === null ? 1 : 0, totalBytes ?? undefined) };
}

const SWAP_TOTAL = /SwapTotal: *(\d{1,12}) kB/;
const SWAP_FREE = /SwapFree: *(\d{1,12}) kB/;

/** A device without swap has a total of 0. */
export function getSwap(readFile: ReadFile) {
  const meminfo = readFile(MEMINFO) ?? '';
  const totalBytes = within(Number(SWAP_TOTAL.exec(meminfo)?.[1]) * 1024, 0);
  const freeBytes = Number(SWAP_FREE.exec(meminfo)?.[1]) * 1024;
  return { totalBytes, usedBytes: totalBytes === null ? null : within(totalBytes - freeBytes, 0) };
}
