import { scheduleAccountDeletion } from '@/features/account';
import type { Dependencies } from '@/lib/dependencies';
import { selectProfile } from '@/store/active-profile';
import { DEFAULT_PREFERENCES, updatePreferences } from '@/store/preferences';
import { selectSharedProfile } from '@/store/shared-profile';

/**
 * Erases the phone and schedules the account's deletion; needs no connection. No screen or
 * background task may be mounted, and `dependencies` are unusable afterwards.
 */
export async function eraseAllData(dependencies: Dependencies): Promise<void> {
  const { database, device } = dependencies;
  try {
    await scheduleAccountDeletion(dependencies);
  } finally {
    await database.close();
  }
  await device.databaseFile.erase();
  device.files.deleteTemporaryFiles();
  selectProfile(null);
  selectSharedProfile(null);
  updatePreferences(DEFAULT_PREFERENCES);
  for (const notificationId of await device.notifications.listPendingIds()) {
    await device.notifications.cancel(notificationId);
  }
  await device.notifications.dismissAll();
}
