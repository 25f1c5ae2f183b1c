import { useReminderResponses } from './use-reminder-responses';
import { useReminderScheduling } from './use-reminder-scheduling';

/** Runs for as long as the app is open. */
export function useReminders(): void {
  useReminderScheduling();
  useReminderResponses();
}
