import type { Schemas } from '@/lib/api';
import { AppError } from '@/lib/app-error';
import type { Dependencies } from '@/lib/dependencies';

import { storedAccount, storedCapabilities, storedConsentVersion } from './account.repository';

export const CONSENT_VERSION = 1;

/** Reloads the balance. The first call that reaches the server creates the anonymous account. */
export async function refreshAccount({ api, database }: Dependencies): Promise<Schemas['Account']> {
  const account = await api.request('get', '/account', {});
  await storedAccount.set(database, account);
  return account;
}

export async function refreshCapabilities({ api, database }: Dependencies): Promise<void> {
  await storedCapabilities.set(database, await api.request('get', '/capabilities', {}));
}

/** Records the consent given on this phone with the server. Call before sending health data. */
export async function sendConsent({ api, database }: Dependencies): Promise<void> {
  const version = await storedConsentVersion.get(database);
  if (version === null) throw new AppError('consent_required', 'No consent version is stored');
  await api.request('put', '/account/consent', { body: { version } });
}

/** Clears the local consent first, so that no queued upload gives it to the server again. */
export async function sendConsentWithdrawal({ api, database }: Dependencies): Promise<void> {
  const version = await storedConsentVersion.get(database);
  await storedConsentVersion.set(database, null);
  try {
    await storedAccount.set(database, await api.request('delete', '/account/consent', {}));
  } catch (error) {
    await storedConsentVersion.set(database, version);
    throw error;
  }
}
