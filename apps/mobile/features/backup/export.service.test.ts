import { AppError } from '@/lib/app-error';
import { createTestDatabase } from '@/test/database';
import { insertSampleHousehold } from '@/test/sample-records';

import { readArchive } from './archive/zip-archive';
import { createArchive, exportAllData, storedLastExportDate } from './export.service';

jest.mock('expo-crypto', () => require('@/test/crypto').nodeCrypto);

const NOW = new Date(2027, 0, 10);
const offlineApi = {
  request: () => Promise.reject(new AppError('network_unavailable', 'Offline')),
};

async function createDependencies(api = offlineApi) {
  const database = await createTestDatabase();
  await insertSampleHousehold(database);
  return { database, api, device: { files: { shareFile: jest.fn() } } };
}

test("holds the phone's pages, the account, and the pages that only the server has", async () => {
  const translations = ['job', 'remote'].map((id) => ({ id, status: 'done', fileCount: 1 }));
  const dependencies = await createDependencies({
    request: async () => ({ translations }),
    downloadFile: async () => ({ mediaType: 'image/png', bytes: Uint8Array.of(1) }),
  });

  const entries = await readArchive((await createArchive(dependencies, NOW)).bytes);

  expect([...entries.keys()].filter((path) => !path.startsWith('tables/'))).toEqual([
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

  const [{ bytes }] = dependencies.device.files.shareFile.mock.calls[0];
  expect(Buffer.from(bytes).includes('Penicillin')).toBe(false);
});

test('records no export date when sharing fails', async () => {
  const dependencies = await createDependencies();
  dependencies.device.files.shareFile.mockRejectedValue(new Error('Disk is full'));

  await expect(exportAllData(dependencies, null, NOW)).rejects.toThrow('Disk is full');

  expect(await storedLastExportDate.get(dependencies.database)).toBeNull();
});
