import type { Snapshot } from '@hardware/types';
import type { CpuSource, ReadFile } from '../types';
import type { CoreFiles } from './cores';
import { getIdleCounters, IdleTracker, type IdleCounters } from './idleCounters';
import { busyPercent, getCpuTimes, type CpuTimes } from './procStat';

export class UsageMeter {
  private last: { awakeMs: number; times: CpuTimes | null; idle: (IdleCounters | null)[] } | null = null;
  private trackers: IdleTracker[];
  constructor(private cores: CoreFiles[]) {
    this.trackers = cores.map(() => new IdleTracker());
  }
  restart() {
    this.last = null;
  }
  read(snapshot: Snapshot, readFile: ReadFile, online: boolean[]) {
    const times = getCpuTimes(readFile);
    const idle = this.cores.map((core, at) => (times || !online[at] ? null : getIdleCounters(core, readFile)));
    const source: CpuSource | null = times ? 'proc_stat' : idle.some(Boolean) ? 'idle_counters' : null;
    const last = this.last;
    this.last = { awakeMs: snapshot.awakeMs, times, idle };
    const windowMs = last ? snapshot.awakeMs - last.awakeMs : 0;
    const cores = this.cores.map(({ core }, at) => {
      if (!last || windowMs <= 0) return null;
      const percent = busyPercent(last.times?.cores.get(core), times?.cores.get(core));
      if (percent !== null) return { percent, approximate: false };
      const [before, after] = [last.idle[at], idle[at]];
      return before && after
        ? this.trackers[at]!.read(before, after, windowMs, !!snapshot.wokeOn?.includes(core))
        : null;
    });
    const given = cores.filter((core) => core !== null);
    const percent = given.length ? given.reduce((sum, core) => sum + core.percent, 0) / given.length : null;
    return { source, percent, approximate: given.some((core) => core.approximate), cores };
  }
}
