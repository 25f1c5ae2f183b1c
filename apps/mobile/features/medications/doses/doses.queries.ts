import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query';

import { useAppMutation, useLocalQuery, type Mutation } from '@/lib/query';

import type { DateRange, Dose, DoseValues, IntakeState } from '../medication.types';
import { findMedication } from '../medications.repository';
import { listDoses, listMedicationDoses, logDose, undoDose } from './doses.repository';

export function useDoses(profileId: string, range: DateRange): UseQueryResult<Dose[]> {
  return useLocalQuery(['doses', profileId, range], (database) =>
    listDoses(database, profileId, range),
  );
}

export function useMedicationDoses(medicationId: string, range: DateRange): UseQueryResult<Dose[]> {
  return useLocalQuery(
    ['medicationDoses', medicationId, range],
    async (database) => {
      const medication = await findMedication(database, medicationId);
      return medication ? listMedicationDoses(database, [medication], range) : [];
    },
    { placeholderData: keepPreviousData },
  );
}

export interface IntakeChange {
  doses: DoseValues[];
  /** `null` deletes the logs. */
  state: IntakeState | null;
}

export function useChangeIntake(): Mutation<void, IntakeChange> {
  return useAppMutation(({ database }, { doses, state }) =>
    database.runTransaction(async (transaction) => {
      const loggedAt = new Date().toISOString();
      for (const dose of doses) {
        if (state === null) await undoDose(transaction, dose);
        else await logDose(transaction, dose, { state, loggedAt, loggedByName: null });
      }
    }),
  );
}
