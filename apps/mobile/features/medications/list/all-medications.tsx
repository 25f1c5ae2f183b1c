import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui';
import { SharedBadge, useSharedRecordIds } from '@/features/sharing';

import { openMedication } from '../medication-navigation';
import { MedicationRow } from '../medication-row';
import type { Medication } from '../medication.types';
import { isMedicationCurrent } from '../schedule/schedule-rules';
import { AddActions } from './add-actions';
import { MedicationSection } from './medication-section';

interface AllMedicationsProps {
  medications: Medication[];
  today: string;
}

export function AllMedications({ medications, today }: AllMedicationsProps): ReactElement {
  const { t } = useTranslation('medications');
  const sharedRecordIds = useSharedRecordIds();

  function renderRow(medication: Medication): ReactElement {
    return (
      <MedicationRow
        medication={medication}
        trailing={sharedRecordIds.has(medication.id) ? <SharedBadge /> : undefined}
        onPress={() => openMedication(medication.id)}
      />
    );
  }

  return (
    <>
      <AddActions />
      <MedicationSection
        medications={medications.filter((medication) => isMedicationCurrent(medication, today))}
        renderRow={renderRow}
      />
      <MedicationSection
        title={t('detail.stopped')}
        medications={medications.filter((medication) => !isMedicationCurrent(medication, today))}
        renderRow={renderRow}
      />
      <Button
        variant="text"
        icon="notifications-outline"
        label={t('permission.settings')}
        onPress={() => router.push('/reminders')}
      />
    </>
  );
}
