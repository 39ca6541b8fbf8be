import { useIsFocused } from 'expo-router';
import { compareStructural, reaction, untracked } from 'mobx';
import { useLayoutEffect, useReducer } from 'react';
import { LiveStore } from '@/monitor/liveStore';
import { useService } from './useCore';

/**
 * Reads MobX state, and renders again only when what `select` returns differs and the screen is in front. Select the
 * text that is shown, so that a change too small to show costs nothing.
 */
export function useWatched<T>(select: () => T): T {
  const focused = useIsFocused();
  const [, render] = useReducer((count: number) => count + 1, 0);
  const shown = untracked(select);
  useLayoutEffect(() => {
    if (!focused) return undefined;
    return reaction(select, (next) => compareStructural(next, shown) || render(), { fireImmediately: true });
  });
  return shown;
}

export function useLive<T>(select: (live: LiveStore) => T): T {
  const live = useService(LiveStore);
  return useWatched(() => select(live));
}
