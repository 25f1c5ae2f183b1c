import type { ReactElement } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Column, Field, IconButton, Row, TextField } from '@/components/ui';
import { useMedicationText } from '@/features/medications';
import { useFormatter } from '@/lib/i18n';
import { parseDecimal } from '@/lib/parse-decimal';

import { addQuantity } from '../quantity';

const MAX_QUANTITY = 99_999;

/** Reads the text of a `QuantityField`. */
export function useQuantitySchema(): z.ZodType<number, string> {
  const { t } = useTranslation(['pharmacy', 'common']);
  const { decimalSeparator, formatNumber } = useFormatter();
  return z.string().transform((text, context) => {
    const parsed = parseDecimal(text, decimalSeparator);
    if ('value' in parsed && parsed.value >= 0 && parsed.value <= MAX_QUANTITY) return parsed.value;
    context.addIssue(
      'error' in parsed
        ? t(`common:numberErrors.${parsed.error}`)
        : t('form.quantityRange', { limit: formatNumber(MAX_QUANTITY) }),
    );
    return z.NEVER;
  });
}

interface QuantityFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
  unit: string;
}

export function QuantityField<Values extends FieldValues, Output>({
  control,
  name,
  unit,
}: QuantityFieldProps<Values, Output>): ReactElement {
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control, name });
  const { t } = useTranslation('pharmacy');
  const { formatQuantity } = useMedicationText();
  const quantity = useQuantitySchema().safeParse(value).data ?? 0;
  const addDelta = (quantityDelta: number): void =>
    onChange(formatQuantity(addQuantity(quantity, quantityDelta), unit));
  return (
    <Field label={t('form.quantity')} error={fieldState.error?.message}>
      <Row gap={8}>
        <IconButton
          shape="square"
          icon="remove"
          label={t('form.decrease')}
          isDisabled={quantity === 0}
          onPress={() => addDelta(-1)}
        />
        <Column isFlexible>
          <TextField
            label={t('form.quantity')}
            isLabelHidden
            keyboardType="decimal-pad"
            selectTextOnFocus
            value={value}
            onChangeText={onChange}
          />
        </Column>
        <IconButton
          shape="square"
          icon="add"
          label={t('form.increase')}
          onPress={() => addDelta(1)}
        />
      </Row>
    </Field>
  );
}
