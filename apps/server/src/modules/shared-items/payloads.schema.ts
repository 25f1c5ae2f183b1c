import { z } from 'zod';

import { createLabelSchema, timestampSchema } from '../../common/schemas.js';
import { extractedLabValueSchema, translationResultSchema } from '../../pipeline/result.schema.js';

const optionalTextSchema = z.string().max(500).nullish();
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

export const medicationPayloadSchema = z
  .object({
    name: createLabelSchema(200),
    strength: optionalTextSchema,
    form: optionalTextSchema,
    pzn: optionalTextSchema,
    dose: optionalTextSchema,
    instructions: optionalTextSchema,
    slots: z
      .array(
        z.object({ id: slotIdSchema, time: z.iso.time({ precision: -1 }), amount: z.number() }),
      )
      .optional(),
    weekdays: z.array(z.int().min(1).max(7)).optional(),
    startDate: optionalDateSchema,
    endDate: optionalDateSchema,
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

export const intakeEventSchema = z
  .object({
    type: z.literal('intake'),
    localDate: z.iso.date(),
    slotId: slotIdSchema,
    state: z.enum(['taken', 'skipped']),
    loggedAt: timestampSchema,
  })
  .meta({ id: 'IntakeEvent' });

export const stockChangeEventSchema = z
  .object({ type: z.literal('stock_change'), quantityDelta: z.number() })
  .meta({ id: 'StockChangeEvent' });
