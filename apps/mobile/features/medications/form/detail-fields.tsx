import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, CardList, FormDateTimeField, FormTextField, SwitchRow } from '@/components/ui';

import { hasClockTimes } from '../schedule/schedule-rules';
import type { MedicationFieldsProps } from './use-medication-form';

export function DetailFields({ form }: MedicationFieldsProps): ReactElement {
  const { t } = useTranslation('medications');
  const { control } = form;
  const [type, endDate] = useWatch({ control, name: ['frequencyType', 'endDate'] });
  const reminderField = useController({ control, name: 'isReminderEnabled' }).field;
  return (
    <>
      {type !== null && hasClockTimes({ type }) && (
        <CardList>
          <SwitchRow
            icon="notifications"
            title={t('fields.reminder')}
            value={reminderField.value}
            onChange={reminderField.onChange}
          />
        </CardList>
      )}
      <FormTextField
        control={control}
        name="instructions"
        label={t('fields.instructions')}
        hint={t('fields.instructionsHint')}
      />
      <FormTextField control={control} name="reason" label={t('fields.reason')} />
      <FormDateTimeField
        control={control}
        name="startDate"
        mode="date"
        label={t('fields.startDate')}
      />
      <FormDateTimeField control={control} name="endDate" mode="date" label={t('fields.endDate')} />
      {endDate !== null && (
        <Button
          variant="text"
          icon="close"
          label={t('fields.removeEndDate')}
          onPress={() =>
            form.setValue('endDate', null, { shouldDirty: true, shouldValidate: true })
          }
        />
      )}
    </>
  );
}
