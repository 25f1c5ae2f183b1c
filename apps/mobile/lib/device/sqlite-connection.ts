import type { SQLiteDatabase } from 'expo-sqlite';

import type { SqlConnection } from '@/lib/database';

export function createSqliteConnection(sqlite: SQLiteDatabase): SqlConnection {
  return {
    executeScript: (sql) => sqlite.execAsync(sql),
    run: async (sql, parameters = []) => (await sqlite.runAsync(sql, parameters)).changes,
    getAll: (sql, parameters = []) => sqlite.getAllAsync(sql, parameters),
    close: () => sqlite.closeAsync(),
  };
}
