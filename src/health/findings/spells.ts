import type { WeighedSample } from '@/history/weights';
import { MINUTE } from '@/time';
import type { Evidence } from './types';

/** The samples of one episode in which its condition held. Never empty. */
export type Spell = WeighedSample[];

/** A value that hovers about its limit makes one spell, not many. */
const LONGEST_DIP_MS = 5 * MINUTE;

/** A spell ends at a gap in history, or when its condition has not been seen to hold for a while. */
export function findSpells(samples: WeighedSample[], holds: (sample: WeighedSample) => boolean): Spell[] {
  const spells: Spell[] = [];
  let spell: Spell | undefined;
  for (const sample of samples) {
    if (sample.joinedMs === null) spell = undefined;
    if (holds(sample)) {
      if (spell) spell.push(sample);
      else spells.push((spell = [sample]));
    } else if (spell && sample.takenAt - spell.at(-1)!.takenAt > LONGEST_DIP_MS) spell = undefined;
  }
  return spells;
}

export const timeOf = (samples: WeighedSample[]) => samples.reduce((sum, { weightMs }) => sum + weightMs, 0);

export function evidenceOf(spell: Spell): Evidence {
  const first = spell[0]!;
  return { from: first.takenAt - first.coversMs, to: spell.at(-1)!.takenAt, sampleCount: spell.length };
}

export function highest(samples: WeighedSample[], valueOf: (sample: WeighedSample) => number | null): number | null {
  let peak: number | null = null;
  for (const sample of samples) {
    const value = valueOf(sample);
    if (value !== null && (peak === null || value > peak)) peak = value;
  }
  return peak;
}
