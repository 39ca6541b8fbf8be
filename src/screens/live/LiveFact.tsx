import type { Status } from '@/health/status';
import type { Reading } from '@/readings/types';
import { FactRow } from '@/ui/Row';
import { useLocale } from '@/ui/useLocale';
import { useLive } from '../useWatched';
import { absenceWord } from './channels';

interface LiveFactProps<T> {
  label: string;
  /** Null and 'unknown' read "Not available". */
  pick(reading: Reading): T | null | 'unknown';
  format(value: T): string;
  /** An elevated or high value takes that colour. */
  statusOf?(value: NoInfer<T>): Status | null;
  testID?: string;
}

/** One row that follows the live reading, and renders only when its own text changes. */
export function LiveFact<T>({ label, pick, format, statusOf, testID }: LiveFactProps<T>) {
  const locale = useLocale();
  const { text, color } = useLive((live) => {
    const value = live.reading && pick(live.reading);
    if (value === null || value === 'unknown') return { text: absenceWord(live, locale), color: 'muted' as const };
    const status = statusOf?.(value) ?? 'normal';
    return { text: format(value), color: status === 'normal' ? 'text' : status } as const;
  });
  return <FactRow label={label} value={text} color={color} testID={testID} />;
}

export const difference = (whole: number | null, part: number | null) =>
  whole === null || part === null ? null : whole - part;
