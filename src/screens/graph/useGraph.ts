import { useCallback } from 'react';
import { getGraph, type Graph, type GraphRequest } from '@/history/graph';
import type { Core } from '@/monitor/core';
import { useStored, type Stored } from '../useStored';

export type LoadedGraph = Omit<Stored<Graph>, 'value'> & { graph: Graph | null };

export function useGraph({ metrics, rangeMs, usualRangeMs, moment }: GraphRequest): LoadedGraph {
  const read = useCallback(
    ({ store, clock }: Core) => getGraph(store, clock.now(), { metrics, rangeMs, usualRangeMs, moment }),
    [metrics, rangeMs, usualRangeMs, moment],
  );
  const { value: graph, ...state } = useStored('samples', read);
  return { graph, ...state };
}
