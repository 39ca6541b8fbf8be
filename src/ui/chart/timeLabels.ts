import type { Point } from '@/chart/series';
import { clockTicks, elapsedTicks } from '@/chart/timeAxis';
import type { Locale } from '@/i18n/locale';
import { DAY, HOUR, MINUTE, SECOND, type Span } from '@/time';

/** Local time, or the time since a recording began. */
export type TimeKind = 'clock' | 'elapsed';

export interface TimeLabels {
  ticks: { at: number; label: string }[];
  describe(point: Point): string;
}

// Text cannot be measured before it is laid out, so the room for a label is judged by its length.
const LETTER_WIDTH = 7;
const LABEL_GAP = 10;
const LEAST_LETTERS = 4;

function stepsThatFit(width: number, examples: string[]): number {
  const letters = Math.max(LEAST_LETTERS, ...examples.map(({ length }) => length));
  return Math.max(2, Math.floor(width / (letters * LETTER_WIDTH + LABEL_GAP)));
}

/** "4:05" or "1:04:05". */
function stopwatch(ms: number): string {
  const sixtieth = (unit: number) => String(Math.floor(ms / unit) % 60).padStart(2, '0');
  const start = ms < HOUR ? Math.floor(ms / MINUTE) : `${Math.floor(ms / HOUR)}:${sixtieth(MINUTE)}`;
  return `${start}:${sixtieth(SECOND)}`;
}

function elapsedLabels(span: Span, width: number): TimeLabels {
  const ticks = elapsedTicks(span, stepsThatFit(width, [stopwatch(span.to)]));
  return {
    ticks: ticks.map(({ at }) => ({ at, label: stopwatch(at) })),
    describe: ({ from, to }) => (to > from ? `${stopwatch(from)} – ${stopwatch(to)}` : stopwatch(to)),
  };
}

function clockLabels(span: Span, width: number, locale: Locale): TimeLabels {
  const inDays = span.to - span.from > 2 * DAY;
  const examples = inDays
    ? Array.from({ length: 7 }, (_, day) => locale.weekday(day * DAY))
    : [locale.time(new Date(span.to).setHours(22, 0))];
  const dayLabel = inDays ? locale.weekday : locale.date;
  const steps = Math.min(stepsThatFit(width, examples), inDays ? Math.ceil((span.to - span.from) / DAY) : Infinity);
  return {
    ticks: clockTicks(span, steps).map(({ at, startsDay }) => ({
      at,
      label: (startsDay ? dayLabel : locale.time)(at),
    })),
    describe: (point) => describeSpan(point, locale),
  };
}

/** A span within one minute is named by that minute alone. */
export const describeSpan = (span: Span, locale: Locale) =>
  Math.floor(span.from / MINUTE) === Math.floor(span.to / MINUTE) ? locale.dateTime(span.to) : locale.span(span);

export const timeLabels = (kind: TimeKind, span: Span, width: number, locale: Locale) =>
  kind === 'clock' ? clockLabels(span, width, locale) : elapsedLabels(span, width);
