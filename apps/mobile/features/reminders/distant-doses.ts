import { hasDosesOnDate, hasReminders, shiftDate, type Medication } from '@/features/medications';

import { HORIZON_DAYS } from './plan-reminders';

/** The longest interval between two doses that the form accepts. */
const MAX_INTERVAL_DAYS = 365;

/**
 * Returns the date of the next dose after `today` if the horizon may not reach it, as for a monthly
 * injection. No nearer reminder would then make the user open the app and renew the plan.
 */
export function findDistantDoseDate(medication: Medication, today: string): string | null {
  if (!hasReminders(medication) || medication.isStopped) return null;
  const firstDate = medication.startDate > today ? medication.startDate : shiftDate(today, 1);
  for (let dayIndex = 0; dayIndex < MAX_INTERVAL_DAYS; dayIndex += 1) {
    const date = shiftDate(firstDate, dayIndex);
    if (medication.endDate !== null && date > medication.endDate) break;
    if (hasDosesOnDate(medication, date))
      return date >= shiftDate(today, HORIZON_DAYS) ? date : null;
  }
  return null;
}
