import { useState } from 'react';
import { shareTextFile } from '@/files/share';
import { getSamples } from '@/history/samples';
import { historyCsv } from '@/reports/historyCsv';
import { DAY } from '@/time';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { Panel } from '@/ui/Panel';
import { Screen } from '@/ui/Screen';
import { useLocale } from '@/ui/useLocale';
import { RangePicker } from '../graph/RangePicker';
import { useCore } from '../useCore';
import { useTask } from '../useTask';

export function ReportsScreen() {
  const { t, tempUnit } = useLocale();
  const { store, clock } = useCore();
  const [rangeMs, setRangeMs] = useState(DAY);
  const [emptyRangeMs, setEmptyRangeMs] = useState<number | null>(null);
  const [exporting, exportCsv] = useTask(async () => {
    const to = clock.now();
    const span = { from: to - rangeMs, to };
    const samples = await getSamples(store, span);
    setEmptyRangeMs(samples.length === 0 ? rangeMs : null);
    if (samples.length > 0) await shareTextFile(historyCsv(samples, span, tempUnit));
  });
  return (
    <Screen title={t('live.reports')}>
      <Panel padded>
        <RangePicker value={rangeMs} onChange={setRangeMs} />
        <Button icon="file-csv" label={t('reports.exportCsv')} busy={exporting === 'busy'} onPress={exportCsv} />
      </Panel>
      {emptyRangeMs === rangeMs && <Banner text={t('reports.notEnough')} />}
      {exporting === 'failed' && <Banner kind="error" text={t('reports.failed')} />}
    </Screen>
  );
}
