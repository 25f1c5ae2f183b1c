import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import express from 'express';
import { exportPKCS8, generateKeyPair, jwtVerify } from 'jose';

const PACKAGE_NAME = 'de.klarblatt.app';
const CLIENT_EMAIL = 'billing@example.org';
const ACCESS_TOKEN = 'access-token';
const PURCHASE_PATH = `/applications/${PACKAGE_NAME}/purchases/products/:productId/tokens/:token`;

interface FakePurchase {
  resource: Record<string, unknown>;
  readStatus: number;
  consumeFailureCount: number;
}

/** Follows the documented OAuth and `purchases.products` contracts, for the product `credits_5`. */
export async function startFakeGooglePlay() {
  const { publicKey, privateKey } = await generateKeyPair('RS256', { extractable: true });
  const purchases = new Map<string, FakePurchase>();
  const app = express();
  const httpServer = app.listen(0, '127.0.0.1');
  await once(httpServer, 'listening');
  const apiUrl = `http://127.0.0.1:${(httpServer.address() as AddressInfo).port}`;

  app.post('/token', express.urlencoded(), async ({ body }, response) => {
    const claims = { issuer: CLIENT_EMAIL, audience: `${apiUrl}/token`, maxTokenAge: 3600 };
    const { payload } = await jwtVerify(body.assertion, publicKey, claims);
    const isValid =
      body.grant_type === 'urn:ietf:params:oauth:grant-type:jwt-bearer' &&
      payload.scope === 'https://www.googleapis.com/auth/androidpublisher';
    response.status(isValid ? 200 : 400).json({ access_token: ACCESS_TOKEN, expires_in: 3600 });
  });
  app.use((request, response, next) => {
    if (request.get('authorization') === `Bearer ${ACCESS_TOKEN}`) next();
    else response.sendStatus(401);
  });
  app.get(PURCHASE_PATH, ({ params }, response) => {
    const purchase = purchases.get(String(params.token));
    if (!purchase || params.productId !== 'credits_5') response.sendStatus(400);
    else response.status(purchase.readStatus).json(purchase.resource);
  });
  app.post(`${PURCHASE_PATH}\\:consume`, ({ params }, response) => {
    const purchase = purchases.get(String(params.token))!;
    const isFailure = purchase.consumeFailureCount-- > 0;
    if (!isFailure) purchase.resource.consumptionState = 1;
    response.sendStatus(isFailure ? 503 : 204);
  });

  return {
    verifierOptions: {
      apiUrl,
      packageName: PACKAGE_NAME,
      serviceAccount: {
        client_email: CLIENT_EMAIL,
        private_key: await exportPKCS8(privateKey),
        token_uri: `${apiUrl}/token`,
      },
    },
    addPurchase(fields = {}, { readStatus = 200, consumeFailureCount = 0 } = {}) {
      const token = randomUUID();
      const resource = { purchaseState: 0, consumptionState: 0, ...fields };
      purchases.set(token, { resource, readStatus, consumeFailureCount });
      return token;
    },
    isConsumed: (token: string) => purchases.get(token)?.resource.consumptionState === 1,
    stop: () => once(httpServer.close(), 'close'),
  };
}
