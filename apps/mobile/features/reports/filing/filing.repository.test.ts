import { assert, asyncProperty, string } from 'fast-check';

import { insertProfile } from '@/features/profiles/profiles.repository';
import { createTestDatabase } from '@/test/database';
import { createTranslationResult } from '@/test/translation-result';

import { deleteFolder, insertFolder, listFolders, moveFolder } from '../folders/folders.repository';
import { findReport, insertReport, saveResult } from '../reports.repository';
import {
  moveReportToFolder,
  moveReportToProfile,
  renameReport,
  saveNote,
  searchReportIds,
} from './filing.repository';

async function createLibrary() {
  const database = await createTestDatabase();
  const profileId = await insertProfile(database, { displayName: 'Anna' });
  await insertReport(database, { id: 'letter', profileId, sourceLang: 'de', targetLang: 'en' }, []);
  await saveResult(database, 'letter', createTranslationResult());
  const folderId = await insertFolder(database, profileId, 'Cardiology');
  await moveReportToFolder(database, 'letter', folderId);
  return { database, profileId, folderId };
}

describe('search', () => {
  test.each(['DISCHARGE', 'flimmern', 'unevenly', 'i48.0', 'fibrillation, letter'])(
    'finds %j in the result',
    async (query) => {
      const { database, profileId } = await createLibrary();

      expect(await searchReportIds(database, profileId, query)).toEqual(['letter']);
    },
  );

  test('finds words of the title and the note without their diacritics', async () => {
    const { database, profileId } = await createLibrary();
    await renameReport(database, 'letter', 'Dr. Müller');
    await saveNote(database, 'letter', 'Hämoglobin prüfen');

    expect(await searchReportIds(database, profileId, 'hamoglobin muller')).toEqual(['letter']);
  });

  test('requires every word', async () => {
    const { database, profileId } = await createLibrary();

    expect(await searchReportIds(database, profileId, 'letter knee')).toEqual([]);
  });

  test('omits the reports of other profiles', async () => {
    const { database } = await createLibrary();
    const otherProfileId = await insertProfile(database, { displayName: 'Ben' });

    expect(await searchReportIds(database, otherProfileId, 'letter')).toEqual([]);
  });

  test('finds any note by its own text', async () => {
    const { database, profileId } = await createLibrary();

    await assert(
      asyncProperty(string({ unit: 'grapheme' }), async (note) => {
        await saveNote(database, 'letter', note);
        expect(await searchReportIds(database, profileId, note)).toEqual(['letter']);
      }),
    );
  });
});

describe('folders', () => {
  test('counts the reports of a folder', async () => {
    const { database, profileId } = await createLibrary();

    expect(await listFolders(database, profileId)).toMatchObject([{ reportCount: 1 }]);
  });

  test('moves the reports of a deleted folder to Unsorted', async () => {
    const { database, folderId } = await createLibrary();

    await deleteFolder(database, folderId);

    expect(await findReport(database, 'letter')).toMatchObject({ folderId: null });
  });

  test('moves a folder to another index', async () => {
    const { database, profileId } = await createLibrary();
    await insertFolder(database, profileId, 'Knee');
    const id = await insertFolder(database, profileId, 'Eyes');

    await moveFolder(database, { id, profileId }, 1);

    const folders = await listFolders(database, profileId);
    expect(folders.map(({ name }) => name)).toEqual(['Cardiology', 'Eyes', 'Knee']);
  });

  test('removes a report from its folder when it moves to another profile', async () => {
    const { database } = await createLibrary();
    const profileId = await insertProfile(database, { displayName: 'Ben' });

    await moveReportToProfile(database, 'letter', profileId);

    expect(await findReport(database, 'letter')).toMatchObject({ profileId, folderId: null });
  });
});
