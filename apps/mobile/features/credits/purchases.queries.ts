import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useDependencies } from '@/lib/dependencies';
import type { ProductId, StoreProduct } from '@/lib/device';

import { CREDITS_BY_PRODUCT, restorePurchases } from './purchases.service';

export function useProducts(): UseQueryResult<StoreProduct[]> {
  const { billing } = useDependencies().device;
  return useQuery({
    queryKey: ['products'],
    queryFn: () => billing.getProducts(Object.keys(CREDITS_BY_PRODUCT) as ProductId[]),
  });
}

/** Redeems interrupted purchases on start, focus and reconnect. */
export function usePurchaseRecovery(): void {
  const dependencies = useDependencies();
  useQuery({
    queryKey: ['purchase-recovery'],
    queryFn: () => restorePurchases(dependencies),
    notifyOnChangeProps: [],
  });
}
