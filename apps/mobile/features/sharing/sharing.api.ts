import { sendConsent } from '@/features/account';
import type { ApiClient, Schemas } from '@/lib/api';
import { hasErrorCode } from '@/lib/app-error';
import type { Dependencies } from '@/lib/dependencies';

import { listSharedRecords, type SharedRecord } from './shared-records.repository';
import type { Household, SharedItem } from './sharing.types';

export interface HouseholdState {
  accountId: string;
  household: Household | null;
  items: SharedItem[];
  /** The local links as they were before the request, to compare `items` with. */
  priorRecords: SharedRecord[];
}

/** Resolves with `null` when the account belongs to no household. */
export async function fetchHousehold(api: ApiClient): Promise<Household | null> {
  try {
    return await api.request('get', '/households', {});
  } catch (error) {
    if (hasErrorCode(error, 'not_found')) return null;
    throw error;
  }
}

export async function fetchHouseholdState({
  api,
  database,
}: Dependencies): Promise<HouseholdState> {
  const priorRecords = await listSharedRecords(database);
  const { accountId } = await api.session.getCredentials();
  const household = await fetchHousehold(api);
  if (!household) return { accountId, household, items: [], priorRecords };
  const { items } = await api.request('get', '/households/{id}/items', {
    path: { id: household.id },
  });
  return { accountId, household, items, priorRecords };
}

export async function appendItemEvent(
  dependencies: Dependencies,
  path: { id: string; itemId: string; eventId: string },
  event: Schemas['ItemEventContent'],
): Promise<void> {
  await sendConsent(dependencies);
  await dependencies.api.request('put', '/households/{id}/items/{itemId}/events/{eventId}', {
    path,
    body: event,
  });
}
