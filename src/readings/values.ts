import { MAX_CORES } from './paths';

/** Both ends included. NaN is never within. */
export function within(value: number | null | undefined, min: number, max = Number.MAX_SAFE_INTEGER): number | null {
  return value != null && value >= min && value <= max ? value : null;
}

export function percentOf(part: number | null, whole: number | null): number | null {
  return part === null || whole === null ? null : Math.min(100, (part * 100) / whole);
}

/** 0, 1 … count - 1. */
export const upTo = (count: number) => Array.from({ length: count }, (_, at) => at);

const INTEGER = /^\s*-?\d{1,16}\s*$/;

/** The content of a file that holds one integer. */
export function integerIn(text: string | undefined): number | null {
  return text !== undefined && INTEGER.test(text) ? Number(text) : null;
}

/** The kernel's lists of cores, "0-3,6" and "0 1 2", in rising order. */
export function coresIn(text: string | undefined): number[] | null {
  if (text === undefined || text.length > 4 * MAX_CORES) return null;
  const cores = new Set<number>();
  for (const range of text.trim().split(/[,\s]+/)) {
    const [, first, last = first] = /^(\d+)(?:-(\d+))?$/.exec(range) ?? [];
    if (first === undefined || Number(last) >= MAX_CORES) return null;
    for (let core = Number(first); core <= Number(last); core++) cores.add(core);
  }
  return cores.size > 0 ? [...cores].sort((a, b) => a - b) : null;
}

const MAX_NAME_LENGTH = 120;

/** A vendor's free text as one short line. Android fills a field it does not know with "unknown". */
export function nameIn(text: string | null | undefined): string | null {
  const name = text
    ?.slice(0, MAX_NAME_LENGTH)
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
  return name && name.toLowerCase() !== 'unknown' ? name : null;
}
