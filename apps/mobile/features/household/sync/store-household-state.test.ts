import { insertMedication, listIntakeLogs, logDose } from '@/features/medications';
import { findPharmacyItem, insertPharmacyItem } from '@/features/pharmacy/pharmacy.repository';
import { insertProfile } from '@/features/profiles';
import { listSharedRecords, saveItemLink, setRecordShared } from '@/features/sharing';
import { listEntries } from '@/lib/outbox';
import { createTestDatabase } from '@/test/database';

import { storeHouseholdState } from './store-household-state';

const DAY = { startDate: '2027-01-10', endDate: '2027-01-10' };
const DOSE = {
  localDate: '2027-01-10',
  slotId: 'morning',
  time: '08:00',
  amount: 1,
  unit: 'tablet',
  strength: null,
  isExtra: false,
};
const createIntakeEvent = (authorName, state = 'taken') => ({
  ...DOSE,
  type: 'intake',
  state,
  loggedAt: '2027-01-10T07:05:00Z',
  authorName,
});

async function shareRecord(database, category, recordId) {
  await setRecordShared(database, category, recordId, true);
  const [{ itemId }] = await listSharedRecords(database);
  await saveItemLink(database, itemId, { accountId: 'owner', version: 1, isVersionCertain: true });
  await database.run('DELETE FROM outbox_entries');
  const priorRecords = await listSharedRecords(database);
  return {
    receiveEvents: (events) =>
      storeHouseholdState(database, {
        accountId: 'owner',
        items: [{ id: itemId, events }],
        priorRecords,
      }),
    receiveNoItems: (accountId = 'owner') =>
      storeHouseholdState(database, { accountId, items: [], priorRecords }),
    listQueuedKinds: async () => (await listEntries(database)).map(({ kind }) => kind),
  };
}

async function shareMedication() {
  const database = await createTestDatabase();
  const profileId = await insertProfile(database, { displayName: 'Mehmet' });
  const medicationId = await insertMedication(
    database,
    { profileId, name: 'Ramipril', source: 'manual' },
    new Date(2027, 0, 1),
  );
  return {
    database,
    medicationId,
    listLogs: () => listIntakeLogs(database, [medicationId], DAY),
    ...(await shareRecord(database, 'meds', medicationId)),
  };
}

test('counts a dose that two members logged once, for the first', async () => {
  const { receiveEvents, listLogs } = await shareMedication();

  await receiveEvents([createIntakeEvent('Emre'), createIntakeEvent('Lina')]);

  expect(await listLogs()).toMatchObject([{ state: 'taken', loggedByName: 'Emre' }]);
});

test('never turns a taken dose into a skipped one', async () => {
  const { receiveEvents, listLogs } = await shareMedication();

  await receiveEvents([createIntakeEvent('Emre'), createIntakeEvent('Lina', 'skipped')]);

  expect(await listLogs()).toMatchObject([{ state: 'taken' }]);
});

test('does not restore a log that the owner undid', async () => {
  const { database, receiveEvents, listLogs } = await shareMedication();
  await receiveEvents([createIntakeEvent('Emre')]);
  await database.run('DELETE FROM intake_logs');

  await receiveEvents([createIntakeEvent('Emre')]);

  expect(await listLogs()).toEqual([]);
});

test('applies a stock change once', async () => {
  const database = await createTestDatabase();
  const itemId = await insertPharmacyItem(database, {
    name: 'Plaster',
    pzn: null,
    quantity: 10,
    unit: 'piece',
    expiry: null,
    location: null,
    medicationId: null,
  });
  const { receiveEvents } = await shareRecord(database, 'pharmacy', itemId);

  await receiveEvents([{ type: 'stock_change', quantityDelta: -3 }]);
  await receiveEvents([{ type: 'stock_change', quantityDelta: -3 }]);

  expect((await findPharmacyItem(database, itemId)).quantity).toBe(7);
});

test('unlinks a record whose item the server no longer has', async () => {
  const { database, receiveNoItems } = await shareMedication();

  await receiveNoItems();

  expect(await listSharedRecords(database)).toEqual([]);
});

test("keeps an imported link until the phone signs in to the item's account", async () => {
  const { database, receiveNoItems } = await shareMedication();

  await receiveNoItems('anonymous');

  expect(await listSharedRecords(database)).toHaveLength(1);
});

test('queues a shared medication when its owner logs a dose', async () => {
  const { database, medicationId, listQueuedKinds } = await shareMedication();

  await logDose(
    database,
    { ...DOSE, medicationId },
    { state: 'taken', loggedAt: '2027-01-10T07:00:00Z', loggedByName: null },
  );

  expect(await listQueuedKinds()).toEqual(['put_shared_item']);
});

test('unshares a record when its profile is deleted', async () => {
  const { database, receiveEvents, listQueuedKinds } = await shareMedication();
  await receiveEvents([createIntakeEvent('Emre')]);

  await database.run('DELETE FROM profiles');

  expect(await listQueuedKinds()).toEqual(['delete_shared_item']);
});
