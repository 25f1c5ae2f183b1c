import type { DayPart, ProductLabel } from '@/features/scanning';

import type { DosageForm, Medication, MedicationInput } from '../medication.types';

/** Why a line is imported with its text and without a schedule. */
export type Restriction =
  'discontinued' | 'as_needed' | 'special_dosing' | 'free_text' | 'time_limited';

export type ImportSource = 'plan' | 'report';

/** `HH:mm` for each part of the day. */
export type ClockTimes = Record<DayPart, string>;

export interface DayPartAmount {
  dayPart: DayPart;
  amount: number;
  /** The source's own spelling, such as `1/2` or `0,5`. */
  text: string;
}

/** One medication as a plan or a report gives it. `name` is empty where neither names it. */
export interface ImportLine extends ProductLabel {
  isLabelFromTable: boolean;
  pzn: string | null;
  form: DosageForm;
  unit: string | null;
  /** Only the parts of the day with a dose. */
  amounts: DayPartAmount[];
  weekday: number | null;
  doseText: string | null;
  instructions: string | null;
  reason: string | null;
  restriction: Restriction | null;
}

/** What the user changed about a line in the preview. */
export interface LineEdits {
  isSelected?: boolean;
  label?: ProductLabel;
  endDate?: string;
  /** Reports only. */
  frequencyType?: 'daily' | 'as_needed' | 'unscheduled';
  /** The answer to a `similar` match. */
  isReplacing?: boolean;
}

export type ImportValues = Omit<MedicationInput, 'colorIndex' | 'isReminderEnabled'>;

/** A line with the user's edits, and what importing it would store. */
export interface Candidate {
  line: ImportLine;
  values: ImportValues;
}

export interface Match {
  /**
   * `duplicate`: the same product and dose. `changed`: the same product with another dose.
   * `similar`: a related name or another strength, which only the user can decide.
   */
  type: 'duplicate' | 'changed' | 'similar';
  medication: Medication;
}

export interface PreviewLine extends Candidate {
  edits: LineEdits;
  match: Match | null;
  isSelected: boolean;
}
