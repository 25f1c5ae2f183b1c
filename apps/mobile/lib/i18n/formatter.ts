import { parseISO } from 'date-fns/parseISO';

import type { DecimalSeparator } from '@/lib/parse-decimal';
import { normalizeDigits } from '@/lib/text-normalization';

import { LANGUAGES, type LanguageCode } from './languages';

const DATE_STYLES = {
  long: { day: 'numeric', month: 'long', year: 'numeric' },
  medium: { day: 'numeric', month: 'short', year: 'numeric' },
  dayMonth: { day: 'numeric', month: 'short' },
  weekdayDayMonth: { weekday: 'long', day: 'numeric', month: 'long' },
  monthYear: { month: 'long', year: 'numeric' },
  shortMonthYear: { month: 'short', year: 'numeric' },
  shortMonth: { month: 'short' },
  weekday: { weekday: 'long' },
  shortWeekday: { weekday: 'short' },
  narrowWeekday: { weekday: 'narrow' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof DATE_STYLES;

export interface Formatter {
  language: LanguageCode;
  decimalSeparator: DecimalSeparator;
  /** A string `date` is ISO 8601; one without a time is a calendar date and never shifts. */
  formatDate(date: Date | string, style?: DateStyle): string;
  formatNumber(value: number, maximumFractionDigits?: number): string;
  formatCurrency(amount: number, currency: string): string;
}

function getOrCreate<Key, Value>(
  cache: Map<Key, Value>,
  key: Key,
  createValue: () => Value,
): Value {
  const value = cache.get(key) ?? createValue();
  cache.set(key, value);
  return value;
}

/**
 * Formats use the Gregorian calendar and ASCII digits, as German reports and packages do. Hermes on
 * iOS ignores the locale's numbering system, so the digits are also replaced afterwards.
 */
export function createFormatter(language: LanguageCode): Formatter {
  const locale = `${LANGUAGES[language].localeTag}-u-ca-gregory-nu-latn`;
  const dateFormats = new Map<DateStyle, Intl.DateTimeFormat>();
  const numberFormats = new Map<number, Intl.NumberFormat>();

  function formatDate(date: Date | string, style: DateStyle = 'medium'): string {
    // A format keeps the time zone of its creation, so it gets the local calendar date in UTC.
    const format = getOrCreate(
      dateFormats,
      style,
      () => new Intl.DateTimeFormat(locale, { ...DATE_STYLES[style], timeZone: 'UTC' }),
    );
    const localDate = typeof date === 'string' ? parseISO(date) : date;
    return normalizeDigits(
      format.format(Date.UTC(localDate.getFullYear(), localDate.getMonth(), localDate.getDate())),
    );
  }

  function formatNumber(value: number, maximumFractionDigits = 3): string {
    const format = getOrCreate(
      numberFormats,
      maximumFractionDigits,
      () => new Intl.NumberFormat(locale, { maximumFractionDigits }),
    );
    return normalizeDigits(format.format(value));
  }

  return {
    language,
    decimalSeparator: formatNumber(0.5).includes(',') ? ',' : '.',
    formatDate,
    formatNumber,
    formatCurrency: (amount, currency) =>
      normalizeDigits(amount.toLocaleString(locale, { style: 'currency', currency })),
  };
}
