import { useDeferredValue, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, Overline } from '@/components/ui';

import { openMedication } from '../medication-navigation';
import type { Dose } from '../medication.types';
import { splitDaySections } from './day-sections';
import { DoseGroupCard } from './dose-group-card';
import { groupDosesByTime, serializeDoseKey, type DoseGroup } from './dose-rules';
import { DoseSheet } from './dose-sheet';
import { useIntakeActions, type IntakeActions } from './use-intake-actions';

/** The rest of a longer list renders in the background, after the first paint. */
const INITIAL_DOSE_COUNT = 12;

interface DoseListProps {
  doses: Dose[];
  now: Date;
  /** Omit for a read-only list. */
  actions?: Pick<IntakeActions, 'logDoses' | 'changeDose'>;
  onOpenMedication?: (medicationId: string) => void;
}

/** One day's doses, grouped by time. Reads and writes no data itself. */
export function DoseList({ doses, now, actions, onOpenMedication }: DoseListProps): ReactElement {
  const { t } = useTranslation('medications');
  const [selectedKey, setSelectedKey] = useState<string | null>(null);
  const isFullyRendered = useDeferredValue(true, doses.length <= INITIAL_DOSE_COUNT);
  const { currentGroups, completedGroups } = splitDaySections(doses, now);
  const renderedGroups = isFullyRendered
    ? currentGroups
    : groupDosesByTime(currentGroups.flatMap((group) => group.doses).slice(0, INITIAL_DOSE_COUNT));
  const selectedDose = doses.find((dose) => serializeDoseKey(dose) === selectedKey);

  function renderGroup(group: DoseGroup): ReactElement {
    return (
      <DoseGroupCard
        key={group.localDate + group.time}
        group={group}
        now={now}
        onLog={actions?.logDoses}
        onSelect={actions && ((dose) => setSelectedKey(serializeDoseKey(dose)))}
      />
    );
  }

  return (
    <Column gap={16}>
      {renderedGroups.map(renderGroup)}
      {isFullyRendered && completedGroups.length > 0 && (
        <>
          <Overline role="heading">{t('detail.history')}</Overline>
          {completedGroups.map(renderGroup)}
        </>
      )}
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
