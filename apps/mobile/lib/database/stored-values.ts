import type { SqlExecutor } from './database.types';

export interface StoredValue<Value> {
  get(executor: SqlExecutor): Promise<Value | null>;
  set(executor: SqlExecutor, value: Value | null): Promise<void>;
}

/** Defines one JSON value in the encrypted database, for state that needs no table of its own. */
export function defineStoredValue<Value>(key: string): StoredValue<Value> {
  return {
    async get(executor) {
      const [row] = await executor.getAll<{ json: string }>(
        'SELECT json FROM stored_values WHERE key = ?',
        [key],
      );
      return row ? (JSON.parse(row.json) as Value) : null;
    },
    async set(executor, value) {
      await executor.run(
        `INSERT INTO stored_values (key, json) VALUES (?, ?)
         ON CONFLICT (key) DO UPDATE SET json = excluded.json WHERE json <> excluded.json`,
        [key, JSON.stringify(value)],
      );
    },
  };
}
