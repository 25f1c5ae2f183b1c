import type { SqlExecutor } from '@/lib/database';

import type { Appointment } from './appointment.types';

const SELECT_APPOINTMENTS = `
  SELECT id, profile_id AS profileId, title, starts_at AS startsAt, duration_min AS durationMin,
         place, remind_min AS remindMin
  FROM appointments`;

export async function findAppointment(
  executor: SqlExecutor,
  appointmentId: string,
): Promise<Appointment | null> {
  const [appointment] = await executor.getAll<Appointment>(`${SELECT_APPOINTMENTS} WHERE id = ?`, [
    appointmentId,
  ]);
  return appointment ?? null;
}

/** The appointments that start at or after `start` and, if given, before `end`; earliest first. */
export function listAppointments(
  executor: SqlExecutor,
  profileIds: string[],
  start: Date,
  end?: Date,
): Promise<Appointment[]> {
  return executor.getAll(
    `${SELECT_APPOINTMENTS}
     WHERE profile_id IN (SELECT value FROM json_each(?1))
       AND starts_at >= ?2 AND (?3 IS NULL OR starts_at < ?3)
     ORDER BY starts_at, rowid`,
    [JSON.stringify(profileIds), start.toISOString(), end?.toISOString() ?? null],
  );
}

/** Inserts `appointment`, or updates the one with its id. */
export async function saveAppointment(
  executor: SqlExecutor,
  { id, profileId, title, startsAt, durationMin, place, remindMin }: Appointment,
): Promise<void> {
  await executor.run(
    `INSERT INTO appointments (id, profile_id, title, starts_at, duration_min, place, remind_min)
     VALUES (?, ?, ?, ?, ?, ?, ?)
     ON CONFLICT (id) DO UPDATE
       SET profile_id = excluded.profile_id, title = excluded.title,
           starts_at = excluded.starts_at, duration_min = excluded.duration_min,
           place = excluded.place, remind_min = excluded.remind_min`,
    [id, profileId, title, startsAt, durationMin, place, remindMin],
  );
}

export async function deleteAppointment(
  executor: SqlExecutor,
  appointmentId: string,
): Promise<void> {
  await executor.run('DELETE FROM appointments WHERE id = ?', [appointmentId]);
}
