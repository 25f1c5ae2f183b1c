import { fillField } from './support/labs';
import {
  addMedication,
  advanceClock,
  getNotification,
  test,
  waitForPendingNotifications,
} from './support/medications';
import { addPharmacyItem, openPharmacy } from './support/pharmacy';
import { expect, getButton, pressButton } from './support/phone';

test('groups stock by location, and marks expiry with a word', async ({ home }) => {
  await openPharmacy(home);
  await addPharmacyItem(home, { name: 'IBUPROFEN', expiry: '12/2026', location: 'Kitchen' });
  await addPharmacyItem(home, { name: 'Nasal spray', expiry: '1/27', location: 'Bathroom' });

  await expect(home.getByRole('heading', { name: 'Bathroom' })).toBeVisible();
  await expect(getButton(home, /Nasal spray/)).toContainText(/01\/2027.*Expires soon/);
  await fillField(home, 'Search', 'ibuprofen');
  await expect(getButton(home, /IBUPROFEN/)).toContainText('Expired');
  await expect(getButton(home, /Nasal spray/)).toBeHidden();
});

test('fills in the name and the expiry from a scanned package', async ({ home }) => {
  await openPharmacy(home);
  await pressButton(home, 'Scan a package');
  await pressButton(home, 'Ramipril, DataMatrix');
  await pressButton(home, 'Save');

  await expect(getButton(home, /Ramipril.*1.* pack/)).toContainText('06/2029');
});

test('changes the quantity of an item, and deletes it', async ({ home }) => {
  await openPharmacy(home);
  await addPharmacyItem(home, { name: 'Plasters', quantity: '1', unit: 'piece' });
  await pressButton(home, /^Plasters/);
  await pressButton(home, 'One less');
  await pressButton(home, 'Save');

  await pressButton(home, 'Plasters Used up');
  await pressButton(home, 'Delete');
  await pressButton(home.getByRole('dialog'), 'Delete');

  await expect(home.getByText('Know what you have at home')).toBeVisible();
});

test('counts a linked item down with a dose that is taken from a notification', async ({
  meds,
}) => {
  await addMedication(meds, { doses: [['08:00', '1/2']] });
  await waitForPendingNotifications(meds, 14);
  await openPharmacy(meds);
  await addPharmacyItem(meds, { quantity: '10', unit: 'tablet', medication: 'Ramipril' });
  await expect(getButton(meds, /Ramipril.*Lasts/)).toContainText('Lasts 20 days');

  await advanceClock(meds, '2027-01-11T08:00');
  await pressButton(getNotification(meds), 'Taken');
  await expect(meds.getByRole('tab', { name: 'Today · 1 of 1' })).toBeVisible();

  await openPharmacy(meds);
  await expect(getButton(meds, /Ramipril/)).toContainText(/9½.* tablets.*Lasts 19 days/);
});
