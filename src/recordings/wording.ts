import type { Locale } from '@/i18n/locale';
import { THERMAL_LEVELS, type Reading } from '@/readings/types';
import type { Analysis } from './analysis';
import { powerDraw } from './metrics';
import { isThrottled } from './throttling';
import type { Recording } from './types';

const SEPARATOR = ' · ';

/** A label, with its value in each of some recordings. Null is "not available". */
export interface Fact {
  label: string;
  values: (string | null)[];
}

export const describeRecording = ({ startedAt, durationMs }: Recording, { dateTime, duration }: Locale) =>
  dateTime(startedAt) + SEPARATOR + duration(durationMs);

/** A letter tells two recordings apart where their names are alike, or cut short. */
export const sideName = ({ name }: Recording, side: number) => 'AB'.charAt(side) + SEPARATOR + name;

export const VERDICT_COLORS = { reported: 'elevated', not_reported: 'normal', cannot_tell: 'muted' } as const;

/** The mark on a recording's graphs. */
export const firstReport = ({ throttledAfterMs: at }: Recording, { t }: Locale) =>
  at === null ? null : { from: at, to: at, label: t('recordings.firstReport') };

export function describeVerdict(
  { verdict, throttledAfterMs, stopped, durationMs }: Recording,
  { t, duration }: Locale,
) {
  const empty = verdict === 'cannot_tell' && durationMs === 0;
  return {
    title: t(`recordings.verdict.${verdict}`),
    reason: empty
      ? t('findings.tooLittle')
      : t(`recordings.reason.${verdict}`, { time: duration(throttledAfterMs ?? 0) }),
    ending: stopped === null || stopped === 'user' ? null : t(`recordings.stopped.${stopped}`),
  };
}

/** The notification's text. It gives the time, since it stays up when nothing is left to update it. */
export function describeReading(reading: Reading, now: number, locale: Locale): string {
  const { t, percent, temperature, approximately, time } = locale;
  const { cpuPercent, batteryTempC, batteryPercent } = reading;
  const parts = [
    isThrottled(reading.thermalStatus) && t('recordings.verdict.reported'),
    cpuPercent !== null && `${t('metric.cpu')} ${approximately(percent(cpuPercent), reading.cpuApproximate)}`,
    batteryTempC !== null && temperature(batteryTempC),
    batteryPercent !== null && `${t('metric.battery')} ${percent(batteryPercent)}`,
    time(reading.takenAt ?? now),
  ];
  return parts.filter(Boolean).join(SEPARATOR);
}

type Measure = (analysis: Analysis) => number | null;

const factsOver = (analyses: Analysis[]) => (label: string, pick: Measure, format: (value: number) => string) => ({
  label,
  values: analyses.map(pick).map((value) => (value === null ? null : format(value))),
});

/** How long they ran, and what that cost the battery. */
export function batteryFacts(analyses: Analysis[], locale: Locale): Fact[] {
  const { t, duration, quantity } = locale;
  const fact = factsOver(analyses);
  const percent = (value: number) => quantity('percent', value);
  const watts = (value: number) => powerDraw.format(value, locale);
  const hasGap = analyses.some(({ gapMs, recording }) => gapMs >= recording.intervalMs);
  const hasRate = analyses.some(({ percentPerHour }) => percentPerHour !== null);
  const wasPlugged = analyses.some(({ pluggedMs }) => pluggedMs > 0);
  return [
    fact(t('recordings.duration'), (one) => one.recording.durationMs, duration),
    hasGap && fact(t('recordings.gap'), (one) => one.gapMs, duration),
    wasPlugged && fact(t('recordings.plugged'), (one) => one.pluggedMs, duration),
    fact(t('recordings.batteryUsed'), (one) => one.usedPercent, percent),
    hasRate && fact(t('recordings.drainRate'), (one) => one.percentPerHour, percent),
    fact(t('recordings.mean', { name: powerDraw.title(locale) }), (one) => one.meanDrawW, watts),
  ].filter((one) => one !== false);
}

/** The peak of each temperature, and the average of usage and clocks. */
export function loadFacts(analyses: Analysis[], locale: Locale): Fact[] {
  const metrics = analyses[0]!.tracks.map(({ metric }) => metric);
  return metrics
    .filter(({ levels, channel }) => !levels && channel !== 'battery')
    .map((metric) => {
      const peak = metric.channel === 'temperature';
      const values = analyses.map(({ tracks }) => {
        const figure = tracks.find((track) => track.metric.id === metric.id)?.stats?.[peak ? 'max' : 'mean'];
        return figure ? locale.approximately(metric.format(figure.value, locale), figure.approximate) : null;
      });
      return { label: locale.t(peak ? 'recordings.peak' : 'recordings.mean', { name: metric.title(locale) }), values };
    });
}

/** The time at each thermal status that any of them reached. */
export function levelFacts(analyses: Analysis[], { t, duration }: Locale): (Fact & { level: number })[] {
  const fact = factsOver(analyses);
  return THERMAL_LEVELS.flatMap((status, level) => {
    if (analyses.every(({ levelsMs }) => levelsMs[level] === 0)) return [];
    const pick: Measure = ({ recording, levelsMs }) => (recording.verdict === 'cannot_tell' ? null : levelsMs[level]!);
    return { ...fact(t(`thermal.${status}`), pick, duration), level };
  });
}
