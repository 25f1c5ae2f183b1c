import { listDoses, logDose } from '@/features/medications/doses/doses.repository';
import { insertMedication, reviseMedication } from '@/features/medications/medications.repository';
import { insertProfile } from '@/features/profiles/profiles.repository';

/** A profile in `database`, with shortcuts whose `localTime` is such as `2027-01-11T07:00`. */
export async function createTestPatient(database, displayName = 'Anna') {
  const profileId = await insertProfile(database, { displayName });
  return {
    profileId,
    /** Defaults to Ramipril 5 mg, one tablet daily at 08:00. */
    addMedication: (localTime, fields = {}) =>
      insertMedication(
        database,
        {
          profileId,
          source: 'manual',
          name: 'Ramipril',
          strength: '5 mg',
          unit: 'tablet',
          frequency: { type: 'daily' },
          slots: createSlots('08:00'),
          ...fields,
        },
        new Date(localTime),
      ),
    reviseMedication: (medicationId, localTime, changes) =>
      reviseMedication(database, medicationId, changes, new Date(localTime)),
    listDoses: (startDate, endDate = startDate) =>
      listDoses(database, profileId, { startDate, endDate }),
    logDose: (dose, state = 'taken') =>
      logDose(database, dose, {
        state,
        loggedAt: new Date(`${dose.localDate}T${dose.time}`).toISOString(),
        loggedByName: null,
      }),
  };
}

export function createSlots(...times) {
  return times.map((time) => ({ time, amount: 1 }));
}
