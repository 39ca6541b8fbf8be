import { folder } from './folder';

const JOURNAL = 'journal.json';

export interface Launch {
  at: number;
  appVersion: string;
  breadcrumbs: string[];
}

/** What one launch must tell the next, so that it can report a death that JavaScript never saw. */
export interface Journal {
  consentAt: number;
  /** The times of the process exits already dealt with. */
  seenExits: number[];
  /** When fatal JavaScript errors were reported. Android lists each again, as a crash of its own. */
  fatalErrors: number[];
  launch?: Launch;
}

export function readJournal(): Journal {
  // Without the time of consent, nothing before now may be reported.
  const blank: Journal = { consentAt: Date.now(), seenExits: [], fatalErrors: [] };
  try {
    return { ...blank, ...(JSON.parse(folder.read(JOURNAL) ?? '{}') as Partial<Journal>) };
  } catch {
    return blank;
  }
}

export function updateJournal(change: Partial<Journal>): void {
  folder.write(JOURNAL, JSON.stringify({ ...readJournal(), ...change }));
}
