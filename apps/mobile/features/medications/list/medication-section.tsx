import type { ReactElement, ReactNode } from 'react';

import { CardList, Column, Overline } from '@/components/ui';

import type { Medication } from '../medication.types';

interface MedicationSectionProps {
  title?: string;
  medications: Medication[];
  renderRow: (medication: Medication) => ReactNode;
}

/** Renders nothing without medications. */
export function MedicationSection({
  title,
  medications,
  renderRow,
}: MedicationSectionProps): ReactElement | null {
  if (medications.length === 0) return null;
  return (
    <Column gap={8}>
      {title && <Overline role="heading">{title}</Overline>}
      <CardList>
        {medications.map((medication) => (
          <Column key={medication.id}>{renderRow(medication)}</Column>
        ))}
      </CardList>
    </Column>
  );
}
