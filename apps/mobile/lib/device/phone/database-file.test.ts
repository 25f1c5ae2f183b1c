import { File } from 'expo-file-system';
import { openDatabaseAsync } from 'expo-sqlite';

import { createMemorySecureStorage } from '@/test/secure-storage';

import { createPhoneDatabaseFile } from './database-file';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({ File: jest.fn(), Paths: {} }));

function setUpDatabaseFile({ exists }) {
  const sqlite = { execAsync: jest.fn(), closeAsync: jest.fn() };
  const secureStorage = createMemorySecureStorage();
  File.mockImplementation(() => ({ exists }));
  openDatabaseAsync.mockResolvedValue(sqlite);
  return { sqlite, secureStorage, databaseFile: createPhoneDatabaseFile(secureStorage) };
}

test('encrypts a new database with the key in the secure store', async () => {
  const { sqlite, secureStorage, databaseFile } = setUpDatabaseFile({ exists: false });

  await databaseFile.open();

  const key = await secureStorage.getItem('database-key');
  expect(key).toMatch(/^[0-9a-f]{64}$/);
  expect(sqlite.execAsync).toHaveBeenCalledWith(
    expect.stringContaining(`PRAGMA key = "x'${key}'"`),
  );
});

test('creates no new key for an existing database', async () => {
  const { secureStorage, databaseFile } = setUpDatabaseFile({ exists: true });

  await expect(databaseFile.open()).rejects.toThrow('the secure store has no database-key');
  expect(await secureStorage.getItem('database-key')).toBeNull();
});

test('closes a database that its key does not decrypt', async () => {
  const { sqlite, databaseFile } = setUpDatabaseFile({ exists: false });
  sqlite.execAsync.mockRejectedValue(new Error('file is not a database'));

  await expect(databaseFile.open()).rejects.toThrow('file is not a database');
  expect(sqlite.closeAsync).toHaveBeenCalled();
});
