import { MAX_CORES } from '../paths';
import { nameIn } from '../values';

export interface CoreDesign {
  implementer: number;
  part: number;
  variant: number;
}

export interface Cpuinfo {
  /** The cores that were online when the file was read. */
  cores: number[];
  designs: Map<number, CoreDesign>;
  /** Old kernels describe only the core that happened to read the file, below the list of all. */
  sharedDesign: CoreDesign | null;
  hardware: string | null;
  modelName: string | null;
}

export function parseCpuinfo(text = ''): Cpuinfo {
  const cores = new Set<number>();
  const designs = new Map<number, CoreDesign>();
  const fields = new Map<string, string>();
  let core = 0;
  for (const line of text.split('\n')) {
    const colon = line.indexOf(':');
    if (colon < 0) continue;
    const key = line.slice(0, colon).trim();
    const value = line.slice(colon + 1).trim();
    fields.set(key, value);
    if (key === 'processor' && /^\d+$/.test(value) && Number(value) < MAX_CORES) {
      core = Number(value);
      cores.add(core);
    } else if (key === 'CPU part') {
      const [implementer, variant] = [Number(fields.get('CPU implementer')), Number(fields.get('CPU variant'))];
      designs.set(core, { implementer, part: Number(value), variant });
    }
  }
  const shared = designs.size === 1 && cores.size > 1;
  const modelName = nameIn(fields.get('model name')?.replace(/\((R|TM)\)/gi, ''));
  return {
    cores: [...cores].sort((a, b) => a - b),
    designs: shared ? new Map() : designs,
    sharedDesign: shared ? ([...designs.values()][0] ?? null) : null,
    hardware: nameIn(fields.get('Hardware')),
    // On Arm this line names only the instruction set.
    modelName: modelName !== null && /^(ARMv|AArch)/i.test(modelName) ? null : modelName,
  };
}
