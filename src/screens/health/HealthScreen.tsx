import { Note, Panel, Section } from '@/ui/Panel';
import { Screen } from '@/ui/Screen';
import { useLocale } from '@/ui/useLocale';
import { FactorRow } from './FactorRow';
import { HealthCard } from './HealthCard';
import { PastReview } from './PastReview';

export function HealthScreen() {
  const { t } = useLocale();
  return (
    <Screen tab title={t('health.title')}>
      <HealthCard />
      <Section title={t('health.factors')}>
        <Panel>
          <FactorRow metric="cpu" />
          <FactorRow metric="ram" />
          <FactorRow metric="temperature" />
          <FactorRow metric="storage" />
          <FactorRow metric="battery" />
        </Panel>
      </Section>
      <PastReview />
      <Note>{t('common.disclaimer')}</Note>
    </Screen>
  );
}
