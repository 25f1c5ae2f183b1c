import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Schemas } from '@/lib/api';
import { useDependencies } from '@/lib/dependencies';
import { useAppMutation, useLocalQuery, type Mutation } from '@/lib/query';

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
