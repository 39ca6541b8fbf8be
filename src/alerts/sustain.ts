import type { Reading } from '@/readings/types';
import { SECOND } from '@/time';
import { ALERT_TYPES, findBreach, type AlertRules, type AlertType, type Breach } from './rules';

/** Readings come every 2 or 5 s. After a longer silence nobody knows what held in between. */
const LONGEST_GAP_MS = 15 * SECOND;

/** Follows one stream of readings, and tells which conditions have held for long enough. */
export class Sustain {
  private previous: Reading | null = null;
  private readonly holds = new Map<AlertType, { sinceMs: number; threshold: number }>();

  /** Even with no sustain time it takes two readings, so one stray value is never enough. */
  follow(reading: Reading, rules: AlertRules): Breach[] {
    if (this.previous && !isContinuous(this.previous, reading)) this.restart();
    this.previous = reading;

    const sustained: Breach[] = [];
    for (const type of ALERT_TYPES) {
      const breach = findBreach(rules[type], reading);
      const hold = this.holds.get(type);
      if (!breach) this.holds.delete(type);
      else if (hold?.threshold !== breach.threshold) this.holds.set(type, { sinceMs: reading.awakeMs, ...breach });
      else if (reading.awakeMs - hold.sinceMs >= rules[type].sustainSeconds * SECOND) sustained.push(breach);
    }
    return sustained;
  }

  restart(): void {
    this.holds.clear();
  }
}

function isContinuous(previous: Reading, next: Reading): boolean {
  const awake = next.awakeMs - previous.awakeMs;
  const withSleep = next.elapsedMs !== null && previous.elapsedMs !== null ? next.elapsedMs - previous.elapsedMs : 0;
  return awake > 0 && Math.max(awake, withSleep) <= LONGEST_GAP_MS;
}

/** A background run is too short for a sustain time: the condition must hold in both of its last two readings. */
export function findBackgroundBreaches(readings: Reading[], rules: AlertRules): Breach[] {
  const [first, second] = readings.slice(-2);
  if (!first || !second) return [];
  return ALERT_TYPES.flatMap((type) => (findBreach(rules[type], first) && findBreach(rules[type], second)) ?? []);
}
