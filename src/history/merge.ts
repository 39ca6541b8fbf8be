import type { Sample } from './sample';
import { weightOf, type WeighedSample } from './weights';

type Timing = Pick<Sample, 'takenAt' | 'coversMs' | 'intervalMs' | 'origin'>;
export type StoredTiming = Timing & Pick<WeighedSample, 'weightMs' | 'joinedMs'>;

const startOf = ({ takenAt, coversMs }: Timing) => takenAt - coversMs;

/**
 * A recording runs beside the other samplers, so it alone can measure the same time again. Other samples overlap only
 * after the clock was set back, and then both are true.
 */
function isDouble(sample: Sample, neighbours: Timing[]): boolean {
  let sharedMs = 0;
  for (const other of neighbours) {
    if (other.takenAt === sample.takenAt) return true;
    if (other.origin !== 'recording' && sample.origin !== 'recording') continue;
    const overlapMs = Math.min(other.takenAt, sample.takenAt) - Math.max(startOf(other), startOf(sample));
    if (overlapMs >= 0 && sample.coversMs === 0) return true;
    sharedMs += Math.max(0, overlapMs);
  }
  return sharedMs > 0 && sharedMs >= sample.coversMs / 2;
}

/** Fits fresh samples in among stored ones, both in order of time. A stored sample only ever changes its weight. */
export function mergeSamples(stored: StoredTiming[], fresh: Sample[]) {
  const added: WeighedSample[] = [];
  const reweighed: StoredTiming[] = [];
  const passed: Timing[] = [];
  let next = 0;

  function passStoredUpTo(time: number) {
    for (let sample = stored[next]; sample && sample.takenAt <= time; sample = stored[++next]) {
      const previous = passed.at(-1);
      if (previous && previous === added.at(-1)) reweighed.push({ ...sample, ...weightOf(sample, previous) });
      passed.push(sample);
    }
  }

  for (const sample of fresh) {
    passStoredUpTo(sample.takenAt);
    let reach = passed.length;
    while ((passed[reach - 1]?.takenAt ?? -Infinity) >= startOf(sample)) reach--;
    if (isDouble(sample, [...passed.slice(reach), ...stored.slice(next, next + 1)])) continue;
    const weighed = { ...sample, ...weightOf(sample, passed.at(-1)) };
    added.push(weighed);
    passed.push(weighed);
  }
  passStoredUpTo(Infinity);
  return { added, reweighed };
}
