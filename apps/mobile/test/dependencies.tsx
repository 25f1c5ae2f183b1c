import { QueryClientProvider } from '@tanstack/react-query';
import { render } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { PortalHost } from '@/components/ui';
import { ApiError } from '@/lib/api';
import { DependenciesContext } from '@/lib/dependencies';
import { createQueryClient, invalidateLocalQueries } from '@/lib/query';

import { createTestDatabase } from './database';
import { createMemorySecureStorage } from './secure-storage';

const SAFE_AREA_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, bottom: 34, left: 0, right: 0 },
};

export function createApiError(status, code) {
  return new ApiError({ status, data: { code, message: code } });
}

/** A real database, and an API that answers from `routes`, such as `{ 'get /account': () => … }`. */
export async function createTestDependencies({ routes = {}, api = {}, device = {} } = {}) {
  const request = jest.fn(async (method, path, options) => {
    const handleRequest = routes[`${method} ${path}`];
    if (!handleRequest) throw new Error(`Unexpected request: ${method} ${path}`);
    return handleRequest(options);
  });
  return {
    database: await createTestDatabase(),
    api: { request, ...api },
    device: { secureStorage: createMemorySecureStorage(), ...device },
  };
}

export function renderWithDependencies(element, dependencies) {
  const queryClient = createQueryClient(() => undefined);
  // A finite garbage collection time leaves timers that keep Jest running.
  const { queries, mutations } = queryClient.getDefaultOptions();
  queryClient.setDefaultOptions({
    queries: { ...queries, gcTime: Infinity },
    mutations: { ...mutations, gcTime: Infinity },
  });
  dependencies.database.subscribe(() => invalidateLocalQueries(queryClient));
  return render(
    <SafeAreaProvider initialMetrics={SAFE_AREA_METRICS}>
      <DependenciesContext value={dependencies}>
        <QueryClientProvider client={queryClient}>
          <PortalHost>{element}</PortalHost>
        </QueryClientProvider>
      </DependenciesContext>
    </SafeAreaProvider>,
  );
}
