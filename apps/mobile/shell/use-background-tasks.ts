import { useEffect } from 'react';

import { useAccountRefresh, useIsAccountDeletionPending } from '@/features/account';
import { BACKUP_OUTBOX_HANDLERS } from '@/features/backup';
import { usePurchaseRecovery } from '@/features/credits';
import { HOUSEHOLD_OUTBOX_HANDLERS, useHouseholdSync } from '@/features/household';
import { useReminders } from '@/features/reminders';
import { REPORT_OUTBOX_HANDLERS, useJobPolling } from '@/features/reports';
import { useDependencies, type OutboxHandlers } from '@/lib/dependencies';
import { startOutbox } from '@/lib/outbox';
import { subscribeToResume } from '@/lib/query';

const OUTBOX_HANDLERS: OutboxHandlers = {
  ...REPORT_OUTBOX_HANDLERS,
  ...HOUSEHOLD_OUTBOX_HANDLERS,
  ...BACKUP_OUTBOX_HANDLERS,
};

function useOutbox(): void {
  const dependencies = useDependencies();
  useEffect(() => {
    const outbox = startOutbox({
      database: dependencies.database,
      sendEntry: (entry, signal) => {
        const handleEntry = OUTBOX_HANDLERS[entry.kind];
        if (!handleEntry) throw new Error(`No outbox handler for kind ${entry.kind}`);
        return handleEntry(dependencies, entry, signal);
      },
    });
    const unsubscribe = subscribeToResume(outbox.retryNow);
    return () => {
      unsubscribe();
      outbox.stop();
    };
  }, [dependencies]);
}

/** Everything that runs for as long as the app is open, whichever screen it shows. */
export function useBackgroundTasks(): void {
  useOutbox();
  useAccountRefresh();
  useIsAccountDeletionPending();
  usePurchaseRecovery();
  useJobPolling();
  useHouseholdSync();
  useReminders();
}
