import { focusManager, onlineManager, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { HOUSEHOLD_QUERY_KEY, useHouseholdState, type HouseholdState } from '@/features/sharing';
import { useAppMutation } from '@/lib/query';
import { selectSharedProfile } from '@/store/shared-profile';

import { confirmSync } from './confirm-sync';
import { storeHouseholdState } from './store-household-state';

/** Drops other members' items offline and in the background, where a removal could go unnoticed. */
function useItemEviction(): void {
  const queryClient = useQueryClient();
  useEffect(() => {
    function evictItems(isActive: boolean): void {
      if (isActive) return;
      queryClient.setQueryData<HouseholdState>(
        HOUSEHOLD_QUERY_KEY,
        (state) => state && { ...state, items: [], priorRecords: [] },
        { updatedAt: 0 },
      );
    }
    const unsubscribeFromFocus = focusManager.subscribe(evictItems);
    const unsubscribeFromOnline = onlineManager.subscribe(evictItems);
    return () => {
      unsubscribeFromFocus();
      unsubscribeFromOnline();
    };
  }, [queryClient]);
}

export function useHouseholdSync(): void {
  const { data: state, dataUpdatedAt } = useHouseholdState();
  // A failed confirmation only leaves members with the earlier time, until the next refresh.
  const { mutate: sendConfirmation } = useAppMutation(confirmSync, { isErrorInline: true });
  const { mutate: storeState } = useAppMutation(({ database }, input: HouseholdState) =>
    storeHouseholdState(database, input),
  );
  useItemEviction();
  useEffect(() => {
    if (!state) return;
    storeState(state);
    if (state.household === null) selectSharedProfile(null);
  }, [state, storeState]);
  useEffect(() => {
    if (state && dataUpdatedAt > 0) sendConfirmation(state);
  }, [state, dataUpdatedAt, sendConfirmation]);
}
