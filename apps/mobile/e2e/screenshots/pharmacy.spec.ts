import { addPharmacyItem, openPharmacy } from '../support/pharmacy';
import { expect, getButton, pressButton, test } from '../support/phone';
import { captureScreen } from '../support/screenshots';

const ITEMS = [
  {
    name: 'Ibuprofen 400 mg',
    quantity: '14',
    unit: 'tablet',
    expiry: '11/2026',
    location: 'Bathroom',
  },
  { name: 'Nasal spray', expiry: '01/2027', location: 'Bathroom' },
  {
    name: 'Ramipril 5 mg',
    quantity: '42.5',
    unit: 'tablet',
    expiry: '05/2028',
    location: 'Kitchen',
  },
  { name: 'Plasters', quantity: '0', unit: 'piece' },
];

test('captures the home pharmacy', async ({ home }) => {
  await home.clock.setSystemTime('2027-01-11T09:00:00+01:00');
  await openPharmacy(home);
  await expect(home.getByText('See what expires')).toBeVisible();
  await captureScreen(home, 'pharmacy-empty');
  for (const item of ITEMS) await addPharmacyItem(home, item);
  await captureScreen(home, 'pharmacy');
  await pressButton(home, /Ramipril/);
  await expect(getButton(home, 'Save')).toBeVisible();
  await captureScreen(home, 'pharmacy-item');
});
