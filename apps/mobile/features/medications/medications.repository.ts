import { randomUUID } from 'expo-crypto';

import type { SqlExecutor, SqlValue } from '@/lib/database';
import { toClockTime, toLocalDate } from '@/lib/dates';

import type {
  Medication,
  MedicationDetails,
  MedicationInput,
  MedicationSource,
  Schedule,
  ScheduleInput,
  ScheduleRevision,
} from './medication.types';
import { assignSlotIds, createDefaultInput, hasClockTimes } from './schedule/schedule-rules';

interface MedicationRow extends Omit<MedicationDetails, 'isReminderEnabled'> {
  id: string;
  profileId: string;
  source: MedicationSource;
  isReminderEnabled: number;
  revisionsJson: string;
}

/** Omitted fields are empty; `startDate` defaults to today, and reminders are enabled. */
export interface NewMedication extends Partial<MedicationInput> {
  profileId: string;
  name: string;
  source: MedicationSource;
}

export type MedicationChanges = Partial<MedicationInput & Pick<Schedule, 'isStopped'>>;

type IndexedRevision = [revisionIndex: number, revision: ScheduleRevision];

/** Time comes first, since an import can bring a revision with an index that this phone has used. */
function compareRevisions(
  [firstIndex, first]: IndexedRevision,
  [secondIndex, second]: IndexedRevision,
): number {
  if (first.validFrom === second.validFrom) return firstIndex - secondIndex;
  return first.validFrom < second.validFrom ? -1 : 1;
}

function toMedication({ revisionsJson, isReminderEnabled, ...row }: MedicationRow): Medication {
  const revisions = (JSON.parse(revisionsJson) as IndexedRevision[])
    .sort(compareRevisions)
    .map(([, revision]) => revision);
  const latestRevision = revisions[revisions.length - 1];
  if (!latestRevision) throw new Error(`Medication ${row.id} has no schedule revision`);
  const { validFrom: _validFrom, ...schedule } = latestRevision;
  return { ...row, ...schedule, isReminderEnabled: isReminderEnabled === 1, revisions };
}

async function selectMedications(
  executor: SqlExecutor,
  column: 'id' | 'profile_id',
  value: string,
): Promise<Medication[]> {
  const rows = await executor.getAll<MedicationRow>(
    `SELECT id, profile_id AS profileId, name, form, color_index AS colorIndex, pzn, reason,
            instructions, is_reminder_enabled AS isReminderEnabled, source,
            (SELECT json_group_array(json_array(revision_index, json_object(
               'validFrom', valid_from, 'strength', strength, 'unit', unit, 'doseText', dose_text,
               'frequency', json(frequency_json), 'slots', json(slots_json),
               'startDate', start_date, 'endDate', end_date,
               'isStopped', json(iif(is_stopped, 'true', 'false')))))
             FROM medication_revisions WHERE medication_id = medications.id) AS revisionsJson
     FROM medications WHERE ${column} = ? ORDER BY created_at, rowid`,
    [value],
  );
  return rows.map(toMedication);
}

/** Includes stopped and ended medications; see `isMedicationCurrent`. Oldest first. */
export function listMedications(executor: SqlExecutor, profileId: string): Promise<Medication[]> {
  return selectMedications(executor, 'profile_id', profileId);
}

export async function findMedication(
  executor: SqlExecutor,
  medicationId: string,
): Promise<Medication | null> {
  const [medication] = await selectMedications(executor, 'id', medicationId);
  return medication ?? null;
}

function toDetailValues(details: MedicationDetails): SqlValue[] {
  const { name, form, colorIndex, pzn, reason, instructions, isReminderEnabled } = details;
  return [name, form, colorIndex, pzn, reason, instructions, Number(isReminderEnabled)];
}

function toScheduleValues(schedule: Schedule): SqlValue[] {
  return [
    schedule.strength,
    schedule.unit,
    schedule.doseText,
    JSON.stringify(schedule.frequency),
    JSON.stringify(schedule.slots),
    schedule.startDate,
    schedule.endDate,
    Number(schedule.isStopped),
  ];
}

/** Appends a revision, unless `input` equals the latest of `revisions`. */
async function appendRevision(
  transaction: SqlExecutor,
  { id, revisions }: Pick<Medication, 'id' | 'revisions'>,
  input: ScheduleInput & Pick<Schedule, 'isStopped'>,
  now: Date,
): Promise<void> {
  const previous = revisions[revisions.length - 1];
  const slotInputs = hasClockTimes(input.frequency) ? input.slots : [];
  // Ids also survive a revision without slots, or a dose taken that day would be due again.
  const previousSlots = revisions.filter(({ slots }) => slots.length > 0).pop()?.slots ?? [];
  const slots = assignSlotIds(slotInputs, previousSlots, randomUUID);
  const values = toScheduleValues({ ...input, slots });
  if (previous && toScheduleValues(previous).every((value, index) => value === values[index])) {
    return;
  }
  // Local time runs backwards after a move to the west; valid_from must not.
  await transaction.run(
    `INSERT INTO medication_revisions (id, medication_id, revision_index, valid_from, strength,
       unit, dose_text, frequency_json, slots_json, start_date, end_date, is_stopped)
     VALUES (?, ?, ?, max(?, ?), ?, ?, ?, ?, ?, ?, ?, ?)`,
    [
      randomUUID(),
      id,
      revisions.length,
      `${toLocalDate(now)}T${toClockTime(now)}`,
      previous?.validFrom ?? '',
      ...values,
    ],
  );
}

/** Returns the new medication's id. Its first dose is the first at or after `now`. */
export async function insertMedication(
  transaction: SqlExecutor,
  newMedication: NewMedication,
  now: Date,
): Promise<string> {
  const { profileId, source } = newMedication;
  const [countRow] = await transaction.getAll<{ medicationCount: number }>(
    'SELECT count(*) AS medicationCount FROM medications WHERE profile_id = ?',
    [profileId],
  );
  const input: MedicationInput = {
    ...createDefaultInput(toLocalDate(now)),
    colorIndex: countRow?.medicationCount ?? 0,
    ...newMedication,
  };
  const id = randomUUID();
  await transaction.run(
    `INSERT INTO medications (id, profile_id, source, created_at, name, form, color_index, pzn,
       reason, instructions, is_reminder_enabled)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)`,
    [id, profileId, source, now.toISOString(), ...toDetailValues(input)],
  );
  await appendRevision(transaction, { id, revisions: [] }, { ...input, isStopped: false }, now);
  return id;
}

/** Applies `changes` from `now` on. Earlier doses keep their strength, amount and time. */
export async function reviseMedication(
  transaction: SqlExecutor,
  medicationId: string,
  changes: MedicationChanges,
  now: Date,
): Promise<void> {
  const medication = await findMedication(transaction, medicationId);
  if (!medication) throw new Error(`Medication ${medicationId} does not exist`);
  const input = { ...medication, ...changes };
  await transaction.run(
    `UPDATE medications SET name = ?, form = ?, color_index = ?, pzn = ?, reason = ?,
       instructions = ?, is_reminder_enabled = ?
     WHERE id = ?`,
    [...toDetailValues(input), medicationId],
  );
  await appendRevision(transaction, medication, input, now);
}

/** Deletes the history too. `reviseMedication` with `isStopped` keeps it. */
export async function deleteMedication(executor: SqlExecutor, medicationId: string): Promise<void> {
  await executor.run('DELETE FROM medications WHERE id = ?', [medicationId]);
}
