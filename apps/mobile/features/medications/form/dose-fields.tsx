import type { ReactElement } from 'react';
import { useController, useFieldArray, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Card,
  Column,
  FormDateTimeField,
  FormTextField,
  IconButton,
  OptionField,
  Row,
} from '@/components/ui';
import { useFormatter } from '@/lib/i18n';

import { DOSE_UNITS } from '../medication.types';
import { hasClockTimes } from '../schedule/schedule-rules';
import { useMedicationText } from '../use-medication-text';
import { createAmountSchema, suggestSlot } from './medication-schema';
import type { MedicationFieldsProps } from './use-medication-form';

function UnitField({ form }: MedicationFieldsProps): ReactElement {
  const { t } = useTranslation('medications');
  const { formatUnit } = useMedicationText();
  const { field } = useController({ control: form.control, name: 'unit' });
  const units = [...new Set([...DOSE_UNITS, ...(field.value ? [field.value] : [])])];
  return (
    <OptionField
      label={t('fields.unit')}
      options={units.map((unit) => ({ value: unit, title: formatUnit(unit) }))}
      value={field.value}
      onChange={field.onChange}
    />
  );
}

function SlotFields({ form: { control } }: MedicationFieldsProps): ReactElement {
  const { t } = useTranslation(['medications', 'common']);
  const { formatAmount } = useMedicationText();
  const amountSchema = createAmountSchema(t, useFormatter());
  const { fields, append, remove } = useFieldArray({ control, name: 'slots' });
  const [slots, unit] = useWatch({ control, name: ['slots', 'unit'] });
  const suggestedSlot = suggestSlot(slots);
  return (
    <>
      {fields.map(({ id }, index) => {
        const amount = amountSchema.safeParse(slots[index]?.amount).data;
        return (
          <Card key={id}>
            <FormDateTimeField
              control={control}
              name={`slots.${index}.time`}
              mode="time"
              label={t('fields.time')}
            />
            <Row>
              <Column isFlexible>
                <FormTextField
                  control={control}
                  name={`slots.${index}.amount`}
                  label={t('fields.amount')}
                  hint={amount ? formatAmount(amount, unit) : undefined}
                  keyboardType="decimal-pad"
                  selectTextOnFocus
                />
              </Column>
              {fields.length > 1 && (
                <IconButton
                  shape="square"
                  icon="trash-outline"
                  label={t('fields.removeTime', { time: slots[index]?.time })}
                  onPress={() => remove(index)}
                />
              )}
            </Row>
          </Card>
        );
      })}
      {suggestedSlot && (
        <Button
          variant="secondary"
          icon="add"
          label={t('fields.addTime')}
          onPress={() => append(suggestedSlot, { shouldFocus: false })}
        />
      )}
    </>
  );
}

export function DoseFields({ form }: MedicationFieldsProps): ReactElement {
  const { t } = useTranslation('medications');
  const type = useWatch({ control: form.control, name: 'frequencyType' });
  const hasSlots = type !== null && hasClockTimes({ type });
  // Existing text stays visible while the user turns it into clock times.
  const { defaultValues, dirtyFields } = useFormState({ control: form.control });
  const hasDoseText = !hasSlots || Boolean(defaultValues?.doseText || dirtyFields.doseText);
  return (
    <>
      {hasDoseText && (
        <FormTextField
          control={form.control}
          name="doseText"
          label={t('fields.doseText')}
          multiline
        />
      )}
      <UnitField form={form} />
      {hasSlots && <SlotFields form={form} />}
    </>
  );
}
