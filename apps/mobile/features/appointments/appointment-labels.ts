import type { TFunction } from 'i18next';

import { MINUTES_PER_DAY, MINUTES_PER_HOUR } from './appointment-rules';

export function getDurationLabel(t: TFunction<'appointments'>, durationMin: number): string {
  return durationMin % MINUTES_PER_HOUR === 0
    ? t('hours', { count: durationMin / MINUTES_PER_HOUR })
    : t('minutes', { count: durationMin });
}

export function getReminderLabel(t: TFunction<'appointments'>, remindMin: number | null): string {
  if (remindMin === null) return t('noReminder');
  if (remindMin % MINUTES_PER_DAY === 0) {
    return t('daysBefore', { count: remindMin / MINUTES_PER_DAY });
  }
  return remindMin % MINUTES_PER_HOUR === 0
    ? t('hoursBefore', { count: remindMin / MINUTES_PER_HOUR })
    : t('minutesBefore', { count: remindMin });
}
