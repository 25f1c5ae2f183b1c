import type { Schemas } from '@/lib/api';

/** A result as a report prints it. `value` is `null` for a text result such as `negativ`. */
export type LabReading = Schemas['LabValuePayload'];

export type Comparator = NonNullable<LabReading['comparator']>;
export type LabResult = Pick<LabReading, 'valueText' | 'value' | 'comparator'>;
export type ReferenceRange = Pick<LabReading, 'refLow' | 'refHigh'>;

/** `no_range` and `not_comparable` are shown in place of a flag. */
export type LabStatus = 'low' | 'normal' | 'high' | 'no_range' | 'not_comparable';

export interface DatedReading extends LabReading {
  /** The sampling date, `yyyy-MM-dd`. */
  takenAt: string;
}

export interface LabValue extends DatedReading {
  id: string;
  profileId: string;
  seriesKey: string;
  /** `null` for a manual entry, and after the report was deleted. */
  reportId: string | null;
  reportTitle: string | null;
  /** The index in the report's `labValues`; `null` for a manual entry. */
  reportRowIndex: number | null;
  /** Set only on a value that another household member shared. */
  ownerName?: string;
}
