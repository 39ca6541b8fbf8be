import { withoutDirectionMarks } from '@/i18n/bidi';
import { MINUTE } from '@/time';

const MAX_STEM_LENGTH = 60;

/** Makes one harmless path segment of a name. Letters of any script and the extension are kept. */
export function safeFileName(name: string): string {
  const visible = withoutDirectionMarks(name);
  // oxlint-disable-next-line no-control-regex -- control characters are among those to remove
  const plain = visible.replace(/[\u0000-\u001f\u007f\s/\\:*?"<>|%#[\]{}^`]+/g, '-');
  const extension = /\.\w{1,8}$/.exec(plain)?.[0] ?? '';
  const stem = plain.slice(0, plain.length - extension.length).replace(/^[.-]+/, '');
  return (Array.from(stem).slice(0, MAX_STEM_LENGTH).join('') || 'file') + extension;
}

/** A time for a file's name, in the local zone, that sorts as text: `2027-01-06-0705`. */
export function fileStamp(at: number): string {
  const local = new Date(at - new Date(at).getTimezoneOffset() * MINUTE);
  return local.toISOString().slice(0, 16).replace('T', '-').replace(':', '');
}
