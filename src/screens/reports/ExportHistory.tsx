import { useState } from 'react';
import { shareTextFile } from '@/files/share';
import { getSamples } from '@/history/samples';
import { historyCsv } from '@/reports/historyCsv';
import type { Span } from '@/time';
import { Button } from '@/ui/Button';
import { useLocale } from '@/ui/useLocale';
import { useCore } from '../useCore';
import { useTask } from '../useTask';
import { ProblemBanner } from './ProblemBanner';

/** Shares every sample of a span as CSV. Give it a `key` that changes with the range, so that no old message stays. */
export function ExportHistory({ getSpan }: { getSpan(): Span }) {
  const { t, tempUnit } = useLocale();
  const { store } = useCore();
  const [empty, setEmpty] = useState(false);
  const [state, run] = useTask(async () => {
    const span = getSpan();
    const samples = await getSamples(store, span);
    setEmpty(samples.length === 0);
    if (samples.length > 0) await shareTextFile(historyCsv(samples, span, tempUnit));
  });
  return (
    <>
      <Button kind="secondary" icon="file-csv" label={t('reports.exportCsv')} busy={state === 'busy'} onPress={run} />
      <ProblemBanner problem={state === 'failed' ? 'failed' : empty ? 'notEnough' : null} />
    </>
  );
}
