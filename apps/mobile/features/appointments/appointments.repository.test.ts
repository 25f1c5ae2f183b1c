import { insertProfile } from '@/features/profiles/profiles.repository';
import { createTestDatabase } from '@/test/database';

import { findAppointment, listAppointments, saveAppointment } from './appointments.repository';

const JANUARY = new Date('2027-01-01T00:00Z');
const FEBRUARY = new Date('2027-02-01T00:00Z');

let database;
let profileId;

beforeEach(async () => {
  database = await createTestDatabase();
  profileId = await insertProfile(database, { displayName: 'Anna' });
});

function saveFixture(fields) {
  return saveAppointment(database, {
    id: 'first',
    profileId,
    title: 'Cardiology',
    startsAt: '2027-01-14T09:30:00.000Z',
    durationMin: 30,
    place: null,
    remindMin: null,
    ...fields,
  });
}

test('saving an id again updates its appointment', async () => {
  await saveFixture();
  await saveFixture({ title: "Dr. O'Neill" });

  expect(await listAppointments(database, [profileId], JANUARY)).toMatchObject([
    { title: "Dr. O'Neill" },
  ]);
});

test('a range includes its start and excludes its end', async () => {
  await saveFixture({ id: 'start', startsAt: JANUARY.toISOString() });
  await saveFixture({ id: 'end', startsAt: FEBRUARY.toISOString() });

  expect(await listAppointments(database, [profileId], JANUARY, FEBRUARY)).toMatchObject([
    { id: 'start' },
  ]);
});

test("omits other profiles' appointments", async () => {
  await saveFixture({ profileId: await insertProfile(database, { displayName: 'Mehmet' }) });

  expect(await listAppointments(database, [profileId], JANUARY)).toEqual([]);
});

test('rejects a title of 81 characters', async () => {
  await expect(saveFixture({ title: 'a'.repeat(81) })).rejects.toThrow('CHECK constraint');
});

test('deleting a profile deletes its appointments', async () => {
  await saveFixture();
  await database.run('DELETE FROM profiles');

  expect(await findAppointment(database, 'first')).toBeNull();
});
