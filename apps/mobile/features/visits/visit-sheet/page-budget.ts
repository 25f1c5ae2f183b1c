import type { VisitSheet } from './visit-sheet.service';

/** The text lines of one A4 page beside the headings and footer, less a margin for wrapping. */
const PAGE_LINE_COUNT = 29;
const FULL_LINE_LENGTH = 90;
const NAME_COLUMN_LENGTH = 28;
const MIN_LAB_VALUE_COUNT = 6;
const LAB_COLUMN_COUNT = 2;
/** A lab value has its result on one line, and its range and date on a smaller one. */
const LINES_PER_LAB_ROW = 2;
/** A medication's schedule has one line per language. */
const MIN_MEDICATION_LINE_COUNT = 2;

function countLines(text: string, lineLength: number): number {
  return text
    .split('\n')
    .reduce((sum, line) => sum + Math.max(1, Math.ceil(line.length / lineLength)), 0);
}

/**
 * Estimates how many lab values fit on the page. Only they are ever omitted: a sheet with an
 * incomplete list of medications or allergies would mislead, so those continue on a second page.
 */
export function getLabValueLimit({
  profile,
  questions,
  medications,
}: Pick<VisitSheet, 'profile' | 'questions' | 'medications'>): number {
  const lineCounts = [
    countLines(profile.allergies ?? '', FULL_LINE_LENGTH),
    // Each question has one more line for its answer.
    ...questions.map((text) => countLines(text, FULL_LINE_LENGTH) + 1),
    ...medications.map(({ name, instructions }) =>
      Math.max(
        MIN_MEDICATION_LINE_COUNT,
        countLines(instructions ? `${name}\n${instructions}` : name, NAME_COLUMN_LENGTH),
      ),
    ),
  ];
  const freeLineCount = lineCounts.reduce((rest, lineCount) => rest - lineCount, PAGE_LINE_COUNT);
  return Math.max(
    MIN_LAB_VALUE_COUNT,
    Math.floor(freeLineCount / LINES_PER_LAB_ROW) * LAB_COLUMN_COUNT,
  );
}
