import { DAY } from '@/time';
import { Panel, Section } from '@/ui/Panel';
import { Screen } from '@/ui/Screen';
import { useLocale } from '@/ui/useLocale';
import { MetricGraph } from '../graph/MetricGraph';
import { ChannelFigure, ChannelHeader, useChannel } from '../live/ChannelFigure';
import { difference, LiveFact } from '../live/LiveFact';
import { StorageBar } from './StorageBar';

function StorageHero() {
  const shown = useChannel('storage', useLocale().t('memory.storageFree'));
  return (
    <Panel padded style={[shown.ground, { gap: 0 }]}>
      <ChannelHeader {...shown} />
      <ChannelFigure {...shown} variant="hero" />
      <StorageBar color={shown.color} />
    </Panel>
  );
}

export function StorageScreen() {
  const { t, gigabytes } = useLocale();
  return (
    <Screen title={t('metric.storage')}>
      <StorageHero />
      <Section note={t('memory.storageNote')}>
        <Panel>
          <LiveFact
            label={t('memory.used')}
            pick={(reading) => difference(reading.storageTotalBytes, reading.storageFreeBytes)}
            format={gigabytes}
          />
          <LiveFact label={t('memory.free')} pick={(reading) => reading.storageFreeBytes} format={gigabytes} />
          <LiveFact label={t('memory.total')} pick={(reading) => reading.storageTotalBytes} format={gigabytes} />
        </Panel>
      </Section>
      <MetricGraph metrics={['storage']} usualRangeMs={7 * DAY} />
    </Screen>
  );
}
