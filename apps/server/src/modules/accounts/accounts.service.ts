import { runInTransaction, type Database } from '../../common/database.js';
import { ApiError } from '../../common/errors.js';
import type { Dependencies } from '../../dependencies.js';
import * as ledgerRepository from '../credits/ledger.repository.js';
import * as accountsRepository from './accounts.repository.js';
import type { AccountRow } from './accounts.repository.js';
import { CURRENT_CONSENT_VERSION, type Account } from './accounts.schema.js';

export async function getAccount({ pool }: Dependencies, accountId: string): Promise<Account> {
  const account = requireAccount(await accountsRepository.findAccount(pool, accountId));
  const credits = await ledgerRepository.getBalance(pool, accountId);
  return { ...account, credits, isAnonymous: account.linkedEmail === null };
}

export async function grantConsent(
  dependencies: Dependencies,
  accountId: string,
  version: number,
): Promise<Account> {
  await accountsRepository.updateConsent(dependencies.pool, accountId, version);
  return getAccount(dependencies, accountId);
}

/**
 * Runs `callback` in a transaction that excludes the account's other writes, so that a check of
 * its balance, consent or quotas holds until the commit. Take this lock before any other.
 */
export function runWithAccountLock<TResult>(
  { pool }: Dependencies,
  accountId: string,
  callback: (transaction: Database, account: AccountRow) => Promise<TResult>,
): Promise<TResult> {
  return runInTransaction(pool, async (transaction) => {
    const account = requireAccount(await accountsRepository.lockAccount(transaction, accountId));
    return callback(transaction, account);
  });
}

export function assertConsent({ consentVersion }: Pick<Account, 'consentVersion'>): void {
  if (consentVersion !== CURRENT_CONSENT_VERSION) {
    throw new ApiError(
      'consent_required',
      `Consent version ${CURRENT_CONSENT_VERSION} is required`,
    );
  }
}

function requireAccount(account: AccountRow | null): AccountRow {
  if (!account) throw new ApiError('unauthorized', 'The account was deleted or merged');
  return account;
}
