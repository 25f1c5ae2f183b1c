import type { ReactElement } from 'react';
import { Controller, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Chip, ChipScroller, Column, DateTimeField, FormTextField, Row } from '@/components/ui';
import { isolateLeftToRight, useFormatter, useLanguage } from '@/lib/i18n';

import { formatRange, MAX_FRACTION_DIGITS, parseRange } from '../lab-text';
import { listSuggestions, type Suggestion } from './suggestions';
import type { ReadingForm } from './use-reading-form';

interface ReadingFieldsProps {
  form: ReadingForm;
  /** Enables suggestions for the name, with these series first. */
  latestValues?: Suggestion[];
  autoFocusField?: 'parameter' | 'result';
}

export function ReadingFields({
  form,
  latestValues,
  autoFocusField,
}: ReadingFieldsProps): ReactElement {
  const { t } = useTranslation('labs');
  const formatter = useFormatter();
  const language = useLanguage();
  const { control, setFocus } = form;
  const [parameter, resultText, rangeText] = useWatch({
    control,
    name: ['parameter', 'result', 'range'],
  });
  const suggestions = latestValues ? listSuggestions(parameter, latestValues, language) : [];

  // Numbers are shown back without grouping, so that `20.000` reads as either 20 or 20000.
  const formatPlainNumber = (value: number): string =>
    String(Number(value.toFixed(MAX_FRACTION_DIGITS))).replace('.', formatter.decimalSeparator);

  function getResultHint(): string {
    const result = form.readResult(resultText);
    if ('error' in result) return t('form.resultHint');
    if (result.value === null) return t('form.readAsText');
    const text = `${result.comparator ?? ''}${formatPlainNumber(result.value)}`;
    return t('form.readAs', { text: isolateLeftToRight(text) });
  }

  function getRangeHint(): string {
    const range = parseRange(rangeText, formatter.decimalSeparator);
    const text = 'error' in range ? '' : formatRange(range, { formatNumber: formatPlainNumber });
    return text ? t('form.readAs', { text: isolateLeftToRight(text) }) : t('form.rangeHint');
  }

  return (
    <>
      <Column gap={8}>
        <FormTextField
          control={control}
          name="parameter"
          label={t('form.name')}
          icon="flask-outline"
          autoFocus={autoFocusField === 'parameter'}
          returnKeyType="next"
          onSubmitEditing={() => setFocus('result')}
        />
        {suggestions.length > 0 && (
          <ChipScroller>
            {suggestions.map((suggestion, index) => (
              <Chip
                key={index}
                label={[suggestion.parameter, suggestion.unit].filter(Boolean).join(' · ')}
                onPress={() => form.applySuggestion(suggestion)}
              />
            ))}
          </ChipScroller>
        )}
      </Column>
      <Row align="flex-start">
        <Column style={{ flex: 3 }}>
          <FormTextField
            control={control}
            name="result"
            label={t('form.result')}
            hint={getResultHint()}
            keyboardType="numbers-and-punctuation"
            autoCapitalize="none"
            autoFocus={autoFocusField === 'result'}
            returnKeyType="next"
            onSubmitEditing={() => setFocus('unit')}
          />
        </Column>
        <Column style={{ flex: 2 }}>
          <FormTextField
            control={control}
            name="unit"
            label={t('form.unit')}
            autoCapitalize="none"
            returnKeyType="next"
            onSubmitEditing={() => setFocus('range')}
          />
        </Column>
      </Row>
      <FormTextField
        control={control}
        name="range"
        label={t('form.range')}
        hint={getRangeHint()}
        keyboardType="numbers-and-punctuation"
        autoCapitalize="none"
      />
      <Controller
        control={control}
        name="takenAt"
        render={({ field, fieldState }) => (
          <DateTimeField
            mode="date"
            label={t('form.date')}
            value={field.value}
            onChange={field.onChange}
            error={fieldState.error?.message}
          />
        )}
      />
    </>
  );
}
