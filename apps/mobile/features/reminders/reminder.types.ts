import type { NotificationRequest } from '@/lib/device';

/** What a notification refers to. Serialized as its payload. */
export type ReminderSubject =
  DoseReminderSubject | { type: 'appointment'; appointmentId: string } | { type: 'test' };

export interface DoseReminderSubject {
  type: 'dose';
  profileId: string;
  localDate: string;
  time: string;
  /** One entry per dose, which changes with each revision of its medication. */
  doseVersions: string[];
}

/** A reminder that a source proposes. `id` must be the same each time that it is listed. */
export interface ReminderCandidate extends Omit<NotificationRequest, 'payload'> {
  subject: ReminderSubject;
  /** The user has dealt with it: it is not scheduled, and is dismissed if it was delivered. */
  isResolved: boolean;
  /** Scheduled at any distance, as far as the limit leaves room. */
  isKeptBeyondHorizon?: boolean;
}

/** Postponed `fireAt` values by reminder id. */
export type Snoozes = Record<string, number>;
