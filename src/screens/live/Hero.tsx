import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space, type Channel } from '@/ui/tokens';
import { useChannel } from './ChannelFigure';
import { ChannelTrace } from './ChannelTrace';

/** The large live figure at the top of a detail screen: a row of a `Panel`. */
export function Hero({ channel, name, children }: { channel: Channel; name: string; children?: ReactNode }) {
  const shown = useChannel(channel, name);
  return (
    <View style={[styles.hero, shown.ground]}>
      <View accessible role="group" aria-label={shown.spoken} testID={`hero-${channel}`}>
        <ChannelTrace hero shown={shown} />
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ hero: { padding: space.l, gap: space.s } });
