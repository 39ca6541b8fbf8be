export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** Epoch ms, both ends included. */
export interface Span {
  from: number;
  to: number;
}

/** Passed in wherever time is read, so that a week runs in a test in seconds. */
export interface Clock {
  /** Epoch ms. It can jump. */
  now(): number;
  /** Never jumps, and has no fixed zero. */
  monotonicMs(): number;
}

export const systemClock: Clock = { now: () => Date.now(), monotonicMs: () => performance.now() };
