import type { DateRange, Dose, IntakeLog, Medication, ScheduleRevision } from '../medication.types';
import { compareByTime, listDates, toMinuteOfDay } from '../schedule/local-time';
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

/** Merges the doses of one day before and after a revision that starts at `changeTime`. */
function mergeSameDayRevision(oldDoses: Dose[], newDoses: Dose[], changeTime: string): Dose[] {
  const changeMinute = toMinuteOfDay(changeTime);
  const isMissed = (dose: Dose): boolean =>
    toMinuteOfDay(dose.time) + DUE_WINDOW_MINUTES <= changeMinute;

  const dosesBySlotId = new Map(oldDoses.filter(isMissed).map((dose) => [dose.slotId, dose]));
  for (const newDose of newDoses) {
    const oldDose = oldDoses.find(({ slotId }) => slotId === newDose.slotId);
    if (newDose.time >= changeTime) {
      dosesBySlotId.set(newDose.slotId, newDose);
    } else if (oldDose && !isMissed(oldDose)) {
      // A pending dose that moves into the past keeps its old time for this day.
      dosesBySlotId.set(newDose.slotId, { ...newDose, time: oldDose.time });
    }
  }
  return [...dosesBySlotId.values()];
}

function listScheduledDoses(medication: Medication, localDate: string): Dose[] {
  const dayStart = `${localDate}T00:00`;
  const openingRevision = medication.revisions
    .filter(({ validFrom }) => validFrom < dayStart)
    .pop();
  return medication.revisions
    .filter(({ validFrom }) => validFrom.startsWith(localDate))
    .reduce(
      (doses, revision) =>
        mergeSameDayRevision(
          doses,
          listRevisionDoses(medication, revision, localDate),
          revision.validFrom.slice(-5),
        ),
      openingRevision ? listRevisionDoses(medication, openingRevision, localDate) : [],
    );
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
    logsByDay.set(dayKey, [...(logsByDay.get(dayKey) ?? []), log]);
  }

  function listDayDoses(medication: Medication, localDate: string): Dose[] {
    const loggedDoses = (logsByDay.get(medication.id + localDate) ?? []).map(
      ({ state, loggedAt, loggedByName, ...values }) => ({
        ...values,
        medication,
        intake: { state, loggedAt, loggedByName },
      }),
    );
    const unloggedDoses = listScheduledDoses(medication, localDate).filter(
      (dose) => !loggedDoses.some(({ slotId }) => slotId === dose.slotId),
    );
    return [...loggedDoses, ...unloggedDoses];
  }

  return listDates(range).flatMap((localDate) =>
    medications.flatMap((medication) => listDayDoses(medication, localDate)).sort(compareByTime),
  );
}
