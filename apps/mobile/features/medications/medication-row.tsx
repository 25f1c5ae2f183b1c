import type { ReactElement } from 'react';

import { ListRow, type ListRowProps } from '@/components/ui';
import { useIsLargeText } from '@/lib/theme';

import { DosageFormIcon } from './dosage-form-icon';
import { isolateLabel } from './isolate-label';
import { getMedicationTitle } from './medication-text';
import type { MedicationInput } from './medication.types';
import { useMedicationText } from './use-medication-text';

interface MedicationRowProps extends Pick<ListRowProps, 'onPress' | 'trailing' | 'subtitle'> {
  medication: MedicationInput;
}

/** `subtitle` defaults to the schedule. */
export function MedicationRow({ medication, ...props }: MedicationRowProps): ReactElement {
  const { describeSchedule } = useMedicationText();
  const isLargeText = useIsLargeText();
  return (
    <ListRow
      leading={
        !isLargeText && <DosageFormIcon form={medication.form} colorIndex={medication.colorIndex} />
      }
      title={isolateLabel(getMedicationTitle(medication.name, medication.strength))}
      subtitle={describeSchedule(medication)}
      {...props}
    />
  );
}
