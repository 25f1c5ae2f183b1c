import { addLabValue, fillField } from '../support/labs';
import { test } from '../support/medications';
import { expect, getButton, openTab, pressButton } from '../support/phone';
import { openTranslatedReport } from '../support/reports';
import { captureScreen } from '../support/screenshots';

const LAB_VALUES = [
  { name: 'Ferritin', value: '11', unit: 'µg/l', range: '15-150' },
  { name: 'Hb', value: '13.4', unit: 'g/dl', range: '12-16' },
  { name: 'CRP', value: '<5', unit: 'mg/l', range: '<5' },
  { name: 'TSH', value: '<0.5', unit: 'mU/l', range: '0.27-4.2' },
  { name: 'Glucose', value: '88', unit: 'mg/dl', range: '70-100', date: '2026-01-12' },
];

test('captures lab values', async ({ home }) => {
  await openTab(home, 'Labs');
  await expect(getButton(home, 'Add a value')).toBeVisible();
  await captureScreen(home, 'labs-empty');
  for (const labValue of LAB_VALUES) await addLabValue(home, { date: '2026-09-03', ...labValue });
  await pressButton(home, /Glucose/);
  await expect(home.getByTestId('chart-point')).toHaveCount(1);
  await captureScreen(home, 'lab-history-single');
  await addLabValue(home, { value: '95', date: '2026-04-09' });
  await captureScreen(home, 'lab-history-pair');
  await addLabValue(home, { value: '92', date: '2026-08-18' });
  await addLabValue(home, { value: '130', date: '2026-12-21' });
  await captureScreen(home, 'lab-history');
  await pressButton(home, 'Back');
  await expect(getButton(home, /Ferritin/)).toBeVisible();
  await captureScreen(home, 'labs');
  await pressButton(home, 'Add a value');
  await fillField(home, 'What was measured', 'glu');
  await pressButton(home, 'Glucose · mg/dl');
  await fillField(home, 'Value', '101');
  await captureScreen(home, 'lab-form');
});

test('captures the review of extracted values', async ({ home }) => {
  await openTranslatedReport(home);
  await pressButton(home, /Extract lab values/);
  await expect(getButton(home, 'Edit Glucose')).toBeVisible();
  await expect(home.getByText(/credits? added/)).toBeHidden();
  await captureScreen(home, 'lab-review');
  await pressButton(home, 'Edit Glucose');
  await expect(getButton(home, 'Done')).toBeVisible();
  await captureScreen(home, 'lab-review-edit');
});
