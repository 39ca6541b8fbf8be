import type { Span } from '@/time';
import type { Sample } from './sample';

const GAP_FACTOR = 2.5;

type Timing = Pick<Sample, 'takenAt' | 'coversMs' | 'intervalMs' | 'origin'>;

/** A sample's place among its neighbours. It is stored with the sample, so SQL and TypeScript read the same figures. */
export interface Weight {
  /** The time it stands for in an average. Never 0. */
  weightMs: number;
  /** The time since the sample before it; null after a gap, where a line breaks. */
  joinedMs: number | null;
}

export type WeighedSample = Sample & Weight;

/**
 * A minute stands for the time it measured, and a background sample for the time since the sample before it (after a
 * gap, for one interval). Neither reaches back past that sample, so no time counts twice.
 */
export function weightOf(sample: Timing, previous: Timing | undefined): Weight {
  const sinceMs = previous ? sample.takenAt - previous.takenAt : Infinity;
  const joined = sinceMs <= GAP_FACTOR * Math.max(sample.intervalMs, previous?.intervalMs ?? 0);
  const backgroundMs = joined ? sinceMs : sample.intervalMs;
  const weightMs = sample.origin === 'background' ? backgroundMs : Math.min(sample.coversMs, sinceMs);
  return { weightMs: Math.max(1, weightMs), joinedMs: joined ? sinceMs : null };
}

/** For samples in order of time that do not come from the database. */
export function weigh<T extends Timing>(samples: T[]): (T & Weight)[] {
  return samples.map((sample, index) => ({ ...sample, ...weightOf(sample, samples[index - 1]) }));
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

/** How much of the span is no gap, given the samples in it. */
export function coveredMs(samples: (Weight & Pick<Sample, 'takenAt'>)[], span: Span): number {
  return samples.reduce(
    (sum, { takenAt, joinedMs, weightMs }) => sum + Math.min(joinedMs ?? weightMs, takenAt - span.from),
    0,
  );
}
