import type { Session } from '@/database/session';
import type { Store } from '@/database/store';
import type { Sample } from './sample';

const KEY = 'history.cleared';

/** The recordings whose files, when history was cleared, still held minutes to import. */
interface Pending {
  recordingIds: string[];
  at: number;
}

/** Alerts, reports and recordings stay. */
export async function clearHistory(store: Store, pending?: Pending): Promise<void> {
  await store.write('clear history', async (session) => {
    await session.execute('delete from samples');
    if (pending) await session.setValue(KEY, pending);
  });
  await store.compact();
}

/** Leaves out the recording's minutes that the owner has cleared. */
export async function withoutCleared(session: Session, recordingId: string, minutes: Sample[]): Promise<Sample[]> {
  const cleared = (await session.getValue(KEY)) as Pending | undefined;
  if (!cleared?.recordingIds.includes(recordingId)) return minutes;
  return minutes.filter(({ takenAt, coversMs }) => takenAt - coversMs >= cleared.at);
}
