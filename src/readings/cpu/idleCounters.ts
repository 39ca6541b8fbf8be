import type { ReadFile } from '../types';
import { integerIn } from '../values';
import type { CoreFiles } from './cores';

/** Sums over a core's idle states. The kernel adds to both only when the core wakes. */
export interface IdleCounters {
  idleMs: number;
  wakeUps: number;
  states: number;
}

export function getIdleCounters({ idleStates }: CoreFiles, readFile: ReadFile): IdleCounters | null {
  const sums = { idleMs: 0, wakeUps: 0, states: 0 };
  for (const { time, count } of idleStates) {
    const micros = integerIn(readFile(time));
    if (micros === null) break;
    sums.idleMs += micros / 1000;
    sums.wakeUps += integerIn(readFile(count)) ?? 0;
    sums.states++;
  }
  return sums.idleMs > 0 ? sums : null;
}

export class IdleTracker {
  private missed = false;
  read(before: IdleCounters, after: IdleCounters, windowMs: number, visited: boolean) {
    const idle = after.idleMs - before.idleMs;
    if (idle < 0 || before.states !== after.states) return null;
    if (idle > windowMs * 1.02) this.missed = true;
    if (this.missed && !visited && after.wakeUps - before.wakeUps < 5) return { percent: 0, approximate: true };
    return { percent: Math.max(0, 100 - (idle * 100) / windowMs), approximate: !visited };
  }
}
