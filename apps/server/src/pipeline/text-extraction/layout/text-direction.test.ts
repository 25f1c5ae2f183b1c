import { expect, test } from 'vitest';

import { sortWordsLogically } from './text-direction.js';

test('reverses Arabic words and keeps a Latin drug name with its dose in order', () => {
  const visualOrder = ['يوميا', 'Ramipril', '5', 'mg', 'دواء'];

  expect(sortWordsLogically(visualOrder)).toEqual(['دواء', 'Ramipril', '5', 'mg', 'يوميا']);
});

test('keeps the order of a cell without Arabic letters', () => {
  expect(sortWordsLogically(['3,5', '-', '5,1'])).toEqual(['3,5', '-', '5,1']);
});
