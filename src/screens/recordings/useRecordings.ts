import { useIsFocused } from 'expo-router';
import { useEffect, useReducer, useState } from 'react';
import { AppState } from 'react-native';
import { RecordingService } from '@/monitor/recordingService';
import { getAnalyses, type Analysis } from '@/recordings/analysis';
import { getRecordings } from '@/recordings/storedRecordings';
import type { Recording } from '@/recordings/types';
import { useCore, useService } from '../useCore';
import { useLive } from '../useWatched';

export interface Loaded {
  /** Newest first. */
  recordings: Recording[];
  /** Of the recordings asked for, those that exist. */
  analyses: Analysis[];
  /** More may yet come. */
  importing: boolean;
  failed: boolean;
  retry(): void;
}

/** Reads the recordings, and analyses those with these ids. It reads again as they change, while it is in front. */
export function useRecordings(...ids: (string | undefined)[]): Loaded {
  const { store } = useCore();
  const service = useService(RecordingService);
  const focused = useIsFocused();
  const [attempt, tryAgain] = useReducer((count: number) => count + 1, 0);
  const [loaded, setLoaded] = useState<Omit<Loaded, 'retry'>>({
    recordings: [],
    analyses: [],
    importing: true,
    failed: false,
  });
  const { state, runningId, revision, heardAt, resuming } = useLive((live) => ({
    state: service.state,
    runningId: service.running?.id,
    revision: service.revision,
    heardAt: service.running && ids.includes(service.running.id) ? service.heardAt : null,
    resuming: live.state === 'waiting',
  }));
  const wanted = ids.join('/');

  useEffect(() => {
    if (focused && heardAt !== null && AppState.currentState !== 'background') void service.sync();
  }, [service, focused, heardAt]);

  useEffect(() => {
    if (!focused || AppState.currentState === 'background') return undefined;
    async function load() {
      const recordings = (await getRecordings(store)).flatMap((one): Recording | [] => {
        if (one.stopped || one.id === runningId) return one;
        // Its end is still to be imported, or else its file went missing.
        return state === 'idle' ? { ...one, stopped: 'error' } : [];
      });
      const chosen = wanted.split('/').flatMap((id) => recordings.filter((one) => one.id === id));
      const analyses = await getAnalyses(store, chosen);
      return { recordings, analyses, importing: state === 'importing', failed: state === 'failed' };
    }
    let current = true;
    load().then(
      (fresh) => current && setLoaded(fresh),
      () => current && setLoaded((last) => ({ ...last, importing: false, failed: true })),
    );
    return () => void (current = false);
  }, [store, focused, wanted, state, runningId, revision, resuming, attempt]);

  return { ...loaded, retry: () => void service.sync().then(tryAgain) };
}
