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

export interface VisibleItemRow extends ItemRow {
  ownerName: string;
  ownerSyncedAt: string;
  updatedAt: string;
}

const ITEM_COLUMNS = `
  item.household_id AS "householdId", item.id, owner_member_id AS "ownerMemberId", category,
  version, encrypted_content AS "encryptedContent"`;

export async function findItem(
  database: Database,
  { householdId, id }: ItemKey,
): Promise<ItemRow | TombstoneRow | null> {
  const { rows } = await database.query<ItemRow | TombstoneRow>(
    `SELECT ${ITEM_COLUMNS} FROM shared_items AS item WHERE household_id = $1 AND id = $2`,
    [householdId, id],
  );
  return rows[0] ?? null;
}

/** The member's own items, and those of the categories that the member may read. */
export async function listVisibleItems(
  database: Database,
  memberId: string,
): Promise<VisibleItemRow[]> {
  const { rows } = await database.query<VisibleItemRow>(
    `SELECT ${ITEM_COLUMNS}, owner.display_name AS "ownerName",
       owner.synced_at AS "ownerSyncedAt", updated_at AS "updatedAt"
     FROM members AS reader
     JOIN shared_items AS item ON item.household_id = reader.household_id
     JOIN members AS owner ON owner.id = owner_member_id
     WHERE reader.id = $1 AND category IS NOT NULL
       AND (owner.id = reader.id OR category = ANY(reader.permissions))
     ORDER BY updated_at, item.id`,
    [memberId],
  );
  return rows;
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
