import { insertFolder } from '@/features/reports/folders/folders.repository';
import { createTestDependencies } from '@/test/dependencies';
import { createTestPatient } from '@/test/medications';

import { createReminderScheduler } from './reminder-scheduler';

const notifications = {
  configure: jest.fn(),
  getPermission: async () => 'denied',
  listPendingIds: async () => [],
};

async function createSynchronizedScheduler() {
  const dependencies = await createTestDependencies({ device: { notifications } });
  const patient = await createTestPatient(dependencies.database);
  const scheduler = createReminderScheduler(dependencies, jest.fn());
  await scheduler.synchronize();
  return { database: dependencies.database, patient, scheduler };
}

test('a new medication makes the plan stale', async () => {
  const { patient, scheduler } = await createSynchronizedScheduler();

  await patient.addMedication('2027-01-11T07:00');

  expect(scheduler.isPlanStale()).toBe(true);
});

test('a new report folder leaves the plan current', async () => {
  const { database, patient, scheduler } = await createSynchronizedScheduler();

  await insertFolder(database, patient.profileId, 'Cardiology');

  expect(scheduler.isPlanStale()).toBe(false);
});
