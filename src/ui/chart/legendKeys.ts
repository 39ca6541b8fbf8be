import type { ViewStyle } from 'react-native';
import type { Locale } from '@/i18n/locale';
import { withOpacity, type Colors } from '../tokens';
import type { ChartLayout } from './layout';
import { PEAK_OPACITY, SHADE_OPACITY, traceColor } from './paint';
import type { ChartSpec } from './types';

/** A swatch keeps to the styles that CSS has too, since the PDF shows the same keys. */
type Key = [label: string, swatch: ViewStyle];

/** Less than this between a mean and its peak is hidden by the line. */
const VISIBLE_PEAK_PX = 2;

/** Only what the chart really shows. */
export function legendKeys(
  { channel, names = [] }: ChartSpec,
  { plot, highlight }: ChartLayout,
  colors: Colors,
  { t }: Locale,
) {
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
  if (highlight) {
    const edges = { borderLeftWidth: 1, borderRightWidth: 1, borderColor: colors.text, borderRadius: 0 };
    keys.push([highlight.label ?? t('history.selected'), { backgroundColor, ...edges }]);
  }
  return keys;
}
