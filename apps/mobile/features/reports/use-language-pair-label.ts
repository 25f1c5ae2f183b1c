import { useTranslation } from 'react-i18next';

import type { Report } from './report.types';

/** Returns for example "German → Turkish", or one name where only one language is involved. */
export function useLanguagePairLabel({
  sourceLang,
  targetLang,
}: Pick<Report, 'sourceLang' | 'targetLang'>): string {
  const { t } = useTranslation(['reports', 'common']);
  const target = t(`common:languages.${targetLang}`);
  if (sourceLang === 'auto' || sourceLang === targetLang) return target;
  return t('languagePair', { source: t(`common:languages.${sourceLang}`), target });
}
