import { randomUUID } from 'node:crypto';

import type { Database } from '../../common/database.js';
import { ApiError } from '../../common/errors.js';
import { MAX_UPLOAD_BYTES } from '../../common/limits.js';
import { consumeRateLimit } from '../../common/rate-limit.js';
import type { Dependencies } from '../../dependencies.js';
import { PipelineError, type FileErrorCode } from '../../pipeline/pipeline-error.js';
import { MAX_PAGE_COUNT } from '../../pipeline/text-extraction/index.js';
import { assertConsent, getAccount, runWithAccountLock } from '../accounts/accounts.service.js';
import * as ledgerRepository from '../credits/ledger.repository.js';
import * as filesRepository from './files.repository.js';
import type { FileRow } from './files.repository.js';
import { deleteScheduledFiles, writeStoredFile } from './files.service.js';
import { removeImageMetadata } from './image-metadata.js';
import * as translationsRepository from './translations.repository.js';
import type { Translation, UploadRequest } from './translations.schema.js';
import { assertNotDeleted, decryptTranslation, lockTranslation } from './translations.service.js';

interface PreparedFile extends FileRow {
  content: Buffer;
}

/** Adds all files of `request` to the draft, or none. A repeated index replaces the stored file. */
export async function uploadFiles(
  dependencies: Dependencies,
  accountId: string,
  id: string,
  request: UploadRequest,
): Promise<Translation> {
  // Checked again under the lock. No file is parsed without consent.
  assertConsent(await getAccount(dependencies, accountId));
  await consumeRateLimit(dependencies, 'uploadsPerAccount', accountId);

  const files: PreparedFile[] = [];
  for (const [offset, upload] of request.file.entries()) {
    files.push(await prepareFile(dependencies, upload, (request.fileIndex ?? 0) + offset));
  }
  // If the transaction does not commit, the sweep deletes whatever it has written to storage.
  const storageKeys = files.map(({ storageKey }) => storageKey);
  await filesRepository.scheduleDeletionsInOneHour(dependencies.pool, storageKeys);

  const draft = await runWithAccountLock(dependencies, accountId, async (transaction, account) => {
    assertConsent(account);
    await lockDraft(transaction, accountId, id);
    const pageCount = await recordFiles(transaction, id, files);
    await assertDraftQuotas(dependencies, transaction, accountId);
    for (const file of files) {
      await writeStoredFile(dependencies, file, file.content);
      await filesRepository.unscheduleDeletion(transaction, file.storageKey);
    }
    return translationsRepository.updatePageCount(transaction, id, pageCount);
  });
  await deleteScheduledFiles(dependencies);
  return decryptTranslation(dependencies, draft);
}

async function prepareFile(
  { textExtractor }: Dependencies,
  upload: Buffer,
  fileIndex: number,
): Promise<PreparedFile> {
  if (fileIndex >= MAX_PAGE_COUNT) {
    throw new ApiError('too_many_pages', `fileIndex must be below ${MAX_PAGE_COUNT}`);
  }
  try {
    const { mediaType, pageCount } = await textExtractor.inspectFile(upload);
    return {
      fileIndex,
      storageKey: randomUUID(),
      mediaType,
      pageCount,
      uploadedByteCount: upload.length,
      content:
        mediaType === 'application/pdf' ? upload : await removeImageMetadata(upload, mediaType),
    };
  } catch (error) {
    if (!(error instanceof PipelineError)) throw error;
    throw new ApiError(error.code as FileErrorCode, error.message, { details: { fileIndex } });
  }
}

async function lockDraft(transaction: Database, accountId: string, id: string): Promise<void> {
  const translation = await lockTranslation(transaction, accountId, id);
  assertNotDeleted(translation);
  if (translation.status !== 'uploading') {
    throw new ApiError('translation_already_submitted', `Translation ${id} is not a draft`);
  }
}

/** Enforces the limits across all files of the draft, and returns its page count. */
async function recordFiles(transaction: Database, id: string, files: FileRow[]): Promise<number> {
  for (const file of files) await filesRepository.replaceFile(transaction, id, file);

  const draftFiles = await filesRepository.listFiles(transaction, id);
  const pageCount = draftFiles.reduce((sum, file) => sum + file.pageCount, 0);
  const byteCount = draftFiles.reduce((sum, file) => sum + file.uploadedByteCount, 0);
  if (pageCount > MAX_PAGE_COUNT) {
    throw new ApiError('too_many_pages', `pageCount ${pageCount} exceeds ${MAX_PAGE_COUNT}`);
  }
  if (byteCount > MAX_UPLOAD_BYTES) {
    throw new ApiError('payload_too_large', `byteCount ${byteCount} exceeds ${MAX_UPLOAD_BYTES}`);
  }
  return pageCount;
}

async function assertDraftQuotas(
  { limits: { quotas } }: Dependencies,
  database: Database,
  accountId: string,
): Promise<void> {
  if ((await translationsRepository.countDrafts(database, accountId)) > quotas.draftsPerAccount) {
    throw new ApiError('quota_exceeded', 'Quota draftsPerAccount is exceeded');
  }
  if ((await ledgerRepository.getBalance(database, accountId)) >= 1) return;
  const byteCount = await filesRepository.sumDraftBytesWithoutCredit(database);
  if (byteCount > quotas.totalDraftBytesWithoutCredit) {
    throw new ApiError('insufficient_credits', 'Quota totalDraftBytesWithoutCredit is exceeded');
  }
}
