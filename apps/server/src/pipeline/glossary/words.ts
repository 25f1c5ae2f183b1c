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
const MIN_DISTINCTIVE_STEM_LENGTH = 5;
const MAX_ENDING_LENGTH = 4;
const FINAL_VOWEL = /(?:[aeiouyаеиоуыяіьه]|[αεηιουω]σ?)$/;
const AFFIXING_LANGUAGES: LanguageCode[] = ['tr', 'ar', 'fa'];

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

export function removeFinalVowel(foldedWord: string): string {
  return foldedWord.replace(FINAL_VOWEL, '');
}

/**
 * A shared stem alone is too weak: German "Leber" and "Leben" share "leb". So a short stem also
 * needs the whole base form, and a long stem an ending of at most `MAX_ENDING_LENGTH` letters.
 */
export function isInflectionOf(word: Word, baseForm: Word, language: LanguageCode): boolean {
  if (word.folded === baseForm.folded) return true;
  const sharedKeys = word.keys.filter((key) => baseForm.keys.includes(key));
  if (sharedKeys.length === 0) return false;
  if (language === 'ar') return true;
  if (language === 'de' && isUnrelatedGermanWord(word, baseForm)) return false;
  if (sharedKeys.every((key) => key.length < MIN_DISTINCTIVE_STEM_LENGTH)) {
    return (
      baseForm.folded.length > MIN_INFLECTED_LENGTH && startsWithBaseForm(word, baseForm, language)
    );
  }
  const lengthDifference = Math.abs(word.folded.length - baseForm.folded.length);
  return AFFIXING_LANGUAGES.includes(language) || lengthDifference <= MAX_ENDING_LENGTH;
}

/** "Passage" is no form of the adjective "passager", nor "orientierend" of "Orientierung". */
function isUnrelatedGermanWord(word: Word, baseForm: Word): boolean {
  if (baseForm.folded.endsWith('ung')) return !word.folded.startsWith(baseForm.folded);
  const isNounOfAdjective = /^\p{Lu}/u.test(word.text) && /^\p{Ll}/u.test(baseForm.text);
  return isNounOfAdjective && !word.folded.startsWith(baseForm.folded.replace(/e[mns]?$/, ''));
}

function startsWithBaseForm(word: Word, baseForm: Word, language: LanguageCode): boolean {
  const keepsFinalVowel = language === 'de' || language === 'en' || language === 'tr';
  return word.folded.startsWith(
    keepsFinalVowel ? baseForm.folded : removeFinalVowel(baseForm.folded),
  );
}
