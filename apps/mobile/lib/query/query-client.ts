import { MutationCache, QueryClient } from '@tanstack/react-query';

import { isPermanentRejection } from '@/lib/api';

const MAX_RETRY_COUNT = 2;

/** `onMutationError` reports each failed mutation that does not show its error inline. */
export function createQueryClient(onMutationError: (error: unknown) => void): QueryClient {
  return new QueryClient({
    mutationCache: new MutationCache({
      onError: (error, _variables, _context, mutation) => {
        if (!mutation.meta?.isErrorInline) onMutationError(error);
      },
    }),
    defaultOptions: {
      queries: {
        retry: (failureCount, error) =>
          failureCount < MAX_RETRY_COUNT && !isPermanentRejection(error),
      },
      // A mutation either writes locally or must fail visibly; it never waits for a connection.
      mutations: { networkMode: 'always' },
    },
  });
}
