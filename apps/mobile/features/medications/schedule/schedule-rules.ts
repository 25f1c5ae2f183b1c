import type { Frequency, MedicationInput, Schedule, Slot, SlotInput } from '../medication.types';
import { compareByTime, getWeekday, toDayNumber } from './local-time';

/** A medication without a name or a schedule, which starts on `startDate`. */
export function createDefaultInput(startDate: string): MedicationInput {
  return {
    name: '',
    form: 'other',
    colorIndex: 0,
    pzn: null,
    reason: null,
    instructions: null,
    isReminderEnabled: true,
    strength: null,
    unit: null,
    doseText: null,
    frequency: { type: 'unscheduled' },
    slots: [],
    startDate,
    endDate: null,
  };
}

export function hasClockTimes({ type }: Pick<Frequency, 'type'>): boolean {
  return type !== 'as_needed' && type !== 'unscheduled';
}

export function hasReminders({ isReminderEnabled, frequency }: MedicationInput): boolean {
  return isReminderEnabled && hasClockTimes(frequency);
}

/** A medication is current until it is stopped or its end date has passed. */
export function isMedicationCurrent(
  { isStopped, endDate }: Pick<Schedule, 'isStopped' | 'endDate'>,
  localDate: string,
): boolean {
  return !isStopped && (endDate === null || localDate <= endDate);
}

export function hasDosesOnDate(schedule: Schedule, localDate: string): boolean {
  const { frequency, startDate } = schedule;
  if (localDate < startDate || !isMedicationCurrent(schedule, localDate)) return false;
  switch (frequency.type) {
    case 'weekdays':
      return frequency.weekdays.includes(getWeekday(localDate));
    case 'interval':
      return (toDayNumber(localDate) - toDayNumber(startDate)) % frequency.intervalDays === 0;
    default:
      return frequency.type === 'daily';
  }
}

/**
 * Gives each of `inputs` the id of the nearest unassigned previous slot, so that a dose which is
 * logged today does not become due again after its clock time changes. Sorts the result by time.
 */
export function assignSlotIds(
  inputs: SlotInput[],
  previousSlots: Slot[],
  createId: () => string,
): Slot[] {
  const pairs = inputs
    .flatMap((input) =>
      previousSlots.map((slot) => ({
        input,
        slotId: slot.id,
        distance: Math.abs(compareByTime(input, slot)),
      })),
    )
    .sort((first, second) => first.distance - second.distance);

  const idsByInput = new Map<SlotInput, string>();
  for (const { input, slotId } of pairs) {
    if (!idsByInput.has(input) && ![...idsByInput.values()].includes(slotId)) {
      idsByInput.set(input, slotId);
    }
  }
  return inputs
    .map((input) => ({
      id: idsByInput.get(input) ?? createId(),
      time: input.time,
      amount: input.amount,
    }))
    .sort(compareByTime);
}

/** A PZN names one strength. Kept after a change, it would mislabel that pack on a later plan. */
export function getRevisedPzn(
  previous: Pick<MedicationInput, 'pzn' | 'strength'>,
  { strength }: Pick<MedicationInput, 'strength'>,
): string | null {
  return previous.strength === null || previous.strength === strength ? previous.pzn : null;
}
