import { queryOneRow, type Database } from '../../common/database.js';
import { CATEGORIES, type Member, type MemberAccess } from './households.schema.js';

export interface Membership extends Member {
  householdId: string;
  householdName: string;
}

export interface NewMember extends Omit<Member, 'id'> {
  householdId: string;
  accountId: string;
}

const MEMBER_COLUMNS =
  'members.id, display_name AS "displayName", role, permissions, can_edit AS "canEdit"';

export async function insertHousehold(database: Database, name: string): Promise<string> {
  const { id } = await queryOneRow<{ id: string }>(
    database,
    'INSERT INTO households (name) VALUES ($1) RETURNING id',
    [name],
  );
  return id;
}

/** Serializes the writes to the household of `accountId` until `transaction` ends. */
export async function lockHouseholdOfAccount(
  transaction: Database,
  accountId: string,
): Promise<void> {
  await transaction.query(
    `SELECT FROM households WHERE id = (SELECT household_id FROM members WHERE account_id = $1)
     FOR UPDATE`,
    [accountId],
  );
}

export async function deleteHousehold(database: Database, id: string): Promise<void> {
  await database.query('DELETE FROM households WHERE id = $1', [id]);
}

export async function findMembership(
  database: Database,
  accountId: string,
): Promise<Membership | null> {
  const { rows } = await database.query<Membership>(
    `SELECT ${MEMBER_COLUMNS}, household_id AS "householdId", households.name AS "householdName"
     FROM members JOIN households ON households.id = household_id WHERE account_id = $1`,
    [accountId],
  );
  return rows[0] ?? null;
}

export async function listMembers(database: Database, householdId: string): Promise<Member[]> {
  const { rows } = await database.query<Member>(
    `SELECT ${MEMBER_COLUMNS} FROM members WHERE household_id = $1 ORDER BY joined_at`,
    [householdId],
  );
  return rows;
}

export async function insertMember(database: Database, member: NewMember): Promise<string> {
  const { householdId, accountId, displayName, role, permissions, canEdit } = member;
  const { id } = await queryOneRow<{ id: string }>(
    database,
    `INSERT INTO members (household_id, account_id, display_name, role, permissions, can_edit)
     VALUES ($1, $2, $3, $4, $5, $6) RETURNING id`,
    [householdId, accountId, displayName, role, permissions, canEdit],
  );
  return id;
}

export async function updateMemberAccess(
  database: Database,
  id: string,
  { permissions, canEdit }: Partial<MemberAccess>,
): Promise<void> {
  await database.query(
    `UPDATE members SET permissions = coalesce($2, permissions), can_edit = coalesce($3, can_edit)
     WHERE id = $1`,
    [id, permissions, canEdit],
  );
}

export async function replaceAdmin(
  transaction: Database,
  previousAdminId: string,
  nextAdminId: string,
): Promise<void> {
  await transaction.query("UPDATE members SET role = 'member' WHERE id = $1", [previousAdminId]);
  await transaction.query(
    "UPDATE members SET role = 'admin', permissions = $2, can_edit = true WHERE id = $1",
    [nextAdminId, CATEGORIES],
  );
}

export async function deleteMember(database: Database, id: string): Promise<void> {
  await database.query('DELETE FROM members WHERE id = $1', [id]);
}

export async function markSynced(database: Database, memberId: string): Promise<void> {
  await database.query('UPDATE members SET synced_at = now() WHERE id = $1', [memberId]);
}
