import type { Database } from '../../common/database.js';
import { ApiError } from '../../common/errors.js';
import type { Dependencies } from '../../dependencies.js';
import { runWithAccountLock } from '../accounts/accounts.service.js';
import * as householdsRepository from './households.repository.js';
import {
  CATEGORIES,
  type CreateHouseholdRequest,
  type Household,
  type Member,
  type MemberAccess,
} from './households.schema.js';
import * as invitesRepository from './invites.repository.js';
import {
  assertAdmin,
  createAlreadyInHouseholdError,
  runAsMember,
  type HouseholdScope,
} from './membership.service.js';

export async function findHousehold(
  database: Database,
  accountId: string,
): Promise<Household | null> {
  const membership = await householdsRepository.findMembership(database, accountId);
  if (!membership) return null;
  const { id, householdId, householdName, role, permissions, canEdit } = membership;
  const members = await householdsRepository.listMembers(database, householdId);
  return {
    id: householdId,
    name: householdName,
    memberId: id,
    role,
    permissions,
    canEdit,
    members,
  };
}

export async function getHousehold(database: Database, accountId: string): Promise<Household> {
  const household = await findHousehold(database, accountId);
  if (!household) throw new ApiError('not_found', 'The account belongs to no household');
  return household;
}

/** A repeat with the same name returns the existing household. */
export function createHousehold(
  dependencies: Dependencies,
  accountId: string,
  { name, displayName }: CreateHouseholdRequest,
): Promise<Household> {
  return runWithAccountLock(dependencies, accountId, async (transaction) => {
    const existing = await findHousehold(transaction, accountId);
    if (existing?.role === 'admin' && existing.name === name) return existing;
    if (existing) throw createAlreadyInHouseholdError();

    await householdsRepository.insertMember(transaction, {
      householdId: await householdsRepository.insertHousehold(transaction, name),
      accountId,
      displayName,
      role: 'admin',
      permissions: [...CATEGORIES],
      canEdit: true,
    });
    return getHousehold(transaction, accountId);
  });
}

export function updateMember(
  dependencies: Dependencies,
  scope: HouseholdScope,
  memberId: string,
  access: Partial<MemberAccess>,
): Promise<Household> {
  return runAsMember(dependencies, scope, async (transaction, caller) => {
    assertAdmin(caller);
    const member = await getMember(transaction, scope.householdId, memberId);
    if (member.role === 'admin') {
      throw new ApiError('permission_denied', "The admin's permissions cannot be changed");
    }
    await householdsRepository.updateMemberAccess(transaction, memberId, access);
    return getHousehold(transaction, scope.accountId);
  });
}

/** An admin may leave only as the last member, which deletes the household. */
export function removeMember(
  dependencies: Dependencies,
  scope: HouseholdScope,
  memberId: string,
): Promise<void> {
  return runAsMember(dependencies, scope, async (transaction, caller) => {
    if (memberId !== caller.id) assertAdmin(caller);
    const member = await getMember(transaction, scope.householdId, memberId);
    if (member.role === 'member') return householdsRepository.deleteMember(transaction, memberId);

    const members = await householdsRepository.listMembers(transaction, scope.householdId);
    if (members.length > 1) {
      throw new ApiError('admin_handover_required', 'The household has other members');
    }
    await householdsRepository.deleteHousehold(transaction, scope.householdId);
  });
}

/** The previous admin keeps every permission as a member. Their open invites are revoked. */
export function transferAdminRole(
  dependencies: Dependencies,
  scope: HouseholdScope,
  memberId: string,
): Promise<Household> {
  return runAsMember(dependencies, scope, async (transaction, caller) => {
    const member = await getMember(transaction, scope.householdId, memberId);
    if (member.role !== 'admin') {
      assertAdmin(caller);
      await householdsRepository.replaceAdmin(transaction, caller.id, memberId);
      await invitesRepository.deleteOpenInvites(transaction, scope.householdId);
    }
    return getHousehold(transaction, scope.accountId);
  });
}

/** An admin's household is dissolved: promoting a member would grant access that nobody gave. */
export async function leaveHouseholdForDeletion(
  transaction: Database,
  accountId: string,
): Promise<void> {
  await householdsRepository.lockHouseholdOfAccount(transaction, accountId);
  const membership = await householdsRepository.findMembership(transaction, accountId);
  if (membership?.role === 'admin') {
    await householdsRepository.deleteHousehold(transaction, membership.householdId);
  } else if (membership) {
    await householdsRepository.deleteMember(transaction, membership.id);
  }
}

async function getMember(database: Database, householdId: string, id: string): Promise<Member> {
  const members = await householdsRepository.listMembers(database, householdId);
  const member = members.find((candidate) => candidate.id === id);
  if (!member) throw new ApiError('not_found', `Member ${id} does not exist`);
  return member;
}
