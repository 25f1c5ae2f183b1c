import { createContext, useContext } from 'react';

import type { ApiClient } from '@/lib/api';
import type { Database } from '@/lib/database';
import type { DeviceServices } from '@/lib/device';
import type { OutboxEntry } from '@/lib/outbox';

export interface Dependencies {
  device: DeviceServices;
  database: Database;
  api: ApiClient;
}

/** Handlers by message kind. A handler rejects to have its entry retried. */
export type OutboxHandlers = Record<
  string,
  (dependencies: Dependencies, entry: OutboxEntry, signal: AbortSignal) => Promise<void>
>;

export const DependenciesContext = createContext<Dependencies | null>(null);

export function useDependencies(): Dependencies {
  const dependencies = useContext(DependenciesContext);
  if (!dependencies) throw new Error('useDependencies() was called outside DependenciesContext');
  return dependencies;
}
