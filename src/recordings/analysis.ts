import { extremesOf, thin, type Series } from '@/chart/series';
import type { Store } from '@/database/store';
import { SCREEN_COLUMNS, type Stats } from '@/history/series';
import { THERMAL_LEVELS } from '@/readings/types';
import { HOUR, MINUTE, type Span } from '@/time';
import { maxGapMs } from './limits';
import { meanOf, powerDraw, recordedMetrics, type RecordedMetric } from './metrics';
import { getReadings } from './storedRecordings';
import type { RecordedReading, Recording } from './types';

/** The level moves in whole percent, so a rate over less time would be mostly rounding. */
const MIN_RATE_MS = 10 * MINUTE;

interface Grid {
  span: Span;
  columns: number;
}

export interface Track {
  metric: RecordedMetric;
  series: Series;
  /** Null when no reading has a value. */
  stats: Stats | null;
}

/** All that is shown of a recording. Its size does not depend on the recording's length. */
export interface Analysis extends ReturnType<typeof batteryOf> {
  recording: Recording;
  tracks: Track[];
  /** The time at each of `THERMAL_LEVELS`. */
  levelsMs: number[];
  /** Asleep, or otherwise not measured. */
  gapMs: number;
}

/** The time axis that holds these recordings, from their start. */
export const spanOf = (recordings: Recording[]): Span => ({
  from: 0,
  to: Math.max(...recordings.flatMap(({ durationMs, intervalMs }) => [durationMs, intervalMs])),
});

function trackOf(metric: RecordedMetric, recording: Recording, readings: RecordedReading[], grid: Grid): Track {
  const measurements = readings.map((reading) => ({
    at: reading.atMs,
    value: metric.read(reading),
    approximate: metric.id === 'cpu' && reading.cpuApproximate,
    charging: reading.charging,
  }));
  const series = thin(measurements, { ...grid, maxGapMs: maxGapMs(recording) });
  if (metric.levels) for (const point of series.points) point.mean = point.max;
  const mean = meanOf(measurements.map(({ value }) => value));
  const approximate = series.points.some((point) => point.approximate);
  const stats = mean === null ? null : { ...extremesOf(series.points), mean: { value: mean, approximate } };
  return { metric, series, stats };
}

/** Only time on battery counts as use. */
function batteryOf(readings: RecordedReading[]) {
  let [fallPercent, unpluggedMs, pluggedMs] = [0, 0, 0];
  let previous: RecordedReading | undefined;
  for (const reading of readings) {
    if (reading.batteryPercent === null) continue;
    if (previous) {
      const stepMs = reading.atMs - previous.atMs;
      const fall = previous.batteryPercent! - reading.batteryPercent;
      // A rise during sleep is a charge or a gauge that recovered, so that time counts as neither.
      const roseUnseen = fall < 0 && reading.measuredMs === 0;
      if (previous.plugged || reading.plugged) pluggedMs += stepMs;
      else if (!roseUnseen) [fallPercent, unpluggedMs] = [fallPercent + fall, unpluggedMs + stepMs];
    }
    previous = reading;
  }
  const usedPercent = Math.max(0, fallPercent);
  return {
    usedPercent: unpluggedMs > 0 ? usedPercent : null,
    percentPerHour: unpluggedMs >= MIN_RATE_MS ? (usedPercent * HOUR) / unpluggedMs : null,
    meanDrawW: meanOf(readings.map((reading) => (reading.plugged ? null : powerDraw.read(reading)))),
    pluggedMs,
  };
}

function analyse(recording: Recording, readings: RecordedReading[], grid: Grid): Analysis {
  const levelsMs = THERMAL_LEVELS.map(() => 0);
  let gapMs = recording.durationMs;
  readings.forEach(({ measuredMs, thermalLevel }, index) => {
    gapMs -= measuredMs;
    // Each end of a step stands for half of it, so that a level seen only once still has some time.
    const shareMs = (measuredMs + (readings[index + 1]?.measuredMs ?? 0)) / 2;
    if (thermalLevel !== null) levelsMs[thermalLevel]! += shareMs;
  });
  const tracks = recordedMetrics(recording.device).map((metric) => trackOf(metric, recording, readings, grid));
  return { recording, tracks, levelsMs, gapMs, ...batteryOf(readings) };
}

/** On one time axis. */
export function getAnalyses(store: Store, recordings: Recording[]): Promise<Analysis[]> {
  // Two jagged lines hide each other, so a comparison is drawn in wider columns.
  const grid = { span: spanOf(recordings), columns: SCREEN_COLUMNS / recordings.length ** 2 };
  return Promise.all(recordings.map(async (one) => analyse(one, await getReadings(store, one.id), grid)));
}
