import fc from 'fast-check';
import { expect, test } from 'vitest';

import { compileKeywords, foldText } from './text-matching.js';

test('folding preserves the length of any text', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary' }), (text) => {
      expect(foldText(`İ${text}`)).toHaveLength(text.length + 1);
    }),
    { seed: 1, numRuns: 1000 },
  );
});

test.each([
  ['z.n.', 'Z. n. Infarkt', true],
  ['grüße', 'GRÜSSE', true],
  ['*medikation', 'Entlassmedikation', true],
  ['links', 'Linksherz', false],
])('the keyword %j in %j matches: %s', (keyword, text, expected) => {
  expect(compileKeywords(keyword).test(foldText(text))).toBe(expected);
});
