import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Badge,
  Button,
  CardList,
  Column,
  LIST_CONTENT_STYLE,
  Overline,
  QueryFallback,
  SectionHeader,
  Text,
} from '@/components/ui';
import { toLocalDate } from '@/lib/dates';
import { useFormatter } from '@/lib/i18n';

import { DoseRow } from '../doses/dose-row';
import { getDoseProgress, getDoseState, serializeDoseKey } from '../doses/dose-rules';
import { DoseSheet } from '../doses/dose-sheet';
import { useMedicationDoses } from '../doses/doses.queries';
import { useIntakeActions } from '../doses/use-intake-actions';
import type { Dose, Medication } from '../medication.types';
import { getHistoryRange, hasEarlierHistory } from './history-range';

const PAGE_DAY_COUNT = 30;

interface MedicationHistoryProps {
  medication: Medication;
  now: Date;
  /** Scrolls with the list. */
  header: ReactElement;
}

export function MedicationHistory({
  medication,
  now,
  header,
}: MedicationHistoryProps): ReactElement {
  const { t } = useTranslation('medications');
  const { formatDate } = useFormatter();
  const { changeDose } = useIntakeActions();
  const [dayCount, setDayCount] = useState(PAGE_DAY_COUNT);
  const [selectedDose, setSelectedDose] = useState<Dose | null>(null);
  const range = getHistoryRange(medication, dayCount, toLocalDate(now));
  const query = useMedicationDoses(medication.id, range);

  const doses = (query.data ?? []).filter((dose) => getDoseState(dose, now) !== 'upcoming');
  const days = [...new Set(doses.map(({ localDate }) => localDate))].reverse().map((localDate) => ({
    localDate,
    doses: doses.filter((dose) => dose.localDate === localDate),
  }));
  const { takenCount: taken, totalCount: total } = getDoseProgress(doses);

  return (
    <>
      <FlashList
        data={days}
        keyExtractor={({ localDate }) => localDate}
        contentContainerStyle={LIST_CONTENT_STYLE}
        ListHeaderComponent={
          <Column gap={20}>
            {header}
            <SectionHeader
              title={t('detail.history')}
              trailing={total > 0 && <Badge label={t('takenProgress', { taken, total })} />}
            />
          </Column>
        }
        renderItem={({ item }) => (
          <Column gap={6} style={{ paddingTop: 14 }}>
            <Overline role="heading">{formatDate(item.localDate, 'weekdayDayMonth')}</Overline>
            <CardList>
              {item.doses.map((dose) => (
                <DoseRow
                  key={serializeDoseKey(dose)}
                  variant="history"
                  dose={dose}
                  state={getDoseState(dose, now)}
                  onPress={() => setSelectedDose(dose)}
                />
              ))}
            </CardList>
          </Column>
        )}
        ListFooterComponent={
          <Column gap={12} style={{ paddingTop: 12 }}>
            {!query.data && <QueryFallback query={query} />}
            {query.data && days.length === 0 && (
              <Text color="secondary">{t('detail.noHistory')}</Text>
            )}
            {hasEarlierHistory(medication, range) && (
              <Button
                variant="secondary"
                label={t('detail.showEarlier')}
                onPress={() => setDayCount(dayCount + PAGE_DAY_COUNT)}
              />
            )}
          </Column>
        }
      />
      {selectedDose && (
        <DoseSheet
          dose={selectedDose}
          now={now}
          onChange={(state) => changeDose(selectedDose, state)}
          onClose={() => setSelectedDose(null)}
        />
      )}
    </>
  );
}
