import { createLabReading } from '@/test/lab-reading';

import { findNamedSeries, listSuggestions } from './suggestions';

test('finds Hämoglobin without its diacritic', () => {
  expect(listSuggestions('hamoglobin', [], 'de')[0].parameter).toBe('Hämoglobin');
});

test('supplies no unit or range for an analyte without a saved value', () => {
  expect(listSuggestions('ferritin', [], 'en')[0]).toMatchObject({
    unit: null,
    refLow: null,
    refHigh: null,
  });
});

test('suggests an own series first, with its last unit and range', () => {
  expect(listSuggestions('glu', [createLabReading()], 'en')[0]).toMatchObject({
    parameter: 'Glucose',
    unit: 'mg/dl',
    refLow: 70,
    refHigh: 100,
  });
});

test('continues no series by name where the analyte has two units', () => {
  const latestValues = ['mg/dl', 'mmol/l'].map((unit) => createLabReading({ unit }));
  expect(findNamedSeries('Glucose', latestValues, 'en')).toBeNull();
});
