import { useIsFocused } from 'expo-router';
import { useEffect, useReducer, useState } from 'react';
import { AppState } from 'react-native';
import { getGraph, type Graph, type GraphRequest } from '@/history/graph';
import { useCore } from '../useCore';
import { useLive } from '../useWatched';

export interface LoadedGraph {
  /** The last one read, which stays on screen until the next has come. */
  graph: Graph | null;
  failed: boolean;
  retry(): void;
}

/** Reads the graph, and again whenever a sample is stored or the app comes back, but only while its screen is in front. */
export function useGraph({ metrics, rangeMs, usualRangeMs, moment }: GraphRequest): LoadedGraph {
  const { store, clock } = useCore();
  const focused = useIsFocused();
  const [state, setState] = useState<Omit<LoadedGraph, 'retry'>>({ graph: null, failed: false });
  const [attempt, retry] = useReducer((count: number) => count + 1, 0);
  const occasion = useLive((live) => `${store.revision('samples')} ${live.state === 'waiting'}`);

  useEffect(() => {
    if (!focused || AppState.currentState === 'background') return undefined;
    let current = true;
    getGraph(store, clock.now(), { metrics, rangeMs, usualRangeMs, moment }).then(
      (graph) => current && setState({ graph, failed: false }),
      () => current && setState({ graph: null, failed: true }),
    );
    return () => void (current = false);
  }, [store, clock, focused, metrics, rangeMs, usualRangeMs, moment, occasion, attempt]);

  return { ...state, retry };
}
