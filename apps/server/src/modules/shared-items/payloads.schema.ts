import { z } from 'zod';

import { createLabelSchema, timestampSchema } from '../../common/schemas.js';
import { extractedLabValueSchema, translationResultSchema } from '../../pipeline/result.schema.js';

const MAX_TEXT_LENGTH = 2_000;

const optionalTextSchema = z.string().max(MAX_TEXT_LENGTH).nullish();
const optionalDateSchema = z.iso.date().nullish();
const slotIdSchema = z.string().min(1).max(64);
const appliedEventCountSchema = z
  .int()
  .nonnegative()
  .optional()
  .meta({ description: "How many of the item's first events this payload includes." });

export const reportPayloadSchema = z
  .object({ title: createLabelSchema(200), result: translationResultSchema })
  .meta({ id: 'ReportPayload' });

const clockTimeSchema = z.iso.time({ precision: -1 });
const nullableTextSchema = z.string().max(MAX_TEXT_LENGTH).nullable();

const frequencySchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('daily') }),
  z.object({ type: z.literal('weekdays'), weekdays: z.array(z.int().min(1).max(7)) }),
  z.object({ type: z.literal('interval'), intervalDays: z.int().positive() }),
  z.object({ type: z.literal('as_needed') }),
  z.object({ type: z.literal('unscheduled') }),
]);

const scheduleRevisionSchema = z.object({
  validFrom: z.iso.datetime({ local: true, precision: -1 }),
  strength: nullableTextSchema,
  unit: nullableTextSchema,
  doseText: nullableTextSchema,
  frequency: frequencySchema,
  slots: z.array(z.object({ id: slotIdSchema, time: clockTimeSchema, amount: z.number() })),
  startDate: z.iso.date(),
  endDate: z.iso.date().nullable(),
  isStopped: z.boolean(),
});

/** A log copies the values of its dose, so that it outlives a change of the schedule. */
const intakeShape = {
  localDate: z.iso.date(),
  slotId: slotIdSchema,
  time: clockTimeSchema,
  amount: z.number().positive(),
  unit: nullableTextSchema,
  strength: nullableTextSchema,
  isExtra: z.boolean(),
  state: z.enum(['taken', 'skipped']),
  loggedAt: timestampSchema,
};

export const medicationPayloadSchema = z
  .object({
    name: createLabelSchema(200),
    form: optionalTextSchema,
    colorIndex: z.int().nonnegative().optional(),
    reason: optionalTextSchema,
    instructions: optionalTextSchema,
    revisions: z.array(scheduleRevisionSchema).optional().meta({ description: 'Oldest first.' }),
    recentIntakes: z
      .array(z.object({ ...intakeShape, loggedByName: nullableTextSchema }))
      .optional()
      .meta({ description: '`loggedByName` is null where the owner logged the dose.' }),
    appliedEventCount: appliedEventCountSchema,
  })
  .meta({ id: 'MedicationPayload' });

export const appointmentPayloadSchema = z
  .object({
    title: createLabelSchema(80),
    startsAt: timestampSchema,
    durationMin: z.int().nonnegative(),
    place: optionalTextSchema,
    remindMin: z.int().nonnegative().nullish(),
  })
  .meta({ id: 'AppointmentPayload' });

export const labValuePayloadSchema = extractedLabValueSchema
  .omit({ sourceLineId: true })
  .meta({ id: 'LabValuePayload' });

export const pharmacyPayloadSchema = z
  .object({
    name: createLabelSchema(200),
    pzn: optionalTextSchema,
    quantity: z.number().nonnegative(),
    unit: createLabelSchema(40),
    expiry: optionalDateSchema,
    location: optionalTextSchema,
    appliedEventCount: appliedEventCountSchema,
  })
  .meta({ id: 'PharmacyPayload' });

// The events have no `id`: a union of named schemas gets an OpenAPI discriminator, which
// openapi-typescript mistypes inside `allOf`.
export const intakeEventSchema = z.object({ type: z.literal('intake'), ...intakeShape });

export const stockChangeEventSchema = z.object({
  type: z.literal('stock_change'),
  quantityDelta: z.number(),
});
