import { AppError } from '@/lib/app-error';
import { listEntries } from '@/lib/outbox';
import { createTestDependencies } from '@/test/dependencies';
import { createTranslationResult } from '@/test/translation-result';

import { BACKUP_OUTBOX_HANDLERS, fetchReportGroups, queueRestore } from './restore.service';

const PDF_BYTES = Uint8Array.from(Buffer.from('%PDF-1.7'));

function createTranslation(id, profileId, status = 'done') {
  const createdAt = '2027-01-08T09:00:00.000Z';
  return { id, profileId, status, createdAt, fileCount: 1, result: createTranslationResult() };
}

async function queueAllGroups(translations, displayNames) {
  const dependencies = await createTestDependencies({
    routes: { 'get /translations': () => ({ translations }) },
    api: {
      downloadFile: jest.fn(async () => ({ mediaType: 'application/pdf', bytes: PDF_BYTES })),
    },
  });
  const { database } = dependencies;
  const groups = await fetchReportGroups(dependencies);
  await queueRestore(
    database,
    groups.map((group, index) => ({ group, profileId: null, displayName: displayNames[index] })),
  );
  const [entry] = await listEntries(database);
  return {
    downloadFile: dependencies.api.downloadFile,
    sendEntry: () =>
      BACKUP_OUTBOX_HANDLERS.restore_reports(dependencies, entry, new AbortController().signal),
    listOwners: () =>
      database.getAll('SELECT id, profile_id AS profileId FROM reports ORDER BY id'),
  };
}

test("restores each person's finished translations under their former profile id", async () => {
  const { sendEntry, listOwners } = await queueAllGroups(
    [
      createTranslation('a', 'anna'),
      createTranslation('b', 'omar'),
      createTranslation('c', 'anna', 'refunded'),
    ],
    ['Anna', 'Omar'],
  );

  await sendEntry();

  expect(await listOwners()).toEqual([
    { id: 'a', profileId: 'anna' },
    { id: 'b', profileId: 'omar' },
  ]);
});

test('puts two groups with the same name in one profile', async () => {
  const { sendEntry, listOwners } = await queueAllGroups(
    [createTranslation('a', 'anna'), createTranslation('b', null)],
    ['Anna', 'Anna'],
  );

  await sendEntry();

  expect(await listOwners()).toMatchObject([{ profileId: 'anna' }, { profileId: 'anna' }]);
});

test('resumes after a lost connection without downloading a report twice', async () => {
  const { sendEntry, downloadFile } = await queueAllGroups(
    [createTranslation('a', 'anna'), createTranslation('b', 'anna')],
    ['Anna'],
  );
  downloadFile
    .mockResolvedValueOnce({ mediaType: 'application/pdf', bytes: PDF_BYTES })
    .mockRejectedValueOnce(new AppError('network_unavailable', 'Offline'));
  await expect(sendEntry()).rejects.toMatchObject({ code: 'network_unavailable' });

  await sendEntry();

  expect(downloadFile.mock.calls.map(([translationId]) => translationId)).toEqual(['a', 'b', 'b']);
});
