import { setImmediate } from 'node:timers/promises';
import { DAY, RETENTION_DAYS } from '../time';
import type { Database, ReportRow } from './schema';
import { inKeyOrder, summarise } from './summaries';

const DELETE_BATCH = 1000;

/** Stores the reports whose ids are new, and counts only those. */
export async function insertReports(db: Database, reports: ReportRow[]): Promise<void> {
  const rows = inKeyOrder(new Map(reports.toReversed().map((report) => [report.id, report])));
  await db.transaction().execute(async (tx) => {
    const inserted = await tx
      .insertInto('reports')
      .values(rows)
      .onConflict((conflict) => conflict.doNothing())
      .returning('id')
      .execute();
    const newIds = new Set(inserted.map(({ id }) => id));
    await summarise(
      tx,
      rows.filter(({ id }) => newIds.has(id)),
      1,
    );
  });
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
      const deleted = await tx.deleteFrom('reports').where('id', 'in', expired).returningAll().execute();
      await summarise(tx, deleted, -1);
      return deleted.length;
    });
    if (count === 0) return;
    await setImmediate();
  }
}
