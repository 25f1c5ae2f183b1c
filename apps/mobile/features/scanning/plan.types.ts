export const DAY_PARTS = ['morning', 'noon', 'evening', 'night'] as const;
export type DayPart = (typeof DAY_PARTS)[number];

export interface PlanSection {
  sectionCode: string | null;
  /** The heading as printed, from its code or its own text. */
  sectionTitle: string | null;
}

/** An `M` element. Each day part holds its amount, or `null`. */
export interface PlanMedication extends PlanSection, Record<DayPart, number | null> {
  kind: 'medication';
  pzn: string | null;
  name: string | null;
  substances: { name: string; strength: string | null }[];
  formText: string | null;
  /** The amounts in the plan's own spelling, in the order of `DAY_PARTS`. Empty without any. */
  amountTexts: string[];
  freeTextDose: string | null;
  unitCode: string | null;
  /** `null` without a unit, and for an unknown `unitCode`. */
  unitText: string | null;
  /** 1 is Monday, 7 is Sunday. */
  weekday: number | null;
  instructions: string | null;
  reason: string | null;
  attachedText: string | null;
  /** The note that is printed directly below, in the same section. It may qualify the dose. */
  followingNote: string | null;
  /** Attributes whose name or value this parser does not know, as `name=value`. */
  unknownAttributes: string[];
}

/** An `R` element: a preparation that the pharmacy compounds. */
export interface PlanPreparation extends PlanSection {
  kind: 'preparation';
  text: string;
  attachedText: string | null;
}

/** An `X` element. */
export interface PlanNote extends PlanSection {
  kind: 'note';
  text: string;
}

export type PlanEntry = PlanMedication | PlanPreparation | PlanNote;

/** One page. The pages of a plan share their `instanceId`. */
export interface MedicationPlan {
  version: string;
  instanceId: string | null;
  pageNumber: number;
  pageCount: number;
  patientName: string | null;
  patientBirthYear: number | null;
  /** `yyyy-MM-dd`. */
  printDate: string | null;
  /** In printed order. */
  entries: PlanEntry[];
}
