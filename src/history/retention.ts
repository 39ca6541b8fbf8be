import { type } from 'arktype';
import type { Session } from '@/database/session';
import { DAY, MINUTE } from '@/time';

const RETENTION_MS = 7 * DAY;
/** Only the wall clock spans a reboot. A leap longer than this is taken for a wrong clock, not a phone in a drawer. */
const MAX_TIME_OFF_MS = 30 * DAY;
const CLOCK_DRIFT_MS = MINUTE;
const KEY = 'retention';

const Moment = type({ takenAt: 'number', elapsedMs: 'number | null', bootCount: 'number | null' });
export type Moment = typeof Moment.infer;

/** A setting that the wall clock had `agoMs` ago, and what it would show now had nobody put it ahead. */
const FormerClock = type({ now: 'number', agoMs: 'number' });
const Watch = type({ last: Moment, formerClocks: FormerClock.array() });
type Watch = typeof Watch.infer;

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
  const watch = await session.getValue(KEY);
  const formerClocks = Watch.allows(watch) ? watchClock(watch, moment) : [];
  const now = Math.min(takenAt, ...formerClocks.map((clock) => clock.now));
  await session.execute('delete from samples where taken_at < ?', [now - RETENTION_MS]);
  await session.setValue(KEY, { last: moment, formerClocks } satisfies Watch);
}

/** The wall time of the last purge, which comes with every start and every stored sample. */
export async function getLastPurgeTime(session: Session): Promise<number | null> {
  const watch = await session.getValue(KEY);
  return Watch.allows(watch) ? watch.last.takenAt : null;
}
