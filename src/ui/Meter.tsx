import { View } from 'react-native';
import { themedStyles, useColors } from './theme';
import { radius, type ColorRole } from './tokens';

/** A bar that repeats a figure shown beside it. Null leaves the track empty. */
export function Meter({ percent, color, height = 8 }: { percent: number | null; color: ColorRole; height?: number }) {
  const colors = useColors();
  return (
    <View aria-hidden style={[useStyles().track, { height }]}>
      <View style={{ height, width: `${percent ?? 0}%`, backgroundColor: colors[color] }} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  track: { borderRadius: radius.round, backgroundColor: colors.well, overflow: 'hidden' },
}));
