import type { Database } from '../../common/database.js';
import type { ShareCode } from '../../common/share-code.js';
import type { MemberAccess } from './households.schema.js';

export interface InviteRow extends MemberAccess {
  householdId: string;
  redeemedByMemberId: string | null;
}

export async function insertInvite(
  database: Database,
  householdId: string,
  { codeHash, expiresAt }: ShareCode,
  { permissions, canEdit }: MemberAccess,
): Promise<void> {
  await database.query(
    `INSERT INTO invites (code_hash, household_id, permissions, can_edit, expires_at)
     VALUES ($1, $2, $3, $4, $5)`,
    [codeHash, householdId, permissions, canEdit, expiresAt],
  );
}

/** Locks the invite's household, and then reads the invite. Returns null when it has expired. */
export async function lockInvite(
  transaction: Database,
  codeHash: Buffer,
): Promise<InviteRow | null> {
  await transaction.query(
    `SELECT FROM households WHERE id = (SELECT household_id FROM invites WHERE code_hash = $1)
     FOR UPDATE`,
    [codeHash],
  );
  const { rows } = await transaction.query<InviteRow>(
    `SELECT household_id AS "householdId", permissions, can_edit AS "canEdit",
       redeemed_by_member_id AS "redeemedByMemberId"
     FROM invites WHERE code_hash = $1 AND expires_at > now()`,
    [codeHash],
  );
  return rows[0] ?? null;
}

export async function markInviteRedeemed(
  database: Database,
  codeHash: Buffer,
  memberId: string,
): Promise<void> {
  await database.query('UPDATE invites SET redeemed_by_member_id = $2 WHERE code_hash = $1', [
    codeHash,
    memberId,
  ]);
}

export async function deleteOpenInvites(database: Database, householdId: string): Promise<void> {
  await database.query(
    'DELETE FROM invites WHERE household_id = $1 AND redeemed_by_member_id IS NULL',
    [householdId],
  );
}
