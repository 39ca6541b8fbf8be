import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { DAY } from '@/time';
import { safeFileName } from './fileName';
import type { TextFile } from './types';

/** Opens the share sheet on a text file. It resolves when the sheet closes, whether or not anything was shared. */
export async function shareTextFile({ name, mimeType, text }: TextFile): Promise<void> {
  const outbox = new Directory(Paths.cache, 'shared');
  outbox.create({ idempotent: true });
  // The receiving app may read a file long after the sheet has closed, so each is kept for a day.
  for (const earlier of outbox.list()) {
    if (earlier instanceof File && (earlier.lastModified ?? 0) < Date.now() - DAY) earlier.delete();
  }
  const file = new File(outbox, safeFileName(name));
  file.write(text);
  await shareAsync(file.uri, { mimeType });
}
