import {
  deleteAppointment,
  saveAppointment,
} from '@/features/appointments/appointments.repository';
import { serializeDoseKey } from '@/features/medications/doses/dose-rules';
import { setRecordShared } from '@/features/sharing/shared-records.repository';
import { DEFAULT_PREFERENCES, updatePreferences } from '@/store/preferences';
import { createTestDependencies } from '@/test/dependencies';
import { createSlots, createTestPatient } from '@/test/medications';

import { logReminderDoses } from './dose-reminders';
import { createReminderScheduler } from './reminder-scheduler';
import { snoozeReminder } from './snoozes.repository';

const TODAY = '2027-01-11';
const MORNING = `${TODAY}T07:00`;

let database;
let notifications;
let pendingRequests;
let scheduler;
let patient;

function setTime(localTime) {
  jest.setSystemTime(new Date(localTime));
}

async function synchronize() {
  await scheduler.synchronize();
  return [...pendingRequests.values()].sort((first, second) => first.fireAt - second.fireAt);
}

function listFireTimes(requests) {
  return requests.map(({ fireAt }) => new Date(fireAt).toISOString().slice(0, 16));
}

function respondTaken(request) {
  return logReminderDoses(database, JSON.parse(request.payload), 'taken', new Date());
}

beforeEach(async () => {
  pendingRequests = new Map();
  notifications = {
    configure: jest.fn(),
    getPermission: jest.fn().mockResolvedValue('granted'),
    requestPermission: jest.fn().mockResolvedValue('requestable'),
    listPendingIds: async () => [...pendingRequests.keys()],
    schedule: jest.fn(async (request) => pendingRequests.set(request.id, request)),
    cancel: async (id) => pendingRequests.delete(id),
    dismiss: jest.fn(),
  };
  // The test API rejects every request, so all of these tests run offline.
  const dependencies = await createTestDependencies({ device: { notifications } });
  database = dependencies.database;
  scheduler = createReminderScheduler(dependencies, jest.fn());
  patient = await createTestPatient(database);
  updatePreferences(DEFAULT_PREFERENCES);
  jest.useFakeTimers({ now: new Date(MORNING) });
});

afterEach(() => jest.useRealTimers());

