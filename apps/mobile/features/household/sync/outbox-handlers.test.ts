import { storedConsentVersion } from '@/features/account/account.repository';
import { insertPharmacyItem } from '@/features/pharmacy';
import { listSharedRecords, setRecordShared } from '@/features/sharing';
import { ApiError } from '@/lib/api';
import { AppError } from '@/lib/app-error';
import { listEntries } from '@/lib/outbox';
import { createTestDependencies } from '@/test/dependencies';

import { HOUSEHOLD_OUTBOX_HANDLERS } from './outbox-handlers';

const CONFLICT = new ApiError({
  status: 409,
  data: { code: 'version_conflict', message: 'Stale', details: { currentVersion: 5 } },
});

/** Shares a pharmacy item and sends it once, as version 1. */
async function shareItem() {
  const putItem = jest.fn().mockResolvedValue({ version: 1 });
  const credentials = { accountId: 'owner' };
  const dependencies = await createTestDependencies({
    api: { session: { getCredentials: async () => credentials } },
    routes: {
      'get /households': () => ({ id: 'household' }),
      'put /account/consent': () => undefined,
      'put /households/{id}/items/{itemId}': putItem,
    },
  });
  const { database } = dependencies;
  await storedConsentVersion.set(database, 1);
  const recordId = await insertPharmacyItem(database, {
    name: 'Plaster',
    pzn: null,
    quantity: 10,
    unit: 'piece',
    expiry: null,
    location: null,
    medicationId: null,
  });
  await setRecordShared(database, 'pharmacy', recordId, true);
  const [entry] = await listEntries(database);
  const sendItem = () => HOUSEHOLD_OUTBOX_HANDLERS.put_shared_item(dependencies, entry);
  await sendItem();
  return { database, credentials, putItem, sendItem };
}

test("continues from the server's version after a lost response", async () => {
  const { putItem, sendItem } = await shareItem();
  putItem
    .mockRejectedValueOnce(new AppError('network_unavailable', 'Simulated failure'))
    .mockRejectedValueOnce(CONFLICT);

  await expect(sendItem()).rejects.toThrow('Simulated failure');
  await expect(sendItem()).rejects.toBe(CONFLICT);
  await sendItem();

  expect(putItem.mock.lastCall[0].body.version).toBe(5);
});

test('leaves an item to another phone that has written it', async () => {
  const { database, putItem, sendItem } = await shareItem();
  putItem.mockRejectedValueOnce(CONFLICT);

  await sendItem();

  expect(await listSharedRecords(database)).toEqual([]);
  expect(await listEntries(database)).toEqual([]);
});

test("does not send an item to another account's household", async () => {
  const { credentials, putItem, sendItem } = await shareItem();
  credentials.accountId = 'other';

  await sendItem();

  expect(putItem).toHaveBeenCalledTimes(1);
});
