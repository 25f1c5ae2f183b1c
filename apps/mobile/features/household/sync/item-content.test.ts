import { insertProfile } from '@/features/profiles';
import { insertReport, saveResult } from '@/features/reports';
import { createTestDatabase } from '@/test/database';
import { createTranslationResult } from '@/test/translation-result';

import { readItemContent } from './item-content';

test("leaves a report's private note out of its shared copy", async () => {
  const database = await createTestDatabase();
  const profileId = await insertProfile(database, { displayName: 'Anna' });
  const result = createTranslationResult();
  await insertReport(database, { id: 'report', profileId, sourceLang: 'de', targetLang: 'en' }, []);
  await saveResult(database, 'report', result);
  await database.run("UPDATE reports SET note = 'Private note'");

  const content = await readItemContent(
    database,
    { category: 'reports', recordId: 'report' },
    new Date(),
  );

  expect(content).toEqual({
    category: 'reports',
    profileId,
    profileName: 'Anna',
    payload: { title: result.title, result },
  });
});
