import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type PropsWithChildren, type ReactElement } from 'react';

import { showToast } from '@/components/ui';
import { DependenciesContext, type Dependencies } from '@/lib/dependencies';
import { getErrorText } from '@/lib/i18n';
import { createQueryClient, invalidateLocalQueries } from '@/lib/query';

function showError(error: unknown): void {
  showToast({ text: getErrorText(error), isError: true });
}

export function AppProviders({
  dependencies,
  children,
}: PropsWithChildren<{ dependencies: Dependencies }>): ReactElement {
  const [queryClient] = useState(() => createQueryClient(showError));
  useEffect(
    () => dependencies.database.subscribe(() => invalidateLocalQueries(queryClient)),
    [dependencies, queryClient],
  );
  return (
    <DependenciesContext value={dependencies}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </DependenciesContext>
  );
}
