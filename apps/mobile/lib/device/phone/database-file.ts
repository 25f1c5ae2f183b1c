import { getRandomBytes } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';
import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import type { SqlConnection } from '@/lib/database';

import type { DatabaseFile, SecureStorage } from '../device.types';
import { createSqliteConnection } from '../sqlite-connection';

const DATABASE_NAME = 'klarblatt.db';
const KEY_NAME = 'database-key';
const KEY_BYTE_COUNT = 32;

/** expo-sqlite's default directory is `SQLite` in the document directory on both platforms. */
function hasDatabaseFile(): boolean {
  return new File(Paths.document, 'SQLite', DATABASE_NAME).exists;
}

async function getOrCreateKey(secureStorage: SecureStorage): Promise<string> {
  const storedKey = await secureStorage.getItem(KEY_NAME);
  if (storedKey !== null) return storedKey;
  if (hasDatabaseFile())
    throw new Error(`${DATABASE_NAME} exists, but the secure store has no ${KEY_NAME}`);

  const key = Array.from(getRandomBytes(KEY_BYTE_COUNT), (byte) =>
    byte.toString(16).padStart(2, '0'),
  ).join('');
  await secureStorage.setItem(KEY_NAME, key);
  return key;
}

async function openEncryptedDatabase(secureStorage: SecureStorage): Promise<SqlConnection> {
  const key = await getOrCreateKey(secureStorage);
  const sqlite = await openDatabaseAsync(DATABASE_NAME);
  try {
    // SQLCipher reports a wrong key at the first read.
    await sqlite.execAsync(`PRAGMA key = "x'${key}'"; SELECT count(*) FROM sqlite_master`);
  } catch (error) {
    await sqlite.closeAsync();
    throw error;
  }
  return createSqliteConnection(sqlite);
}

export function createPhoneDatabaseFile(secureStorage: SecureStorage): DatabaseFile {
  return {
    open: () => openEncryptedDatabase(secureStorage),
    async erase() {
      if (hasDatabaseFile()) await deleteDatabaseAsync(DATABASE_NAME);
      await secureStorage.deleteItem(KEY_NAME);
    },
  };
}
