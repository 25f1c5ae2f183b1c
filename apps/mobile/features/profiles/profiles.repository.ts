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
  { displayName }: Pick<Profile, 'displayName'>,
): Promise<string> {
  const profileId = randomUUID();
  await executor.run(
    `INSERT INTO profiles (id, display_name, color_index, created_at)
     VALUES (?, ?, (SELECT coalesce(max(color_index) + 1, 0) FROM profiles), ?)`,
    [profileId, displayName, new Date().toISOString()],
  );
  return profileId;
}
