import * as fc from 'fast-check';

import { createTestDatabase } from '@/test/database';
import { createSlots, createTestPatient } from '@/test/medications';

import { deleteMedication, findMedication } from '../medications.repository';
import { getDoseState } from './dose-rules';
import { undoDose } from './doses.repository';

const MONDAY = '2027-01-11';
const TUESDAY = '2027-01-12';
const SUNDAY = '2027-01-17';

let database;
let patient;

beforeEach(async () => {
  database = await createTestDatabase();
  patient = await createTestPatient(database);
});

async function listTimes(localDate) {
  return (await patient.listDoses(localDate)).map(({ time }) => time);
}

async function listDaysOfMonth(startDate, endDate) {
  return (await patient.listDoses(startDate, endDate)).map((dose) =>
    Number(dose.localDate.slice(8)),
  );
}

describe('frequencies', () => {
  test.each([
    [{ type: 'daily' }, [11, 12, 13, 14, 15, 16, 17]],
    [{ type: 'interval', intervalDays: 2 }, [11, 13, 15, 17]],
    [{ type: 'weekdays', weekdays: [1, 7] }, [11, 17]],
    [{ type: 'as_needed' }, []],
    [{ type: 'unscheduled' }, []],
  ])('%j has doses on the days %j', async (frequency, expectedDays) => {
    await patient.addMedication(`${MONDAY}T07:00`, { frequency });

    expect(await listDaysOfMonth(MONDAY, SUNDAY)).toEqual(expectedDays);
  });

  test('includes the start date and the end date', async () => {
    await patient.addMedication(`${MONDAY}T07:00`, { startDate: TUESDAY, endDate: '2027-01-14' });

    expect(await listDaysOfMonth(MONDAY, SUNDAY)).toEqual([12, 13, 14]);
  });

  test('keeps an interval across a daylight saving change', async () => {
    await patient.addMedication('2027-03-25T07:00', {
      frequency: { type: 'interval', intervalDays: 2 },
    });

    expect(await listDaysOfMonth('2027-03-25', '2027-03-31')).toEqual([25, 27, 29, 31]);
  });

  test.each(['2027-03-28', '2027-10-31'])('daily 02:30 has one dose on %s', async (localDate) => {
    await patient.addMedication(`${MONDAY}T07:00`, { slots: createSlots('02:30') });

    expect(await listTimes(localDate)).toEqual(['02:30']);
  });

  test('keeps an amount per time', async () => {
    const slots = [
      { time: '18:00', amount: 8 },
      { time: '08:00', amount: 10 },
      { time: '12:00', amount: 0.5 },
    ];
    await patient.addMedication(`${MONDAY}T07:00`, { slots });

    expect((await patient.listDoses(MONDAY)).map(({ amount }) => amount)).toEqual([10, 0.5, 8]);
  });
});

