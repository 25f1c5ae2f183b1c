import type { PurchaseRequest } from './purchases.schema.js';

export interface VerifiedPurchase {
  /** Unique within the store, across its environments. */
  transactionId: string;
  quantity: number;
  isSandbox: boolean;
  /** The account id that the app attached to the purchase, if any. */
  buyerAccountId: string | null;
}

export interface StoreRefund {
  transactionId: string;
  /** From 0 for a reversed refund to 1 for a full one. */
  refundedFraction: number;
  signedAt: Date;
}

/** One implementation per store. Methods reject with an `ApiError`. */
export interface ReceiptVerifier {
  /** Resolves only for a completed purchase of `request.productId`. */
  verifyReceipt(request: PurchaseRequest): Promise<VerifiedPurchase>;
  /** For a store that must be told of the grant. Retried until it resolves. */
  consumePurchase?(request: PurchaseRequest): Promise<void>;
  /** For a store that sends notifications. Resolves with null for one that is not about a refund. */
  verifyNotification?(signedPayload: string): Promise<StoreRefund | null>;
}
