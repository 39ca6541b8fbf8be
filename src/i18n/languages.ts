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
  es: { name: 'Español', latin: true, load: () => require('./locales/en').en },
  'pt-BR': { name: 'Português (Brasil)', latin: true, load: () => require('./locales/en').en },
  fr: { name: 'Français', latin: true, load: () => require('./locales/en').en },
  de: { name: 'Deutsch', latin: true, load: () => require('./locales/en').en },
  it: { name: 'Italiano', latin: true, load: () => require('./locales/en').en },
  ru: { name: 'Русский', latin: false, load: () => require('./locales/en').en },
  tr: { name: 'Türkçe', latin: true, load: () => require('./locales/en').en },
  id: { name: 'Bahasa Indonesia', latin: true, load: () => require('./locales/en').en },
  hi: { name: 'हिन्दी', latin: false, load: () => require('./locales/en').en },
  ja: { name: '日本語', latin: false, load: () => require('./locales/en').en },
  ar: { name: 'العربية', latin: false, load: () => require('./locales/en').en },
} satisfies Record<string, LanguageFacts>;

export type Language = keyof typeof LANGUAGES;
export const LANGUAGE_CODES = Object.keys(LANGUAGES) as Language[];

/** The app's language for a BCP 47 tag, if it has one. */
export function languageOf(tag: string): Language | undefined {
  // Android before 15 gives Indonesian its withdrawn code.
  const code = tag.split('-')[0]?.toLowerCase().replace(/^in$/, 'id');
  return LANGUAGE_CODES.find((language) => language.split('-')[0] === code);
}
