import type { Sample } from './sample';
import { aheadMs, behindMs, joinedMsOf, weightOf, type WeighedSample } from './weights';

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

/** A neighbour that was not fetched has not changed, so that side of the weight stays. */
function reweigh(sample: StoredTiming, previous?: Timing, next?: Timing): StoredTiming {
  const joinedMs = previous ? joinedMsOf(sample, previous) : sample.joinedMs;
  const ahead = next ? aheadMs(sample, next) : sample.weightMs - behindMs(sample, sample.joinedMs);
  return { ...sample, joinedMs, weightMs: behindMs(sample, joinedMs) + ahead };
}

/** Fits fresh samples in among stored ones, both in order of time. A stored sample only ever changes its weight. */
export function mergeSamples(stored: StoredTiming[], fresh: Sample[]) {
  const all: Timing[] = [];
  const freshAt = new Map<number, Sample>();
  const storedAt = new Map<number, StoredTiming>();
  let next = 0;

  function passStoredUpTo(time: number) {
    for (let sample = stored[next]; sample && sample.takenAt <= time; sample = stored[++next]) {
      storedAt.set(all.length, sample);
      all.push(sample);
    }
  }

  for (const sample of fresh) {
    passStoredUpTo(sample.takenAt);
    let reach = all.length;
    while ((all[reach - 1]?.takenAt ?? -Infinity) >= startOf(sample)) reach--;
    if (isDouble(sample, [...all.slice(reach), ...stored.slice(next, next + 1)])) continue;
    freshAt.set(all.length, sample);
    all.push(sample);
  }
  passStoredUpTo(Infinity);

  const added = [...freshAt].map(([at, sample]) => ({ ...sample, ...weightOf(sample, all[at - 1], all[at + 1]) }));
  const reweighed = [...storedAt].flatMap(([at, sample]) => {
    if (!freshAt.has(at - 1) && !freshAt.has(at + 1)) return [];
    const now = reweigh(sample, all[at - 1], all[at + 1]);
    return now.weightMs === sample.weightMs && now.joinedMs === sample.joinedMs ? [] : now;
  });
  return { added, reweighed };
}
