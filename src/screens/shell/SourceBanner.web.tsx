import { Banner } from '@/ui/Banner';
import { useLocale } from '@/ui/useLocale';
import { useCore } from '../useCore';

export function SourceBanner() {
  const { kind, label = '' } = useCore().source;
  const { t } = useLocale();
  if (kind === 'demo') return <Banner strip testID="source-banner" icon="flask" text={t('shell.demo')} />;
  if (kind !== 'replay') return null;
  return <Banner strip testID="source-banner" icon="play" text={t('shell.replay', { name: label })} />;
}
