import { RANGES } from '@/history/ranges';
import { Segmented } from '@/ui/Segmented';
import { useLocale } from '@/ui/useLocale';

export function RangePicker(props: { value: number | null; onChange(rangeMs: number): void }) {
  const { t, duration } = useLocale();
  const options = RANGES.map((value) => ({ value, label: duration(value) }));
  return <Segmented<number> label={t('history.range')} options={options} {...props} />;
}
