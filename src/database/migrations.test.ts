import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { addColumns, schemaMigrations, unsafeExecuteSql } from '@nozbe/watermelondb/Schema/migrations';
import { SCHEMA } from './schema';
import { openStore } from './store';
import { aDataName, aStore, fileOf } from './testing/aStore';
import { rowsOf, structureOf, withFile } from './testing/describeFile';

const VERSIONS = Array.from({ length: SCHEMA.version }, (_, index) => index + 1);

/** A database as that release left it. The dump of a released version never changes. */
function aDatabaseOfVersion(version) {
  const name = aDataName();
  const dump = readFileSync(path.join(__dirname, `testing/versions/${version}.sql`), 'utf8');
  withFile(fileOf(name), (database) => database.exec(dump));
  return name;
}

const nextSchema = (...steps) => ({
  ...SCHEMA,
  version: SCHEMA.version + 1,
  migrations: schemaMigrations({
    migrations: [...SCHEMA.migrations.sortedMigrations, { toVersion: SCHEMA.version + 1, steps }],
  }),
});
const ADD_NOTE = addColumns({ table: 'reports', columns: [{ name: 'note', type: 'string', isOptional: true }] });

async function expectRefusal(name, problem, schema = SCHEMA) {
  const before = readFileSync(fileOf(name));
  const store = openStore(name, schema);
  await expect(store.setValue('key', 1)).rejects.toMatchObject({ problem });
  await expect(store.query('select * from samples')).rejects.toMatchObject({ problem });
  expect(store.problem).toBe(problem);
  expect(readFileSync(fileOf(name)).equals(before)).toBe(true);
  return store;
}

test.each(VERSIONS)('a database of version %i becomes like a fresh one, and keeps its rows', async (version) => {
  const [old, fresh] = [aDatabaseOfVersion(version), aDataName()];
  const rows = rowsOf(fileOf(old));
  expect(rows.samples).not.toHaveLength(0);
  await Promise.all([old, fresh].map((name) => aStore(name).getValue('key')));
  expect(structureOf(fileOf(old))).toEqual(structureOf(fileOf(fresh)));
  expect(rowsOf(fileOf(old))).toMatchObject(rows);
});

test('two connections that meet on an old database migrate it once', async () => {
  const name = aDatabaseOfVersion(1);
  const notes = () => openStore(name, nextSchema(ADD_NOTE)).query('select note from reports');
  expect(await Promise.all([notes(), notes()])).toEqual([[{ note: null }], [{ note: null }]]);
});

describe('is refused and left untouched:', () => {
  test('a database from a newer version', async () => {
    const name = aDatabaseOfVersion(1);
    await openStore(name, nextSchema(ADD_NOTE)).getValue('key');
    await expectRefusal(name, 'newer_version');
  });

  test('a database that no migration leads from', async () => {
    const migrations = schemaMigrations({ migrations: [{ toVersion: 3, steps: [ADD_NOTE] }] });
    await expectRefusal(aDatabaseOfVersion(1), 'no_migration', { ...SCHEMA, version: 3, migrations });
  });

  test('a database whose migration fails halfway', async () => {
    const schema = nextSchema(ADD_NOTE, unsafeExecuteSql('drop table missing;'));
    await expectRefusal(aDatabaseOfVersion(1), 'unreadable', schema);
  });

  test('a database with tables and no version', async () => {
    const name = aDatabaseOfVersion(1);
    withFile(fileOf(name), (database) => database.pragma('user_version = 0'));
    await expectRefusal(name, 'unreadable');
  });

  test.each([
    ['a file that is no database', (bytes) => bytes.fill('not SQLite', 0, 100)],
    ['a database cut in half', (bytes) => bytes.subarray(0, bytes.length / 2)],
  ])('%s, which opens once it is mended', async (_, damage) => {
    const name = aDatabaseOfVersion(1);
    const sound = readFileSync(fileOf(name));
    writeFileSync(fileOf(name), damage(Buffer.from(sound)));
    const store = await expectRefusal(name, 'unreadable');

    writeFileSync(fileOf(name), sound);
    expect(await store.query('select 1 from samples')).not.toHaveLength(0);
    expect(store.problem).toBeNull();
  });
});
