import { queryOneRow, type Database } from '../../common/database.js';
import type { Category } from '../households/households.schema.js';

export interface ItemKey {
  householdId: string;
  id: string;
}

export interface ItemRow extends ItemKey {
  ownerMemberId: string;
  category: Category;
  version: number;
  encryptedContent: Buffer;
}

export interface TombstoneRow extends Omit<ItemRow, 'category' | 'encryptedContent'> {
  category: null;
  encryptedContent: null;
}

export async function findItem(
  database: Database,
  { householdId, id }: ItemKey,
): Promise<ItemRow | TombstoneRow | null> {
  const { rows } = await database.query<ItemRow | TombstoneRow>(
    `SELECT household_id AS "householdId", id, owner_member_id AS "ownerMemberId", category, version,
       encrypted_content AS "encryptedContent"
     FROM shared_items WHERE household_id = $1 AND id = $2`,
    [householdId, id],
  );
  return rows[0] ?? null;
}

export async function listOwnedItemIds(database: Database, memberId: string): Promise<string[]> {
  const { rows } = await database.query<{ id: string }>(
    'SELECT id FROM shared_items WHERE owner_member_id = $1 AND category IS NOT NULL',
    [memberId],
  );
  return rows.map(({ id }) => id);
}

export async function saveItem(database: Database, item: ItemRow | TombstoneRow): Promise<void> {
  const { householdId, id, ownerMemberId, category, version, encryptedContent } = item;
  await database.query(
    `INSERT INTO shared_items
       (household_id, id, owner_member_id, category, version, encrypted_content)
     VALUES ($1, $2, $3, $4, $5, $6)
     ON CONFLICT (household_id, id) DO UPDATE
     SET category = $4, version = $5, encrypted_content = $6, updated_at = now()`,
    [householdId, id, ownerMemberId, category, version, encryptedContent],
  );
}

export async function sumOwnedBytes(database: Database, memberId: string): Promise<number> {
  const { byteCount } = await queryOneRow<{ byteCount: number }>(
    database,
    `SELECT coalesce(sum(octet_length(encrypted_content)), 0) AS "byteCount"
     FROM shared_items WHERE owner_member_id = $1`,
    [memberId],
  );
  return byteCount;
}
