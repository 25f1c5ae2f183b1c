import { createFormatter } from './formatter';

test('formats a calendar date without shifting it', () => {
  expect(createFormatter('de').formatDate('2027-01-01', 'long')).toBe('1. Januar 2027');
});

test('formats Persian dates in the Gregorian calendar', () => {
  expect(createFormatter('fa').formatDate('2027-01-10', 'long')).toContain('2027');
});
