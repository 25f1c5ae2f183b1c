import { createHash } from 'node:crypto';

import { runInTransaction, type Database } from '../../common/database.js';
import { ApiError } from '../../common/errors.js';
import { enqueueJob, type JobPayloads } from '../../common/job-queue.repository.js';
import type { Dependencies } from '../../dependencies.js';
import * as accountsRepository from '../accounts/accounts.repository.js';
import { runWithAccountLock } from '../accounts/accounts.service.js';
import * as ledgerRepository from '../credits/ledger.repository.js';
import type { PurchaseEntry } from '../credits/ledger.repository.js';
import * as purchasesRepository from './purchases.repository.js';
import type { ProductId, PurchaseRequest } from './purchases.schema.js';
import type { ReceiptVerifier } from './receipt-verifier.js';

const CREDITS_BY_PRODUCT: Record<ProductId, number> = {
  credits_1: 1,
  credits_5: 5,
  credits_15: 15,
};
const JOB_RECORD_ID = 'consume_purchase';

/** Grants the credits of a receipt once, and returns the new balance. */
export async function redeemPurchase(
  dependencies: Dependencies,
  accountId: string,
  request: PurchaseRequest,
): Promise<number> {
  const verifier = getVerifier(dependencies, request.store);
  const purchase = await verifier.verifyReceipt(request);
  const entry: PurchaseEntry = {
    accountId,
    amount: CREDITS_BY_PRODUCT[request.productId] * purchase.quantity,
    transactionHash: hashTransaction(request.store, purchase.transactionId),
    store: request.store,
    productId: request.productId,
    isSandbox: purchase.isSandbox,
  };

  return runWithAccountLock(dependencies, accountId, async (transaction) => {
    await assertNotBoughtByOtherAccount(transaction, accountId, purchase.buyerAccountId);
    const isNewGrant = await grantCredits(dependencies, transaction, entry);
    if (isNewGrant && verifier.consumePurchase) {
      const encryptedRequest = dependencies.encryption.encryptJson(request, JOB_RECORD_ID);
      await enqueueJob(transaction, 'consume_purchase', {
        encryptedRequest: encryptedRequest.toString('base64'),
      });
    }
    return ledgerRepository.getBalance(transaction, accountId);
  });
}

export async function consumePurchase(
  dependencies: Dependencies,
  { encryptedRequest }: JobPayloads['consume_purchase'],
): Promise<void> {
  const ciphertext = Buffer.from(encryptedRequest, 'base64');
  const request = dependencies.encryption.decryptJson<PurchaseRequest>(ciphertext, JOB_RECORD_ID);
  await getVerifier(dependencies, request.store).consumePurchase?.(request);
}

/** Brings the ledger to the state that the newest notification describes, in any delivery order. */
export async function applyStoreNotification(
  dependencies: Dependencies,
  store: string,
  signedPayload: string,
): Promise<void> {
  const refund = await getVerifier(dependencies, store).verifyNotification?.(signedPayload);
  if (!refund) return;
  const transactionHash = hashTransaction(store, refund.transactionId);

  await runInTransaction(dependencies.pool, async (transaction) => {
    const isNewest = await purchasesRepository.recordRefund(transaction, transactionHash, refund);
    const purchase = await ledgerRepository.findPurchase(transaction, transactionHash);
    if (!isNewest || !purchase) return;

    const { accountId, grantedCredits, remainingCredits } = purchase;
    const amount = Math.round(grantedCredits * (1 - refund.refundedFraction)) - remainingCredits;
    if (amount !== 0) {
      await ledgerRepository.insertStoreAdjustment(transaction, accountId, transactionHash, amount);
    }
  });
}

/** Returns false when the account has already redeemed the transaction. */
async function grantCredits(
  { limits }: Dependencies,
  transaction: Database,
  entry: PurchaseEntry,
): Promise<boolean> {
  const { accountId, transactionHash } = entry;
  const { isRedeemed, refundedFraction } = await purchasesRepository.lockStoreTransaction(
    transaction,
    transactionHash,
  );
  if (isRedeemed) {
    const purchase = await ledgerRepository.findPurchase(transaction, transactionHash);
    if (purchase?.accountId === accountId) return false;
    throw new ApiError('receipt_already_used', 'Another account has redeemed this receipt', {
      details: { isTransactionSettled: true },
    });
  }
  if (refundedFraction > 0)
    throw new ApiError('invalid_receipt', 'The purchase was refunded', {
      details: { isTransactionSettled: true },
    });

  if (entry.isSandbox) {
    const sandboxCredits = await ledgerRepository.sumSandboxCredits(transaction, accountId);
    if (sandboxCredits + entry.amount > limits.quotas.sandboxCreditsPerAccount) {
      throw new ApiError('quota_exceeded', 'Quota sandboxCreditsPerAccount is exceeded');
    }
  }
  await purchasesRepository.markRedeemed(transaction, transactionHash);
  await ledgerRepository.insertPurchase(transaction, entry);
  return true;
}

/** A buyer that no longer exists is no obstacle: it may have been merged into this account. */
async function assertNotBoughtByOtherAccount(
  database: Database,
  accountId: string,
  buyerAccountId: string | null,
): Promise<void> {
  if (buyerAccountId === null || buyerAccountId === accountId) return;
  if (await accountsRepository.findAccount(database, buyerAccountId)) {
    throw new ApiError('receipt_already_used', 'The receipt belongs to another account');
  }
}

function getVerifier({ receiptVerifiers }: Dependencies, store: string): ReceiptVerifier {
  const verifier = receiptVerifiers.get(store);
  if (!verifier) throw new ApiError('store_unavailable', 'store is not enabled on this server');
  return verifier;
}

function hashTransaction(store: string, transactionId: string): Buffer {
  return createHash('sha256').update(`${store}:${transactionId}`).digest();
}
