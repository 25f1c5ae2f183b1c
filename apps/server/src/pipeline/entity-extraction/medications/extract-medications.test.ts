import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { extractFromText } from '../../../../test/source-documents.js';

const extractMedications = (text, language?) => extractFromText(text, language).medications;
const extractListed = (text) => extractMedications(`Medikation:\n${text}`);
const listNames = (text) => extractMedications(text).map(({ name }) => name);

test.each([
  ['Bisoprolol 2,5 mg 1-0-1', 'Bisoprolol', '2,5 mg', '1-0-1', null],
  ['Fantasol retard 40mg ½ – 0 – 0', 'Fantasol retard', '40mg', '½ – 0 – 0', null],
  ['Ramipri!l 5 mg 1-0-0', 'Ramipri!l', '5 mg', '1-0-0', null],
  ['Ramipril/HCT 5/12,5 mg 1-0-0', 'Ramipril/HCT', '5/12,5 mg', '1-0-0', null],
  ['1-0-0 Pantoprazol 40 mg', 'Pantoprazol', '40 mg', '1-0-0', null],
  ['MTX 15 mg 1-0-0 montags', 'MTX', '15 mg', '1-0-0', 'montags'],
  ['Folsäure 5 mg dienstags 1-0-0', 'Folsäure', '5 mg', '1-0-0', 'dienstags'],
  ['Vitamin D3 20.000 I.E. 1x wöchentlich', 'Vitamin D3', '20.000 I.E.', '1x wöchentlich', null],
  [
    'Prednisolon 20 mg 1-0-0 für 5 Tage, dann 10 mg 1-0-0',
    'Prednisolon',
    '20 mg',
    '1-0-0',
    'für 5 Tage, dann 10 mg 1-0-0',
  ],
  [
    'Metamizol 500 mg bei Bedarf bis zu 4 x täglich',
    'Metamizol',
    '500 mg',
    null,
    'bei Bedarf bis zu 4 x täglich',
  ],
  ['bei Schmerzen: Ibuprofen 400 mg 1-1-1', 'Ibuprofen', '400 mg', '1-1-1', 'bei Schmerzen'],
  ['Pantoprazol 2 x 40 mg', 'Pantoprazol', null, '2 x 40 mg', null],
  ['Metoprolol\tFantasol\t95 mg\tTabl\t1\t0\t1/2\t0', 'Metoprolol', '95 mg', '1\t0\t1/2\t0', null],
])('reads the list entry %j', (text, name, strength, doseText, instructions) => {
  expect(extractListed(text)).toEqual([
    { name, strength, doseText, instructions, isDiscontinued: false, sourceLineId: 1 },
  ]);
});

test.each([
  ['Medications:\nmetformin 500 mg twice daily', 'en', 'twice daily'],
  ['Traitement :\nDoliprane 1 g 3 fois par jour', 'fr', '3 fois par jour'],
])('reads the dose in %j', (text, language, doseText) => {
  expect(extractMedications(text, language)).toMatchObject([{ doseText }]);
});

test.each([
  'Bedarfsmedikation:\nIbuprofen 400 mg 1-1-1',
  'Medikation:\nMTX 15 mg 1-0-0\nnur montags',
])('gives no daily dose when another line restricts it in %j', (text) => {
  expect(extractMedications(text)).toMatchObject([{ doseText: null }]);
});

describe('discontinuation', () => {
  test.each([
    ['Metoprolol 47,5 mg abgesetzt', [true]],
    ['Metformin wurde pausiert.', [true]],
    ['Ramipril und Torasemid wurden abgesetzt.', [true, true]],
    ['Abgesetzte Medikamente:\nBisoprolol 5 mg 1-0-0', [true]],
    ['Umstellung von Ramipril auf Candesartan 8 mg 1-0-0', [true, false]],
    ['Ramipril wurde abgesetzt und Candesartan 8 mg 1-0-0 begonnen.', [true, false]],
    ['Ramipril 5 mg 1-0-0, Metformin 500 mg pausiert', [false, true]],
    ['ASS 100 mg 0-1-0 ab sofort absetzen', [true]],
    ['Clopidogrel 75 mg 1-0-0, Stopp am 01.07.2026', [false]],
    ['ASS 100 mg 1-0-0 bitte nicht absetzen', [false]],
    ['Cefuroxim 500 mg 1-0-1 bis 10.02., dann absetzen', [false]],
    ['Apixaban 5 mg 1-0-1, 2 Tage vor dem Eingriff pausieren', [false]],
  ])('is read from %j', (text, expected) => {
    expect(extractMedications(text).map(({ isDiscontinued }) => isDiscontinued)).toEqual(expected);
  });
});

test.each([
  'Allergie auf Ibuprofen 400 mg.',
  'Die Patientin erhielt einmalig Furosemid 40 mg.',
  'Oxaliplatin 85 mg/m² am Tag 1',
  'Knie 0-5-90',
  'Glukose 130 mg/dl',
  'Stent 3 x 18 mm',
])('finds no medication in %j', (text) => {
  expect(listNames(text)).toEqual([]);
});

test('prefers the list at discharge to the list on admission', () => {
  expect(
    listNames(
      'Medikation bei Aufnahme:\nSimvastatin 20 mg 0-0-1\nEntlassmedikation:\nAtorvastatin 40 mg 0-0-1',
    ),
  ).toEqual(['Atorvastatin']);
});

test('prefers the list at discharge to the narrative of the stay', () => {
  expect(
    listNames(
      'Verlauf: Wir behandelten mit Cefuroxim 500 mg 1-0-1.\nMedikation:\nRamipril 5 mg 1-0-0',
    ),
  ).toEqual(['Ramipril']);
});

test('quotes every field verbatim from its source line', () => {
  const word = fc.constantFrom(
    'Ramipril',
    'Fantasol®',
    'İlaç',
    '5 mg',
    '٥ mg',
    '1–0–1',
    '2 x',
    'montags',
    'abgesetzt',
    'und',
    ',',
    '.',
    '(',
    ')',
    '\t',
    '😀',
  );
  fc.assert(
    fc.property(fc.array(word, { maxLength: 12 }), (words) => {
      const line = words.join(' ');
      const fields = extractListed(line).flatMap(({ name, strength, doseText, instructions }) => [
        name,
        strength,
        doseText,
        instructions,
      ]);

      expect(
        fields.filter((field) => field !== null && (field === '' || !line.includes(field))),
      ).toEqual([]);
    }),
    { seed: 1, numRuns: 500 },
  );
});
