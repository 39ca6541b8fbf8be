import { router } from 'expo-router';
import type { HealthMetric } from '@/health/score';
import { explainFactor, factorName, penaltyFigure } from '@/health/words';
import { Icon } from '@/ui/Icon';
import { Readout } from '@/ui/Readout';
import { Row } from '@/ui/Row';
import { useLocale } from '@/ui/useLocale';
import { absenceWord, CHANNELS, isAwaited } from '../live/channels';
import { useLive } from '../useWatched';

/** One metric's share in the score, and why. */
export function FactorRow({ metric }: { metric: HealthMetric }) {
  const locale = useLocale();
  const { t } = locale;
  const { detail, status, penalty } = useLive((live) => {
    const factor = live.health?.factors.find((candidate) => candidate.metric === metric);
    const awaited = isAwaited(metric, live) && factor?.status === 'unavailable';
    if (factor && live.reading && !awaited) return { ...factor, detail: explainFactor(factor, live.reading, locale) };
    return { status: 'unavailable' as const, penalty: 0, detail: absenceWord(live, locale, awaited) };
  });
  const title = factorName(metric, locale);
  const counted = status !== 'unavailable' && status !== 'approximate';
  const verdict =
    counted && penalty > 0 ? (
      <Readout variant="figure" color={status} text={penaltyFigure(penalty, locale)} />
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
