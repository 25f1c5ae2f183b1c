import type { Database } from '../../common/database.js';
import { ApiError } from '../../common/errors.js';
import type { FileResponse } from '../../common/http/route.js';
import { enqueueJob } from '../../common/job-queue.repository.js';
import type { Dependencies } from '../../dependencies.js';
import type { TranslationResult } from '../../pipeline/result.schema.js';
import { assertConsent, runWithAccountLock } from '../accounts/accounts.service.js';
import * as ledgerRepository from '../credits/ledger.repository.js';
import * as filesRepository from './files.repository.js';
import { deleteScheduledFiles, readStoredFile } from './files.service.js';
import { refundJob } from './jobs.service.js';
import * as translationsRepository from './translations.repository.js';
import type { TranslationRow } from './translations.repository.js';
import type { JobErrorCode, SubmitTranslationRequest, Translation } from './translations.schema.js';

/** Failures that the input causes. They cost computing time but no credit. */
const INPUT_ERROR_CODES: JobErrorCode[] = [
  'unreadable_page',
  'non_medical_document',
  'damaged_file',
  'image_too_large',
];

export async function getTranslation(
  dependencies: Dependencies,
  accountId: string,
  id: string,
): Promise<Translation> {
  const row = await translationsRepository.findTranslation(dependencies.pool, id);
  if (row?.accountId !== accountId || row.isDeleted) throw createNotFoundError(id);
  return decryptTranslation(dependencies, row);
}

export async function listTranslations(
  dependencies: Dependencies,
  accountId: string,
): Promise<Translation[]> {
  const rows = await translationsRepository.listTranslations(dependencies.pool, accountId);
  return rows.map((row) => decryptTranslation(dependencies, row));
}

export async function downloadFile(
  dependencies: Dependencies,
  accountId: string,
  id: string,
  fileIndex: number,
): Promise<FileResponse> {
  await getTranslation(dependencies, accountId, id);
  const files = await filesRepository.listFiles(dependencies.pool, id);
  const file = files.find((candidate) => candidate.fileIndex === fileIndex);
  if (!file) throw new ApiError('not_found', `Translation ${id} has no fileIndex ${fileIndex}`);
  return { mediaType: file.mediaType, content: await readStoredFile(dependencies, file) };
}

/** Charges 1 credit and enqueues the job in one transaction. A repeat changes nothing. */
export function submitTranslation(
  dependencies: Dependencies,
  accountId: string,
  request: SubmitTranslationRequest,
): Promise<Translation> {
  const { id } = request;
  return runWithAccountLock(dependencies, accountId, async (transaction, account) => {
    assertConsent(account);
    const translation = await lockTranslation(transaction, accountId, id);
    assertNotDeleted(translation);
    if (translation.status !== 'uploading') return decryptTranslation(dependencies, translation);

    await assertFilesComplete(transaction, request);
    await assertChargeAllowed(dependencies, transaction, accountId);
    await ledgerRepository.insertTranslationEntry(transaction, 'charge', accountId, id);
    await enqueueJob(transaction, 'translate', { translationId: id });
    return decryptTranslation(
      dependencies,
      await translationsRepository.markQueued(transaction, request),
    );
  });
}

/** An unknown `id` gets a tombstone too, because its first upload may still be in transit. */
export async function deleteTranslation(
  dependencies: Dependencies,
  accountId: string,
  id: string,
): Promise<void> {
  await runWithAccountLock(dependencies, accountId, async (transaction) => {
    await lockTranslation(transaction, accountId, id);
    await eraseTranslation(transaction, id);
  });
  await deleteScheduledFiles(dependencies);
}

export async function eraseAllTranslations(
  transaction: Database,
  accountId: string,
): Promise<void> {
  for (const { id } of await translationsRepository.listTranslations(transaction, accountId)) {
    await eraseTranslation(transaction, id);
  }
}

/** Creates a draft if `id` is new. Rejects when it belongs to another account. */
export async function lockTranslation(
  transaction: Database,
  accountId: string,
  id: string,
): Promise<TranslationRow> {
  const row = await translationsRepository.lockOrCreateTranslation(transaction, id, accountId);
  if (row.accountId !== accountId) throw createNotFoundError(id);
  return row;
}

export function assertNotDeleted({ id, isDeleted }: TranslationRow): void {
  if (isDeleted) throw new ApiError('translation_deleted', `Translation ${id} was deleted`);
}

export function decryptTranslation({ encryption }: Dependencies, row: TranslationRow): Translation {
  const { accountId, isDeleted, encryptedResult, ...fields } = row;
  const result =
    encryptedResult && encryption.decryptJson<TranslationResult>(encryptedResult, row.id);
  return { ...fields, result };
}

async function eraseTranslation(transaction: Database, id: string): Promise<void> {
  await refundJob(transaction, id, null);
  await translationsRepository.eraseTranslation(transaction, id);
}

async function assertFilesComplete(
  database: Database,
  { id, fileCount }: SubmitTranslationRequest,
): Promise<void> {
  const files = await filesRepository.listFiles(database, id);
  const storedFileIndexes = files.map(({ fileIndex }) => fileIndex);
  const expectedCount = fileCount ?? Math.max(files.length, 1);
  if (files.length !== expectedCount || storedFileIndexes.at(-1) !== expectedCount - 1) {
    throw new ApiError('missing_files', `Expected files with indexes 0 to ${expectedCount - 1}`, {
      details: { storedFileIndexes },
    });
  }
}

async function assertChargeAllowed(
  { limits }: Dependencies,
  database: Database,
  accountId: string,
): Promise<void> {
  if ((await ledgerRepository.getBalance(database, accountId)) < 1) {
    throw new ApiError('insufficient_credits', 'A translation needs a balance of at least 1');
  }
  const refundCount = await translationsRepository.countRefundsOfLastDay(
    database,
    accountId,
    INPUT_ERROR_CODES,
  );
  if (refundCount >= limits.quotas.inputRefundsPerDay) {
    throw new ApiError('quota_exceeded', 'Quota inputRefundsPerDay is exceeded');
  }
}

function createNotFoundError(id: string): ApiError {
  return new ApiError('not_found', `Translation ${id} does not exist`);
}
