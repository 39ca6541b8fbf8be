import type { ViewProps } from 'react-native';
import type { Slider } from './Slider';

/** No range is given: TalkBack would read the position out as a percentage, beside the one that was measured. */
export const sliderProps = ({ label, text, index, moveTo }: Slider): ViewProps => ({
  accessible: true,
  accessibilityRole: 'adjustable',
  accessibilityLabel: label,
  accessibilityValue: { text },
  accessibilityActions: [{ name: 'increment' }, { name: 'decrement' }],
  onAccessibilityAction: ({ nativeEvent }) => moveTo(index + (nativeEvent.actionName === 'increment' ? 1 : -1)),
});
