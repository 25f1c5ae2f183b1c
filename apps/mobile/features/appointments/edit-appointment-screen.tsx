import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MissingRecordScreen } from '@/components/ui';

import { AppointmentForm } from './appointment-form';
import { useAppointment } from './appointments.queries';
import { toFormValues } from './use-appointment-form';

export function EditAppointmentScreen(): ReactElement {
  const { t } = useTranslation('appointments');
  const { appointmentId } = useLocalSearchParams<{ appointmentId: string }>();
  const query = useAppointment(appointmentId);
  if (!query.data) return <MissingRecordScreen query={query} />;
  return <AppointmentForm title={t('edit')} defaultValues={toFormValues(query.data)} />;
}
