import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import type { IconName } from './glyphs';
import { Icon } from './Icon';
import { Text } from './Text';
import { themedStyles, useColors } from './theme';
import { radius, space } from './tokens';
import { useLocale } from './useLocale';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  hint?: string;
  children?: ReactNode;
}

export function EmptyState({ icon, title, hint, children }: EmptyStateProps) {
  const styles = useStyles();
  return (
    <View style={styles.state}>
      <View style={styles.disc}>
        <Icon name={icon} size={26} color="muted" />
      </View>
      <Text variant="label" center>
        {title}
      </Text>
      {hint !== undefined && (
        <Text variant="caption" color="muted" center>
          {hint}
        </Text>
      )}
      {children}
    </View>
  );
}

export function Loading() {
  const { t } = useLocale();
  return <ActivityIndicator aria-label={t('common.loading')} color={useColors().muted} style={useStyles().state} />;
}

const useStyles = themedStyles((colors) => ({
  state: { alignItems: 'center', justifyContent: 'center', gap: space.s, padding: space.xl },
  disc: { padding: space.m, marginBottom: space.xs, borderRadius: radius.round, backgroundColor: colors.well },
}));
