import { StyleSheet, View } from 'react-native';
import { Text } from '../Text';
import { LABEL_HEIGHT, type AxisLabel } from './layout';

const CENTRED_WIDTH = 96;

/** Plain text, not Skia's, so that every script has its font. */
export function AxisLabels({ labels }: { labels: AxisLabel[] }) {
  return (
    <View aria-hidden style={styles.layer}>
      {labels.map(({ text, x, top, centred }, index) => (
        <View
          key={index}
          style={[styles.label, centred && styles.centred, { top, start: centred ? x - CENTRED_WIDTH / 2 : x }]}
        >
          <Text variant="micro" color="muted" numberOfLines={1}>
            {text}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  label: { position: 'absolute', height: LABEL_HEIGHT, justifyContent: 'center' },
  centred: { width: CENTRED_WIDTH, alignItems: 'center' },
});
