import fc from 'fast-check';

import { parsePackageCode } from './parse-package-code';

const PZN = '01983625';
const GTIN = '04150019836254';
const PPN = '110198362595';

test.each([
  ['Code 39', `-${PZN}`],
  ['Code 39 with a prefix and delimiters', `]A0*-${PZN}*`],
  ['a PZN of 7 digits', '-1983625'],
  ['a printed PZN', 'PZN - 0198 3625'],
  ['Persian digits', '۰۱۹۸۳۶۲۵'],
  ['EAN-13', GTIN.slice(1)],
  ['a multi-market pack', `0104012345678901710${PZN}`],
  ['a PPN without its envelope', `9N${PPN}`],
])('reads the PZN from %s', (_description, payload) => {
  expect(parsePackageCode(payload)).toEqual({ pzn: PZN, expiryDate: null, batchNumber: null });
});

test.each([
  ['GS1', `]d2\x1d01${GTIN}2117280101\x1d1729063010A1`],
  ['IFA', `[)>\x1e06\x1d9N${PPN}\x1dS1\x1d1TA1\x1dD290630\x1e\x04`],
])('reads the expiry date and the batch from %s', (_description, payload) => {
  expect(parsePackageCode(payload)).toEqual({
    pzn: PZN,
    expiryDate: '2029-06-30',
    batchNumber: 'A1',
  });
});

test.each([
  ['280200', '2028-02-29'],
  ['290230', null],
  ['291300', null],
])('reads the expiry %s as %s', (text, expected) => {
  expect(parsePackageCode(`01${GTIN}17${text}`).expiryDate).toBe(expected);
});

test('gives no expiry date where the scanner dropped the separators', () => {
  expect(parsePackageCode(`01${GTIN}21ABCDEFGHIJKL1729063010A1`)).toEqual({
    pzn: PZN,
    expiryDate: null,
    batchNumber: null,
  });
});

test('gives no PZN for the EAN-13 of another product', () => {
  expect(parsePackageCode('4012345678901').pzn).toBeNull();
});

test.each(['', '-00000000', 'https://example.org', `01${GTIN}`.slice(0, -3)])(
  'returns null for "%s"',
  (payload) => {
    expect(parsePackageCode(payload)).toBeNull();
  },
);

test('rejects every code with one wrong digit', () => {
  const codes = fc.constantFrom(PZN, GTIN, `9N${PPN}`);
  fc.assert(
    fc.property(codes, fc.integer({ min: 1, max: 8 }), fc.nat(9), (code, offset, digit) => {
      const index = code.length - offset;
      fc.pre(code[index] !== String(digit));
      expect(parsePackageCode(code.slice(0, index) + digit + code.slice(index + 1))).toBeNull();
    }),
  );
});

test('keeps the PZN whatever text follows the product code', () => {
  fc.assert(fc.property(fc.string(), (text) => parsePackageCode(`01${GTIN}21${text}`).pzn === PZN));
});
