import { EmptyState } from '@/ui/EmptyState';
import { Screen } from '@/ui/Screen';
import { useLocale } from '@/ui/useLocale';

export function NotFoundScreen() {
  const { t } = useLocale();
  return (
    <Screen title={t('common.appName')}>
      <EmptyState icon="prohibit" title={t('shell.notFound')} />
    </Screen>
  );
}
