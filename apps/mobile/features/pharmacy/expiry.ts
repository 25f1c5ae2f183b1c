import { addDays } from 'date-fns/addDays';
import { isExists } from 'date-fns/isExists';
import { isLastDayOfMonth } from 'date-fns/isLastDayOfMonth';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

import { toLocalDate } from '@/lib/dates';
import { normalizeDigits } from '@/lib/text-normalization';

const EXPIRY_WARNING_DAY_COUNT = 30;

const DAY_FIRST_PATTERN = /^(?:(\d{1,2}) )?(\d{1,2}) (20\d\d|\d\d)$/;
const YEAR_FIRST_PATTERN = /^(20\d\d) (\d{1,2})(?: (\d{1,2}))?$/;

export type ExpiryStatus = 'valid' | 'expiring' | 'expired';

/**
 * Reads `05/2027`, `5.27`, `052027`, `2027-05` or `12.05.2027`, and returns the last valid day as
 * `yyyy-MM-dd`, or `null` for other input. A month is valid through its last day.
 */
export function parseExpiry(input: string): string | null {
  const text = normalizeDigits(input)
    .replace(/[\s.,/–-]+/g, ' ')
    .trim()
    .replace(/^(\d\d)(20\d\d)$/, '$1 $2');
  const [dayText, monthText, yearText] =
    DAY_FIRST_PATTERN.exec(text)?.slice(1) ??
    YEAR_FIRST_PATTERN.exec(text)?.slice(1).reverse() ??
    [];
  if (!monthText || !yearText) return null;

  const year = 2000 + Number(yearText.slice(-2));
  const monthIndex = Number(monthText) - 1;
  const day = Number(dayText ?? new Date(year, monthIndex + 1, 0).getDate());
  return isExists(year, monthIndex, day) ? toLocalDate(new Date(year, monthIndex, day)) : null;
}

/** As packages print it: `05/2027` for the last day of a month, otherwise `12.05.2027`. */
export function formatExpiry(expiry: string): string {
  const date = parseISO(expiry);
  return lightFormat(date, isLastDayOfMonth(date) ? 'MM/yyyy' : 'dd.MM.yyyy');
}

export function getExpiryStatus(expiry: string | null, now: Date): ExpiryStatus {
  if (expiry === null) return 'valid';
  if (expiry < toLocalDate(now)) return 'expired';
  return expiry <= toLocalDate(addDays(now, EXPIRY_WARNING_DAY_COUNT)) ? 'expiring' : 'valid';
}
