import { AppError } from '@/lib/app-error';
import type { Dependencies } from '@/lib/dependencies';
import type { SecureStorage } from '@/lib/device';

/** Holds the refresh tokens of accounts whose deletion the server has not confirmed. */
const PENDING_DELETION_KEY = 'pendingAccountDeletion';

async function readPendingTokens(secureStorage: SecureStorage): Promise<string[]> {
  return JSON.parse((await secureStorage.getItem(PENDING_DELETION_KEY)) ?? '[]') as string[];
}

/** Ends the session for good, and keeps only its refresh token until the account is deleted. */
export async function scheduleAccountDeletion({ api, device }: Dependencies): Promise<void> {
  const credentials = await api.session.close();
  if (!credentials) return;
  const refreshTokens = [
    ...(await readPendingTokens(device.secureStorage)),
    credentials.refreshToken,
  ];
  await device.secureStorage.setItem(PENDING_DELETION_KEY, JSON.stringify(refreshTokens));
  await api.session.replaceCredentials(null);
}

/** Resolves with `'pending'` when a request fails. Every step can be repeated. */
export async function sendAccountDeletions({
  api,
  device: { secureStorage },
}: Dependencies): Promise<'confirmed' | 'pending'> {
  try {
    for (const refreshToken of await readPendingTokens(secureStorage)) {
      await api.deleteAccount(refreshToken);
    }
  } catch (error) {
    if (error instanceof AppError) return 'pending';
    throw error;
  }
  await secureStorage.deleteItem(PENDING_DELETION_KEY);
  return 'confirmed';
}
