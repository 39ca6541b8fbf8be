import type { Drain } from '@/history/drains';
import type { THERMAL_LEVELS } from '@/readings/types';
import type { Span } from '@/time';

/** When something was observed, and in how many samples. */
export interface Evidence extends Span {
  sampleCount: number;
}

/** What went with a hot spell. */
export type Companion = 'charging' | 'load' | 'screenOff';

type Observation =
  | { kind: 'heat'; peakTempC: number; companions: { name: Companion; percentOfSamples: number }[] }
  | { kind: 'throttling'; worst: (typeof THERMAL_LEVELS)[number]; peakTempC: number | null }
  | { kind: 'load'; meanPercent: number }
  | ({ kind: 'drain' } & Drain)
  | { kind: 'memory'; peakPercent: number | null; lowMemory: boolean }
  | { kind: 'storage'; fromBytes: number | null; freeBytes: number; freePercent: number };

export type Finding = Observation & Evidence & { severity: 'elevated' | 'high' };

/** What a stretch of history has to say. */
export interface Review {
  /** Most important first. */
  findings: Finding[];
  /** Without findings: whether enough was measured to call it quiet. */
  verdict: 'findings' | 'quiet' | 'too_little_data';
  /** What the phone never reported, so that nothing could be found. */
  unchecked: ('heat' | 'throttling' | 'load')[];
  sampleCount: number;
  coveredMs: number;
}
