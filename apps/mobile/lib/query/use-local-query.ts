import {
  useQuery,
  type QueryClient,
  type QueryFilters,
  type QueryKey,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { Database } from '@/lib/database';
import { useDependencies } from '@/lib/dependencies';

const LOCAL_QUERY_PREFIX = 'local';

/**
 * Reads the phone's database. Runs offline too, and again after every change to the database,
 * unless `staleTime` is `'static'`.
 */
export function useLocalQuery<Data>(
  key: QueryKey,
  readData: (database: Database) => Promise<Data>,
  options?: Pick<
    UseQueryOptions<Data>,
    'enabled' | 'placeholderData' | 'gcTime' | 'staleTime' | 'subscribed'
  >,
): UseQueryResult<Data> {
  const { database } = useDependencies();
  return useQuery({
    staleTime: Infinity,
    ...options,
    queryKey: [LOCAL_QUERY_PREFIX, ...key],
    queryFn: () => readData(database),
    networkMode: 'always',
    retry: false,
  });
}

export function invalidateLocalQueries(queryClient: QueryClient): void {
  const filters: QueryFilters = {
    queryKey: [LOCAL_QUERY_PREFIX],
    predicate: (query) => !query.isStatic(),
  };
  // Invalidation alone keeps a query's first read, which may predate the change.
  void queryClient.cancelQueries(filters);
  void queryClient.invalidateQueries(filters);
}

/** Resolves when the reads that the last change started have finished. */
export function waitForLocalQueries(queryClient: QueryClient): Promise<void> {
  return queryClient.refetchQueries(
    { queryKey: [LOCAL_QUERY_PREFIX], fetchStatus: 'fetching' },
    { cancelRefetch: false },
  );
}
