import type { TFunction } from 'i18next';

import type { Formatter } from '@/lib/i18n';
import { isolateLeftToRight } from '@/lib/i18n/languages';

import { DOSE_UNITS, type DoseUnit, type Frequency, type ScheduleInput } from './medication.types';
import { shiftDate } from './schedule/local-time';

const FRACTION_GLYPHS: Record<string, string> = {
  '0.125': '⅛',
  '0.250': '¼',
  '0.333': '⅓',
  '0.500': '½',
  '0.667': '⅔',
  '0.750': '¾',
};
/** Their nouns have a form for fractions. The others use the singular: ½ tablet. */
const FRACTION_FORM_LANGUAGES = ['pl', 'ru', 'uk'];

const METRIC_UNITS: (string | null)[] = ['ml', 'mg', 'iu'];
const ARABIC_SCRIPT_PATTERN = /[\u0600-\u06ff]/;
const REFERENCE_MONDAY = '2024-01-01';

export const TEXT_SEPARATOR = ' · ';

export function joinTexts(...texts: (string | null | false | undefined)[]): string {
  return texts.filter(Boolean).join(TEXT_SEPARATOR);
}

/** Such as `Ramipril 5 mg`. */
export function getMedicationTitle(name: string, strength: string | null): string {
  if (!strength) return name;
  // After a left-to-right name, an isolate would move the strength in front of it.
  return `${name} ${ARABIC_SCRIPT_PATTERN.test(name) ? isolateLeftToRight(strength) : strength}`;
}

function isDoseUnit(unit: string | null): unit is DoseUnit {
  return DOSE_UNITS.some((doseUnit) => doseUnit === unit);
}

export interface MedicationText {
  /** The number alone, in a form that `parseDecimal` reads back: `1½`, or `1.5` for a metric unit. */
  formatQuantity(amount: number, unit: string | null): string;
  /** Such as `½ tablet`. */
  formatAmount(amount: number, unit: string | null): string;
  formatUnit(unit: string): string;
  formatWeekday(weekday: number, style: 'weekday' | 'shortWeekday'): string;
  describeFrequency(frequency: Frequency): string;
  /** One line, such as `Every day · 08:00, 18:00 · 1 tablet`. */
  describeSchedule(
    schedule: Pick<ScheduleInput, 'frequency' | 'slots' | 'unit' | 'doseText'>,
  ): string;
}

export function createMedicationText(
  t: TFunction<'medications'>,
  formatter: Formatter,
): MedicationText {
  const text: MedicationText = {
    formatQuantity(amount, unit) {
      const glyph = FRACTION_GLYPHS[(amount % 1).toFixed(3)];
      if (!glyph || METRIC_UNITS.includes(unit)) return formatter.formatNumber(amount);
      return `${Math.floor(amount) || ''}${glyph}`;
    },

    formatAmount(amount, unit) {
      const quantity = isolateLeftToRight(text.formatQuantity(amount, unit));
      if (!isDoseUnit(unit)) return unit ? `${quantity} ${unit}` : quantity;
      const count = FRACTION_FORM_LANGUAGES.includes(formatter.language)
        ? amount
        : Math.max(amount, 1);
      return t(`units.${unit}`, { amount: quantity, count });
    },

    formatUnit: (unit) =>
      isDoseUnit(unit) ? t(`units.${unit}`, { amount: '', count: 1 }).trim() : unit,

    formatWeekday: (weekday, style) =>
      formatter.formatDate(shiftDate(REFERENCE_MONDAY, weekday - 1), style),

    describeFrequency(frequency) {
      if (frequency.type === 'interval') return t('everyDays', { count: frequency.intervalDays });
      if (frequency.type !== 'weekdays') return t(`frequencies.${frequency.type}`);
      const style = frequency.weekdays.length === 1 ? 'weekday' : 'shortWeekday';
      return frequency.weekdays.map((weekday) => text.formatWeekday(weekday, style)).join(', ');
    },

    describeSchedule({ frequency, slots, unit, doseText }) {
      const frequencyText = text.describeFrequency(frequency);
      const [firstSlot] = slots;
      if (!firstSlot) return joinTexts(frequencyText, doseText);
      if (slots.every(({ amount }) => amount === firstSlot.amount)) {
        const times = isolateLeftToRight(slots.map(({ time }) => time).join(', '));
        return joinTexts(frequencyText, times, text.formatAmount(firstSlot.amount, unit));
      }
      return joinTexts(
        frequencyText,
        ...slots.map(({ time, amount }) => `${time} (${text.formatAmount(amount, unit)})`),
      );
    },
  };
  return text;
}
