import type { Dose, DoseKey, DoseState, DoseValues } from '../medication.types';
import { toMinuteOfDay } from '../schedule/local-time';

/** A dose without a log is missed this long after its time. */
export const DUE_WINDOW_MINUTES = 120;
const DUE_SOON_MINUTES = 60;
const MINUTE_MS = 60_000;

export function serializeDoseKey({ medicationId, localDate, slotId }: DoseKey): string {
  return `${medicationId}/${localDate}/${slotId}`;
}

/**
 * The instant of a dose in the phone's current time zone. A clock time that daylight saving skips
 * moves forward; one that it repeats is its first occurrence.
 */
export function getDoseInstant({ localDate, time }: Pick<DoseValues, 'localDate' | 'time'>): Date {
  const [year = NaN, month = NaN, day] = localDate.split('-').map(Number);
  return new Date(year, month - 1, day, 0, toMinuteOfDay(time));
}

export function getDoseState(
  dose: Pick<Dose, 'localDate' | 'time' | 'intake'>,
  now: Date,
): DoseState {
  if (dose.intake) return dose.intake.state;
  const elapsedMs = now.getTime() - getDoseInstant(dose).getTime();
  if (elapsedMs < 0) return 'upcoming';
  return elapsedMs < DUE_WINDOW_MINUTES * MINUTE_MS ? 'due' : 'missed';
}

export interface DoseGroup {
  localDate: string;
  time: string;
  doses: Dose[];
}

/** Groups by date and clock time, in the order of `doses`. */
export function groupDosesByTime(doses: Dose[]): DoseGroup[] {
  const groups = new Map<string, DoseGroup>();
  for (const dose of doses) {
    const { localDate, time } = dose;
    const group = groups.get(localDate + time) ?? { localDate, time, doses: [] };
    group.doses.push(dose);
    groups.set(localDate + time, group);
  }
  return [...groups.values()];
}

/** The earliest upcoming doses of sorted `doses`, or `null` while any dose is due. */
export function findNextDoseGroup(doses: Dose[], now: Date): DoseGroup | null {
  const nextDose = doses.find((dose) => ['due', 'upcoming'].includes(getDoseState(dose, now)));
  if (!nextDose || getDoseState(nextDose, now) === 'due') return null;
  const { localDate, time } = nextDose;
  return {
    localDate,
    time,
    doses: doses.filter(
      (dose) => dose.localDate === localDate && dose.time === time && !dose.intake,
    ),
  };
}

export function isDueSoon(group: DoseGroup, now: Date): boolean {
  return getDoseInstant(group).getTime() - now.getTime() <= DUE_SOON_MINUTES * MINUTE_MS;
}

export interface DoseProgress {
  takenCount: number;
  totalCount: number;
}

/** Counts scheduled doses only. */
export function getDoseProgress(doses: Dose[]): DoseProgress {
  const scheduledDoses = doses.filter((dose) => !dose.isExtra);
  return {
    takenCount: scheduledDoses.filter((dose) => dose.intake?.state === 'taken').length,
    totalCount: scheduledDoses.length,
  };
}
