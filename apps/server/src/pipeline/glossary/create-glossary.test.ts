import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { LANGUAGE_CODES } from '../languages.js';
import { createGlossary } from './create-glossary.js';

function createEntry(conceptId, category, term, ...variants) {
  return { conceptId, category, term, variants, explanation: `Explanation of ${conceptId}` };
}

const GERMAN_ENTRIES = [
  createEntry('oedema', 'finding', 'Ödem'),
  createEntry('carcinoma', 'diagnosis', 'Karzinom'),
  createEntry('sonography', 'examination', 'Sonographie'),
  createEntry('hypertension', 'diagnosis', 'Hypertonie'),
  createEntry('pulmonary-hypertension', 'diagnosis', 'pulmonale Hypertonie'),
  createEntry('liver', 'anatomy', 'Leber'),
  createEntry('stent', 'procedure', 'Stent'),
  createEntry('lymph-node', 'anatomy', 'Lymphknoten'),
  createEntry('metastasis', 'finding', 'Metastase'),
  createEntry('invasive', 'finding', 'invasiv'),
  createEntry('transient', 'qualifier', 'passager'),
  createEntry('posterior', 'qualifier', 'posterior', 'post.'),
  createEntry('suspected', 'qualifier', 'V.a.'),
  createEntry('embolism', 'diagnosis', 'Lungenembolie', 'LE'),
  createEntry('lupus', 'diagnosis', 'Lupus', 'LE'),
  createEntry('alt', 'analyte', 'GPT', 'ALT'),
  createEntry('calcium', 'analyte', 'Calcium', 'Ca'),
  createEntry('haemoglobin', 'analyte', 'Hämoglobin', 'Hb'),
  createEntry('hepato', 'word_part', 'hepato-'),
  createEntry('spleno', 'word_part', 'spleno-'),
  createEntry('megaly', 'word_part', '-megalie'),
  createEntry('ectomy', 'word_part', '-ektomie'),
];

const germanGlossary = createGlossary((language) => (language === 'de' ? GERMAN_ENTRIES : []));

function findConceptIds(text) {
  return germanGlossary.findTerms(text, 'de').map((match) => match.conceptId);
}

describe('findTerms', () => {
  test.each([
    ['mit Ödemen', ['oedema']],
    ['OEDEME', ['oedema']],
    ['O\u0308dem', ['oedema']],
    ['des Carcinoms', ['carcinoma']],
    ['sonografisch', ['sonography']],
    ['bei pulmonaler Hypertonie', ['pulmonary-hypertension']],
    ['pulmonal, Hypertonie', ['hypertension']],
    ['Lymphknotenmetastasen', ['lymph-node', 'metastasis']],
    ['Unterschenkelödeme', ['oedema']],
    ['V. a. Karzinom', ['suspected', 'carcinoma']],
    ['Ca 2,3 mmol/l', ['calcium']],
    ['Hepatosplenomegalie', ['hepato+spleno+megaly']],
    ['Splenektomien', ['spleno+ectomy']],
  ])('finds the terms of "%s"', (text, expected) => {
    expect(findConceptIds(text)).toEqual(expected);
  });

  test.each([
    'im Leben',
    'der Assistent',
    'freie Passage',
    'post partum',
    'v.a. nachts',
    '70 Jahre alt',
    'Ca. 3 cm',
    'Z.n. LE',
    'nichtinvasiv',
    'Hepatoblastektomie',
  ])('finds nothing in "%s"', (text) => {
    expect(findConceptIds(text)).toEqual([]);
  });

  test('returns the offsets of the printed form', () => {
    expect(germanGlossary.findTerms('mit Ödemen.', 'de')).toEqual([
      { conceptId: 'oedema', category: 'finding', start: 4, end: 10 },
    ]);
  });

  test.each([
    ['en', 'stenosis', 'stenoses'],
    ['en', 'oedema', 'edema'],
    ['tr', 'hipertansiyon', 'HİPERTANSİYONU'],
    ['tr', 'böbrek yetmezliği', 'böbrek yetmezliğinde'],
    ['tr', 'anemi', 'anemisi'],
    ['fr', 'œdème', 'd’oedemes'],
    ['ar', 'كلية', 'بالكلية'],
    ['ar', 'ارتفاع ضغط الدم', 'وارتفاع ضغط الدم'],
    ['es', 'lesión', 'lesiones'],
    ['it', 'edema', 'edemi'],
    ['pl', 'nadciśnienie tętnicze', 'nadciśnieniem tętniczym'],
    ['ru', 'артериальная гипертензия', 'артериальной гипертензией'],
    ['uk', 'артеріальна гіпертензія', 'артеріальної гіпертензії'],
    ['ro', 'hipertensiune', 'hipertensiunii'],
    ['el', 'υπέρταση', 'ΥΠΕΡΤΑΣΗΣ'],
    ['hr', 'hipertenzija', 'hipertenzijom'],
    ['fa', 'کلیه', 'كليه‌ها'],
    ['pt', 'estenose', 'estenoses'],
  ])('in %s finds "%s" as "%s"', (language, term, text) => {
    const glossary = createGlossary(() => [createEntry('concept', 'diagnosis', term)]);
    expect(glossary.findTerms(text, language)).toHaveLength(1);
  });

  test.each([
    ['en', 'lateral', 'later'],
    ['en', 'medication', 'medical'],
    ['en', 'testis', 'tests'],
    ['fr', 'zona', 'zone'],
    ['fr', 'côlon', 'colonne'],
    ['es', 'medicación', 'médico'],
    ['uk', 'судинний', 'судини'],
    ['ar', 'فالبروات', 'بروتين'],
  ])('in %s does not find "%s" in "%s"', (language, term, text) => {
    const glossary = createGlossary(() => [createEntry('concept', 'diagnosis', term)]);
    expect(glossary.findTerms(text, language)).toEqual([]);
  });

  test('returns ordered, non-overlapping matches inside any text', () => {
    const glossary = createGlossary(() => GERMAN_ENTRIES);
    const fragment = fc.oneof(
      fc.constantFrom('Ödem', 'Lymphknoten', 'metastase', 'V.a.', 'hepato', ' ', '-'),
      fc.string({ unit: 'grapheme', maxLength: 4 }),
    );
    fc.assert(
      fc.property(fc.array(fragment), fc.constantFrom(...LANGUAGE_CODES), (fragments, language) => {
        const text = fragments.join('');
        const offsets = glossary
          .findTerms(text, language)
          .flatMap(({ start, end }) => [start, end]);
        const expected = [0, ...offsets, text.length];
        expect(expected.toSorted((first, second) => first - second)).toEqual(expected);
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});

describe('findAnalyteId', () => {
  test.each([
    ['HAEMOGLOBIN', 'haemoglobin'],
    ['Hb', 'haemoglobin'],
    ['Kalzium i.S.', 'calcium'],
    ['GPT (ALT)', 'alt'],
    ['Calcium (Urin)', null],
    ['Ödem', null],
  ])('maps "%s" to %s', (name, expected) => {
    expect(germanGlossary.findAnalyteId(name, 'de')).toBe(expected);
  });

  test('finds a German name on a Turkish sheet', () => {
    expect(germanGlossary.findAnalyteId('Hämoglobin', 'tr')).toBe('haemoglobin');
  });
});
