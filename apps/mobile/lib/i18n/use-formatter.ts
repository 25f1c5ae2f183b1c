import { createFormatter, type Formatter } from './formatter';
import type { LanguageCode } from './languages';
import { useLanguage } from './use-language';

/** Shared by all components, since creating an `Intl` format is a native call on Hermes. */
const formatters: Partial<Record<LanguageCode, Formatter>> = {};

function getFormatter(language: LanguageCode): Formatter {
  return (formatters[language] ??= createFormatter(language));
}

export function useFormatter(): Formatter {
  return getFormatter(useLanguage());
}
