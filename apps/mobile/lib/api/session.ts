import { createStore, type StoreApi } from 'zustand';

import { AppError, hasErrorCode } from '@/lib/app-error';
import type { SecureStorage } from '@/lib/device';
import { createSerializer } from '@/lib/serializer';

import type { Schemas } from './api.types';

const CREDENTIALS_KEY = 'credentials';

export type Credentials = Schemas['Credentials'];

export interface SessionOptions {
  secureStorage: SecureStorage;
  createAccount: () => Promise<Credentials>;
  refreshCredentials: (refreshToken: string) => Promise<Credentials>;
}

export interface Session {
  /** `isRevoked` is set only when the server refuses the refresh token. */
  state: StoreApi<{ isRevoked: boolean }>;
  getStoredCredentials(): Promise<Credentials | null>;
  /** Creates the anonymous account if this phone has none yet. */
  getCredentials(): Promise<Credentials>;
  /** Signs in to the same account again, unless a concurrent request has replaced `refusedToken`. */
  renewCredentials(refusedToken: string): Promise<Credentials>;
  /** `null` signs out; the next request then creates a new account. */
  replaceCredentials(credentials: Credentials | null): Promise<void>;
  /** Rejects every later request, so that none creates an account. Returns the last credentials. */
  close(): Promise<Credentials | null>;
}

export function createSession({
  secureStorage,
  createAccount,
  refreshCredentials,
}: SessionOptions): Session {
  const state = createStore(() => ({ isRevoked: false }));
  const serialize = createSerializer();
  let isClosed = false;

  async function readCredentials(): Promise<Credentials | null> {
    const json = await secureStorage.getItem(CREDENTIALS_KEY);
    return json === null ? null : (JSON.parse(json) as Credentials);
  }

  async function writeCredentials(credentials: Credentials): Promise<Credentials> {
    await secureStorage.setItem(CREDENTIALS_KEY, JSON.stringify(credentials));
    return credentials;
  }

  async function getOrCreateCredentials(): Promise<Credentials> {
    if (isClosed) throw new Error('A request was sent after session.close()');
    return (await readCredentials()) ?? writeCredentials(await createAccount());
  }

  async function renewCredentials(refusedToken: string): Promise<Credentials> {
    const credentials = await getOrCreateCredentials();
    if (credentials.token !== refusedToken) return credentials;
    try {
      return await writeCredentials(await refreshCredentials(credentials.refreshToken));
    } catch (error) {
      if (!hasErrorCode(error, 'unauthorized')) throw error;
      state.setState({ isRevoked: true });
      throw new AppError('session_revoked', 'The server refused the refresh token', {
        cause: error,
      });
    }
  }

  async function replaceCredentials(credentials: Credentials | null): Promise<void> {
    await (credentials ? writeCredentials(credentials) : secureStorage.deleteItem(CREDENTIALS_KEY));
    state.setState({ isRevoked: false });
  }

  return {
    state,
    getStoredCredentials: readCredentials,
    getCredentials: () => serialize(getOrCreateCredentials),
    renewCredentials: (refusedToken) => serialize(() => renewCredentials(refusedToken)),
    replaceCredentials: (credentials) => serialize(() => replaceCredentials(credentials)),
    close: () => {
      isClosed = true;
      return serialize(readCredentials);
    },
  };
}
