import type { LanguageCode } from '../languages.js';
import { findSpelledNumbers } from './number-words.js';

const NUMBER_PATTERN = /\d{1,3}(?:[ '’]\d{3})+(?!\d)|\d+(?:[.,]\d+)*/g;
const GROUPED_NUMBER = /^([1-9]\d{0,2}([., '’])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d+))?$/;
const DECIMAL_NUMBER = /^\d+(?:[.,]\d+)?$/;
const ROMAN_NUMERAL = /(?<![\p{L}\d])(?=[IVX])(X{0,2})(IX|IV|V?I{0,3})[a-cA-C]?(?![\p{L}\d])/gu;
const ROMAN_UNITS = ['', 'I', 'II', 'III', 'IV', 'V', 'VI', 'VII', 'VIII', 'IX'];
const DAY_AND_MONTH = /(?<![\d.,])([0-3]?\d)\.([01]?\d)(?:\.|(?= ?(?:Uhr|h)\b))/g;
const DATE_START = /(?<![\d.,])\d{1,2}\.\d{2}(?=\.\d)/g;
const SHORT_YEAR = /(?<![\d.,])(?:\d{1,2}\.\d{1,2}\.|\d{1,2}\/(?:\d{1,2}\/)?)(\d{2})(?![\d/])/g;
const FRACTION = /(?<!\d)(?:(\d) )?([13])[/⁄]([24])(?!\d)/g;

function normalizeDigits(text: string): string {
  return text
    .replace(/(?<=\d)(?=[¼½¾²³⁹])/g, ' ')
    .normalize('NFKC')
    .replace(/[\u0660-\u0669\u06f0-\u06f9]/g, (digit) => String(digit.charCodeAt(0) % 16))
    .replaceAll('٫', '.')
    .replaceAll('٬', ',');
}

/** "1,250" is 1.25 or 1250, depending on the language that the writer had in mind. */
function listValues(numberText: string): number[] {
  const [, integerText, , decimalText = '0'] = GROUPED_NUMBER.exec(numberText) ?? [];
  return [
    ...(DECIMAL_NUMBER.test(numberText) ? [Number(numberText.replace(',', '.'))] : []),
    ...(integerText ? [Number(`${integerText.replace(/\D/g, '')}.${decimalText}`)] : []),
  ];
}

/** Splits a date or list such as "14.03.2026". A decimal or grouped number has no components. */
function listComponents(numberText: string): number[] {
  const isSingleNumber = listValues(numberText).length > 0 && !numberText.includes(' ');
  return isSingleNumber ? [] : numberText.split(/\D/).map(Number);
}

/** Returns every number that a faithful rendering of `sourceText` may write in digits. */
export function collectNumbers(sourceText: string, language: LanguageCode): number[] {
  const text = normalizeDigits(sourceText);
  return [
    ...(text.match(NUMBER_PATTERN) ?? []).flatMap((numberText) => [
      ...listValues(numberText),
      ...listComponents(numberText),
    ]),
    ...[...text.matchAll(DAY_AND_MONTH)].flatMap(([, day, month]) => [Number(day), Number(month)]),
    ...[...text.matchAll(DATE_START)].map(([dayAndMonth]) => Number(dayAndMonth)),
    ...[...text.matchAll(SHORT_YEAR)].flatMap(([, year]) => [
      1900 + Number(year),
      2000 + Number(year),
    ]),
    ...[...text.matchAll(FRACTION)].map(
      ([, integer = 0, numerator, denominator]) =>
        Number(integer) + Number(numerator) / Number(denominator),
    ),
    ...[...text.matchAll(ROMAN_NUMERAL)].map(
      ([, tens = '', units = '']) => tens.length * 10 + ROMAN_UNITS.indexOf(units),
    ),
    ...findSpelledNumbers(text, language),
  ];
}

/** Returns the digit sequences of `replyText` that are not in `allowedNumbers`. */
export function findInventedNumbers(
  replyText: string,
  allowedNumbers: ReadonlySet<number>,
): string[] {
  const text = normalizeDigits(replyText);
  const isAllowed = (value: number): boolean => allowedNumbers.has(value);
  return [...new Set(text.match(NUMBER_PATTERN))].filter((numberText) => {
    const components = listComponents(numberText);
    return (
      !listValues(numberText).some(isAllowed) &&
      !(components.length > 0 && components.every(isAllowed))
    );
  });
}