describe('revisions', () => {
  test('a medication added at 15:00 has no 08:00 dose on that day', async () => {
    await patient.addMedication(`${MONDAY}T15:00`, { slots: createSlots('08:00', '18:00') });

    expect(await listTimes(MONDAY)).toEqual(['18:00']);
  });

  test('ten days taken at 5 mg stay so after a change to 10 mg', async () => {
    const medicationId = await patient.addMedication('2027-01-01T07:00');
    for (const dose of await patient.listDoses('2027-01-01', '2027-01-10')) {
      await patient.logDose(dose);
    }

    await patient.reviseMedication(medicationId, `${MONDAY}T07:00`, { strength: '10 mg' });

    const doses = await patient.listDoses('2027-01-01', MONDAY);
    expect(doses.map(({ strength, intake }) => [strength, intake?.state])).toEqual([
      ...Array(10).fill(['5 mg', 'taken']),
      ['10 mg', undefined],
    ]);
  });

  test('a logged dose does not become due again when its time moves', async () => {
    const medicationId = await patient.addMedication(`${MONDAY}T07:00`);
    await patient.logDose((await patient.listDoses(MONDAY))[0]);

    await patient.reviseMedication(medicationId, `${MONDAY}T09:00`, {
      slots: createSlots('10:00', '20:00'),
    });

    expect(await patient.listDoses(MONDAY)).toMatchObject([
      { time: '08:00', intake: { state: 'taken' } },
      { time: '20:00', intake: null },
    ]);
  });

  test('a pending dose that moves into the past keeps its time on that day', async () => {
    const medicationId = await patient.addMedication(`${MONDAY}T07:00`, {
      slots: createSlots('16:00'),
    });

    await patient.reviseMedication(medicationId, `${MONDAY}T15:00`, {
      slots: createSlots('08:00'),
    });

    expect([await listTimes(MONDAY), await listTimes(TUESDAY)]).toEqual([['16:00'], ['08:00']]);
  });

  test('a dose that is due takes the new strength', async () => {
    const medicationId = await patient.addMedication(`${MONDAY}T07:00`);

    await patient.reviseMedication(medicationId, `${MONDAY}T08:30`, { strength: '10 mg' });

    expect(await patient.listDoses(MONDAY)).toMatchObject([{ strength: '10 mg' }]);
  });

  test('stopping keeps the history and ends the doses', async () => {
    const medicationId = await patient.addMedication(`${MONDAY}T07:00`);

    await patient.reviseMedication(medicationId, `${TUESDAY}T15:00`, { isStopped: true });

    expect(await listDaysOfMonth(MONDAY, SUNDAY)).toEqual([11, 12]);
  });

  test('a stop that is undone restores the dose that was due', async () => {
    const medicationId = await patient.addMedication(`${MONDAY}T07:00`);

    await patient.reviseMedication(medicationId, `${MONDAY}T08:30`, { isStopped: true });
    await patient.reviseMedication(medicationId, `${MONDAY}T08:31`, { isStopped: false });

    expect(await listTimes(MONDAY)).toEqual(['08:00']);
  });

  test('a new name adds no revision', async () => {
    const medicationId = await patient.addMedication(`${MONDAY}T07:00`);

    await patient.reviseMedication(medicationId, `${MONDAY}T09:00`, { name: 'Delix' });

    expect((await findMedication(database, medicationId)).revisions).toHaveLength(1);
  });

  test('no change of times alters an earlier day', async () => {
    const timeArbitrary = fc.nat(23).map((hour) => `${String(hour).padStart(2, '0')}:00`);
    const timesArbitrary = fc.uniqueArray(timeArbitrary, { minLength: 1, maxLength: 4 });
    const property = fc.asyncProperty(
      timesArbitrary,
      timesArbitrary,
      timeArbitrary,
      async (oldTimes, newTimes, changeTime) => {
        const medicationId = await patient.addMedication(`${MONDAY}T00:00`, {
          slots: createSlots(...oldTimes),
        });
        await patient.reviseMedication(medicationId, `${TUESDAY}T${changeTime}`, {
          slots: createSlots(...newTimes),
        });
        const times = [await listTimes(MONDAY), await listTimes(SUNDAY)];
        await deleteMedication(database, medicationId);

        expect(times).toEqual([[...oldTimes].sort(), [...newTimes].sort()]);
      },
    );
    await fc.assert(property, { numRuns: 40 });
  });
});

describe('logs', () => {
  let dose;

  beforeEach(async () => {
    await patient.addMedication(`${MONDAY}T07:00`);
    [dose] = await patient.listDoses(MONDAY);
  });

  test.each([
    ['07:59', 'upcoming'],
    ['08:00', 'due'],
    ['09:59', 'due'],
    ['10:00', 'missed'],
  ])('at %s an unlogged 08:00 dose is %s', (time, expectedState) => {
    expect(getDoseState(dose, new Date(`${MONDAY}T${time}`))).toBe(expectedState);
  });

  test('a skipped dose can be corrected to taken', async () => {
    await patient.logDose(dose, 'skipped');
    await patient.logDose(dose, 'taken');

    expect(await patient.listDoses(MONDAY)).toMatchObject([{ intake: { state: 'taken' } }]);
  });

  test('undo deletes the log', async () => {
    await patient.logDose(dose);
    await undoDose(database, dose);

    expect(await patient.listDoses(MONDAY)).toMatchObject([{ intake: null }]);
  });

  test('an extra dose leaves the scheduled dose unlogged', async () => {
    await patient.logDose({ ...dose, slotId: 'extra', time: '07:30', isExtra: true });

    expect(await patient.listDoses(MONDAY)).toMatchObject([
      { isExtra: true, intake: { state: 'taken' } },
      { isExtra: false, intake: null },
    ]);
  });

  test('deleting a medication deletes its logs', async () => {
    await patient.logDose(dose);
    await deleteMedication(database, dose.medicationId);

    expect(await database.getAll('SELECT * FROM intake_logs')).toEqual([]);
  });
});
