import type { UseQueryResult } from '@tanstack/react-query';

import type { PlanEntry } from '@/features/scanning';
import { useAppMutation, useLocalQuery, type Mutation } from '@/lib/query';

import { findProducts, importLines, type ImportRequest } from './import.service';
import type { ImportLine } from './import.types';
import { toPlanLines } from './plan-lines';

export function usePlanLines(
  profileId: string,
  entries: PlanEntry[],
): UseQueryResult<ImportLine[]> {
  return useLocalQuery(['plan-lines', profileId, entries], async (database) => {
    const pzns = entries.flatMap((entry) => (entry.kind === 'medication' && entry.pzn) || []);
    return toPlanLines(entries, await findProducts(database, profileId, pzns));
  });
}

export function useImportLines(): Mutation<void, ImportRequest> {
  return useAppMutation(({ database }, request) =>
    database.runTransaction((transaction) => importLines(transaction, request, new Date())),
  );
}
