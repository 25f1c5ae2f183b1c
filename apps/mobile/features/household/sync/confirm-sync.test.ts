import { listSharedRecords, saveItemLink, setRecordShared } from '@/features/sharing';
import { createTestDependencies } from '@/test/dependencies';

import { confirmSync } from './confirm-sync';

const STATE = { accountId: 'owner', household: { id: 'household' } };

async function shareMedication() {
  const dependencies = await createTestDependencies({
    routes: { 'put /households/{id}/sync': () => undefined },
  });
  await setRecordShared(dependencies.database, 'meds', 'ramipril', true);
  const [{ itemId }] = await listSharedRecords(dependencies.database);
  await saveItemLink(dependencies.database, itemId, {
    accountId: 'owner',
    version: 1,
    isVersionCertain: true,
  });
  return dependencies;
}

test('confirms a sync when every change has been sent', async () => {
  const dependencies = await shareMedication();
  await dependencies.database.run('DELETE FROM outbox_entries');

  await confirmSync(dependencies, STATE);

  expect(dependencies.api.request).toHaveBeenCalledTimes(1);
});

test('confirms no sync while a change waits in the outbox', async () => {
  const dependencies = await shareMedication();

  await confirmSync(dependencies, STATE);

  expect(dependencies.api.request).not.toHaveBeenCalled();
});
