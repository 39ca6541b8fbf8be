import type { Source } from '@hardware/types';
import type { Locale } from '@/i18n/locale';

/** Says that the readings are not this device's own, if they are not. */
export function sourceNotice({ kind, label = '' }: Source, { t }: Locale): string | undefined {
  if (kind === 'demo') return t('shell.demo');
  return kind === 'replay' ? t('shell.replay', { name: label }) : undefined;
}
