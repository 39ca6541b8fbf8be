import { HOUR, MINUTE, SECOND } from '@/time';

export const INTERVAL_MS = 5 * SECOND;
export const LIMITS_MS = [30 * MINUTE, HOUR, 3 * HOUR, 8 * HOUR];
/** A recording stops below this, which leaves room to import it. */
export const MIN_FREE_BYTES = 200e6;
export const MAX_NAME_LENGTH = 60;

/** Readings further apart than this have a gap between them. */
export const maxGapMs = ({ intervalMs }: { intervalMs: number }) => 2.5 * intervalMs;

/** One line without spaces around it. It can be empty. */
export const tidyName = (typed: string) => typed.replace(/\s+/g, ' ').trim();
