import type { Frequency, Medication } from '../medication.types';
import { hasClockTimes, isMedicationCurrent } from '../schedule/schedule-rules';
import type {
  ClockTimes,
  ImportLine,
  ImportSource,
  ImportValues,
  LineEdits,
  PreviewLine,
} from './import.types';
import { getPlaceholderName, isSameProduct, matchMedications, toSlots } from './match-rules';
import { isNonDailyProduct } from './restriction-rules';

export const DEFAULT_CLOCK_TIMES: ClockTimes = {
  morning: '08:00',
  noon: '12:00',
  evening: '18:00',
  night: '22:00',
};

export interface PreviewInput {
  source: ImportSource;
  lines: ImportLine[];
  editsByIndex: Record<number, LineEdits>;
  clockTimes: ClockTimes;
  medications: Medication[];
  /** `yyyy-MM-dd`. */
  today: string;
}

export interface Preview {
  lines: PreviewLine[];
  /** The profile's current medications that match no line. */
  unlistedMedications: Medication[];
}

/** A product with several dosed lines is a taper or a scheme, unless each has its own weekday. */
function isRepeated(line: ImportLine, lines: ImportLine[]): boolean {
  return lines.some(
    (other) =>
      other !== line &&
      (line.name !== '' || (line.pzn !== null && line.pzn === other.pzn)) &&
      other.restriction !== 'as_needed' &&
      other.restriction !== 'discontinued' &&
      (line.weekday === null || other.weekday === null || line.weekday === other.weekday) &&
      isSameProduct(line, other),
  );
}

/** Adds the restrictions that depend on the name, which the user can edit, and on other lines. */
function restrictLine(line: ImportLine, lines: ImportLine[]): ImportLine {
  if (line.restriction !== null && line.restriction !== 'time_limited') return line;
  const isDoubtfulAsDaily =
    line.weekday === null &&
    (line.form === 'patch' || isNonDailyProduct(`${line.name} ${line.strength ?? ''}`));
  return isDoubtfulAsDaily || isRepeated(line, lines)
    ? { ...line, restriction: 'special_dosing' }
    : line;
}

function getFrequency(line: ImportLine, edits: LineEdits, source: ImportSource): Frequency {
  if (line.restriction === 'as_needed') return { type: 'as_needed' };
  const isSchedulable =
    line.restriction === null || (line.restriction === 'time_limited' && edits.endDate);
  if (!isSchedulable) return { type: 'unscheduled' };
  if (source === 'report') return { type: edits.frequencyType ?? 'unscheduled' };
  return line.weekday === null ? { type: 'daily' } : { type: 'weekdays', weekdays: [line.weekday] };
}

function toValues(
  line: ImportLine,
  edits: LineEdits,
  { source, clockTimes, today }: PreviewInput,
): ImportValues {
  const { pzn, strength, form, unit, reason, instructions } = line;
  const frequency = getFrequency(line, edits, source);
  const isScheduled = hasClockTimes(frequency);
  return {
    pzn,
    strength,
    form,
    unit,
    reason,
    instructions,
    frequency,
    name: line.name || (pzn ? getPlaceholderName(pzn) : ''),
    slots: isScheduled ? toSlots(line, clockTimes) : [],
    doseText: isScheduled ? null : line.doseText,
    startDate: today,
    endDate: edits.endDate ?? null,
  };
}

export function createPreview(input: PreviewInput): Preview {
  const { source, editsByIndex, clockTimes, today } = input;
  const medications = input.medications.filter((item) => isMedicationCurrent(item, today));
  const editedLines = input.lines.map((line, index) => {
    const label = editsByIndex[index]?.label;
    return label ? { ...line, ...label, isLabelFromTable: false } : line;
  });
  const candidates = editedLines.map((editedLine, index) => {
    const line = restrictLine(editedLine, editedLines);
    const edits = editsByIndex[index] ?? {};
    return { line, edits, values: toValues(line, edits, input) };
  });
  const matches = matchMedications(candidates, medications, clockTimes);
  return {
    lines: candidates.map((candidate, index) => {
      const match = matches[index] ?? null;
      // A report can be older than the tracker's data, so it changes nothing unless asked to.
      const isProposed =
        source === 'plan' ||
        (candidate.line.restriction !== 'discontinued' && (!match || match.type === 'duplicate'));
      return { ...candidate, match, isSelected: candidate.edits.isSelected ?? isProposed };
    }),
    unlistedMedications: medications.filter(
      (medication) => !matches.some((match) => match?.medication === medication),
    ),
  };
}

/** Returns what the user must still supply before a selected line can be imported. */
export function getMissingInput({
  isSelected,
  values,
  match,
  edits,
}: PreviewLine): 'name' | 'endDate' | 'decision' | null {
  if (!isSelected) return null;
  if (values.name === '') return 'name';
  if (values.endDate !== null && values.endDate < values.startDate) return 'endDate';
  return match?.type === 'similar' && edits.isReplacing === undefined ? 'decision' : null;
}
