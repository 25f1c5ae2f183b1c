import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import { isPermanentRejection } from '@/lib/api';
import { useDependencies } from '@/lib/dependencies';
import type { ProductId, StoreProduct } from '@/lib/device';
import { useAppMutation, type Mutation } from '@/lib/query';

import {
  buyPackage,
  CREDITS_BY_PRODUCT,
  restorePurchases,
  type PurchaseStatus,
} from './purchases.service';

const RECOVERY_QUERY_KEY = ['purchase-recovery'];
const RECOVERY_RETRY_INTERVAL_MS = 15_000;

export function useProducts(): UseQueryResult<StoreProduct[]> {
  const { billing } = useDependencies().device;
  return useQuery({
    queryKey: ['products'],
    queryFn: () => billing.getProducts(Object.keys(CREDITS_BY_PRODUCT) as ProductId[]),
  });
}

export function useBuyPackage(): Mutation<PurchaseStatus, ProductId> {
  const queryClient = useQueryClient();
  return useAppMutation(
    async (dependencies, productId) => {
      const status = await buyPackage(dependencies, productId);
      if (status === 'unconfirmed')
        void queryClient.invalidateQueries({ queryKey: RECOVERY_QUERY_KEY });
      return status;
    },
    { isErrorInline: true },
  );
}

/** Redeems interrupted and approved purchases on start, focus, reconnect and store update. */
export function usePurchaseRecovery(): void {
  const dependencies = useDependencies();
  const { refetch } = useQuery({
    queryKey: RECOVERY_QUERY_KEY,
    queryFn: () => restorePurchases(dependencies).then(() => null),
    refetchInterval: ({ state: { error } }) =>
      error !== null && !isPermanentRejection(error) && RECOVERY_RETRY_INTERVAL_MS,
  });
  useEffect(
    () => dependencies.device.billing.subscribe(() => void refetch()),
    [dependencies, refetch],
  );
}
