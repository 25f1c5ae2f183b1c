import * as arabic from 'n2words/ar-SA';
import * as german from 'n2words/de-DE';
import * as greek from 'n2words/el-GR';
import * as english from 'n2words/en-GB';
import * as spanish from 'n2words/es-ES';
import * as persian from 'n2words/fa-IR';
import * as french from 'n2words/fr-FR';
import * as croatian from 'n2words/hr-HR';
import * as italian from 'n2words/it-IT';
import * as polish from 'n2words/pl-PL';
import * as portuguese from 'n2words/pt-PT';
import * as romanian from 'n2words/ro-RO';
import * as russian from 'n2words/ru-RU';
import * as turkish from 'n2words/tr-TR';
import * as ukrainian from 'n2words/uk-UA';

import { foldText, TOKEN_PATTERN } from '../glossary/index.js';
import type { LanguageCode } from '../languages.js';
import { memoizeByLanguage } from '../memoize-by-language.js';

interface NumberSpeller {
  toCardinal(value: number): string;
  toOrdinal(value: number): string;
}

const SPELLERS: Record<LanguageCode, NumberSpeller> = {
  ar: arabic,
  de: german,
  el: greek,
  en: english,
  es: spanish,
  fa: persian,
  fr: french,
  hr: croatian,
  it: italian,
  pl: polish,
  pt: portuguese,
  ro: romanian,
  ru: russian,
  tr: turkish,
  uk: ukrainian,
};

const MAX_SPELLED_NUMBER = 100;
const MONTH_COUNT = 12;
const MIN_INFLECTED_LENGTH = 4;

const IRREGULAR_SPELLINGS: Partial<Record<LanguageCode, Record<number, string[]>>> = {
  de: { 1: ['ein', 'eine', 'Jänner'], 2: ['beide', 'doppelt'] },
  en: { 1: ['once', 'single'], 2: ['twice', 'both', 'double'] },
  fr: { 1: ['une'] },
  es: { 1: ['un', 'una'] },
  it: { 1: ['un', 'una'] },
  pt: { 1: ['uma'], 2: ['duas'] },
  ro: { 1: ['un', 'o'], 2: ['două'] },
  pl: { 1: ['raz', 'jedna'], 2: ['dwie', 'dwóch'], 3: ['trzech'] },
  ru: { 1: ['одна'], 2: ['две', 'двух'], 3: ['трёх'] },
  uk: { 1: ['одна'], 2: ['дві', 'двох'], 3: ['трьох'] },
  hr: { 1: ['jedna'], 2: ['dvije'] },
  el: { 1: ['μία'], 3: ['τρεις', 'τριών'], 4: ['τέσσερις'] },
  ar: { 2: ['مرتين', 'يومين', 'أسبوعين', 'شهرين'] },
};

function splitIntoWords(text: string, language: LanguageCode): string[] {
  return foldText(text, language).match(TOKEN_PATTERN) ?? [];
}

function listSpellings(value: number, language: LanguageCode): string[] {
  const speller = SPELLERS[language];
  const spellings = [speller.toCardinal(value), speller.toOrdinal(value)];
  if (value > MONTH_COUNT) return spellings;
  const monthNames = (['long', 'short'] as const).flatMap((month) =>
    new Intl.DateTimeFormat(language, {
      day: 'numeric',
      month,
      calendar: 'gregory',
      timeZone: 'UTC',
    })
      .formatToParts(Date.UTC(2024, value - 1))
      .filter((part) => part.type === 'month')
      .map((part) => part.value),
  );
  return [...spellings, ...monthNames, ...(IRREGULAR_SPELLINGS[language]?.[value] ?? [])];
}

/** Each pattern matches one number's words in folded text, with room for an inflected ending. */
const getNumberPatterns = memoizeByLanguage((language) =>
  Array.from({ length: MAX_SPELLED_NUMBER }, (_, index) => {
    const alternatives = listSpellings(index + 1, language).map((spelling) => {
      const words = splitIntoWords(spelling, language).join(' ');
      if (words.length < MIN_INFLECTED_LENGTH) return words;
      // German joins number words to other words: "dreimal", "Zweigefäßerkrankung".
      if (language === 'de') return `${words.replace(/(?<=t)e$/, '')}\\p{L}*`;
      return `${words.slice(0, -1)}\\p{L}{0,3}`;
    });
    return { value: index + 1, pattern: new RegExp(` (?:${alternatives.join('|')}) `, 'u') };
  }),
);

/** Returns the numbers that `text` spells out as cardinals, ordinals or month names. */
export function findSpelledNumbers(text: string, language: LanguageCode): number[] {
  const foldedText = ` ${splitIntoWords(text, language).join(' ')} `;
  return getNumberPatterns(language)
    .filter(({ pattern }) => pattern.test(foldedText))
    .map(({ value }) => value);
}
