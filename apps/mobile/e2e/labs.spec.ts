import { createPdf } from './support/documents';
import { addLabValue, fillField } from './support/labs';
import { test } from './support/medications';
import { expect, getButton, openTab, pressButton } from './support/phone';
import { openTranslatedReport } from './support/reports';

const HBA1C = { name: 'HbA1c', value: '5,4', unit: '%', range: '4-6', date: '2025-03-01' };

test('continues a series offline with its unit and range, and selects a tapped point', async ({
  home,
}) => {
  await home.context().setOffline(true);
  await openTab(home, 'Labs');
  await addLabValue(home, HBA1C);
  await pressButton(home, /HbA1c/);
  await addLabValue(home, { value: '7.1', date: '2025-09-01' });
  await expect(home.getByTestId('selected-lab-value')).toContainText(/7\.1\s+%.*High/);

  await home.getByTestId('chart-plot').click({ position: { x: 20, y: 120 } });

  await expect(home.getByTestId('selected-lab-value')).toContainText(/1 MARCH 2025.*5,4.*Normal/);
});

test('shows a number back, and names the cause of a rejected one', async ({ home }) => {
  await openTab(home, 'Labs');
  await pressButton(home, 'Add a value');
  await fillField(home, 'Value', '20.000');
  await expect(home.getByText(/Read as \W20\W$/)).toBeVisible();

  await fillField(home, 'Value', '1,5,0');
  await pressButton(home, 'Save');

  await expect(home.getByText('This number has more than one comma or point.')).toBeVisible();
});

test('searches and filters the list', async ({ home }) => {
  await openTab(home, 'Labs');
  await addLabValue(home, { name: 'Hb', value: '10', unit: 'g/dl', range: '12-16' });
  await addLabValue(home, { name: 'Ferritin', value: '900' });
  await expect(getButton(home, /Ferritin/)).toContainText('No range');

  await home.getByRole('radio', { name: 'Outside the range 1' }).click();
  await expect(getButton(home, /Ferritin/)).toBeHidden();
  await home.getByRole('radio', { name: 'All 2' }).click();
  await fillField(home, 'Search', 'hamoglobin');

  await expect(getButton(home, /Haemoglobin/)).toContainText('Low');
  await expect(getButton(home, /Ferritin/)).toBeHidden();
});

test('edits a value, and returns to the tab after deleting it', async ({ home }) => {
  await openTab(home, 'Labs');
  await addLabValue(home, HBA1C);
  await pressButton(home, /HbA1c/);
  await pressButton(home, /Entered by you/);
  await fillField(home, 'Value', '<5');
  await pressButton(home, 'Save');
  await pressButton(home, /Entered by you <5 Not comparable/);
  await expect(home.getByRole('textbox', { name: 'Value', exact: true })).toHaveValue('<5');

  await pressButton(home, 'Delete');
  await pressButton(home.getByRole('dialog'), 'Delete');

  await expect(home.getByRole('heading', { name: 'Your lab values over time' })).toBeVisible();
});

test('saves the reviewed values of a report once, with a link back', async ({ home }) => {
  await openTranslatedReport(home);
  await pressButton(home, /Extract lab values/);
  await home.getByRole('checkbox', { name: /Creatinine/ }).click();
  await pressButton(home, 'Edit Glucose');
  await fillField(home, 'Value', '131');
  await pressButton(home, 'Done');
  await pressButton(home, 'Save 1 value');

  await pressButton(home, /Extract lab values/);
  await expect(home.getByRole('checkbox', { name: /Creatinine/ })).toBeVisible();
  await expect(home.getByRole('checkbox', { name: /Glucose/ })).toBeHidden();
  await pressButton(home, 'Save 1 value');
  await pressButton(home, 'Show');

  await expect(home.getByRole('radio', { name: 'All 2' })).toBeVisible();
  await pressButton(home, /Glucose/);
  await pressButton(home, /7 Jan 2027 From .* 131/);
  await pressButton(home, /Open the report/);
  await expect(home.getByTestId('report-summary')).toBeVisible();
});

test('takes only the current value from a table with a previous result', async ({ home }) => {
  const table = [
    ['Analyse', 'Vorwert', 'Ergebnis', 'Einheit', 'Referenzbereich'],
    ['Glukose', '88', '130', 'mg/dl', '70-100'],
    ['Kreatinin', '1,4', '0,9', 'mg/dl', '0,5-1,1'],
  ].map(
    (cells) =>
      cells.map((cell) => `<span style="float: left; width: 20%">${cell}</span>`).join('') + '<br>',
  );
  await openTranslatedReport(
    home,
    await createPdf(home, [
      ['Laborbefund der Praxis am Markt', 'Blutentnahme am 07.01.2027', ...table],
    ]),
  );

  await pressButton(home, /Extract lab values/);

  await expect(home.getByTestId('lab-review-row')).toContainText([
    /130 mg\/dl.*High/,
    /0,9 mg\/dl.*Normal/,
  ]);
  await expect(getButton(home, 'Save 2 values')).toBeVisible();
});
