import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import { AppError } from '@/lib/app-error';
import type { Billing, ProductId, StoreTransaction } from '@/lib/device';

const UNFINISHED_PURCHASES_KEY = 'dev.unfinishedPurchases';
/** Set to `cancelled`, `pending` or `refused` to try that outcome. */
const NEXT_OUTCOME_KEY = 'dev.purchaseOutcome';

const PRICES: Record<ProductId, number> = { credits_1: 3.99, credits_5: 14.99, credits_15: 34.99 };

interface Purchase {
  transactionId: string;
  productId: ProductId;
}

async function readPurchases(): Promise<Purchase[]> {
  return JSON.parse((await AsyncStorage.getItem(UNFINISHED_PURCHASES_KEY)) ?? '[]') as Purchase[];
}

function writePurchases(purchases: Purchase[]): Promise<void> {
  return AsyncStorage.setItem(UNFINISHED_PURCHASES_KEY, JSON.stringify(purchases));
}

function createTransaction({ transactionId, productId }: Purchase): StoreTransaction {
  return {
    store: 'dev',
    productId,
    receipt: transactionId,
    finish: async () =>
      writePurchases(
        (await readPurchases()).filter((purchase) => purchase.transactionId !== transactionId),
      ),
  };
}

/** A store that charges nothing and, like a real one, keeps a transaction until it is finished. */
export function createFakeBilling(): Billing {
  return {
    getProducts: (productIds) =>
      Promise.resolve(
        productIds.map((id) => ({
          id,
          price: PRICES[id],
          displayPrice: `€${PRICES[id]}`,
          currencyCode: 'EUR',
        })),
      ),
    async buy(productId) {
      const outcome = await AsyncStorage.getItem(NEXT_OUTCOME_KEY);
      if (outcome === 'cancelled' || outcome === 'pending') return { status: outcome };
      if (outcome === 'refused')
        throw new AppError('purchase_refused', `The fake store refused ${productId}`);
      const purchase = { transactionId: randomUUID(), productId };
      await writePurchases([...(await readPurchases()), purchase]);
      return { status: 'purchased', transaction: createTransaction(purchase) };
    },
    subscribe: () => () => undefined,
    restore: async () => (await readPurchases()).map(createTransaction),
  };
}
