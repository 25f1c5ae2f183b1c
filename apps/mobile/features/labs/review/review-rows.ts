import type { TranslationResult } from '@/features/reports';

import type { LabReading, LabValue } from '../lab.types';
import { getSeriesKey } from '../series';

export interface ReviewRow {
  /** The index in the result's `labValues`. */
  index: number;
  /** A `takenAt` of `null` stands for the sampling date of the whole review. */
  reading: LabReading;
  sourceLineId: number;
  isSelected: boolean;
}

/** The date that the report prints for most of its values. */
export function findSamplingDate({ labValues }: TranslationResult): string | null {
  const countsByDate = new Map<string, number>();
  for (const { takenAt } of labValues) {
    if (takenAt) countsByDate.set(takenAt, (countsByDate.get(takenAt) ?? 0) + 1);
  }
  return [...countsByDate].sort((first, second) => second[1] - first[1])[0]?.[0] ?? null;
}

/** A row from a line that was read with low confidence starts deselected. */
export function createReviewRows(result: TranslationResult): ReviewRow[] {
  const samplingDate = findSamplingDate(result);
  const lowConfidenceLineIds = new Set(
    result.sourceLines.filter(({ isLowConfidence }) => isLowConfidence).map(({ id }) => id),
  );
  return result.labValues.map(({ sourceLineId, ...reading }, index) => ({
    index,
    reading: { ...reading, takenAt: reading.takenAt === samplingDate ? null : reading.takenAt },
    sourceLineId,
    isSelected: !lowConfidenceLineIds.has(sourceLineId),
  }));
}

/** A row is saved if it was taken from this report, or an equal value has another origin. */
export function isRowSaved(
  { index, reading }: ReviewRow,
  reportId: string,
  savedValues: LabValue[],
): boolean {
  const seriesKey = getSeriesKey(reading);
  return savedValues.some((saved) =>
    saved.reportId === reportId
      ? saved.reportRowIndex === index
      : saved.seriesKey === seriesKey &&
        saved.takenAt === reading.takenAt &&
        saved.comparator === reading.comparator &&
        (saved.value ?? saved.valueText) === (reading.value ?? reading.valueText),
  );
}
