import { createLocale } from '@/i18n/locale';
import { DAY, HOUR } from '@/time';
import { timeLabels } from './timeLabels';

const NARROWEST_PLOT = 215;
const to = new Date(2027, 0, 6, 11, 10).getTime();

test.each([
  [DAY, false, ['12 PM', '6 PM', 'Jan 6', '6 AM']],
  [DAY, true, ['12:00', '18:00', 'Jan 6', '06:00']],
  [HOUR, false, ['10:30 AM', '11:00 AM']],
])('%d ms on a small phone, with the 24-hour clock %s, is labelled %j', (lengthMs, uses24HourClock, labels) => {
  const locale = createLocale({ language: 'en', tempUnit: 'C', uses24HourClock });
  const { ticks } = timeLabels('clock', { from: to - lengthMs, to }, NARROWEST_PLOT, locale);
  expect(ticks.map(({ label }) => label.replace(/\s/, ' '))).toEqual(labels);
});
