import { consumeRateLimit } from '../../common/rate-limit.js';
import type { Dependencies } from '../../dependencies.js';
import * as ledgerRepository from '../credits/ledger.repository.js';
import { findHousehold, leaveHouseholdForDeletion } from '../households/households.service.js';
import * as eventsRepository from '../shared-items/events.repository.js';
import { listOwnItems, unshareAllItems } from '../shared-items/shared-items.service.js';
import { deleteScheduledFiles } from '../translations/files.service.js';
import { eraseAllTranslations, listTranslations } from '../translations/translations.service.js';
import * as accountsRepository from './accounts.repository.js';
import type { Account, AccountExport } from './accounts.schema.js';
import { getAccount, runWithAccountLock } from './accounts.service.js';

export async function exportAccount(
  dependencies: Dependencies,
  accountId: string,
): Promise<AccountExport> {
  await consumeRateLimit(dependencies, 'exportsPerAccount', accountId);
  return {
    formatVersion: 1,
    account: await getAccount(dependencies, accountId),
    ledgerEntries: await ledgerRepository.listEntries(dependencies.pool, accountId),
    translations: await listTranslations(dependencies, accountId),
    household: await findHousehold(dependencies.pool, accountId),
    sharedItems: await listOwnItems(dependencies, accountId),
  };
}

/** Erases the account's health data. Credits and household membership remain. */
export async function withdrawConsent(
  dependencies: Dependencies,
  accountId: string,
): Promise<Account> {
  await runWithAccountLock(dependencies, accountId, async (transaction) => {
    await eraseAllTranslations(transaction, accountId);
    await unshareAllItems(transaction, accountId);
    await accountsRepository.updateConsent(transaction, accountId, null);
  });
  await deleteScheduledFiles(dependencies);
  return getAccount(dependencies, accountId);
}

export async function deleteAccount(dependencies: Dependencies, accountId: string): Promise<void> {
  await runWithAccountLock(dependencies, accountId, async (transaction) => {
    await eraseAllTranslations(transaction, accountId);
    await leaveHouseholdForDeletion(transaction, accountId);
    await eventsRepository.anonymizeEvents(transaction, accountId);
    await accountsRepository.deleteAccount(transaction, accountId);
  });
  await deleteScheduledFiles(dependencies);
}
