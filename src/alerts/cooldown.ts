import type { Reading } from '@/readings/types';
import { MINUTE, SECOND } from '@/time';
import type { AlertRule } from './rules';

/** A time on both clocks: the wall clock can be changed, and the uptime starts over at each boot. */
export interface Moment {
  firedAt: number;
  uptimeMs: number;
  bootCount: number | null;
}

const CLOCK_DRIFT_MS = 5 * SECOND;

export function momentOf(reading: Reading, now: number): Moment {
  return {
    firedAt: reading.takenAt ?? now,
    uptimeMs: reading.elapsedMs ?? reading.awakeMs,
    bootCount: reading.bootCount,
  };
}

/** Whether an alert at `moment` would come too close to one that fired, before or after it. */
export function isCooling(rule: AlertRule, fired: Moment, moment: Moment): boolean {
  return timeBetween(fired, moment) < rule.cooldownMinutes * MINUTE;
}

function timeBetween(fired: Moment, moment: Moment): number {
  const uptime = moment.uptimeMs - fired.uptimeMs;
  if (fired.bootCount !== null && moment.bootCount !== null) {
    if (fired.bootCount === moment.bootCount) return Math.abs(uptime);
    const isPast = moment.bootCount < fired.bootCount && moment.firedAt < fired.firedAt;
    return isPast ? timeAcrossBoots(moment, fired) : timeAcrossBoots(fired, moment);
  }
  // With no boot count, a reboot shows only as an uptime that fell while the wall clock did not fall with it.
  const clocksAgree = Math.abs(moment.firedAt - fired.firedAt - uptime) < CLOCK_DRIFT_MS;
  return uptime >= 0 || clocksAgree ? Math.abs(uptime) : timeAcrossBoots(fired, moment);
}

/** Only the wall clock spans a reboot. If it was set back, at least the new uptime has passed. */
function timeAcrossBoots(earlier: Moment, later: Moment): number {
  return Math.max(later.firedAt - earlier.firedAt, later.uptimeMs);
}
