import { z } from 'zod';

import { ApiError } from '../../common/errors.js';
import { idSchema } from '../../common/schemas.js';
import {
  createAccessTokenProvider,
  GOOGLE_TIMEOUT_MS,
  type ServiceAccount,
} from './google-auth.js';
import type { PurchaseRequest } from './purchases.schema.js';
import type { ReceiptVerifier, VerifiedPurchase } from './receipt-verifier.js';

export const GOOGLE_API_URL = 'https://androidpublisher.googleapis.com/androidpublisher/v3';

export interface GoogleVerifierOptions {
  apiUrl: string;
  packageName: string;
  serviceAccount: ServiceAccount;
}

const PURCHASE_STATE = { purchased: 0, pending: 2 };
const PURCHASE_TYPE_TEST = 0;
const CONSUMPTION_STATE_CONSUMED = 1;
const INVALID_TOKEN_STATUSES = [400, 404, 410];

/** Excludes dot segments, which would change the request's path. */
const PURCHASE_TOKEN_PATTERN = /^[\w-][\w.-]*$/;

const productPurchaseSchema = z.object({
  purchaseState: z.int(),
  consumptionState: z.int(),
  quantity: z.int().positive().default(1),
  purchaseType: z.int().optional(),
  obfuscatedExternalAccountId: idSchema.nullable().catch(null),
});

/** Verifies and consumes purchase tokens through the Google Play Developer API. */
export function createGoogleVerifier(options: GoogleVerifierOptions): ReceiptVerifier {
  const getAccessToken = createAccessTokenProvider(options.serviceAccount);

  function getPurchaseUrl({ productId, receipt }: PurchaseRequest): string {
    if (!PURCHASE_TOKEN_PATTERN.test(receipt)) {
      throw new ApiError('invalid_receipt', 'receipt is not a purchase token');
    }
    const { apiUrl, packageName } = options;
    return `${apiUrl}/applications/${packageName}/purchases/products/${productId}/tokens/${receipt}`;
  }

  async function sendRequest(method: 'GET' | 'POST', url: string): Promise<Response> {
    let response: Response;
    try {
      const headers = { Authorization: `Bearer ${await getAccessToken()}` };
      const signal = AbortSignal.timeout(GOOGLE_TIMEOUT_MS);
      response = await fetch(url, { method, headers, signal });
    } catch (cause) {
      throw new ApiError('store_unavailable', 'The request to Google Play failed', { cause });
    }
    if (response.ok) return response;
    throw new ApiError(
      INVALID_TOKEN_STATUSES.includes(response.status) ? 'invalid_receipt' : 'store_unavailable',
      `Google Play answered status ${response.status}`,
    );
  }

  async function fetchPurchase(
    request: PurchaseRequest,
  ): Promise<z.infer<typeof productPurchaseSchema>> {
    const response = await sendRequest('GET', getPurchaseUrl(request));
    return productPurchaseSchema.parse(await response.json());
  }

  return {
    async verifyReceipt(request): Promise<VerifiedPurchase> {
      const purchase = await fetchPurchase(request);
      if (purchase.purchaseState === PURCHASE_STATE.pending) {
        throw new ApiError('purchase_pending', 'The purchase awaits payment');
      }
      if (purchase.purchaseState !== PURCHASE_STATE.purchased) {
        throw new ApiError('invalid_receipt', 'The purchase is cancelled');
      }
      return {
        // The token, because a purchase with a promo code has no orderId.
        transactionId: request.receipt,
        quantity: purchase.quantity,
        isSandbox: purchase.purchaseType === PURCHASE_TYPE_TEST,
        buyerAccountId: purchase.obfuscatedExternalAccountId,
      };
    },

    async consumePurchase(request): Promise<void> {
      const { consumptionState } = await fetchPurchase(request);
      if (consumptionState === CONSUMPTION_STATE_CONSUMED) return;
      await sendRequest('POST', `${getPurchaseUrl(request)}:consume`);
    },
  };
}
