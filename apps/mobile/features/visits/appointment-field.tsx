import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OptionField } from '@/components/ui';
import { useAppointment, useUpcomingAppointments } from '@/features/appointments';
import { joinTexts } from '@/features/medications';
import { useFormatter } from '@/lib/i18n';

import type { Question } from './questions.repository';

interface AppointmentFieldProps {
  question: Question;
  value: string | null;
  onChange: (appointmentId: string | null) => void;
}

/** Offers the profile's upcoming appointments, and the question's own even if it is past. */
export function AppointmentField({
  question,
  value,
  onChange,
}: AppointmentFieldProps): ReactElement | null {
  const { t } = useTranslation(['visits', 'appointments']);
  const { formatDate } = useFormatter();
  const attached = useAppointment(question.appointmentId ?? '').data;
  const upcoming = useUpcomingAppointments(question.profileId).data ?? [];
  const appointments = attached
    ? [attached, ...upcoming.filter(({ id }) => id !== attached.id)]
    : upcoming;
  if (appointments.length === 0) return null;
  return (
    <OptionField
      label={t('appointments:appointment')}
      icon="calendar-outline"
      options={[
        { value: null, title: t('questions.noAppointment') },
        ...appointments.map(({ id, title, startsAt }) => ({
          value: id,
          title: joinTexts(formatDate(startsAt, 'dayMonth'), title),
        })),
      ]}
      value={value}
      onChange={onChange}
    />
  );
}
