import { timeDay, timeHour, timeMinute } from 'd3-time';
import { DAY, HOUR, MINUTE, SECOND, type Span } from '@/time';

export interface TimeTick {
  at: number;
  /** The first moment of a local day, which is labelled with its date. */
  startsDay: boolean;
}

const CLOCK_STEPS = [
  ...[1, 2, 5, 10, 15, 30].map((count) => ({ ms: count * MINUTE, interval: timeMinute.every(count)! })),
  ...[1, 2, 3, 6, 12].map((count) => ({ ms: count * HOUR, interval: timeHour.every(count)! })),
];

const ELAPSED_STEPS = [
  ...[1, 2, 5, 10, 15, 30].flatMap((count) => [count * SECOND, count * MINUTE]),
  ...[1, 2, 3, 6, 12].map((count) => count * HOUR),
].sort((a, b) => a - b);

/** Round local times, about `maxSteps` steps apart at most. They stay round when the clocks change. */
export function clockTicks({ from, to }: Span, maxSteps: number): TimeTick[] {
  const leastMs = (to - from) / maxSteps;
  const [start, stop] = [new Date(from), new Date(to + 1)];
  const step = CLOCK_STEPS.find(({ ms }) => ms >= leastMs);
  const dates = step
    ? // An hour that is lived twice would crowd two equal labels together.
      step.interval
        .range(start, stop)
        .filter((date, index, all) => index === 0 || +date - +all[index - 1]! > step.ms / 2)
    : timeDay.range(start, stop, Math.ceil(leastMs / DAY));
  return dates.map((date) => ({ at: +date, startsDay: +timeDay.floor(date) === +date }));
}

/** Round lengths of time, for a span in ms since the start of a recording. */
export function elapsedTicks({ from, to }: Span, maxSteps: number): TimeTick[] {
  const leastMs = (to - from) / maxSteps;
  const step = ELAPSED_STEPS.find((ms) => ms >= leastMs) ?? Math.ceil(leastMs / DAY) * DAY;
  const ticks: TimeTick[] = [];
  for (let at = Math.ceil(from / step) * step; at <= to; at += step) ticks.push({ at, startsDay: false });
  return ticks;
}
