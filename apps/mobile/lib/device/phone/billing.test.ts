import { requireNativeModule } from 'expo';
import { Platform } from 'react-native';

import { createPhoneBilling } from './billing';

jest.mock('expo', () => ({ requireNativeModule: jest.fn() }));

const TRANSACTION = { id: '18446744073709551615', productId: 'credits_5', jws: 'signed' };

function createBilling(platform, storeKit = {}) {
  jest.replaceProperty(Platform, 'OS', platform);
  requireNativeModule.mockReturnValue(storeKit);
  return createPhoneBilling();
}

test('offers no products on Android', async () => {
  expect(await createBilling('android').getProducts(['credits_1'])).toEqual([]);
});

test("returns StoreKit's signed transaction as the receipt", async () => {
  const billing = createBilling('ios', {
    purchase: async () => ({ status: 'purchased', transaction: TRANSACTION }),
  });

  const { transaction } = await billing.buy('credits_5', 'account');

  expect(transaction).toMatchObject({ store: 'apple', productId: 'credits_5', receipt: 'signed' });
});

test('finishes a restored transaction by its id', async () => {
  const finishTransaction = jest.fn();
  const billing = createBilling('ios', {
    getUnfinishedTransactions: async () => [TRANSACTION],
    finishTransaction,
  });

  const [transaction] = await billing.restore();
  await transaction.finish();

  expect(finishTransaction).toHaveBeenCalledWith(TRANSACTION.id);
});

test('reports a StoreKit error as a refused purchase', async () => {
  const billing = createBilling('ios', { purchase: () => Promise.reject(new Error('Declined')) });

  await expect(billing.buy('credits_5', 'account')).rejects.toMatchObject({
    code: 'purchase_refused',
  });
});
