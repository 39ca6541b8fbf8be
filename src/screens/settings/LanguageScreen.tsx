import { View } from 'react-native';
import { LANGUAGE_CODES, LANGUAGES } from '@/i18n/languages';
import { Banner } from '@/ui/Banner';
import { Note, Panel } from '@/ui/Panel';
import { RadioRow } from '@/ui/Row';
import { Screen } from '@/ui/Screen';
import { useLocale } from '@/ui/useLocale';
import { useSetting } from './useSetting';

export function LanguageScreen() {
  const { t } = useLocale();
  const { value, change, failed } = useSetting('language');
  return (
    <Screen title={t('settings.language')}>
      {failed && <Banner kind="error" text={t('settings.notSaved')} />}
      <View role="radiogroup" aria-label={t('settings.language')}>
        <Panel>
          {(['system', ...LANGUAGE_CODES] as const).map((code) => (
            <RadioRow
              key={code}
              testID={`language-${code}`}
              title={code === 'system' ? t('settings.followPhone') : LANGUAGES[code].name}
              titleLanguage={code === 'system' ? undefined : code}
              checked={code === value}
              onPress={() => change(code)}
            />
          ))}
        </Panel>
      </View>
      <Note>{t('settings.machineTranslated')}</Note>
    </Screen>
  );
}
