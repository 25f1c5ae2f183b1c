import fc from 'fast-check';

import { toLocalDate } from '@/lib/dates';

import { formatExpiry, getExpiryStatus, parseExpiry } from './expiry';

test.each(['05/2027', '5/27', '05.2027', '05 2027', '052027', '2027-05', '٠٥/٢٠٢٧', '31.05.2027'])(
  'reads %s as valid through 31 May 2027',
  (input) => expect(parseExpiry(input)).toBe('2027-05-31'),
);

test('reads the end of February in a leap year', () => {
  expect(parseExpiry('02/2028')).toBe('2028-02-29');
});

test.each(['13/2027', '00/2027', '31.04.2027', '2027', '05/207', 'May'])('rejects %s', (input) => {
  expect(parseExpiry(input)).toBeNull();
});

test('shows the last day of a month as that month', () => {
  expect(formatExpiry('2027-05-31')).toBe('05/2027');
});

test('reads back every date that it formats', () => {
  const dates = fc.date({ min: new Date(2000, 0), max: new Date(2099, 11), noInvalidDate: true });
  fc.assert(
    fc.property(dates.map(toLocalDate), (expiry) => parseExpiry(formatExpiry(expiry)) === expiry),
    { seed: 1 },
  );
});

test.each([
  ['2027-04-30T23:59', 'valid'],
  ['2027-05-01T00:00', 'expiring'],
  ['2027-05-31T23:59', 'expiring'],
  ['2027-06-01T00:00', 'expired'],
])('at %s, 05/2027 is %s', (localTime, expectedStatus) => {
  expect(getExpiryStatus('2027-05-31', new Date(localTime))).toBe(expectedStatus);
});
