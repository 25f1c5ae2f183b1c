import { createFormatter } from '@/lib/i18n/formatter';
import { i18n } from '@/lib/i18n/i18n';

import { createMedicationText } from '../medication-text';
import { createDefaultInput } from '../schedule/schedule-rules';
import { createMedicationSchema, toFormValues } from './medication-schema';

const t = i18n.getFixedT('en', ['medications', 'common']);
const INPUT = {
  ...createDefaultInput('2027-01-11'),
  name: 'Ramipril',
  unit: 'tablet',
  frequency: { type: 'daily' },
  slots: [{ time: '08:00', amount: 1 }],
};

function parseForm(changes, input = INPUT, language = 'en') {
  const formatter = createFormatter(language);
  const values = toFormValues(input, createMedicationText(t, formatter));
  return createMedicationSchema(t, formatter).safeParse({ ...values, ...changes });
}

function withAmount(amount) {
  return { slots: [{ time: '08:00', amount }] };
}

describe.each(['en', 'de', 'ar'])('with the interface in %s', (language) => {
  test.each([
    ...['1,5', '1.5', '١٫٥', '۱٫۵', '1 1/2'].map((text) => [text, 1.5]),
    ...['.5', '1/2', '½'].map((text) => [text, 0.5]),
  ])('reads the amount %s as %d', (text, expectedAmount) => {
    expect(parseForm(withAmount(text), INPUT, language).data.slots[0].amount).toBe(expectedAmount);
  });

  test.each([
    [1 / 3, 'tablet'],
    [1.5, 'tablet'],
    [1.125, 'ml'],
    [20_000, 'iu'],
  ])('an unedited form keeps the amount %d %s', (amount, unit) => {
    const input = { ...INPUT, unit, slots: [{ time: '08:00', amount }] };

    expect(parseForm({}, input, language).data).toEqual(input);
  });
});

test.each([
  [withAmount('1,5,0'), 'slots.0.amount', /more than one comma or point/],
  [withAmount('0'), 'slots.0.amount', /more than 0/],
  [withAmount('-1'), 'slots.0.amount', /more than 0/],
  [withAmount(''), 'slots.0.amount', /enter a number/],
  [{ name: '  ' }, 'name', /enter the name/],
  [{ name: 'x'.repeat(201) }, 'name', /at most 200/],
  [{ frequencyType: null }, 'frequencyType', /choose how often/],
  [{ frequencyType: 'weekdays' }, 'weekdays', /at least one day/],
  [{ frequencyType: 'interval', intervalDays: '2.5' }, 'intervalDays', /whole number/],
  [{ endDate: '2027-01-10' }, 'endDate', /before the first day/],
  [{ slots: [...withAmount('1').slots, ...withAmount('2').slots] }, 'slots.1.time', /already/],
])('rejects invalid input %#', (changes, expectedPath, expectedMessage) => {
  const issues = parseForm(changes).error.issues;

  expect(issues.map(({ path, message }) => [path.join('.'), message])).toEqual([
    [expectedPath, expect.stringMatching(expectedMessage)],
  ]);
});

test('ignores the slots of a medication that is taken as needed', () => {
  const result = parseForm({ frequencyType: 'as_needed', ...withAmount('invalid') });

  expect(result.data).toMatchObject({ frequency: { type: 'as_needed' }, slots: [] });
});
