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

const PER_MICROLITRE = /^\s?[-+*]?\s?\/ ?(?:[µu]l|mm[3³]|мкл)/;
const SPACED_NUMBER = /(?<![\p{L}\d.,])[1-9]\d{0,2}(?: \d{3}){1,2}(?![\d.,]?\d)/gu;

/** Whether the number that ends at `numberEnd` counts cells per microlitre, and so is an integer. */
export function isCellCount(foldedText: string, numberEnd: number): boolean {
  return PER_MICROLITRE.test(foldedText.slice(numberEnd, numberEnd + 10));
}

/** Rewrites `250 000` as `250'000`, but not two adjacent numbers. Preserves all offsets. */
export function joinDigitGroups(foldedText: string): string {
  return foldedText.replace(SPACED_NUMBER, (match, start: number) => {
    const end = start + match.length;
    const isLowerBound = /^ ?(?:-|a|bis|to) ?\d{1,3} \d00/.test(foldedText.slice(end, end + 14));
    const fillsCell = foldedText[start - 1] === '\t' && foldedText[end] === '\t';
    const isOneNumber =
      / 0/.test(match) || isLowerBound || fillsCell || isCellCount(foldedText, end);
    return isOneNumber ? match.replaceAll(' ', "'") : match;
  });
}

/**
 * Parses a printed number. `decimalSeparator` decides only ambiguous forms such as `10.835`,
 * and is `null` where an integer is expected.
 */
export function parseNumber(numberText: string, decimalSeparator: DecimalSeparator | null): number {
  const text = numberText.replace(/[ ']/g, '');
  const separators = text.match(/[.,]/g) ?? [];
  const [firstSeparator, lastSeparator] = [separators.at(0), separators.at(-1)];
  const hasOnlyGroups =
    firstSeparator === lastSeparator &&
    /^[+-]?[1-9]\d{0,2}(?:[.,]\d{3})+$/.test(text) &&
    (separators.length > 1 || lastSeparator !== decimalSeparator || /^\d{3}[.,]000$/.test(text));
  if (hasOnlyGroups) return Number(text.replace(/[.,]/g, ''));
  return Number(text.replace(/[.,](?=.*[.,])/g, '').replace(',', '.'));
}
