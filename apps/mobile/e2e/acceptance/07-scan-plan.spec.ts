import { getDoseGroup, test } from '../support/medications';
import { expect, openTab } from '../support/phone';
import { confirmImport, scanPlan } from '../support/scanning';

test('imports 3 of the 4 entries of a plan with their times', async ({ meds }) => {
  await scanPlan(meds, 'Plan with 4 lines');
  await expect(meds.getByTestId('import-line')).toHaveCount(4);

  await meds.getByRole('checkbox', { name: /Ibuprofen/ }).click();
  await confirmImport(meds, 3);

  await expect(getDoseGroup(meds, '08:00')).toContainText(/Ramipril.*Metformin/);
  await expect(getDoseGroup(meds, '18:00')).toContainText('Metformin');
  await expect(getDoseGroup(meds, '22:00')).toContainText(/PZN 01234562.*½/);
  await openTab(meds, 'All medications');
  await expect(meds.getByRole('button', { name: /Every day/ })).toHaveCount(3);
  await expect(meds.getByText('Ibuprofen')).toBeHidden();
});
