import { showToast } from '@/components/ui';
import { sendConsent } from '@/features/account';
import {
  deleteSharedRecord,
  fetchHousehold,
  listSharedRecords,
  saveItemVersion,
} from '@/features/sharing';
import { ApiError, isPermanentRejection } from '@/lib/api';
import { hasErrorCode } from '@/lib/app-error';
import type { Dependencies, OutboxHandlers } from '@/lib/dependencies';
import { getErrorText, i18n } from '@/lib/i18n';
import type { OutboxEntry } from '@/lib/outbox';

import { readItemContent } from './item-content';

async function sendItem(dependencies: Dependencies, itemId: string): Promise<void> {
  const { api, database } = dependencies;
  const household = await fetchHousehold(api);
  // One transaction keeps `appliedEventCount` consistent with the data that includes the events.
  const body = await database.runTransaction(async (transaction) => {
    const record = (await listSharedRecords(transaction)).find(
      (candidate) => candidate.itemId === itemId,
    );
    const content = record && (await readItemContent(transaction, record, new Date()));
    return content && { ...content, version: record.version };
  });
  if (!household || !body) return deleteSharedRecord(database, itemId);

  await sendConsent(dependencies);
  const { version } = await api.request('put', '/households/{id}/items/{itemId}', {
    path: { id: household.id, itemId },
    body,
  });
  await saveItemVersion(database, itemId, version);
}

async function putSharedItem(
  dependencies: Dependencies,
  { subjectId: itemId }: OutboxEntry,
): Promise<void> {
  try {
    await sendItem(dependencies, itemId);
  } catch (error) {
    // Only the owner writes an item, so a conflict means a lost response: retry on its version.
    if (error instanceof ApiError && error.details?.currentVersion !== undefined) {
      await saveItemVersion(dependencies.database, itemId, error.details.currentVersion);
      throw error;
    }
    if (!isPermanentRejection(error) && !hasErrorCode(error, 'consent_required')) throw error;
    await deleteSharedRecord(dependencies.database, itemId);
    showToast({
      text: `${i18n.t('sharingStopped', { ns: 'household' })} ${getErrorText(error)}`,
      isError: true,
    });
  }
}

async function deleteSharedItem(
  { api }: Dependencies,
  { subjectId: itemId }: OutboxEntry,
): Promise<void> {
  const household = await fetchHousehold(api);
  if (!household) return;
  try {
    await api.request('delete', '/households/{id}/items/{itemId}', {
      path: { id: household.id, itemId },
    });
  } catch (error) {
    if (!isPermanentRejection(error)) throw error;
  }
}

export const HOUSEHOLD_OUTBOX_HANDLERS: OutboxHandlers = {
  put_shared_item: putSharedItem,
  delete_shared_item: deleteSharedItem,
};
