import { Database, localStorageKey, type Collection, type Model } from '@nozbe/watermelondb';
import type SQLiteAdapter from '@nozbe/watermelondb/adapters/sqlite';
import type { Connection, SqlValue } from './connection';
import type { Table } from './table';

export interface OpenDatabase {
  adapter: SQLiteAdapter;
  connection: Connection;
  tables: Table[];
}

/**
 * The database, for the length of one read or write. Its models end with it: a cache that lived longer would outlast
 * a rollback, miss what plain SQL changed, and only ever grow.
 */
export class Session extends Database {
  private readonly connection: Connection;

  constructor({ adapter, connection, tables }: OpenDatabase) {
    super({ adapter, modelClasses: tables.map(({ model }) => model) });
    this.connection = connection;
  }

  table<M extends Model>(table: Table<M>): Collection<M> {
    return this.get<M>(table.spec.name);
  }

  query<Row>(sql: string, args?: SqlValue[]): Promise<Row[]> {
    return this.connection.query<Row>(sql, args);
  }

  /** Runs one statement inside a write, and returns how many rows it changed. */
  execute(sql: string, args?: SqlValue[]): Promise<number> {
    this._ensureInWriter('execute()');
    return this.connection.execute(sql, args);
  }

  /** The JSON value stored under the key, or undefined. */
  getValue(key: string): Promise<unknown> {
    return this.localStorage.get(localStorageKey<unknown>(key));
  }

  setValue(key: string, value: unknown): Promise<void> {
    this._ensureInWriter('setValue()');
    return this.localStorage.set(localStorageKey<unknown>(key), value);
  }
}
