import type { Database, ReadTracker, SqlConnection, SqlExecutor } from './database.types';

const ROW_EVENTS = ['INSERT', 'UPDATE', 'DELETE'];

export interface ChangeTracking {
  /** Call at the end of a transaction. Returns the names of the tables that it changed. */
  takeChangedTables(): Promise<string[]>;
  /** Call once those changes are committed. */
  recordCommit(tableNames: string[]): void;
  trackReads(database: Database): ReadTracker;
}

function createTrigger(tableName: string, event: string): string {
  // `OR IGNORE` would not do: the conflict policy of the triggering statement overrides it.
  return `
    CREATE TEMP TRIGGER IF NOT EXISTS "track_${event}_${tableName}" AFTER ${event} ON "${tableName}"
    WHEN NOT EXISTS (SELECT 1 FROM changed_tables WHERE name = '${tableName}')
    BEGIN INSERT INTO changed_tables VALUES ('${tableName}'); END;`;
}

/** Uses temporary triggers, which also see the writes of other triggers and of cascades. */
export async function startChangeTracking(connection: SqlConnection): Promise<ChangeTracking> {
  const tables = await connection.getAll<{ name: string }>(
    "SELECT name FROM sqlite_master WHERE type = 'table' AND name NOT LIKE 'sqlite%'",
  );
  await connection.executeScript(`
    PRAGMA temp_store = MEMORY;
    CREATE TEMP TABLE IF NOT EXISTS changed_tables (name TEXT PRIMARY KEY);
    ${tables.flatMap(({ name }) => ROW_EVENTS.map((event) => createTrigger(name, event))).join('')}`);

  let commitCount = 0;
  const lastCommitByTable = new Map<string, number>();

  return {
    async takeChangedTables() {
      const rows = await connection.getAll<{ name: string }>(
        'DELETE FROM changed_tables RETURNING name',
      );
      return rows.map(({ name }) => name);
    },
    recordCommit(tableNames) {
      commitCount += 1;
      for (const name of tableNames) lastCommitByTable.set(name, commitCount);
    },
    trackReads(database) {
      const initialCommitCount = commitCount;
      const statements = new Set<string>();
      const isRead = (tableName: string): boolean =>
        [...statements].some((sql) => sql.includes(tableName));
      const trackExecutor = (executor: SqlExecutor): SqlExecutor => ({
        run: executor.run,
        getAll(sql, parameters) {
          statements.add(sql);
          return executor.getAll(sql, parameters);
        },
      });
      return {
        database: {
          ...database,
          ...trackExecutor(database),
          runTransaction: (task) =>
            database.runTransaction((transaction) => task(trackExecutor(transaction))),
        },
        isStale: () =>
          [...lastCommitByTable].some(
            ([tableName, lastCommit]) => lastCommit > initialCommitCount && isRead(tableName),
          ),
      };
    },
  };
}
