import { createPreview, DEFAULT_CLOCK_TIMES } from './preview-rules';
import { toReportLines } from './report-lines';

function previewReport({
  text = 'Ramipril 5 mg 1-0-½',
  isLowConfidence = false,
  edits = {},
  medications = [],
  ...medication
} = {}) {
  const lines = toReportLines({
    sourceLines: [{ id: 1, page: 1, text, isLowConfidence }],
    medications: [
      {
        name: 'Ramipril',
        strength: '5 mg',
        doseText: '1-0-½',
        instructions: null,
        isDiscontinued: false,
        sourceLineId: 1,
        ...medication,
      },
    ],
  });
  return createPreview({
    source: 'report',
    lines,
    editsByIndex: { 0: edits },
    clockTimes: DEFAULT_CLOCK_TIMES,
    medications,
    today: '2027-01-11',
  }).lines;
}

const DAILY = { frequencyType: 'daily' };

test('gives no schedule until the user chooses a frequency', () => {
  const [{ values }] = previewReport();

  expect(values).toMatchObject({ frequency: { type: 'unscheduled' }, doseText: '1-0-½' });
});

test('schedules the amounts once the user chooses every day', () => {
  const [{ values }] = previewReport({ edits: DAILY });

  expect(values.slots).toEqual([
    { time: '08:00', amount: 1 },
    { time: '18:00', amount: 0.5 },
  ]);
});

test('does not propose a discontinued medication', () => {
  expect(previewReport({ isDiscontinued: true })).toEqual([]);
});

test.each([
  ['a weekly source line', { text: 'Ramipril 5 mg 1-0-½ sonntags' }],
  ['a doubtful source line', { isLowConfidence: true }],
  ['amounts that may be milligrams', { doseText: '5-0-5' }],
  ['a scheme of five positions', { doseText: '1-0-0-0-1' }],
])('never schedules %s', (_description, overrides) => {
  const [{ values }] = previewReport({ ...overrides, edits: DAILY });

  expect(values.frequency).toEqual({ type: 'unscheduled' });
});

test('does not select a line that would change an existing schedule', () => {
  const existing = {
    name: 'Ramipril',
    strength: '5 mg',
    pzn: null,
    unit: 'tablet',
    frequency: { type: 'daily' },
    slots: [{ time: '08:00', amount: 2 }],
    endDate: null,
    isStopped: false,
  };

  expect(previewReport({ medications: [existing] })).toMatchObject([
    { isSelected: false, match: { type: 'changed' } },
  ]);
});

test('keeps each amount of a table row at its time of day', () => {
  const [{ values }] = previewReport({ doseText: '1\t-\t1/2\t2', edits: DAILY });

  expect(values.slots).toEqual([
    { time: '08:00', amount: 1 },
    { time: '18:00', amount: 0.5 },
    { time: '22:00', amount: 2 },
  ]);
});
