import { defineStoredValue, type Database, type SqlExecutor } from '@/lib/database';

import type { Snoozes } from './reminder.types';

const SNOOZE_DURATION_MS = 15 * 60_000;

const storedSnoozes = defineStoredValue<Snoozes>('reminder_snoozes');

export async function getSnoozes(executor: SqlExecutor): Promise<Snoozes> {
  return (await storedSnoozes.get(executor)) ?? {};
}

/** Returns the time at which the reminder fires again. Drops the snoozes that have expired. */
export function snoozeReminder(database: Database, reminderId: string, now: Date): Promise<Date> {
  return database.runTransaction(async (transaction) => {
    const fireAt = now.getTime() + SNOOZE_DURATION_MS;
    const activeEntries = Object.entries(await getSnoozes(transaction)).filter(
      ([, snoozedUntil]) => snoozedUntil > now.getTime(),
    );
    await storedSnoozes.set(transaction, {
      ...Object.fromEntries(activeEntries),
      [reminderId]: fireAt,
    });
    return new Date(fireAt);
  });
}
