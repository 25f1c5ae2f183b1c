import type { Dependencies } from '../../dependencies.js';
import * as filesRepository from './files.repository.js';
import type { FileRow } from './files.repository.js';
import * as translationsRepository from './translations.repository.js';

export function writeStoredFile(
  { fileStorage, encryption }: Dependencies,
  { storageKey }: FileRow,
  content: Buffer,
): Promise<void> {
  return fileStorage.writeFile(storageKey, encryption.encrypt(content, storageKey));
}

export async function readStoredFile(
  { fileStorage, encryption }: Dependencies,
  { storageKey }: FileRow,
): Promise<Buffer> {
  return encryption.decrypt(await fileStorage.readFile(storageKey), storageKey);
}

/** Call it after the commit that deleted file rows. The sweep repeats what fails here. */
export async function deleteScheduledFiles(dependencies: Dependencies): Promise<void> {
  const { pool, fileStorage, logger } = dependencies;
  for (const storageKey of await filesRepository.listDueDeletions(pool)) {
    try {
      await fileStorage.deleteFile(storageKey);
      await filesRepository.unscheduleDeletion(pool, storageKey);
    } catch (err) {
      logger.error({ err, storageKey }, 'File deletion failed');
    }
  }
}

export async function purgeExpiredUploads({ pool, limits }: Dependencies): Promise<void> {
  await translationsRepository.deleteDraftsOlderThan(pool, limits.retentionSeconds.drafts);
  await filesRepository.deleteRefundedFilesOlderThan(pool, limits.retentionSeconds.refundedFiles);
}
