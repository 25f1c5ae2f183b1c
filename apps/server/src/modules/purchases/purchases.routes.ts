import { defineRoute } from '../../common/http/route.js';
import { purchaseEndpoints } from './purchases.schema.js';
import { applyStoreNotification, redeemPurchase } from './purchases.service.js';

export const purchaseRoutes = [
  defineRoute(purchaseEndpoints.redeemPurchase, async (dependencies, { caller, body }) => ({
    credits: await redeemPurchase(dependencies, caller.accountId, body),
  })),
  defineRoute(purchaseEndpoints.receiveAppleNotification, (dependencies, { body }) =>
    applyStoreNotification(dependencies, 'apple', body.signedPayload),
  ),
];
