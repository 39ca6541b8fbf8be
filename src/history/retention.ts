import type { Session } from '@/database/session';
import { DAY } from '@/time';
import { CLOCK_DRIFT_MS } from './sample';

const RETENTION_MS = 7 * DAY;
/** Only the wall clock spans a reboot. A leap longer than this is taken for a wrong clock, not a phone in a drawer. */
const MAX_TIME_OFF_MS = 30 * DAY;
const KEY = 'retention';

export interface Moment {
  takenAt: number;
  elapsedMs: number | null;
  bootCount: number | null;
}

interface Watch {
  last: Moment;
  /** Each a setting that the wall clock had `agoMs` ago, and what it would show now had nobody put it ahead. */
  formerClocks: { now: number; agoMs: number }[];
}

/** Checked by hand: compiling a schema costs as much as twenty ticks, and every background run would pay it anew. */
async function getWatch(session: Session): Promise<Watch | null> {
  const { last, formerClocks }: Partial<Watch> = (await session.getValue(KEY)) ?? {};
  if (!last || !Array.isArray(formerClocks)) return null;
  const clocks = formerClocks.flatMap((clock) => [clock?.now, clock?.agoMs]);
  const figures = [last.takenAt, last.elapsedMs ?? 0, last.bootCount ?? 0, ...clocks];
  return figures.every(Number.isFinite) ? { last, formerClocks } : null;
}

function timePassed(last: Moment, moment: Moment): number {
  const uptimeMs = moment.elapsedMs ?? 0;
  const rebooted = last.bootCount !== moment.bootCount || uptimeMs < (last.elapsedMs ?? Infinity);
  if (!rebooted && moment.elapsedMs !== null) return uptimeMs - (last.elapsedMs ?? 0);
  const wallMs = moment.takenAt - last.takenAt;
  return wallMs > MAX_TIME_OFF_MS ? uptimeMs : Math.max(wallMs, uptimeMs);
}

/** Follows each setting that the clock has left behind, until the samples dated by it are a week old. */
function watchClock({ last, formerClocks }: Watch, moment: Moment): Watch['formerClocks'] {
  const passedMs = timePassed(last, moment);
  return [...formerClocks, { now: last.takenAt, agoMs: 0 }]
    .map(({ now, agoMs }) => ({ now: now + passedMs, agoMs: agoMs + passedMs }))
    .filter(({ now, agoMs }) => agoMs <= RETENTION_MS && now < moment.takenAt - CLOCK_DRIFT_MS);
}

/** Deletes the samples that are more than a week old by the wall clock, and by each setting it had in that week. */
export async function purgeSamples(session: Session, { takenAt, elapsedMs, bootCount }: Moment): Promise<void> {
  const moment = { takenAt, elapsedMs, bootCount };
  const watch = await getWatch(session);
  const formerClocks = watch ? watchClock(watch, moment) : [];
  const now = Math.min(takenAt, ...formerClocks.map((clock) => clock.now));
  await session.execute('delete from samples where taken_at < ?', [now - RETENTION_MS]);
  await session.setValue(KEY, { last: moment, formerClocks } satisfies Watch);
}

/** The wall time of the last purge, which comes with every start and every stored sample. */
export async function getLastPurgeTime(session: Session): Promise<number | null> {
  return (await getWatch(session))?.last.takenAt ?? null;
}
