import { fileURLToPath } from 'node:url';

import { runMigrations as runJobQueueMigrations } from 'graphile-worker';
import { runner as runMigrations } from 'node-pg-migrate';
import pg, { type Pool, type PoolClient } from 'pg';
import type { Logger } from 'pino';

import { StartupError } from './startup.js';

/** A pool, or the client of an open transaction. */
export type Database = Pool | PoolClient;

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));
/** Any constant that all processes share. */
const MIGRATION_LOCK_ID = 1;
const STATEMENT_TIMEOUT_MS = 15_000;
const CONNECTION_TIMEOUT_MS = 10_000;

export function createPool(databaseUrl: string, logger: Logger, maxConnections: number): Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: maxConnections,
    statement_timeout: STATEMENT_TIMEOUT_MS,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    types: createTypeParsers(),
  });
  const logConnectionError = (err: Error): void => logger.error({ err }, 'Connection failed');
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));
  return pool;
}

/** Returns `timestamptz` as an ISO string and `bigint` (counts and sums) as a number. */
function createTypeParsers(): pg.TypeOverrides {
  const { INT8, TIMESTAMPTZ } = pg.types.builtins;
  const parseTimestamp = pg.types.getTypeParser(TIMESTAMPTZ);
  const typeParsers = new pg.TypeOverrides();
  typeParsers.setTypeParser(TIMESTAMPTZ, (text) => parseTimestamp(text).toISOString());
  typeParsers.setTypeParser(INT8, Number);
  return typeParsers;
}

export async function connectClient(databaseUrl: string): Promise<pg.Client> {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  try {
    await client.connect();
    return client;
  } catch (cause) {
    const { message, code } = cause as NodeJS.ErrnoException;
    throw new StartupError(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port} (${message || code}). ` +
        'Start the database server, or set DATABASE_URL to postgres://user:password@host:port/name.',
      { cause },
    );
  }
}

/** Processes that start together migrate one after another. Closing `client` releases the lock. */
export async function migrateDatabase(databaseUrl: string): Promise<void> {
  const client = await connectClient(databaseUrl);
  try {
    await client.query('SELECT pg_advisory_lock($1)', [MIGRATION_LOCK_ID]);
    await runMigrations({
      dbClient: client,
      dir: MIGRATIONS_DIRECTORY,
      direction: 'up',
      migrationsTable: 'migrations',
      noLock: true,
      log: () => {},
    });
    await runJobQueueMigrations({ connectionString: databaseUrl });
  } finally {
    await client.end();
  }
}

export async function runInTransaction<TResult>(
  pool: Pool,
  callback: (transaction: PoolClient) => Promise<TResult>,
): Promise<TResult> {
  const client = await pool.connect();
  let rollbackError: Error | undefined;
  try {
    await client.query('BEGIN');
    const result = await callback(client);
    await client.query('COMMIT');
    return result;
  } catch (error) {
    await client.query('ROLLBACK').catch((cause: Error) => (rollbackError = cause));
    throw error;
  } finally {
    // With an error, the pool discards the connection.
    client.release(rollbackError);
  }
}

/** For statements that always return one row, such as an aggregate or a plain insert. */
export async function queryOneRow<TRow extends pg.QueryResultRow>(
  database: Database,
  sql: string,
  values: unknown[] = [],
): Promise<TRow> {
  const { rows } = await database.query<TRow>(sql, values);
  if (rows[0] === undefined) throw new Error('Expected one row, received none');
  return rows[0];
}

export async function pingDatabase(database: Database): Promise<void> {
  await database.query('SELECT 1');
}
