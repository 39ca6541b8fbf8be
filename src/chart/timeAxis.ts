import { timeDay } from 'd3-time';
import { DAY, HOUR, MINUTE, SECOND, type Span } from '@/time';

interface TimeTick {
  at: number;
  /** The first moment of a local day, which is labelled with its date. */
  startsDay: boolean;
}

const SIXTIETHS = [1, 2, 5, 10, 15, 30];
const CLOCK_STEPS = [...SIXTIETHS.map((count) => count * MINUTE), ...[1, 2, 3, 6, 12].map((count) => count * HOUR)];
const ELAPSED_STEPS = [...SIXTIETHS.map((count) => count * SECOND), ...CLOCK_STEPS];

/** Every time zone is a whole number of these from UTC. */
const QUARTER_HOUR = 15 * MINUTE;

function multiples({ from, to }: Span, step: number): number[] {
  const times: number[] = [];
  for (let at = Math.ceil(from / step) * step; at <= to; at += step) times.push(at);
  return times;
}

function roundClockTimes(span: Span, step: number): number[] {
  const isRound = (date: Date) => (date.getHours() * HOUR + date.getMinutes() * MINUTE) % step === 0;
  const round = multiples(span, step < QUARTER_HOUR ? MINUTE : QUARTER_HOUR).filter((at) => isRound(new Date(at)));
  // An hour that is lived twice would crowd two equal labels together.
  return round.filter((at, index) => at - (round[index - 1] ?? -Infinity) > step / 2);
}

/** Round local times, about `maxSteps` steps apart at most. They stay round when the clocks change. */
export function clockTicks(span: Span, maxSteps: number): TimeTick[] {
  const leastMs = (span.to - span.from) / maxSteps;
  const step = CLOCK_STEPS.find((ms) => ms >= leastMs);
  const times = step
    ? roundClockTimes(span, step)
    : timeDay.range(new Date(span.from), new Date(span.to + 1), Math.ceil(leastMs / DAY)).map(Number);
  return times.map((at) => ({ at, startsDay: +timeDay.floor(new Date(at)) === at }));
}

/** Round lengths of time, for a span in ms since the start of a recording. */
export function elapsedTicks(span: Span, maxSteps: number): TimeTick[] {
  const leastMs = (span.to - span.from) / maxSteps;
  const step = ELAPSED_STEPS.find((ms) => ms >= leastMs) ?? Math.ceil(leastMs / DAY) * DAY;
  return multiples(span, step).map((at) => ({ at, startsDay: false }));
}