describe('scheduling', () => {
  test('a dose every 28 days has its next reminder scheduled beyond the 14 days', async () => {
    await patient.addMedication(MORNING, { frequency: { type: 'interval', intervalDays: 28 } });

    expect(listFireTimes(await synchronize())).toEqual(['2027-01-11T07:00', '2027-02-08T07:00']);
  });

  test('9 medications with 14 doses at four times give one reminder per time for 14 days', async () => {
    const timeLists = [
      ['08:00', '12:00', '18:00', '22:00'],
      ['08:00', '12:00', '18:00'],
      ...Array(7).fill(['08:00']),
    ];
    for (const times of timeLists) {
      await patient.addMedication(MORNING, { slots: createSlots(...times) });
    }

    const fireTimes = listFireTimes(await synchronize());

    expect(new Set(fireTimes).size).toBe(56);
    expect(fireTimes).toHaveLength(56);
    expect(fireTimes.at(-1)).toBe('2027-01-24T21:00');
  });

  test('a dose moved from 16:00 to 17:50 has one reminder after two runs', async () => {
    const medicationId = await patient.addMedication(MORNING, {
      slots: createSlots('16:00'),
      endDate: TODAY,
    });
    await synchronize();

    await patient.reviseMedication(medicationId, MORNING, { slots: createSlots('17:50') });
    await synchronize();

    expect(listFireTimes(await synchronize())).toEqual([`${TODAY}T16:50`]);
  });

  test('08:00 stays 08:00 local time when daylight saving starts', async () => {
    setTime('2027-03-26T12:00');
    await patient.addMedication('2027-03-26T12:00', { endDate: '2027-03-28' });

    expect(listFireTimes(await synchronize())).toEqual(['2027-03-27T07:00', '2027-03-28T06:00']);
  });

  test.each([
    ['2027-03-28', '2027-03-28T01:30'],
    ['2027-10-31', '2027-10-31T00:30'],
  ])('02:30 on %s has one reminder', async (localDate, expectedFireTime) => {
    setTime(`${localDate}T00:00`);
    await patient.addMedication(`${localDate}T00:00`, {
      slots: createSlots('02:30'),
      endDate: localDate,
    });

    expect(listFireTimes(await synchronize())).toEqual([expectedFireTime]);
  });

  test('the text names the person and the time but no medication', async () => {
    await patient.addMedication(MORNING);

    const [request] = await synchronize();

    expect(request.title).toBe('Anna · 08:00');
    expect(JSON.stringify(request)).not.toMatch(/Ramipril|5 mg/);
  });

  test('the setting adds the names to reminders that are already pending', async () => {
    await patient.addMedication(MORNING);
    await synchronize();

    updatePreferences({ areMedicationNamesInReminders: true });

    expect((await synchronize())[0].body).toContain('Ramipril');
  });

  test('a medication with reminders off has none', async () => {
    await patient.addMedication(MORNING, { isReminderEnabled: false });

    expect(await synchronize()).toEqual([]);
  });

  test('a dose that is logged early has no reminder', async () => {
    await patient.addMedication(MORNING, { endDate: TODAY });
    await synchronize();

    await patient.logDose((await patient.listDoses(TODAY))[0]);

    expect(await synchronize()).toEqual([]);
  });

  test('logging a dose in the app dismisses its notification', async () => {
    await patient.addMedication(MORNING);
    const [request] = await synchronize();

    await patient.logDose((await patient.listDoses(TODAY))[0]);
    await synchronize();

    expect(notifications.dismiss).toHaveBeenCalledWith(request.id);
  });

  test('keeps a reminder that an inexact alarm has not delivered yet', async () => {
    await patient.addMedication(MORNING, { endDate: TODAY });
    await synchronize();

    setTime(`${TODAY}T08:05`);

    expect(await synchronize()).toHaveLength(1);
  });

  test('an unchanged reminder is sent again only after the cache is cleared', async () => {
    await patient.addMedication(MORNING, { endDate: TODAY });

    await synchronize();
    await synchronize();
    scheduler.clearCache();
    await synchronize();

    expect(notifications.schedule).toHaveBeenCalledTimes(2);
  });
});

describe('permission', () => {
  test('schedules nothing when it is denied', async () => {
    notifications.getPermission.mockResolvedValue('denied');
    await patient.addMedication(MORNING);

    expect(await synchronize()).toEqual([]);
  });

  test('is not requested while no reminder exists', async () => {
    notifications.getPermission.mockResolvedValue('requestable');

    await synchronize();

    expect(notifications.requestPermission).not.toHaveBeenCalled();
  });

  test('is requested once per launch', async () => {
    notifications.getPermission.mockResolvedValue('requestable');
    await patient.addMedication(MORNING);

    await synchronize();
    await synchronize();

    expect(notifications.requestPermission).toHaveBeenCalledTimes(1);
  });
});

describe('responses', () => {
  let medicationId;
  let request;

  beforeEach(async () => {
    medicationId = await patient.addMedication(MORNING, { endDate: TODAY });
    [request] = await synchronize();
    setTime(`${TODAY}T08:00`);
  });

  test('a response that arrives twice logs once', async () => {
    const results = await Promise.all([respondTaken(request), respondTaken(request)]);

    expect(results.map((doses) => doses.length)).toEqual([1, 0]);
    expect(await database.getAll('SELECT state FROM intake_logs')).toEqual([{ state: 'taken' }]);
  });

  test('logs only the doses of the profile that the notification names', async () => {
    const otherPatient = await createTestPatient(database, 'Mehmet');
    await otherPatient.addMedication(MORNING);

    await respondTaken(request);

    expect(await patient.listDoses(TODAY)).toMatchObject([{ intake: { state: 'taken' } }]);
    expect(await otherPatient.listDoses(TODAY)).toMatchObject([{ intake: null }]);
  });

  test.each([{ strength: '10 mg' }, { slots: createSlots('09:00') }, { isStopped: true }])(
    'logs nothing after the change %j',
    async (changes) => {
      await patient.reviseMedication(medicationId, `${TODAY}T08:10`, changes);

      expect(await respondTaken(request)).toBeNull();
      expect(await database.getAll('SELECT * FROM intake_logs')).toEqual([]);
    },
  );

  test('logs nothing after another medication was added at that time', async () => {
    await patient.addMedication(`${TODAY}T08:00`, { name: 'Metformin' });

    expect(await respondTaken(request)).toBeNull();
  });

  test('keeps a log that the user made in the app', async () => {
    await patient.logDose((await patient.listDoses(TODAY))[0], 'skipped');

    await respondTaken(request);

    expect(await patient.listDoses(TODAY)).toMatchObject([{ intake: { state: 'skipped' } }]);
  });

  test('a snooze fires after 15 minutes, also after rescheduling', async () => {
    await snoozeReminder(database, request.id, new Date());
    await synchronize();

    expect(listFireTimes(await synchronize())).toEqual([`${TODAY}T07:15`]);
  });
});

