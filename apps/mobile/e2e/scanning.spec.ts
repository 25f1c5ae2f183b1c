import { getDoseGroup, test } from './support/medications';
import { expect, getButton, openTab, pressButton } from './support/phone';
import { openTranslatedReport } from './support/reports';
import {
  confirmImport,
  denyCamera,
  enterLabel,
  getImportLine,
  openPackageScanner,
  scanPlan,
} from './support/scanning';

function getField(page, name) {
  return page.getByRole('textbox', { name });
}

test('says that another code is not a plan', async ({ meds }) => {
  await scanPlan(meds, 'Not a plan');

  await expect(meds.getByText('This is not a medication plan')).toBeVisible();
});

test('imports a plan offline, with an entered name and a changed clock time', async ({ meds }) => {
  await meds.context().setOffline(true);
  await scanPlan(meds, 'Plan with 4 lines');

  await enterLabel(meds, 'Zopiclon', '7,5 mg');
  await pressButton(meds, /^Reminder times/);
  await pressButton(meds, /^Night/);
  await meds.getByLabel('Night', { exact: true }).fill('21:30');
  await pressButton(meds, 'Done');
  await confirmImport(meds, 4);

  await expect(getDoseGroup(meds, '21:30')).toContainText('Zopiclon');
});

test('updates the medications from a newer plan of two pages', async ({ meds }) => {
  await scanPlan(meds, 'Plan with 4 lines');
  await confirmImport(meds, 4);
  await scanPlan(meds, 'Page 2 of 2');
  await expect(meds.getByText('Now scan page 1.')).toBeVisible();
  await pressButton(meds, 'Page 1 of 2');

  await expect(getImportLine(meds, 'Metformin')).toContainText('Changed');
  await pressButton(meds, 'Import 5 medications');
  await expect(meds.getByText(/Please choose “Replace it”/)).toBeVisible();
  await meds.getByRole('radio', { name: 'Replace it' }).click();
  await meds.getByRole('checkbox', { name: /Stop PZN 01234562/ }).click();
  await confirmImport(meds, 5);

  await expect(getDoseGroup(meds, '08:00')).toContainText(/Ramipril.*10 mg/);
  await expect(getDoseGroup(meds, '08:00')).not.toContainText('5 mg');
  await expect(getDoseGroup(meds, '22:00')).toBeHidden();
});

test('fills the form from a package code', async ({ meds }) => {
  await openPackageScanner(meds);
  await pressButton(meds, 'Ramipril, DataMatrix');

  await expect(getField(meds, 'Name')).toHaveValue('Ramipril');
  await expect(getField(meds, 'Strength')).toHaveValue('5 mg');
});

test('fills the form from the text of a package', async ({ meds }) => {
  await openPackageScanner(meds);
  await getField(meds, 'Camera input').fill('Coraspin\n100 mg\n30 Tablet');
  await pressButton(meds, 'Read the text on the package');
  await pressButton(meds, 'Continue');

  await expect(getField(meds, 'Name')).toHaveValue('Coraspin');
});

test('accepts a typed PZN without the camera, after it rejects a wrong one', async ({ meds }) => {
  await denyCamera(meds);
  await openPackageScanner(meds);
  await expect(getButton(meds, "Open the phone's settings")).toBeVisible();
  await pressButton(meds, 'Type the PZN');

  await getField(meds, 'PZN').fill('05499078');
  await pressButton(meds, 'Continue');
  await expect(meds.getByText(/not a valid PZN/)).toBeVisible();
  await getField(meds, 'PZN').fill('05499079');
  await pressButton(meds, 'Continue');

  await expect(getField(meds, 'Name')).toHaveValue('Ibuprofen');
});

test("schedules only the report's medication whose frequency the user chose", async ({ home }) => {
  await openTranslatedReport(home);
  await pressButton(home, 'Add to my medications');
  await expect(getImportLine(home, 'Apixaban')).toContainText('Apixaban 5 mg 1-0-1');

  await getImportLine(home, 'Ramipril').getByRole('radio', { name: 'Every day' }).click();
  await confirmImport(home, 2);
  await pressButton(home, 'Back');
  await openTab(home, 'Meds');

  await expect(getDoseGroup(home, '08:00')).toContainText('Ramipril');
  await expect(getDoseGroup(home, '08:00')).not.toContainText('Apixaban');
});

test('warns that a strength from the PZN table can differ', async ({ meds }) => {
  await openPackageScanner(meds);
  await pressButton(meds, 'Ramipril, DataMatrix');

  await expect(meds.getByText(/come from a product list/)).toBeVisible();
});
