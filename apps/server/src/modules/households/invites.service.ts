import type { Caller } from '../../common/http/route.js';
import { createShareCode, redeemShareCode } from '../../common/share-code.js';
import type { Dependencies } from '../../dependencies.js';
import { runWithAccountLock } from '../accounts/accounts.service.js';
import * as householdsRepository from './households.repository.js';
import type {
  Invite,
  JoinHouseholdRequest,
  JoinHouseholdResponse,
  MemberAccess,
} from './households.schema.js';
import * as invitesRepository from './invites.repository.js';
import {
  assertAdmin,
  createAlreadyInHouseholdError,
  runAsMember,
  type HouseholdScope,
} from './membership.service.js';

export function createInvite(
  dependencies: Dependencies,
  scope: HouseholdScope,
  access: MemberAccess,
): Promise<Invite> {
  return runAsMember(dependencies, scope, async (transaction, caller) => {
    assertAdmin(caller);
    const shareCode = createShareCode(dependencies);
    await invitesRepository.insertInvite(transaction, scope.householdId, shareCode, access);
    return { inviteCode: shareCode.code, expiresAt: shareCode.expiresAt };
  });
}

/** The member who redeemed a code gets the same answer again, until the code expires. */
export function joinHousehold(
  dependencies: Dependencies,
  caller: Caller,
  { inviteCode, displayName }: JoinHouseholdRequest,
): Promise<JoinHouseholdResponse> {
  const { accountId } = caller;
  return redeemShareCode(dependencies, caller, inviteCode, (codeHash) =>
    runWithAccountLock(dependencies, accountId, async (transaction) => {
      const invite = await invitesRepository.lockInvite(transaction, codeHash);
      if (!invite) return null;
      const { householdId, permissions, canEdit, redeemedByMemberId } = invite;

      const membership = await householdsRepository.findMembership(transaction, accountId);
      if (redeemedByMemberId !== null) {
        return membership?.id === redeemedByMemberId
          ? { householdId, memberId: redeemedByMemberId }
          : null;
      }
      if (membership) throw createAlreadyInHouseholdError();

      const memberId = await householdsRepository.insertMember(transaction, {
        householdId,
        accountId,
        displayName,
        role: 'member',
        permissions,
        canEdit,
      });
      await invitesRepository.markInviteRedeemed(transaction, codeHash, memberId);
      return { householdId, memberId };
    }),
  );
}
