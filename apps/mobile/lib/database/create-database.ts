import { createSerializer } from '@/lib/serializer';

import type { Database, Migration, SqlConnection, SqlExecutor } from './database.types';

async function runInTransaction<Result>(
  connection: SqlConnection,
  task: () => Promise<Result>,
): Promise<Result> {
  await connection.executeScript('BEGIN');
  try {
    const result = await task();
    await connection.executeScript('COMMIT');
    return result;
  } catch (error) {
    await connection.executeScript('ROLLBACK');
    throw error;
  }
}

async function applyMigrations(connection: SqlConnection, migrations: Migration[]): Promise<void> {
  await connection.executeScript('CREATE TABLE IF NOT EXISTS migrations (name TEXT PRIMARY KEY)');
  const rows = await connection.getAll<{ name: string }>('SELECT name FROM migrations');
  const appliedNames = new Set(rows.map((row) => row.name));
  for (const migration of migrations.filter(({ name }) => !appliedNames.has(name))) {
    await runInTransaction(connection, async () => {
      await connection.executeScript(migration.sql);
      await connection.run('INSERT INTO migrations (name) VALUES (?)', [migration.name]);
    });
  }
}

/** Migrates `connection` and serializes all access, since one connection has one transaction. */
export async function createDatabase(
  connection: SqlConnection,
  migrations: Migration[],
): Promise<Database> {
  await connection.executeScript('PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON');
  await applyMigrations(connection, migrations);

  const listeners = new Set<() => void>();
  const serialize = createSerializer();

  async function runTransaction<Result>(
    task: (transaction: SqlExecutor) => Promise<Result>,
  ): Promise<Result> {
    let changedRowCount = 0;
    const transaction: SqlExecutor = {
      getAll: (sql, parameters) => connection.getAll(sql, parameters),
      run: async (sql, parameters) => {
        const rowCount = await connection.run(sql, parameters);
        changedRowCount += rowCount;
        return rowCount;
      },
    };
    const result = await serialize(() => runInTransaction(connection, () => task(transaction)));
    if (changedRowCount > 0) listeners.forEach((listener) => listener());
    return result;
  }

  return {
    runTransaction,
    run: (sql, parameters) => runTransaction((transaction) => transaction.run(sql, parameters)),
    getAll: (sql, parameters) => serialize(() => connection.getAll(sql, parameters)),
    subscribe: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    close: () => serialize(() => connection.close()),
  };
}
