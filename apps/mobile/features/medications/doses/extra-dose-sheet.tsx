import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button, FormDateTimeField, FormTextField, Sheet } from '@/components/ui';
import { toClockTime, toLocalDate } from '@/lib/dates';
import { useFormatter } from '@/lib/i18n';

import { createAmountSchema } from '../form/medication-schema';
import { getMedicationTitle } from '../medication-text';
import type { DoseValues, Medication } from '../medication.types';
import { useMedicationText } from '../use-medication-text';
import { getDoseInstant } from './dose-rules';
import { useChangeIntake } from './doses.queries';
import { useIntakeActions } from './use-intake-actions';

interface ExtraDoseSheetProps {
  medication: Medication;
  onClose: () => void;
}

/** Logs a dose outside the schedule, which is every dose of a medication taken as needed. */
export function ExtraDoseSheet({ medication, onClose }: ExtraDoseSheetProps): ReactElement {
  const { t } = useTranslation(['medications', 'common']);
  const formatter = useFormatter();
  const { formatQuantity, formatAmount } = useMedicationText();
  const { confirmLogs } = useIntakeActions();
  const changeIntake = useChangeIntake();
  const { id: medicationId, name, strength, unit, slots } = medication;

  const amountSchema = createAmountSchema(t, formatter);
  const schema = z
    .object({ amount: amountSchema, localDate: z.string(), time: z.string() })
    .refine((values) => getDoseInstant(values) <= new Date(), {
      path: ['time'],
      message: t('dose.inFuture'),
    });
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(schema),
    defaultValues: {
      amount: formatQuantity(slots[0]?.amount ?? 1, unit),
      localDate: toLocalDate(new Date()),
      time: toClockTime(new Date()),
    },
  });
  const amount = amountSchema.safeParse(useWatch({ control, name: 'amount' })).data;

  const submitForm = handleSubmit((values) => {
    const doses: DoseValues[] = [
      { ...values, medicationId, slotId: randomUUID(), unit, strength, isExtra: true },
    ];
    changeIntake.mutate(
      { doses, state: 'taken' },
      {
        onSuccess: () => {
          confirmLogs(doses, 'taken');
          onClose();
        },
      },
    );
  });

  return (
    <Sheet
      overline={t('dose.log')}
      title={getMedicationTitle(name, strength)}
      onClose={onClose}
      footer={
        <Button
          icon="checkmark"
          label={t('states.taken')}
          onPress={submitForm}
          isLoading={changeIntake.isPending}
        />
      }
    >
      <FormTextField
        control={control}
        name="amount"
        label={t('fields.amount')}
        hint={amount ? formatAmount(amount, unit) : undefined}
        keyboardType="decimal-pad"
      />
      <FormDateTimeField control={control} name="localDate" mode="date" label={t('dose.date')} />
      <FormDateTimeField control={control} name="time" mode="time" label={t('fields.time')} />
    </Sheet>
  );
}
