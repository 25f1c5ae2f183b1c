import { createTestConnection } from '@/test/database';

import { createDatabase } from './create-database';

const SCHEMA = `
  CREATE TABLE parents (id INTEGER PRIMARY KEY);
  CREATE TABLE children (parent_id INTEGER REFERENCES parents ON DELETE CASCADE);
  INSERT INTO parents VALUES (1);
  INSERT INTO children VALUES (1);`;

let database;
let tracker;

beforeEach(async () => {
  database = await createDatabase(await createTestConnection(), [{ name: '1', sql: SCHEMA }]);
  tracker = database.trackReads();
  await tracker.database.getAll('SELECT * FROM children');
});

test('a write to a table that was read makes the read stale', async () => {
  await database.run('INSERT INTO children VALUES (1), (1)');

  expect(tracker.isStale()).toBe(true);
});

test('a cascade into a table that was read makes the read stale', async () => {
  await database.run('DELETE FROM parents');

  expect(tracker.isStale()).toBe(true);
});

test('a write to another table leaves the read current', async () => {
  await database.run('INSERT INTO parents VALUES (2)');

  expect(tracker.isStale()).toBe(false);
});

test('a write that was rolled back leaves the read current', async () => {
  await expect(
    database.runTransaction(async (transaction) => {
      await transaction.run('DELETE FROM children');
      throw new Error('Simulated failure');
    }),
  ).rejects.toThrow('Simulated failure');
  await database.run('INSERT INTO parents VALUES (2)');

  expect(tracker.isStale()).toBe(false);
});
