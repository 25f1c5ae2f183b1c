import { expect, test } from 'vitest';

import { loadGlossary } from './index.js';

const glossary = loadGlossary();

function findConceptIds(text, language) {
  return glossary.findTerms(text, language).map((match) => match.conceptId);
}

test.each([
  ['Chronische Nierenkrankheit', 'chronic-kidney-disease'],
  ['Gelenksempyem', 'empyema'],
  ['corpus alienum', 'foreign-body'],
  ['Vollbelastung', 'full-weight-bearing'],
  ['malignitätsverdächtige', 'suspicious-for-malignancy'],
  ['portale Hypertension', 'portal-hypertension'],
  ['ST-Depression', 'repolarisation'],
  ['Augmentin', 'amoxicillin-clavulanic-acid'],
  ['Atozet', 'ezetimibe-statin'],
])('does not explain "%s" as a related concept', (text, conceptId) => {
  expect(findConceptIds(text, 'de')).toEqual([conceptId]);
});

test.each([
  ['HCT', 'de', 'hct-abbreviation'],
  ['CHE', 'de', 'che-abbreviation'],
  ['AML', 'de', 'aml-abbreviation'],
  ['PCR', 'es', 'pcr-abbreviation'],
])('lists the meanings of %s in %s', (text, language, conceptId) => {
  expect(findConceptIds(text, language)).toEqual([conceptId]);
});

test.each([
  ['CKD G3', 'grading'],
  ['Corpus luteum', 'corpus'],
  ['Diabetes insipidus', 'diabetes-mellitus'],
  ['Wolff-Parkinson-White', 'parkinsons-disease'],
  ['Thrombophilie', 'platelets'],
])('does not read "%s" as %s', (text, conceptId) => {
  expect(findConceptIds(text, 'de')).not.toContain(conceptId);
});

test('reads G2 as a tumour grade beside a tumour term', () => {
  expect(findConceptIds('Mammakarzinom G2', 'de')).toContain('grading');
});

test.each([
  ['čiste', 'hr'],
  ['čista', 'hr'],
  ['lakta', 'hr'],
  ['χρόνος', 'el'],
])('finds no term in the everyday word "%s"', (text, language) => {
  expect(findConceptIds(text, language)).toEqual([]);
});

test.each([
  ['ciste', 'hr', 'cyst'],
  ['kronicna', 'hr', 'chronic'],
  ['laktata', 'hr', 'lactate'],
  ['χρόνιας', 'el', 'chronic'],
])('finds the inflected term "%s"', (text, language, conceptId) => {
  expect(findConceptIds(text, language)).toEqual([conceptId]);
});

test.each([
  ['Total Cholesterol-TC', 'en', 'cholesterol'],
  ['Uric Acid (UA)', 'en', 'uric-acid'],
  ['Cholesterol-VLDL', 'en', null],
  ['BUN', 'en', 'urea-nitrogen'],
  ['PCR', 'es', 'crp'],
  ['PCR', 'de', null],
  ['الهيموغلوبين', 'ar', 'haemoglobin'],
] as const)('identifies the analyte "%s" in %s as %s', (name, language, analyteId) => {
  expect(glossary.findAnalyteId(name, language)).toBe(analyteId);
});
