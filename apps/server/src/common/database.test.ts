import { expect, onTestFinished, test } from 'vitest';

import { createTemporaryData } from '../../test/temporary-data.js';
import { runInParallel, startTestServer } from '../../test/test-server.js';
import { migrateDatabase, runInTransaction } from './database.js';

test('migrates an empty database when five processes start together', async () => {
  const { databaseUrl, deleteData } = await createTemporaryData();
  onTestFinished(deleteData);

  await expect(runInParallel(5, () => migrateDatabase(databaseUrl))).resolves.toHaveLength(5);
});

test("rejects with the statement's error when the connection drops in a transaction", async () => {
  const { pool } = (await startTestServer({ role: 'api' })).dependencies;

  const transaction = runInTransaction(pool, (client) =>
    client.query('SELECT pg_terminate_backend(pg_backend_pid())'),
  );

  await expect(transaction).rejects.toMatchObject({ code: '57P01' });
});
