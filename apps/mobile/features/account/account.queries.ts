import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useStore } from 'zustand';

import type { Schemas } from '@/lib/api';
import { useDependencies } from '@/lib/dependencies';
import { useAppMutation, useLocalQuery, type Mutation } from '@/lib/query';

import { sendAccountDeletions } from './account-deletion';
import { storedAccount, storedCapabilities, storedConsentVersion } from './account.repository';
import { CONSENT_VERSION, refreshAccount, refreshCapabilities } from './account.service';

const UNREACHABLE_RETRY_INTERVAL_MS = 15_000;

/** Keeps the stored account current: on mount, focus and reconnect, and until the server answers. */
export function useAccountRefresh(): UseQueryResult<Schemas['Account']> {
  const dependencies = useDependencies();
  return useQuery({
    queryKey: ['account'],
    queryFn: async () => {
      const [account] = await Promise.all([
        refreshAccount(dependencies),
        refreshCapabilities(dependencies),
      ]);
      return account;
    },
    retry: false,
    refetchInterval: ({ state }) => state.status === 'error' && UNREACHABLE_RETRY_INTERVAL_MS,
  });
}

/** `data` is `null` until the server has been reached once. */
export function useAccount(): UseQueryResult<Schemas['Account'] | null> {
  return useLocalQuery(['account'], storedAccount.get);
}

export function useCreditBalance(): number {
  return useAccount().data?.credits ?? 0;
}

export function useTranslatorType(): Schemas['TranslatorType'] | undefined {
  return useLocalQuery(['capabilities'], storedCapabilities.get).data?.translatorType;
}

export function useHasConsent(): boolean {
  return useLocalQuery(['consent-version'], storedConsentVersion.get).data === CONSENT_VERSION;
}

export function useGiveConsent(): Mutation<void> {
  return useAppMutation(({ database }) => storedConsentVersion.set(database, CONSENT_VERSION));
}

export function useIsSessionRevoked(): boolean {
  return useStore(useDependencies().api.session.state, (state) => state.isRevoked);
}

export function useSignOutOtherDevices(): Mutation<void> {
  return useAppMutation(async (dependencies) => {
    await dependencies.api.request('delete', '/auth/other-sessions', {});
    await refreshAccount(dependencies);
  });
}

/** Discards the revoked session. The next request creates an anonymous account. */
export function useStartNewAccount(): Mutation<void> {
  const queryClient = useQueryClient();
  return useAppMutation(async ({ api, database }) => {
    await storedAccount.set(database, null);
    await api.session.replaceCredentials(null);
    void queryClient.invalidateQueries();
  });
}

/** Repeats an unconfirmed deletion on start, focus and reconnect, and until the server answers. */
export function useIsAccountDeletionPending(): boolean {
  const dependencies = useDependencies();
  const { data: status } = useQuery({
    queryKey: ['account-deletion'],
    queryFn: () => sendAccountDeletions(dependencies),
    networkMode: 'always',
    refetchOnReconnect: true,
    staleTime: ({ state }) => (state.data === 'confirmed' ? Infinity : 0),
    refetchInterval: ({ state }) => state.data === 'pending' && UNREACHABLE_RETRY_INTERVAL_MS,
  });
  return status === 'pending';
}
