import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Field, Icon, Row, Text, Touchable } from '@/components/ui';
import { ACCENT_COLORS, getAccentColor, RADII, useIsLargeText, usePalette } from '@/lib/theme';

import { DosageFormIcon } from '../dosage-form-icon';
import { DOSAGE_FORMS, type DosageForm } from '../medication.types';
import { DEFAULT_UNITS } from './medication-schema';
import type { MedicationFieldsProps } from './use-medication-form';

export function AppearanceFields({ form }: MedicationFieldsProps): ReactElement {
  const { t } = useTranslation('medications');
  const palette = usePalette();
  const isLargeText = useIsLargeText();
  const flexBasis = isLargeText ? '45%' : '30%';
  const formField = useController({ control: form.control, name: 'form' }).field;
  const colorField = useController({ control: form.control, name: 'colorIndex' }).field;

  function selectDosageForm(dosageForm: DosageForm): void {
    // A unit that the user or a plan chose is part of the dose, and stays.
    if (form.getValues('unit') === DEFAULT_UNITS[formField.value]) {
      form.setValue('unit', DEFAULT_UNITS[dosageForm]);
    }
    formField.onChange(dosageForm);
  }

  return (
    <>
      <Row role="radiogroup" aria-label={t('fields.form')} isWrapping gap={8} align="stretch">
        {DOSAGE_FORMS.map((dosageForm) => {
          const isSelected = dosageForm === formField.value;
          return (
            <Touchable
              key={dosageForm}
              role="radio"
              aria-checked={isSelected}
              onPress={() => selectDosageForm(dosageForm)}
              style={[
                styles.cell,
                { flexBasis, borderColor: isSelected ? palette.primaryText : palette.hairline },
                isSelected && { backgroundColor: palette.tones.primary.background },
              ]}
            >
              <DosageFormIcon form={dosageForm} colorIndex={colorField.value} size={44} />
              <Row gap={2}>
                {isSelected && <Icon name="checkmark" size={15} color="primary" />}
                <Text variant="label" isCentered>
                  {t(`forms.${dosageForm}`)}
                </Text>
              </Row>
            </Touchable>
          );
        })}
      </Row>
      <Field label={t('fields.color')}>
        <Row
          role="radiogroup"
          aria-label={t('fields.color')}
          isWrapping
          gap={15}
          style={styles.swatches}
        >
          {ACCENT_COLORS.map((backgroundColor, colorIndex) => {
            const isSelected = backgroundColor === getAccentColor(colorField.value);
            return (
              <Touchable
                key={backgroundColor}
                role="radio"
                aria-checked={isSelected}
                aria-label={t('fields.colorOption', { number: colorIndex + 1 })}
                onPress={() => colorField.onChange(colorIndex)}
                style={[styles.swatch, { backgroundColor }]}
              >
                {isSelected && <Icon name="checkmark" color="onPrimary" />}
              </Touchable>
            );
          })}
        </Row>
      </Field>
    </>
  );
}

const styles = StyleSheet.create({
  cell: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 6,
    paddingVertical: 10,
    paddingHorizontal: 4,
    borderWidth: 1.5,
    borderRadius: RADII.control,
  },
  // Five per line, so that the nine colours form two even lines.
  swatches: { maxWidth: 280 },
  swatch: { alignItems: 'center', borderRadius: RADII.full },
});
