import { useMemo } from 'react';

import { createFormatter, type Formatter } from './formatter';
import { useLanguage } from './use-language';

export function useFormatter(): Formatter {
  const language = useLanguage();
  return useMemo(() => createFormatter(language), [language]);
}
