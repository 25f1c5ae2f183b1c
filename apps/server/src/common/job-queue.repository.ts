import type { Database } from './database.js';

export interface JobPayloads {
  translate: { translationId: string };
  consume_purchase: { encryptedRequest: string };
}

/** The job becomes visible to workers when `transaction` commits. */
export async function enqueueJob<TName extends keyof JobPayloads>(
  transaction: Database,
  name: TName,
  payload: JobPayloads[TName],
): Promise<void> {
  await transaction.query('SELECT graphile_worker.add_job($1, $2)', [name, payload]);
}
