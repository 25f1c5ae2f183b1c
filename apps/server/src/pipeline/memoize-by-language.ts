import type { LanguageCode } from './languages.js';

/** Returns a function that calls `createValue` at most once per language. */
export function memoizeByLanguage<Value extends object>(
  createValue: (language: LanguageCode) => Value,
): (language: LanguageCode) => Value {
  const values = new Map<LanguageCode, Value>();
  return (language) => {
    const value = values.get(language) ?? createValue(language);
    values.set(language, value);
    return value;
  };
}
