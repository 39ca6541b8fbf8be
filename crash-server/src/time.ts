export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;
export const RETENTION_DAYS = 90;

/** The UTC date, as 2027-01-31. */
export function dayOf(time: number): string {
  return new Date(time).toISOString().slice(0, 10);
}
