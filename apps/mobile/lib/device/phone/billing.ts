import { requireNativeModule } from 'expo';
import { Platform } from 'react-native';

import { AppError } from '@/lib/app-error';

import type { Billing, ProductId, StoreProduct, StoreTransaction } from '../billing.types';

interface NativeTransaction {
  id: string;
  productId: ProductId;
  jws: string;
}

/** Implemented in modules/store-billing. */
interface StoreBillingModule {
  getProducts(productIds: ProductId[]): Promise<StoreProduct[]>;
  purchase(
    productId: ProductId,
    accountId: string,
  ): Promise<
    | { status: 'purchased'; transaction: NativeTransaction }
    | { status: 'pending' }
    | { status: 'cancelled' }
  >;
  getUnfinishedTransactions(): Promise<NativeTransaction[]>;
  finishTransaction(transactionId: string): Promise<void>;
  addListener(eventName: 'onTransaction', listener: () => void): { remove(): void };
}

/** Google Play allows purchases only through its billing library, which the app does not include. */
const unavailableBilling: Billing = {
  getProducts: () => Promise.resolve([]),
  buy: (productId) =>
    Promise.reject(
      new AppError('store_unavailable', `No store sells ${productId} on this platform`),
    ),
  restore: () => Promise.resolve([]),
  subscribe: () => () => undefined,
};

function createStoreKitBilling(storeKit: StoreBillingModule): Billing {
  function createTransaction({ id, productId, jws }: NativeTransaction): StoreTransaction {
    return {
      store: 'apple',
      productId,
      receipt: jws,
      finish: () => storeKit.finishTransaction(id),
    };
  }

  return {
    async getProducts(productIds) {
      const products = await storeKit.getProducts(productIds).catch((error: unknown) => {
        throw new AppError('store_unavailable', 'StoreKit returned no products', { cause: error });
      });
      return products.sort((first, second) => first.price - second.price);
    },
    async buy(productId, accountId) {
      const outcome = await storeKit.purchase(productId, accountId).catch((error: unknown) => {
        throw new AppError('purchase_refused', `StoreKit refused ${productId}`, { cause: error });
      });
      return outcome.status === 'purchased'
        ? { status: 'purchased', transaction: createTransaction(outcome.transaction) }
        : outcome;
    },
    restore: async () => (await storeKit.getUnfinishedTransactions()).map(createTransaction),
    subscribe(listener) {
      const subscription = storeKit.addListener('onTransaction', listener);
      return () => subscription.remove();
    },
  };
}

export function createPhoneBilling(): Billing {
  return Platform.OS === 'ios'
    ? createStoreKitBilling(requireNativeModule<StoreBillingModule>('StoreBilling'))
    : unavailableBilling;
}
