import { zodResolver } from '@hookform/resolvers/zod';
import { parseISO } from 'date-fns/parseISO';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { toClockTime, toLocalDate } from '@/lib/dates';

import type { EditableAppointment } from './appointment.types';

const MAX_TITLE_LENGTH = 80;
const MAX_PLACE_LENGTH = 200;

export interface AppointmentFormValues extends Omit<EditableAppointment, 'startsAt' | 'place'> {
  /** `yyyy-MM-dd`. */
  localDate: string;
  /** `HH:mm`. */
  time: string;
  place: string;
}

export function toFormValues({
  startsAt,
  place,
  ...fields
}: EditableAppointment): AppointmentFormValues {
  const start = new Date(startsAt);
  return {
    ...fields,
    localDate: toLocalDate(start),
    time: toClockTime(start),
    place: place ?? '',
  };
}

export function toStartsAt(localDate: string, time: string): string {
  return parseISO(`${localDate}T${time}`).toISOString();
}

export function useAppointmentForm(
  defaultValues: AppointmentFormValues,
): UseFormReturn<AppointmentFormValues> {
  const { t } = useTranslation(['appointments', 'common']);
  const schema = z.object({
    id: z.string(),
    profileId: z.string(),
    title: z
      .string()
      .trim()
      .min(1, t('titleRequired'))
      .max(MAX_TITLE_LENGTH, t('common:tooLong', { limit: MAX_TITLE_LENGTH })),
    localDate: z.string(),
    time: z.string(),
    durationMin: z.number(),
    place: z
      .string()
      .trim()
      .max(MAX_PLACE_LENGTH, t('common:tooLong', { limit: MAX_PLACE_LENGTH })),
    remindMin: z.number().nullable(),
    isShared: z.boolean(),
  });
  return useForm({ resolver: zodResolver(schema), defaultValues });
}
