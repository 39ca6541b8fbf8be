import type { Reading } from '@/readings/types';
import { isCooling, momentOf, type Moment } from './cooldown';
import { DEFAULT_RULES, type AlertType } from './rules';
import { Sustain } from './sustain';

/** The alerts that the default rules fire on these readings, taken as foreground ones. */
export function replayAlerts(readings: Reading[]): { type: AlertType; awakeMs: number }[] {
  const sustain = new Sustain();
  const lastFired = new Map<AlertType, Moment>();
  return readings.flatMap((reading) =>
    sustain.follow(reading, DEFAULT_RULES).flatMap(({ type }) => {
      const moment = momentOf(reading, 0);
      const fired = lastFired.get(type);
      if (fired && isCooling(DEFAULT_RULES[type], fired, moment)) return [];
      lastFired.set(type, moment);
      return { type, awakeMs: reading.awakeMs };
    }),
  );
}
