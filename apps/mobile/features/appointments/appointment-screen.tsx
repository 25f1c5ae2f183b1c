import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  CardList,
  DeleteButton,
  ListRow,
  MissingRecordScreen,
  navigateBack,
  Row,
  Screen,
  ScreenHeader,
  Text,
} from '@/components/ui';
import { ReminderBanner } from '@/features/medications';
import { useProfiles } from '@/features/profiles';
import { RecordShareSwitch, SharedBadge, useHouseholdState } from '@/features/sharing';

import { getReminderLabel } from './appointment-labels';
import { AppointmentSummary } from './appointment-summary';
import type { Appointment, SharedAppointment } from './appointment.types';
import {
  useAppointment,
  useDeleteAppointment,
  useSharedAppointments,
} from './appointments.queries';

function OwnAppointmentScreen({ appointment }: { appointment: Appointment }): ReactElement {
  const { t } = useTranslation('appointments');
  const { t: tCommon } = useTranslation();
  const { id, profileId, remindMin } = appointment;
  const profile = useProfiles().data?.find((candidate) => candidate.id === profileId);
  const deleteAppointment = useDeleteAppointment(id);

  function deleteAndLeave(): void {
    deleteAppointment.mutate();
    navigateBack();
  }

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('appointment')}
          trailing={
            <DeleteButton
              variant="icon"
              title={t('deleteTitle')}
              message={t('deleteMessage')}
              onDelete={deleteAndLeave}
            />
          }
        />
      }
      footer={
        <Button
          icon="create-outline"
          label={tCommon('edit')}
          onPress={() => router.push(`/appointments/${id}/edit`)}
        />
      }
    >
      <AppointmentSummary appointment={appointment} profileName={profile?.displayName}>
        <ListRow
          icon={remindMin === null ? 'notifications-off' : 'notifications'}
          title={getReminderLabel(t, remindMin)}
          subtitle={remindMin === null ? null : t('reminder')}
        />
      </AppointmentSummary>
      {remindMin !== null && <ReminderBanner />}
      <CardList>
        <ListRow
          icon="chatbubbles"
          title={t('questions')}
          subtitle={t('questionsHint')}
          onPress={() => router.push({ pathname: '/questions', params: { appointmentId: id } })}
        />
        <RecordShareSwitch category="appointments" recordId={id} />
      </CardList>
    </Screen>
  );
}

function SharedAppointmentScreen({
  appointment,
}: {
  appointment: SharedAppointment;
}): ReactElement {
  const { t } = useTranslation('appointments');
  return (
    <Screen header={<ScreenHeader title={t('appointment')} />}>
      <AppointmentSummary appointment={appointment} profileName={appointment.profileName} />
      <Row>
        <SharedBadge ownerName={appointment.ownerName} />
      </Row>
      <Text color="secondary">{t('readOnly', { name: appointment.ownerName })}</Text>
    </Screen>
  );
}

/** `appointmentId` is the id of a local appointment or of a shared item. */
export function AppointmentScreen(): ReactElement {
  const { appointmentId } = useLocalSearchParams<{ appointmentId: string }>();
  const query = useAppointment(appointmentId);
  const householdQuery = useHouseholdState();
  const sharedAppointment = useSharedAppointments().find(({ id }) => id === appointmentId);
  if (query.data) return <OwnAppointmentScreen appointment={query.data} />;
  if (sharedAppointment) return <SharedAppointmentScreen appointment={sharedAppointment} />;
  return <MissingRecordScreen query={query.isSuccess ? householdQuery : query} />;
}
