import { randomUUID } from 'expo-crypto';

import { refreshAccount } from '@/features/account';
import type { Schemas } from '@/lib/api';
import { hasErrorCode } from '@/lib/app-error';
import type { Database, SqlExecutor } from '@/lib/database';
import type { Dependencies } from '@/lib/dependencies';
import type { BinaryFile } from '@/lib/device';
import { enqueueMessage } from '@/lib/outbox';

import {
  insertReport,
  replaceReportInput,
  saveResult,
  type NewReport,
} from '../reports.repository';
import {
  assignTranslationId,
  listJobsWaitingForCredit,
  listRunningJobs,
  saveJobState,
  type Job,
} from './jobs.repository';

export interface TranslationRequest extends Omit<NewReport, 'id'> {
  files: BinaryFile[];
}

function enqueueUpload(executor: SqlExecutor, translationId: string): Promise<void> {
  return enqueueMessage(executor, { kind: 'upload_translation', subjectId: translationId });
}

async function startJob(transaction: SqlExecutor, reportId: string): Promise<void> {
  const translationId = randomUUID();
  await assignTranslationId(transaction, reportId, translationId);
  await enqueueUpload(transaction, translationId);
}

/** Stores the pages and queues their upload. Needs no connection. Returns the report's id. */
export async function requestTranslation(
  database: Database,
  { files, ...report }: TranslationRequest,
): Promise<string> {
  const reportId = randomUUID();
  await database.runTransaction(async (transaction) => {
    await insertReport(transaction, { ...report, id: reportId }, files);
    await startJob(transaction, reportId);
  });
  return reportId;
}

/** Sends the stored pages again under a new job id. */
export function restartJob(database: Database, reportId: string): Promise<void> {
  return database.runTransaction((transaction) => startJob(transaction, reportId));
}

/** Replaces the pages and languages of a failed job, and sends them under a new job id. */
export function restartJobWithPages(
  database: Database,
  reportId: string,
  { files, sourceLang, targetLang }: TranslationRequest,
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    await replaceReportInput(transaction, { id: reportId, sourceLang, targetLang }, files);
    await startJob(transaction, reportId);
  });
}

export function resumeJobsWaitingForCredit(database: Database): Promise<void> {
  return database.runTransaction(async (transaction) => {
    for (const { translationId } of await listJobsWaitingForCredit(transaction)) {
      await saveJobState(transaction, translationId, { status: 'uploading' });
      await enqueueUpload(transaction, translationId);
    }
  });
}

export async function saveServerState(
  database: Database,
  job: Job,
  translation: Schemas['Translation'],
): Promise<void> {
  const { status, progressPercent, errorCode, errorDetails, result } = translation;
  if (result)
    return database.runTransaction((transaction) => saveResult(transaction, job.id, result));
  await saveJobState(database, job.translationId, {
    status,
    progressPercent,
    errorCode,
    errorPage: errorDetails?.page,
  });
}

async function pollJob(dependencies: Dependencies, job: Job): Promise<void> {
  const { api, database } = dependencies;
  try {
    const translation = await api.request('get', '/translations/{id}', {
      path: { id: job.translationId },
    });
    if (translation.status === 'refunded') await refreshAccount(dependencies);
    await saveServerState(database, job, translation);
  } catch (error) {
    if (!hasErrorCode(error, 'not_found', 'translation_deleted')) throw error;
    await saveJobState(database, job.translationId, {
      status: 'failed',
      errorCode: 'translation_deleted',
    });
  }
}

/** Reads the state of each queued or processing job, and returns how many there were. */
export async function pollRunningJobs(dependencies: Dependencies): Promise<number> {
  const jobs = await listRunningJobs(dependencies.database);
  await Promise.all(jobs.map((job) => pollJob(dependencies, job)));
  return jobs.length;
}
