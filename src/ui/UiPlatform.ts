import type { TextStyle, ViewProps } from 'react-native';

export interface UiPlatform {
  /** Font size and line height that follow the system's text size, up to `growth` times. */
  textSize(size: number, line: number, growth: number): TextStyle;
  fontFamily(name: string): string;
  /** Props that lay a view's children out in one direction. */
  direction(rtl: boolean): ViewProps;
}
