import { randomUUID } from 'expo-crypto';

import type { SqlExecutor } from '@/lib/database';

export interface Profile {
  id: string;
  displayName: string;
  colorIndex: number;
  birthYear: number | null;
  allergies: string | null;
  conditions: string | null;
  notes: string | null;
}

export type ProfileInput = Omit<Profile, 'id' | 'colorIndex'>;

export function listProfiles(executor: SqlExecutor): Promise<Profile[]> {
  return executor.getAll(
    `SELECT id, display_name AS displayName, color_index AS colorIndex, birth_year AS birthYear,
            allergies, conditions, notes
     FROM profiles ORDER BY created_at, rowid`,
  );
}

/** Returns the new profile's id. */
export async function insertProfile(
  executor: SqlExecutor,
  {
    displayName,
    birthYear = null,
    allergies = null,
    conditions = null,
    notes = null,
  }: Pick<Profile, 'displayName'> & Partial<ProfileInput>,
): Promise<string> {
  const profileId = randomUUID();
  await executor.run(
    `INSERT INTO profiles
       (id, display_name, birth_year, allergies, conditions, notes, created_at, color_index)
     VALUES (?, ?, ?, ?, ?, ?, ?, (SELECT coalesce(max(color_index) + 1, 0) FROM profiles))`,
    [profileId, displayName, birthYear, allergies, conditions, notes, new Date().toISOString()],
  );
  return profileId;
}

export async function updateProfile(
  executor: SqlExecutor,
  profileId: string,
  { displayName, birthYear, allergies, conditions, notes }: ProfileInput,
): Promise<void> {
  await executor.run(
    `UPDATE profiles SET display_name = ?, birth_year = ?, allergies = ?, conditions = ?, notes = ?
     WHERE id = ?`,
    [displayName, birthYear, allergies, conditions, notes, profileId],
  );
}

/** Cascades to the person's records; triggers then queue the deletion of their server copies. */
export async function deleteProfile(executor: SqlExecutor, profileId: string): Promise<void> {
  await executor.run('DELETE FROM profiles WHERE id = ?', [profileId]);
}
