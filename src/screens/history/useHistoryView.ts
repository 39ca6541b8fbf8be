import { router, useLocalSearchParams } from 'expo-router';
import { useMemo, useState } from 'react';
import { rangeAround } from '@/history/ranges';
import { DAY, HOUR, type Span } from '@/time';
import { useCore } from '../useCore';

export interface HistoryView {
  metricId: string;
  rangeMs: number | null;
  /** The time that a finding or an alert points at. */
  moment: Span | null;
}

/** Null unless the link names a time that has begun. */
function momentOf(from: unknown, to: unknown, now: number): Span | null {
  const [start, end] = [from, to ?? from].map((text) => (typeof text === 'string' && text ? Number(text) : NaN));
  return start! >= 0 && start! <= end! && start! <= now ? { from: start!, to: Math.min(end!, now) } : null;
}

/** What the tab shows: what `?metric=M&from=MS&to=MS` asks for, until the user chooses something else. */
export function useHistoryView(): [HistoryView, (change: Partial<HistoryView>) => void] {
  const { clock } = useCore();
  const { metric, from, to } = useLocalSearchParams();
  const [chosen, setChosen] = useState<HistoryView>({ metricId: 'cpu', rangeMs: null, moment: null });
  const linked = useMemo(() => {
    if (typeof metric !== 'string') return null;
    const moment = momentOf(from, to, clock.now());
    // Storage changes too slowly for an hour to show anything.
    return { metricId: metric, rangeMs: moment && rangeAround(moment, metric === 'storage' ? DAY : HOUR), moment };
  }, [metric, from, to, clock]);

  const view = linked ?? chosen;
  return [
    view,
    (change) => {
      setChosen({ ...view, ...change });
      if (linked) router.setParams({ metric: undefined, from: undefined, to: undefined });
    },
  ];
}
