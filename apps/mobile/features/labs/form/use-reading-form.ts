import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { toLocalDate } from '@/lib/dates';
import { useFormatter, useLanguage } from '@/lib/i18n';

import { findAnalyteId } from '../analytes/analyte-lookup';
import { formatRange, parseRange, parseResult } from '../lab-text';
import type { DatedReading, LabReading } from '../lab.types';
import type { Suggestion } from './suggestions';

const MAX_NAME_LENGTH = 120;
const MAX_TEXT_LENGTH = 60;

type FormValues = Record<'parameter' | 'result' | 'unit' | 'range' | 'takenAt', string>;

export interface ReadingForm extends UseFormReturn<FormValues, unknown, DatedReading> {
  /** `parseResult`, except that the initial text keeps its initial meaning. */
  readResult: (text: string) => ReturnType<typeof parseResult>;
  applySuggestion: (suggestion: Suggestion) => void;
}

export function useReadingForm(initial: Partial<LabReading> = {}): ReadingForm {
  const { t } = useTranslation(['labs', 'common']);
  const formatter = useFormatter();
  const language = useLanguage();
  const { parameter = '', analyteId = null, refLow = null, refHigh = null } = initial;
  // A name that was not typed keeps its analyte: `Leukozyten` in urine has none, unlike in blood.
  const [namedAnalyte, setNamedAnalyte] = useState({ parameter, analyteId });

  // A report's `250.000` was read by the report's locale, which may differ from the user's.
  const readResult: ReadingForm['readResult'] = (text) =>
    text === initial.valueText
      ? { valueText: text, value: initial.value ?? null, comparator: initial.comparator ?? null }
      : parseResult(text, formatter.decimalSeparator);

  const createTextSchema = (limit: number): z.ZodString =>
    z.string().trim().max(limit, t('common:tooLong', { limit }));

  const schema = z
    .object({
      parameter: createTextSchema(MAX_NAME_LENGTH).min(1, t('form.nameRequired')),
      result: createTextSchema(MAX_TEXT_LENGTH).transform((text, context) => {
        const result = readResult(text);
        if (!('error' in result)) return result;
        context.addIssue(t(`common:numberErrors.${result.error}`));
        return z.NEVER;
      }),
      unit: createTextSchema(MAX_TEXT_LENGTH),
      range: createTextSchema(MAX_TEXT_LENGTH).transform((text, context) => {
        const range = parseRange(text, formatter.decimalSeparator);
        if (!('error' in range)) return range;
        context.addIssue(t(`form.${range.error}`));
        return z.NEVER;
      }),
      takenAt: z.string().refine((date) => date <= toLocalDate(new Date()), t('form.futureDate')),
    })
    .transform((values): DatedReading => ({
      ...values.result,
      ...values.range,
      parameter: values.parameter,
      analyteId:
        values.parameter === namedAnalyte.parameter
          ? namedAnalyte.analyteId
          : findAnalyteId(values.parameter, language),
      unit: values.unit || null,
      takenAt: values.takenAt,
    }));

  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: {
      parameter,
      result: initial.valueText ?? '',
      unit: initial.unit ?? '',
      range: formatRange({ refLow, refHigh }, formatter),
      takenAt: initial.takenAt ?? toLocalDate(new Date()),
    },
  });

  function applySuggestion(suggestion: Suggestion): void {
    const options = { shouldDirty: true, shouldValidate: form.formState.isSubmitted };
    setNamedAnalyte(suggestion);
    form.setValue('parameter', suggestion.parameter, options);
    form.setValue('unit', suggestion.unit ?? '', options);
    form.setValue('range', formatRange(suggestion, formatter), options);
  }

  return { ...form, readResult, applySuggestion };
}
