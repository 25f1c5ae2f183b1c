import type { Database } from '../../common/database.js';

export interface AccountRow {
  id: string;
  linkedEmail: string | null;
  consentVersion: number | null;
  consentedAt: string | null;
  sessionCount: number;
  createdAt: string;
}

const SELECT_ACCOUNT = `
  SELECT id, linked_email AS "linkedEmail", consent_version AS "consentVersion",
    consented_at AS "consentedAt", created_at AS "createdAt",
    (SELECT count(*) FROM sessions WHERE account_id = accounts.id) AS "sessionCount"
  FROM accounts`;

export async function findAccount(database: Database, id: string): Promise<AccountRow | null> {
  const { rows } = await database.query<AccountRow>(`${SELECT_ACCOUNT} WHERE id = $1`, [id]);
  return rows[0] ?? null;
}

/** `NO KEY` lets other transactions insert rows that refer to the account, such as a refund. */
export async function lockAccount(transaction: Database, id: string): Promise<AccountRow | null> {
  const { rows } = await transaction.query<AccountRow>(
    `${SELECT_ACCOUNT} WHERE id = $1 FOR NO KEY UPDATE`,
    [id],
  );
  return rows[0] ?? null;
}

/** The advisory lock serializes claims to an address that no account has yet. */
export async function lockAccountByEmail(
  transaction: Database,
  email: string,
): Promise<AccountRow | null> {
  await transaction.query('SELECT pg_advisory_xact_lock(hashtext($1))', [email]);
  const { rows } = await transaction.query<AccountRow>(
    `${SELECT_ACCOUNT} WHERE linked_email = $1 FOR NO KEY UPDATE`,
    [email],
  );
  return rows[0] ?? null;
}

export async function updateLinkedEmail(
  database: Database,
  id: string,
  email: string,
): Promise<void> {
  await database.query('UPDATE accounts SET linked_email = $2 WHERE id = $1', [id, email]);
}

/** A null `version` withdraws consent. Repeating a version keeps its original time. */
export async function updateConsent(
  database: Database,
  id: string,
  version: number | null,
): Promise<void> {
  await database.query(
    `UPDATE accounts
     SET consent_version = $2::integer, consented_at = CASE WHEN $2 IS NOT NULL THEN now() END
     WHERE id = $1 AND consent_version IS DISTINCT FROM $2`,
    [id, version],
  );
}

/** Reassigns every record of `sourceId`, except its sessions, to `targetId`. */
export async function moveAccountRecords(
  transaction: Database,
  sourceId: string,
  targetId: string,
): Promise<void> {
  // Translations move before the ledger, so that a concurrent refund ends up with `targetId`.
  const statements = [
    'UPDATE translations SET account_id = $2 WHERE account_id = $1',
    'UPDATE ledger_entries SET account_id = $2 WHERE account_id = $1',
    'UPDATE members SET account_id = $2 WHERE account_id = $1',
    'UPDATE item_events SET author_account_id = $2 WHERE author_account_id = $1',
    'UPDATE import_codes SET redeemed_by_account_id = $2 WHERE redeemed_by_account_id = $1',
    `UPDATE accounts
     SET consent_version = source.consent_version, consented_at = source.consented_at
     FROM accounts AS source
     WHERE accounts.id = $2 AND source.id = $1 AND accounts.consent_version IS NULL`,
  ];
  for (const statement of statements) await transaction.query(statement, [sourceId, targetId]);
}

export async function deleteAccount(database: Database, id: string): Promise<void> {
  await database.query('DELETE FROM accounts WHERE id = $1', [id]);
}
