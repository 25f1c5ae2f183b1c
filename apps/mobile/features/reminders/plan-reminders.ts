import { addDays } from 'date-fns/addDays';

import type { NotificationRequest } from '@/lib/device';

import type { ReminderCandidate, Snoozes } from './reminder.types';

export const HORIZON_DAYS = 14;
/** iOS keeps 64 pending notifications; one is reserved for the test reminder. */
export const MAX_REMINDER_COUNT = 63;

export interface ReminderPlan {
  /** Sorted by `fireAt`. */
  requests: NotificationRequest[];
  /** Unresolved reminders whose time has passed. An inexact alarm may still deliver them. */
  overdueIds: string[];
  resolvedIds: string[];
}

interface PlanOptions {
  now: Date;
  snoozes: Snoozes;
  /** Appended to the last request when the horizon or the limit omits a later reminder. */
  renewalText: string;
}

function toRequest(candidate: ReminderCandidate): NotificationRequest {
  const { id, fireAt, title, body, categoryId, subject } = candidate;
  return { id, fireAt, title, body, categoryId, payload: JSON.stringify(subject) };
}

export function planReminders(
  candidates: ReminderCandidate[],
  { now, snoozes, renewalText }: PlanOptions,
): ReminderPlan {
  const unresolvedCandidates = candidates
    .filter(({ isResolved }) => !isResolved)
    .map((candidate) => ({ ...candidate, fireAt: snoozes[candidate.id] ?? candidate.fireAt }))
    .sort((first, second) => first.fireAt - second.fireAt);
  const futureCandidates = unresolvedCandidates.filter(({ fireAt }) => fireAt > now.getTime());

  const horizon = addDays(now, HORIZON_DAYS).getTime();
  const requests = futureCandidates
    .filter(({ fireAt }) => fireAt <= horizon)
    .slice(0, MAX_REMINDER_COUNT)
    .map(toRequest);
  const lastRequest = requests[requests.length - 1];
  if (lastRequest && requests.length < futureCandidates.length) {
    lastRequest.body = `${lastRequest.body}\n${renewalText}`;
  }

  return {
    requests,
    overdueIds: unresolvedCandidates
      .filter(({ fireAt }) => fireAt <= now.getTime())
      .map(({ id }) => id),
    resolvedIds: candidates.filter(({ isResolved }) => isResolved).map(({ id }) => id),
  };
}
