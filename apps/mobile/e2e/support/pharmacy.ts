import { fillField } from './labs';
import { expect, getButton, openTab, pressButton } from './phone';

export async function openPharmacy(page) {
  await openTab(page, 'Household');
  await pressButton(page, /^Home pharmacy/);
}

export async function addPharmacyItem(
  page,
  { name, quantity, unit, expiry, location, medication },
) {
  await pressButton(page, 'Add an item');
  const texts = { Name: name, Quantity: quantity, 'Use by': expiry, Location: location };
  for (const [label, text] of Object.entries(texts)) {
    if (text !== undefined) await fillField(page, label, text);
  }
  if (unit) await page.getByRole('radio', { name: unit, exact: true }).click();
  if (medication) {
    await pressButton(page, /^Linked medication/);
    await page.getByRole('radio', { name: medication }).click();
  }
  await pressButton(page, 'Save');
  await expect(getButton(page, 'Save')).toBeHidden();
}
