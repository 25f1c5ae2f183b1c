import { refreshAccount } from '@/features/account';
import type { Dependencies } from '@/lib/dependencies';
import type { ProductId, PurchaseOutcome, StoreTransaction } from '@/lib/device';

export const CREDITS_BY_PRODUCT: Record<ProductId, number> = {
  credits_1: 1,
  credits_5: 5,
  credits_15: 15,
};

/** The store keeps offering a transaction until it is finished, so a failure here loses nothing. */
async function redeemTransaction(
  { api }: Dependencies,
  transaction: StoreTransaction,
): Promise<void> {
  const { store, productId, receipt } = transaction;
  await api.request('post', '/purchases', { body: { store, productId, receipt } });
  await transaction.finish();
}

export async function buyPackage(
  dependencies: Dependencies,
  productId: ProductId,
): Promise<PurchaseOutcome['status']> {
  // Reaching the server first avoids a payment that could not be credited right away.
  const account = await refreshAccount(dependencies);
  const outcome = await dependencies.device.billing.buy(productId, account.id);
  if (outcome.status === 'purchased') {
    await redeemTransaction(dependencies, outcome.transaction);
    await refreshAccount(dependencies);
  }
  return outcome.status;
}

/** Resubmits unfinished transactions, reloads the balance, and returns how many there were. */
export async function restorePurchases(dependencies: Dependencies): Promise<number> {
  const transactions = await dependencies.device.billing.restore();
  for (const transaction of transactions) await redeemTransaction(dependencies, transaction);
  await refreshAccount(dependencies);
  return transactions.length;
}
