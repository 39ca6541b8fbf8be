import { defineTable } from './table';

// Released tables change only together with a step in schema.ts.

/** Without it, finding the last background sample reads every sample since, which can be the whole table. */
export const BACKGROUND_INDEX = `create index "samples_background" on "samples" ("taken_at") where origin = 'background';`;

/** Written and aggregated in SQL: see src/history/sampleRow.ts. */
export const samples = defineTable(
  'samples',
  {
    takenAt: 'number',
    weightMs: 'number',
    joinedMs: 'number?',
    coversMs: 'number',
    intervalMs: 'number',
    charging: 'boolean',
    cpuApproximate: 'boolean',
    cpuPercent: 'number?',
    cpuPeakPercent: 'number?',
    ramUsedBytes: 'number?',
    ramPeakBytes: 'number?',
    ramTotalBytes: 'number?',
    batteryPercent: 'number?',
    batteryTempC: 'number?',
    batteryPeakTempC: 'number?',
    voltageV: 'number?',
    currentMa: 'number?',
    thermalLevel: 'number?',
    storageFreeBytes: 'number?',
    storageTotalBytes: 'number?',
    coreMHz: 'string',
    lowMemory: 'boolean?',
    screenOn: 'boolean?',
    origin: 'string',
    plug: 'string?',
    batteryHealth: 'string',
    bootedAt: 'number?',
  },
  {
    // With time as its key the table is its own index, and a range is one sequential read.
    unsafeSql: (sql) =>
      sql
        .replace('"id" primary key', '"id"')
        .replace('"taken_at"', '"taken_at" integer primary key')
        .replace(/create index[^;]*;/g, '') + BACKGROUND_INDEX,
  },
);

/** A rule's id is its type. */
export const alertRules = defineTable('alert_rules', {
  enabled: 'boolean',
  threshold: 'number',
  sustainSeconds: 'number',
  cooldownMinutes: 'number',
});

export const alertEvents = defineTable(
  'alert_events',
  {
    type: 'string',
    value: 'number',
    threshold: 'number',
    firedAt: 'number',
    read: 'boolean',
    uptimeMs: 'number',
    bootCount: 'number?',
  },
  { indexed: ['firedAt'] },
);

export const reports = defineTable('reports', {
  createdAt: 'number',
  rangeHours: 'number',
  filePath: 'string',
  sizeBytes: 'number',
  title: 'string?',
});

/** A recording's id is the name of the file that it came from. */
export const recordings = defineTable('recordings', {
  name: 'string',
  startedAt: 'number',
  intervalMs: 'number',
  durationMs: 'number',
  /** Null until the whole file is taken in. */
  stopped: 'string?',
  verdict: 'string',
  throttledAfterMs: 'number?',
  /** The `Device` as JSON. */
  device: 'string',
});

/** Written and read in SQL: see src/recordings/storedRecordings.ts. */
export const recordedReadings = defineTable(
  'recorded_readings',
  {
    recordingId: 'string',
    atMs: 'number',
    measuredMs: 'number',
    takenAt: 'number',
    cpuPercent: 'number?',
    cpuApproximate: 'boolean',
    coreMHz: 'string',
    ramPercent: 'number?',
    batteryPercent: 'number?',
    batteryTempC: 'number?',
    chipTempC: 'number?',
    thermalLevel: 'number?',
    thermalHeadroom: 'number?',
    powerW: 'number?',
    plugged: 'boolean',
    charging: 'boolean',
    screenOn: 'boolean?',
  },
  {
    // A recording's readings lie together and in order, with no index beside them.
    unsafeSql: (sql) =>
      sql
        .replace('"id" primary key', '"id"')
        .replace(/\);.*/s, ', primary key ("recording_id", "at_ms")) without rowid;'),
  },
);
