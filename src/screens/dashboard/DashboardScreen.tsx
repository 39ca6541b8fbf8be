import { router } from 'expo-router';
import { IconButton } from '@/ui/Button';
import { Panel } from '@/ui/Panel';
import { Screen } from '@/ui/Screen';
import { useLocale } from '@/ui/useLocale';
import { HealthCard } from '../health/HealthCard';
import { RecorderPanel } from '../recordings/RecorderPanel';
import { StorageTile, Tile } from './Tile';

export function DashboardScreen() {
  const { t } = useLocale();
  const actions = (
    <>
      <IconButton icon="device-mobile" label={t('device.title')} onPress={() => router.navigate('/device')} />
      <IconButton icon="file-text" label={t('live.reports')} onPress={() => router.navigate('/reports')} />
      <IconButton icon="gear-six" label={t('live.settings')} onPress={() => router.navigate('/settings')} />
    </>
  );
  return (
    <Screen tab title={t('tabs.dashboard')} actions={actions}>
      <HealthCard onPress={() => router.navigate('/health')} />
      <RecorderPanel onOpenList={() => router.navigate('/recordings')} />
      <Panel>
        <Tile channel="cpu" />
        <Tile channel="ram" />
        <Tile channel="temperature" />
        <Tile channel="battery" />
        <StorageTile />
      </Panel>
    </Screen>
  );
}
