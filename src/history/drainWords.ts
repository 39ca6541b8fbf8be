import type { Locale } from '@/i18n/locale';
import { MINUTE } from '@/time';
import { describeSpan } from '@/ui/chart/timeLabels';
import type { Drain } from './drains';

/** The level moves in whole percents, so over less than this one step would pass for a steep drain. */
const SHORTEST_RATE_MS = 10 * MINUTE;

/** A drain as the screen and the report both say it. Null where it cannot be told. */
export function describeDrain(drain: Drain, locale: Locale) {
  const { t, number, percent, quantity, temperature, duration } = locale;
  const lengthMs = drain.to - drain.from;
  return {
    when: describeSpan(drain, locale),
    length: duration(lengthMs),
    levels: t('drains.levels', { from: number(drain.fromPercent), to: quantity('percent', drain.toPercent) }),
    rate: lengthMs < SHORTEST_RATE_MS ? null : quantity('percentPerHour', drain.percentPerHour, 1),
    screenOn: drain.screenOnPercent === null ? null : percent(drain.screenOnPercent),
    peak: drain.peakTempC === null ? null : temperature(drain.peakTempC),
  };
}
