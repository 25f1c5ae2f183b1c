import type { TFunction } from 'i18next';
import { z } from 'zod';

import type { Formatter } from '@/lib/i18n';
import { parseDecimal } from '@/lib/parse-decimal';

import type { MedicationText } from '../medication-text';
import type { DosageForm, DoseUnit, Frequency, MedicationInput } from '../medication.types';
import { hasClockTimes } from '../schedule/schedule-rules';

const MAX_AMOUNT = 100_000;
const MAX_INTERVAL_DAYS = 365;
const MAX_LINE_LENGTH = 200;
const MAX_TEXT_LENGTH = 1000;
const SUGGESTED_TIMES = ['08:00', '18:00', '12:00', '22:00', '06:00', '10:00', '14:00', '16:00'];

export const DEFAULT_UNITS: Record<DosageForm, DoseUnit> = {
  tablet: 'tablet',
  capsule: 'capsule',
  drops: 'drop',
  liquid: 'ml',
  injection: 'iu',
  inhaler: 'puff',
  cream: 'application',
  patch: 'patch',
  other: 'piece',
};

type Translate = TFunction<['medications', 'common']>;

export interface SlotValues {
  time: string;
  amount: string;
}

/** What the user types; the schema turns it into a `MedicationInput`. */
export interface MedicationFormValues extends Pick<
  MedicationInput,
  'form' | 'colorIndex' | 'pzn' | 'unit' | 'startDate' | 'endDate' | 'isReminderEnabled'
> {
  name: string;
  strength: string;
  doseText: string;
  reason: string;
  instructions: string;
  frequencyType: Frequency['type'] | null;
  weekdays: number[];
  intervalDays: string;
  slots: SlotValues[];
}

/** Returns a slot at a common time that `slots` lack, or `null` when they have all of them. */
export function suggestSlot(slots: SlotValues[]): SlotValues | null {
  const time = SUGGESTED_TIMES.find((candidate) => slots.every((slot) => slot.time !== candidate));
  return time ? { time, amount: slots[slots.length - 1]?.amount ?? '1' } : null;
}

export function toFormValues(input: MedicationInput, text: MedicationText): MedicationFormValues {
  const { frequency, unit } = input;
  const slots = input.slots.length > 0 ? input.slots : [{ time: '08:00', amount: 1 }];
  return {
    name: input.name,
    form: input.form,
    colorIndex: input.colorIndex,
    pzn: input.pzn,
    unit,
    startDate: input.startDate,
    endDate: input.endDate,
    isReminderEnabled: input.isReminderEnabled,
    strength: input.strength ?? '',
    doseText: input.doseText ?? '',
    reason: input.reason ?? '',
    instructions: input.instructions ?? '',
    frequencyType: frequency.type,
    weekdays: frequency.type === 'weekdays' ? frequency.weekdays : [],
    intervalDays: frequency.type === 'interval' ? String(frequency.intervalDays) : '2',
    slots: slots.map(({ time, amount }) => ({ time, amount: text.formatQuantity(amount, unit) })),
  };
}

export function createAmountSchema(t: Translate, formatter: Formatter): z.ZodType<number, string> {
  return z.string().transform((text, context) => {
    const parsed = parseDecimal(text, formatter.decimalSeparator);
    if ('value' in parsed && parsed.value > 0 && parsed.value <= MAX_AMOUNT) return parsed.value;
    context.addIssue(
      'error' in parsed
        ? t(`common:numberErrors.${parsed.error}`)
        : t('errors.amount', { limit: formatter.formatNumber(MAX_AMOUNT) }),
    );
    return z.NEVER;
  });
}

/** Validates only the fields that the chosen frequency shows. */
export function createMedicationSchema(
  t: Translate,
  formatter: Formatter,
): z.ZodType<MedicationInput, MedicationFormValues> {
  const amountSchema = createAmountSchema(t, formatter);

  return z.custom<MedicationFormValues>().transform((values, context) => {
    function addError(message: string, ...path: (string | number)[]): void {
      context.addIssue({ code: 'custom', message, path });
    }

    function readText(
      field: 'name' | 'strength' | 'doseText' | 'reason' | 'instructions',
      limit: number,
    ): string | null {
      const text = values[field].trim();
      if (text.length > limit) addError(t('common:tooLong', { limit }), field);
      return text || null;
    }

    function readFrequency(): Frequency {
      const type = values.frequencyType;
      if (type === null) addError(t('errors.frequency'), 'frequencyType');
      if (type === 'weekdays') {
        if (values.weekdays.length === 0) addError(t('errors.weekdays'), 'weekdays');
        return { type, weekdays: [...values.weekdays].sort() };
      }
      if (type === 'interval') {
        const intervalDays = amountSchema.safeParse(values.intervalDays).data ?? 0;
        if (!z.int().min(2).max(MAX_INTERVAL_DAYS).safeParse(intervalDays).success) {
          addError(t('errors.intervalDays', { limit: MAX_INTERVAL_DAYS }), 'intervalDays');
        }
        return { type, intervalDays };
      }
      return { type: type ?? 'unscheduled' };
    }

    function readSlots(): MedicationInput['slots'] {
      return values.slots.map(({ time, amount }, index) => {
        if (values.slots.findIndex((slot) => slot.time === time) < index) {
          addError(t('errors.duplicateTime'), 'slots', index, 'time');
        }
        const result = amountSchema.safeParse(amount);
        result.error?.issues.forEach(({ message }) => addError(message, 'slots', index, 'amount'));
        return { time, amount: result.data ?? 0 };
      });
    }

    const { form, colorIndex, pzn, unit, startDate, endDate, isReminderEnabled } = values;
    const name = readText('name', MAX_LINE_LENGTH) ?? '';
    const frequency = readFrequency();
    if (name === '') addError(t('errors.name'), 'name');
    if (endDate !== null && endDate < startDate) addError(t('errors.endDate'), 'endDate');
    return {
      name,
      form,
      colorIndex,
      pzn,
      unit,
      startDate,
      endDate,
      isReminderEnabled,
      frequency,
      slots: hasClockTimes(frequency) ? readSlots() : [],
      strength: readText('strength', MAX_LINE_LENGTH),
      doseText: readText('doseText', MAX_TEXT_LENGTH),
      reason: readText('reason', MAX_LINE_LENGTH),
      instructions: readText('instructions', MAX_TEXT_LENGTH),
    };
  });
}
