import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { useColors } from './theme';
import { TOUCH_SIZE } from './tokens';

interface TouchProps extends Omit<PressableProps, 'style' | 'children'> {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The base of everything that can be tapped: thumb-sized, and shaded while pressed. */
export function Touch({ style, children, ...rest }: TouchProps) {
  const { pressed: shade } = useColors();
  return (
    <Pressable role="button" style={[styles.touch, style]} {...rest}>
      {({ pressed }) => (
        <>
          {children}
          {pressed && <View style={[styles.shade, { backgroundColor: shade }]} />}
        </>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  touch: { minHeight: TOUCH_SIZE, overflow: 'hidden', outlineOffset: -2 },
  shade: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
