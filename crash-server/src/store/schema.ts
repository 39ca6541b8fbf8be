import type { CreateTableBuilder, Kysely, Migration } from 'kysely';
import type { CrashKind } from '@/crash/report';

export interface ReportRow {
  id: string;
  install_id: string;
  cause_id: string;
  received_at: number;
  occurred_at: number;
  app_version: string;
  device_model: string;
  os_version: string | null;
  kind: CrashKind | null;
  message: string;
  stack: string;
  /** A JSON array. */
  breadcrumbs: string;
}

export interface CauseRow {
  id: string;
  title: string;
  reports: number;
  installs: number;
  last_received_at: number;
}

export type Facet = 'day' | 'version' | 'model' | 'os' | 'kind';

export interface TallyRow {
  cause_id: string;
  facet: Facet;
  value: string;
  reports: number;
}

/** The `cause_id` of the tallies over all causes. */
export const ALL_CAUSES = '*';

/** `causes`, `tallies` and `cause_installs` summarise `reports`, but for those still in `uncounted`. */
export type Database = Kysely<{
  reports: ReportRow;
  /** One row a commit, with a JSON array of its reports' facts. */
  uncounted: { facts: string };
  causes: CauseRow;
  tallies: TallyRow;
  cause_installs: { cause_id: string; install_id: string; reports: number };
  source_maps: { app_version: string; bundle: string; upload_id: string; text: string };
  settings: { name: 'token'; value: string };
}>;

export const MIGRATIONS: Record<string, Migration> = {
  '001-reports': {
    async up({ schema }) {
      const table = (name: string, key: string[], texts: string[], numbers: string[] = []) => {
        let builder = schema.createTable(name) as CreateTableBuilder<string, string>;
        for (const column of numbers) builder = builder.addColumn(column, 'bigint');
        for (const column of [...key, ...texts]) builder = builder.addColumn(column, 'text');
        return builder.addPrimaryKeyConstraint(`${name}_key`, key).execute();
      };
      const index = (name: string, columns: string[]) =>
        schema.createIndex(`${name}_by_${columns[0]}`).on(name).columns(columns).execute();

      await table(
        'reports',
        ['id'],
        [
          'install_id',
          'cause_id',
          'app_version',
          'device_model',
          'os_version',
          'kind',
          'message',
          'stack',
          'breadcrumbs',
        ],
        ['received_at', 'occurred_at'],
      );
      await index('reports', ['received_at']);
      await index('reports', ['cause_id', 'received_at']);
      await table('causes', ['id'], ['title'], ['reports', 'installs', 'last_received_at']);
      await table('tallies', ['cause_id', 'facet', 'value'], [], ['reports']);
      await table('cause_installs', ['cause_id', 'install_id'], [], ['reports']);
      await table('source_maps', ['app_version', 'bundle'], ['upload_id', 'text']);
      await table('settings', ['name'], ['value']);
    },
  },
  '002-uncounted': {
    up: ({ schema }) => schema.createTable('uncounted').addColumn('facts', 'text').execute(),
  },
};
