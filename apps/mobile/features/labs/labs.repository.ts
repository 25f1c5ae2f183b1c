import { randomUUID } from 'expo-crypto';

import type { SqlExecutor, SqlValue } from '@/lib/database';

import type { DatedReading, LabValue } from './lab.types';
import { getSeriesKey } from './series';

const SELECT_LAB_VALUES = `
  SELECT id, profile_id AS profileId, series_key AS seriesKey, parameter, analyte_id AS analyteId,
         value_text AS valueText, value, comparator, unit, ref_low AS refLow, ref_high AS refHigh,
         taken_at AS takenAt, report_id AS reportId, report_row_index AS reportRowIndex,
         (SELECT title FROM reports WHERE id = report_id) AS reportTitle
  FROM lab_values`;
const READING_COLUMNS =
  'series_key, parameter, analyte_id, value_text, value, comparator, unit, ref_low, ref_high, taken_at';
const READING_PLACEHOLDERS = READING_COLUMNS.replace(/\w+/g, '?');
const NEWEST_FIRST = 'ORDER BY taken_at DESC, rowid DESC';

export type NewLabValue = DatedReading &
  Pick<LabValue, 'profileId'> &
  Partial<Pick<LabValue, 'reportId' | 'reportRowIndex'>>;

function toReadingParameters(reading: DatedReading): SqlValue[] {
  return [
    getSeriesKey(reading),
    reading.parameter,
    reading.analyteId,
    reading.valueText,
    reading.value,
    reading.comparator,
    reading.unit,
    reading.refLow,
    reading.refHigh,
    reading.takenAt,
  ];
}

export async function findLabValue(
  executor: SqlExecutor,
  labValueId: string,
): Promise<LabValue | null> {
  const [labValue] = await executor.getAll<LabValue>(`${SELECT_LAB_VALUES} WHERE id = ?`, [
    labValueId,
  ]);
  return labValue ?? null;
}

/** The latest value of each series of a profile, newest first. */
export function listLatestLabValues(executor: SqlExecutor, profileId: string): Promise<LabValue[]> {
  return executor.getAll(
    `${SELECT_LAB_VALUES} WHERE rowid IN (
       SELECT (SELECT rowid FROM lab_values
               WHERE profile_id = ?1 AND series_key = series.series_key ${NEWEST_FIRST} LIMIT 1)
       FROM (SELECT DISTINCT series_key FROM lab_values WHERE profile_id = ?1) AS series)
     ORDER BY taken_at DESC, rowid`,
    [profileId],
  );
}

/** Newest first. */
export function listSeriesValues(
  executor: SqlExecutor,
  profileId: string,
  seriesKey: string,
): Promise<LabValue[]> {
  return executor.getAll(
    `${SELECT_LAB_VALUES} WHERE profile_id = ? AND series_key = ? ${NEWEST_FIRST}`,
    [profileId, seriesKey],
  );
}

/** The values that were saved from a report, and the profile's values of the dates `takenAts`. */
export function listPossibleDuplicates(
  executor: SqlExecutor,
  { profileId, reportId, takenAts }: { profileId: string; reportId: string; takenAts: string[] },
): Promise<LabValue[]> {
  return executor.getAll(
    `${SELECT_LAB_VALUES} WHERE profile_id = ?
       AND (report_id = ? OR taken_at IN (SELECT value FROM json_each(?)))`,
    [profileId, reportId, JSON.stringify(takenAts)],
  );
}

/** Returns the new id, or `null` if that row of the report is already saved. */
export async function insertLabValue(
  executor: SqlExecutor,
  labValue: NewLabValue,
): Promise<string | null> {
  const { profileId, reportId = null, reportRowIndex = null } = labValue;
  const labValueId = randomUUID();
  const insertedRowCount = await executor.run(
    `INSERT INTO lab_values (id, profile_id, report_id, report_row_index, ${READING_COLUMNS})
     VALUES (?, ?, ?, ?, ${READING_PLACEHOLDERS}) ON CONFLICT DO NOTHING`,
    [labValueId, profileId, reportId, reportRowIndex, ...toReadingParameters(labValue)],
  );
  return insertedRowCount > 0 ? labValueId : null;
}

export async function updateLabValue(
  executor: SqlExecutor,
  labValueId: string,
  reading: DatedReading,
): Promise<void> {
  await executor.run(
    `UPDATE lab_values SET (${READING_COLUMNS}) = (${READING_PLACEHOLDERS}) WHERE id = ?`,
    [...toReadingParameters(reading), labValueId],
  );
}

export async function deleteLabValue(executor: SqlExecutor, labValueId: string): Promise<void> {
  await executor.run('DELETE FROM lab_values WHERE id = ?', [labValueId]);
}
