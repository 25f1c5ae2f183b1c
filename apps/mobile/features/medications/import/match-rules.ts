import { splitProductLabel, type ProductLabel } from '@/features/scanning';
import { normalizeForSearch } from '@/lib/text-normalization';

import type { Medication, SlotInput } from '../medication.types';
import { compareByTime } from '../schedule/local-time';
import type { Candidate, ClockTimes, Match } from './import.types';

/** A dose that the user moved by up to this much still belongs to the same part of the day. */
const MAX_TIME_SHIFT_MINUTES = 180;
const MIN_NAME_PREFIX_LENGTH = 3;
const AMOUNT_TOLERANCE = 0.01;
const COUNTING_UNITS = [null, 'piece', 'tablet', 'capsule', 'patch'];

type Product = ProductLabel & { pzn: string | null };

export function getPlaceholderName(pzn: string): string {
  return `PZN ${pzn}`;
}

export function hasPlaceholderName({ name, pzn }: Product): boolean {
  return pzn !== null && name === getPlaceholderName(pzn);
}

/** Returns the newest medication with `pzn` and a real name. `medications` are oldest first. */
export function findNamedMedication(
  medications: Medication[],
  pzn: string,
): Medication | undefined {
  return medications.filter((item) => item.pzn === pzn && !hasPlaceholderName(item)).pop();
}

/** Makes `Ramipril 2,5mg` in the name equal to `ramipril` with the strength `2.5 mg`. */
function normalizeLabel({ name, strength }: ProductLabel): ProductLabel {
  const label = splitProductLabel(name);
  const strengthText = normalizeForSearch(strength ?? label.strength ?? '');
  return {
    name: normalizeForSearch(name.replace(label.strength ?? '', '')).replace(/\s+/g, ' '),
    strength: strengthText.replace(/\s/g, '').replaceAll(',', '.') || null,
  };
}

export function isSameProduct(first: Product, second: Product): boolean {
  const [firstLabel, secondLabel] = [normalizeLabel(first), normalizeLabel(second)];
  const hasBothStrengths = firstLabel.strength !== null && secondLabel.strength !== null;
  const isSameStrength = firstLabel.strength === secondLabel.strength;
  if (first.pzn !== null && second.pzn !== null) {
    if (first.pzn === second.pzn) return isSameStrength || !hasBothStrengths;
    // Without strengths, two PZNs of one name may differ in just that.
    if (!hasBothStrengths) return false;
  }
  return firstLabel.name === secondLabel.name && isSameStrength;
}

function isSimilarProduct(first: Product, second: Product): boolean {
  if (first.pzn !== null && first.pzn === second.pzn) return true;
  if (hasPlaceholderName(first) || hasPlaceholderName(second)) return false;
  const [shorterWord = '', longerWord = ''] = [first, second]
    .map(({ name }) => /\p{L}{3,}/u.exec(normalizeForSearch(name))?.[0] ?? '')
    .sort((firstWord, secondWord) => firstWord.length - secondWord.length);
  return shorterWord.length >= MIN_NAME_PREFIX_LENGTH && longerWord.startsWith(shorterWord);
}

function hasSameSlots(expectedSlots: SlotInput[], { slots }: Medication): boolean {
  return (
    slots.length === expectedSlots.length &&
    [...expectedSlots].sort(compareByTime).every((expected, index) => {
      const slot = slots[index];
      return (
        slot !== undefined &&
        Math.abs(slot.amount - expected.amount) < AMOUNT_TOLERANCE &&
        Math.abs(compareByTime(slot, expected)) <= MAX_TIME_SHIFT_MINUTES
      );
    })
  );
}

export function toSlots({ amounts }: Candidate['line'], clockTimes: ClockTimes): SlotInput[] {
  return amounts.map(({ dayPart, amount }) => ({ time: clockTimes[dayPart], amount }));
}

function hasSameDosing(
  { line, values }: Candidate,
  medication: Medication,
  clockTimes: ClockTimes,
): boolean {
  const { frequency, unit } = medication;
  const hasSameAmounts =
    line.amounts.length > 0 &&
    hasSameSlots(toSlots(line, clockTimes), medication) &&
    (unit === line.unit || [unit, line.unit].every((value) => COUNTING_UNITS.includes(value)));
  if (values.endDate !== null && values.endDate !== medication.endDate) return false;
  if (line.restriction !== null) {
    // Equal amounts are not enough: a daily schedule must not survive a new restriction.
    // A schedule that the user entered for this very text does.
    const isSameCourse = line.restriction === 'time_limited' && medication.endDate !== null;
    const isSameDose = (isSameCourse && hasSameAmounts) || values.doseText === medication.doseText;
    const isSameText =
      values.instructions === medication.instructions &&
      (values.reason === null || values.reason === medication.reason);
    const isSameNeed = (line.restriction === 'as_needed') === (frequency.type === 'as_needed');
    return isSameDose && isSameNeed && isSameText;
  }
  if (frequency.type === 'unscheduled' && values.frequency.type === 'unscheduled') {
    return values.doseText === medication.doseText;
  }
  if (values.frequency.type === 'as_needed') return frequency.type === 'as_needed';
  const isSameFrequency =
    line.weekday === null
      ? frequency.type === 'daily'
      : frequency.type === 'weekdays' && frequency.weekdays.join() === String(line.weekday);
  return hasSameAmounts && isSameFrequency;
}

/** Returns each candidate's match. Closer matches come first, and no medication matches twice. */
export function matchMedications(
  candidates: Candidate[],
  medications: Medication[],
  clockTimes: ClockTimes,
): (Match | null)[] {
  const rules: [Match['type'], (candidate: Candidate, medication: Medication) => boolean][] = [
    [
      'duplicate',
      (candidate, medication) =>
        isSameProduct(candidate.values, medication) &&
        hasSameDosing(candidate, medication, clockTimes),
    ],
    ['changed', ({ values }, medication) => isSameProduct(values, medication)],
    ['similar', ({ values }, medication) => isSimilarProduct(values, medication)],
  ];
  const matches: (Match | null)[] = candidates.map(() => null);
  const unmatchedMedications = new Set(medications);
  for (const [type, isMatch] of rules) {
    for (const [index, candidate] of candidates.entries()) {
      if (matches[index]) continue;
      const medication = [...unmatchedMedications].find((other) => isMatch(candidate, other));
      if (!medication) continue;
      matches[index] = { type, medication };
      unmatchedMedications.delete(medication);
    }
  }
  return matches;
}
