import { createTestConnection } from '@/test/database';

import { createDatabase } from './create-database';

const MIGRATIONS = [{ name: '1-items', sql: 'CREATE TABLE items (name TEXT)' }];

const createItemDatabase = async () => createDatabase(await createTestConnection(), MIGRATIONS);
const insertItem = (executor, name) => executor.run('INSERT INTO items VALUES (?)', [name]);

test('applies a migration only once', async () => {
  const connection = await createTestConnection();
  await insertItem(await createDatabase(connection, MIGRATIONS), 'kept');

  const database = await createDatabase(connection, MIGRATIONS);

  expect(await database.getAll('SELECT name FROM items')).toEqual([{ name: 'kept' }]);
});

test('rolls back a failed transaction without affecting a concurrent one', async () => {
  const database = await createItemDatabase();

  await Promise.allSettled([
    database.runTransaction(async (transaction) => {
      await insertItem(transaction, 'rolled back');
      throw new Error('Simulated failure');
    }),
    database.runTransaction((transaction) => insertItem(transaction, 'committed')),
  ]);

  expect(await database.getAll('SELECT name FROM items')).toEqual([{ name: 'committed' }]);
});

test('notifies subscribers only of commits that change a row', async () => {
  const database = await createItemDatabase();
  const listener = jest.fn();
  database.subscribe(listener);

  await database.run('DELETE FROM items');
  await insertItem(database, 'first');

  expect(listener).toHaveBeenCalledTimes(1);
});
