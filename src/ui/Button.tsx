import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import type { IconName } from './glyphs';
import { Icon } from './Icon';
import { Text } from './Text';
import { useColors } from './theme';
import { radius, space, TOUCH_SIZE, type ColorRole } from './tokens';
import { Touch } from './Touch';

const KINDS = {
  primary: { fill: 'text', ink: 'onFill' },
  secondary: { fill: 'well', ink: 'text' },
  quiet: { fill: null, ink: 'text' },
  danger: { fill: 'high', ink: 'onFill' },
  quietDanger: { fill: null, ink: 'high' },
} as const satisfies Record<string, { fill: ColorRole | null; ink: ColorRole }>;

interface ControlProps {
  label: string;
  onPress(): void;
  kind?: keyof typeof KINDS;
  disabled?: boolean;
  testID?: string;
  style?: StyleProp<ViewStyle>;
}

interface ButtonProps extends ControlProps {
  icon?: IconName;
  /** Shows a spinner and takes no presses. */
  busy?: boolean;
}

export function Button({ label, icon, kind = 'primary', busy, disabled, style, ...rest }: ButtonProps) {
  const colors = useColors();
  const { fill, ink } = KINDS[kind];
  return (
    <Touch
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      style={[styles.button, fill && { backgroundColor: colors[fill] }, disabled && styles.disabled, style]}
      {...rest}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[ink]} />
      ) : (
        icon && <Icon name={icon} size={20} color={ink} />
      )}
      <Text variant="label" color={ink} center style={styles.label}>
        {label}
      </Text>
    </Touch>
  );
}

export function IconButton({ label, icon, kind = 'quiet', style, ...rest }: ControlProps & { icon: IconName }) {
  const colors = useColors();
  const { fill, ink } = KINDS[kind];
  return (
    <Touch
      aria-label={label}
      style={[styles.iconButton, fill && { backgroundColor: colors[fill] }, rest.disabled && styles.disabled, style]}
      {...rest}
    >
      <Icon name={icon} size={24} color={ink} />
    </Touch>
  );
}

const centred = { alignItems: 'center', justifyContent: 'center', borderRadius: radius.control } as const;

const styles = StyleSheet.create({
  button: { ...centred, flexDirection: 'row', gap: space.s, paddingHorizontal: space.l, paddingVertical: space.s },
  iconButton: { ...centred, width: TOUCH_SIZE },
  label: { flexShrink: 1 },
  disabled: { opacity: 0.4 },
});
