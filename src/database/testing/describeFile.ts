import BetterSqlite from 'better-sqlite3';

export function withFile<T>(file: string, work: (database: BetterSqlite.Database) => T): T {
  const database = new BetterSqlite(file);
  try {
    return work(database);
  } finally {
    database.close();
  }
}

const tablesOf = (database: BetterSqlite.Database) =>
  database.prepare("select name from sqlite_master where type = 'table' order by name").pluck().all() as string[];

/** Version, columns and indexes, in a form that does not depend on the order in which they were added. */
export const structureOf = (file: string) =>
  withFile(file, (database) => ({
    version: database.pragma('user_version', { simple: true }),
    indexes: database.prepare("select name, sql from sqlite_master where type = 'index' order by name").all(),
    tables: tablesOf(database).map((name) => ({
      name,
      columns: database.prepare('select name, type, "notnull", pk from pragma_table_info(?) order by name').all(name),
    })),
  }));

export const rowsOf = (file: string) =>
  withFile(file, (database) =>
    Object.fromEntries(tablesOf(database).map((name) => [name, database.prepare(`select * from "${name}"`).all()])),
  );
