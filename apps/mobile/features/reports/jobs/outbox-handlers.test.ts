import { storedConsentVersion } from '@/features/account/account.repository';
import { insertProfile } from '@/features/profiles';
import { AppError } from '@/lib/app-error';
import { listEntries } from '@/lib/outbox';
import { createApiError, createTestDependencies } from '@/test/dependencies';

import { findReport } from '../reports.repository';
import { requestTranslation } from './jobs.service';
import { REPORT_OUTBOX_HANDLERS } from './outbox-handlers';

const PAGE = { mediaType: 'image/jpeg', bytes: new Uint8Array([1]) };

async function queueTwoPages() {
  const uploadFile = jest.fn();
  const submitTranslation = jest
    .fn()
    .mockResolvedValue({ status: 'queued', progressPercent: 0, errorCode: null, result: null });
  const dependencies = await createTestDependencies({
    api: { uploadFile },
    routes: {
      'put /account/consent': () => undefined,
      'get /account': () => ({ credits: 0 }),
      'post /translations': submitTranslation,
    },
  });
  const { database } = dependencies;
  await storedConsentVersion.set(database, 1);
  const profileId = await insertProfile(database, { displayName: 'Anna' });
  const reportId = await requestTranslation(database, {
    profileId,
    sourceLang: 'de',
    targetLang: 'tr',
    files: [PAGE, PAGE],
  });
  const [entry] = await listEntries(database);
  return {
    database,
    entry,
    uploadFile,
    submitTranslation,
    attemptUpload: () =>
      REPORT_OUTBOX_HANDLERS.upload_translation(dependencies, entry, new AbortController().signal),
    getReport: () => findReport(database, reportId),
  };
}

test('resumes an interrupted upload at the file that failed', async () => {
  const { uploadFile, attemptUpload } = await queueTwoPages();
  uploadFile
    .mockResolvedValueOnce()
    .mockRejectedValueOnce(new AppError('network_unavailable', 'Simulated failure'));

  await expect(attemptUpload()).rejects.toThrow('Simulated failure');
  await attemptUpload();

  expect(uploadFile.mock.calls.map(([, fileIndex]) => fileIndex)).toEqual([0, 1, 1]);
});

test.each([
  [413, 'payload_too_large'],
  [415, 'unsupported_file_type'],
])('fails the job with the reason of a %i response', async (status, code) => {
  const { uploadFile, attemptUpload, getReport } = await queueTwoPages();
  uploadFile.mockRejectedValue(createApiError(status, code));

  await attemptUpload();

  expect(await getReport()).toMatchObject({ status: 'failed', errorCode: code });
});

test('keeps the pages when no credit is left', async () => {
  const { submitTranslation, attemptUpload, getReport } = await queueTwoPages();
  submitTranslation.mockRejectedValue(createApiError(402, 'insufficient_credits'));

  await attemptUpload();

  expect(await getReport()).toMatchObject({
    status: 'uploading',
    errorCode: 'insufficient_credits',
    fileCount: 2,
  });
});

test('queues the deletion of a job when its profile is deleted', async () => {
  const { database, entry } = await queueTwoPages();

  await database.run('DELETE FROM profiles');

  expect(await listEntries(database)).toMatchObject([
    { kind: 'delete_translation', subjectId: entry.subjectId },
  ]);
});
