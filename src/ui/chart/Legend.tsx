import { StyleSheet, View, type ViewStyle } from 'react-native';
import type { Plot } from '@/chart/plot';
import type { Locale } from '@/i18n/locale';
import { Text } from '../Text';
import { useColors, withOpacity } from '../theme';
import { space, type Colors } from '../tokens';
import { useLocale } from '../useLocale';
import { PEAK_OPACITY, SHADE_OPACITY, traceColor } from './paint';
import type { ChartSpec } from './types';

type Key = [label: string, swatch: ViewStyle];

/** Less than this between a mean and its peak is hidden by the line. */
const VISIBLE_PEAK_PX = 2;

/** Only what the chart really shows. */
function keysOf({ spec: { channel, names = [] }, plot, highlighted }: LegendProps, colors: Colors, { t }: Locale) {
  const marks = plot.traces.flatMap((trace) => trace.marks);
  const keys = names.map((name, index): Key => [
    name,
    { height: 3, backgroundColor: colors[traceColor(index, channel)] },
  ]);
  if (marks.some(({ top, y }) => y - top > VISIBLE_PEAK_PX)) {
    keys.push([t('history.peaks'), { backgroundColor: withOpacity(colors[channel], PEAK_OPACITY + 0.1) }]);
  }
  if (marks.some(({ point }) => point.approximate)) {
    const dotted = { height: 0, borderTopWidth: 2, borderStyle: 'dotted', borderColor: colors[channel] } as const;
    keys.push([t('common.approximate'), dotted]);
  }
  for (const { name, status } of plot.bands.filter(({ reached }) => reached)) {
    const tinted = { backgroundColor: colors[`${status}Ground`], borderWidth: 1, borderColor: colors[status] };
    keys.push([t(`status.${name}`), tinted]);
  }
  const backgroundColor = withOpacity(colors.outline, SHADE_OPACITY * 2);
  if (plot.charging.length > 0) {
    keys.push([t('batteryStatus.charging'), { backgroundColor, borderBottomWidth: 3, borderColor: colors.battery }]);
  }
  if (highlighted) {
    const edges = { borderStartWidth: 1, borderEndWidth: 1, borderColor: colors.text, borderRadius: 0 };
    keys.push([t('history.selected'), { backgroundColor, ...edges }]);
  }
  return keys;
}

interface LegendProps {
  spec: ChartSpec;
  plot: Plot;
  highlighted: boolean;
}

export function Legend(props: LegendProps) {
  return (
    <View testID="chart-legend" style={styles.legend}>
      {keysOf(props, useColors(), useLocale()).map(([label, swatch], index) => (
        <View key={index} style={styles.key}>
          <View style={[styles.swatch, swatch]} />
          <Text variant="tag" color="muted" style={styles.label}>
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.m, rowGap: space.xs, paddingTop: space.xs },
  key: { flexDirection: 'row', alignItems: 'center', gap: 6, maxWidth: '100%' },
  swatch: { width: 12, height: 12, borderRadius: 2 },
  label: { flexShrink: 1 },
});