describe('appointments', () => {
  function addAppointment(localTime, fields = {}) {
    return saveAppointment(database, {
      id: localTime,
      profileId: patient.profileId,
      title: 'Cardiology',
      startsAt: new Date(localTime).toISOString(),
      durationMin: 30,
      place: 'Heart centre',
      remindMin: 60,
      ...fields,
    });
  }

  test('the text names the day and the time but neither title nor place', async () => {
    await addAppointment('2027-01-14T10:30');

    const [request] = await synchronize();

    expect(request.body).toBe('Thursday 14 January at 10:30');
    expect(JSON.stringify(request)).not.toMatch(/Cardiology|Heart/);
  });

  test('a reminder beyond the horizon of the doses is scheduled', async () => {
    await addAppointment('2027-06-14T10:30');

    expect(listFireTimes(await synchronize())).toEqual(['2027-06-14T07:30']);
  });

  test('14 days of four dose times and 3 appointments all fit', async () => {
    await patient.addMedication(MORNING, {
      slots: createSlots('08:00', '12:00', '18:00', '22:00'),
    });
    for (const day of [12, 15, 20]) await addAppointment(`2027-01-${day}T10:30`);

    expect(await synchronize()).toHaveLength(59);
  });

  describe('when the doses exceed the limit', () => {
    beforeEach(async () => {
      await patient.addMedication(MORNING, {
        slots: createSlots('08:00', '10:00', '12:00', '14:00', '16:00', '18:00'),
      });
      await addAppointment('2027-01-24T10:30');
    });

    test('an appointment keeps its reminder within the limit', async () => {
      const requests = await synchronize();

      expect(requests).toHaveLength(63);
      expect(requests.at(-1).title).toBe('Anna · Appointment');
    });

    test('the last dose reminder asks to open the app', async () => {
      expect((await synchronize()).at(-2).body).toContain('Open Klarblatt');
    });
  });

  test('a reminder that moves into the past is cancelled', async () => {
    await addAppointment('2027-01-14T10:30', { id: 'visit' });
    await synchronize();

    await addAppointment(`${TODAY}T07:30`, { id: 'visit' });

    expect(await synchronize()).toEqual([]);
  });

  test('deleting an appointment cancels its reminder', async () => {
    await addAppointment('2027-01-14T10:30', { id: 'visit' });
    await synchronize();

    await deleteAppointment(database, 'visit');

    expect(await synchronize()).toEqual([]);
  });
});

describe('a shared medication', () => {
  let request;

  beforeEach(async () => {
    const medicationId = await patient.addMedication(MORNING, { endDate: TODAY });
    await setRecordShared(database, 'meds', medicationId, true);
    [request] = await synchronize();
  });

  test('has a reminder that says to check the app first', () => {
    expect(request.body).toMatch(/^Please check the app first/);
  });

  test('gets no log from Taken when a member has logged the dose', async () => {
    const memberDoseKeys = (await patient.listDoses(TODAY)).map(serializeDoseKey);

    await logReminderDoses(
      database,
      JSON.parse(request.payload),
      'taken',
      new Date(),
      memberDoseKeys,
    );

    expect(await database.getAll('SELECT * FROM intake_logs')).toEqual([]);
  });
});
