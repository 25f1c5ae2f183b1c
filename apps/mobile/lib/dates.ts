import { lightFormat } from 'date-fns/lightFormat';

/** Returns the local calendar date as `yyyy-MM-dd`. */
export function toLocalDate(date: Date): string {
  return lightFormat(date, 'yyyy-MM-dd');
}

/** Returns the local clock time as `HH:mm`, which is also how every language displays it. */
export function toClockTime(date: Date): string {
  return lightFormat(date, 'HH:mm');
}
