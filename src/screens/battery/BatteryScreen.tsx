import { batteryStatus } from '@/health/status';
import { Banner } from '@/ui/Banner';
import { Panel, Section } from '@/ui/Panel';
import { Screen } from '@/ui/Screen';
import { useLocale } from '@/ui/useLocale';
import { MetricGraph } from '../graph/MetricGraph';
import { Hero } from '../live/Hero';
import { LiveFact } from '../live/LiveFact';
import { useLive } from '../useWatched';
import { Heat } from './Heat';

function Power() {
  const { t, quantity, duration } = useLocale();
  const charging = useLive(({ reading }) => reading?.batteryStatus === 'charging');
  return (
    <Panel>
      <LiveFact
        testID="battery-status"
        label={t('battery.status')}
        pick={(reading) => reading.batteryStatus}
        format={(status) => t(`batteryStatus.${status}`)}
      />
      <LiveFact
        testID="battery-plug"
        label={t('battery.plug')}
        pick={(reading) => reading.plug}
        format={(plug) => t(`plug.${plug}`)}
      />
      <LiveFact
        label={t('metric.batteryHealth')}
        pick={(reading) => reading.batteryHealth}
        format={(health) => t(`batteryHealth.${health}`)}
        statusOf={batteryStatus}
      />
      <LiveFact label={t('metric.voltage')} pick={({ voltageV }) => voltageV} format={(v) => quantity('volts', v, 2)} />
      <LiveFact
        label={t('metric.current')}
        pick={({ currentMa }) => currentMa}
        format={(ma) => quantity('milliamps', ma)}
      />
      <LiveFact label={t('metric.power')} pick={({ powerW }) => powerW} format={(w) => quantity('watts', w, 1)} />
      {charging && (
        <LiveFact label={t('battery.timeToFull')} pick={({ timeToFullMs }) => timeToFullMs} format={duration} />
      )}
    </Panel>
  );
}

function Capacity() {
  const { t, quantity, number } = useLocale();
  const milliampHours = (value: number) => quantity('milliampHours', value);
  return (
    <Section title={t('battery.capacity')}>
      <Panel>
        <LiveFact label={t('battery.charge')} pick={({ chargeMah }) => chargeMah} format={milliampHours} />
        <LiveFact label={t('metric.capacity')} pick={({ capacityMah }) => capacityMah} format={milliampHours} />
        <LiveFact label={t('metric.cycleCount')} pick={({ cycleCount }) => cycleCount} format={number} />
      </Panel>
    </Section>
  );
}

export function BatteryScreen() {
  const { t } = useLocale();
  const noBattery = useLive(({ trail }) => {
    const last = trail.at(-1)?.reading;
    return last?.batteryStatus === 'unknown' && (last.batteryPercent ?? last.batteryTempC ?? last.voltageV) === null;
  });
  return (
    <Screen title={t('battery.title')}>
      {noBattery ? (
        <Banner icon="battery-warning" text={t('battery.none')} />
      ) : (
        <>
          <Panel>
            <Hero channel="battery" name={t('metric.batteryLevel')} />
            <Hero channel="temperature" name={t('metric.batteryTemperature')} />
          </Panel>
          <Power />
          <MetricGraph metrics={['battery', 'temperature']} />
          <Capacity />
        </>
      )}
      <Heat />
    </Screen>
  );
}
