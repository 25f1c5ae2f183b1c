import type { Database } from '../../common/database.js';
import type { ShareCode } from '../../common/share-code.js';

export async function insertImportCode(
  database: Database,
  translationId: string,
  { codeHash, expiresAt }: ShareCode,
): Promise<void> {
  await database.query(
    'INSERT INTO import_codes (code_hash, translation_id, expires_at) VALUES ($1, $2, $3)',
    [codeHash, translationId, expiresAt],
  );
}

/** Returns the translation's id, or null unless the code is valid for `accountId`. */
export async function claimImportCode(
  database: Database,
  codeHash: Buffer,
  accountId: string,
): Promise<string | null> {
  const { rows } = await database.query<{ translationId: string }>(
    `UPDATE import_codes SET redeemed_by_account_id = $2
     WHERE code_hash = $1 AND expires_at > now() AND coalesce(redeemed_by_account_id, $2) = $2
     RETURNING translation_id AS "translationId"`,
    [codeHash, accountId],
  );
  return rows[0]?.translationId ?? null;
}
