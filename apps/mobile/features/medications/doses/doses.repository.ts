import type { SqlExecutor } from '@/lib/database';

import type {
  DateRange,
  Dose,
  DoseKey,
  DoseValues,
  Intake,
  IntakeLog,
  Medication,
} from '../medication.types';
import { listMedications } from '../medications.repository';
import { expandDoses } from './expand-doses';

export async function listIntakeLogs(
  executor: SqlExecutor,
  medicationIds: string[],
  { startDate, endDate }: DateRange,
): Promise<IntakeLog[]> {
  // A month has thousands of logs; one JSON value leaves SQLite faster than as many rows.
  const [row] = await executor.getAll<{ logsJson: string }>(
    `SELECT json_group_array(json_object(
              'medicationId', medication_id, 'localDate', local_date, 'slotId', slot_id,
              'time', time, 'amount', amount, 'unit', unit, 'strength', strength,
              'isExtra', json(iif(is_extra, 'true', 'false')), 'state', state,
              'loggedAt', logged_at, 'loggedByName', logged_by_name)) AS logsJson
     FROM intake_logs
     WHERE medication_id IN (SELECT value FROM json_each(?)) AND local_date BETWEEN ? AND ?`,
    [JSON.stringify(medicationIds), startDate, endDate],
  );
  return JSON.parse(row?.logsJson ?? '[]') as IntakeLog[];
}

export async function listMedicationDoses(
  executor: SqlExecutor,
  medications: Medication[],
  range: DateRange,
): Promise<Dose[]> {
  const medicationIds = medications.map(({ id }) => id);
  return expandDoses(medications, await listIntakeLogs(executor, medicationIds, range), range);
}

/** The scheduled and extra doses of a profile with their logs, sorted by date and time. */
export async function listDoses(
  executor: SqlExecutor,
  profileId: string,
  range: DateRange,
): Promise<Dose[]> {
  return listMedicationDoses(executor, await listMedications(executor, profileId), range);
}

/** Idempotent: a dose has one log, which only a different `state` replaces. */
export async function logDose(
  executor: SqlExecutor,
  dose: DoseValues,
  { state, loggedAt, loggedByName }: Intake,
): Promise<void> {
  await executor.run(
    `INSERT INTO intake_logs (medication_id, local_date, slot_id, time, amount, unit, strength,
       is_extra, state, logged_at, logged_by_name)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)
     ON CONFLICT (medication_id, local_date, slot_id) DO UPDATE
       SET state = excluded.state, logged_at = excluded.logged_at,
           logged_by_name = excluded.logged_by_name
       WHERE state <> excluded.state`,
    [
      dose.medicationId,
      dose.localDate,
      dose.slotId,
      dose.time,
      dose.amount,
      dose.unit,
      dose.strength,
      Number(dose.isExtra),
      state,
      loggedAt,
      loggedByName,
    ],
  );
}

export async function undoDose(
  executor: SqlExecutor,
  { medicationId, localDate, slotId }: DoseKey,
): Promise<void> {
  await executor.run(
    'DELETE FROM intake_logs WHERE medication_id = ? AND local_date = ? AND slot_id = ?',
    [medicationId, localDate, slotId],
  );
}
