import { createLabReading } from '@/test/lab-reading';
import { createTranslationResult } from '@/test/translation-result';

import { getSeriesKey } from '../series';
import { createReviewRows, isRowSaved } from './review-rows';

test('deselects a row from a line that was read with low confidence', () => {
  const result = createTranslationResult({
    sourceLines: [false, true].map((isLowConfidence, id) => ({ id, isLowConfidence })),
    labValues: [0, 1].map((sourceLineId) => createLabReading({ sourceLineId })),
  });
  expect(createReviewRows(result).map(({ isSelected }) => isSelected)).toEqual([true, false]);
});

test('keeps the own date of a row only where it differs from the sampling date', () => {
  const labValues = ['2026-12-01', '2027-01-07', '2027-01-07'].map((takenAt) =>
    createLabReading({ takenAt }),
  );
  const rows = createReviewRows(createTranslationResult({ labValues }));
  expect(rows.map(({ reading }) => reading.takenAt)).toEqual(['2026-12-01', null, null]);
});

test.each([
  ['its own edited value', { reportId: 'report-1', reportRowIndex: 0, value: 96 }, true],
  ['an equal value from a second translation', { reportId: 'report-2' }, true],
  ['another row of the same report', { reportId: 'report-1', reportRowIndex: 1 }, false],
  ['another result of the same day', { reportId: null, value: 130 }, false],
])('%s marks a row as saved: %j, %s', (_, overrides, isExpected) => {
  const reading = createLabReading();
  const saved = { ...reading, seriesKey: getSeriesKey(reading), ...overrides };
  expect(isRowSaved({ index: 0, reading }, 'report-1', [saved])).toBe(isExpected);
});
