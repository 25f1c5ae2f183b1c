import { useDeferredValue, useState, type ReactElement } from 'react';

import { Column } from '@/components/ui';

import { openMedication } from '../medication-navigation';
import type { Dose } from '../medication.types';
import { DoseGroupCard } from './dose-group-card';
import { groupDosesByTime, serializeDoseKey } from './dose-rules';
import { DoseSheet } from './dose-sheet';
import { useIntakeActions, type IntakeActions } from './use-intake-actions';

/** Fills the tallest screen. Further doses render in the background, after the first paint. */
const INITIAL_DOSE_COUNT = 14;

interface DoseListProps {
  doses: Dose[];
  now: Date;
  /** Omit for a read-only list. */
  actions?: Pick<IntakeActions, 'logDoses' | 'changeDose'>;
  onOpenMedication?: (medicationId: string) => void;
}

/** One day's doses, grouped by time. Reads and writes no data itself. */
export function DoseList({ doses, now, actions, onOpenMedication }: DoseListProps): ReactElement {
  const [selectedKey, setSelectedKey] = useState<string | null>(null);
  const renderedCount = useDeferredValue(Infinity, INITIAL_DOSE_COUNT);
  const selectedDose = doses.find((dose) => serializeDoseKey(dose) === selectedKey);
  return (
    <Column gap={16}>
      {groupDosesByTime(doses.slice(0, renderedCount)).map((group) => (
        <DoseGroupCard
          key={group.localDate + group.time}
          group={group}
          now={now}
          onLog={actions?.logDoses}
          onSelect={actions && ((dose) => setSelectedKey(serializeDoseKey(dose)))}
        />
      ))}
      {actions && selectedDose && (
        <DoseSheet
          dose={selectedDose}
          now={now}
          onChange={(state) => actions.changeDose(selectedDose, state)}
          onClose={() => setSelectedKey(null)}
          onOpenMedication={onOpenMedication && (() => onOpenMedication(selectedDose.medicationId))}
        />
      )}
    </Column>
  );
}

/** A `DoseList` that logs to this phone's database. */
export function LocalDoseList(props: Pick<DoseListProps, 'doses' | 'now'>): ReactElement {
  return <DoseList {...props} actions={useIntakeActions()} onOpenMedication={openMedication} />;
}
