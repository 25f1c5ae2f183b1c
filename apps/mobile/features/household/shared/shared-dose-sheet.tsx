import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, CardList, Sheet } from '@/components/ui';
import { ConsentSheet, useHasConsent } from '@/features/account';
import type { Dose, IntakeState } from '@/features/medications';
import { useAppendItemEvent, type SharedItem } from '@/features/sharing';
import { useFormatter } from '@/lib/i18n';

import { OwnerSyncBanner } from './owner-sync-banner';
import { SharedDoseRow } from './shared-dose-row';

interface SharedDoseSheetProps {
  item: SharedItem<'meds'>;
  dose: Dose;
  now: Date;
  onClose: () => void;
}

/** Logs a dose of another member's medication. Only its owner can undo that, so it asks first. */
export function SharedDoseSheet({ item, dose, now, onClose }: SharedDoseSheetProps): ReactElement {
  const { t } = useTranslation('medications');
  const { formatDate } = useFormatter();
  const hasConsent = useHasConsent();
  const appendEvent = useAppendItemEvent();

  function logDose(state: IntakeState): void {
    const { localDate, slotId, time, amount, unit, strength, isExtra } = dose;
    const event = {
      type: 'intake',
      localDate,
      slotId,
      time,
      amount,
      unit,
      strength,
      isExtra,
      state,
      loggedAt: new Date().toISOString(),
    } as const;
    appendEvent.mutate({ itemId: item.id, event }, { onSuccess: onClose });
  }

  if (!hasConsent) return <ConsentSheet onClose={onClose} />;
  return (
    <Sheet
      overline={formatDate(dose.localDate, 'weekdayDayMonth')}
      title={dose.time}
      onClose={onClose}
      footer={
        <>
          {dose.intake?.state !== 'taken' && (
            <Button
              icon="checkmark"
              label={t('states.taken')}
              isLoading={appendEvent.isPending}
              onPress={() => logDose('taken')}
            />
          )}
          {!dose.intake && !dose.isExtra && (
            <Button
              variant="secondary"
              label={t('dose.skip')}
              isDisabled={appendEvent.isPending}
              onPress={() => logDose('skipped')}
            />
          )}
        </>
      }
    >
      <CardList>
        <SharedDoseRow dose={dose} now={now} />
      </CardList>
      <OwnerSyncBanner item={item} />
    </Sheet>
  );
}
