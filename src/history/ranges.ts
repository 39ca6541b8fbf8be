import { DAY, HOUR, MINUTE, type Span } from '@/time';

export const RANGES = [15 * MINUTE, HOUR, DAY, 7 * DAY] as const;

/** The shortest range that is at least this long, or else the longest. */
export const rangeHolding = (lengthMs: number): number => RANGES.find((range) => range >= lengthMs) ?? 7 * DAY;

/** The range that shows a moment with some of what came before and after it. */
export const rangeAround = ({ from, to }: Span, leastMs: number) => rangeHolding(Math.max(leastMs, (to - from) * 1.25));

/** The range's span: up to now, or centred on a moment as far as the present allows. */
export function spanOf(rangeMs: number, now: number, moment?: Span | null): Span {
  const to = moment ? Math.min(now, Math.round((moment.from + moment.to + rangeMs) / 2)) : now;
  return { from: to - rangeMs, to };
}
