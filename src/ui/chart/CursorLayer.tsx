import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue } from 'react-native-reanimated';
import type { Plot } from '@/chart/plot';
import { nearestIndex, type Stop } from '@/chart/stops';
import { themedStyles, useColors } from '../theme';
import { radius, type Channel, type ColorRole } from '../tokens';
import { traceColor } from './paint';
import { Tooltip } from './Tooltip';
import type { Cursor, Resting } from './useCursor';
import type { StopText } from './wording';

const DOT_SIZE = 12;

function Dot({ stops, trace, resting, color }: { stops: Stop[]; trace: number; resting: Resting; color: ColorRole }) {
  const ys = useMemo(() => stops.map(({ marks }) => marks[trace]?.y ?? null), [stops, trace]);
  const position = useAnimatedStyle(() => {
    const y = ys[resting.get().index] ?? null;
    return { opacity: y === null ? 0 : 1, transform: [{ translateY: y ?? 0 }] };
  });
  return <Animated.View style={[useStyles().dot, { backgroundColor: useColors()[color] }, position]} />;
}

interface CursorLayerProps {
  plot: Plot;
  stops: Stop[];
  describe(stop: Stop): StopText;
  cursor: Cursor;
  channel: Channel;
  /** The width that the tooltip must stay within. */
  width: number;
  /** Names the chart in the tooltip, when that covers its title. */
  title?: string;
}

/** The line, dots and tooltip that follow the cursor. Only plain numbers cross to the UI thread. */
export function CursorLayer({ plot, cursor, channel, ...tooltip }: CursorLayerProps) {
  const { stops } = tooltip;
  const styles = useStyles();
  const xs = useMemo(() => stops.map(({ x }) => x), [stops]);
  const resting = useDerivedValue(() => {
    const x = cursor.get();
    const index = x === null ? -1 : nearestIndex(xs, x);
    return { index, x: xs[index] ?? 0 };
  });
  const position = useAnimatedStyle(() => {
    const { index, x } = resting.get();
    return { opacity: index < 0 ? 0 : 1, transform: [{ translateX: x }] };
  });

  return (
    <View aria-hidden style={styles.layer}>
      <Animated.View testID="chart-cursor" style={[styles.cursor, position]}>
        <View style={[styles.line, { height: plot.box.y + plot.box.height }]} />
        {plot.traces.map((_, trace) => (
          <Dot key={trace} stops={stops} trace={trace} resting={resting} color={traceColor(trace, channel)} />
        ))}
      </Animated.View>
      <Tooltip resting={resting} {...tooltip} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  layer: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  cursor: { position: 'absolute', top: 0, bottom: 0, start: -DOT_SIZE / 2, width: DOT_SIZE, alignItems: 'center' },
  line: { width: 1.5, backgroundColor: colors.text },
  dot: {
    position: 'absolute',
    top: -DOT_SIZE / 2,
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: radius.round,
    borderWidth: 2,
    borderColor: colors.panel,
  },
}));
