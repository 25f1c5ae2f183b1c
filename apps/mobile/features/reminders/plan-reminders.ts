import { addDays } from 'date-fns/addDays';

import type { NotificationRequest } from '@/lib/device';

import type { ReminderCandidate, Snoozes } from './reminder.types';

export const HORIZON_DAYS = 14;
/** iOS keeps 64 pending notifications; one is reserved for the test reminder. */
export const MAX_REMINDER_COUNT = 63;
/**
 * The next appointments are scheduled at any distance, since a user without medications may not
 * open the app for months. This count leaves room for four dose times a day over the horizon.
 */
const RESERVED_APPOINTMENT_COUNT = 7;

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
  /** Appended to the last request before the first reminder that the horizon or limit omits. */
  renewalText: string;
}

function toRequest(candidate: ReminderCandidate): NotificationRequest {
  const { id, fireAt, title, body, categoryId, subject } = candidate;
  return { id, fireAt, title, body, categoryId, payload: JSON.stringify(subject) };
}

/** `candidates` must be sorted by `fireAt`. */
function selectCandidates(candidates: ReminderCandidate[], now: Date): Set<ReminderCandidate> {
  const horizon = addDays(now, HORIZON_DAYS).getTime();
  const candidatesByPriority = new Set([
    ...candidates
      .filter(({ subject }) => subject.type === 'appointment')
      .slice(0, RESERVED_APPOINTMENT_COUNT),
    ...candidates.filter(
      ({ fireAt, isKeptBeyondHorizon }) => fireAt <= horizon || isKeptBeyondHorizon,
    ),
  ]);
  return new Set([...candidatesByPriority].slice(0, MAX_REMINDER_COUNT));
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

  const selectedCandidates = selectCandidates(futureCandidates, now);
  const requests = futureCandidates
    .filter((candidate) => selectedCandidates.has(candidate))
    .map(toRequest);
  const firstOmittedIndex = futureCandidates.findIndex(
    (candidate) => !selectedCandidates.has(candidate),
  );
  const renewalRequest = requests[firstOmittedIndex - 1];
  if (renewalRequest) renewalRequest.body = `${renewalRequest.body}\n${renewalText}`;

  return {
    requests,
    overdueIds: unresolvedCandidates
      .filter(({ fireAt }) => fireAt <= now.getTime())
      .map(({ id }) => id),
    resolvedIds: candidates.filter(({ isResolved }) => isResolved).map(({ id }) => id),
  };
}
