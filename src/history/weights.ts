import { MINUTE, type Span } from '@/time';
import type { Sample } from './sample';

const GAP_FACTOR = 2.5;

type Timing = Pick<Sample, 'takenAt' | 'coversMs' | 'intervalMs'>;

/** A sample's place among its neighbours. It is stored with the sample, so SQL and TypeScript read the same figures. */
export interface Weight {
  /** The time it stands for in an average. Never 0. */
  weightMs: number;
  /** The time since the sample before it; null after a gap, where a line breaks. */
  joinedMs: number | null;
}

export type WeighedSample = Sample & Weight;

/** One taken while the app was away. It measured seconds, and stands for the unmeasured time around it. */
const isSparse = ({ intervalMs }: Timing) => intervalMs > MINUTE;

export function joinedMsOf(sample: Timing, previous: Timing | undefined): number | null {
  if (!previous) return null;
  const sinceMs = sample.takenAt - previous.takenAt;
  return sinceMs <= GAP_FACTOR * Math.max(sample.intervalMs, previous.intervalMs) ? sinceMs : null;
}

/** The part of its weight that lies before it. That never reaches past the sample before, so no time counts twice. */
export function behindMs(sample: Timing, joinedMs: number | null): number {
  if (isSparse(sample)) return joinedMs ?? sample.intervalMs;
  return Math.max(1, Math.min(sample.coversMs, joinedMs ?? Infinity));
}

/** The part that lies after it: the time until the app was opened, for which a minute on screen cannot stand. */
export function aheadMs(sample: Timing, next: Timing | undefined): number {
  if (!next || !isSparse(sample)) return 0;
  const joinedMs = joinedMsOf(next, sample);
  return joinedMs === null ? 0 : joinedMs - behindMs(next, joinedMs);
}

export function weightOf(sample: Timing, previous?: Timing, next?: Timing): Weight {
  const joinedMs = joinedMsOf(sample, previous);
  return { weightMs: behindMs(sample, joinedMs) + aheadMs(sample, next), joinedMs };
}

/** For samples in order of time that do not come from the database. */
export function weigh<T extends Timing>(samples: T[]): (T & Weight)[] {
  return samples.map((sample, index) => ({ ...sample, ...weightOf(sample, samples[index - 1], samples[index + 1]) }));
}

/** Null if no sample has a value. */
export function weightedMean<T extends Weight>(samples: T[], valueOf: (sample: T) => number | null): number | null {
  let sum = 0;
  let totalMs = 0;
  for (const sample of samples) {
    const value = valueOf(sample);
    if (value === null) continue;
    sum += value * sample.weightMs;
    totalMs += sample.weightMs;
  }
  return totalMs > 0 ? sum / totalMs : null;
}

/** SQL for how far back a sample covers time, as in `coveredMs`. */
export const COVERS_BACK_SQL = `ifnull(joined_ms, iif(interval_ms > ${MINUTE}, interval_ms, weight_ms))`;

/** How much of the span is no gap, given the samples in it. */
export function coveredMs(samples: (Timing & Weight)[], span: Span): number {
  return samples.reduce(
    (sum, sample) => sum + Math.min(sample.joinedMs ?? behindMs(sample, null), sample.takenAt - span.from),
    0,
  );
}

/** Its weight, less what lies before the span. */
export const weightWithin = (sample: Timing & Weight, span: Span) =>
  sample.weightMs - Math.max(0, behindMs(sample, sample.joinedMs) - (sample.takenAt - span.from));
