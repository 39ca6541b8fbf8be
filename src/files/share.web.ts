import { MINUTE } from '@/time';
import { safeFileName } from './fileName';
import type { TextFile } from './types';

/** A browser has no share sheet for files, so it downloads them. */
export async function shareTextFile({ name, mimeType, text }: TextFile): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  link.download = safeFileName(name);
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), MINUTE);
}
