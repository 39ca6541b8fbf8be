import { getLocales } from 'expo-localization';
import { SplashScreen } from 'expo-router';
import { useContext, useEffect, useMemo } from 'react';
import { ScrollView, View } from 'react-native';
import { languageOf } from '@/i18n/languages';
import { createLocale } from '@/i18n/locale';
import { Button } from '@/ui/Button';
import { Direction } from '@/ui/Direction';
import { Icon } from '@/ui/Icon';
import { Heading, Text } from '@/ui/Text';
import { themedStyles } from '@/ui/theme';
import { radius, space } from '@/ui/tokens';
import { LocaleContext } from '@/ui/useLocale';

/** The chosen language is in the database, which may be what failed. */
function phoneLocale() {
  const language = getLocales()
    .map(({ languageTag }) => languageOf(languageTag))
    .find(Boolean);
  return createLocale({ language: language ?? 'en', tempUnit: 'C' });
}

/** Needs no provider above it, and nothing from the monitor or the database. */
export function ErrorScreen({ onRetry }: { onRetry(): void }) {
  const chosen = useContext(LocaleContext);
  const locale = useMemo(() => chosen ?? phoneLocale(), [chosen]);
  const styles = useStyles();
  // After a failure at start-up the splash screen would cover this for good.
  useEffect(() => SplashScreen.hide(), []);
  return (
    <LocaleContext value={locale}>
      <Direction rtl={locale.rtl} style={styles.screen}>
        <ScrollView contentContainerStyle={styles.content}>
          <View style={styles.disc}>
            <Icon name="warning" size={32} color="elevated" />
          </View>
          <View role="alert" style={styles.words}>
            <Heading level={1} center>
              {locale.t('crash.title')}
            </Heading>
            <Text color="muted" center>
              {locale.t('crash.advice')}
            </Text>
          </View>
          <Button label={locale.t('common.retry')} icon="arrow-clockwise" onPress={onRetry} />
        </ScrollView>
      </Direction>
    </LocaleContext>
  );
}

const useStyles = themedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.ground },
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    alignSelf: 'center',
    width: '100%',
    maxWidth: 400,
    gap: space.xl,
    paddingHorizontal: space.xl,
    // Clear of the status bar and the home bar, without asking a provider where they are.
    paddingVertical: 64,
  },
  disc: { alignSelf: 'center', padding: space.l, borderRadius: radius.round, backgroundColor: colors.panel },
  words: { gap: space.s },
}));
