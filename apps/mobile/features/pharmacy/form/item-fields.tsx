import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Banner, Chip, ChipScroller, Column, Field, FormTextField, Row } from '@/components/ui';
import { useFormatter } from '@/lib/i18n';

import { parseExpiry } from '../expiry';
import { useStock } from '../pharmacy.queries';
import { STOCK_UNITS } from '../pharmacy.types';
import { groupByLocation } from '../stock-rules';
import { useStockText } from '../use-stock-text';
import { MedicationLinkField } from './medication-link-field';
import { QuantityField } from './quantity-field';
import type { ItemForm } from './use-item-form';

interface ItemFieldsProps {
  form: ItemForm;
  isLabelFromTable?: boolean;
}

export function ItemFields({ form, isLabelFromTable }: ItemFieldsProps): ReactElement {
  const { t } = useTranslation(['pharmacy', 'medicationImport']);
  const { formatDate } = useFormatter();
  const { formatUnit } = useStockText();
  const { control, setValue } = form;
  const [unit, expiryText, pzn] = useWatch({ control, name: ['unit', 'expiry', 'pzn'] });
  const expiry = parseExpiry(expiryText);
  const locations = groupByLocation(useStock().entries).flatMap(({ location }) => location ?? []);

  return (
    <>
      {isLabelFromTable && <Banner tone="warning" text={t('medicationImport:label.fromTable')} />}
      <FormTextField
        control={control}
        name="name"
        label={t('form.name')}
        hint={pzn ? `PZN ${pzn}` : undefined}
        autoFocus={form.getValues('name') === ''}
        icon={isLabelFromTable ? 'pencil' : 'medkit-outline'}
      />
      <QuantityField control={control} name="quantity" unit={unit} />
      <Field label={t('form.unit')}>
        <Row role="radiogroup" aria-label={t('form.unit')} isWrapping gap={8}>
          {STOCK_UNITS.map((stockUnit) => (
            <Chip
              key={stockUnit}
              label={formatUnit(stockUnit)}
              isSelected={stockUnit === unit}
              onPress={() => setValue('unit', stockUnit, { shouldDirty: true })}
            />
          ))}
        </Row>
      </Field>
      <FormTextField
        control={control}
        name="expiry"
        label={t('form.expiry')}
        hint={
          expiry
            ? t('form.validThrough', { date: formatDate(expiry, 'long') })
            : t('form.expiryHint')
        }
        icon="calendar-outline"
        keyboardType="numbers-and-punctuation"
      />
      <Column gap={8}>
        <FormTextField
          control={control}
          name="location"
          label={t('form.location')}
          icon="location-outline"
        />
        {locations.length > 0 && (
          <ChipScroller>
            {locations.map((location) => (
              <Chip
                key={location}
                label={location}
                onPress={() => setValue('location', location, { shouldDirty: true })}
              />
            ))}
          </ChipScroller>
        )}
      </Column>
      <MedicationLinkField form={form} />
    </>
  );
}
