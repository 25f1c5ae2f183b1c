import initSqlJs from 'sql.js';

import { createDatabase, MIGRATIONS } from '@/lib/database';

const sqlJs = initSqlJs();

/** An empty in-memory SQLite connection. */
export async function createTestConnection() {
  const sqlite = new (await sqlJs).Database();
  return {
    executeScript: async (sql) => void sqlite.exec(sql),
    run: async (sql, parameters = []) => sqlite.run(sql, parameters).getRowsModified(),
    getAll: async (sql, parameters = []) => {
      const statement = sqlite.prepare(sql, parameters);
      const rows = [];
      while (statement.step()) rows.push(statement.getAsObject());
      statement.free();
      return rows;
    },
    close: async () => sqlite.close(),
  };
}

/** The app's real schema in memory. */
export async function createTestDatabase() {
  return createDatabase(await createTestConnection(), MIGRATIONS);
}
