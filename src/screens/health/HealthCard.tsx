import { View } from 'react-native';
import { LABEL_TONES, scoreBasis } from '@/health/words';
import { Icon } from '@/ui/Icon';
import { Text } from '@/ui/Text';
import { themedStyles, useColors } from '@/ui/theme';
import { radius, space } from '@/ui/tokens';
import { Touch } from '@/ui/Touch';
import { useLocale } from '@/ui/useLocale';
import { absenceWord } from '../live/channels';
import { useLive } from '../useWatched';
import { ScoreDial } from './ScoreDial';

export function HealthCard({ onPress }: { onPress?(): void }) {
  const locale = useLocale();
  const { t, number } = locale;
  const styles = useStyles();
  const colors = useColors();
  const { score, color, word, basis } = useLive((live) => {
    const { health, state } = live;
    if (!health?.label) {
      const why = state === 'stale' ? t('live.staleHint') : health ? t('health.noScore') : ' ';
      return { score: null, color: 'muted' as const, word: absenceWord(live, locale), basis: why };
    }
    return {
      score: health.score,
      color: LABEL_TONES[health.label],
      word: t(`health.${health.label}`),
      basis: scoreBasis(health, locale),
    };
  });
  const name = t('health.score');
  const spoken =
    score === null
      ? t('live.spokenState', { name, status: word })
      : t('live.spoken', { name, value: number(score), status: word });
  const content = (
    <>
      <ScoreDial score={score} color={colors[color]} />
      <View style={styles.words}>
        <Text variant="tag" color="muted">
          {name}
        </Text>
        <Text variant="title" color={color}>
          {word}
        </Text>
        <Text variant="caption" color="muted">
          {basis}
        </Text>
      </View>
    </>
  );
  return onPress ? (
    <Touch testID="health-card" aria-label={spoken} onPress={onPress} style={styles.card}>
      {content}
      <Icon name="caret-right" size={16} color="muted" />
    </Touch>
  ) : (
    <View accessible testID="health-score" style={styles.card}>
      {content}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    paddingHorizontal: space.l,
    paddingVertical: space.m,
    borderRadius: radius.panel,
    backgroundColor: colors.panel,
  },
  words: { flex: 1, paddingStart: space.xs },
}));
