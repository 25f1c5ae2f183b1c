import { addLabValue } from '../support/labs';
import { expect, getButton, openTab, pressButton, test } from '../support/phone';

test('charts two glucose values and flags the latest as high with text', async ({ home }) => {
  await openTab(home, 'Labs');
  await addLabValue(home, { name: 'Glucose', value: '95', unit: 'mg/dl', range: '70-100' });
  await addLabValue(home, { name: 'glucose', value: '130' });

  await expect(getButton(home, /Glucose/)).toContainText(/130.*High/);
  await pressButton(home, /Glucose/);

  await expect(home.getByTestId('chart-point')).toHaveCount(2);
  await expect(home.getByRole('img', { name: /Values: 2\. Outside the range: 1/ })).toBeVisible();
  await expect(home.getByTestId('selected-lab-value')).toContainText(/130.*High.*Above the range/);
});
