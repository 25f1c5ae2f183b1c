import { parseISO } from 'date-fns/parseISO';

import type { DecimalSeparator } from '@/lib/parse-decimal';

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
  decimalSeparator: DecimalSeparator;
  /** A string `date` is ISO 8601; one without a time is a calendar date and never shifts. */
  formatDate(date: Date | string, style?: DateStyle): string;
  formatNumber(value: number, maximumFractionDigits?: number): string;
  formatCurrency(amount: number, currency: string): string;
}

/** Formats use the Gregorian calendar and ASCII digits, as German reports and packages do. */
export function createFormatter(language: LanguageCode): Formatter {
  const locale = `${LANGUAGES[language].localeTag}-u-ca-gregory-nu-latn`;
  return {
    decimalSeparator: (0.5).toLocaleString(locale).includes(',') ? ',' : '.',
    formatDate: (date, style = 'medium') =>
      (typeof date === 'string' ? parseISO(date) : date).toLocaleDateString(
        locale,
        DATE_STYLES[style],
      ),
    formatNumber: (value, maximumFractionDigits = 3) =>
      value.toLocaleString(locale, { maximumFractionDigits }),
    formatCurrency: (amount, currency) =>
      amount.toLocaleString(locale, { style: 'currency', currency }),
  };
}
