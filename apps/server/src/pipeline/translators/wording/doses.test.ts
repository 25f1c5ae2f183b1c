import { expect, test } from 'vitest';

import { describeDose } from './doses.js';

function describeGermanDose(fields, { isLowConfidence = false } = {}) {
  const medication = {
    name: 'MTX',
    strength: '15 mg',
    doseText: null,
    instructions: null,
    isDiscontinued: false,
    sourceLineId: 0,
    ...fields,
  };
  return describeDose(medication, { isLowConfidence }, { sourceLang: 'de', targetLang: 'en' }).join(
    ' ',
  );
}

test.each([
  ['1-0-½', '1 in the morning and ½ in the evening'],
  ['0 – 1/2 – 0', '1/2 at midday'],
  ['0-0-0-1,5', '1,5 at bedtime'],
  ['0-0-0-14 IE', '14 IE at bedtime'],
  ['500-0-750 mg', '500 mg in the morning and 750 mg in the evening'],
  ['2x täglich', '2× a day'],
  ['einmal pro Woche', '1× a week'],
  ['1-0-0 nüchtern', '“1-0-0 nüchtern”'],
  ['1-1-1-1-1', '“1-1-1-1-1”'],
  ['0-0-0', '“0-0-0”'],
])('states %s as: %s', (doseText, expected) => {
  expect(describeGermanDose({ doseText })).toBe(`Amount in the report: ${expected}.`);
});

test('translates the weekday of a weekly dose', () => {
  expect(describeGermanDose({ doseText: '1-0-0', instructions: 'montags' })).toMatch(
    /^The report names certain days or intervals for this: “montags” \(Monday\)/,
  );
});

test.each(['1x wöchentlich', 'jeden 2. Tag', 'Mo, Mi, Fr', 'alle 72 h'])(
  'does not present "%s" as daily',
  (instructions) => {
    expect(describeGermanDose({ doseText: '1-0-0', instructions })).toContain(
      'certain days or intervals',
    );
  },
);

test('says when the instructions give another amount', () => {
  expect(describeGermanDose({ doseText: '2-1-0', instructions: 'ab 20.03. 1-1-0' })).toContain(
    'another amount',
  );
});

test('says when a medication is taken only as needed', () => {
  expect(describeGermanDose({ instructions: 'bei Bedarf' })).toBe(
    'According to the report, only when needed.',
  );
});

test('states no dose for a discontinued medication', () => {
  expect(describeGermanDose({ doseText: '1-0-0', isDiscontinued: true })).toBe(
    'According to the report, stopped or paused.',
  );
});

test('only quotes a dose that was read with low confidence', () => {
  expect(describeGermanDose({ doseText: '1-0-0' }, { isLowConfidence: true })).toBe(
    'Amount in the report: “1-0-0”.',
  );
});
