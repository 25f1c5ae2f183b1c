import DataLoader from 'dataloader';
import type { Pool } from 'pg';

const MAX_BATCH_SIZE = 50;

/**
 * Returns a function that runs `text` as a prepared statement. Calls in the same turn of the event
 * loop share one round trip, and nothing is cached. In `text`, `$n` is the array of all calls'
 * nth value, and each row names its call in a column `call_number`, which counts from 1.
 */
export function defineBatchedQuery<TValues extends unknown[], TRow>(
  name: string,
  text: string,
): (pool: Pool, ...values: TValues) => Promise<TRow[]> {
  const loadersByPool = new WeakMap<Pool, DataLoader<TValues, TRow[]>>();

  async function runBatch(pool: Pool, calls: readonly TValues[]): Promise<TRow[][]> {
    const values = calls[0]?.map((_, index) => calls.map((call) => call[index]));
    const { rows } = await pool.query({ name, text, values });
    const rowsByCall = calls.map((): TRow[] => []);
    for (const { call_number, ...row } of rows) rowsByCall[call_number - 1]?.push(row);
    return rowsByCall;
  }

  return (pool, ...values) => {
    let loader = loadersByPool.get(pool);
    if (!loader) {
      loader = new DataLoader((calls) => runBatch(pool, calls), {
        cache: false,
        maxBatchSize: MAX_BATCH_SIZE,
        batchScheduleFn: setImmediate,
      });
      loadersByPool.set(pool, loader);
    }
    return loader.load(values);
  };
}
