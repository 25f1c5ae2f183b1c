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
  ['Lantus 100 E/ml 0-0-0-14 IE', 'Lantus', '100 E/ml', '0-0-0-14 IE', null],
  ['Levetiracetam 500-0-750 mg', 'Levetiracetam', null, '500-0-750 mg', null],
  ['Folsäure 5 mg 1-0-0 am Tag nach MTX', 'Folsäure', '5 mg', '1-0-0', 'am Tag nach MTX'],
  ['Ramipril von 5 mg auf 10 mg erhöht', 'Ramipril', '10 mg', null, 'erhöht'],
  ['Bisoprolol 5 mg 1x morgens, 1x abends', 'Bisoprolol', '5 mg', '1x morgens, 1x abends', null],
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
  'Medikation:\nFolsäure 5 mg 1-0-0\nam Tag nach MTX',
  'Medikation:\nMTX 15 mg 1-0-0\nNur montags!',
  'Medikation:\nXarelto 15 mg 1-0-1\nab 12.03. 20 mg 1-0-0',
  'Reserve\nIbuprofen 400 mg 1-1-1',
])('gives no daily dose when another line restricts it in %j', (text) => {
  expect(extractMedications(text)).toMatchObject([{ doseText: null }]);
});

test.each([
  ['Ramipril 5 mg\n1-0-0', ['1-0-0']],
  ['MTX 15 mg\n1-0-0 montags', ['1-0-0 montags']],
  ['Ramipril 5 mg\n1-0-0, Bisoprolol 5 mg 0-0-1', ['1-0-0', '0-0-1']],
  ['Ramipril 5 mg\n0-0-1 Bisoprolol 5 mg', [null, '0-0-1']],
])('assigns the dose at the start of the second line of %j', (text, expected) => {
  expect(extractListed(text).map(({ doseText }) => doseText)).toEqual(expected);
});

test('finds an unknown product by its dosage form and dose', () => {
  expect(listNames('Fantasol Salbe 1x täglich')).toEqual(['Fantasol Salbe']);
});

test('does not read the strength of a listed medication as a lab value', () => {
  const text = 'Medikationsplan\nInsulin glargin\tToujeo\t300 E/ml\tPen\t0\t0\t0\t22\tIE';
  expect(extractFromText(text).labValues).toEqual([]);
});

describe('discontinuation', () => {
  test.each([
    ['Tratamiento:\nSuspender ibuprofeno 600 mg', 'es', 'ibuprofeno', true],
    ['Tratamiento:\nNo suspender apixabán 5 mg', 'es', 'apixabán', false],
    ['Leki:\nOdstawiono Acard 75 mg', 'pl', 'Acard', true],
  ])('is read from the words before the name in %j', (text, language, name, isDiscontinued) => {
    expect(extractMedications(text, language)).toMatchObject([{ name, isDiscontinued }]);
  });

  test.each([
    ['Metoprolol 47,5 mg abgesetzt', [true]],
    ['Metformin wurde pausiert.', [true]],
    ['Ramipril und Torasemid wurden abgesetzt.', [true, true]],
    ['Abgesetzte Medikamente:\nBisoprolol 5 mg 1-0-0', [true]],
    ['Umstellung von Ramipril auf Candesartan 8 mg 1-0-0', [true, false]],
    ['Ramipril wurde abgesetzt und Candesartan 8 mg 1-0-0 begonnen.', [true, false]],
    ['Ramipril 5 mg 1-0-0, Metformin 500 mg pausiert', [false, true]],
    ['Ramipril 5 mg wurde auf Candesartan 8 mg umgestellt.', [true, false]],
    ['Ramipril 5 mg wurde auf morgens umgestellt.', [false]],
    ['Medikation:\nMarcoumar ex', [true]],
    ['Amoxicillin 250 mg Suspension 1-1-1', [false]],
    ['Simvastatin 20 mg 0-0-1 ersetzt durch Atorvastatin 40 mg 0-0-1', [true, false]],
    ['Ibuprofen 600 mg 1-1-1 nicht einnehmen', [true]],
    ['Metformin 500 mg 1-0-1\nPausiert bis 3.4.', [true]],
    ['Metformin 500 mg 1-0-1 Pause beendet', [false]],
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
