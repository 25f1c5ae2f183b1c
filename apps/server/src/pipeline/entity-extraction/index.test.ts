import fc from 'fast-check';
import { expect, test } from 'vitest';

import { extractFromText } from '../../../test/source-documents.js';
import { translationResultSchema } from '../result.schema.js';

test.each([
  ['Entlassungsbrief vom 14.03.2026', 'de', '2026-03-14'],
  ['geb. 07.08.1958\nHamm, den 3. Februar 2026', 'de', '2026-02-03'],
  ['Geburtsdatum:\n07.08.1958', 'de', null],
  ['Demir, Lena\t14.09.1947\tW\nAbnahme: 18.05.2026', 'de', '2026-05-18'],
  ['Befunddatum: 31.02.2026', 'de', null],
  ['Die Operation erfolgte am 09.03.2026.', 'de', null],
  ['Date: March 3, 2026', 'en', '2026-03-03'],
  ['Date: 04/15/2026', 'en', '2026-04-15'],
  ['Date: 04/05/2026', 'en', null],
  ['Lyon, le 1er août 2026', 'fr', '2026-08-01'],
  ['Tarih: 5 Şubat 2026', 'tr', '2026-02-05'],
  ['Data: 5 listopada 2026', 'pl', '2026-11-05'],
  ['Datum: 5. listopada 2026', 'hr', '2026-10-05'],
  ['Дата: 5 марта 2026', 'ru', '2026-03-05'],
  ['التاريخ: ٢٠٢٦/٠٣/٠٥', 'ar', '2026-03-05'],
  ['تاریخ: ۱۴۰۴/۰۳/۰۵', 'fa', null],
] as const)('reads the document date of %j', (text, language, documentDate) => {
  expect(extractFromText(text, language).documentDate).toBe(documentDate);
});

test.each([
  ['Vorläufiger Entlassungsbrief', 'discharge_letter'],
  ['Sehr geehrte Kollegin,\nsie war in unserer stationären Behandlung.', 'discharge_letter'],
  ['Sehr geehrte Kollegin,\nwir berichten über die Vorstellung.', 'doctor_letter'],
  ['Hb\t12\tg/dl\t12-16\nCRP\t3\tmg/l\t<5', 'lab_report'],
  ['Radiologische Praxis\nMRT des Knies', 'imaging_report'],
  ['Institut für Pathologie', 'pathology_report'],
  ['OP-Bericht', 'surgery_report'],
  ['Medikationsplan', 'medication_plan'],
  ['Выписной эпикриз', 'discharge_letter'],
  ['Rechnung', 'other'],
])('reads the kind of %j as %s', (text, documentKind) => {
  expect(extractFromText(text).documentKind).toBe(documentKind);
});

test('returns entities that satisfy the result schema for any text', () => {
  const entitiesSchema = translationResultSchema.pick({
    codes: true,
    labValues: true,
    medications: true,
    documentDate: true,
    documentKind: true,
  });
  const fragment = fc.oneof(
    fc.constantFrom(
      'Hb',
      'Labor:',
      'Diagnosen:',
      'I10',
      'mg',
      'g/dl',
      '\t',
      '\n',
      ' ',
      '-',
      '<',
      ',',
      '.',
      '1',
      '0',
      '500',
      '1.2.2026',
      ')',
      'Ramipril',
    ),
    fc.string({ unit: 'grapheme', maxLength: 3 }),
  );
  fc.assert(
    fc.property(fc.array(fragment, { maxLength: 40, size: 'max' }), (fragments) => {
      expect(entitiesSchema.safeParse(extractFromText(fragments.join(''))).error).toBeUndefined();
    }),
    { seed: 1, numRuns: 500 },
  );
});
