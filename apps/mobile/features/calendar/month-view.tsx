import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Card,
  Column,
  IconButton,
  QueryFallback,
  Row,
  ScrollContent,
  SectionHeader,
  Text,
} from '@/components/ui';
import { useFormatter } from '@/lib/i18n';

import { AddAppointmentButton } from './add-appointment-button';
import { getAppointmentDate, listEntries, type DoseEntry } from './calendar-entries';
import { useDayDoses, useMonthData } from './calendar.queries';
import { EntryList } from './entry-list';
import { MonthGrid } from './month-grid';
import { getMonthRange, shiftMonth } from './month-rules';
import type { CalendarScope } from './use-calendar-scope';

interface MonthViewProps {
  scope: CalendarScope;
  now: Date;
  today: string;
  selectedDate: string;
  header: ReactNode;
  footer: ReactNode;
  onSelectDate: (localDate: string) => void;
  onOpenDoses: (entry: DoseEntry) => void;
}

export function MonthView({
  scope,
  now,
  today,
  selectedDate,
  header,
  footer,
  onSelectDate,
  onOpenDoses,
}: MonthViewProps): ReactElement {
  const { t } = useTranslation('calendar');
  const { formatDate } = useFormatter();
  const monthQuery = useMonthData(scope.profileIds, getMonthRange(selectedDate));
  const dosesQuery = useDayDoses(scope.profileIds, selectedDate);
  const doses = dosesQuery.data ?? [];
  const appointments = [...(monthQuery.data?.appointments ?? []), ...scope.sharedAppointments];
  const entries = listEntries(
    appointments.filter((appointment) => getAppointmentDate(appointment) === selectedDate),
    doses,
    // `doses` are those of the previously selected date until the query has loaded.
    doses[0]?.localDate ?? selectedDate,
  );
  const unsettledQuery = [monthQuery, dosesQuery].find((query) => !query.isSuccess);

  return (
    <ScrollContent>
      {header}
      <Card style={{ padding: 8, gap: 0 }}>
        <Row justify="space-between">
          <IconButton
            icon="chevron-back"
            label={t('previousMonth')}
            onPress={() => onSelectDate(shiftMonth(selectedDate, -1, today))}
          />
          <Button
            variant="text"
            label={t('today')}
            onPress={() => onSelectDate(today)}
            style={{ flexShrink: 1 }}
          />
          <IconButton
            icon="chevron-forward"
            label={t('nextMonth')}
            onPress={() => onSelectDate(shiftMonth(selectedDate, 1, today))}
          />
        </Row>
        <MonthGrid
          selectedDate={selectedDate}
          today={today}
          appointmentDates={appointments.map(getAppointmentDate)}
          doseDates={monthQuery.data?.doseDates ?? []}
          onSelect={onSelectDate}
        />
      </Card>
      <Column gap={4}>
        <SectionHeader
          title={`${formatDate(selectedDate, 'shortWeekday')} ${formatDate(selectedDate, 'dayMonth')}`}
          trailing={scope.canAddAppointment && <AddAppointmentButton localDate={selectedDate} />}
        />
        {unsettledQuery && <QueryFallback query={unsettledQuery} />}
        {!unsettledQuery &&
          (entries.length > 0 ? (
            <EntryList
              entries={entries}
              profileNames={scope.profileNames}
              now={now}
              onOpenDoses={onOpenDoses}
            />
          ) : (
            <Card>
              <Text color="secondary" isCentered style={{ paddingVertical: 8 }}>
                {t('emptyDay')}
              </Text>
            </Card>
          ))}
      </Column>
      {footer}
    </ScrollContent>
  );
}
