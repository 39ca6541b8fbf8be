import type { FileTexts, Probe, Snapshot, SnapshotRequest } from '@hardware/types';
import * as paths from '../paths';
import { upTo } from '../values';

const PERIOD_MS = 20;
const CLUSTERS = [
  { cores: [0, 1, 2, 3], minKHz: 600_000, maxKHz: 1_800_000, part: '0xd05' },
  { cores: [4, 5, 6], minKHz: 700_000, maxKHz: 2_400_000, part: '0xd41' },
  { cores: [7], minKHz: 800_000, maxKHz: 2_800_000, part: '0xd44' },
];

class Core {
  /** The busy share of each period. At 0 the core sleeps without ever waking. */
  load = 0;
  online = true;
  /** A parked core, or one that a background app may not use, is out of the wake's reach. */
  reachable = true;
  creditedMs = 60_000;
  wakeUps = 1000;
  busyMs = 5000;
  idleMs = 60_000;
  /** Idle time that the kernel has not credited yet. */
  pendingMs = 0;

  step(phaseMs: number) {
    if (!this.online) return;
    if (phaseMs < this.load * PERIOD_MS) {
      this.wake();
      this.busyMs++;
    } else {
      this.pendingMs++;
      this.idleMs++;
    }
  }

  wake() {
    if (this.pendingMs === 0) return;
    this.creditedMs += this.pendingMs;
    this.pendingMs = 0;
    this.wakeUps++;
  }
}

/** A 4 + 3 + 1 phone whose kernel, like Linux, credits idle time only when a core wakes. */
export class Kernel implements Probe {
  cores = upTo(8).map(() => new Core());
  awakeMs = 65_000;
  suspendedMs = 0;
  bootCount = 1;
  /** The share of its range above which no clock rises, as under a thermal limit. */
  clockCap = 1;
  denied: RegExp | null = /^\/proc\/stat/;
  extraFiles: FileTexts = {};

  setLoad(load: number, cores = upTo(8)) {
    for (const core of cores) this.cores[core].load = load;
  }

  putOutOfReach(cores: number[]) {
    for (const core of cores) this.cores[core].reachable = false;
  }

  /** Returns the true usage over that time, in percent. */
  run(ms: number): number {
    const online = this.cores.filter((core) => core.online);
    const busyMs = () => online.reduce((sum, core) => sum + core.busyMs, 0);
    const before = busyMs();
    for (const end = this.awakeMs + ms; this.awakeMs < end; this.awakeMs++) {
      for (let at = 0; at < this.cores.length; at++) this.cores[at].step((this.awakeMs + at * 7) % PERIOD_MS);
    }
    return ((busyMs() - before) * 100) / (ms * online.length);
  }

  async getBuild() {
    return {};
  }

  async readOnce(wanted: string[]): Promise<FileTexts> {
    const files = this.files();
    const readable = wanted.filter((path) => path in files && !this.denied?.test(path));
    return Object.fromEntries(readable.map((path) => [path, files[path]]));
  }

  /** Wake threads go to the cores that are idle, so a core at work is passed over. */
  async snapshot(request: SnapshotRequest): Promise<Snapshot> {
    const woken = this.cores.map(
      (core, at) => at === 0 || (request.wakeThreads > 0 && core.online && core.reachable && core.pendingMs > 0),
    );
    const wokeOn = upTo(8).filter((at) => woken[at]);
    for (const at of wokeOn) this.cores[at].wake();
    const { awakeMs, bootCount } = this;
    const files = await this.readOnce(request.paths);
    return { awakeMs, elapsedMs: awakeMs + this.suspendedMs, bootCount, wokeOn, files };
  }

  private files(): FileTexts {
    const online = upTo(8).filter((at) => this.cores[at].online);
    const times = (name: string, busyMs: number, idleMs: number) =>
      `${name} ${Math.floor(busyMs / 10)} 0 0 ${Math.floor(idleMs / 10)} 0 0 0 0 0 0\n`;
    const sum = (field: 'busyMs' | 'idleMs') => online.reduce((total, at) => total + this.cores[at][field], 0);
    const files: FileTexts = {
      [paths.PRESENT_CORES]: '0-7\n',
      [paths.ONLINE_CORES]: `${online.join(',')}\n`,
      [paths.PROC_STAT]: times('cpu ', sum('busyMs'), sum('idleMs')),
      [paths.CPUINFO]: '',
    };
    for (const { cores, minKHz, maxKHz, part } of CLUSTERS) {
      const demand = Math.min(this.clockCap, 1.25 * Math.max(...cores.map((at) => this.cores[at].load)));
      for (const at of cores.filter((core) => online.includes(core))) {
        const { busyMs, idleMs, creditedMs, wakeUps } = this.cores[at];
        files[paths.PROC_STAT] += times(`cpu${at}`, busyMs, idleMs);
        files[paths.CPUINFO] += `processor\t: ${at}\nCPU implementer\t: 0x41\nCPU part\t: ${part}\n\n`;
        files[paths.minClockPath(at)] = `${minKHz}\n`;
        files[paths.maxClockPath(at)] = `${maxKHz}\n`;
        files[paths.relatedCoresPath(at)] = `${cores.join(' ')}\n`;
        files[paths.clockPath(at)] = `${Math.round(minKHz + demand * (maxKHz - minKHz))}\n`;
        files[paths.idleTimePath(at, 0)] = '1000\n';
        files[paths.idleCountPath(at, 0)] = '10\n';
        files[paths.idleTimePath(at, 1)] = `${creditedMs * 1000}\n`;
        files[paths.idleCountPath(at, 1)] = `${wakeUps}\n`;
      }
    }
    return { ...files, ...this.extraFiles };
  }
}
