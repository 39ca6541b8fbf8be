import { router } from 'expo-router';
import type { HealthFactor, HealthMetric } from '@/health/score';
import { BANDS } from '@/health/status';
import type { Locale } from '@/i18n/locale';
import type { Reading } from '@/readings/types';
import { Icon } from '@/ui/Icon';
import { Readout } from '@/ui/Readout';
import { Row } from '@/ui/Row';
import { useLocale } from '@/ui/useLocale';
import { absenceWord, CHANNELS } from '../live/channels';
import { useLive } from '../useWatched';

function explain({ metric, status }: HealthFactor, reading: Reading, { t, percent, temperature }: Locale) {
  if (status === 'unavailable' || status === 'approximate') return t(`health.${status}`);
  if (metric === 'battery') {
    const { batteryHealth } = reading;
    return batteryHealth === 'unknown' ? '' : t('health.reported', { value: t(`batteryHealth.${batteryHealth}`) });
  }
  const value = CHANNELS[metric].value(reading)!;
  if (metric === 'storage') {
    const figures = { value: percent(value), limit: percent(BANDS.storage.low) };
    return t(status === 'normal' ? 'health.storageFine' : 'health.storageLow', figures);
  }
  const [format, band] = metric === 'temperature' ? [temperature, BANDS.temperature] : [percent, BANDS.load];
  return t(`health.${status}`, { value: format(value), limit: format(status === 'high' ? band.high : band.elevated) });
}

/** One metric's share in the score, and why. */
export function FactorRow({ metric }: { metric: HealthMetric }) {
  const locale = useLocale();
  const { t, number } = locale;
  const { detail, status, penalty } = useLive((live) => {
    const factor = live.health?.factors.find((candidate) => candidate.metric === metric);
    if (factor && live.reading) return { ...factor, detail: explain(factor, live.reading, locale) };
    return { status: 'unavailable' as const, penalty: 0, detail: absenceWord(live, locale) };
  });
  const title = t(metric === 'battery' ? 'metric.batteryHealth' : `metric.${metric}`);
  const counted = status !== 'unavailable' && status !== 'approximate';
  const verdict =
    counted && penalty > 0 ? (
      <Readout variant="figure" color={status} text={`\u200e−${number(penalty)}`} />
    ) : (
      <Icon name={counted ? 'check' : 'minus'} size={20} color={counted ? 'normal' : 'outline'} />
    );
  return (
    <Row
      testID={`factor-${metric}`}
      aria-label={t('live.spoken', { name: title, value: detail, status: t('health.penalty', { count: penalty }) })}
      icon={CHANNELS[metric].icon}
      iconColor={counted ? metric : 'muted'}
      title={title}
      detail={detail}
      end={verdict}
      onPress={() => router.navigate(CHANNELS[metric].route)}
    />
  );
}
