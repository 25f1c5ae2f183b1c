import type { LanguageCode } from '../languages.js';
import { normalizeSpelling, removeDiacritics } from './spelling.js';
import { STEMMERS } from './stemmers.js';

export interface Word {
  text: string;
  folded: string;
  /** `folded` and its stems. Two forms of one word share at least one key. */
  keys: string[];
}

export interface Token extends Word {
  start: number;
  end: number;
  /** The characters between this token and the next, or the end of the text. */
  separator: string;
}

/** Longer tokens are not stemmed or split, which keeps matching linear in the text length. */
export const MAX_WORD_LENGTH = 48;

export const TOKEN_PATTERN = /[\p{L}\p{N}][\p{L}\p{N}\p{M}\u200c]*/gu;
const MIN_INFLECTED_LENGTH = 3;

export function analyzeWord(text: string, language: LanguageCode): Word {
  const spelling = normalizeSpelling(text, language);
  const folded = removeDiacritics(spelling);
  const isInflectable =
    text.length >= MIN_INFLECTED_LENGTH && text.length <= MAX_WORD_LENGTH && !/\d/.test(text);
  const stems = isInflectable
    ? STEMMERS[language].map((stemWord) => removeDiacritics(stemWord(spelling)))
    : [];
  return { text, folded, keys: [...new Set([folded, ...stems])] };
}

export function tokenizeText(text: string, language: LanguageCode): Token[] {
  const matches = [...text.matchAll(TOKEN_PATTERN)];
  return matches.map((match, index) => {
    const end = match.index + match[0].length;
    const separator = text.slice(end, matches[index + 1]?.index);
    return { ...analyzeWord(match[0], language), start: match.index, end, separator };
  });
}
