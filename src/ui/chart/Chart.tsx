import { useCallback, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { layOutPlot, strip, timeScale } from '@/chart/plot';
import { cursorStops, type Stop } from '@/chart/stops';
import type { Span } from '@/time';
import { Direction } from '../Direction';
import { Drawing } from '../Drawing';
import type { Pen } from '../pen';
import { Heading } from '../Text';
import { useColors } from '../theme';
import { space, TOUCH_SIZE } from '../tokens';
import { useLocale } from '../useLocale';
import { AxisLabels } from './AxisLabels';
import { CursorLayer } from './CursorLayer';
import { Legend } from './Legend';
import { paintChart } from './paint';
import { Scrubber } from './Scrubber';
import type { TimeLabels } from './timeLabels';
import type { ChartSpec } from './types';
import type { Cursor } from './useCursor';
import { describeStop, summarise } from './wording';

// Room around the plot for dots at its edges and for labels. Stacked charts have the same, so their times line up.
const MARGIN = { start: 3, end: 42, top: 10, topWithWords: 20, bottom: 24 };

export const plotWidth = (chartWidth: number) => chartWidth - MARGIN.start - MARGIN.end;

interface ChartProps {
  spec: ChartSpec;
  span: Span;
  highlight?: Span | null;
  time: TimeLabels;
  cursor: Cursor;
  width: number;
  height: number;
}

export function Chart({ spec, span, highlight, time, cursor, width, height }: ChartProps) {
  const locale = useLocale();
  const colors = useColors();
  const { title, channel, axis, series, figures } = spec;

  const { plot, stops, times, marked } = useMemo(() => {
    const y = axis.stepped ? MARGIN.topWithWords : MARGIN.top;
    const box = { x: MARGIN.start, y, width: plotWidth(width), height: height - y - MARGIN.bottom };
    const plot = layOutPlot({ series, span, axis, box, tickGap: 28 });
    const xOf = timeScale(span, box);
    return {
      plot,
      stops: cursorStops(plot.traces),
      times: time.ticks.map(({ at, label }) => ({ x: xOf(at), label })),
      marked: highlight ? strip(highlight, span, box) : null,
    };
  }, [axis, series, span, highlight, time, width, height]);

  const draw = useCallback(
    (pen: Pen) => paintChart(pen, { plot, gridXs: times.map(({ x }) => x), highlight: marked, channel, colors }),
    [plot, times, marked, channel, colors],
  );
  const describe = (stop: Stop) => describeStop(stop, spec, time, locale);
  const hasStops = stops.length > 0;
  const makeWay = useAnimatedStyle(() => ({ opacity: hasStops && cursor.get() !== null ? 0 : 1 }));

  const heading = (
    <Heading variant="label" color={channel}>
      {title}
    </Heading>
  );
  return (
    <View>
      {figures !== undefined && heading}
      <Animated.View style={[styles.tooltipRoom, makeWay]}>{figures ?? heading}</Animated.View>
      <Direction rtl={false} style={{ width, height }}>
        <Drawing width={width} height={height} draw={draw} />
        <AxisLabels plot={plot} times={times} inside={axis.stepped} />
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
      <Legend spec={spec} plot={plot} highlighted={marked !== null} />
    </View>
  );
}

const styles = StyleSheet.create({
  tooltipRoom: { minHeight: TOUCH_SIZE, justifyContent: 'flex-end', paddingVertical: space.xs },
});
