import { useIsFocused } from 'expo-router';
import { useEffect, useReducer, useState } from 'react';
import { AppState } from 'react-native';
import type { Core } from '@/monitor/core';
import { useCore } from './useCore';
import { useLive } from './useWatched';

export interface Stored<T> {
  /** The last one read, which stays on screen until the next has come. */
  value: T | null;
  failed: boolean;
  retry(): void;
}

/**
 * Reads, and again whenever `read` is a new function, the table changes or the app comes back, but only while its
 * screen is in front.
 */
export function useStored<T>(table: string, read: (core: Core) => Promise<T>): Stored<T> {
  const core = useCore();
  const focused = useIsFocused();
  const [state, setState] = useState<Omit<Stored<T>, 'retry'>>({ value: null, failed: false });
  const [attempt, retry] = useReducer((count: number) => count + 1, 0);
  const occasion = useLive((live) => `${core.store.revision(table)} ${live.state === 'waiting'}`);

  useEffect(() => {
    if (!focused || AppState.currentState === 'background') return undefined;
    let current = true;
    read(core).then(
      (value) => current && setState({ value, failed: false }),
      () => current && setState({ value: null, failed: true }),
    );
    return () => void (current = false);
  }, [core, focused, read, occasion, attempt]);

  return { ...state, retry };
}
