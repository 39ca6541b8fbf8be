import type { BatteryHealth, Plug, ThermalStatus } from '@/readings/types';
import { MINUTE } from '@/time';

/** A wall clock that moves by more than this was set. The network corrects one by less. */
export const CLOCK_DRIFT_MS = MINUTE;

/** One stored stretch of readings: a minute in front or in a recording, or one background run. */
export interface Sample {
  /** Epoch ms of the last reading in it. */
  takenAt: number;
  /** How long was measured. */
  coversMs: number;
  /** How long until the next sample was expected: a minute, or longer while the app is away. */
  intervalMs: number;
  origin: 'foreground' | 'background' | 'recording';
  /** When the phone started, by the clock that gave `takenAt`. It moves when that clock is set. */
  bootedAt: number | null;

  cpuPercent: number | null;
  cpuPeakPercent: number | null;
  cpuApproximate: boolean;
  /** Mean clock of each present core. */
  coreMHz: (number | null)[];

  ramUsedBytes: number | null;
  ramPeakBytes: number | null;
  ramTotalBytes: number | null;
  lowMemory: boolean | null;

  storageFreeBytes: number | null;
  storageTotalBytes: number | null;

  /** The last level read. */
  batteryPercent: number | null;
  batteryTempC: number | null;
  batteryPeakTempC: number | null;
  /** Whether the battery took charge at any time in it. */
  charging: boolean;
  /** The last plug other than `none`, if there was one. */
  plug: Plug | null;
  batteryHealth: BatteryHealth;
  voltageV: number | null;
  currentMa: number | null;

  /** The worst in it. */
  thermalStatus: ThermalStatus;
  screenOn: boolean | null;
}
