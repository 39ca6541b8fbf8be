import { Text } from 'react-native';
import { GLYPHS, type IconName } from './glyphs';
import { useColors } from './theme';
import type { ColorRole } from './tokens';
import { useLocale } from './useLocale';

const MIRRORED: Partial<Record<IconName, IconName>> = {
  'arrow-left': 'arrow-right',
  'arrow-right': 'arrow-left',
  'caret-left': 'caret-right',
  'caret-right': 'caret-left',
};

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorRole;
  filled?: boolean;
}

/** Decorative: the control around it carries the label. */
export function Icon({ name, size = 22, color = 'text', filled }: IconProps) {
  const colors = useColors();
  const shown = (useLocale().rtl && MIRRORED[name]) || name;
  return (
    <Text
      aria-hidden
      selectable={false}
      allowFontScaling={false}
      style={{
        fontFamily: filled ? 'iconsFilled' : 'icons',
        fontSize: size,
        lineHeight: size,
        width: size,
        flexShrink: 0,
        includeFontPadding: false,
        color: colors[color],
      }}
    >
      {String.fromCharCode(GLYPHS[shown])}
    </Text>
  );
}
