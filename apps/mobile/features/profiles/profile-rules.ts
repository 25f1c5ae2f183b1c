import type { TFunction } from 'i18next';
import { z } from 'zod';

import { normalizeDigits } from '@/lib/text-normalization';

import type { ProfileInput } from './profiles.repository';

const MAX_NAME_LENGTH = 40;
const MAX_TEXT_LENGTH = 2_000;
const MIN_BIRTH_YEAR = 1900;

type Translate = TFunction<['profiles', 'common']>;

export type ProfileFormValues = Record<keyof ProfileInput, string>;

/** For the name of a profile, a household or a member. */
export function createNameSchema(t: Translate): z.ZodString {
  return z
    .string()
    .trim()
    .min(1, t('form.nameRequired'))
    .max(MAX_NAME_LENGTH, t('common:tooLong', { limit: MAX_NAME_LENGTH }));
}

export function createProfileSchema(
  t: Translate,
  now: Date,
): z.ZodType<ProfileInput, ProfileFormValues> {
  const optionalTextSchema = z
    .string()
    .trim()
    .max(MAX_TEXT_LENGTH, t('common:tooLong', { limit: MAX_TEXT_LENGTH }))
    .transform((text) => text || null);
  const birthYearSchema = z
    .string()
    .trim()
    .transform((text) => (text === '' ? null : Number(normalizeDigits(text))))
    .refine(
      (year) =>
        year === null ||
        (Number.isInteger(year) && year >= MIN_BIRTH_YEAR && year <= now.getFullYear()),
      t('form.birthYearInvalid'),
    );
  return z.object({
    displayName: createNameSchema(t),
    birthYear: birthYearSchema,
    allergies: optionalTextSchema,
    conditions: optionalTextSchema,
    notes: optionalTextSchema,
  });
}
