import type { TextStyle, ViewProps } from 'react-native';
import type { UiPlatform } from './UiPlatform';

const scaled = (px: number, growth: number) => `min(${px / 16}rem, ${px * growth}px)`;

// React Native's types lack the CSS lengths and `dir` that react-native-web takes.
export const uiPlatform: UiPlatform = {
  textSize: (size, line, growth) =>
    ({ fontSize: scaled(size, growth), lineHeight: scaled(line, growth) }) as unknown as TextStyle,
  fontFamily: (name) => `${name}, system-ui, sans-serif`,
  direction: (rtl) => ({ dir: rtl ? 'rtl' : 'ltr' }) as ViewProps,
};
