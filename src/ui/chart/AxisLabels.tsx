import { StyleSheet, View } from 'react-native';
import type { Plot } from '@/chart/plot';
import { Text } from '../Text';
import { space } from '../tokens';
import { useLocale } from '../useLocale';

const LINE = 20;
const TIME_LABEL_WIDTH = 96;
/** A label nearer than this to the start would be cut off. */
const TIME_LABEL_MARGIN = 3;
const LEAST_NAMED_BAND = 14;

function Label({ text, center, ...place }: { text: string; center?: boolean; top: number; start: number }) {
  return (
    <View style={[styles.label, center && styles.centred, place]}>
      <Text variant="micro" color="muted" numberOfLines={1}>
        {text}
      </Text>
    </View>
  );
}

interface AxisLabelsProps {
  plot: Plot;
  times: { x: number; label: string }[];
  /** Words are too long for the gutter, so they stand on their lines. */
  inside?: boolean;
}

/** Plain text, not Skia's, so that every script has its font. */
export function AxisLabels({ plot: { box, ticks, bands }, times, inside }: AxisLabelsProps) {
  const { t } = useLocale();
  const place = (y: number) =>
    inside ? { top: y - LINE, start: box.x } : { top: y - LINE / 2, start: box.x + box.width + 6 };
  const timeTop = box.y + box.height + space.xs;
  return (
    <View aria-hidden style={styles.layer}>
      {ticks.map(({ y, label }) => (
        <Label key={y} text={label} {...place(y)} />
      ))}
      {times
        .filter(({ x, label }) => x + space.m >= label.length * TIME_LABEL_MARGIN)
        .map(({ x, label }, index) => (
          <Label key={index} center text={label} top={timeTop} start={x - TIME_LABEL_WIDTH / 2} />
        ))}
      {bands
        .filter(({ reached, height }) => !reached && height >= LEAST_NAMED_BAND)
        .map(({ name, x, y, height }) => (
          <Label key={name} text={t(`status.${name}`)} top={name === 'low' ? y : y + height - LINE + 2} start={x} />
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  label: { position: 'absolute', height: LINE, justifyContent: 'center' },
  centred: { width: TIME_LABEL_WIDTH, alignItems: 'center' },
});
