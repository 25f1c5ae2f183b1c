import { insertProfile } from '@/features/profiles/profiles.repository';
import { listEntries } from '@/lib/outbox';
import { createTestDependencies } from '@/test/dependencies';
import { createTranslationResult } from '@/test/translation-result';

import { deleteReport, getReportFile, listReports } from '../reports.repository';
import { downloadTranslation, importTranslation, normalizeImportCode } from './import.service';

const PDF_BYTES = new Uint8Array(Buffer.from('%PDF-1.7'));
const TRANSLATION = {
  id: 'translation-1',
  fileCount: 1,
  result: createTranslationResult(),
  createdAt: '2027-01-08T10:00:00.000Z',
};

async function setUpPhone() {
  const dependencies = await createTestDependencies({
    routes: { 'get /import/{code}': () => TRANSLATION },
    api: { downloadFile: async () => ({ mediaType: 'application/pdf', bytes: PDF_BYTES }) },
  });
  const { database } = dependencies;
  return {
    dependencies,
    database,
    profileId: await insertProfile(database, { displayName: 'Anna' }),
  };
}

test.each(['ab12cd34', ' AB12 CD34\n', 'ab12–cd34', 'AB١٢CD۳۴'])(
  'normalizes the code %j',
  (code) => {
    expect(normalizeImportCode(code)).toBe('AB12CD34');
  },
);

test('stores one report when a code is imported twice', async () => {
  const { dependencies, database, profileId } = await setUpPhone();

  await importTranslation(dependencies, profileId, 'AB12CD34');
  await importTranslation(dependencies, profileId, 'AB12CD34');

  expect(await listReports(database, profileId)).toMatchObject([{ status: 'done' }]);
});

test("does not delete the issuer's translation with an imported report", async () => {
  const { dependencies, database, profileId } = await setUpPhone();

  await deleteReport(database, await importTranslation(dependencies, profileId, 'AB12CD34'));

  expect(await listEntries(database)).toEqual([]);
});

test('stores the files of a downloaded translation', async () => {
  const { dependencies, database, profileId } = await setUpPhone();

  const reportId = await downloadTranslation(dependencies, profileId, TRANSLATION);

  expect(await getReportFile(database, reportId, 0)).toEqual({
    mediaType: 'application/pdf',
    bytes: PDF_BYTES,
  });
});

test("deletes the server's copy with a downloaded report", async () => {
  const { dependencies, database, profileId } = await setUpPhone();

  await deleteReport(database, await downloadTranslation(dependencies, profileId, TRANSLATION));

  expect(await listEntries(database)).toMatchObject([
    { kind: 'delete_translation', subjectId: TRANSLATION.id },
  ]);
});
