import fc from 'fast-check';
import { expect, test } from 'vitest';

import { LANGUAGE_CODES } from '../languages.js';
import { collectNumbers, findInventedNumbers } from './numbers.js';

function verifyNumbers(source, reply, language = 'de') {
  return findInventedNumbers(reply, new Set(collectNumbers(source, language)));
}

test.each([
  ['Kreatinin 1,32 mg/dl', 'Creatinine was 1.32 mg/dl.'],
  ['Kreatinin 1,32 mg/dl', 'كان الكرياتينين ١٫٣٢'],
  ['Kreatinin 1,32 mg/dl', 'کراتینین ۱٫۳۲ بود'],
  ['Stent 3,0 x 18 mm', 'un stent de 3 mm sur 18 mm'],
  ['Thrombozyten 250.000/µl', '250,000 platelets, or 250 000, or 250000'],
  ['Ferritin 1.250,5', 'ferritin of 1,250.5'],
  ['am 09.03.2026', '9 Mart 2026 tarihinde'],
  ['am 09.03.2026', 'on 2026-03-09, that is 03/09/2026'],
  ['vom 09.03.2026 bis 14.03.2026', 'с 09.03 по 14.03.2026'],
  ['vom 19.3. bis 7.5.29', 'from March 19 to May 7, 2029'],
  ['ED 03/26', 'first found in March 2026'],
  ['am 14. März 2026', 'w dniu 14.03.2026'],
  ['NYHA II-III, Stadium IVb', 'class 2 to 3, stage 4'],
  ['seit drei Wochen', 'desde hace 3 semanas'],
  ['Zweigefäßerkrankung', '2 vessels are narrowed'],
  ['drittgradige Verbrennung', 'a 3rd-degree burn'],
  ['einmal täglich 1½ Tabletten', '1.5 tablets, 1 time a day'],
  ['RR 155/90 mmHg, HbA1c 7,4 %', 'HbA1c %7,4; tansiyon 155/90'],
  ['Segmente 2,3,4', 'segments 2, 3 and 4'],
])('accepts the faithful reply for "%s": %s', (source, reply) => {
  expect(verifyNumbers(source, reply)).toEqual([]);
});

test.each([
  ['Kreatinin 1,32 mg/dl', 'Creatinine was 132.', '132'],
  ['Kreatinin 1,32 mg/dl', 'Creatinine was 13.2.', '13.2'],
  ['Kreatinin 1,32 mg/dl', 'Creatinine was 1.3.', '1.3'],
  ['Kreatinin 1,32 mg/dl', 'Creatinine was 32.', '32'],
  ['Kreatinin 1,32 mg/dl', 'كان الكرياتينين ٢٫٣٢', '2.32'],
  ['TSH 0,250', 'TSH was 250.', '250'],
  ['Thrombozyten 250.000/µl', '25,000 platelets', '25,000'],
  ['am 09.03.2026', 'on 10.03.2026', '10.03.2026'],
  ['NYHA II', 'class 3', '3'],
  ['7 Tage, 4 Wochen', 'a value of 7.4', '7.4'],
])('rejects the corrupted reply for "%s": %s', (source, reply, expected) => {
  expect(verifyNumbers(source, reply)).toEqual([expected]);
});

test.each([
  ['en', 'for twenty-one days', '21'],
  ['tr', 'on dört gün', '14'],
  ['fr', 'depuis quinze jours', '15'],
  ['ru', 'в течение пяти дней', '5'],
  ['ar', 'منذ ثلاثة أسابيع', '3'],
  ['fa', 'به مدت چهار روز', '4'],
])('reads number words in %s', (language, source, reply) => {
  expect(verifyNumbers(source, reply, language)).toEqual([]);
});

test('accepts any text as its own reply', () => {
  const text = fc.string({ unit: fc.constantFrom(...'0123456789٣۴.,/ -½a') });
  fc.assert(
    fc.property(text, fc.constantFrom(...LANGUAGE_CODES), (source, language) => {
      expect(verifyNumbers(source, source, language)).toEqual([]);
    }),
    { seed: 1, numRuns: 300 },
  );
});

test('rejects every changed value', () => {
  const tenths = fc.integer({ min: 1, max: 99_999 });
  fc.assert(
    fc.property(tenths, tenths, (value, change) => {
      const source = `Wert ${(value / 10).toFixed(1).replace('.', ',')} mg`;
      expect(verifyNumbers(source, `Value ${(value + change) / 10} mg`)).toHaveLength(1);
    }),
    { seed: 1 },
  );
});
