import type { BatteryStatus, Plug } from '@/readings/types';
import { HOUR, type Span } from '@/time';
import { CLOCK_DRIFT_MS } from './sample';

/** What a drain needs of a stored Sample or of a Reading. */
interface BatteryPoint {
  takenAt: number | null;
  batteryPercent: number | null;
  plug: Plug | null;
  currentMa: number | null;
  batteryTempC: number | null;
  screenOn: boolean | null;
  batteryStatus?: BatteryStatus;
  charging?: boolean;
  batteryPeakTempC?: number | null;
  bootedAt?: number | null;
}

/** One stretch on battery. */
export interface Drain extends Span {
  fromPercent: number;
  toPercent: number;
  percentPerHour: number;
  sampleCount: number;
  /** Of the samples that know the screen's state, the share that had it on: 0 to 100. */
  screenOnPercent: number | null;
  peakTempC: number | null;
}

type Filter = (point: BatteryPoint) => boolean;
type Level = BatteryPoint & { takenAt: number; batteryPercent: number };

/** Doze can hold background runs back for a whole night. A longer silence is likely to hide a charge. */
const LONGEST_SILENCE_MS = 12 * HOUR;

/** How many settings of the clock can have dated the same hour. */
const MAX_MINGLED = 8;

/** The unplugged stretches of two points or more, given in order of time. A point that does not count ends one. */
export function findDrains(points: readonly BatteryPoint[], counts: Filter = () => true): Drain[] {
  return byClockSetting(points)
    .flatMap((run) => drainsOf(run, counts))
    .sort((a, b) => a.from - b.from);
}

/** After the clock is set back, new samples fall between old ones. No rate may span two settings, or a reboot. */
function byClockSetting(points: readonly BatteryPoint[]): BatteryPoint[][] {
  const runs: BatteryPoint[][] = [];
  const isSameClock = (run: BatteryPoint[], { bootedAt }: BatteryPoint) =>
    Math.abs((run.at(-1)!.bootedAt ?? 0) - (bootedAt ?? 0)) <= CLOCK_DRIFT_MS;
  for (const point of points) {
    const run = runs.slice(-MAX_MINGLED).findLast((one) => isSameClock(one, point));
    if (run) run.push(point);
    else runs.push([point]);
  }
  return runs;
}

function drainsOf(points: BatteryPoint[], counts: Filter): Drain[] {
  const drains: Drain[] = [];
  let stretch: Level[] = [];
  const close = () => {
    const drain = summarize(stretch);
    if (drain) drains.push(drain);
    stretch = [];
  };
  for (const point of points) {
    if (isPowered(point) || !counts(point)) close();
    else if (hasLevel(point)) {
      const last = stretch.at(-1);
      if (last && !follows(last, point)) close();
      if (isUnplugged(point)) stretch.push(point);
      else close();
    }
  }
  close();
  return drains;
}

/** A phone that is plugged in but not charging, as at a charge limit, is not running on its battery. */
function isPowered({ plug, charging, batteryStatus }: BatteryPoint): boolean {
  return (plug !== null && plug !== 'none') || charging === true || batteryStatus === 'charging';
}

function isUnplugged({ plug, batteryStatus, currentMa }: BatteryPoint): boolean {
  return plug === 'none' || batteryStatus === 'discharging' || (currentMa !== null && currentMa < 0);
}

function hasLevel(point: BatteryPoint): point is Level {
  return point.takenAt !== null && point.batteryPercent !== null;
}

/** A level that rose means a charge between the two, and a clock that went back leaves the time between unknown. */
function follows(last: Level, next: Level): boolean {
  const silenceMs = next.takenAt - last.takenAt;
  return next.batteryPercent <= last.batteryPercent && silenceMs >= 0 && silenceMs <= LONGEST_SILENCE_MS;
}

function summarize(stretch: Level[]): Drain | null {
  const first = stretch[0];
  const last = stretch.at(-1);
  if (!first || !last || last.takenAt === first.takenAt) return null;
  let screenKnown = 0;
  let screenOn = 0;
  let peakTempC: number | null = null;
  for (const point of stretch) {
    if (point.screenOn !== null) screenKnown++;
    if (point.screenOn) screenOn++;
    const tempC = point.batteryPeakTempC ?? point.batteryTempC;
    if (tempC !== null && (peakTempC === null || tempC > peakTempC)) peakTempC = tempC;
  }
  return {
    from: first.takenAt,
    to: last.takenAt,
    fromPercent: first.batteryPercent,
    toPercent: last.batteryPercent,
    percentPerHour: ((first.batteryPercent - last.batteryPercent) * HOUR) / (last.takenAt - first.takenAt),
    sampleCount: stretch.length,
    screenOnPercent: screenKnown > 0 ? (screenOn / screenKnown) * 100 : null,
    peakTempC,
  };
}
