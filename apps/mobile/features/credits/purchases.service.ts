import { refreshAccount } from '@/features/account';
import { ApiError, isPermanentRejection } from '@/lib/api';
import type { Dependencies } from '@/lib/dependencies';
import type { ProductId, PurchaseOutcome, StoreTransaction } from '@/lib/device';

export const CREDITS_BY_PRODUCT: Record<ProductId, number> = {
  credits_1: 1,
  credits_5: 5,
  credits_15: 15,
};

/** `unconfirmed`: the store took the payment, but the server has not confirmed the credits yet. */
export type PurchaseStatus = PurchaseOutcome['status'] | 'unconfirmed';

/** The store keeps offering a transaction until it is finished, so a failure here loses nothing. */
async function redeemTransaction(
  { api }: Dependencies,
  transaction: StoreTransaction,
): Promise<void> {
  const { store, productId, receipt } = transaction;
  try {
    await api.request('post', '/purchases', { body: { store, productId, receipt } });
  } catch (error) {
    if (!(error instanceof ApiError && error.details?.isTransactionSettled)) throw error;
  }
  await transaction.finish();
}

export async function buyPackage(
  dependencies: Dependencies,
  productId: ProductId,
): Promise<PurchaseStatus> {
  // Reaching the server first avoids a payment that could not be credited right away.
  const account = await refreshAccount(dependencies);
  const outcome = await dependencies.device.billing.buy(productId, account.id);
  if (outcome.status !== 'purchased') return outcome.status;
  try {
    await redeemTransaction(dependencies, outcome.transaction);
    await refreshAccount(dependencies);
    return 'purchased';
  } catch (error) {
    if (isPermanentRejection(error)) throw error;
    return 'unconfirmed';
  }
}

/** Resubmits each unfinished transaction, even after one fails, and reloads the balance. */
export async function restorePurchases(dependencies: Dependencies): Promise<void> {
  const transactions = await dependencies.device.billing.restore();
  const redemptions = transactions.map((transaction) =>
    redeemTransaction(dependencies, transaction),
  );
  await Promise.allSettled(redemptions);
  await refreshAccount(dependencies);
  await Promise.all(redemptions);
}
