import { insertProfile } from '@/features/profiles/profiles.repository';
import { createTestDatabase } from '@/test/database';

import { insertReport } from '../reports.repository';
import { assignTranslationId, findJob, requeueUnknownJobs, saveJobState } from './jobs.repository';

test.each([
  ['translation_deleted', 'queued'],
  ['damaged_file', 'failed'],
])('a job that failed as %s is %s after an account switch', async (errorCode, expectedStatus) => {
  const database = await createTestDatabase();
  const profileId = await insertProfile(database, { displayName: 'Anna' });
  await insertReport(database, { id: 'report', profileId, sourceLang: 'de', targetLang: 'tr' }, []);
  await assignTranslationId(database, 'report', 'job');
  await saveJobState(database, 'job', { status: 'failed', errorCode });

  await requeueUnknownJobs(database);

  expect((await findJob(database, 'job')).status).toBe(expectedStatus);
});
