import { DEFAULT_PREFERENCES, updatePreferences, usePreferences } from '@/store/preferences';
import { createTestDependencies } from '@/test/dependencies';

import { eraseAllData } from './erase-all-data';

function createDependencies() {
  return createTestDependencies({
    api: { session: { close: async () => null } },
    device: {
      databaseFile: { erase: jest.fn() },
      files: { deleteTemporaryFiles: jest.fn() },
      notifications: {
        listPendingIds: async () => ['dose', 'visit'],
        cancel: jest.fn(),
        dismissAll: jest.fn(),
      },
    },
  });
}

test('cancels every pending notification', async () => {
  const dependencies = await createDependencies();

  await eraseAllData(dependencies);

  expect(dependencies.device.notifications.cancel.mock.calls).toEqual([['dose'], ['visit']]);
});

test('removes delivered notifications', async () => {
  const dependencies = await createDependencies();

  await eraseAllData(dependencies);

  expect(dependencies.device.notifications.dismissAll).toHaveBeenCalled();
});

test('resets the preferences', async () => {
  updatePreferences({ isAppLockEnabled: true, language: 'tr' });

  await eraseAllData(await createDependencies());

  expect(usePreferences.getState()).toEqual(DEFAULT_PREFERENCES);
});
