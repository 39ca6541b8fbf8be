import type { Catalogue } from './catalogue';

interface LanguageFacts {
  /** In the language itself. */
  name: string;
  latin: boolean;
  /** A call, so that only the active language is evaluated. */
  load(): Catalogue;
}

export const LANGUAGES = {
  en: { name: 'English', latin: true, load: () => require('./locales/en').en },
  es: { name: 'Español', latin: true, load: () => require('./locales/es').messages },
  'pt-BR': { name: 'Português (Brasil)', latin: true, load: () => require('./locales/pt-BR').messages },
  fr: { name: 'Français', latin: true, load: () => require('./locales/fr').messages },
  de: { name: 'Deutsch', latin: true, load: () => require('./locales/de').messages },
  it: { name: 'Italiano', latin: true, load: () => require('./locales/it').messages },
  ru: { name: 'Русский', latin: false, load: () => require('./locales/ru').messages },
  tr: { name: 'Türkçe', latin: true, load: () => require('./locales/tr').messages },
  id: { name: 'Bahasa Indonesia', latin: true, load: () => require('./locales/id').messages },
  hi: { name: 'हिन्दी', latin: false, load: () => require('./locales/hi').messages },
  ja: { name: '日本語', latin: false, load: () => require('./locales/ja').messages },
  ar: { name: 'العربية', latin: false, load: () => require('./locales/ar').messages },
} satisfies Record<string, LanguageFacts>;

export type Language = keyof typeof LANGUAGES;
export const LANGUAGE_CODES = Object.keys(LANGUAGES) as Language[];

/** The app's language for a BCP 47 tag, if it has one. */
export function languageOf(tag: string): Language | undefined {
  // Android before 15 gives Indonesian its withdrawn code.
  const code = tag.split('-')[0]?.toLowerCase().replace(/^in$/, 'id');
  return LANGUAGE_CODES.find((language) => language.split('-')[0] === code);
}
