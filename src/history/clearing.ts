import type { Session } from '@/database/session';
import type { Store } from '@/database/store';
import type { Sample } from './sample';

const KEY = 'history.cleared';

/** A recording that ran when history was cleared. Its file still holds the minutes before that. */
interface Interrupted {
  recordingId: string;
  at: number;
}

/** Alerts, reports and recordings stay. */
export async function clearHistory(store: Store, interrupted?: Interrupted): Promise<void> {
  await store.write('clear history', async (session) => {
    await session.execute('delete from samples');
    if (interrupted) await session.setValue(KEY, interrupted);
  });
  await store.compact();
}

/** Leaves out the recording's minutes that the owner has cleared. */
export async function withoutCleared(session: Session, recordingId: string, minutes: Sample[]): Promise<Sample[]> {
  const cleared = (await session.getValue(KEY)) as Interrupted | undefined;
  if (cleared?.recordingId !== recordingId) return minutes;
  return minutes.filter(({ takenAt, coversMs }) => takenAt - coversMs >= cleared.at);
}
