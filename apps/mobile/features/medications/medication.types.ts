export const DOSAGE_FORMS = [
  'tablet',
  'capsule',
  'drops',
  'liquid',
  'injection',
  'inhaler',
  'cream',
  'patch',
  'other',
] as const;
export type DosageForm = (typeof DOSAGE_FORMS)[number];

/** Units with a translation. Any other `unit` is shown as it was entered. */
export const DOSE_UNITS = [
  'tablet',
  'capsule',
  'piece',
  'drop',
  'puff',
  'patch',
  'sachet',
  'application',
  'iu',
  'ml',
  'mg',
] as const;
export type DoseUnit = (typeof DOSE_UNITS)[number];

export type MedicationSource = 'manual' | 'package' | 'plan' | 'report';

export type Frequency =
  | { type: 'daily' }
  /** `weekdays` are ISO numbers: 1 is Monday, 7 is Sunday. */
  | { type: 'weekdays'; weekdays: number[] }
  /** Counts from `startDate`. */
  | { type: 'interval'; intervalDays: number }
  | { type: 'as_needed' }
  /** The user has not chosen a frequency; `doseText` holds what is known. */
  | { type: 'unscheduled' };

export interface SlotInput {
  /** Local clock time, `HH:mm`. */
  time: string;
  amount: number;
}

/** One time of day. `id` survives a change of `time`. */
export interface Slot extends SlotInput {
  id: string;
}

export interface ScheduleInput {
  strength: string | null;
  /** A `DoseUnit` or free text. */
  unit: string | null;
  doseText: string | null;
  frequency: Frequency;
  /** Ignored for the frequencies `as_needed` and `unscheduled`. */
  slots: SlotInput[];
  /** `yyyy-MM-dd`. */
  startDate: string;
  /** The last day with doses. */
  endDate: string | null;
}

export interface Schedule extends ScheduleInput {
  slots: Slot[];
  isStopped: boolean;
}

export interface ScheduleRevision extends Schedule {
  /** Local time, `yyyy-MM-ddTHH:mm`. */
  validFrom: string;
}

export interface MedicationDetails {
  name: string;
  form: DosageForm;
  colorIndex: number;
  pzn: string | null;
  reason: string | null;
  instructions: string | null;
  isReminderEnabled: boolean;
}

export type MedicationInput = MedicationDetails & ScheduleInput;

/** The fields of `Schedule` are those of the latest revision. */
export interface Medication extends MedicationDetails, Schedule {
  id: string;
  profileId: string;
  source: MedicationSource;
  /** Oldest first, never empty. */
  revisions: ScheduleRevision[];
}

export interface DoseKey {
  medicationId: string;
  /** `yyyy-MM-dd`. */
  localDate: string;
  slotId: string;
}

export interface DoseValues extends DoseKey, SlotInput, Pick<Schedule, 'unit' | 'strength'> {
  /** Taken outside the schedule. Such a dose exists only through its log. */
  isExtra: boolean;
}

export type IntakeState = 'taken' | 'skipped';

export interface Intake {
  state: IntakeState;
  /** ISO 8601 instant. */
  loggedAt: string;
  /** The household member who logged it; `null` for this phone's user. */
  loggedByName: string | null;
}

/** Copies the values of its dose, so that no later revision changes them. */
export type IntakeLog = DoseValues & Intake;

export interface Dose extends DoseValues {
  medication: Medication;
  intake: Intake | null;
}

export type DoseState = IntakeState | 'upcoming' | 'due' | 'missed';

/** Calendar dates, both inclusive. */
export interface DateRange {
  startDate: string;
  endDate: string;
}
