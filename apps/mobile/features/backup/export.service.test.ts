import { AppError } from '@/lib/app-error';
import { createTestDatabase } from '@/test/database';
import { insertSampleHousehold } from '@/test/sample-records';

import { collectBytes, readAllEntries } from './archive/test-files';
import { createArchive, exportAllData, storedLastExportDate } from './export.service';

jest.mock('expo-crypto', () => require('@/test/crypto').nodeCrypto);

const NOW = new Date(2027, 0, 10);
const offlineApi = {
  request: () => Promise.reject(new AppError('network_unavailable', 'Offline')),
};

async function createDependencies(api = offlineApi) {
  const database = await createTestDatabase();
  await insertSampleHousehold(database);
  const appendBytes = jest.fn();
  const writeAndShareFile = jest.fn((_, writeContent) => writeContent(appendBytes));
  return { database, api, appendBytes, device: { files: { writeAndShareFile } } };
}

test("holds the phone's pages, the account, and the pages that only the server has", async () => {
  const translations = ['job', 'remote'].map((id) => ({ id, status: 'done', fileCount: 1 }));
  const dependencies = await createDependencies({
    request: async () => ({ translations }),
    downloadFile: async () => ({ mediaType: 'image/png', bytes: Uint8Array.of(1) }),
  });

  const entries = await readAllEntries(
    await collectBytes((appendBytes) => createArchive(dependencies, appendBytes, NOW)),
  );

  expect([...entries.keys()].filter((path) => !path.startsWith('tables/')).sort()).toEqual([
    'report_files/letter_0.jpg',
    'report_files/letter_1.pdf',
    'server/account.json',
    'server/remote_0.png',
  ]);
});

test('reports that an unreachable server was left out', async () => {
  expect(await exportAllData(await createDependencies(), null, NOW)).toEqual({
    hasServerData: false,
  });
});

test('shares no plain text when a password is given', async () => {
  const dependencies = await createDependencies();

  await exportAllData(dependencies, 'long password', NOW);

  const bytes = Buffer.concat(dependencies.appendBytes.mock.calls.flat());
  expect(bytes.includes('KLARBLATT')).toBe(true);
  expect(bytes.includes('Penicillin')).toBe(false);
});

test('writes each downloaded page before it requests the next', async () => {
  const page = Uint8Array.of(1);
  const writtenPageCounts = [];
  const dependencies = await createDependencies({
    request: async () => ({ translations: [{ id: 'remote', status: 'done', fileCount: 3 }] }),
    downloadFile: async () => {
      const { calls } = dependencies.appendBytes.mock;
      writtenPageCounts.push(calls.filter(([bytes]) => bytes === page).length);
      return { mediaType: 'image/png', bytes: page };
    },
  });

  await exportAllData(dependencies, null, NOW);

  expect(writtenPageCounts).toEqual([0, 1, 2]);
});

test('records no export date when sharing fails', async () => {
  const dependencies = await createDependencies();
  dependencies.device.files.writeAndShareFile.mockRejectedValue(new Error('Disk is full'));

  await expect(exportAllData(dependencies, null, NOW)).rejects.toThrow('Disk is full');

  expect(await storedLastExportDate.get(dependencies.database)).toBeNull();
});
