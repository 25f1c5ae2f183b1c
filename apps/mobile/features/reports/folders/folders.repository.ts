import { randomUUID } from 'expo-crypto';

import type { Database, SqlExecutor } from '@/lib/database';

export const MAX_FOLDER_NAME_LENGTH = 40;

export interface Folder {
  id: string;
  profileId: string;
  name: string;
  reportCount: number;
}

export function listFolders(executor: SqlExecutor, profileId: string): Promise<Folder[]> {
  return executor.getAll(
    `SELECT id, profile_id AS profileId, name,
            (SELECT count(*) FROM reports WHERE folder_id = folders.id) AS reportCount
     FROM folders WHERE profile_id = ? ORDER BY sort_index, id`,
    [profileId],
  );
}

/** Appends a folder, and returns its id. */
export async function insertFolder(
  executor: SqlExecutor,
  profileId: string,
  name: string,
): Promise<string> {
  const folderId = randomUUID();
  await executor.run(
    `INSERT INTO folders (id, profile_id, name, sort_index)
     SELECT ?1, ?2, ?3, coalesce(max(sort_index) + 1, 0) FROM folders WHERE profile_id = ?2`,
    [folderId, profileId, name],
  );
  return folderId;
}

export async function renameFolder(
  executor: SqlExecutor,
  folderId: string,
  name: string,
): Promise<void> {
  await executor.run('UPDATE folders SET name = ? WHERE id = ?', [name, folderId]);
}

export function moveFolder(
  database: Database,
  { id, profileId }: Pick<Folder, 'id' | 'profileId'>,
  toIndex: number,
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const folders = await listFolders(transaction, profileId);
    const folderIds = folders.map((folder) => folder.id).filter((folderId) => folderId !== id);
    folderIds.splice(toIndex, 0, id);
    for (const [sortIndex, folderId] of folderIds.entries()) {
      await transaction.run('UPDATE folders SET sort_index = ? WHERE id = ?', [
        sortIndex,
        folderId,
      ]);
    }
  });
}

/** The foreign key moves the folder's reports to Unsorted. */
export async function deleteFolder(executor: SqlExecutor, folderId: string): Promise<void> {
  await executor.run('DELETE FROM folders WHERE id = ?', [folderId]);
}
