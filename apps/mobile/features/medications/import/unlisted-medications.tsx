import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CardList, CheckboxRow, Column, SectionHeader, Text } from '@/components/ui';

import { getMedicationTitle } from '../medication-text';
import type { Medication } from '../medication.types';
import { useMedicationText } from '../use-medication-text';

interface UnlistedMedicationsProps {
  medications: Medication[];
  /** The medications that the import will stop. */
  markedIds: string[];
  onChange: (markedIds: string[]) => void;
}

export function UnlistedMedications({
  medications,
  markedIds,
  onChange,
}: UnlistedMedicationsProps): ReactElement | null {
  const { t } = useTranslation('medicationImport');
  const { describeSchedule } = useMedicationText();
  if (medications.length === 0) return null;
  return (
    <>
      <Column gap={4}>
        <SectionHeader title={t('plan.unlisted')} />
        <Text color="secondary">{t('plan.unlistedText')}</Text>
      </Column>
      <CardList>
        {medications.map((medication) => (
          <CheckboxRow
            key={medication.id}
            title={t('plan.stop', {
              name: getMedicationTitle(medication.name, medication.strength),
            })}
            subtitle={describeSchedule(medication)}
            value={markedIds.includes(medication.id)}
            onChange={(isMarked) =>
              onChange(
                isMarked
                  ? [...markedIds, medication.id]
                  : markedIds.filter((id) => id !== medication.id),
              )
            }
          />
        ))}
      </CardList>
    </>
  );
}
