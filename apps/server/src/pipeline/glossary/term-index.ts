import type { LanguageCode } from '../languages.js';
import type { GlossaryEntry } from './glossary.types.js';
import { isInflectionOf } from './inflection.js';
import { foldText } from './spelling.js';
import { analyzeWord, tokenizeText, type Token } from './words.js';

interface TermPattern {
  entry: GlossaryEntry;
  tokens: Token[];
  isMainTerm: boolean;
  isAbbreviation: boolean;
}

export interface IndexMatch {
  entry: GlossaryEntry;
  tokenCount: number;
  end: number;
}

export interface TermIndex {
  /** Returns the longest term that starts at `tokens[index]`, or null if none or several fit. */
  findTermAt(tokens: Token[], index: number): IndexMatch | null;
  /** Returns the entry of which `text` is a one-word form. Ignores abbreviations. */
  findWord(text: string): GlossaryEntry | null;
}

const WORD_SEPARATOR = /^[ \n\u00a0'’‐‑–-]$/;

/** "li" may stand for "li.", but "post" does not stand for "post.". */
const MAX_DOTLESS_LENGTH = 3;
const WORD_START_LENGTH = 4;

function isAcronym(word: string): boolean {
  return word.length <= 5 && /^.+\p{Lu}/u.test(word);
}

function createPattern(entry: GlossaryEntry, form: string, language: LanguageCode): TermPattern {
  const tokens = tokenizeText(form, language);
  const isCased = form.toLowerCase() !== form.toUpperCase();
  const isAbbreviation =
    isCased &&
    tokens.every(
      ({ text, separator }) => text.length <= 2 || isAcronym(text) || separator.startsWith('.'),
    );
  return { entry, tokens, isMainTerm: form === entry.term, isAbbreviation };
}

function matchesSeparator(token: Token, expected: Token): boolean {
  return (
    token.separator.length <= expected.separator.length + 2 &&
    [...token.separator].every(
      (character) => WORD_SEPARATOR.test(character) || expected.separator.includes(character),
    )
  );
}

/** Case tells "V.a." (suspected) from "v.a." (above all), and "ALT" from "alt". */
function matchesAbbreviation(token: Token, expected: Token, isFirstToken: boolean): boolean {
  const needsDot = expected.separator.startsWith('.') && expected.text.length > MAX_DOTLESS_LENGTH;
  if (needsDot && !token.separator.startsWith('.')) return false;
  if (token.text === expected.text) return true;
  if (token.folded !== expected.folded) return false;
  if (isAcronym(expected.text)) return expected.text.length > 3 && isAcronym(token.text);
  const startsInLowerCase = /^\p{Ll}/u.test(expected.text);
  return !isFirstToken || (startsInLowerCase && token.separator.startsWith('.'));
}

/** "Ca" or "K" names an analyte only in front of its value; "CK" and "Hb" always do. */
function lacksRequiredValue(pattern: TermPattern, tokens: Token[], index: number): boolean {
  const token = tokens[index];
  if (!token || pattern.tokens.length > 1 || token.text.length > 2) return false;
  if (isAcronym(token.text) || token.text === 'Hb') return false;
  if (pattern.entry.category !== 'analyte') return token.text.length === 1;
  const isValueNext =
    /^[\s:=<>+]+$/.test(token.separator) && /^\d/.test(tokens[index + 1]?.text ?? '');
  return !isValueNext;
}

function matchesPattern(
  pattern: TermPattern,
  tokens: Token[],
  index: number,
  language: LanguageCode,
): boolean {
  const matchesAllTokens = pattern.tokens.every((expected, offset) => {
    const token = tokens[index + offset];
    if (!token) return false;
    const isLastToken = offset === pattern.tokens.length - 1;
    if (!isLastToken && !matchesSeparator(token, expected)) return false;
    return pattern.isAbbreviation
      ? matchesAbbreviation(token, expected, offset === 0)
      : isInflectionOf(token, expected, language);
  });
  return matchesAllTokens && !lacksRequiredValue(pattern, tokens, index);
}

/** Ranks by token count, then by closeness to the printed form, then main term before variant. */
function scorePattern(pattern: TermPattern, tokens: Token[], index: number): number {
  const printedForm = tokens
    .slice(index, index + pattern.tokens.length)
    .map((token) => token.folded)
    .join(' ');
  const patternForm = pattern.tokens.map((token) => token.folded).join(' ');
  const closeness =
    Number(printedForm.startsWith(patternForm)) + Number(printedForm === patternForm);
  return pattern.tokens.length * 10 + closeness * 2 + Number(pattern.isMainTerm);
}

export function createTermIndex(entries: GlossaryEntry[], language: LanguageCode): TermIndex {
  const patternsByKey = new Map<string, TermPattern[]>();
  for (const entry of entries) {
    for (const form of [entry.term, ...entry.variants]) {
      const pattern = createPattern(entry, form, language);
      for (const key of pattern.tokens[0]?.keys ?? []) {
        patternsByKey.set(key, [...(patternsByKey.get(key) ?? []), pattern]);
      }
    }
  }

  const wordStarts = new Set(
    [...patternsByKey.keys()].map((key) => key.slice(0, WORD_START_LENGTH)),
  );

  function findPattern(tokens: Token[], index: number): TermPattern | null {
    const [best, ...others] = (tokens[index]?.keys ?? [])
      .flatMap((key) => patternsByKey.get(key) ?? [])
      .filter((pattern) => matchesPattern(pattern, tokens, index, language))
      .map((pattern) => ({ pattern, score: scorePattern(pattern, tokens, index) }))
      .sort((first, second) => second.score - first.score);
    if (!best) return null;
    const isAmbiguous = others.some(
      ({ pattern, score }) => score === best.score && pattern.entry !== best.pattern.entry,
    );
    return isAmbiguous ? null : best.pattern;
  }

  return {
    findTermAt(tokens, index) {
      const pattern = findPattern(tokens, index);
      const lastToken = pattern && tokens[index + pattern.tokens.length - 1];
      if (!pattern || !lastToken) return null;
      const endsWithDot = [lastToken, pattern.tokens.at(-1)].every((token) =>
        token?.separator.startsWith('.'),
      );
      const end = lastToken.end + Number(endsWithDot);
      return { entry: pattern.entry, tokenCount: pattern.tokens.length, end };
    },
    findWord(text) {
      // Most fragments of a word start like no term, which spares them the stemmers.
      if (!wordStarts.has(foldText(text, language).slice(0, WORD_START_LENGTH))) return null;
      const token = { ...analyzeWord(text, language), start: 0, end: text.length, separator: '' };
      const pattern = findPattern([token], 0);
      return pattern && !pattern.isAbbreviation ? pattern.entry : null;
    },
  };
}
