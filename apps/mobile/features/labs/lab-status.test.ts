import { getLabStatus } from './lab-status';
import { parseRange, parseResult } from './lab-text';

test.each([
  ['69,9', '70-100', 'low'],
  ['70', '70-100', 'normal'],
  ['100', '70-100', 'normal'],
  ['130', '70-100', 'high'],
  ['-3', '-2 - +2', 'low'],
  ['<5', '<5', 'normal'],
  ['<5', '0-5', 'normal'],
  ['>90', '>60', 'normal'],
  ['<0,27', '0,27-4,2', 'low'],
  ['>1000', '15-150', 'high'],
  ['<0,5', '0,27-4,2', 'not_comparable'],
  ['≤0,27', '0,27-4,2', 'not_comparable'],
  ['<10', '<5', 'not_comparable'],
  ['>90', '90-120', 'not_comparable'],
  ['<1', '-2 - +2', 'not_comparable'],
  ['negativ', '<5', 'not_comparable'],
  ['900', '', 'no_range'],
])('%s with the range "%s" is %s', (resultText, rangeText, expectedStatus) => {
  const reading = { ...parseResult(resultText, ','), ...parseRange(rangeText, ',') };
  expect(getLabStatus(reading)).toBe(expectedStatus);
});
