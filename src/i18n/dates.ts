import type { Span } from '@/time';

const DATE = { month: 'short', day: 'numeric' } as const;

export function createDateFormats(tag: string, uses24HourClock: boolean | null | undefined) {
  const clock: Intl.DateTimeFormatOptions =
    uses24HourClock == null ? {} : { hourCycle: uses24HourClock ? 'h23' : 'h12' };
  const TIME = { ...clock, hour: 'numeric', minute: '2-digit' } as const;

  // Making a format costs far more than using one, above all on Hermes.
  function lazily(options: Intl.DateTimeFormatOptions) {
    let format: Intl.DateTimeFormat | undefined;
    return (at: number) => (format ??= new Intl.DateTimeFormat(tag, options)).format(at);
  }

  const time = lazily(TIME);
  const hourAlone = lazily({ ...clock, hour: 'numeric' });
  const dateTime = lazily({ ...DATE, ...TIME });

  return {
    time,
    /** A full hour, as short as it is clear: "6 PM" or "18:00". */
    hour: (at: number) => (time(new Date(at).setHours(22, 0)).includes('22') ? time(at) : hourAlone(at)),
    dateTime,
    date: lazily(DATE),
    weekday: lazily({ weekday: 'short' }),
    fullDateTime: lazily({ year: 'numeric', ...DATE, ...TIME }),
    /** "Jan 5, 23:10 – Jan 6, 06:50"; the date stands once when both ends share it. */
    span({ from, to }: Span) {
      const sameDay = new Date(from).toDateString() === new Date(to).toDateString();
      return `${dateTime(from)} – ${sameDay ? time(to) : dateTime(to)}`;
    },
  };
}
