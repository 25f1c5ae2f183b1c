import type { DateRange } from '../medication.types';

const DAY_MS = 86_400_000;
const EPOCH_WEEKDAY = 4;

/** Days since 1970-01-01. A date-only string parses as UTC, so no time zone affects the result. */
export function toDayNumber(localDate: string): number {
  return Date.parse(localDate) / DAY_MS;
}

export function shiftDate(localDate: string, dayCount: number): string {
  return new Date((toDayNumber(localDate) + dayCount) * DAY_MS).toISOString().slice(0, 10);
}

/** Returns 1 for Monday to 7 for Sunday. */
export function getWeekday(localDate: string): number {
  return ((toDayNumber(localDate) + EPOCH_WEEKDAY - 1) % 7) + 1;
}

export function listDates({ startDate, endDate }: DateRange): string[] {
  const dayCount = toDayNumber(endDate) - toDayNumber(startDate) + 1;
  return Array.from({ length: dayCount }, (_, index) => shiftDate(startDate, index));
}

export function toMinuteOfDay(clockTime: string): number {
  return Number(clockTime.slice(0, 2)) * 60 + Number(clockTime.slice(3, 5));
}

export function compareByTime(first: { time: string }, second: { time: string }): number {
  return toMinuteOfDay(first.time) - toMinuteOfDay(second.time);
}
