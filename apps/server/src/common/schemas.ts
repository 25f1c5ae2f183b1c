import { z } from 'zod';

/** Lower-cased, so that an id compares equal in JavaScript and in PostgreSQL. */
export const idSchema = z.uuid().toLowerCase();

export const timestampSchema = z.iso.datetime({ offset: true });

export const idParamsSchema = z.object({ id: idSchema });

/** A required single-line text, such as a name or a title. */
export function createLabelSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .min(1)
    .max(maxLength)
    .refine((label) => !/\p{Cc}/u.test(label), 'Must not contain control characters');
}
