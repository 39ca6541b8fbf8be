import { appSchema, tableSchema } from '@nozbe/watermelondb';
import SQLiteAdapter from '@nozbe/watermelondb/adapters/sqlite';
import logger from '@nozbe/watermelondb/utils/common/logger';
import { claimFile } from './claim';
import type { Dispatcher } from './dispatcher';
import { StorageError } from './problem';
import type { Schema } from './schema';
import type { OpenDatabase } from './session';

// It would announce resets that the dispatcher refuses. Every failure reaches the caller as an error.
logger.silence();

/** Creates or migrates the database. If that fails, the file is as it was. */
export async function openDatabase(fileName: string, { version, tables, migrations }: Schema): Promise<OpenDatabase> {
  await claimFile(fileName);
  const schema = appSchema({ version, tables: tables.map(({ spec }) => tableSchema(spec)) });
  const adapter = new SQLiteAdapter({ dbName: fileName, schema, migrations });
  const { connection } = adapter._dispatcher as unknown as Dispatcher;
  try {
    await adapter.initializingPromise;
    return { adapter, connection, tables };
  } catch (error) {
    await connection.close();
    if (error instanceof StorageError && error.problem !== 'write_failed') throw error;
    throw new StorageError('unreadable', String(error), { cause: error });
  }
}
