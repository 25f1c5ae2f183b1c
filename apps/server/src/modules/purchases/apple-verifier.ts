import { z } from 'zod';

import { ApiError } from '../../common/errors.js';
import { idSchema } from '../../common/schemas.js';
import { verifyAppleJws } from './apple-jws.js';
import type { ReceiptVerifier, StoreRefund, VerifiedPurchase } from './receipt-verifier.js';

export interface AppleVerifierOptions {
  bundleId: string;
  rootFingerprint: string;
}

/** `revocationPercentage` is in milliunits. */
const FULL_REVOCATION = 100_000;

const transactionSchema = z.object({
  transactionId: z.string(),
  bundleId: z.string(),
  productId: z.string(),
  type: z.string(),
  quantity: z.int().positive(),
  environment: z.enum(['Production', 'Sandbox']),
  signedDate: z.number(),
  appAccountToken: idSchema.nullable().catch(null),
  revocationDate: z.number().optional(),
  revocationPercentage: z.number().min(0).max(FULL_REVOCATION).default(FULL_REVOCATION),
});

const notificationSchema = z.object({
  notificationType: z.string(),
  signedDate: z.number(),
  data: z.object({ signedTransactionInfo: z.string().optional() }).optional(),
});

type AppleTransaction = z.infer<typeof transactionSchema>;

/** Verifies StoreKit 2 transactions and App Store Server Notifications without a network call. */
export function createAppleVerifier(options: AppleVerifierOptions): ReceiptVerifier {
  const { bundleId, rootFingerprint } = options;

  async function verifyTransaction(jws: string): Promise<AppleTransaction> {
    const transaction = await verifyAppleJws(jws, transactionSchema, rootFingerprint);
    if (transaction.bundleId !== bundleId || transaction.type !== 'Consumable') {
      throw new ApiError('invalid_receipt', `The transaction is not a consumable of ${bundleId}`);
    }
    return transaction;
  }

  return {
    async verifyReceipt({ receipt, productId }): Promise<VerifiedPurchase> {
      const transaction = await verifyTransaction(receipt);
      if (transaction.productId !== productId) {
        throw new ApiError('invalid_receipt', `The transaction is not for productId ${productId}`);
      }
      if (transaction.revocationDate !== undefined) {
        throw new ApiError('invalid_receipt', 'The transaction is revoked');
      }
      return {
        transactionId: getQualifiedId(transaction),
        quantity: transaction.quantity,
        isSandbox: transaction.environment === 'Sandbox',
        buyerAccountId: transaction.appAccountToken,
      };
    },

    async verifyNotification(signedPayload): Promise<StoreRefund | null> {
      const notification = await verifyAppleJws(signedPayload, notificationSchema, rootFingerprint);
      const { notificationType, signedDate, data } = notification;
      if (notificationType !== 'REFUND' && notificationType !== 'REFUND_REVERSED') return null;

      const transaction = await verifyTransaction(data?.signedTransactionInfo ?? '');
      return {
        transactionId: getQualifiedId(transaction),
        refundedFraction:
          notificationType === 'REFUND' ? transaction.revocationPercentage / FULL_REVOCATION : 0,
        signedAt: new Date(signedDate),
      };
    },
  };
}

function getQualifiedId({ environment, transactionId }: AppleTransaction): string {
  return `${environment}:${transactionId}`;
}
