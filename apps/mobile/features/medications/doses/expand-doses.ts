import type { DateRange, Dose, IntakeLog, Medication, ScheduleRevision } from '../medication.types';
import { listDates, toMinuteOfDay } from '../schedule/local-time';
import { hasDosesOnDate } from '../schedule/schedule-rules';
import { DUE_WINDOW_MINUTES } from './dose-rules';

function listRevisionDoses(
  medication: Medication,
  revision: ScheduleRevision,
  localDate: string,
): Dose[] {
  if (!hasDosesOnDate(revision, localDate)) return [];
  return revision.slots.map(({ id, time, amount }) => ({
    medicationId: medication.id,
    localDate,
    slotId: id,
    time,
    amount,
    unit: revision.unit,
    strength: revision.strength,
    isExtra: false,
    medication,
    intake: null,
  }));
}

/** Names each field, which is several times as fast as rest and spread properties. */
function toLoggedDose(medication: Medication, log: IntakeLog): Dose {
  return {
    medicationId: log.medicationId,
    localDate: log.localDate,
    slotId: log.slotId,
    time: log.time,
    amount: log.amount,
    unit: log.unit,
    strength: log.strength,
    isExtra: log.isExtra,
    medication,
    intake: { state: log.state, loggedAt: log.loggedAt, loggedByName: log.loggedByName },
  };
}

/** `HH:mm` sorts as text. */
function compareTimeTexts(first: Dose, second: Dose): number {
  return Number(first.time > second.time) - Number(first.time < second.time);
}

/** Replaces those of `doses` whose slot is in `overrides`, and adds the other overrides. */
function overrideDoses(doses: Dose[], overrides: Dose[]): Dose[] {
  if (overrides.length === 0) return doses;
  const remainingDoses = doses.filter((dose) =>
    overrides.every(({ slotId }) => slotId !== dose.slotId),
  );
  return [...remainingDoses, ...overrides];
}

function isMissedAt(dose: Dose, clockTime: string): boolean {
  return toMinuteOfDay(dose.time) + DUE_WINDOW_MINUTES <= toMinuteOfDay(clockTime);
}

/** A revision that starts during the day replaces the doses that are not missed by then. */
function listScheduledDoses(medication: Medication, localDate: string): Dose[] {
  const openingRevision = medication.revisions
    .filter(({ validFrom }) => validFrom < localDate)
    .pop();
  let doses = openingRevision ? listRevisionDoses(medication, openingRevision, localDate) : [];
  // Includes the doses that a revision removed, since a later one may restore them.
  let earlierDoses = doses;

  for (const revision of medication.revisions) {
    if (!revision.validFrom.startsWith(localDate)) continue;
    const changeTime = revision.validFrom.slice(-5);
    const newDoses = listRevisionDoses(medication, revision, localDate).flatMap((dose) => {
      if (dose.time >= changeTime) return [dose];
      // A pending dose that moves into the past keeps its old time for this day.
      const oldDose = earlierDoses.find(({ slotId }) => slotId === dose.slotId);
      return oldDose && !isMissedAt(oldDose, changeTime) ? [{ ...dose, time: oldDose.time }] : [];
    });
    const missedDoses = doses.filter((dose) => isMissedAt(dose, changeTime));
    doses = overrideDoses(missedDoses, newDoses);
    earlierDoses = overrideDoses(earlierDoses, newDoses);
  }
  return doses;
}

/**
 * Returns the doses of `range`, sorted by date, time and the order of `medications`.
 * A log replaces the scheduled dose with the same key, and stays after its slot is removed.
 */
export function expandDoses(
  medications: Medication[],
  logs: IntakeLog[],
  range: DateRange,
): Dose[] {
  const logsByDay = new Map<string, IntakeLog[]>();
  for (const log of logs) {
    const dayKey = log.medicationId + log.localDate;
    const dayLogs = logsByDay.get(dayKey);
    if (dayLogs) dayLogs.push(log);
    else logsByDay.set(dayKey, [log]);
  }

  const doses: Dose[] = [];
  for (const localDate of listDates(range)) {
    const dayDoses: Dose[] = [];
    for (const medication of medications) {
      const dayLogs = logsByDay.get(medication.id + localDate) ?? [];
      const loggedDoses = dayLogs.map((log) => toLoggedDose(medication, log));
      dayDoses.push(...overrideDoses(listScheduledDoses(medication, localDate), loggedDoses));
    }
    doses.push(...dayDoses.sort(compareTimeTexts));
  }
  return doses;
}
