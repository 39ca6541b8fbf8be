import { useFocusEffect } from 'expo-router';
import { reaction } from 'mobx';
import { useCallback, useState } from 'react';
import { Linking } from 'react-native';
import type { BackgroundRecord } from '@/history/backgroundRecord';
import { HistoryService } from '@/monitor/historyService';
import { LiveStore } from '@/monitor/liveStore';
import { Banner } from '@/ui/Banner';
import { Note, Panel } from '@/ui/Panel';
import { FactRow } from '@/ui/Row';
import { useLocale } from '@/ui/useLocale';
import { useCore, useService } from '../useCore';

/** The list of apps' battery limits needs no permission. Where a vendor has removed it, the app's own page has them. */
function openBatterySettings() {
  void Linking.sendIntent('android.settings.IGNORE_BATTERY_OPTIMIZATION_SETTINGS').catch(() => Linking.openSettings());
}

/** Null until known, and while the database cannot be read. */
function useBackgroundRecord(): BackgroundRecord | null {
  const { store } = useCore();
  const history = useService(HistoryService);
  const live = useService(LiveStore);
  const [record, setRecord] = useState<BackgroundRecord | null>(null);

  useFocusEffect(
    useCallback(
      () =>
        reaction(
          // Readings start anew when the owner is back from lifting the limit.
          () => [store.revision('samples'), live.state],
          () => void history.getBackgroundRecord().then(setRecord, () => setRecord(null)),
          { fireImmediately: true },
        ),
      [store, live, history],
    ),
  );
  return record;
}

function LastBackgroundSample() {
  const { t, dateTime } = useLocale();
  const { kind } = useCore().source;
  const record = useBackgroundRecord();

  if (!record) return null;
  return (
    <>
      {kind === 'phone' && record.heldBack && (
        <Banner
          kind="warning"
          text={t(`storage.background.${record.heldBack}`)}
          action={{ label: t('storage.background.openSettings'), onPress: openBatterySettings }}
        />
      )}
      <Panel>
        <FactRow
          label={t('storage.background.last')}
          value={record.lastSampleAt === null ? t('storage.background.none') : dateTime(record.lastSampleAt)}
          testID="last-background-sample"
        />
      </Panel>
    </>
  );
}

export function BackgroundStatus() {
  const { t } = useLocale();
  const { kind } = useCore().source;
  const runsInBackground = kind === 'phone' || kind === 'demo';
  return runsInBackground ? <LastBackgroundSample /> : <Note>{t('storage.background.browser')}</Note>;
}
