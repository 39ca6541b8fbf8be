import { defineTable } from './table';

// Released tables change only together with a step in schema.ts.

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
  },
  {
    // With time as its key the table is its own index, and a range is one sequential read.
    unsafeSql: (sql) =>
      sql
        .replace('"id" primary key', '"id"')
        .replace('"taken_at"', '"taken_at" integer primary key')
        .replace(/create index[^;]*;/g, ''),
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
