import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Banner,
  Button,
  CardList,
  Column,
  ScrollContent,
  SectionHeader,
  Sheet,
  Text,
} from '@/components/ui';
import {
  expandDoses,
  groupDosesByTime,
  listDates,
  MedicationRow,
  MedicationSummary,
  serializeDoseKey,
  shiftDate,
  useCurrentTime,
  WeekStrip,
  type Dose,
  type Medication,
} from '@/features/medications';
import { useCanEditCategory, useHouseholdState, type SharedItem } from '@/features/sharing';
import { toClockTime, toLocalDate } from '@/lib/dates';

import { SHARED_HISTORY_DAY_COUNT } from '../sync/item-content';
import { OwnerSyncBanner } from './owner-sync-banner';
import { SharedDoseRow } from './shared-dose-row';
import { SharedDoseSheet } from './shared-dose-sheet';
import { listSharedLogs, toMedication } from './shared-medications';

function createExtraDose(medication: Medication, now: Date): Dose {
  const { id: medicationId, unit, strength, slots } = medication;
  return {
    medicationId,
    medication,
    localDate: toLocalDate(now),
    time: toClockTime(now),
    slotId: randomUUID(),
    amount: slots[0]?.amount ?? 1,
    unit,
    strength,
    isExtra: true,
    intake: null,
  };
}

export function SharedMedsTab({ items }: { items: SharedItem<'meds'>[] }): ReactElement {
  const { t } = useTranslation('medications');
  const { refetch } = useHouseholdState();
  const canEdit = useCanEditCategory('meds');
  const now = useCurrentTime();
  const today = toLocalDate(now);
  const [pastDate, setPastDate] = useState<string | null>(null);
  const [selectedDose, setSelectedDose] = useState<Dose | null>(null);
  const [openMedication, setOpenMedication] = useState<Medication | null>(null);

  const selectedDate = pastDate ?? today;
  const week = { startDate: shiftDate(today, -SHARED_HISTORY_DAY_COUNT), endDate: today };
  const medications = items.map(toMedication).filter((medication) => medication !== null);
  const doses = expandDoses(medications, items.flatMap(listSharedLogs), week);
  const groups = groupDosesByTime(doses.filter(({ localDate }) => localDate === selectedDate));
  const selectedItem = items.find(({ id }) => id === selectedDose?.medicationId);

  function selectDose(dose: Dose): void {
    setOpenMedication(null);
    setSelectedDose(dose);
    // Someone may have given the dose since the last refresh.
    void refetch();
  }

  return (
    <ScrollContent>
      <WeekStrip
        dates={listDates(week)}
        doses={doses}
        selectedDate={selectedDate}
        onSelect={(date) => setPastDate(date === today ? null : date)}
      />
      {items[0] && <OwnerSyncBanner item={items[0]} />}
      {groups.length === 0 && (
        <Banner tone="neutral" icon="calendar-clear-outline" text={t('noDoses')} />
      )}
      {groups.map(({ time, doses: groupDoses }) => (
        <Column key={time} gap={8}>
          <Text role="heading" variant="headline">
            {time}
          </Text>
          <CardList>
            {groupDoses.map((dose) => (
              <SharedDoseRow
                key={serializeDoseKey(dose)}
                dose={dose}
                now={now}
                onPress={canEdit ? () => selectDose(dose) : undefined}
              />
            ))}
          </CardList>
        </Column>
      ))}
      <SectionHeader title={t('all')} />
      <CardList>
        {medications.map((medication) => (
          <MedicationRow
            key={medication.id}
            medication={medication}
            onPress={() => setOpenMedication(medication)}
          />
        ))}
      </CardList>
      {openMedication && (
        <Sheet
          title={t('detail.title')}
          onClose={() => setOpenMedication(null)}
          footer={
            canEdit &&
            openMedication.frequency.type === 'as_needed' && (
              <Button
                icon="add"
                label={t('dose.log')}
                onPress={() => selectDose(createExtraDose(openMedication, new Date()))}
              />
            )
          }
        >
          <MedicationSummary medication={openMedication} today={today} />
        </Sheet>
      )}
      {selectedDose && selectedItem && (
        <SharedDoseSheet
          item={selectedItem}
          dose={
            doses.find((dose) => serializeDoseKey(dose) === serializeDoseKey(selectedDose)) ??
            selectedDose
          }
          now={now}
          onClose={() => setSelectedDose(null)}
        />
      )}
    </ScrollContent>
  );
}
