import type { UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';

import {
  isMedicationCurrent,
  listMedications,
  useCurrentTime,
  type Medication,
} from '@/features/medications';
import { listProfiles } from '@/features/profiles';
import { findProduct, saveProductLabel, splitFinalStrength } from '@/features/scanning';
import {
  listPendingEvents,
  setRecordShared,
  useSharedItems,
  type SharedItem,
} from '@/features/sharing';
import type { SqlExecutor } from '@/lib/database';
import { toLocalDate } from '@/lib/dates';
import { useAppMutation, useLocalQuery, type Mutation } from '@/lib/query';

import { getExpiryStatus } from './expiry';
import {
  countPharmacyItems,
  deletePharmacyItem,
  findPharmacyItem,
  insertPharmacyItem,
  listCountableUnits,
  listPharmacyItems,
  updatePharmacyItem,
  type PharmacySummary,
} from './pharmacy.repository';
import type { PharmacyItem, PharmacyItemInput, StockEntry } from './pharmacy.types';
import { addQuantity } from './quantity';
import { getSupplyDayCount } from './stock-rules';

export interface LinkableMedication extends Medication {
  profileName: string;
  /** The item units that its doses count down. */
  countableUnits: string[];
}

async function listLinkableMedications(executor: SqlExecutor): Promise<LinkableMedication[]> {
  const linkableMedications: LinkableMedication[] = [];
  for (const { id, displayName } of await listProfiles(executor)) {
    for (const medication of await listMedications(executor, id)) {
      const countableUnits = await listCountableUnits(executor, medication);
      linkableMedications.push({ ...medication, profileName: displayName, countableUnits });
    }
  }
  return linkableMedications;
}

/** The medications of all profiles, since stock belongs to the household. */
export function useLinkableMedications(): LinkableMedication[] | undefined {
  return useLocalQuery(['linkable-medications'], listLinkableMedications).data;
}

function toSharedEntry(item: SharedItem<'pharmacy'>): StockEntry {
  const { name, unit, pzn = null, expiry = null, location = null } = item.payload;
  const quantity = listPendingEvents(item).reduce(
    (sum, event) => (event.type === 'stock_change' ? addQuantity(sum, event.quantityDelta) : sum),
    item.payload.quantity,
  );
  const { id, ownerName } = item;
  return { id, ownerName, name, unit, pzn, expiry, location, quantity, medicationId: null };
}

interface Stock {
  itemsQuery: UseQueryResult<PharmacyItem[]>;
  /** This phone's items, and those that other members shared. */
  entries: StockEntry[];
}

export function useStock(): Stock {
  const itemsQuery = useLocalQuery(['pharmacy-items'], listPharmacyItems);
  const sharedItems = useSharedItems('pharmacy');
  const entries = useMemo(
    () => [...(itemsQuery.data ?? []), ...sharedItems.map(toSharedEntry)],
    [itemsQuery.data, sharedItems],
  );
  return { itemsQuery, entries };
}

/** Returns a look-up of how long an entry lasts, which is `null` unless doses count it down. */
export function useSupplyDayCounts(now: Date): (entry: StockEntry) => number | null {
  const medications = useLinkableMedications();
  return ({ medicationId, unit, quantity }) => {
    const medication = medications?.find(({ id }) => id === medicationId);
    return medication?.countableUnits.includes(unit) &&
      isMedicationCurrent(medication, toLocalDate(now))
      ? getSupplyDayCount(quantity, medication)
      : null;
  };
}

/** Counts this phone's items, and those that other members shared. */
export function usePharmacySummary(): PharmacySummary {
  const now = useCurrentTime();
  const today = toLocalDate(now);
  const { itemCount = 0, expiredCount = 0 } =
    useLocalQuery(['pharmacy-summary', today], (database) => countPharmacyItems(database, today))
      .data ?? {};
  const sharedEntries = useSharedItems('pharmacy').map(toSharedEntry);
  const expiredEntries = sharedEntries.filter(
    ({ expiry }) => getExpiryStatus(expiry, now) === 'expired',
  );
  return {
    itemCount: itemCount + sharedEntries.length,
    expiredCount: expiredCount + expiredEntries.length,
  };
}

/** Reads the item once, for a form that stays mounted while it is saved or deleted. */
export function usePharmacyItem(itemId: string): UseQueryResult<PharmacyItem | null> {
  return useLocalQuery(
    ['pharmacy-item', itemId],
    (database) => findPharmacyItem(database, itemId),
    {
      staleTime: 'static',
      gcTime: 0,
    },
  );
}

/** Also stores the name of an unknown PZN, so that the next scan finds it. */
export function useCreatePharmacyItem(): Mutation<
  void,
  { item: PharmacyItemInput; isShared: boolean }
> {
  return useAppMutation(({ database }, { item, isShared }) =>
    database.runTransaction(async (transaction) => {
      const itemId = await insertPharmacyItem(transaction, item);
      await setRecordShared(transaction, 'pharmacy', itemId, isShared);
      if (item.pzn && !(await findProduct(transaction, item.pzn))) {
        await saveProductLabel(transaction, item.pzn, splitFinalStrength(item.name));
      }
    }),
  );
}

export function useUpdatePharmacyItem(
  itemId: string,
): Mutation<void, Parameters<typeof updatePharmacyItem>[2]> {
  return useAppMutation(({ database }, changes) => updatePharmacyItem(database, itemId, changes));
}

export function useDeletePharmacyItem(itemId: string): Mutation<void> {
  return useAppMutation(({ database }) => deletePharmacyItem(database, itemId));
}
