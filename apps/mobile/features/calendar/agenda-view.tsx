import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, EmptyState, LIST_CONTENT_STYLE, QueryFallback, Row, Text } from '@/components/ui';
import { shiftDate } from '@/features/medications';
import { useFormatter } from '@/lib/i18n';

import { AddAppointmentButton } from './add-appointment-button';
import {
  getAppointmentDate,
  groupEntriesByDate,
  listEntries,
  type DoseEntry,
} from './calendar-entries';
import { useAgendaData } from './calendar.queries';
import { EntryList } from './entry-list';
import type { CalendarScope } from './use-calendar-scope';

function DayHeading({ localDate, today }: { localDate: string; today: string }): ReactElement {
  const { t } = useTranslation('calendar');
  const { formatDate } = useFormatter();
  const relativeName = { [today]: t('today'), [shiftDate(today, 1)]: t('tomorrow') }[localDate];
  const isThisYear = localDate.slice(0, 4) === today.slice(0, 4);
  return (
    <Row role="heading" isWrapping align="baseline" gap={8}>
      <Text variant="header">{relativeName ?? formatDate(localDate, 'weekday')}</Text>
      <Text color="secondary">{formatDate(localDate, isThisYear ? 'dayMonth' : 'medium')}</Text>
    </Row>
  );
}

interface AgendaViewProps {
  scope: CalendarScope;
  now: Date;
  today: string;
  header: ReactNode;
  footer: ReactNode;
  onOpenDoses: (entry: DoseEntry) => void;
}

export function AgendaView({
  scope,
  now,
  today,
  header,
  footer,
  onOpenDoses,
}: AgendaViewProps): ReactElement {
  const { t } = useTranslation('calendar');
  const query = useAgendaData(scope.profileIds, today);
  const { appointments = [], doses = [] } = query.data ?? {};
  const sharedAppointments = scope.sharedAppointments.filter(
    (appointment) => getAppointmentDate(appointment) >= today,
  );
  const days = query.isSuccess
    ? [...groupEntriesByDate(listEntries([...appointments, ...sharedAppointments], doses, today))]
    : [];
  const addButton = scope.canAddAppointment && (
    <AddAppointmentButton localDate={today} isProminent />
  );

  return (
    <FlashList
      data={days}
      keyExtractor={([localDate]) => localDate}
      contentContainerStyle={LIST_CONTENT_STYLE}
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={
        <Column gap={16}>
          {header}
          {days.length > 0 && addButton}
        </Column>
      }
      ListEmptyComponent={
        <Column style={{ paddingTop: 24 }}>
          {query.isSuccess ? (
            <EmptyState icon="calendar" title={t('emptyTitle')} text={t('emptyText')}>
              {addButton}
            </EmptyState>
          ) : (
            <QueryFallback query={query} />
          )}
        </Column>
      }
      ListFooterComponent={
        <Column gap={16} style={{ paddingTop: 16 }}>
          {doses.length > 0 && (
            <Text variant="caption" color="secondary" isCentered>
              {t('doseHorizon')}
            </Text>
          )}
          {footer}
        </Column>
      }
      renderItem={({ item: [localDate, entries] }) => (
        <Column gap={8} style={{ paddingTop: 18 }}>
          <DayHeading localDate={localDate} today={today} />
          <EntryList
            entries={entries}
            profileNames={scope.profileNames}
            now={now}
            onOpenDoses={onOpenDoses}
          />
        </Column>
      )}
    />
  );
}
