import { subDays } from 'date-fns/subDays';
import { subHours } from 'date-fns/subHours';

import { listDoses, logDose } from '@/features/medications/doses/doses.repository';
import {
  insertMedication,
  type NewMedication,
} from '@/features/medications/medications.repository';
import type { SqlExecutor } from '@/lib/database';
import { toLocalDate } from '@/lib/dates';

const HISTORY_DAY_COUNT = 14;
const SKIPPED_DOSE_INTERVAL = 23;
const MISSED_DOSE_INTERVAL = 37;

type DemoMedication = Omit<NewMedication, 'profileId' | 'source'>;

function createTablet(name: string, strength: string, times: string[], amount = 1): DemoMedication {
  const slots = times.map((time) => ({ time, amount }));
  return { name, strength, form: 'tablet', unit: 'tablet', frequency: { type: 'daily' }, slots };
}

export const ANNA_MEDICATIONS: DemoMedication[] = [
  createTablet('Ramipril', '5 mg', ['08:00']),
  createTablet('Bisoprolol', '2.5 mg', ['08:00'], 0.5),
  createTablet('Apixaban', '5 mg', ['08:00', '20:00']),
  createTablet('Metformin', '1000 mg', ['12:00', '18:00']),
  createTablet('Simvastatin', '20 mg', ['22:00']),
  { ...createTablet('Omeprazol', '20 mg', ['07:00']), form: 'capsule', unit: 'capsule' },
  {
    ...createTablet('Colecalciferol', '20000 IU', ['12:00']),
    form: 'capsule',
    unit: 'capsule',
    frequency: { type: 'weekdays', weekdays: [7] },
  },
  { ...createTablet('Latanoprost', '50 µg/ml', ['22:00']), form: 'drops', unit: 'drop' },
  { name: 'Salbutamol', form: 'inhaler', unit: 'puff', frequency: { type: 'as_needed' } },
];

export const MEHMET_MEDICATIONS: DemoMedication[] = [createTablet('Amlodipin', '5 mg', ['08:00'])];

/** Inserts `medications` with the logs of two weeks. Returns their ids in the same order. */
export async function insertMedications(
  transaction: SqlExecutor,
  profileId: string,
  medications: DemoMedication[],
  now: Date,
): Promise<string[]> {
  const start = subDays(now, HISTORY_DAY_COUNT);
  const medicationIds: string[] = [];
  for (const medication of medications) {
    medicationIds.push(
      await insertMedication(transaction, { ...medication, profileId, source: 'manual' }, start),
    );
  }

  const range = { startDate: toLocalDate(start), endDate: toLocalDate(now) };
  for (const [doseIndex, dose] of (await listDoses(transaction, profileId, range)).entries()) {
    const dueAt = new Date(`${dose.localDate}T${dose.time}`);
    if (dueAt > subHours(now, 1) || doseIndex % MISSED_DOSE_INTERVAL === 0) continue;
    await logDose(transaction, dose, {
      state: doseIndex % SKIPPED_DOSE_INTERVAL === 0 ? 'skipped' : 'taken',
      loggedAt: dueAt.toISOString(),
      loggedByName: null,
    });
  }
  return medicationIds;
}
