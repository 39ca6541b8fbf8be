import type { Snapshot } from '../../modules/hardware/src/types';

/** What one reading differs in from those of a calm, unplugged two-core phone. `battery` is laid over the usual one. */
export type Change = Partial<Snapshot> & { cpuPercent?: number };

const TICK_MS = 2000;
const JIFFIES_PER_TICK = 200;

/** A small capture with one reading for each change, 2 s apart. The host plays it in a loop. */
export function aCapture(changes: Change[], fixed: object = {}) {
  let busy = 0;
  const readings = changes.map(({ cpuPercent = 20, battery, files, ...rest }, tick) => {
    busy += Math.round((JIFFIES_PER_TICK * cpuPercent) / 100);
    const idle = JIFFIES_PER_TICK * (tick + 1) - busy;
    const line = (name: string, cores: number) => `${name} ${busy * cores} 0 0 ${idle * cores} 0 0 0 0 0 0\n`;
    return {
      awakeMs: tick * TICK_MS,
      files: { '/proc/stat': line('cpu ', 2) + line('cpu0', 1) + line('cpu1', 1), ...files },
      battery:
        battery === null
          ? null
          : {
              present: true,
              status: 3,
              plugged: 0,
              health: 2,
              level: 82,
              scale: 100,
              voltage: 4120,
              temperature: 310,
              ...battery,
            },
      memory: { totalBytes: 8e9, availBytes: 4.8e9 },
      storage: { totalBytes: 128e9, freeBytes: 64e9 },
      thermalStatus: 0,
      screenOn: true,
      ...rest,
    };
  });
  return {
    format: 1,
    build: { manufacturer: 'Acme', model: 'One', release: '15', sdkInt: 35, supportedAbis: ['arm64-v8a'] },
    files: { '/sys/devices/system/cpu/present': '0-1\n' },
    readings,
    ...fixed,
  };
}

export const times = (count: number, change: Change = {}): Change[] => Array.from({ length: count }, () => change);
