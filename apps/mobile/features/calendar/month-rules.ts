import { addMonths } from 'date-fns/addMonths';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { eachWeekOfInterval } from 'date-fns/eachWeekOfInterval';
import { endOfMonth } from 'date-fns/endOfMonth';
import { endOfWeek } from 'date-fns/endOfWeek';
import { parseISO } from 'date-fns/parseISO';
import { startOfMonth } from 'date-fns/startOfMonth';
import type { Day } from 'date-fns';

import type { DateRange } from '@/features/medications';
import { toLocalDate } from '@/lib/dates';

const MONDAY = 1;

/** Converts expo-localization's `firstWeekday` (1 is Sunday) to date-fns's `Day` (0 is Sunday). */
export function toWeekStartDay(firstWeekday: number | null): Day {
  return firstWeekday === null ? MONDAY : ((firstWeekday - 1) as Day);
}

export function getMonthRange(localDate: string): DateRange {
  const date = parseISO(localDate);
  return { startDate: toLocalDate(startOfMonth(date)), endDate: toLocalDate(endOfMonth(date)) };
}

/** The full weeks that cover `month`, with the adjacent months' dates at both ends. */
export function listWeeks(month: DateRange, weekStartsOn: Day): string[][] {
  const interval = { start: parseISO(month.startDate), end: parseISO(month.endDate) };
  return eachWeekOfInterval(interval, { weekStartsOn }).map((start) =>
    eachDayOfInterval({ start, end: endOfWeek(start, { weekStartsOn }) }).map(toLocalDate),
  );
}

export function isInRange(localDate: string, { startDate, endDate }: DateRange): boolean {
  return localDate >= startDate && localDate <= endDate;
}

/** The date to select after paging by `monthCount`: today if that month has it, else its first. */
export function shiftMonth(localDate: string, monthCount: number, today: string): string {
  const month = getMonthRange(toLocalDate(addMonths(parseISO(localDate), monthCount)));
  return isInRange(today, month) ? today : month.startDate;
}
