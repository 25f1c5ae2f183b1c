import { assert, property, string } from 'fast-check';

import { normalizeDigits, normalizeForSearch } from './text-normalization';

test.each([
  ['ibuprofen', 'IBUPROFEN'],
  ['ibuprofen', 'İbuprofen'],
  ['hamoglobin', 'Hämoglobin'],
  ['agri', 'ağrı'],
  ['σακχαρο', 'Σάκχαρο'],
])('folds %s and %s to the same text', (query, text) => {
  expect(normalizeForSearch(text)).toBe(normalizeForSearch(query));
});

test.each(['١٫٥', '۱٫۵'])('reads %s as 1.5', (text) => {
  expect(normalizeDigits(text)).toBe('1.5');
});

test('leaves normalized text unchanged', () => {
  assert(
    property(
      string({ unit: 'grapheme' }),
      (text) => normalizeForSearch(normalizeForSearch(text)) === normalizeForSearch(text),
    ),
  );
});
