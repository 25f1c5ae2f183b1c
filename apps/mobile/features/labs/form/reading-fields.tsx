import type { ReactElement } from 'react';
import { Controller, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Chip,
  ChipScroller,
  Column,
  FormDateTimeField,
  FormTextField,
  TextField,
} from '@/components/ui';
import { isolateLeftToRight, useFormatter, useLanguage } from '@/lib/i18n';
import { useIsLargeText } from '@/lib/theme';

import { formatLabNumber, formatRange, parseRange } from '../lab-text';
import { findNamedSeries, listSuggestions, type Suggestion } from './suggestions';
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
  const isLargeText = useIsLargeText();
  const { control, setFocus } = form;
  const [parameter, resultText, rangeText] = useWatch({
    control,
    name: ['parameter', 'result', 'range'],
  });
  const suggestions = latestValues ? listSuggestions(parameter, latestValues, language) : [];

  function continueNamedSeries(): void {
    const series = findNamedSeries(parameter, latestValues ?? [], language);
    if (series && form.getValues('unit') === '' && rangeText === '') {
      form.applySuggestion({ ...series, parameter: parameter.trim() });
    }
  }

  function selectSuggestion(suggestion: Suggestion): void {
    form.applySuggestion(suggestion);
    setFocus('result');
  }

  function getResultHint(): string {
    const result = form.readResult(resultText);
    if ('error' in result) return t('form.resultHint');
    if (result.value === null) return t('form.readAsText');
    const text = `${result.comparator ?? ''}${formatLabNumber(result.value, formatter)}`;
    return t('form.readAs', { text: isolateLeftToRight(text) });
  }

  function getRangeHint(): string {
    const range = parseRange(rangeText, formatter.decimalSeparator);
    const text = 'error' in range ? '' : formatRange(range, formatter);
    return text ? t('form.readAs', { text: isolateLeftToRight(text) }) : t('form.rangeHint');
  }

  return (
    <>
      <Column gap={8}>
        <Controller
          control={control}
          name="parameter"
          render={({ field, fieldState }) => (
            <TextField
              ref={field.ref}
              value={field.value}
              onChangeText={field.onChange}
              onBlur={continueNamedSeries}
              error={fieldState.error?.message}
              label={t('form.name')}
              icon="flask-outline"
              autoFocus={autoFocusField === 'parameter'}
              returnKeyType="next"
              onSubmitEditing={() => setFocus('result')}
            />
          )}
        />
        {suggestions.length > 0 && (
          <ChipScroller>
            {suggestions.map((suggestion, index) => (
              <Chip
                key={index}
                label={[suggestion.parameter, suggestion.unit].filter(Boolean).join(' · ')}
                onPress={() => selectSuggestion(suggestion)}
              />
            ))}
          </ChipScroller>
        )}
      </Column>
      <Column gap={12} style={!isLargeText && styles.row}>
        <Column style={!isLargeText && styles.result}>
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
        <Column style={!isLargeText && styles.unit}>
          <FormTextField
            control={control}
            name="unit"
            label={t('form.unit')}
            autoCapitalize="none"
            returnKeyType="next"
            onSubmitEditing={() => setFocus('range')}
          />
        </Column>
      </Column>
      <FormTextField
        control={control}
        name="range"
        label={t('form.range')}
        hint={getRangeHint()}
        keyboardType="numbers-and-punctuation"
        autoCapitalize="none"
      />
      <FormDateTimeField control={control} name="takenAt" mode="date" label={t('form.date')} />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  result: { flex: 3 },
  unit: { flex: 2 },
});
