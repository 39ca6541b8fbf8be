import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { shareTextFile } from '@/files/share';
import { getReadings } from '@/recordings/storedRecordings';
import type { Recording } from '@/recordings/types';
import { recordingCsv } from '@/reports/recordingCsv';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { space } from '@/ui/tokens';
import { useLocale } from '@/ui/useLocale';
import { useCore } from '../useCore';
import { useTask } from '../useTask';

/** Export, and Compare when there is another recording. */
export function RecordingActions({ recording, other }: { recording: Recording; other?: Recording }) {
  const { t, tempUnit } = useLocale();
  const { store } = useCore();
  const [csv, exportCsv] = useTask(async () =>
    shareTextFile(recordingCsv(recording, await getReadings(store, recording.id), tempUnit)),
  );
  const look = { kind: 'secondary', style: styles.button } as const;
  return (
    <>
      <View style={styles.buttons}>
        {other && (
          <Button
            {...look}
            icon="arrows-left-right"
            label={t('recordings.compare')}
            onPress={() => router.navigate(`/recordings/compare?a=${recording.id}&b=${other.id}`)}
          />
        )}
        <Button {...look} icon="file-csv" label={t('reports.exportCsv')} busy={csv === 'busy'} onPress={exportCsv} />
      </View>
      {csv === 'failed' && <Banner kind="error" text={t('reports.failed')} />}
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.s },
  button: { flexGrow: 1, flexShrink: 1 },
});
