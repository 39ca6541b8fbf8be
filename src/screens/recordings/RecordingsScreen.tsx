import { router } from 'expo-router';
import { useState } from 'react';
import { RecordingService } from '@/monitor/recordingService';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { Panel } from '@/ui/Panel';
import { Screen } from '@/ui/Screen';
import { useLocale } from '@/ui/useLocale';
import { useService } from '../useCore';
import { useWatched } from '../useWatched';
import { LoadState } from './LoadState';
import { openRecording, RecorderPanel } from './RecorderPanel';
import { RecordingRow } from './RecordingRow';
import { TaskDialog } from '../TaskDialog';
import { useRecordings } from './useRecordings';

function Unreadable() {
  const { t } = useLocale();
  const service = useService(RecordingService);
  const [asking, setAsking] = useState(false);
  const close = () => setAsking(false);
  const label = t('common.delete');
  if (useWatched(() => service.unreadable.length === 0)) return null;
  return (
    <>
      <Banner kind="warning" text={t('recordings.unreadable')} action={{ label, onPress: () => setAsking(true) }} />
      {asking && (
        <TaskDialog
          danger
          title={t('recordings.deleteQuestion')}
          label={label}
          task={() => service.deleteUnreadable().then(close)}
          onCancel={close}
        />
      )}
    </>
  );
}

export function RecordingsScreen() {
  const { t } = useLocale();
  const loaded = useRecordings();
  const { recordings } = loaded;
  const [newest, older] = recordings.filter(({ stopped }) => stopped);
  return (
    <Screen title={t('recordings.title')}>
      <RecorderPanel />
      <Unreadable />
      <LoadState {...loaded}>
        {recordings.length === 0 && <EmptyState icon="record" title={t('recordings.empty')} />}
      </LoadState>
      {newest && older && (
        <Button
          kind="secondary"
          icon="arrows-left-right"
          label={t('recordings.compare')}
          onPress={() => router.navigate(`/recordings/compare?a=${newest.id}&b=${older.id}`)}
        />
      )}
      <Panel>
        {recordings.map((recording) => (
          <RecordingRow key={recording.id} recording={recording} onPress={() => openRecording(recording.id)} />
        ))}
      </Panel>
    </Screen>
  );
}
