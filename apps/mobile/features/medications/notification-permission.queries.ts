import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { defineStoredValue } from '@/lib/database';
import { useDependencies } from '@/lib/dependencies';
import type { NotificationPermission } from '@/lib/device';
import { useAppMutation, useLocalQuery, type Mutation } from '@/lib/query';

export const NOTIFICATION_PERMISSION_KEY = ['notificationPermission'];

const storedHasOpenedAlarmSettings = defineStoredValue<boolean>('has_opened_exact_alarm_settings');

/** Read again whenever the app returns to the foreground, such as from the system settings. */
export function useNotificationPermission(): UseQueryResult<NotificationPermission> {
  const { notifications } = useDependencies().device;
  return useQuery({
    queryKey: NOTIFICATION_PERMISSION_KEY,
    queryFn: () => notifications.getPermission(),
    networkMode: 'always',
    refetchOnWindowFocus: 'always',
  });
}

/** The permission's state cannot be read, so the hint stays until the user opens its settings. */
export function useIsExactAlarmHintVisible(): boolean {
  const { openExactAlarmSettings } = useDependencies().device.notifications;
  const query = useLocalQuery(['hasOpenedAlarmSettings'], storedHasOpenedAlarmSettings.get);
  return openExactAlarmSettings !== null && query.isSuccess && !query.data;
}

export function useOpenExactAlarmSettings(): Mutation<void> {
  return useAppMutation(async ({ database, device }) => {
    await device.notifications.openExactAlarmSettings?.();
    await storedHasOpenedAlarmSettings.set(database, true);
  });
}
