import type { Pool } from 'pg';

import { defineBatchedQuery } from '../../common/batched-query.repository.js';
import { queryOneRow, type Database } from '../../common/database.js';

export interface Session {
  sessionId: string;
  accountId: string;
}

const SESSION_COLUMNS = 'sessions.id AS "sessionId", sessions.account_id AS "accountId"';

export function insertAccountWithSession(
  database: Database,
  refreshTokenHash: Buffer,
): Promise<Session> {
  return queryOneRow<Session>(
    database,
    `WITH account AS (INSERT INTO accounts DEFAULT VALUES RETURNING id)
     INSERT INTO sessions (account_id, refresh_token_hash) SELECT id, $1 FROM account
     RETURNING ${SESSION_COLUMNS}`,
    [refreshTokenHash],
  );
}

export async function insertAccessToken(
  database: Database,
  sessionId: string,
  tokenHash: Buffer,
  lifetimeSeconds: number,
): Promise<void> {
  await database.query(
    `INSERT INTO access_tokens (session_id, token_hash, expires_at)
     VALUES ($1, $2, now() + make_interval(secs => $3))`,
    [sessionId, tokenHash, lifetimeSeconds],
  );
}

const selectSession = defineBatchedQuery<[tokenHash: Buffer], Session>(
  'selectSession',
  `SELECT call_number, ${SESSION_COLUMNS}
   FROM unnest($1::bytea[]) WITH ORDINALITY AS call (token_hash, call_number)
   JOIN access_tokens USING (token_hash)
   JOIN sessions ON sessions.id = session_id
   WHERE expires_at > now()`,
);

export async function findSessionByAccessToken(
  pool: Pool,
  tokenHash: Buffer,
): Promise<Session | null> {
  return (await selectSession(pool, tokenHash))[0] ?? null;
}

export async function findSessionByRefreshToken(
  database: Database,
  tokenHash: Buffer,
): Promise<Session | null> {
  const { rows } = await database.query<Session>(
    `SELECT ${SESSION_COLUMNS} FROM sessions WHERE refresh_token_hash = $1`,
    [tokenHash],
  );
  return rows[0] ?? null;
}

export async function deleteOtherSessions(database: Database, session: Session): Promise<void> {
  await database.query('DELETE FROM sessions WHERE account_id = $1 AND id <> $2', [
    session.accountId,
    session.sessionId,
  ]);
}

export async function moveSession(
  database: Database,
  sessionId: string,
  accountId: string,
): Promise<void> {
  await database.query('UPDATE sessions SET account_id = $2 WHERE id = $1', [sessionId, accountId]);
}
