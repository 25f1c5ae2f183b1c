import { createApiClient, type ApiClient, type Schemas } from '@/lib/api';
import type { Dependencies } from '@/lib/dependencies';
import type { SecureStorage } from '@/lib/device';

import { storedAccount } from '../account.repository';

function createTransientStorage(): SecureStorage {
  const items = new Map<string, string>();
  return {
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    deleteItem: async (key) => void items.delete(key),
  };
}

/**
 * A revoked phone signs in through a temporary account. Its own session stays revoked until then,
 * so that queued deletions and shared records never reach that account.
 */
export function selectSignInClient({ api, device }: Dependencies): ApiClient {
  if (!api.session.state.getState().isRevoked) return api;
  return createApiClient({ ...device, secureStorage: createTransientStorage() });
}

/** Links the address or signs in to its account. Returns whether this phone changed its account. */
export async function verifyEmailCode(
  { api, database }: Dependencies,
  signInClient: ApiClient,
  request: Schemas['EmailVerifyRequest'],
): Promise<{ isExistingAccount: boolean }> {
  const account = await signInClient.request('post', '/auth/email/verify', { body: request });
  const credentials = await signInClient.session.getCredentials();
  await api.session.replaceCredentials({ ...credentials, accountId: account.id });
  await storedAccount.set(database, account);
  return { isExistingAccount: account.id !== credentials.accountId };
}
