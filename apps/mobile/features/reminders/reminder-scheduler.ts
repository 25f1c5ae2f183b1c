import type { Database, ReadTracker } from '@/lib/database';
import type { Dependencies } from '@/lib/dependencies';
import type { Notifications } from '@/lib/device';
import { i18n } from '@/lib/i18n';
import { createSerializer } from '@/lib/serializer';

import { listAppointmentCandidates } from './appointment-reminders';
import { getDoseCategory, listDoseCandidates } from './dose-reminders';
import { MAX_REMINDER_COUNT, planReminders, type ReminderPlan } from './plan-reminders';
import type { ReminderSubject } from './reminder.types';
import { getSnoozes } from './snoozes.repository';

const TEST_REMINDER_ID = 'test';
const TEST_REMINDER_DELAY_MS = 5_000;
const EMPTY_PLAN: ReminderPlan = { requests: [], overdueIds: [], resolvedIds: [] };

const CANDIDATE_SOURCES = [listDoseCandidates, listAppointmentCandidates];

export interface ReminderScheduler {
  /** Makes the pending notifications match the database. Calls made during a run share one rerun. */
  synchronize(): Promise<void>;
  /** Whether a table that the latest plan was made from has changed since. */
  isPlanStale(): boolean;
  /** Makes the next run send everything again, since Android drops alarms without notice. */
  clearCache(): void;
}

async function createPlan(database: Database): Promise<ReminderPlan> {
  const now = new Date();
  const candidateLists = await Promise.all(
    CANDIDATE_SOURCES.map((listCandidates) => listCandidates(database, now)),
  );
  return planReminders(candidateLists.flat(), {
    now,
    snoozes: await getSnoozes(database),
    renewalText: i18n.t('reminders:renew'),
  });
}

/** `onPermissionRequested` runs after the user has answered the system's permission dialog. */
export function createReminderScheduler(
  dependencies: Dependencies,
  onPermissionRequested: () => void,
): ReminderScheduler {
  const { notifications } = dependencies.device;
  const serialize = createSerializer();
  /** The last operation sent to the device for each notification id, to skip a repetition. */
  const sentOperations = new Map<string, string>();
  let configuredLanguage: string | null = null;
  let hasRequestedPermission = false;
  let planTracker: ReadTracker | null = null;
  let queuedRun: Promise<void> | null = null;

  async function configureOnce(): Promise<void> {
    const { language } = i18n;
    if (configuredLanguage === language) return;
    await notifications.configure(i18n.t('reminders:title'), [getDoseCategory()]);
    configuredLanguage = language;
  }

  /** Asks at most once per launch, and only when there is something to remind of. */
  async function ensurePermission({ requests }: ReminderPlan): Promise<boolean> {
    let permission = await notifications.getPermission();
    if (permission === 'requestable' && requests.length > 0 && !hasRequestedPermission) {
      hasRequestedPermission = true;
      permission = await notifications.requestPermission();
      onPermissionRequested();
    }
    return permission === 'granted';
  }

  async function applyPlan({ requests, overdueIds, resolvedIds }: ReminderPlan): Promise<void> {
    const pendingIds = await notifications.listPendingIds();
    const retainedIds = new Set([TEST_REMINDER_ID, ...requests.map(({ id }) => id)]);
    // An overdue notification stays pending only while the plan leaves room for it.
    if (requests.length + overdueIds.length <= MAX_REMINDER_COUNT) {
      overdueIds.forEach((id) => retainedIds.add(id));
    }
    for (const id of pendingIds.filter((pendingId) => !retainedIds.has(pendingId))) {
      await notifications.cancel(id);
    }
    for (const request of requests) {
      const operation = JSON.stringify(request);
      const isCurrent =
        pendingIds.includes(request.id) && sentOperations.get(request.id) === operation;
      // iOS rejects a time that has passed since the plan was made.
      if (isCurrent || request.fireAt <= Date.now()) continue;
      await notifications.schedule(request);
      sentOperations.set(request.id, operation);
    }
    for (const id of resolvedIds.filter((item) => sentOperations.get(item) !== 'dismiss')) {
      await notifications.dismiss(id);
      sentOperations.set(id, 'dismiss');
    }
  }

  return {
    synchronize() {
      queuedRun ??= serialize(async () => {
        queuedRun = null;
        await configureOnce();
        planTracker = dependencies.database.trackReads();
        const plan = await createPlan(planTracker.database);
        await applyPlan((await ensurePermission(plan)) ? plan : EMPTY_PLAN);
      });
      return queuedRun;
    },
    isPlanStale: () => planTracker?.isStale() ?? true,
    clearCache: () => sentOperations.clear(),
  };
}

export function scheduleTestReminder(notifications: Notifications): Promise<void> {
  return notifications.schedule({
    id: TEST_REMINDER_ID,
    fireAt: Date.now() + TEST_REMINDER_DELAY_MS,
    title: 'Klarblatt',
    body: i18n.t('reminders:test.body'),
    categoryId: null,
    payload: JSON.stringify({ type: 'test' } satisfies ReminderSubject),
  });
}
