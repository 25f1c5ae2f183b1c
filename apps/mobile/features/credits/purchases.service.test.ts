import { ApiError } from '@/lib/api';
import { createApiError, createTestDependencies } from '@/test/dependencies';

import { restorePurchases } from './purchases.service';

test('redeems the other transactions when the server refuses one', async () => {
  const transactions = ['refused', 'accepted'].map((receipt) => ({ receipt, finish: jest.fn() }));
  const dependencies = await createTestDependencies({
    device: { billing: { restore: async () => transactions } },
    routes: {
      'get /account': () => ({ credits: 1 }),
      'post /purchases': ({ body }) => {
        if (body.receipt === 'refused') throw createApiError(422, 'invalid_receipt');
      },
    },
  });

  await expect(restorePurchases(dependencies)).rejects.toMatchObject({ code: 'invalid_receipt' });

  expect(transactions.map(({ finish }) => finish.mock.calls.length)).toEqual([0, 1]);
});

test('finishes a transaction that the server reports as settled', async () => {
  const transaction = { receipt: 'settled', finish: jest.fn() };
  const data = {
    code: 'receipt_already_used',
    message: 'Redeemed',
    details: { isTransactionSettled: true },
  };
  const dependencies = await createTestDependencies({
    device: { billing: { restore: async () => [transaction] } },
    routes: {
      'get /account': () => ({ credits: 0 }),
      'post /purchases': () => Promise.reject(new ApiError({ status: 409, data })),
    },
  });

  await restorePurchases(dependencies);

  expect(transaction.finish).toHaveBeenCalled();
});
