import type { Store } from '@/database/store';
import { DAY } from '@/time';
import { COVERS_BACK_SQL } from './weights';

/** Android's `STANDBY_BUCKET_RARE`. From there up, an app's jobs run about once a day. */
const RARE_BUCKET = 40;
/** Fewer missed runs than this are Android's usual delays. */
const MISSED_RUNS = 4;

export interface BackgroundRecord {
  lastSampleAt: number | null;
  /** `restricted` is what Android says; `skipped` is what the samples show. */
  heldBack: 'restricted' | 'skipped' | null;
}

interface Circumstances {
  now: number;
  /** Time before the last boot says nothing: the phone may have been off. */
  bootedAt: number;
  intervalMs: number;
  limits: { restricted?: boolean | null; standbyBucket?: number | null };
}

/** Whether gaps make up most of the last day. A quiet night alone, when Android defers all jobs, does not. */
async function wasMostlySkipped(store: Store, { now, bootedAt, intervalMs }: Circumstances): Promise<boolean> {
  const [{ first = null } = {}] = await store.query<{ first?: number }>('select min(taken_at) as first from samples');
  const from = Math.max(now - DAY, bootedAt, first ?? now);
  const [{ coveredMs = 0 } = {}] = await store.query<{ coveredMs?: number }>(
    `select total(min(${COVERS_BACK_SQL}, taken_at - ?)) as coveredMs
     from samples where taken_at between ? and ?`,
    [from, from, now],
  );
  const missedMs = now - from - coveredMs;
  return missedMs > coveredMs && missedMs > MISSED_RUNS * intervalMs;
}

export async function getBackgroundRecord(store: Store, circumstances: Circumstances): Promise<BackgroundRecord> {
  const { now, limits } = circumstances;
  const [last] = await store.query<{ takenAt: number }>(
    `select taken_at as takenAt from samples where taken_at <= ? and origin = 'background'
     order by taken_at desc limit 1`,
    [now],
  );
  const lastSampleAt = last?.takenAt ?? null;
  if (limits.restricted || (limits.standbyBucket ?? 0) >= RARE_BUCKET) return { lastSampleAt, heldBack: 'restricted' };
  return { lastSampleAt, heldBack: (await wasMostlySkipped(store, circumstances)) ? 'skipped' : null };
}
