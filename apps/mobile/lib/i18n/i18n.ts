// Hermes has no Intl.PluralRules, without which i18next selects wrong plural forms.
import 'intl-pluralrules';

import { createInstance, type BackendModule } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { LOCALE_LOADERS, NAMESPACES, type LocaleResources } from '@/locales/index.generated';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: LocaleResources;
  }
}

/** Evaluates a bundled locale file only when its language is first used. */
const bundledLocaleBackend: BackendModule = {
  type: 'backend',
  init: () => undefined,
  read: (language, namespace, callback) =>
    callback(null, LOCALE_LOADERS[language]?.[namespace]?.() ?? {}),
};

export const i18n = createInstance();

void i18n
  .use(bundledLocaleBackend)
  .use(initReactI18next)
  .init({
    lng: 'en',
    fallbackLng: 'en',
    ns: NAMESPACES,
    defaultNS: 'common',
    initAsync: false,
    interpolation: { escapeValue: false },
    react: { useSuspense: false },
  });
