import type { Database } from '../../common/database.js';
import { ApiError } from '../../common/errors.js';
import type { Caller } from '../../common/http/route.js';
import type { Dependencies } from '../../dependencies.js';
import type { AccountRow } from '../accounts/accounts.repository.js';
import { runWithAccountLock } from '../accounts/accounts.service.js';
import * as householdsRepository from './households.repository.js';
import type { Membership } from './households.repository.js';

/** The caller, and the household that the request's path names. */
export interface HouseholdScope {
  accountId: string;
  householdId: string;
}

export function getHouseholdScope(request: {
  caller: Caller;
  params: { id: string };
}): HouseholdScope {
  return { accountId: request.caller.accountId, householdId: request.params.id };
}

/** A stranger and a removed member get the same answer as for an unknown household. */
export async function getMembership(
  database: Database,
  { accountId, householdId }: HouseholdScope,
): Promise<Membership> {
  const membership = await householdsRepository.findMembership(database, accountId);
  if (membership?.householdId !== householdId) {
    throw new ApiError('not_found', `Household ${householdId} does not exist`);
  }
  return membership;
}

/** Runs `callback` in a transaction during which the caller's permissions cannot change. */
export function runAsMember<TResult>(
  dependencies: Dependencies,
  scope: HouseholdScope,
  callback: (transaction: Database, caller: Membership, account: AccountRow) => Promise<TResult>,
): Promise<TResult> {
  return runWithAccountLock(dependencies, scope.accountId, async (transaction, account) => {
    await householdsRepository.lockHouseholdOfAccount(transaction, scope.accountId);
    return callback(transaction, await getMembership(transaction, scope), account);
  });
}

export function assertAdmin({ role }: Membership): void {
  if (role !== 'admin') throw new ApiError('permission_denied', 'The admin role is required');
}

export function createAlreadyInHouseholdError(): ApiError {
  return new ApiError('already_in_household', 'An account belongs to at most one household');
}
