import { showToast } from '@/components/ui';
import { sendConsent } from '@/features/account';
import {
  deleteSharedRecord,
  fetchHousehold,
  findSharedRecord,
  isLinkedToAccount,
  saveItemLink,
  unlinkSharedRecord,
  type SharedRecord,
} from '@/features/sharing';
import { ApiError, isPermanentRejection } from '@/lib/api';
import { hasErrorCode } from '@/lib/app-error';
import type { Dependencies, OutboxHandlers } from '@/lib/dependencies';
import { getErrorText, i18n } from '@/lib/i18n';
import type { OutboxEntry } from '@/lib/outbox';

import { readItemContent } from './item-content';

async function sendItem(dependencies: Dependencies, record: SharedRecord): Promise<void> {
  const { api, database } = dependencies;
  const { itemId } = record;
  const { accountId } = await api.session.getCredentials();
  if (!isLinkedToAccount(record, accountId)) return;

  const household = await fetchHousehold(api);
  // One transaction keeps `appliedEventCount` consistent with the data that includes the events.
  const content = await database.runTransaction(async (transaction) => {
    const currentRecord = await findSharedRecord(transaction, itemId);
    return currentRecord && readItemContent(transaction, currentRecord, new Date());
  });
  if (!household || !content) return deleteSharedRecord(database, itemId);

  await sendConsent(dependencies);
  await saveItemLink(database, itemId, {
    accountId,
    version: record.version,
    isVersionCertain: false,
  });
  const { version } = await api.request('put', '/households/{id}/items/{itemId}', {
    path: { id: household.id, itemId },
    body: { ...content, version: record.version },
  });
  await saveItemLink(database, itemId, { accountId, version, isVersionCertain: true });
}

async function putSharedItem(
  dependencies: Dependencies,
  { subjectId: itemId }: OutboxEntry,
): Promise<void> {
  const { database } = dependencies;
  const record = await findSharedRecord(database, itemId);
  if (!record) return;
  try {
    await sendItem(dependencies, record);
  } catch (error) {
    if (error instanceof ApiError && error.details?.currentVersion !== undefined) {
      // No response was lost, so another phone of this account has taken the item over.
      if (record.isVersionCertain)
        return database.runTransaction((transaction) => unlinkSharedRecord(transaction, itemId));
      await saveItemLink(database, itemId, { ...record, version: error.details.currentVersion });
      throw error;
    }
    if (!isPermanentRejection(error) && !hasErrorCode(error, 'consent_required')) throw error;
    await deleteSharedRecord(database, itemId);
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
