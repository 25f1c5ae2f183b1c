import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Sheet } from '@/components/ui';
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
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const actions = useIntakeActions();
  const query = useDayDoses([entry.profileId], entry.localDate);
  const doses = (query.data ?? entry.doses).filter(
    ({ time }) => time >= entry.time && time <= entry.endTime,
  );

  function showMedication(medicationId: string): void {
    onClose();
    openMedication(medicationId);
  }

  return (
    <Sheet
      overline={profileName}
      title={formatDate(entry.localDate, 'weekdayDayMonth')}
      onClose={onClose}
      footer={<Button variant="secondary" label={t('done')} onPress={onClose} />}
    >
      <DoseList doses={doses} now={now} actions={actions} onOpenMedication={showMedication} />
    </Sheet>
  );
}
