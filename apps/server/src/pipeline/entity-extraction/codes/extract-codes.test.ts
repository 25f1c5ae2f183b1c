import { describe, expect, test } from 'vitest';

import { extractFromText } from '../../../../test/source-documents.js';

const extractCodes = (text, language?) => extractFromText(text, language).codes;
const listCodes = (text) => extractCodes(text).map(({ code }) => code);

describe('recognition', () => {
  test.each([
    ['Essentielle Hypertonie (I10.90)', ['I10.90']],
    ['Diagnosen:\nArterielle Hypertonie, I10', ['I10']],
    ['Polyneuropathie (E11.40+, G63.2*)', ['E11.40', 'G63.2']],
    ['Chronische Nierenkrankheit (N18,3)', ['N18.3']],
    ['Stentimplantation (OPS 8-837.m0)', ['8-837.m0']],
    ['Prozeduren:\n3-200 CT des Schädels', ['3-200']],
  ])('finds the codes in %j', (text, expectedCodes) => {
    expect(listCodes(text)).toEqual(expectedCodes);
  });

  test.each([
    'Wiederaufnahme auf Station A33',
    'Diagnosen:\nVerlegung auf Station I10',
    'Diagnosen:\nKörpergröße 126 cm (P75)',
    'Diagnosen:\nMangel an Vitamin B12',
    'Diagnosen:\nWirbelfraktur (T12)',
    'Diagnosen:\nAdipositas (110.5 kg)',
    'Glukose 125.12',
    'Ferritin\t80\tµg/l\t5-150.0',
  ])('finds no code in %j', (text) => {
    expect(listCodes(text)).toEqual([]);
  });

  test('repairs a leading I that OCR read as 1', () => {
    expect(listCodes('Diagnosen:\n1. Koronare Herzerkrankung (125.12)')).toEqual(['I25.12']);
  });

  test('reports a repeated code once', () => {
    expect(listCodes('Hypertonie (I10.90)\nHypertonie (I10.90)')).toEqual(['I10.90']);
  });
});

describe('title', () => {
  test('is the official one', () => {
    expect(extractCodes('Anämie (D64.9)')[0].title).toBe('Anämie, nicht näher bezeichnet');
  });

  test('is null for an unknown code', () => {
    expect(extractCodes('ICD-10: Q87.4')).toMatchObject([{ code: 'Q87.4', title: null }]);
  });

  test("is null for a five-character code of another country's report", () => {
    expect(extractCodes('Diagnosis: diabetes (E11.40)', 'en')).toMatchObject([{ title: null }]);
  });
});

test.each([
  ['C34.9 A', 'excluded'],
  ['C34.9 G', 'confirmed'],
  ['C34.9V', 'suspected'],
  ['V.a. C34.9', 'suspected'],
  ['Z.n. I21.4', 'history'],
  ['J18.9 V. a. Pneumonie', 'suspected'],
  ['Ausschluss Lungenembolie (I26.9)', 'excluded'],
  ['Lungenembolie (I26.9) ausgeschlossen', 'excluded'],
  ['Lungenembolie nicht ausgeschlossen (I26.9)', 'suspected'],
  ['Verdacht auf Mammakarzinom, links (C50.9)', 'suspected'],
  ['Verdacht auf eine chronische entzündliche\nDarmerkrankung (K50.9)', 'suspected'],
  ['Verdachtsdiagnosen:\nPneumonie (J18.9)', 'suspected'],
  ['Z.n. Appendektomie, arterielle Hypertonie (I10.90)', null],
  ['Koronare Herzkrankheit, Z.n. Stent (I25.12)', null],
  ['Koronare Herzkrankheit (I25.12), Z. n. PTCA', null],
  ['Diabetes mellitus, keine Insulinpflicht (E11.90)', null],
  ['Pneumonie J18.9 (Verdacht)', 'suspected'],
  ['Mammakarzinom (C50.9) - Z.n.', 'history'],
  ['I65.2 A. carotis interna', null],
])('reads the certainty of %j as %s', (text, certainty) => {
  expect(extractCodes(text)).toMatchObject([{ certainty }]);
});

test.each([
  ['M17.1 G R', 'right'],
  ['M17.1LG', 'left'],
  ['Gonarthrose bds. (M17.0)', 'both'],
  ['OPS 5-820.00 L', 'left'],
  ['Linksherzinsuffizienz (I50.12)', null],
])('reads the laterality of %j as %s', (text, laterality) => {
  expect(extractCodes(text)).toMatchObject([{ laterality }]);
});
