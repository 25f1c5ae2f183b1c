import { createTestDatabase } from '@/test/database';
import { createSlots, createTestPatient } from '@/test/medications';

import { findMedication } from '../medications.repository';
import { getRevisedPzn } from './schedule-rules';

test('a taken dose stays taken across a revision without clock times', async () => {
  const patient = await createTestPatient(await createTestDatabase());
  const medicationId = await patient.addMedication('2027-01-11T07:00');
  await patient.logDose((await patient.listDoses('2027-01-11'))[0]);

  await patient.reviseMedication(medicationId, '2027-01-11T09:00', {
    frequency: { type: 'unscheduled' },
  });
  await patient.reviseMedication(medicationId, '2027-01-11T09:05', {
    frequency: { type: 'daily' },
    slots: createSlots('10:00'),
  });

  expect(await patient.listDoses('2027-01-11')).toMatchObject([{ intake: { state: 'taken' } }]);
});

test('an older imported revision does not replace a newer one with the same index', async () => {
  const database = await createTestDatabase();
  const patient = await createTestPatient(database);
  const medicationId = await patient.addMedication('2027-01-11T07:00');
  await patient.reviseMedication(medicationId, '2027-01-15T09:00', { isStopped: true });

  await database.run(
    `INSERT INTO medication_revisions
     SELECT 'imported', medication_id, 1, '2027-01-12T09:00', strength, unit, dose_text,
            frequency_json, slots_json, start_date, end_date, 0
     FROM medication_revisions WHERE revision_index = 0`,
  );

  expect((await findMedication(database, medicationId)).isStopped).toBe(true);
});

test.each([
  ['5 mg', '01234562'],
  ['10 mg', null],
])('a 5 mg medication revised to %s has the PZN %s', (strength, expectedPzn) => {
  expect(getRevisedPzn({ pzn: '01234562', strength: '5 mg' }, { strength })).toBe(expectedPzn);
});
