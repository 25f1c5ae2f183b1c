import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';

import { setRecordShared, useSharedItems } from '@/features/sharing';
import { useAppMutation, useLocalQuery, type Mutation } from '@/lib/query';

import type { DatedReading, LabValue } from './lab.types';
import {
  deleteLabValue,
  findLabValue,
  insertLabValue,
  listLatestLabValues,
  listPossibleDuplicates,
  listSeriesValues,
  updateLabValue,
  type NewLabValue,
} from './labs.repository';
import { getSeriesKey } from './series';

/** The latest value of each series of a profile, newest first. */
export function useLatestLabValues(profileId: string): UseQueryResult<LabValue[]> {
  return useLocalQuery(['latest-lab-values', profileId], (database) =>
    listLatestLabValues(database, profileId),
  );
}

export function useSeriesValues(profileId: string, seriesKey: string): UseQueryResult<LabValue[]> {
  return useLocalQuery(['lab-series', profileId, seriesKey], (database) =>
    listSeriesValues(database, profileId, seriesKey),
  );
}

/** Reads the value once, for a form that stays mounted while it is saved or deleted. */
export function useLabValue(labValueId: string): UseQueryResult<LabValue | null> {
  return useLocalQuery(
    ['lab-value', labValueId],
    (database) => findLabValue(database, labValueId),
    { staleTime: 'static', gcTime: 0 },
  );
}

export function usePossibleDuplicates(
  filter: Parameters<typeof listPossibleDuplicates>[1],
): UseQueryResult<LabValue[]> {
  return useLocalQuery(
    ['possible-lab-duplicates', filter],
    (database) => listPossibleDuplicates(database, filter),
    { placeholderData: keepPreviousData },
  );
}

/** The values of another member's profile, newest first. */
export function useSharedLabValues(profileId: string): LabValue[] {
  const items = useSharedItems('labs');
  return useMemo(
    () =>
      items
        .filter((item) => item.profileId === profileId)
        .flatMap(({ id, ownerName, payload }): LabValue[] => {
          const { takenAt } = payload;
          if (takenAt === null) return [];
          const origin = { reportId: null, reportTitle: null, reportRowIndex: null, ownerName };
          return [
            { ...payload, ...origin, id, profileId, takenAt, seriesKey: getSeriesKey(payload) },
          ];
        })
        .sort((first, second) => second.takenAt.localeCompare(first.takenAt)),
    [items, profileId],
  );
}

export function useCreateLabValue(
  profileId: string,
): Mutation<void, { reading: DatedReading; isShared: boolean }> {
  return useAppMutation(({ database }, { reading, isShared }) =>
    database.runTransaction(async (transaction) => {
      const labValueId = await insertLabValue(transaction, { ...reading, profileId });
      if (labValueId) await setRecordShared(transaction, 'labs', labValueId, isShared);
    }),
  );
}

export function useUpdateLabValue(labValueId: string): Mutation<void, DatedReading> {
  return useAppMutation(({ database }, reading) => updateLabValue(database, labValueId, reading));
}

export function useInsertLabValues(): Mutation<void, NewLabValue[]> {
  return useAppMutation(({ database }, labValues) =>
    database.runTransaction(async (transaction) => {
      for (const labValue of labValues) await insertLabValue(transaction, labValue);
    }),
  );
}

export function useDeleteLabValue(labValueId: string): Mutation<void> {
  return useAppMutation(({ database }) => deleteLabValue(database, labValueId));
}
