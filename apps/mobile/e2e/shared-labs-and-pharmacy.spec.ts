import {
  createInvite,
  joinHousehold,
  openSharedProfile,
  test,
  turnOnSharing,
  waitForItemUpload,
} from './support/household';
import { addLabValue, fillField } from './support/labs';
import { addPharmacyItem, openPharmacy } from './support/pharmacy';
import { expect, getButton, openTab, pressButton } from './support/phone';

async function shareOpenRecord(page) {
  const upload = waitForItemUpload(page);
  await turnOnSharing(page);
  await upload;
}

async function sharePharmacyItem(owner, relative, switchNames) {
  await joinHousehold(relative, await createInvite(owner, switchNames));
  await openPharmacy(owner);
  await addPharmacyItem(owner, { name: 'Ibuprofen', quantity: '10', unit: 'tablet' });
  await pressButton(owner, /^Ibuprofen/);
  await shareOpenRecord(owner);
  await relative.goto('/pharmacy');
}

test('shows a relative a shared lab value and its chart, read-only', async ({ home, relative }) => {
  await joinHousehold(relative, await createInvite(home, ['Lab values']));
  await openTab(home, 'Labs');
  await addLabValue(home, { name: 'Glucose', value: '130', unit: 'mg/dl', range: '70-100' });
  await pressButton(home, /Glucose/);
  await pressButton(home, /Entered by you/);
  await shareOpenRecord(home);

  await openSharedProfile(relative);
  await openTab(relative, 'Labs');
  await pressButton(relative, /Glucose.*130.*High.*Shared by Anna/);

  await expect(relative.getByTestId('chart-point')).toHaveCount(1);
  await expect(getButton(relative, 'Add a value')).toBeHidden();
});

test('lists a shared item without a control for a read-only relative', async ({
  home,
  relative,
}) => {
  await sharePharmacyItem(home, relative, ['Home pharmacy']);

  await expect(relative.getByText('Shared by Anna')).toBeVisible();
  await expect(getButton(relative, /Ibuprofen/)).toBeHidden();
});

test("counts a relative's change of stock once on both phones", async ({ home, relative }) => {
  await sharePharmacyItem(home, relative, ['Home pharmacy', 'add and edit']);

  await pressButton(relative, /^Ibuprofen/);
  await pressButton(relative, 'I agree');
  await fillField(relative, 'Quantity', '8,5');
  await pressButton(relative, 'Save');
  await expect(getButton(relative, /^Ibuprofen/)).toContainText('8½');

  const upload = waitForItemUpload(home);
  await home.goto('/pharmacy');
  await expect(getButton(home, /^Ibuprofen/)).toContainText('8½');
  await upload;
  await relative.reload();
  await expect(getButton(relative, /^Ibuprofen/)).toContainText('8½');
});
