import type { Formatter } from '@/lib/i18n';
import { parseDecimal, type DecimalSeparator, type ParsedDecimal } from '@/lib/parse-decimal';
import { normalizeDigits } from '@/lib/text-normalization';

import type { Comparator, LabReading, LabResult, ReferenceRange } from './lab.types';

const MAX_FRACTION_DIGITS = 6;

const COMPARATOR_PATTERN = /^(?:<=|>=|[<>≤≥])/;
const COMPARATORS: Record<string, Comparator> = {
  '<': '<',
  '<=': '<=',
  '≤': '<=',
  '>': '>',
  '>=': '>=',
  '≥': '>=',
};
/** Results that contain digits but are no number: `1:160`, `120/80`, `0-2`, `2+`. */
const NUMERIC_TEXT_PATTERN = /^\d+ ?(?:[:–-] ?\d+|\/ ?\d{2,}|\++)$/;
const NUMBER_START_PATTERN = /^[+−–-]? ?[.,]?\d/;
/** Splits at the first dash or word, such as `bis`, that follows a digit. */
const INTERVAL_PATTERN = /^(.*?\p{Nd}) ?(?:[−–—-]|\p{L}+) ?(.+)$/u;

export type ResultInputError = Extract<ParsedDecimal, { error: string }>['error'];
export type RangeInputError = 'invalid_range' | 'reversed_range';

function cleanInput(input: string): string {
  return input
    .replace(/[\u200e\u200f\u061c\u2066-\u2069]/g, '')
    .replace(/\s+/g, ' ')
    .trim();
}

function splitComparator(text: string): [Comparator | null, string] {
  const symbol = COMPARATOR_PATTERN.exec(text)?.[0] ?? '';
  return [COMPARATORS[symbol] ?? null, text.slice(symbol.length).trim()];
}

/** Reads a typed result, such as `95`, `<0,5` or `negativ`. */
export function parseResult(
  input: string,
  decimalSeparator: DecimalSeparator,
): LabResult | { error: ResultInputError } {
  const text = cleanInput(input.replace(/٫/g, decimalSeparator));
  const valueText = normalizeDigits(text);
  const [comparator, magnitudeText] = splitComparator(valueText);
  const textResult = { valueText, value: null, comparator: null };
  if (NUMERIC_TEXT_PATTERN.test(magnitudeText)) return textResult;

  const parsed = parseDecimal(magnitudeText, decimalSeparator);
  if ('value' in parsed) return { valueText, value: parsed.value, comparator };
  const isNumberExpected =
    comparator !== null || magnitudeText === '' || NUMBER_START_PATTERN.test(magnitudeText);
  return isNumberExpected ? parsed : textResult;
}

/** Reads a typed range, such as `3.6-10.0`, `< 0.41` or `-2 - +2`. Empty input has no bounds. */
export function parseRange(
  input: string,
  decimalSeparator: DecimalSeparator,
): ReferenceRange | { error: RangeInputError } {
  const text = cleanInput(input).replace(/^[([] ?(.*?) ?[)\]]$/, '$1');
  if (text === '') return { refLow: null, refHigh: null };

  const [comparator, boundText] = splitComparator(text);
  if (comparator) {
    const bound = parseDecimal(boundText, decimalSeparator);
    if ('error' in bound) return { error: 'invalid_range' };
    return comparator.startsWith('<')
      ? { refLow: null, refHigh: bound.value }
      : { refLow: bound.value, refHigh: null };
  }

  const [, lowText = '', highText = ''] = INTERVAL_PATTERN.exec(text) ?? [];
  const low = parseDecimal(lowText, decimalSeparator);
  const high = parseDecimal(highText, decimalSeparator);
  if ('error' in low || 'error' in high) return { error: 'invalid_range' };
  if (low.value > high.value) return { error: 'reversed_range' };
  return { refLow: low.value, refHigh: high.value };
}

/** Has no digit grouping, which could be read as the decimal separator of a foreign report. */
export function formatLabNumber(value: number, { decimalSeparator }: Formatter): string {
  return String(Number(value.toFixed(MAX_FRACTION_DIGITS))).replace('.', decimalSeparator);
}

/** Returns an empty string for a range without bounds. `parseRange` reads the output back. */
export function formatRange({ refLow, refHigh }: ReferenceRange, formatter: Formatter): string {
  const formatBound = (bound: number): string => formatLabNumber(bound, formatter);
  if (refLow === null) return refHigh === null ? '' : `< ${formatBound(refHigh)}`;
  if (refHigh === null) return `> ${formatBound(refLow)}`;
  return `${formatBound(refLow)}${refLow < 0 ? ' – ' : '–'}${formatBound(refHigh)}`;
}

/** The printed result with its unit, such as `<5 mg/l`. */
export function formatResult({ valueText, unit }: Pick<LabReading, 'valueText' | 'unit'>): string {
  return unit ? `${valueText} ${unit}` : valueText;
}
