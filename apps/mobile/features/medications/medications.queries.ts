import type { UseQueryResult } from '@tanstack/react-query';

import { useAppMutation, useLocalQuery, type Mutation } from '@/lib/query';

import type { Medication } from './medication.types';
import {
  deleteMedication,
  findMedication,
  insertMedication,
  listMedications,
  reviseMedication,
  type MedicationChanges,
  type NewMedication,
} from './medications.repository';

export function useMedications(profileId: string): UseQueryResult<Medication[]> {
  return useLocalQuery(['medications', profileId], (database) =>
    listMedications(database, profileId),
  );
}

export function useMedication(medicationId: string): UseQueryResult<Medication | null> {
  return useLocalQuery(['medication', medicationId], (database) =>
    findMedication(database, medicationId),
  );
}

export function useCreateMedication(): Mutation<string, NewMedication> {
  return useAppMutation(({ database }, input) =>
    database.runTransaction((transaction) => insertMedication(transaction, input, new Date())),
  );
}

export function useReviseMedication(medicationId: string): Mutation<void, MedicationChanges> {
  return useAppMutation(({ database }, changes) =>
    database.runTransaction((transaction) =>
      reviseMedication(transaction, medicationId, changes, new Date()),
    ),
  );
}

export function useDeleteMedication(medicationId: string): Mutation<void> {
  return useAppMutation(({ database }) => deleteMedication(database, medicationId));
}
