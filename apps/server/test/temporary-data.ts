import { randomBytes } from 'node:crypto';
import { mkdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import {
  addDefaultUser,
  createDatabaseIfMissing,
  DEFAULT_DATABASE_URL,
  dropDatabase,
  replaceDatabaseName,
} from '../dev/database.js';
import { connectClient } from '../src/common/database.js';

const SERVER_URL = addDefaultUser(process.env.DATABASE_URL || DEFAULT_DATABASE_URL);

export interface TemporaryData {
  databaseUrl: string;
  storageDirectory: string;
  deleteData(): Promise<void>;
}

export function createNameSuffix(): string {
  return randomBytes(6).toString('hex');
}

/** Creates an empty database and a storage directory of the same name. */
export async function createTemporaryData(): Promise<TemporaryData> {
  const prefix = process.env.TEST_DATA_PREFIX ?? 'klarblatt_test';
  const data = getTemporaryData(`${prefix}_${createNameSuffix()}`);
  await createDatabaseIfMissing(data.databaseUrl);
  await mkdir(data.storageDirectory, { mode: 0o700 });
  return data;
}

export async function deleteTemporaryData(prefix: string): Promise<void> {
  const client = await connectClient(replaceDatabaseName(SERVER_URL, 'postgres'));
  const { rows } = await client
    .query('SELECT datname FROM pg_database WHERE starts_with(datname, $1)', [prefix])
    .finally(() => client.end());
  await Promise.all(rows.map(({ datname }) => getTemporaryData(datname).deleteData()));
}

function getTemporaryData(name: string): TemporaryData {
  const databaseUrl = replaceDatabaseName(SERVER_URL, name);
  const storageDirectory = join(tmpdir(), name);
  return {
    databaseUrl,
    storageDirectory,
    async deleteData() {
      await dropDatabase(databaseUrl);
      await rm(storageDirectory, { recursive: true, force: true });
    },
  };
}
