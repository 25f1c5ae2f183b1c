import type { Schemas } from '@/lib/api';

export type ProductId = Schemas['ProductId'];

export interface StoreProduct {
  id: ProductId;
  /** As the store formats it. */
  displayPrice: string;
  price: number;
  currencyCode: string;
}

export interface StoreTransaction extends Readonly<Schemas['PurchaseRequest']> {
  /** Call only after the server has granted the credits. */
  finish(): Promise<void>;
}

export type PurchaseOutcome =
  | { status: 'purchased'; transaction: StoreTransaction }
  | { status: 'pending' }
  | { status: 'cancelled' };

export interface Billing {
  /** Empty where this platform offers no purchases. */
  getProducts(productIds: ProductId[]): Promise<StoreProduct[]>;
  /** Rejects with `purchase_refused` when the store refuses the payment. */
  buy(productId: ProductId, accountId: string): Promise<PurchaseOutcome>;
  /** Returns the transactions that were paid but not finished. */
  restore(): Promise<StoreTransaction[]>;
  /** Calls `listener` when a transaction arrives outside `buy`. Returns the unsubscribe function. */
  subscribe(listener: () => void): () => void;
}
