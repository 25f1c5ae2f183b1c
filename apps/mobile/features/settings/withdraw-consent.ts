import { sendConsentWithdrawal } from '@/features/account';
import { deleteSharedRecord, listSharedRecords } from '@/features/sharing';
import type { Dependencies } from '@/lib/dependencies';

/** Has the server erase the account's health data. The phone keeps its records, now unshared. */
export async function withdrawConsent(dependencies: Dependencies): Promise<void> {
  await sendConsentWithdrawal(dependencies);
  await dependencies.database.runTransaction(async (transaction) => {
    for (const { itemId } of await listSharedRecords(transaction)) {
      await deleteSharedRecord(transaction, itemId);
    }
  });
}
