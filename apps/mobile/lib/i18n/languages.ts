import type { Schemas } from '@/lib/api/api.types';

export type LanguageCode = Schemas['LanguageCode'];
export type TextDirection = 'ltr' | 'rtl';

interface Language {
  nativeName: string;
  /** BCP 47 tag for formats and speech. */
  localeTag: string;
  direction: TextDirection;
}

export const LANGUAGES: Record<LanguageCode, Language> = {
  de: { nativeName: 'Deutsch', localeTag: 'de-DE', direction: 'ltr' },
  en: { nativeName: 'English', localeTag: 'en-GB', direction: 'ltr' },
  tr: { nativeName: 'Türkçe', localeTag: 'tr-TR', direction: 'ltr' },
  ar: { nativeName: 'العربية', localeTag: 'ar', direction: 'rtl' },
  fa: { nativeName: 'فارسی', localeTag: 'fa-IR', direction: 'rtl' },
  ru: { nativeName: 'Русский', localeTag: 'ru-RU', direction: 'ltr' },
  uk: { nativeName: 'Українська', localeTag: 'uk-UA', direction: 'ltr' },
  pl: { nativeName: 'Polski', localeTag: 'pl-PL', direction: 'ltr' },
  ro: { nativeName: 'Română', localeTag: 'ro-RO', direction: 'ltr' },
  hr: { nativeName: 'Hrvatski', localeTag: 'hr-HR', direction: 'ltr' },
  el: { nativeName: 'Ελληνικά', localeTag: 'el-GR', direction: 'ltr' },
  it: { nativeName: 'Italiano', localeTag: 'it-IT', direction: 'ltr' },
  es: { nativeName: 'Español', localeTag: 'es-ES', direction: 'ltr' },
  fr: { nativeName: 'Français', localeTag: 'fr-FR', direction: 'ltr' },
  pt: { nativeName: 'Português', localeTag: 'pt-PT', direction: 'ltr' },
};

export const LANGUAGE_CODES = Object.keys(LANGUAGES) as LanguageCode[];

/** Returns the first supported code of `preferredCodes`, or English. */
export function selectSupportedLanguage(preferredCodes: (string | null)[]): LanguageCode {
  return (
    preferredCodes.find((code): code is LanguageCode => code !== null && code in LANGUAGES) ?? 'en'
  );
}

/** Keeps doses, ranges, codes and times in left-to-right order inside right-to-left text. */
export function isolateLeftToRight(text: string): string {
  return `\u2066${text}\u2069`;
}
