import { getReminderInstant, listAppointments, type Appointment } from '@/features/appointments';
import { joinTexts } from '@/features/medications';
import { listProfiles, type Profile } from '@/features/profiles';
import type { SqlExecutor } from '@/lib/database';
import { toClockTime } from '@/lib/dates';
import { createFormatter, getLanguage, i18n, type Formatter } from '@/lib/i18n';
import { usePreferences } from '@/store/preferences';

import type { ReminderCandidate } from './reminder.types';

function describeAppointment(
  { title, startsAt, place }: Appointment,
  formatter: Formatter,
): string {
  const schedule = i18n.t('reminders:appointment', {
    date: formatter.formatDate(startsAt, 'weekdayDayMonth'),
    time: toClockTime(new Date(startsAt)),
  });
  const { areMedicationNamesInReminders } = usePreferences.getState();
  return areMedicationNamesInReminders ? `${schedule}\n${joinTexts(title, place)}` : schedule;
}

function toCandidates(
  profile: Profile,
  appointment: Appointment,
  formatter: Formatter,
): ReminderCandidate[] {
  const instant = getReminderInstant(appointment);
  if (!instant) return [];
  return [
    {
      // A moved reminder takes a new id, so that the old one is cancelled even if this is overdue.
      id: `appointment_${appointment.id}_${instant.getTime()}`,
      fireAt: instant.getTime(),
      title: joinTexts(profile.displayName, i18n.t('appointments:appointment')),
      body: describeAppointment(appointment, formatter),
      categoryId: null,
      subject: { type: 'appointment', appointmentId: appointment.id },
      isResolved: false,
    },
  ];
}

/** One candidate per future appointment that has a reminder. */
export async function listAppointmentCandidates(
  executor: SqlExecutor,
  now: Date,
): Promise<ReminderCandidate[]> {
  const formatter = createFormatter(getLanguage());
  const candidates: ReminderCandidate[] = [];
  for (const profile of await listProfiles(executor)) {
    const appointments = await listAppointments(executor, [profile.id], now);
    candidates.push(
      ...appointments.flatMap((appointment) => toCandidates(profile, appointment, formatter)),
    );
  }
  return candidates;
}
