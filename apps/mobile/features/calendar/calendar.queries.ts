import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query';
import { parseISO } from 'date-fns/parseISO';

import { listAppointments, type Appointment } from '@/features/appointments';
import {
  expandDoses,
  listDates,
  listMedicationDoses,
  listMedications,
  shiftDate,
  type DateRange,
  type Dose,
  type Medication,
} from '@/features/medications';
import type { SqlExecutor } from '@/lib/database';
import { useLocalQuery } from '@/lib/query';

const AGENDA_DOSE_DAY_COUNT = 7;
/** A skeleton would only flicker during the few milliseconds of a read. */
const KEEP_PREVIOUS_DATA = { placeholderData: keepPreviousData };

export interface MonthData {
  appointments: Appointment[];
  /** The dates that have a scheduled dose. */
  doseDates: string[];
}

export interface AgendaData {
  appointments: Appointment[];
  doses: Dose[];
}

async function listProfileMedications(
  executor: SqlExecutor,
  profileIds: string[],
): Promise<Medication[]> {
  return (await Promise.all(profileIds.map((id) => listMedications(executor, id)))).flat();
}

export async function listProfileDoses(
  executor: SqlExecutor,
  profileIds: string[],
  range: DateRange,
): Promise<Dose[]> {
  return listMedicationDoses(executor, await listProfileMedications(executor, profileIds), range);
}

function hasScheduledDose(medications: Medication[], localDate: string): boolean {
  const day = { startDate: localDate, endDate: localDate };
  return medications.some((medication) => expandDoses([medication], [], day).length > 0);
}

/** Reads no intake log, so its cost does not depend on the history. */
export async function readMonthData(
  executor: SqlExecutor,
  profileIds: string[],
  month: DateRange,
): Promise<MonthData> {
  const medications = await listProfileMedications(executor, profileIds);
  const end = parseISO(shiftDate(month.endDate, 1));
  return {
    appointments: await listAppointments(executor, profileIds, parseISO(month.startDate), end),
    doseDates: listDates(month).filter((localDate) => hasScheduledDose(medications, localDate)),
  };
}

export function useMonthData(profileIds: string[], month: DateRange): UseQueryResult<MonthData> {
  return useLocalQuery(
    ['calendar-month', profileIds, month],
    (database) => readMonthData(database, profileIds, month),
    KEEP_PREVIOUS_DATA,
  );
}

export function useDayDoses(profileIds: string[], localDate: string): UseQueryResult<Dose[]> {
  return useLocalQuery(
    ['calendar-day', profileIds, localDate],
    (database) =>
      listProfileDoses(database, profileIds, { startDate: localDate, endDate: localDate }),
    KEEP_PREVIOUS_DATA,
  );
}

/** Every appointment from `today` on, and the doses of `AGENDA_DOSE_DAY_COUNT` days. */
export function useAgendaData(profileIds: string[], today: string): UseQueryResult<AgendaData> {
  const range = { startDate: today, endDate: shiftDate(today, AGENDA_DOSE_DAY_COUNT - 1) };
  return useLocalQuery(['calendar-agenda', profileIds, today], async (database) => ({
    appointments: await listAppointments(database, profileIds, parseISO(today)),
    doses: await listProfileDoses(database, profileIds, range),
  }));
}
