import type { Database } from '../../common/database.js';
import type { LanguageCode } from '../../pipeline/languages.js';

export interface EmailChallenge {
  sessionId: string;
  email: string;
  language: LanguageCode;
  codeHash: Buffer;
}

/** A session has one challenge; a new one replaces it. */
export async function saveChallenge(
  database: Database,
  { sessionId, email, language, codeHash }: EmailChallenge,
  lifetimeMinutes: number,
): Promise<void> {
  await database.query(
    `INSERT INTO email_challenges (session_id, email, language, code_hash, expires_at)
     VALUES ($1, $2, $3, $4, now() + make_interval(mins => $5))
     ON CONFLICT (session_id) DO UPDATE
     SET email = $2, language = $3, code_hash = $4, expires_at = excluded.expires_at,
       failure_count = 0`,
    [sessionId, email, language, codeHash, lifetimeMinutes],
  );
}

/**
 * Checks `codeHash` and counts a wrong one in the same statement, so that parallel guesses cannot
 * exceed `maxFailureCount`. Returns the challenge's language, or null unless the code is right.
 */
export async function checkChallenge(
  database: Database,
  { sessionId, email, codeHash }: Omit<EmailChallenge, 'language'>,
  maxFailureCount: number,
): Promise<LanguageCode | null> {
  const { rows } = await database.query<{ language: LanguageCode; isMatch: boolean }>(
    `UPDATE email_challenges SET failure_count = failure_count + (code_hash <> $3)::integer
     WHERE session_id = $1 AND email = $2 AND expires_at > now() AND failure_count < $4
     RETURNING language, code_hash = $3 AS "isMatch"`,
    [sessionId, email, codeHash, maxFailureCount],
  );
  return rows[0]?.isMatch ? rows[0].language : null;
}

export async function hasChallenge(
  database: Database,
  sessionId: string,
  email: string,
): Promise<boolean> {
  const { rowCount } = await database.query(
    'SELECT FROM email_challenges WHERE session_id = $1 AND email = $2',
    [sessionId, email],
  );
  return rowCount === 1;
}

export async function deleteChallenge(database: Database, sessionId: string): Promise<void> {
  await database.query('DELETE FROM email_challenges WHERE session_id = $1', [sessionId]);
}
