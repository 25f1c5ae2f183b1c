import {
  hashKey,
  useQuery,
  type Query,
  type QueryClient,
  type QueryFilters,
  type QueryKey,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { Database, ReadTracker } from '@/lib/database';
import { useDependencies } from '@/lib/dependencies';

const LOCAL_QUERY_PREFIX = 'local';

/** The tracker of each query's latest read. */
const trackersByQuery = new WeakMap<object, ReadTracker>();

/**
 * Reads the phone's database. Runs offline too, and again after each change to a table that it
 * read, unless `staleTime` is `'static'`.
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
    queryFn: ({ client, queryKey }) => {
      const tracker = database.trackReads();
      const query = client.getQueryCache().get(hashKey(queryKey));
      if (query) trackersByQuery.set(query, tracker);
      return readData(tracker.database);
    },
    networkMode: 'always',
    retry: false,
  });
}

function needsReload(query: Query): boolean {
  return !query.isStatic() && (trackersByQuery.get(query)?.isStale() ?? true);
}

/** Reloads the local queries that read a table which has changed since. */
export function invalidateLocalQueries(queryClient: QueryClient): void {
  const filters: QueryFilters = {
    queryKey: [LOCAL_QUERY_PREFIX],
    predicate: needsReload,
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
