import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useMemo, useState } from 'react';

import type { Schemas } from '@/lib/api';
import { AppError } from '@/lib/app-error';
import { useDependencies, type Dependencies } from '@/lib/dependencies';
import { useAppMutation, useIsOnline, useLocalQuery, type Mutation } from '@/lib/query';

import { listSharedRecords, type SharedRecord } from './shared-records.repository';
import { canEditCategory } from './sharing-rules';
import { appendItemEvent, fetchHouseholdState, type HouseholdState } from './sharing.api';
import type { Category, Household, SharedItem } from './sharing.types';

export const HOUSEHOLD_QUERY_KEY = ['household'];

const REFRESH_INTERVAL_MS = 30_000;
const STALE_TIME_MS = 2_000;

/** The household and its items. They are held in memory only. */
export function useHouseholdState(): UseQueryResult<HouseholdState> {
  const dependencies = useDependencies();
  return useQuery({
    queryKey: HOUSEHOLD_QUERY_KEY,
    queryFn: () => fetchHouseholdState(dependencies),
    staleTime: STALE_TIME_MS,
    refetchInterval: ({ state }) => state.data?.household !== null && REFRESH_INTERVAL_MS,
  });
}

/** `null` without a household; `undefined` while that is unknown, as it is offline. */
export function useHousehold(): Household | null | undefined {
  return useHouseholdState().data?.household;
}

export function useCanEditCategory(category: Category): boolean {
  const household = useHousehold();
  return household ? canEditCategory(household, category) : false;
}

function useSharedRecords(): SharedRecord[] | undefined {
  return useLocalQuery(['shared-records'], listSharedRecords).data;
}

/** The ids of the records on this phone that are shared. */
export function useSharedRecordIds(): Set<string> {
  const records = useSharedRecords();
  return useMemo(() => new Set(records?.map(({ recordId }) => recordId)), [records]);
}

/** The shared items that have no record on this phone. Empty unless the last request succeeded. */
export function useSharedItems<Selected extends Category = Category>(
  category?: Selected,
): SharedItem<Selected>[] {
  const { data, isSuccess } = useHouseholdState();
  const isCurrent = useIsOnline() && isSuccess;
  const records = useSharedRecords();
  return useMemo(() => {
    if (!isCurrent || !data || !records) return [];
    const localItemIds = new Set([...records, ...data.priorRecords].map(({ itemId }) => itemId));
    return data.items.filter(
      (item): item is SharedItem<Selected> =>
        !localItemIds.has(item.id) && (category === undefined || item.category === category),
    );
  }, [isCurrent, data, records, category]);
}

/** A mutation that needs a connection and reloads the household afterwards. */
export function useHouseholdMutation<Result, Input = void>(
  perform: (dependencies: Dependencies, input: Input) => Promise<Result>,
  options?: Parameters<typeof useAppMutation>[1],
): Mutation<Result, Input> {
  const queryClient = useQueryClient();
  return useAppMutation(
    (dependencies, input) =>
      perform(dependencies, input).finally(() =>
        queryClient.invalidateQueries({ queryKey: HOUSEHOLD_QUERY_KEY }),
      ),
    options,
  );
}

/**
 * Logs a dose of, or changes the stock of, another member's item. Repeating an unconfirmed event
 * reuses its id, so a lost response cannot make it count twice.
 */
export function useAppendItemEvent(): Mutation<
  void,
  { itemId: string; event: Schemas['ItemEventContent'] }
> {
  const household = useHousehold();
  const [unconfirmedEventIds] = useState(() => new Map<string, string>());
  return useHouseholdMutation(async (dependencies, { itemId, event }) => {
    if (!household) throw new AppError('not_found', `No household holds item ${itemId}`);
    const eventKey = JSON.stringify({ itemId, ...event, loggedAt: undefined });
    const eventId = unconfirmedEventIds.get(eventKey) ?? randomUUID();
    unconfirmedEventIds.set(eventKey, eventId);
    await appendItemEvent(dependencies, { id: household.id, itemId, eventId }, event);
    unconfirmedEventIds.delete(eventKey);
  });
}
