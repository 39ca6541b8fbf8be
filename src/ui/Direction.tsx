import { View, type ViewProps } from 'react-native';
import { uiPlatform } from './platform';

/** Lays its children out in one direction, whatever is around it. Time axes use it to stay left to right. */
export function Direction({ rtl, style, ...rest }: ViewProps & { rtl: boolean }) {
  const direction = uiPlatform.direction(rtl);
  return <View {...rest} {...direction} style={[style, direction.style]} />;
}
