import { folder } from './folder';
import type { CrashReport } from './report';

export const MAX_QUEUED = 20;
const PREFIX = 'report-';

/** The waiting reports' file names, oldest first. */
export function listQueue(): string[] {
  return folder
    .list()
    .filter((name) => name.startsWith(PREFIX))
    .sort();
}

/** One file a report, so that a write cut short spoils no other. The oldest makes room. */
export function enqueue(report: CrashReport): void {
  const queued = listQueue();
  for (const name of queued.slice(0, 1 - MAX_QUEUED)) folder.remove(name);
  // Numbered rather than dated: the clock can go back.
  const position = (parseInt(queued.at(-1)?.slice(PREFIX.length) ?? '', 10) || 0) + 1;
  folder.write(`${PREFIX}${String(position).padStart(9, '0')}-${report.id}.json`, JSON.stringify(report));
}
