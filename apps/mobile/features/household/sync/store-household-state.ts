import { listIntakeLogs, logDose } from '@/features/medications';
import { addPharmacyQuantity } from '@/features/pharmacy';
import {
  deleteSharedRecord,
  enqueueItemUpdate,
  isLinkedToAccount,
  listSharedRecords,
  saveItemLink,
  saveAppliedEventCount,
  type HouseholdState,
  type SharedItem,
  type SharedRecord,
} from '@/features/sharing';
import type { Schemas } from '@/lib/api';
import type { Database, SqlExecutor } from '@/lib/database';

import { isLogSuperseding, toIntakeLog } from './intake-events';

async function applyEvent(
  transaction: SqlExecutor,
  recordId: string,
  event: Schemas['ItemEvent'],
): Promise<void> {
  if (event.type === 'stock_change')
    return addPharmacyQuantity(transaction, recordId, event.quantityDelta);
  const log = toIntakeLog(recordId, event);
  const existingLogs = await listIntakeLogs(transaction, [recordId], {
    startDate: log.localDate,
    endDate: log.localDate,
  });
  if (isLogSuperseding(log, existingLogs)) await logDose(transaction, log, log);
}

async function applyNewEvents(
  transaction: SqlExecutor,
  record: SharedRecord,
  { events }: SharedItem,
): Promise<void> {
  if (events.length <= record.appliedEventCount) return;
  for (const event of events.slice(record.appliedEventCount))
    await applyEvent(transaction, record.recordId, event);
  await saveAppliedEventCount(transaction, record.itemId, events.length);
  await enqueueItemUpdate(transaction, record.itemId);
}

/** Stores members' events in this phone's records, and unlinks items that the server has dropped. */
export function storeHouseholdState(
  database: Database,
  { accountId, items, priorRecords }: HouseholdState,
): Promise<void> {
  const itemsById = new Map(items.map((item) => [item.id, item]));
  const sentItemIds = new Set(
    priorRecords
      .filter((record) => record.version > 0 && record.accountId === accountId)
      .map(({ itemId }) => itemId),
  );
  return database.runTransaction(async (transaction) => {
    for (const record of await listSharedRecords(transaction)) {
      const item = itemsById.get(record.itemId);
      if (item && !isLinkedToAccount(record, accountId)) {
        // Signing in has moved the item, or this phone, to the account.
        await saveItemLink(transaction, item.id, { ...record, accountId });
        await enqueueItemUpdate(transaction, item.id);
      }
      if (item) await applyNewEvents(transaction, record, item);
      else if (sentItemIds.has(record.itemId)) await deleteSharedRecord(transaction, record.itemId);
    }
  });
}
