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
