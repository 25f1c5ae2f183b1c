import { parsePackageText } from './parse-package-text';

test('prefers a labelled PZN', () => {
  expect(parsePackageText(['Ramipril 5 mg', 'PZN - 01983625'])).toEqual({ pzn: '01983625' });
});

test('does not take a batch number for a PZN', () => {
  expect(parsePackageText(['Ch.-B. 01983625'])).toBeNull();
});

test.each([
  [['Ramipril Muster® 2,5 mg Tabletten'], 'Ramipril Muster', '2,5 mg', 'tablet'],
  [['Omeprazol', '20 mg', '30 Hartkapseln'], 'Omeprazol', '20 mg', 'capsule'],
  [['1 ml enthält 500 mg', 'Metamizol 500 mg/ml Tropfen'], 'Metamizol', '500 mg/ml', 'drops'],
  [['Valsartan comp 160 mg/12,5 mg'], 'Valsartan comp', '160 mg/12,5 mg', 'other'],
  [['Tilidin 50/4 mg'], 'Tilidin', '50/4 mg', 'other'],
  [['Vitamin D3 20.000 I.E.'], 'Vitamin D3', '20.000 I.E.', 'other'],
])('reads the name and strength from %j', (lines, name, strength, form) => {
  expect(parsePackageText(lines)).toEqual({ name, strength, form });
});
