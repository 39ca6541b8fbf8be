import type Sqlite from 'better-sqlite3';
import type { Store } from '@/database/store';
import { ask } from './ask';

/** A store for plain SQL. Hermes must send it the very statements and values that Node sent. */
export function askingStore(schemaSql: string): Store {
  let sqlite: Sqlite.Database | undefined;
  const prepare = (sql: string) =>
    (sqlite ??= new (require('better-sqlite3'))(':memory:').exec(schemaSql))!.prepare(sql);
  const bound = (args: unknown[]) => args.map((value) => (typeof value === 'boolean' ? Number(value) : value));
  const session = {
    query: async (sql: string, args = []) => ask([sql, args], () => prepare(sql).all(bound(args))),
    execute: async (sql: string, args = []) => ask([sql, args], () => prepare(sql).run(bound(args)).changes),
    // The scenario stores no value under any key.
    getValue: async () => undefined,
  };
  type Work = (given: typeof session) => unknown;
  const store = {
    ...session,
    read: async (work: Work) => work(session),
    write: async (_: string, work: Work) => work(session),
  };
  return store as unknown as Store;
}
