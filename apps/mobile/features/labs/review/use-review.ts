import { useState } from 'react';

import type { ReportDetail } from '@/features/reports';

import type { LabReading } from '../lab.types';
import { usePossibleDuplicates } from '../labs.queries';
import type { NewLabValue } from '../labs.repository';
import { createReviewRows, findSamplingDate, isRowSaved, type ReviewRow } from './review-rows';

interface Review {
  savedValuesQuery: ReturnType<typeof usePossibleDuplicates>;
  /** With `samplingDate` filled in. */
  rows: (ReviewRow & { isSaved: boolean })[];
  samplingDate: string | null;
  hasChanges: boolean;
  /** The selected rows that are not saved yet; `null` while one of them has no date. */
  newValues: NewLabValue[] | null;
  changeSamplingDate: (date: string) => void;
  selectRows: (indexes: number[], isSelected: boolean) => void;
  editRow: (index: number, reading: LabReading) => void;
}

export function useReview({ report, result }: ReportDetail): Review {
  const [draftRows, setDraftRows] = useState(() => createReviewRows(result));
  const [samplingDate, setSamplingDate] = useState(
    () => findSamplingDate(result) ?? result.documentDate,
  );
  const [hasChanges, setHasChanges] = useState(false);
  const origin = { profileId: report.profileId, reportId: report.id };

  const datedRows = draftRows.map((row) => ({
    ...row,
    reading: { ...row.reading, takenAt: row.reading.takenAt ?? samplingDate },
  }));
  const takenAts = [...new Set(datedRows.flatMap(({ reading }) => reading.takenAt ?? []))];
  const savedValuesQuery = usePossibleDuplicates({ ...origin, takenAts });
  const rows = datedRows.map((row) => ({
    ...row,
    isSaved: isRowSaved(row, report.id, savedValuesQuery.data ?? []),
  }));

  const selectedRows = rows.filter(({ isSelected, isSaved }) => isSelected && !isSaved);
  const newValues = selectedRows.flatMap(({ index, reading }) =>
    reading.takenAt
      ? [{ ...reading, ...origin, takenAt: reading.takenAt, reportRowIndex: index }]
      : [],
  );

  function updateRows(indexes: number[], changes: Partial<ReviewRow>): void {
    setHasChanges(true);
    setDraftRows(
      draftRows.map((row) => (indexes.includes(row.index) ? { ...row, ...changes } : row)),
    );
  }

  return {
    savedValuesQuery,
    rows,
    samplingDate,
    hasChanges,
    newValues: newValues.length === selectedRows.length ? newValues : null,
    changeSamplingDate: setSamplingDate,
    selectRows: (indexes, isSelected) => updateRows(indexes, { isSelected }),
    editRow: (index, reading) => {
      const takenAt = reading.takenAt === samplingDate ? null : reading.takenAt;
      updateRows([index], { reading: { ...reading, takenAt }, isSelected: true });
    },
  };
}
