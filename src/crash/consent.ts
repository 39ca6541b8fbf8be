import { uuid } from 'expo-modules-core';
import { folder } from './folder';
import { updateJournal } from './journal';

const INSTALL_ID = 'install-id';

/** Null while crash reporting is off. An empty file is a write that failed, so it grants nothing. */
export function getInstallId(): string | null {
  try {
    return folder.read(INSTALL_ID) || null;
  } catch {
    return null;
  }
}

/** Consent is the install id's file existing, so a crash at start-up can read it without the database. */
export function hasConsent(): boolean {
  return getInstallId() !== null;
}

/** Turning it off wipes the install id and every waiting report. Throws if the change could not be stored. */
export function setConsent(granted: boolean): void {
  if (granted && hasConsent()) return;
  folder.remove(INSTALL_ID);
  for (const name of folder.list()) folder.remove(name);
  if (!granted) return;
  updateJournal({ consentAt: Date.now() });
  folder.write(INSTALL_ID, uuid.v4());
}
