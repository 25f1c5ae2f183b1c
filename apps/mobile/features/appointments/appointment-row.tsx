import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Icon, ListRow } from '@/components/ui';
import { SharedBadge, useSharedRecordIds } from '@/features/sharing';
import { toClockTime } from '@/lib/dates';
import { useFormatter } from '@/lib/i18n';

import type { Appointment } from './appointment.types';

interface AppointmentRowProps {
  appointment: Appointment;
  /** For a list that has a heading per day. */
  isDateHidden?: boolean;
  /** For a list of several profiles. */
  profileName?: string | null;
}

export function AppointmentRow({
  appointment,
  isDateHidden,
  profileName,
}: AppointmentRowProps): ReactElement {
  const { formatDate } = useFormatter();
  const isShared = useSharedRecordIds().has(appointment.id) || 'ownerName' in appointment;
  const start = new Date(appointment.startsAt);
  const details = [!isDateHidden && formatDate(start), profileName, appointment.place];
  return (
    <ListRow
      icon="calendar"
      title={`${toClockTime(start)} · ${appointment.title}`}
      subtitle={details.filter(Boolean).join(' · ')}
      trailing={
        isShared ? <SharedBadge /> : <Icon name="chevron-forward" size={18} color="secondary" />
      }
      onPress={() => router.push(`/appointments/${appointment.id}`)}
    />
  );
}
