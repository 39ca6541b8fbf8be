// Takes the place of WatermelonDB's `adapters/sqlite/makeDispatcher` (see substitutes.js).
// The store opens every transaction, and no record is cached here.
import { Connection, type SqlValue } from './connection';
import { StorageError } from './problem';

type Operation = [cacheBehavior: number, table: string | null, sql: string, argLists: SqlValue[][]];
type Method = Exclude<keyof Dispatcher, 'call' | 'connection'>;

export class Dispatcher {
  constructor(readonly connection: Connection) {}

  call(method: Method, args: unknown[], answer: (result: { value: unknown } | { error: unknown }) => void): void {
    (Reflect.apply(this[method], this, args) as Promise<unknown>).then(
      (value) => answer({ value }),
      (error: unknown) => answer({ error }),
    );
  }

  async initialize(_name: string, version: number) {
    const stored = await this.storedVersion();
    if (stored === version) return { code: 'ok' };
    if (stored > version) {
      throw new StorageError('newer_version', `The database is of version ${stored}; this app knows ${version}.`);
    }
    return stored > 0 ? { code: 'migrations_needed', databaseVersion: stored } : { code: 'schema_needed' };
  }

  /** WatermelonDB also calls this to wipe a database that it cannot migrate. */
  async setUpWithSchema(_name: string, sql: string, version: number) {
    await this.setUp(sql, version, async () => {
      const stored = await this.storedVersion();
      if (stored > 0) throw new StorageError('no_migration', `No migration leads from version ${stored}.`);
      const tables = await this.connection.query('select 1 from sqlite_master limit 1');
      if (tables.length > 0) throw new StorageError('unreadable', 'The database has tables but no version.');
    });
  }

  async setUpWithMigrations(_name: string, sql: string, from: number, to: number) {
    await this.setUp(sql, to, async () => {
      if ((await this.storedVersion()) !== from) throw new StorageError('unreadable', 'The version changed meanwhile.');
    });
  }

  async find(table: string, id: string) {
    const [row] = await this.connection.query(`select * from "${table}" where id = ?`, [id]);
    return row ?? null;
  }

  query(_table: string, sql: string, args: SqlValue[]) {
    return this.connection.query(sql, args);
  }

  unsafeQueryRaw(sql: string, args: SqlValue[]) {
    return this.connection.query(sql, args);
  }

  async queryIds(sql: string, args: SqlValue[]) {
    return (await this.connection.query<{ id: string }>(sql, args)).map(({ id }) => id);
  }

  async count(sql: string, args: SqlValue[]) {
    return (await this.connection.query<{ count: number }>(sql, args))[0]?.count;
  }

  async batch(operations: Operation[]) {
    for (const [, , sql, argLists] of operations) {
      for (const args of argLists) await this.connection.execute(sql, args);
    }
  }

  async getLocal(key: string) {
    const [row] = await this.connection.query<{ value: string }>('select value from local_storage where key = ?', [
      key,
    ]);
    return row?.value ?? null;
  }

  private async setUp(sql: string, version: number, check: () => Promise<void>) {
    await this.connection.transaction(async () => {
      // Another connection may have got there first.
      if ((await this.storedVersion()) === version) return;
      await check();
      await this.connection.executeScript(`${sql}; pragma user_version = ${version}`);
    });
  }

  private async storedVersion() {
    const [row] = await this.connection.query<{ user_version: number }>('pragma user_version');
    return row?.user_version ?? 0;
  }
}

export const getDispatcherType = () => 'asynchronous';

export const makeDispatcher = (_type: string, _tag: number, fileName: string) =>
  new Dispatcher(new Connection(fileName));
