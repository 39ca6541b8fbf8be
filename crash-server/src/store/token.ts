import { randomBytes } from 'node:crypto';
import type { Database } from './schema';

export async function getToken(db: Database): Promise<string> {
  return (await db.selectFrom('settings').select('value').where('name', '=', 'token').executeTakeFirstOrThrow()).value;
}

/** The first copy to start makes the token. It lives in the database, so that all copies share it. */
export async function establishToken(db: Database, replace: boolean): Promise<string> {
  const value = randomBytes(32).toString('hex');
  await db
    .insertInto('settings')
    .values({ name: 'token', value })
    .onConflict((conflict) => (replace ? conflict.column('name').doUpdateSet({ value }) : conflict.doNothing()))
    .execute();
  return getToken(db);
}
