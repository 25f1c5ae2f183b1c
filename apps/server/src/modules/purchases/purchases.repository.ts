import { queryOneRow, type Database } from '../../common/database.js';
import type { StoreRefund } from './receipt-verifier.js';

export interface StoreTransaction {
  isRedeemed: boolean;
  refundedFraction: number;
}

/** Creates the row if needed, and locks it until `transaction` ends. */
export function lockStoreTransaction(
  transaction: Database,
  transactionHash: Buffer,
): Promise<StoreTransaction> {
  return queryOneRow<StoreTransaction>(
    transaction,
    `INSERT INTO store_transactions (transaction_hash) VALUES ($1)
     ON CONFLICT (transaction_hash) DO UPDATE SET is_redeemed = store_transactions.is_redeemed
     RETURNING is_redeemed AS "isRedeemed", refunded_fraction AS "refundedFraction"`,
    [transactionHash],
  );
}

export async function markRedeemed(database: Database, transactionHash: Buffer): Promise<void> {
  await database.query(
    'UPDATE store_transactions SET is_redeemed = true WHERE transaction_hash = $1',
    [transactionHash],
  );
}

/** Returns false when the same or a later notification is already recorded. */
export async function recordRefund(
  database: Database,
  transactionHash: Buffer,
  { refundedFraction, signedAt }: StoreRefund,
): Promise<boolean> {
  const { rowCount } = await database.query(
    `INSERT INTO store_transactions (transaction_hash, refunded_fraction, refund_signed_at)
     VALUES ($1, $2, $3)
     ON CONFLICT (transaction_hash) DO UPDATE SET refunded_fraction = $2, refund_signed_at = $3
     WHERE coalesce(store_transactions.refund_signed_at, '-infinity') < $3`,
    [transactionHash, refundedFraction, signedAt],
  );
  return rowCount === 1;
}
