import { Text, type TextProps } from './Text';

const UNIT_VARIANTS = { hero: 'figure', display: 'heading', figure: 'tag' } as const;

interface ReadoutProps extends Omit<TextProps, 'children' | 'variant'> {
  /** A formatted quantity. Its digits are set large and the rest small, wherever the language puts the unit. */
  text: string;
  variant?: keyof typeof UNIT_VARIANTS;
}

export function Readout({ text, variant = 'display', ...rest }: ReadoutProps) {
  return (
    <Text variant={variant} {...rest}>
      {text.split(/([-−—]?\d(?:[\d.,\u202f\u00a0]*\d)?|—)/).map((part, index) =>
        index % 2 === 1 || part === '' ? (
          part
        ) : (
          // Android gives the whole line a nested text's line height, so the unit must not bring one.
          <Text key={index} variant={UNIT_VARIANTS[variant]} color={rest.color} style={{ lineHeight: undefined }}>
            {part}
          </Text>
        ),
      )}
    </Text>
  );
}
