import { findDrains } from '@/history/drains';
import type { Sample } from '@/history/sample';
import { weightedMean, type WeighedSample } from '@/history/weights';
import { THERMAL_LEVELS } from '@/readings/types';
import { isThrottled } from '@/recordings/throttling';
import { HOUR, MINUTE } from '@/time';
import { BANDS, storageStatus, thermalLevelStatus } from '../status';
import { evidenceOf, findSpells, highest, timeOf, type Spell } from './spells';
import type { Companion, Finding } from './types';

type Detector = (samples: WeighedSample[]) => Finding[];

const LEAST_MS = { heat: 5 * MINUTE, load: 20 * MINUTE, drain: HOUR, memory: 10 * MINUTE };
const LEAST_COMPANION_PERCENT = 10;
/** Storage is filling when it lost this much: `bytes`, and one of the two shares. */
const FILLING = { bytes: 1e9, ofTotal: 0.05, ofFree: 0.2 };
/** Samples further apart than `spacingMs`, on average, say too little of what the screen did between them. */
const DRAINING = { points: 15, percentPerHour: { elevated: 3, high: 6 }, spacingMs: 90 * MINUTE };

const reaches = (value: number | null, limit: number) => value !== null && value >= limit;
const severityOf = (high: boolean) => (high ? 'high' : 'elevated');

/** One background sample stands for many minutes, but measured seconds: it cannot show that a quick thing lasted. */
function lasts(spell: Spell, leastMs: number) {
  const { from, to } = evidenceOf(spell);
  return Math.min(to - from, timeOf(spell)) >= leastMs;
}

export const peakTempOf = (sample: Sample) => sample.batteryPeakTempC ?? sample.batteryTempC;
const exactCpuOf = (sample: Sample) => (sample.cpuApproximate ? null : sample.cpuPercent);
export const screenOffCpuOf = (sample: Sample) => (sample.screenOn === false ? exactCpuOf(sample) : null);
export const thermalLevelOf = ({ thermalStatus }: Sample) =>
  thermalStatus === 'unknown' ? null : THERMAL_LEVELS.indexOf(thermalStatus);
const isBusy = (sample: Sample) => reaches(exactCpuOf(sample), BANDS.load.elevated);
const ramPercent = (bytes: number | null, { ramTotalBytes }: Sample) =>
  bytes === null || !ramTotalBytes ? null : (100 * bytes) / ramTotalBytes;

const COMPANIONS: [Companion, (sample: Sample) => boolean][] = [
  ['charging', ({ charging }) => charging],
  ['load', isBusy],
  ['screenOff', ({ screenOn }) => screenOn === false],
];

const isAsHotAs = (celsius: number) => (sample: Sample) => reaches(sample.batteryTempC, celsius);

/** Means decide, so one stray value is no spell. A battery warms slowly, so one background sample is. */
const heat: Detector = (samples) =>
  findSpells(samples, isAsHotAs(BANDS.temperature.elevated)).flatMap((spell) => {
    if (timeOf(spell) < LEAST_MS.heat && !spell.some(isAsHotAs(BANDS.temperature.high))) return [];
    const peakTempC = highest(spell, peakTempOf)!;
    const high = peakTempC >= BANDS.temperature.high;
    const companions = COMPANIONS.map(([name, holds]) => ({
      name,
      percentOfSamples: (100 * spell.filter(holds).length) / spell.length,
    })).filter(({ percentOfSamples }) => percentOfSamples >= LEAST_COMPANION_PERCENT);
    return { kind: 'heat', severity: severityOf(high), peakTempC, companions, ...evidenceOf(spell) };
  });

const throttling: Detector = (samples) =>
  findSpells(samples, ({ thermalStatus }) => isThrottled(thermalStatus)).map((spell) => {
    const level = highest(spell, thermalLevelOf)!;
    return {
      kind: 'throttling',
      severity: severityOf(thermalLevelStatus(level) === 'high'),
      worst: THERMAL_LEVELS[level]!,
      peakTempC: highest(spell, peakTempOf),
      ...evidenceOf(spell),
    };
  });

const load: Detector = (samples) =>
  findSpells(samples, (sample) => reaches(screenOffCpuOf(sample), BANDS.load.elevated))
    .filter((spell) => lasts(spell, LEAST_MS.load))
    .map((spell) => {
      const meanPercent = weightedMean(spell, exactCpuOf)!;
      return { kind: 'load', severity: severityOf(meanPercent >= BANDS.load.high), meanPercent, ...evidenceOf(spell) };
    });

const drain: Detector = (samples) =>
  findDrains(samples, ({ screenOn }) => screenOn === false).flatMap((stretch) => {
    const { from, to, fromPercent, toPercent, percentPerHour, sampleCount } = stretch;
    const steep = fromPercent - toPercent >= DRAINING.points && percentPerHour >= DRAINING.percentPerHour.elevated;
    if (!steep || to - from < LEAST_MS.drain || (to - from) / (sampleCount - 1) > DRAINING.spacingMs) return [];
    return { kind: 'drain', severity: severityOf(percentPerHour >= DRAINING.percentPerHour.high), ...stretch };
  });

const isShortOfMemory = (sample: Sample) =>
  sample.lowMemory || reaches(ramPercent(sample.ramUsedBytes, sample), BANDS.load.high);

const memory: Detector = (samples) =>
  findSpells(samples, isShortOfMemory).flatMap((spell) => {
    const lowMemory = spell.some((sample) => sample.lowMemory);
    if (!lowMemory && !lasts(spell, LEAST_MS.memory)) return [];
    const peakPercent = highest(spell, (sample) => ramPercent(sample.ramPeakBytes ?? sample.ramUsedBytes, sample));
    return { kind: 'memory', severity: 'high', peakPercent, lowMemory, ...evidenceOf(spell) };
  });

/** It is judged by the latest sample, so space that was taken and freed again is no finding. */
const storage: Detector = (samples) => {
  const measured = samples.filter(({ storageFreeBytes }) => storageFreeBytes !== null);
  const { storageFreeBytes: freeBytes, storageTotalBytes: totalBytes } = measured.at(-1) ?? {};
  if (freeBytes == null || !totalBytes) return [];

  const mostBytes = highest(measured, ({ storageFreeBytes }) => storageFreeBytes)!;
  const leastLoss = Math.max(FILLING.bytes, Math.min(FILLING.ofTotal * totalBytes, FILLING.ofFree * mostBytes));
  const filling = mostBytes - freeBytes >= leastLoss;
  const isLow = (bytes: number) => storageStatus((100 * bytes) / totalBytes) === 'high';
  if (!filling && !isLow(freeBytes)) return [];

  const since = filling
    ? measured.findLastIndex(({ storageFreeBytes }) => storageFreeBytes === mostBytes)
    : measured.findLastIndex(({ storageFreeBytes }) => !isLow(storageFreeBytes!)) + 1;
  return [
    {
      kind: 'storage',
      severity: severityOf(isLow(freeBytes)),
      fromBytes: filling ? mostBytes : null,
      freeBytes,
      freePercent: (100 * freeBytes) / totalBytes,
      ...evidenceOf(measured.slice(since)),
    },
  ];
};

/** Among findings of one severity, the kinds matter in this order. */
export const DETECTORS = [heat, throttling, load, drain, memory, storage];
