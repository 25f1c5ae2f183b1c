import { serializeDoseKey, type IntakeState } from '@/features/medications';
import { listSharedRecords, useHouseholdState, type HouseholdState } from '@/features/sharing';
import { useDependencies } from '@/lib/dependencies';

import type { DoseReminderSubject } from './reminder.types';

const HOUSEHOLD_TIMEOUT_MS = 3_000;

type DoseTime = Pick<DoseReminderSubject, 'localDate' | 'time'>;

/** The doses at `doseTime` with a member's log that is not stored yet and outranks `state`. */
export function listMemberDoseKeys(
  { items, priorRecords }: HouseholdState,
  doseTime: DoseTime,
  state: IntakeState,
): string[] {
  return priorRecords.flatMap(({ recordId, itemId, appliedEventCount }) => {
    const events = items.find(({ id }) => id === itemId)?.events ?? [];
    return events
      .slice(appliedEventCount)
      .filter((event) => event.type === 'intake')
      .filter(({ localDate, time }) => localDate === doseTime.localDate && time === doseTime.time)
      .filter((event) => event.state === 'taken' || state === 'skipped')
      .map((event) => serializeDoseKey({ ...event, medicationId: recordId }));
  });
}

/**
 * Asks the server for `listMemberDoseKeys`. Resolves with none after `HOUSEHOLD_TIMEOUT_MS`;
 * the household sync then keeps one of the two logs.
 */
export function useFetchMemberDoseKeys(): (
  doseTime: DoseTime,
  state: IntakeState,
) => Promise<string[]> {
  const { database } = useDependencies();
  const { refetch } = useHouseholdState();
  return async (doseTime, state) => {
    const records = await listSharedRecords(database);
    if (!records.some(({ category }) => category === 'meds')) return [];
    const result = await Promise.race([
      refetch(),
      new Promise<null>((resolve) => setTimeout(() => resolve(null), HOUSEHOLD_TIMEOUT_MS)),
    ]);
    return result?.isSuccess ? listMemberDoseKeys(result.data, doseTime, state) : [];
  };
}
