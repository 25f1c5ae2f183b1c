import { randomUUID } from 'expo-crypto';

import type { SqlExecutor } from '@/lib/database';
import { enqueueMessage } from '@/lib/outbox';

import type { Category } from './sharing.types';

export interface SharedRecord {
  recordId: string;
  itemId: string;
  category: Category;
  /** The server's version of the item; 0 until it has been sent. */
  version: number;
  appliedEventCount: number;
}

export function listSharedRecords(executor: SqlExecutor): Promise<SharedRecord[]> {
  return executor.getAll(
    `SELECT record_id AS recordId, item_id AS itemId, category, version,
            applied_event_count AS appliedEventCount
     FROM shared_records`,
  );
}

export function enqueueItemUpdate(executor: SqlExecutor, itemId: string): Promise<void> {
  return enqueueMessage(executor, { kind: 'put_shared_item', subjectId: itemId });
}

/** Triggers send each later change of a shared record, and its deletion, through the outbox. */
export async function setRecordShared(
  executor: SqlExecutor,
  category: Category,
  recordId: string,
  isShared: boolean,
): Promise<void> {
  if (!isShared) {
    await executor.run('DELETE FROM shared_records WHERE record_id = ?', [recordId]);
    return;
  }
  const itemId = randomUUID();
  const insertedRowCount = await executor.run(
    'INSERT INTO shared_records (record_id, item_id, category) VALUES (?, ?, ?) ON CONFLICT DO NOTHING',
    [recordId, itemId, category],
  );
  if (insertedRowCount > 0) await enqueueItemUpdate(executor, itemId);
}

export async function deleteSharedRecord(executor: SqlExecutor, itemId: string): Promise<void> {
  await executor.run('DELETE FROM shared_records WHERE item_id = ?', [itemId]);
}

export async function saveItemVersion(
  executor: SqlExecutor,
  itemId: string,
  version: number,
): Promise<void> {
  await executor.run('UPDATE shared_records SET version = ? WHERE item_id = ?', [version, itemId]);
}

export async function saveAppliedEventCount(
  executor: SqlExecutor,
  itemId: string,
  eventCount: number,
): Promise<void> {
  await executor.run('UPDATE shared_records SET applied_event_count = ? WHERE item_id = ?', [
    eventCount,
    itemId,
  ]);
}
