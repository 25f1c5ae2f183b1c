import { z } from 'zod';

import { defineEndpoint } from '../../common/http/endpoint.js';

const productIdSchema = z.enum(['credits_1', 'credits_5', 'credits_15']).meta({ id: 'ProductId' });

const purchaseRequestSchema = z
  .object({
    store: z
      .string()
      .min(1)
      .max(20)
      .meta({ examples: ['apple', 'google'] }),
    productId: productIdSchema,
    receipt: z.string().min(1).max(20_000),
  })
  .meta({ id: 'PurchaseRequest' });

export type ProductId = z.infer<typeof productIdSchema>;
export type PurchaseRequest = z.infer<typeof purchaseRequestSchema>;

export const purchaseEndpoints = {
  redeemPurchase: defineEndpoint({
    operationId: 'redeemPurchase',
    method: 'post',
    path: '/purchases',
    summary: 'Verify a store receipt, grant its credits once, and return the new balance',
    body: purchaseRequestSchema,
    response: z.object({ credits: z.int() }).meta({ id: 'CreditBalance' }),
    errorCodes: [
      'invalid_receipt',
      'receipt_already_used',
      'purchase_pending',
      'quota_exceeded',
      'store_unavailable',
    ],
  }),
  receiveAppleNotification: defineEndpoint({
    operationId: 'receiveAppleNotification',
    method: 'post',
    path: '/purchases/apple-notifications',
    summary: 'Receive an App Store Server Notification, version 2',
    isPublic: true,
    body: z.object({ signedPayload: z.string().min(1) }).meta({ id: 'AppleNotification' }),
    errorCodes: ['invalid_receipt', 'store_unavailable'],
  }),
};
