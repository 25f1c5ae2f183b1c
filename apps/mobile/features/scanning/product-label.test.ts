import { splitFinalStrength } from './product-label';

test('splits off a final strength', () => {
  expect(splitFinalStrength('Ramipril 5 mg')).toEqual({ name: 'Ramipril', strength: '5 mg' });
});

test.each(['0,9 % Kochsalzlösung', 'Metoprolol 47,5 mg retard'])('keeps %s whole', (text) => {
  expect(splitFinalStrength(text)).toEqual({ name: text, strength: null });
});
