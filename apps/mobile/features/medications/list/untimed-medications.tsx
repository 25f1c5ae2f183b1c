import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/ui';

import { ExtraDoseSheet } from '../doses/extra-dose-sheet';
import { openMedicationEditor } from '../medication-navigation';
import { MedicationRow } from '../medication-row';
import { joinTexts } from '../medication-text';
import type { Medication } from '../medication.types';
import { MedicationSection } from './medication-section';

/** Those of `medications` that have no clock times, and so no doses in the day's list. */
export function UntimedMedications({ medications }: { medications: Medication[] }): ReactElement {
  const { t } = useTranslation('medications');
  const [selectedMedication, setSelectedMedication] = useState<Medication | null>(null);
  return (
    <>
      <MedicationSection
        title={t('frequencies.as_needed')}
        medications={medications.filter(({ frequency }) => frequency.type === 'as_needed')}
        renderRow={(medication) => (
          <MedicationRow
            medication={medication}
            subtitle={joinTexts(medication.doseText, t('dose.log'))}
            trailing={<Icon name="add-circle" size={30} color="primary" />}
            onPress={() => setSelectedMedication(medication)}
          />
        )}
      />
      <MedicationSection
        title={t('frequencies.unscheduled')}
        medications={medications.filter(({ frequency }) => frequency.type === 'unscheduled')}
        renderRow={(medication) => (
          <MedicationRow
            medication={medication}
            subtitle={joinTexts(medication.doseText, t('noReminders'))}
            onPress={() => openMedicationEditor(medication.id)}
          />
        )}
      />
      {selectedMedication && (
        <ExtraDoseSheet
          medication={selectedMedication}
          onClose={() => setSelectedMedication(null)}
        />
      )}
    </>
  );
}
