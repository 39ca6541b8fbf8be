import type { ParseKeys } from 'i18next';
import { fileStamp } from '@/files/fileName';
import { shareTextFile } from '@/files/share';
import type { Locale } from '@/i18n/locale';
import type { LiveStore } from '@/monitor/liveStore';
import { describeAccess, type AccessItem } from '@/readings/access';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { Panel, Section } from '@/ui/Panel';
import { FactRow } from '@/ui/Row';
import { useLocale } from '@/ui/useLocale';
import { useCore } from '../useCore';
import { useTask } from '../useTask';
import type { Fact } from './facts';

const LABELS = {
  cpuUsage: 'cpu.usage',
  coreClocks: 'device.clocks',
  memory: 'metric.ram',
  swap: 'memory.swap',
  storage: 'metric.storage',
  batteryLevel: 'metric.batteryLevel',
  batteryHealth: 'metric.batteryHealth',
  batteryTemperature: 'metric.batteryTemperature',
  voltage: 'metric.voltage',
  current: 'metric.current',
  charge: 'battery.charge',
  cycleCount: 'metric.cycleCount',
  chipTemperature: 'metric.chipTemperature',
  thermalStatus: 'metric.thermalStatus',
  thermalHeadroom: 'battery.headroom',
} as const satisfies Record<AccessItem, ParseKeys>;

export function accessFacts({ trail }: LiveStore, { t }: Locale): Fact[] {
  return describeAccess(trail.map(({ reading }) => reading)).map(({ item, readable }) => ({
    label: t(LABELS[item]),
    value: readable ? t('device.readable') : null,
  }));
}

export function Access({ facts }: { facts: Fact[] }) {
  const { t } = useLocale();
  const { sensor, clock } = useCore();
  const [exporting, exportCapture] = useTask(async () => {
    const text = JSON.stringify(await sensor.capture());
    await shareTextFile({ name: `capture-${fileStamp(clock.now())}.json`, mimeType: 'application/json', text });
  });
  return (
    <Section title={t('device.access')} note={t('device.captureNote')}>
      <Panel>
        {facts.map((fact) => (
          <FactRow key={fact.label} color="normal" {...fact} />
        ))}
      </Panel>
      <Button
        kind="secondary"
        icon="export"
        label={t('device.capture')}
        busy={exporting === 'busy'}
        onPress={exportCapture}
      />
      {exporting === 'failed' && <Banner kind="error" text={t('device.captureFailed')} />}
    </Section>
  );
}
