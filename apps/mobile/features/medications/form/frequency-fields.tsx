import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { CardList, Chip, Field, FormTextField, RadioRow, Row } from '@/components/ui';

import type { Frequency } from '../medication.types';
import { hasClockTimes } from '../schedule/schedule-rules';
import { useMedicationText } from '../use-medication-text';
import type { MedicationFieldsProps } from './use-medication-form';

const FREQUENCY_TYPES = ['daily', 'weekdays', 'interval', 'as_needed', 'unscheduled'] as const;
const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

function WeekdayField({ form }: MedicationFieldsProps): ReactElement {
  const { t } = useTranslation('medications');
  const { formatWeekday } = useMedicationText();
  const { field, fieldState } = useController({ control: form.control, name: 'weekdays' });

  function toggleWeekday(weekday: number): void {
    field.onChange(WEEKDAYS.filter((day) => field.value.includes(day) !== (day === weekday)));
  }

  return (
    <Field label={t('frequencies.weekdays')} error={fieldState.error?.message}>
      <Row isWrapping gap={8}>
        {WEEKDAYS.map((weekday) => (
          <Chip
            key={weekday}
            role="checkbox"
            label={formatWeekday(weekday, 'shortWeekday')}
            accessibilityLabel={formatWeekday(weekday, 'weekday')}
            isSelected={field.value.includes(weekday)}
            onPress={() => toggleWeekday(weekday)}
          />
        ))}
      </Row>
    </Field>
  );
}

export function FrequencyFields({ form }: MedicationFieldsProps): ReactElement {
  const { t } = useTranslation('medications');
  const { field, fieldState } = useController({ control: form.control, name: 'frequencyType' });

  function selectFrequency(type: Frequency['type']): void {
    // An imported line without a schedule has no reminders until it gets clock times.
    if (field.value === 'unscheduled') form.setValue('isReminderEnabled', true);
    field.onChange(type);
  }

  return (
    <>
      <Field label={t('fields.frequency')} isLabelHidden error={fieldState.error?.message}>
        <CardList role="radiogroup" aria-label={t('fields.frequency')}>
          {FREQUENCY_TYPES.map((type) => (
            <RadioRow
              key={type}
              title={t(`frequencies.${type}`)}
              subtitle={hasClockTimes({ type }) ? null : t('noReminders')}
              isSelected={type === field.value}
              onPress={() => selectFrequency(type)}
            />
          ))}
        </CardList>
      </Field>
      {field.value === 'weekdays' && <WeekdayField form={form} />}
      {field.value === 'interval' && (
        <FormTextField
          control={form.control}
          name="intervalDays"
          label={t('fields.intervalDays')}
          hint={t('fields.intervalHint')}
          keyboardType="number-pad"
        />
      )}
    </>
  );
}
