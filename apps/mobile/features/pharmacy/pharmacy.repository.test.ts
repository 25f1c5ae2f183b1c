import { logDose, undoDose } from '@/features/medications/doses/doses.repository';
import { deleteMedication, insertMedication } from '@/features/medications/medications.repository';
import { insertProfile } from '@/features/profiles/profiles.repository';
import { createTestDatabase } from '@/test/database';

import {
  addPharmacyQuantity,
  countPharmacyItems,
  findPharmacyItem,
  insertPharmacyItem,
  updatePharmacyItem,
} from './pharmacy.repository';

let database;
let profileId;
let medicationId;

beforeEach(async () => {
  database = await createTestDatabase();
  profileId = await insertProfile(database, { displayName: 'Anna' });
  const medication = { profileId, name: 'Ramipril', form: 'tablet', source: 'manual' };
  medicationId = await insertMedication(database, medication, new Date(2027, 0, 1));
});

function insertItem(overrides = {}) {
  const item = { name: 'Ramipril', pzn: null, quantity: 10, unit: 'tablet', expiry: null };
  return insertPharmacyItem(database, { ...item, location: null, medicationId, ...overrides });
}

function createDose(overrides = {}) {
  const key = { medicationId, localDate: '2027-01-10', slotId: 'morning' };
  const values = { time: '08:00', amount: 1, unit: 'tablet', strength: null, isExtra: false };
  return { ...key, ...values, ...overrides };
}

function logIntake(overrides = {}, state = 'taken') {
  const intake = { state, loggedAt: '2027-01-10T07:00:00.000Z', loggedByName: null };
  return logDose(database, createDose(overrides), intake);
}

async function getQuantity(itemId) {
  return (await findPharmacyItem(database, itemId)).quantity;
}

test.each([2, 3, 4, 8, 10])('counts %d equal parts as exactly one unit', async (partCount) => {
  const itemId = await insertItem();
  for (let index = 0; index < partCount; index += 1) {
    await logIntake({ slotId: `slot-${index}`, amount: 1 / partCount });
  }
  expect(await getQuantity(itemId)).toBe(9);
});

test('counts a dose that is logged twice once', async () => {
  const itemId = await insertItem();
  await logIntake();
  await logIntake();
  expect(await getQuantity(itemId)).toBe(9);
});

test('counts a skipped dose only after it becomes taken', async () => {
  const itemId = await insertItem();
  await logIntake({}, 'skipped');
  expect(await getQuantity(itemId)).toBe(10);
  await logIntake();
  expect(await getQuantity(itemId)).toBe(9);
});

test('restores a taken dose that becomes skipped', async () => {
  const itemId = await insertItem();
  await logIntake();
  await logIntake({}, 'skipped');
  expect(await getQuantity(itemId)).toBe(10);
});

test('stops at zero, and restores only the deducted amount on undo', async () => {
  const itemId = await insertItem({ quantity: 0.5 });
  await logIntake({ amount: 2 });
  expect(await getQuantity(itemId)).toBe(0);
  await undoDose(database, createDose());
  expect(await getQuantity(itemId)).toBe(0.5);
});

test('restores nothing for a dose that was logged before the item existed', async () => {
  await logIntake();
  const itemId = await insertItem();
  await undoDose(database, createDose());
  expect(await getQuantity(itemId)).toBe(10);
});

test.each([
  ['piece', 'tablet', 9],
  ['tablet', 'piece', 9],
  [null, 'tablet', 9],
  ['tablet', 'pack', 10],
  ['mg', 'tablet', 10],
  ['drop', 'ml', 10],
])('a dose in %s leaves an item in %s at %d', async (doseUnit, itemUnit, expectedQuantity) => {
  const itemId = await insertItem({ unit: itemUnit });
  await logIntake({ unit: doseUnit });
  expect(await getQuantity(itemId)).toBe(expectedQuantity);
});

test('empties the package that expires next, then continues with another valid one', async () => {
  const itemIds = [
    await insertItem({ expiry: '2026-12-31' }),
    await insertItem({ expiry: '2028-05-31' }),
    await insertItem({ expiry: '2027-05-31', quantity: 0.5 }),
  ];
  await logIntake({ amount: 2 });
  expect(await Promise.all(itemIds.map(getQuantity))).toEqual([10, 8.5, 0]);
});

test.each([
  ['medication', () => deleteMedication(database, medicationId)],
  ['profile', () => database.run('DELETE FROM profiles WHERE id = ?', [profileId])],
])('keeps the item and its quantity when the %s is deleted', async (_, deleteRecord) => {
  const itemId = await insertItem();
  await logIntake();
  await deleteRecord();
  expect(await findPharmacyItem(database, itemId)).toMatchObject({
    quantity: 9,
    medicationId: null,
  });
});

test('keeps a dose that was logged during an edit of other fields', async () => {
  const itemId = await insertItem();
  const item = await findPharmacyItem(database, itemId);
  await logIntake();
  await updatePharmacyItem(database, itemId, { ...item, quantity: undefined, location: 'Kitchen' });
  expect(await getQuantity(itemId)).toBe(9);
});

test('adds a delta without going below zero', async () => {
  const itemId = await insertItem();
  await addPharmacyQuantity(database, itemId, -12);
  await addPharmacyQuantity(database, itemId, 3);
  expect(await getQuantity(itemId)).toBe(3);
});

test('counts an item as expired from the day after its expiry', async () => {
  for (const expiry of [null, '2027-01-09', '2027-01-10']) await insertItem({ expiry });

  expect(await countPharmacyItems(database, '2027-01-10')).toEqual({
    itemCount: 3,
    expiredCount: 1,
  });
});
