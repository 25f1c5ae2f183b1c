import { queryOneRow, type Database } from '../../common/database.js';
import type { LedgerEntry } from '../accounts/accounts.schema.js';

export interface PurchaseEntry {
  accountId: string;
  amount: number;
  transactionHash: Buffer;
  store: string;
  productId: string;
  isSandbox: boolean;
}

export interface GrantedPurchase {
  accountId: string;
  grantedCredits: number;
  /** `grantedCredits` less the store refunds so far. */
  remainingCredits: number;
}

export async function getBalance(database: Database, accountId: string): Promise<number> {
  const { balance } = await queryOneRow<{ balance: number }>(
    database,
    'SELECT coalesce(sum(amount), 0) AS balance FROM ledger_entries WHERE account_id = $1',
    [accountId],
  );
  return balance;
}

export async function sumSandboxCredits(database: Database, accountId: string): Promise<number> {
  const { credits } = await queryOneRow<{ credits: number }>(
    database,
    `SELECT coalesce(sum(amount), 0) AS credits FROM ledger_entries
     WHERE account_id = $1 AND is_sandbox`,
    [accountId],
  );
  return credits;
}

export async function listEntries(database: Database, accountId: string): Promise<LedgerEntry[]> {
  const { rows } = await database.query<LedgerEntry>(
    `SELECT type, amount, translation_id AS "translationId", store, product_id AS "productId",
       created_at AS "createdAt"
     FROM ledger_entries WHERE account_id = $1 ORDER BY id`,
    [accountId],
  );
  return rows;
}

export async function findPurchase(
  database: Database,
  transactionHash: Buffer,
): Promise<GrantedPurchase | null> {
  const { rows } = await database.query<GrantedPurchase>(
    `SELECT account_id AS "accountId", amount AS "grantedCredits",
       (SELECT sum(amount) FROM ledger_entries
        WHERE account_id = purchase.account_id AND transaction_hash = $1) AS "remainingCredits"
     FROM ledger_entries AS purchase WHERE transaction_hash = $1 AND type = 'purchase'
     FOR SHARE`,
    [transactionHash],
  );
  return rows[0] ?? null;
}

export async function insertPurchase(database: Database, entry: PurchaseEntry): Promise<void> {
  const { accountId, amount, transactionHash, store, productId, isSandbox } = entry;
  await database.query(
    `INSERT INTO ledger_entries
       (account_id, type, amount, transaction_hash, store, product_id, is_sandbox)
     VALUES ($1, 'purchase', $2, $3, $4, $5, $6)`,
    [accountId, amount, transactionHash, store, productId, isSandbox],
  );
}

export async function insertTranslationEntry(
  database: Database,
  type: 'charge' | 'refund',
  accountId: string,
  translationId: string,
): Promise<void> {
  await database.query(
    'INSERT INTO ledger_entries (account_id, type, amount, translation_id) VALUES ($1, $2, $3, $4)',
    [accountId, type, type === 'charge' ? -1 : 1, translationId],
  );
}

/** A negative `amount` is a store refund; a positive one reverses it. */
export async function insertStoreAdjustment(
  database: Database,
  accountId: string,
  transactionHash: Buffer,
  amount: number,
): Promise<void> {
  await database.query(
    'INSERT INTO ledger_entries (account_id, type, amount, transaction_hash) VALUES ($1, $2, $3, $4)',
    [accountId, amount < 0 ? 'store_refund' : 'store_refund_reversal', amount, transactionHash],
  );
}
