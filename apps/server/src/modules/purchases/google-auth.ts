import { importPKCS8, SignJWT } from 'jose';
import { z } from 'zod';

import { ApiError } from '../../common/errors.js';

export const GOOGLE_TIMEOUT_MS = 15_000;

const SCOPE = 'https://www.googleapis.com/auth/androidpublisher';
const EXPIRY_MARGIN_SECONDS = 60;

/** The fields that we use of a service account's JSON key file. */
export const serviceAccountSchema = z.object({
  client_email: z.string(),
  private_key: z.string(),
  token_uri: z.url(),
});

const tokenResponseSchema = z.object({ access_token: z.string(), expires_in: z.number() });

export type ServiceAccount = z.infer<typeof serviceAccountSchema>;

/** Returns a function that resolves with an OAuth access token, cached until it expires. */
export function createAccessTokenProvider(serviceAccount: ServiceAccount): () => Promise<string> {
  let cachedToken = { value: '', expiresAtMs: 0 };
  return async () => {
    if (Date.now() >= cachedToken.expiresAtMs) {
      const { access_token, expires_in } = await requestAccessToken(serviceAccount);
      const lifetimeMs = (expires_in - EXPIRY_MARGIN_SECONDS) * 1000;
      cachedToken = { value: access_token, expiresAtMs: Date.now() + lifetimeMs };
    }
    return cachedToken.value;
  };
}

async function requestAccessToken(
  serviceAccount: ServiceAccount,
): Promise<z.infer<typeof tokenResponseSchema>> {
  const assertion = await new SignJWT({ scope: SCOPE })
    .setProtectedHeader({ alg: 'RS256', typ: 'JWT' })
    .setIssuer(serviceAccount.client_email)
    .setAudience(serviceAccount.token_uri)
    .setIssuedAt()
    .setExpirationTime('30 minutes')
    .sign(await importPKCS8(serviceAccount.private_key, 'RS256'));
  const response = await fetch(serviceAccount.token_uri, {
    method: 'POST',
    body: new URLSearchParams({
      grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer',
      assertion,
    }),
    signal: AbortSignal.timeout(GOOGLE_TIMEOUT_MS),
  });
  if (!response.ok) {
    throw new ApiError('store_unavailable', `Google OAuth answered status ${response.status}`);
  }
  return tokenResponseSchema.parse(await response.json());
}
