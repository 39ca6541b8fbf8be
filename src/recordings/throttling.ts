import { THERMAL_LEVELS, type Reading, type ThermalStatus } from '@/readings/types';

export interface Throttling {
  /** `cannot_tell` where the device gave no thermal status. Clock speeds are never taken as evidence. */
  verdict: 'reported' | 'not_reported' | 'cannot_tell';
  /** From the first reading to the first report. */
  afterMs: number | null;
}

type Observed = Pick<Reading, 'thermalStatus' | 'awakeMs' | 'elapsedMs'>;

/** From here on Android says that throttling can be felt. */
const THROTTLED = new Set<string>(THERMAL_LEVELS.slice(THERMAL_LEVELS.indexOf('moderate')));

export const isThrottled = (status: ThermalStatus) => THROTTLED.has(status);

/** Follows readings, given in order, in constant time and space. */
export class ThrottlingWatch {
  /** The same object until it changes. */
  result: Throttling = { verdict: 'cannot_tell', afterMs: null };
  private first: Observed | null = null;

  add(reading: Observed) {
    const first = (this.first ??= reading);
    if (this.result.verdict === 'reported' || reading.thermalStatus === 'unknown') return;
    if (isThrottled(reading.thermalStatus)) {
      const afterMs =
        reading.elapsedMs === null || first.elapsedMs === null
          ? reading.awakeMs - first.awakeMs
          : reading.elapsedMs - first.elapsedMs;
      this.result = { verdict: 'reported', afterMs: Math.max(0, afterMs) };
    } else if (this.result.verdict === 'cannot_tell') {
      this.result = { verdict: 'not_reported', afterMs: null };
    }
  }
}

export function findThrottling(readings: Iterable<Observed>): Throttling {
  const watch = new ThrottlingWatch();
  for (const reading of readings) watch.add(reading);
  return watch.result;
}
