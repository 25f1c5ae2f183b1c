import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  CardList,
  Chip,
  Column,
  ListRow,
  OfflineBanner,
  Row,
  SegmentedControl,
  Text,
} from '@/components/ui';
import { SharedItemsErrorBanner } from '@/features/sharing';
import { useCurrentTime } from '@/features/medications';
import { toLocalDate } from '@/lib/dates';
import { useFormatter } from '@/lib/i18n';

import { AgendaView } from './agenda-view';
import type { DoseEntry } from './calendar-entries';
import { DoseEntrySheet } from './dose-entry-sheet';
import { MonthView } from './month-view';
import { useCalendarScope } from './use-calendar-scope';

type CalendarView = 'month' | 'agenda';

export function CalendarScreen(): ReactElement {
  const { t } = useTranslation(['calendar', 'appointments']);
  const { formatDate } = useFormatter();
  const now = useCurrentTime();
  const today = toLocalDate(now);
  const [view, setView] = useState<CalendarView>('month');
  // `null` follows today across midnight.
  const [pickedDate, setPickedDate] = useState<string | null>(null);
  const [isAllProfiles, setIsAllProfiles] = useState(false);
  const [openEntry, setOpenEntry] = useState<DoseEntry | null>(null);
  const scope = useCalendarScope(isAllProfiles);
  const selectedDate = pickedDate ?? today;

  const header = (
    <Column gap={10}>
      <Row isWrapping justify="space-between" gap={8}>
        <Text role="heading" aria-live="polite" variant="section">
          {view === 'month' ? formatDate(selectedDate, 'monthYear') : t('comingUp')}
        </Text>
        <Column style={{ minWidth: 164, maxWidth: '100%' }}>
          <SegmentedControl<CalendarView>
            segments={[
              { value: 'month', label: t('month') },
              { value: 'agenda', label: t('agenda') },
            ]}
            value={view}
            onChange={setView}
          />
        </Column>
      </Row>
      {scope.hasOtherProfiles && (
        <Row role="radiogroup" aria-label={t('appointments:profile')} isWrapping gap={8}>
          <Chip
            icon="person"
            label={scope.selectedProfileName}
            isSelected={!isAllProfiles}
            onPress={() => setIsAllProfiles(false)}
          />
          <Chip
            icon="people"
            label={t('allProfiles')}
            isSelected={isAllProfiles}
            onPress={() => setIsAllProfiles(true)}
          />
        </Row>
      )}
      {(!scope.canAddAppointment || isAllProfiles) && <OfflineBanner text={t('offline')} />}
      <SharedItemsErrorBanner />
    </Column>
  );
  const footer = scope.canAddAppointment && (
    <CardList>
      <ListRow
        icon="chatbubbles"
        title={t('appointments:questions')}
        subtitle={t('appointments:questionsHint')}
        onPress={() => router.push('/questions')}
      />
    </CardList>
  );
  const viewProps = { scope, now, today, header, footer, onOpenDoses: setOpenEntry };

  return (
    <>
      {view === 'month' ? (
        <MonthView
          {...viewProps}
          selectedDate={selectedDate}
          onSelectDate={(date) => setPickedDate(date === today ? null : date)}
        />
      ) : (
        <AgendaView {...viewProps} />
      )}
      {openEntry && (
        <DoseEntrySheet
          entry={openEntry}
          now={now}
          profileName={scope.profileNames.get(openEntry.profileId)}
          onClose={() => setOpenEntry(null)}
        />
      )}
    </>
  );
}
