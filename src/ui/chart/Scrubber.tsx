import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { nearestIndex, type Stop } from '@/chart/stops';
import { sliderProps } from './sliderProps';
import { useCursorInput, type Cursor } from './useCursor';
import { spoken, type StopText } from './wording';

interface ScrubberProps {
  label: string;
  /** Not empty. */
  stops: Stop[];
  describe(stop: Stop): StopText;
  cursor: Cursor;
}

/** Lies over a plot and moves the cursor: by finger, mouse, keyboard or screen reader. */
export function Scrubber({ label, stops, describe, cursor }: ScrubberProps) {
  const { gesture, ...hover } = useCursorInput(cursor);
  // A time and not an index, so that a new sample does not move a screen reader's place.
  const [steppedTo, setSteppedTo] = useState(Infinity);
  const times = stops.map(({ at }) => at);
  const index = nearestIndex(times, steppedTo);

  const slider = sliderProps({
    label,
    text: spoken(describe(stops[index]!)),
    index,
    count: stops.length,
    moveTo(target) {
      const { at, x } = stops[Math.max(0, Math.min(stops.length - 1, target))]!;
      setSteppedTo(at);
      cursor.set(x);
    },
    leave: () => cursor.set(null),
  });

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View testID="chart" collapsable={false} style={StyleSheet.absoluteFill} {...slider} {...hover} />
    </GestureDetector>
  );
}
