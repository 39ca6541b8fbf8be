import type { ReactNode, Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { Text, textStyle } from './Text';
import { themedStyles } from './theme';
import { radius, space, TOUCH_SIZE } from './tokens';
import { useLocale } from './useLocale';

interface FieldProps extends TextInputProps {
  ref?: Ref<TextInput>;
  label: string;
  hint?: string;
  /** Takes the hint's place. */
  error?: string | null;
  /** Controls on either side of the input, such as steppers. */
  before?: ReactNode;
  after?: ReactNode;
}

export function Field({ label, hint, error, before, after, style, ...rest }: FieldProps) {
  const styles = useStyles();
  const locale = useLocale();
  const below = error ?? hint;
  return (
    <View style={styles.field}>
      <Text variant="label">{label}</Text>
      <View style={styles.controls}>
        {before}
        <TextInput
          aria-label={label}
          aria-invalid={!!error}
          style={[textStyle('body', locale), styles.input, !!error && styles.invalid, style]}
          {...rest}
        />
        {after}
      </View>
      {below !== undefined && (
        <Text aria-live="polite" variant="caption" color={error ? 'high' : 'muted'}>
          {below}
        </Text>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  field: { gap: space.xs },
  controls: { flexDirection: 'row', gap: space.s },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_SIZE,
    paddingHorizontal: space.m,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.control,
    color: colors.text,
  },
  invalid: { borderColor: colors.high },
}));
