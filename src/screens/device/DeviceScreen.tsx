import { setStringAsync } from 'expo-clipboard';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { Loading } from '@/ui/EmptyState';
import { Panel } from '@/ui/Panel';
import { FactRow } from '@/ui/Row';
import { Screen } from '@/ui/Screen';
import { useLocale } from '@/ui/useLocale';
import { useCore } from '../useCore';
import { useTask } from '../useTask';
import { useLive } from '../useWatched';
import { Access, accessFacts } from './Access';
import { deviceFacts, processorFacts, type Fact } from './facts';

function Facts({ about, access }: { about: Fact[]; access: Fact[] }) {
  const { t } = useLocale();
  const lines = (facts: Fact[]) => facts.map(({ label, value }) => `${label}: ${value ?? t('common.notAvailable')}`);
  const [copying, copy] = useTask(async () => {
    const text = [...lines(about), '', t('device.access'), ...lines(access)].join('\n');
    if (!(await setStringAsync(text))) throw new Error('The clipboard refused the text');
  });
  return (
    <>
      <Panel>
        {about.map((fact) => (
          <FactRow key={fact.label} {...fact} />
        ))}
      </Panel>
      <Button
        testID="copy-all"
        icon={copying === 'done' ? 'check' : 'copy'}
        label={t(copying === 'done' ? 'device.copied' : 'device.copy')}
        onPress={copy}
      />
      {copying === 'failed' && <Banner kind="error" text={t('device.copyFailed')} />}
      <Access facts={access} />
    </>
  );
}

export function DeviceScreen() {
  const locale = useLocale();
  const { sensor } = useCore();
  const shown = useLive((live) => {
    const { device } = sensor;
    if (!device || live.trail.length === 0) return live.state;
    return {
      about: [...deviceFacts(device, locale), ...processorFacts(device, locale)],
      access: accessFacts(live, locale),
    };
  });
  return (
    <Screen title={locale.t('device.title')}>
      {typeof shown === 'object' && <Facts {...shown} />}
      {shown === 'waiting' && <Loading />}
      {shown === 'stale' && <Banner kind="warning" text={locale.t('live.staleHint')} />}
    </Screen>
  );
}
