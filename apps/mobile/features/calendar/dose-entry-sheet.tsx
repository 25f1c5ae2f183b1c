import type { ReactElement } from 'react';

import { QueryFallback, Sheet } from '@/components/ui';
import { DoseList, openMedication, useIntakeActions } from '@/features/medications';
import { useFormatter } from '@/lib/i18n';

import type { DoseEntry } from './calendar-entries';
import { useDayDoses } from './calendar.queries';

interface DoseEntrySheetProps {
  entry: DoseEntry;
  now: Date;
  profileName?: string;
  onClose: () => void;
}

/** Logs the doses of `entry`. Reads them again, since `entry` predates any log made here. */
export function DoseEntrySheet({
  entry,
  now,
  profileName,
  onClose,
}: DoseEntrySheetProps): ReactElement {
  const { formatDate } = useFormatter();
  const actions = useIntakeActions();
  const query = useDayDoses([entry.profileId], entry.localDate);
  const doses = query.data?.filter(({ time }) => time >= entry.time && time <= entry.endTime);

  function showMedication(medicationId: string): void {
    onClose();
    openMedication(medicationId);
  }

  return (
    <Sheet
      overline={profileName}
      title={formatDate(entry.localDate, 'weekdayDayMonth')}
      onClose={onClose}
    >
      {doses ? (
        <DoseList doses={doses} now={now} actions={actions} onOpenMedication={showMedication} />
      ) : (
        <QueryFallback query={query} />
      )}
    </Sheet>
  );
}
