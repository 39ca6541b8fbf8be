import type { SqlValue } from '@/database/connection';
import { columnNameOf, type ModelOf } from '@/database/table';
import type { samples } from '@/database/tables';
import { THERMAL_LEVELS } from '@/readings/types';
import type { WeighedSample } from './weights';

// Each core's clock is four digits of one text column, and 0000 is "not available".
const DIGITS = 4;
const MAX_MHZ = 10 ** DIGITS - 1;

function packClocks(clocks: (number | null)[]): string {
  const known = (mhz: number | null) => (mhz !== null && mhz > 0 && mhz <= MAX_MHZ ? Math.round(mhz) : 0);
  return clocks.map((mhz) => String(known(mhz)).padStart(DIGITS, '0')).join('');
}

function unpackClocks(packed: string): (number | null)[] {
  const clocks = [];
  for (let at = 0; at < packed.length; at += DIGITS) clocks.push(Number(packed.slice(at, at + DIGITS)) || null);
  return clocks;
}

/** SQL for the mean clock of the cores at these places of `Sample.coreMHz`; null if none has one. */
export function clusterMHzSql(places: number[]): string {
  const clocks = places.map((place) => `cast(substr(core_mhz, ${place * DIGITS + 1}, ${DIGITS}) as integer)`);
  return `((${clocks.join(' + ')}) * 1.0 / nullif(${clocks.map((clock) => `(${clock} > 0)`).join(' + ')}, 0))`;
}

const PLAIN_FIELDS = [
  'takenAt',
  'weightMs',
  'joinedMs',
  'coversMs',
  'intervalMs',
  'origin',
  'cpuPercent',
  'cpuPeakPercent',
  'cpuApproximate',
  'ramUsedBytes',
  'ramPeakBytes',
  'ramTotalBytes',
  'lowMemory',
  'storageFreeBytes',
  'storageTotalBytes',
  'batteryPercent',
  'batteryTempC',
  'batteryPeakTempC',
  'charging',
  'plug',
  'batteryHealth',
  'voltageV',
  'currentMa',
  'screenOn',
] as const satisfies (keyof WeighedSample & keyof ModelOf<typeof samples>)[];

export const INSERT_COLUMNS = [...PLAIN_FIELDS.map(columnNameOf), 'core_mhz', 'thermal_level', 'id', '_status'];

/** In the order of `INSERT_COLUMNS`. */
export function valuesOf(sample: WeighedSample): SqlValue[] {
  const thermalLevel = sample.thermalStatus === 'unknown' ? null : THERMAL_LEVELS.indexOf(sample.thermalStatus);
  const plain = PLAIN_FIELDS.map((field) => sample[field]);
  return [...plain, packClocks(sample.coreMHz), thermalLevel, sample.takenAt.toString(36), 'created'];
}

export const SELECT_COLUMNS = [
  ...PLAIN_FIELDS.map((field) => `${columnNameOf(field)} as ${field}`),
  'core_mhz as coreMHz',
  'thermal_level as thermalStatus',
].join(', ');

type Flag = 'cpuApproximate' | 'charging' | 'lowMemory' | 'screenOn';

export type SampleRow = Omit<WeighedSample, Flag | 'coreMHz' | 'thermalStatus'> &
  Record<Flag | 'thermalStatus', number | null> & { coreMHz: string };

const flagOf = (value: number | null) => (value === null ? null : value === 1);

export function sampleOf(row: SampleRow): WeighedSample {
  return {
    ...row,
    cpuApproximate: row.cpuApproximate === 1,
    charging: row.charging === 1,
    lowMemory: flagOf(row.lowMemory),
    screenOn: flagOf(row.screenOn),
    coreMHz: unpackClocks(row.coreMHz),
    thermalStatus: THERMAL_LEVELS[row.thermalStatus ?? -1] ?? 'unknown',
  };
}
