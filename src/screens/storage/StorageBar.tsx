import { StyleSheet, View } from 'react-native';
import { Meter } from '@/ui/Meter';
import { Text } from '@/ui/Text';
import { space, type ColorRole } from '@/ui/tokens';
import { useLocale } from '@/ui/useLocale';
import { useLive } from '../useWatched';

/** The filled part is what is used. */
export function StorageBar({ color }: { color: ColorRole }) {
  const { t, gigabytes } = useLocale();
  const shown = useLive(({ reading }) => {
    const { storageFreeBytes: free, storageTotalBytes: total, storageFreePercent } = reading ?? {};
    if (free == null || total == null || storageFreePercent == null) return null;
    return {
      usedPercent: Math.round(100 - storageFreePercent),
      caption: t('live.usedAndFree', { used: gigabytes(total - free), free: gigabytes(free) }),
    };
  });
  return (
    <View style={styles.bar}>
      <Meter percent={shown?.usedPercent ?? null} color={color} />
      <Text variant="caption" color="muted">
        {shown?.caption ?? ' '}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ bar: { gap: 6, paddingTop: space.s, paddingBottom: space.xs } });
