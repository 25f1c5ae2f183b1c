import { normalizeDigits } from './text-normalization';

const VULGAR_FRACTIONS: Record<string, string> = {
  '½': '1/2',
  '⅓': '1/3',
  '⅔': '2/3',
  '¼': '1/4',
  '¾': '3/4',
  '⅛': '1/8',
};
const FRACTION_PATTERN = /^(?:(\d+) +)?(\d+) *\/ *([1-9]\d*)$/;
const DECIMAL_PATTERN = /^(\d+|\d*[.,]\d+)$/;
const GROUPED_PATTERNS = {
  ',': /^[1-9]\d{0,2}([. ]\d{3})+(,\d+)?$/,
  '.': /^[1-9]\d{0,2}([, ]\d{3})+(\.\d+)?$/,
};

export type DecimalSeparator = keyof typeof GROUPED_PATTERNS;

/** Each error has a text under `numberErrors` in the `common` namespace. */
export type ParsedDecimal =
  { value: number } | { error: 'empty' | 'several_separators' | 'not_a_number' };

function parseMagnitude(text: string, decimalSeparator: DecimalSeparator): number | null {
  const fraction = FRACTION_PATTERN.exec(text);
  if (fraction) return Number(fraction[1] ?? 0) + Number(fraction[2]) / Number(fraction[3]);
  if (GROUPED_PATTERNS[decimalSeparator].test(text)) {
    return Number(
      text
        .split(decimalSeparator)
        .map((part) => part.replace(/\D/g, ''))
        .join('.'),
    );
  }
  return DECIMAL_PATTERN.test(text) ? Number(text.replace(',', '.')) : null;
}

/**
 * Reads a number as people type it: `1,5`, `.5`, `1 1/2`, `½`, `١٫٥`, `-2`.
 * `decimalSeparator` decides only texts such as `20.000`, which the caller should show back.
 */
export function parseDecimal(input: string, decimalSeparator: DecimalSeparator): ParsedDecimal {
  const text = normalizeDigits(input.replace(/٫/g, decimalSeparator))
    .replace(/[½⅓⅔¼¾⅛]/g, (character) => ` ${VULGAR_FRACTIONS[character]}`)
    .replace(/[\u200e\u200f\u2066-\u2069]/g, '')
    .replace(/\s+/g, ' ')
    .trim();
  if (text === '') return { error: 'empty' };

  const magnitude = parseMagnitude(text.replace(/^[+−–-] ?/, ''), decimalSeparator);
  if (magnitude === null || !Number.isFinite(magnitude)) {
    return { error: /[.,].*[.,]/.test(text) ? 'several_separators' : 'not_a_number' };
  }
  return { value: /^[−–-]/.test(text) && magnitude > 0 ? -magnitude : magnitude };
}
