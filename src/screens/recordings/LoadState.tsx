import type { ReactNode } from 'react';
import { Banner } from '@/ui/Banner';
import { Loading } from '@/ui/EmptyState';
import { useLocale } from '@/ui/useLocale';
import type { Loaded } from './useRecordings';

/** A failure or a spinner, if there is cause for one. Otherwise its children, which say that there is nothing. */
export function LoadState({ failed, importing, retry, children }: Loaded & { children?: ReactNode }) {
  const { t } = useLocale();
  if (failed) {
    const action = { label: t('common.retry'), onPress: retry };
    return <Banner kind="error" text={t('recordings.loadFailed')} action={action} />;
  }
  return importing ? <Loading /> : children;
}
