import { randomUUID } from 'expo-crypto';

import type { SqlExecutor } from '@/lib/database';
import { cancelMessage, enqueueMessage } from '@/lib/outbox';

import type { Category } from './sharing.types';

export interface ItemLink {
  /** `null` until the item is first sent. */
  accountId: string | null;
  /** The server's version of the item; 0 until it has been sent. */
  version: number;
  /** `false` after a lost response or an import: the next request may replace a higher version. */
  isVersionCertain: boolean;
}

export interface SharedRecord extends ItemLink {
  recordId: string;
  itemId: string;
  category: Category;
  appliedEventCount: number;
}

async function selectSharedRecords(
  executor: SqlExecutor,
  condition: string,
  parameters: string[],
): Promise<SharedRecord[]> {
  const rows = await executor.getAll<SharedRecord>(
    `SELECT record_id AS recordId, item_id AS itemId, category, account_id AS accountId, version,
            is_version_certain AS isVersionCertain, applied_event_count AS appliedEventCount
     FROM shared_records WHERE ${condition}`,
    parameters,
  );
  return rows.map((row) => ({ ...row, isVersionCertain: Boolean(row.isVersionCertain) }));
}

export function listSharedRecords(executor: SqlExecutor): Promise<SharedRecord[]> {
  return selectSharedRecords(executor, 'true', []);
}

export async function findSharedRecord(
  executor: SqlExecutor,
  itemId: string,
): Promise<SharedRecord | null> {
  const [record] = await selectSharedRecords(executor, 'item_id = ?', [itemId]);
  return record ?? null;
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

/** Ends this phone's link and leaves the item on the server. */
export async function unlinkSharedRecord(transaction: SqlExecutor, itemId: string): Promise<void> {
  await deleteSharedRecord(transaction, itemId);
  await cancelMessage(transaction, { kind: 'delete_shared_item', subjectId: itemId });
}

export async function saveItemLink(
  executor: SqlExecutor,
  itemId: string,
  { accountId, version, isVersionCertain }: ItemLink,
): Promise<void> {
  await executor.run(
    'UPDATE shared_records SET account_id = ?, version = ?, is_version_certain = ? WHERE item_id = ?',
    [accountId, version, Number(isVersionCertain), itemId],
  );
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
