import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, CardList, Sheet, TextField } from '@/components/ui';
import { ConsentSheet, useHasConsent } from '@/features/account';
import {
  createAmountSchema,
  useMedicationText,
  type Dose,
  type IntakeState,
} from '@/features/medications';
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
  const { t } = useTranslation(['medications', 'common']);
  const formatter = useFormatter();
  const { formatQuantity } = useMedicationText();
  const [amountText, setAmountText] = useState(formatQuantity(dose.amount, dose.unit));
  const parsedAmount = createAmountSchema(t, formatter).safeParse(amountText);
  const isAmountEditable = dose.isExtra && !dose.intake;
  const amount = isAmountEditable ? parsedAmount.data : dose.amount;
  const hasConsent = useHasConsent();
  const appendEvent = useAppendItemEvent();

  function logDose(state: IntakeState): void {
    if (amount === undefined) return;
    const { localDate, slotId, time, unit, strength, isExtra } = dose;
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
      overline={formatter.formatDate(dose.localDate, 'weekdayDayMonth')}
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
        <SharedDoseRow dose={{ ...dose, amount: amount ?? dose.amount }} now={now} />
      </CardList>
      {isAmountEditable && (
        <TextField
          label={t('fields.amount')}
          value={amountText}
          onChangeText={setAmountText}
          error={parsedAmount.error?.issues[0]?.message}
          keyboardType="decimal-pad"
        />
      )}
      <OwnerSyncBanner item={item} />
    </Sheet>
  );
}
