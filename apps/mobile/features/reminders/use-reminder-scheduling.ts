import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';

import { showToast } from '@/components/ui';
import { NOTIFICATION_PERMISSION_KEY, useNotificationPermission } from '@/features/medications';
import { useDependencies } from '@/lib/dependencies';
import { i18n } from '@/lib/i18n';
import { subscribeToResume } from '@/lib/query';
import { usePreferences } from '@/store/preferences';

import { createReminderScheduler } from './reminder-scheduler';

/** Reschedules at launch, on resume, and when data, preferences or the permission change. */
export function useReminderScheduling(): void {
  const dependencies = useDependencies();
  const queryClient = useQueryClient();
  const permission = useNotificationPermission().data;
  const scheduler = useMemo(
    () =>
      createReminderScheduler(
        dependencies,
        () => void queryClient.invalidateQueries({ queryKey: NOTIFICATION_PERMISSION_KEY }),
      ),
    [dependencies, queryClient],
  );

  useEffect(() => {
    if (!permission) return;
    let isMounted = true;
    function synchronize(): void {
      scheduler.synchronize().catch(() => {
        // After unmounting, the database is closed, and the next launch reschedules.
        if (isMounted) showToast({ text: i18n.t('reminders:failed'), isError: true });
      });
    }

    synchronize();
    const unsubscribeFunctions = [
      dependencies.database.subscribe(() => {
        if (scheduler.isPlanStale()) synchronize();
      }),
      usePreferences.subscribe(synchronize),
      subscribeToResume(() => {
        scheduler.clearCache();
        synchronize();
      }),
    ];
    return () => {
      isMounted = false;
      unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    };
  }, [dependencies, scheduler, permission]);
}
