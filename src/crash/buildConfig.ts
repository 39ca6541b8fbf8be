import Constants from 'expo-constants';

interface BuildConfig {
  appVersion: string;
  /** Where reports are posted. Null makes the reporter local: it writes its files and sends nothing. */
  endpoint: string | null;
  canForceCrash: boolean;
}

export function readBuildConfig(): BuildConfig {
  const { variant, crashUrl }: Record<string, unknown> = Constants.expoConfig?.extra ?? {};
  const released = !__DEV__ && (variant === 'preview' || variant === 'production');
  const sends = released && typeof crashUrl === 'string' && /^https:\/\/./i.test(crashUrl);
  return {
    appVersion: Constants.expoConfig?.version ?? 'unknown',
    endpoint: sends ? crashUrl.replace(/(\/v1\/reports)?\/*$/, '/v1/reports') : null,
    canForceCrash: variant === 'preview',
  };
}
