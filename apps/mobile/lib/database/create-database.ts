import { createSerializer } from '@/lib/serializer';

import { startChangeTracking } from './change-tracking';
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
    // After a full disk SQLite has rolled back already, and ROLLBACK's error would hide the cause.
    await connection.executeScript('ROLLBACK').catch(() => undefined);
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

  const changeTracking = await startChangeTracking(connection);
  const listeners = new Set<() => void>();
  const serialize = createSerializer();

  async function runTransaction<Result>(
    task: (transaction: SqlExecutor) => Promise<Result>,
  ): Promise<Result> {
    const { result, changedTables } = await serialize(() =>
      runInTransaction(connection, async () => ({
        result: await task(connection),
        changedTables: await changeTracking.takeChangedTables(),
      })),
    );
    if (changedTables.length > 0) {
      changeTracking.recordCommit(changedTables);
      listeners.forEach((listener) => listener());
    }
    return result;
  }

  const database: Database = {
    run: (sql, parameters) => runTransaction((transaction) => transaction.run(sql, parameters)),
    getAll: (sql, parameters) => serialize(() => connection.getAll(sql, parameters)),
    runTransaction,
    trackReads: () => changeTracking.trackReads(database),
    subscribe: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    close: () => serialize(() => connection.close()),
  };
  return database;
}
