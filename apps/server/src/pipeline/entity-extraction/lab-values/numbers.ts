import type { LanguageCode } from '../../languages.js';

export type DecimalSeparator = ',' | '.';

const DECIMAL_POINT_LANGUAGES: LanguageCode[] = ['en', 'ar', 'fa'];
/** Numbers whose separator cannot be a thousands separator. */
const UNAMBIGUOUS_DECIMAL =
  /(?<![\p{L}\d.,-])(?:\d{1,6}([.,])\d{1,2}|0([.,])\d{3,6})(?![\d.,]?\d|\.)/gu;

/** Returns the separator that most numbers of the document use, or else that of `language`. */
export function detectDecimalSeparator(texts: string[], language: LanguageCode): DecimalSeparator {
  let pointMajority = DECIMAL_POINT_LANGUAGES.includes(language) ? 0.5 : -0.5;
  for (const text of texts) {
    for (const match of text.matchAll(UNAMBIGUOUS_DECIMAL)) {
      pointMajority += (match[1] ?? match[2]) === '.' ? 1 : -1;
    }
  }
  return pointMajority > 0 ? '.' : ',';
}

/** Parses a printed number. `decimalSeparator` decides only ambiguous forms such as `10.835`. */
export function parseNumber(numberText: string, decimalSeparator: DecimalSeparator): number {
  const text = numberText.replace(/[ ']/g, '');
  const separators = text.match(/[.,]/g) ?? [];
  const [firstSeparator, lastSeparator] = [separators.at(0), separators.at(-1)];
  const hasOnlyGroups =
    firstSeparator === lastSeparator &&
    /^[+-]?[1-9]\d{0,2}(?:[.,]\d{3})+$/.test(text) &&
    (separators.length > 1 || lastSeparator !== decimalSeparator);
  if (hasOnlyGroups) return Number(text.replace(/[.,]/g, ''));
  return Number(text.replace(/[.,](?=.*[.,])/g, '').replace(',', '.'));
}
