import { getLocales } from 'expo-localization';
import { createContext, useContext } from 'react';

import { usePreferences } from '@/store/preferences';

import { i18n } from './i18n';
import {
  LANGUAGES,
  selectSupportedLanguage,
  type LanguageCode,
  type TextDirection,
} from './languages';

const deviceLanguage = selectSupportedLanguage(getLocales().map((locale) => locale.languageCode));

/** The language of the surrounding content, where it differs from the interface language. */
export const ContentLanguageContext = createContext<LanguageCode | null>(null);

export function getLanguage(): LanguageCode {
  return usePreferences.getState().language ?? deviceLanguage;
}

export function useLanguage(): LanguageCode {
  return usePreferences((state) => state.language) ?? deviceLanguage;
}

export function useContentLanguage(): LanguageCode {
  const interfaceLanguage = useLanguage();
  return useContext(ContentLanguageContext) ?? interfaceLanguage;
}

export function useDirection(): TextDirection {
  return LANGUAGES[useContentLanguage()].direction;
}

/** Keeps i18next on the preferred language. Returns the unsubscribe function. */
export function synchronizeLanguage(): () => void {
  const applyLanguage = (): void => {
    if (i18n.language !== getLanguage()) void i18n.changeLanguage(getLanguage());
  };
  applyLanguage();
  return usePreferences.subscribe(applyLanguage);
}
