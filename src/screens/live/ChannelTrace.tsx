import { StyleSheet, View } from 'react-native';
import { space } from '@/ui/tokens';
import { ChannelFigure, ChannelHeader, type ShownChannel } from './ChannelFigure';
import { Sparkline } from './Sparkline';

/** Name and status above; figure and the last minute below. */
export function ChannelTrace({ shown, hero }: { shown: ShownChannel; hero?: boolean }) {
  return (
    <>
      <ChannelHeader {...shown} />
      <View style={styles.body}>
        <View style={hero ? styles.heroFigure : styles.figure}>
          <ChannelFigure {...shown} variant={hero ? 'hero' : undefined} />
        </View>
        <View style={styles.trace}>
          <Sparkline channel={shown.channel} color={shown.color} height={hero ? 72 : 48} />
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  body: { flexDirection: 'row', alignItems: 'center', gap: space.s },
  // Wide enough for the longest figure, so that the trace stays put.
  figure: { minWidth: 112 },
  heroFigure: { minWidth: 150 },
  trace: { flex: 1 },
});
