import { schemaMigrations, type SchemaMigrations } from '@nozbe/watermelondb/Schema/migrations';
import type { Table } from './table';
import { alertEvents, alertRules, reports, samples } from './tables';

export interface Schema {
  version: number;
  tables: Table[];
  migrations: SchemaMigrations;
}

/** A new version needs its migration here, and its dump in testing/versions. */
export const SCHEMA: Schema = {
  version: 1,
  tables: [samples, alertRules, alertEvents, reports],
  migrations: schemaMigrations({ migrations: [] }),
};
