import type { LanguageCode } from '../languages.js';

type SpellingRule = [pattern: RegExp, replacement: string];

const ARABIC_SCRIPT_RULES: SpellingRule[] = [
  [/[\u0640\u200c\p{M}]/gu, ''],
  [/[أإآ]/g, 'ا'],
  [/[ىیئ]/g, 'ي'],
  [/ک/g, 'ك'],
  [/[ةۀ]/g, 'ه'],
];

const SPELLING_RULES: Partial<Record<LanguageCode, SpellingRule[]>> = {
  de: [
    [/c(?=[eiyä]|ae|oe)/g, 'z'],
    [/c(?!h)/g, 'k'],
    [/([aou])e/g, '$1'],
    [/ß/g, 'ss'],
    [/ph/g, 'f'],
  ],
  en: [
    [/[ao]e(?=[^s])/g, 'e'],
    [/our(?=s?$)/g, 'or'],
    [/is(?=ation|ed$)/g, 'iz'],
  ],
  fr: [[/œ/g, 'oe']],
  ar: ARABIC_SCRIPT_RULES,
  fa: ARABIC_SCRIPT_RULES,
};

const PRINTABLE_ASCII = /^[ -~]*$/;
const BASE_LETTERS: Record<string, string> = { ı: 'i', ł: 'l', đ: 'd', ς: 'σ' };

/** Lower-cases `word` and unifies alternative spellings. Keeps the diacritics that stemmers need. */
export function normalizeSpelling(word: string, language: LanguageCode): string {
  const lowerCaseWord = word.normalize('NFKC').replaceAll('İ', 'i').toLowerCase();
  return (SPELLING_RULES[language] ?? []).reduce(
    (text, [pattern, replacement]) => text.replace(pattern, replacement),
    lowerCaseWord,
  );
}

export function removeDiacritics(text: string): string {
  if (PRINTABLE_ASCII.test(text)) return text;
  return text
    .normalize('NFD')
    .replace(/\p{M}/gu, '')
    .replace(/[ıłđς]/g, (letter) => BASE_LETTERS[letter] ?? letter);
}

/** Returns a comparison key that ignores case, diacritics and alternative spellings. */
export function foldText(text: string, language: LanguageCode): string {
  return removeDiacritics(normalizeSpelling(text, language));
}
