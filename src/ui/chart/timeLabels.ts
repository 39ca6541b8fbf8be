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

function daySteps(span: Span, width: number, { weekday }: Locale) {
  const names = Array.from({ length: 7 }, (_, day) => weekday(day * DAY));
  return Math.min(stepsThatFit(width, names), Math.ceil((span.to - span.from) / DAY));
}

function clockLabels(span: Span, width: number, locale: Locale): TimeLabels {
  const ticksFor = (format: Locale['time']) => {
    // Midnight is named by its date, which needs room too.
    const examples = ['00:00', format(new Date(span.to).setHours(22, 0))];
    return clockTicks(span, stepsThatFit(width, examples));
  };
  const inDays = span.to - span.from > 2 * DAY;
  const closest = inDays ? clockTicks(span, daySteps(span, width, locale)) : ticksFor(locale.hour);
  // "6 PM" leaves room for twice the labels of "6:00 PM".
  const inHours = inDays || closest.every(({ at }) => new Date(at).getMinutes() === 0);
  const dayLabel = inDays ? locale.weekday : locale.date;
  const timeLabel = inHours ? locale.hour : locale.time;
  return {
    ticks: (inHours ? closest : ticksFor(locale.time)).map(({ at, startsDay }) => ({
      at,
      label: (startsDay ? dayLabel : timeLabel)(at),
    })),
    describe: (point) => describeSpan(point, locale),
  };
}

/** A span within one minute is named by that minute alone. */
export const describeSpan = (span: Span, locale: Locale) =>
  Math.floor(span.from / MINUTE) === Math.floor(span.to / MINUTE) ? locale.dateTime(span.to) : locale.span(span);

export const timeLabels = (kind: TimeKind, span: Span, width: number, locale: Locale) =>
  kind === 'clock' ? clockLabels(span, width, locale) : elapsedLabels(span, width);
