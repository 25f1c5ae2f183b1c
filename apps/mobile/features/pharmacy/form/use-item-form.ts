import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useMedicationText } from '@/features/medications';

import { formatExpiry, parseExpiry } from '../expiry';
import type { PharmacyItemInput } from '../pharmacy.types';
import { useQuantitySchema } from './quantity-field';

const MAX_NAME_LENGTH = 200;
const MAX_LOCATION_LENGTH = 40;

type FormValues = Record<'name' | 'quantity' | 'unit' | 'expiry' | 'location', string> &
  Pick<PharmacyItemInput, 'pzn' | 'medicationId'>;

export type ItemForm = UseFormReturn<FormValues, unknown, PharmacyItemInput>;

export function useItemForm(initial: Partial<PharmacyItemInput>): ItemForm {
  const { t } = useTranslation(['pharmacy', 'common']);
  const { formatQuantity } = useMedicationText();
  const createTextSchema = (limit: number): z.ZodString =>
    z.string().trim().max(limit, t('common:tooLong', { limit }));
  const schema = z.object({
    name: createTextSchema(MAX_NAME_LENGTH).min(1, t('form.nameRequired')),
    quantity: useQuantitySchema(),
    unit: z.string(),
    expiry: z
      .string()
      .trim()
      .refine((text) => text === '' || parseExpiry(text) !== null, t('form.invalidExpiry'))
      .transform(parseExpiry),
    location: createTextSchema(MAX_LOCATION_LENGTH).transform((text) => text || null),
    pzn: z.string().nullable(),
    medicationId: z.string().nullable(),
  });
  const { quantity = 1, unit = 'pack' } = initial;
  return useForm({
    resolver: zodResolver(schema),
    defaultValues: {
      name: initial.name ?? '',
      quantity: formatQuantity(quantity, unit),
      unit,
      expiry: initial.expiry ? formatExpiry(initial.expiry) : '',
      location: initial.location ?? '',
      pzn: initial.pzn ?? null,
      medicationId: initial.medicationId ?? null,
    },
  });
}
