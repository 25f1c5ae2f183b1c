import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, CardList, ListRow, Sheet } from '@/components/ui';
import { toLocalDate } from '@/lib/dates';
import { useFormatter } from '@/lib/i18n';

import type { Dose, IntakeState } from '../medication.types';
import { DoseRow } from './dose-row';
import { getDoseState } from './dose-rules';

interface DoseSheetProps {
  dose: Dose;
  now: Date;
  /** `null` undoes the log. */
  onChange: (state: IntakeState | null) => void;
  onClose: () => void;
  onOpenMedication?: () => void;
}

/** Logs, corrects or undoes one dose. A dose of a later day cannot be logged. */
export function DoseSheet({
  dose,
  now,
  onChange,
  onClose,
  onOpenMedication,
}: DoseSheetProps): ReactElement {
  const { t } = useTranslation(['medications', 'common']);
  const { formatDate } = useFormatter();
  const state = getDoseState(dose, now);
  const isLoggable = !dose.isExtra && dose.localDate <= toLocalDate(now);

  function changeState(newState: IntakeState | null): void {
    onClose();
    onChange(newState);
  }

  return (
    <Sheet
      overline={formatDate(dose.localDate, 'weekdayDayMonth')}
      title={dose.time}
      onClose={onClose}
      footer={
        <>
          {isLoggable && state !== 'taken' && (
            <Button
              icon="checkmark"
              label={t('states.taken')}
              onPress={() => changeState('taken')}
            />
          )}
          {isLoggable && state !== 'skipped' && (
            <Button
              variant="secondary"
              label={t('dose.skip')}
              onPress={() => changeState('skipped')}
            />
          )}
          {dose.intake && (
            <Button
              variant="secondary"
              icon="arrow-undo"
              label={t('common:undo')}
              onPress={() => changeState(null)}
            />
          )}
        </>
      }
    >
      <CardList>
        <DoseRow dose={dose} state={state} />
        {onOpenMedication && (
          <ListRow
            title={t('dose.showMedication')}
            onPress={() => {
              onClose();
              onOpenMedication();
            }}
          />
        )}
      </CardList>
    </Sheet>
  );
}
