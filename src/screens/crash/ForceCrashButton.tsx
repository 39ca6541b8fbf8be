import { readBuildConfig } from '@/crash/buildConfig';
import { Row } from '@/ui/Row';
import { useLocale } from '@/ui/useLocale';

/** Thrown from a timer, where nothing can catch it, so the app dies as it would in a real crash. */
function crash() {
  setTimeout(function forceCrash() {
    throw new Error('Forced crash');
  });
}

/** A row for a panel. Only a preview build shows it. */
export function ForceCrashButton() {
  const { t } = useLocale();
  if (!readBuildConfig().canForceCrash) return null;
  return <Row icon="bug" iconColor="high" title={t('crash.force')} detail={t('crash.forceHint')} onPress={crash} />;
}
