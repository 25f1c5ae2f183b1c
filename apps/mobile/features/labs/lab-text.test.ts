import fc from 'fast-check';

import { createFormatter } from '@/lib/i18n/formatter';
import { LANGUAGE_CODES } from '@/lib/i18n/languages';

import { formatRange, parseRange, parseResult } from './lab-text';

describe('parseResult', () => {
  test.each(['1,5', '1.5', '١٫٥', '۱٫۵', '1 1/2', ' 1,5 '])('reads %s as 1.5', (input) => {
    expect(parseResult(input, ',')).toMatchObject({ value: 1.5, comparator: null });
  });

  test('keeps the text and the comparator of <5', () => {
    expect(parseResult('<5', ',')).toEqual({ valueText: '<5', value: 5, comparator: '<' });
  });

  test.each(['negativ', '++', '2+', '1:160', '<1:80', '1/160', '120/80', '0-2'])(
    'keeps %s as text',
    (input) => {
      expect(parseResult(input, ',')).toEqual({ valueText: input, value: null, comparator: null });
    },
  );

  test.each([
    [',', 20_000],
    ['.', 20],
  ])('reads 20.000 with the decimal separator "%s" as %d', (decimalSeparator, expectedValue) => {
    expect(parseResult('20.000', decimalSeparator)).toMatchObject({ value: expectedValue });
  });

  test.each([
    ['1,5,0', 'several_separators'],
    ['9o', 'not_a_number'],
    ['95 mg/dl', 'not_a_number'],
    ['<', 'empty'],
    [' ', 'empty'],
  ])('rejects "%s" as %s', (input, error) => {
    expect(parseResult(input, ',')).toEqual({ error });
  });
});

describe('parseRange', () => {
  test.each([
    ['3.6-10.0', 3.6, 10],
    ['< 0.41', null, 0.41],
    ['-2 - +2', -2, 2],
    ['-5--1', -5, -1],
    ['≥ 60', 60, null],
    ['(0,27 – 4,2)', 0.27, 4.2],
    ['70 bis 100', 70, 100],
    ['٧٠-١٠٠', 70, 100],
  ])('reads %s', (input, refLow, refHigh) => {
    expect(parseRange(input, ',')).toEqual({ refLow, refHigh });
  });

  test.each([
    ['100', 'invalid_range'],
    ['70-', 'invalid_range'],
    ['100-70', 'reversed_range'],
  ])('rejects %s as %s', (input, error) => {
    expect(parseRange(input, ',')).toEqual({ error });
  });

  test.each(LANGUAGE_CODES)('reads back every range that is formatted in %s', (language) => {
    const formatter = createFormatter(language);
    const bounds = fc.option(fc.integer({ min: -1e9, max: 1e9 }).map((integer) => integer / 1000));
    fc.assert(
      fc.property(bounds, bounds, (refLow, refHigh) => {
        fc.pre(refLow === null || refHigh === null || refLow <= refHigh);
        const text = formatRange({ refLow, refHigh }, formatter);
        expect(parseRange(text, formatter.decimalSeparator)).toEqual({ refLow, refHigh });
      }),
      { seed: 1, numRuns: 50 },
    );
  });
});
