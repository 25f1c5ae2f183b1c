import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '@/lib/i18n';

import type { MedicationInput } from '../medication.types';
import { createMedicationSchema, type MedicationFormValues } from './medication-schema';

export type MedicationForm = UseFormReturn<MedicationFormValues, unknown, MedicationInput>;

export interface MedicationFieldsProps {
  form: MedicationForm;
}

export function useMedicationForm(defaultValues: MedicationFormValues): MedicationForm {
  const { t } = useTranslation(['medications', 'common']);
  const schema = createMedicationSchema(t, useFormatter());
  return useForm({ resolver: zodResolver(schema), defaultValues, mode: 'onChange' });
}
