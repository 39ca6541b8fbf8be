import { describeDrain } from '@/history/drainWords';
import type { Locale } from '@/i18n/locale';
import { describeSpan } from '@/ui/chart/timeLabels';
import { BANDS } from '../status';
import type { Finding, Review } from './types';

/** A finding as the screen and the report both say it. */
export function describeFinding(finding: Finding, locale: Locale) {
  const { t } = locale;
  const isLowStorage = finding.kind === 'storage' && finding.severity === 'high';
  return {
    title: t(`findings.kind.${isLowStorage ? 'storageLow' : finding.kind}`),
    severity: t(`status.${isLowStorage ? 'low' : finding.severity}`),
    observed: sentencesOf(finding, locale).filter(Boolean).join(' '),
    when: describeSpan(finding, locale),
    basis: countOfSamples(finding.sampleCount, locale),
  };
}

export const countOfSamples = (count: number, { t, number }: Locale) =>
  t('findings.samples', { count, total: number(count) });

function sentencesOf(finding: Finding, locale: Locale): (string | false)[] {
  const { t, percent, temperature, gigabytes } = locale;
  const peakTemp = (celsius: number | null) =>
    celsius !== null && t('findings.peakTemp', { value: temperature(celsius) });
  switch (finding.kind) {
    case 'heat':
      return [
        peakTemp(finding.peakTempC),
        ...finding.companions.map(({ name, percentOfSamples }) =>
          t(`findings.with.${name}`, { share: percent(percentOfSamples), limit: percent(BANDS.load.elevated) }),
        ),
      ];
    case 'throttling':
      return [t('findings.thermalStatus', { status: t(`thermal.${finding.worst}`) }), peakTemp(finding.peakTempC)];
    case 'load':
      return [t('findings.meanLoad', { value: percent(finding.meanPercent) })];
    case 'drain': {
      const { levels, rate } = describeDrain(finding, locale);
      return [`${levels} · ${rate}`];
    }
    case 'memory':
      return [
        finding.peakPercent !== null && t('findings.peakRam', { value: percent(finding.peakPercent) }),
        finding.lowMemory && t('findings.lowMemory'),
      ];
    case 'storage': {
      const free = gigabytes(finding.freeBytes);
      return [
        finding.fromBytes !== null && t('findings.storageFell', { from: gigabytes(finding.fromBytes), to: free }),
        t('findings.storageLeft', { share: percent(finding.freePercent) }),
      ];
    }
  }
}

/** What to say in place of findings when there are none. */
export function describeCalm({ verdict }: Review, { t }: Locale): { title: string; hint: string } {
  return verdict === 'quiet'
    ? { title: t('findings.quiet'), hint: t('findings.quietHint') }
    : { title: t('findings.tooLittle'), hint: t('findings.tooLittleHint') };
}

/** How much data a review rests on, and what it could not look for. */
export function describeBasis({ sampleCount, coveredMs, unchecked }: Review, rangeMs: number, locale: Locale): string {
  const { t, duration } = locale;
  const samples = countOfSamples(sampleCount, locale);
  return [
    t('findings.basis', { samples, covered: duration(coveredMs), range: duration(rangeMs) }),
    ...unchecked.map((kind) => t(`findings.unchecked.${kind}`)),
  ].join(' ');
}
