import {
  addColumns,
  createTable,
  schemaMigrations,
  unsafeExecuteSql,
  type SchemaMigrations,
} from '@nozbe/watermelondb/Schema/migrations';
import type { Table } from './table';
import { alertEvents, alertRules, BACKGROUND_INDEX, recordedReadings, recordings, reports, samples } from './tables';

export interface Schema {
  version: number;
  tables: Table[];
  migrations: SchemaMigrations;
}

/** A new version needs its migration here, and its dump in testing/versions. */
export const SCHEMA: Schema = {
  version: 4,
  tables: [samples, alertRules, alertEvents, reports, recordings, recordedReadings],
  migrations: schemaMigrations({
    migrations: [
      { toVersion: 2, steps: [createTable(recordings.spec), createTable(recordedReadings.spec)] },
      { toVersion: 3, steps: [unsafeExecuteSql(BACKGROUND_INDEX)] },
      {
        toVersion: 4,
        steps: [addColumns({ table: 'samples', columns: [{ name: 'booted_at', type: 'number', isOptional: true }] })],
      },
    ],
  }),
};
