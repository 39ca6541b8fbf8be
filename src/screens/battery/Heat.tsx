import { useState } from 'react';
import { thermalLevelStatus } from '@/health/status';
import { THERMAL_LEVELS } from '@/readings/types';
import { Button } from '@/ui/Button';
import { Panel, Section } from '@/ui/Panel';
import { useLocale } from '@/ui/useLocale';
import { LiveFact } from '../live/LiveFact';
import { useLive } from '../useWatched';

/** Some phones have dozens. */
const ZONES_AT_FIRST = 5;

function Zones() {
  const { t, temperature } = useLocale();
  const [all, setAll] = useState(false);
  // From the whole last minute, so that a sensor that drops out for a tick keeps its row.
  const names = useLive(({ trail }) =>
    [...new Set(trail.flatMap(({ reading }) => reading.zones.map(({ name }) => name)))].sort(),
  );
  if (names.length === 0) return null;
  return (
    <Section title={t('battery.zones')}>
      <Panel>
        {names.slice(0, all ? undefined : ZONES_AT_FIRST).map((name) => (
          <LiveFact
            key={name}
            label={name}
            pick={({ zones }) => zones.find((zone) => zone.name === name)?.tempC ?? null}
            format={(tempC) => temperature(tempC, 1)}
          />
        ))}
        {names.length > ZONES_AT_FIRST && (
          <Button
            kind="quiet"
            icon={all ? 'caret-up' : 'caret-down'}
            label={all ? t('battery.hideZones') : t('battery.showZones', { total: names.length })}
            onPress={() => setAll(!all)}
          />
        )}
      </Panel>
    </Section>
  );
}

export function Heat() {
  const { t, temperature, percent } = useLocale();
  return (
    <>
      <Section title={t('battery.heat')} note={t('battery.heatNote', { limit: percent(100) })}>
        <Panel>
          <LiveFact
            label={t('metric.chipTemperature')}
            pick={({ chipTempC }) => chipTempC}
            format={(tempC) => temperature(tempC, 1)}
          />
          <LiveFact
            label={t('metric.thermalStatus')}
            pick={({ thermalStatus }) => thermalStatus}
            format={(status) => t(`thermal.${status}`)}
            statusOf={(status) => thermalLevelStatus(THERMAL_LEVELS.indexOf(status))}
          />
          <LiveFact
            label={t('battery.headroom')}
            pick={({ thermalHeadroom }) => thermalHeadroom}
            format={(share) => percent(share * 100)}
            statusOf={(share) => (share >= 1 ? 'high' : 'normal')}
          />
        </Panel>
      </Section>
      <Zones />
    </>
  );
}
