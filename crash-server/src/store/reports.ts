import { setImmediate } from 'node:timers/promises';
import { titleOf } from '../cause';
import { DAY, RETENTION_DAYS } from '../time';
import type { Database, ReportRow } from './schema';
import { type Facts, summarise } from './summaries';

const DELETE_BATCH = 1000;

function factsOf({ id: _id, stack: _stack, breadcrumbs: _breadcrumbs, message, ...facts }: ReportRow): Facts {
  return { ...facts, title: titleOf(message) };
}

/** Stores the reports whose ids are new, and notes that those are yet to be counted. */
export async function insertReports(db: Database, reports: ReportRow[]): Promise<void> {
  const firstOfEachId = new Map(reports.toReversed().map((report) => [report.id, report]));
  // Copies of the server that insert in one order cannot deadlock.
  const rows = [...firstOfEachId.keys()].sort().map((id) => firstOfEachId.get(id)!);
  await db.transaction().execute(async (tx) => {
    const inserted = await tx
      .insertInto('reports')
      .values(rows)
      .onConflict((conflict) => conflict.doNothing())
      .returning('id')
      .execute();
    if (inserted.length === 0) return;
    const facts = JSON.stringify(inserted.map(({ id }) => factsOf(firstOfEachId.get(id)!)));
    await tx.insertInto('uncounted').values({ facts }).execute();
  });
}

async function countUncounted(tx: Database): Promise<void> {
  // Changes nothing, but locks a row: one copy at a time may touch the summaries.
  await tx.updateTable('settings').set({ name: 'token' }).where('name', '=', 'token').execute();
  const batches = await tx.deleteFrom('uncounted').returning('facts').execute();
  const reports = batches.flatMap(({ facts }) => JSON.parse(facts) as Facts[]);
  await summarise(tx, reports, 1);
}

/** Brings the summaries up to date with every report stored so far, through any copy of the server. */
export async function countNewReports(db: Database): Promise<void> {
  if (await db.selectFrom('uncounted').select('facts').limit(1).executeTakeFirst()) {
    await db.transaction().execute(countUncounted);
  }
}

/** Age counts from arrival, because a phone's clock can be anything. Batches let new reports in between. */
export async function deleteExpired(db: Database, now: number): Promise<void> {
  const expired = db
    .selectFrom('reports')
    .select('id')
    .where('received_at', '<=', now - RETENTION_DAYS * DAY)
    .orderBy('received_at')
    .limit(DELETE_BATCH);
  for (;;) {
    const count = await db.transaction().execute(async (tx) => {
      await countUncounted(tx);
      const deleted = await tx.deleteFrom('reports').where('id', 'in', expired).returningAll().execute();
      await summarise(tx, deleted.map(factsOf), -1);
      return deleted.length;
    });
    if (count < DELETE_BATCH) return;
    await setImmediate();
  }
}
