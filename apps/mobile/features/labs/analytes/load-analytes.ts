import type { LanguageCode } from '@/lib/i18n';

export interface Analyte {
  id: string;
  name: string;
  synonyms: string[];
  explanation: string;
}

/** Metro evaluates a required file only on the first call. */
const ANALYTE_LOADERS: Record<LanguageCode, () => Analyte[]> = {
  ar: () => require('./ar.generated.json'),
  de: () => require('./de.generated.json'),
  el: () => require('./el.generated.json'),
  en: () => require('./en.generated.json'),
  es: () => require('./es.generated.json'),
  fa: () => require('./fa.generated.json'),
  fr: () => require('./fr.generated.json'),
  hr: () => require('./hr.generated.json'),
  it: () => require('./it.generated.json'),
  pl: () => require('./pl.generated.json'),
  pt: () => require('./pt.generated.json'),
  ro: () => require('./ro.generated.json'),
  ru: () => require('./ru.generated.json'),
  tr: () => require('./tr.generated.json'),
  uk: () => require('./uk.generated.json'),
};

export function loadAnalytes(language: LanguageCode): Analyte[] {
  return ANALYTE_LOADERS[language]();
}
