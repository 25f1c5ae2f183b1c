import { assert, constantFrom, integer, property, string } from 'fast-check';

import { createFormatter, LANGUAGE_CODES } from './i18n';
import { parseDecimal } from './parse-decimal';

describe.each([',', '.'])('with the decimal separator %s', (separator) => {
  test.each(['1,5', '1.5', '١٫٥', '۱٫۵', '1 1/2', '1½', ' 1,50 '])('reads %s as 1.5', (text) => {
    expect(parseDecimal(text, separator)).toEqual({ value: 1.5 });
  });

  test.each(['.5', '1/2', '½', '0.500', '0,500'])('reads %s as 0.5', (text) => {
    expect(parseDecimal(text, separator)).toEqual({ value: 0.5 });
  });

  test.each([
    ['1,5,0', 'several_separators'],
    ['1/0', 'not_a_number'],
    ['1e3', 'not_a_number'],
    [' ', 'empty'],
  ])('refuses %j as %s', (text, error) => {
    expect(parseDecimal(text, separator)).toEqual({ error });
  });
});

test.each([
  [',', 20_000],
  ['.', 20],
])('reads 20.000 by the decimal separator %s', (separator, value) => {
  expect(parseDecimal('20.000', separator)).toEqual({ value });
});

test('reads back each number that a language formats', () => {
  assert(
    property(
      constantFrom(...LANGUAGE_CODES),
      integer({ min: -1e9, max: 1e9 }),
      (language, thousandths) => {
        const { formatNumber, decimalSeparator } = createFormatter(language);
        expect(parseDecimal(formatNumber(thousandths / 1000), decimalSeparator)).toEqual({
          value: thousandths / 1000,
        });
      },
    ),
  );
});

test('returns a finite value or an error for any text', () => {
  assert(
    property(string({ unit: constantFrom(...'019.,/ -½x') }), (text) => {
      const result = parseDecimal(text, ',');
      return 'error' in result || Number.isFinite(result.value);
    }),
  );
});
