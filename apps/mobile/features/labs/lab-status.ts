import type { LabReading, LabStatus } from './lab.types';

type FlagInput = Pick<LabReading, 'value' | 'comparator' | 'refLow' | 'refHigh'>;

/** A result with a comparator is an interval; it has a flag only if all of it has the same one. */
export function getLabStatus({ value, comparator, refLow, refHigh }: FlagInput): LabStatus {
  if (refLow === null && refHigh === null) return 'no_range';
  if (value === null) return 'not_comparable';
  const low = refLow ?? -Infinity;
  const high = refHigh ?? Infinity;

  if (comparator === '<' || comparator === '<=') {
    if (value < low || (value === low && comparator === '<')) return 'low';
    // A range that starts at 0 belongs to a quantity that cannot be negative.
    return value <= high && (refLow === null || refLow === 0) ? 'normal' : 'not_comparable';
  }
  if (comparator === '>' || comparator === '>=') {
    if (value > high || (value === high && comparator === '>')) return 'high';
    return value >= low && refHigh === null ? 'normal' : 'not_comparable';
  }
  if (value < low) return 'low';
  return value > high ? 'high' : 'normal';
}

export function isOutsideRange(reading: FlagInput): boolean {
  const status = getLabStatus(reading);
  return status === 'low' || status === 'high';
}
