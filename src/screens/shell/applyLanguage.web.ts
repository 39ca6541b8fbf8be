import type * as android from './applyLanguage';

export const applyLanguage: typeof android.applyLanguage = ({ language, rtl, t }) => {
  Object.assign(document.documentElement, { lang: language, dir: rtl ? 'rtl' : 'ltr' });
  document.title = t('common.appName');
};
