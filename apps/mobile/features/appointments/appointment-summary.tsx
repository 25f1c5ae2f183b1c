import type { PropsWithChildren, ReactElement } from 'react';

import { CardList, Column, ListRow, Overline, Text } from '@/components/ui';
import { isolateLeftToRight, useFormatter } from '@/lib/i18n';

import { formatTimeRange } from './appointment-rules';
import type { Appointment } from './appointment.types';

interface AppointmentSummaryProps extends PropsWithChildren {
  appointment: Appointment;
  profileName?: string | null;
}

/** The title, time and place. `children` are further rows of the card. */
export function AppointmentSummary({
  appointment,
  profileName,
  children,
}: AppointmentSummaryProps): ReactElement {
  const { formatDate } = useFormatter();
  const { title, startsAt, place } = appointment;
  return (
    <>
      <Column gap={4}>
        {profileName ? <Overline>{profileName}</Overline> : null}
        <Text role="heading" variant="title">
          {title}
        </Text>
      </Column>
      <CardList>
        <ListRow
          icon="calendar"
          title={formatDate(startsAt, 'long')}
          subtitle={formatDate(startsAt, 'weekday')}
        />
        <ListRow icon="time" title={isolateLeftToRight(formatTimeRange(appointment))} />
        {place ? <ListRow icon="location" title={place} /> : null}
        {children}
      </CardList>
    </>
  );
}
