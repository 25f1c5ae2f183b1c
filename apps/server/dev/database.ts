import { userInfo } from 'node:os';

import pg from 'pg';

import { connectClient } from '../src/common/database.js';

export const DEFAULT_DATABASE_URL = 'postgres://localhost:5432/klarblatt';

const UNKNOWN_DATABASE_CODE = '3D000';

/** Like psql, falls back to the operating system's user; pg itself reads only `USER`. */
export function addDefaultUser(databaseUrl: string): string {
  const url = new URL(databaseUrl);
  if (!url.username && !url.searchParams.has('user') && !process.env.PGUSER) {
    url.searchParams.set('user', userInfo().username);
  }
  return url.href;
}

export function replaceDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${name}`;
  return url.href;
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  try {
    const client = await connectClient(databaseUrl);
    await client.end();
  } catch (error) {
    const { cause } = error as Error;
    if (!(cause instanceof pg.DatabaseError && cause.code === UNKNOWN_DATABASE_CODE)) throw error;
    await runDatabaseCommand('CREATE', databaseUrl);
  }
}

export function dropDatabase(databaseUrl: string): Promise<void> {
  return runDatabaseCommand('DROP', databaseUrl, 'WITH (FORCE)');
}

async function runDatabaseCommand(
  command: 'CREATE' | 'DROP',
  databaseUrl: string,
  options = '',
): Promise<void> {
  const name = decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
  const client = await connectClient(replaceDatabaseName(databaseUrl, 'postgres'));
  try {
    await client.query(`${command} DATABASE ${pg.escapeIdentifier(name)} ${options}`);
  } finally {
    await client.end();
  }
}
