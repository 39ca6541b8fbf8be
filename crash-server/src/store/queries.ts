import { DAY, dayOf } from '../time';
import { ALL_CAUSES, type Database, type Facet } from './schema';

export const PAGE_SIZE = 25;
export const ORDERS = { reports: 'reports', installs: 'installs', latest: 'last_received_at' } as const;

export interface Listing {
  order: keyof typeof ORDERS;
  /** Lists only the causes seen in this version. Empty lists all. */
  version: string;
  /** From 1. */
  page: number;
}

export interface Tally {
  value: string;
  reports: number;
}

function talliesOf(db: Database, causeId: string, facet: Facet) {
  return db
    .selectFrom('tallies')
    .select(['value', 'reports'])
    .where('cause_id', '=', causeId)
    .where('facet', '=', facet);
}

/** The commonest values of a facet, and how many values it has in all. */
export async function getTop(db: Database, causeId: string, facet: Facet, limit: number) {
  const tallies = talliesOf(db, causeId, facet);
  const top = await tallies.orderBy('reports', 'desc').orderBy('value').limit(limit).execute();
  if (top.length < limit) return { top, distinct: top.length };
  const counted = tallies.clearSelect().select(db.fn.countAll<number>().as('distinct'));
  return { top, ...(await counted.executeTakeFirstOrThrow()) };
}

export type Top = Awaited<ReturnType<typeof getTop>>;

/** Reports on each of the last `days` days, oldest first. */
export async function getTrend(db: Database, causeId: string, days: number, now: number): Promise<Tally[]> {
  const counts = new Map((await talliesOf(db, causeId, 'day').execute()).map(({ value, reports }) => [value, reports]));
  return Array.from({ length: days }, (_, index) => {
    const value = dayOf(now - (days - 1 - index) * DAY);
    return { value, reports: counts.get(value) ?? 0 };
  });
}

export async function getTotals(db: Database) {
  const { causes } = await db
    .selectFrom('causes')
    .select(db.fn.countAll<number>().as('causes'))
    .executeTakeFirstOrThrow();
  const days = await talliesOf(db, ALL_CAUSES, 'day').execute();
  return { causes, reports: days.reduce((sum, { reports }) => sum + reports, 0) };
}

export async function getCauses(db: Database, { order, version, page }: Listing) {
  let query = db.selectFrom('causes').selectAll();
  if (version) {
    query = query.where((eb) =>
      eb.exists(
        eb
          .selectFrom('tallies')
          .select('value')
          .whereRef('cause_id', '=', 'causes.id')
          .where('facet', '=', 'version')
          .where('value', '=', version),
      ),
    );
  }
  const rows = await query
    .orderBy(ORDERS[order], 'desc')
    .orderBy('id')
    .limit(PAGE_SIZE + 1)
    .offset((page - 1) * PAGE_SIZE)
    .execute();
  return { causes: rows.slice(0, PAGE_SIZE), hasMore: rows.length > PAGE_SIZE };
}

export function getCause(db: Database, id: string) {
  return db.selectFrom('causes').selectAll().where('id', '=', id).executeTakeFirst();
}

export function getLatestReports(db: Database, causeId: string, limit: number, offset = 0) {
  return db
    .selectFrom('reports')
    .selectAll()
    .where('cause_id', '=', causeId)
    .orderBy('received_at', 'desc')
    .limit(limit)
    .offset(offset)
    .execute();
}

export function getReport(db: Database, id: string) {
  return db.selectFrom('reports').selectAll().where('id', '=', id).executeTakeFirst();
}
