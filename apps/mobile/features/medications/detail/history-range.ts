import type { DateRange, Medication } from '../medication.types';
import { shiftDate } from '../schedule/local-time';

/** The last `dayCount` days up to today, or up to the day that `medication` stopped or ended. */
export function getHistoryRange(
  medication: Medication,
  dayCount: number,
  today: string,
): DateRange {
  const { revisions, isStopped } = medication;
  const lastChangeDate = revisions[revisions.length - 1]?.validFrom.slice(0, 10) ?? today;
  const scheduleEndDate = isStopped ? lastChangeDate : (medication.endDate ?? today);
  const lastDoseDate = scheduleEndDate > lastChangeDate ? scheduleEndDate : lastChangeDate;
  const endDate = lastDoseDate < today ? lastDoseDate : today;
  return { startDate: shiftDate(endDate, 1 - dayCount), endDate };
}

export function hasEarlierHistory({ revisions }: Medication, { startDate }: DateRange): boolean {
  return revisions.some(({ validFrom }) => validFrom < startDate);
}
