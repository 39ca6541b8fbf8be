import { useCallback, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { cursorStops, type Stop } from '@/chart/stops';
import { Direction } from '../Direction';
import { Drawing } from '../Drawing';
import type { Pen } from '../pen';
import { Heading } from '../Text';
import { useColors } from '../theme';
import { space, TOUCH_SIZE, typeScale } from '../tokens';
import { useLocale } from '../useLocale';
import { AxisLabels } from './AxisLabels';
import { CursorLayer } from './CursorLayer';
import { layOutChart, type ChartFrame } from './layout';
import { Legend } from './Legend';
import { paintChart } from './paint';
import { Scrubber } from './Scrubber';
import type { ChartSpec } from './types';
import type { Cursor } from './useCursor';
import { describeStop, summarise } from './wording';

interface ChartProps extends ChartFrame {
  spec: ChartSpec;
  cursor: Cursor;
}

export function Chart({ spec, span, highlight, time, cursor, width, height }: ChartProps) {
  const locale = useLocale();
  const colors = useColors();
  const { title, channel, figures } = spec;

  const layout = useMemo(
    () => layOutChart(spec, { span, highlight, time, width, height }, locale),
    [spec, span, highlight, time, width, height, locale],
  );
  const { plot } = layout;
  const stops = useMemo(() => cursorStops(plot.traces), [plot]);

  const draw = useCallback((pen: Pen) => paintChart(pen, { ...layout, channel, colors }), [layout, channel, colors]);
  const describe = (stop: Stop) => describeStop(stop, spec, time, locale);
  const hasStops = stops.length > 0;
  const makeWay = useAnimatedStyle(() => ({ opacity: hasStops && cursor.get() !== null ? 0 : 1 }));
  const tooltipHeight = TOUCH_SIZE + (spec.series.length - 1) * typeScale.label.line;

  const heading = (
    <Heading variant="label" color={channel}>
      {title}
    </Heading>
  );
  return (
    <View>
      {figures !== undefined && heading}
      <Animated.View style={[styles.tooltipRoom, { minHeight: tooltipHeight }, makeWay]}>
        {figures ?? heading}
      </Animated.View>
      <Direction rtl={false} style={{ width, height }}>
        <Drawing width={width} height={height} draw={draw} />
        <AxisLabels labels={layout.labels} />
        {hasStops && <Scrubber label={summarise(spec, locale)} stops={stops} describe={describe} cursor={cursor} />}
        <CursorLayer
          plot={plot}
          stops={stops}
          describe={describe}
          cursor={cursor}
          channel={channel}
          width={width}
          title={figures === undefined ? title : undefined}
        />
      </Direction>
      <Legend spec={spec} layout={layout} />
    </View>
  );
}

const styles = StyleSheet.create({
  tooltipRoom: { justifyContent: 'flex-end', paddingVertical: space.xs },
});
