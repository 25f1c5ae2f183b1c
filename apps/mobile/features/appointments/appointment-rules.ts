import { addMinutes } from 'date-fns/addMinutes';
import { subDays } from 'date-fns/subDays';

import { toClockTime, toLocalDate } from '@/lib/dates';

import type { Appointment } from './appointment.types';

export const MINUTES_PER_HOUR = 60;
export const MINUTES_PER_DAY = 1440;

const DEFAULT_HOUR = 9;
const LAST_HOUR = 23;

/** A reminder of whole days keeps the clock time across a daylight saving change. */
export function getReminderInstant({
  startsAt,
  remindMin,
}: Pick<Appointment, 'startsAt' | 'remindMin'>): Date | null {
  if (remindMin === null) return null;
  return remindMin % MINUTES_PER_DAY === 0
    ? subDays(startsAt, remindMin / MINUTES_PER_DAY)
    : addMinutes(startsAt, -remindMin);
}

/** Returns `HH:mm–HH:mm` in local time. */
export function formatTimeRange({
  startsAt,
  durationMin,
}: Pick<Appointment, 'startsAt' | 'durationMin'>): string {
  return `${toClockTime(new Date(startsAt))}–${toClockTime(addMinutes(startsAt, durationMin))}`;
}

/** The time that the form suggests for `localDate`: 09:00, or today's next full hour. */
export function getDefaultTime(localDate: string, now: Date): string {
  const earliestHour = localDate === toLocalDate(now) ? now.getHours() + 1 : 0;
  const hour = Math.min(Math.max(DEFAULT_HOUR, earliestHour), LAST_HOUR);
  return `${String(hour).padStart(2, '0')}:00`;
}
