import { press, pressTestId, waitForText } from './catalogue/steps';
import { createPdf } from './support/documents';
import { getDoseGroup, test } from './support/medications';
import { expect } from './support/phone';
import { buyCredits, getReportRow, submitFile } from './support/reports';

const DISCHARGE_LETTER = [
  'Entlassungsbrief vom 08.01.2027',
  'Medikation bei Entlassung:',
  'Ramipril 5 mg 1-0-0',
  'Apixaban 5 mg 1-0-1',
  'Bisoprolol 2,5 mg 1-0-0',
  'Torasemid 10 mg 1-1-0',
  'Metformin 1000 mg 1-0-1',
  'Pantoprazol 40 mg 1-0-0',
  'Simvastatin 20 mg 0-0-0-1',
  'Methotrexat 15 mg 1-0-0',
  'Ibuprofen 400 mg bei Bedarf',
];

async function restartInLanguage(page, language) {
  await page.evaluate(
    (state) => localStorage.setItem('preferences', JSON.stringify({ state, version: 0 })),
    { language },
  );
  await page.goto('/');
}

test('one switch schedules only the daily lines of a letter, in Turkish', async ({ home }) => {
  const phone = { page: home, language: 'tr' };
  await buyCredits(home, 1);
  await submitFile(home, await createPdf(home, [DISCHARGE_LETTER]));
  await getReportRow(home).waitFor();
  await restartInLanguage(home, 'tr');
  await pressTestId('report-row')(phone);

  await press('reports:findings.addMedications')(phone);
  await press('medications:fields.reminder', 'switch')(phone);
  await press('medicationImport:import')(phone);

  await waitForText('medicationImport:imported')(phone);
  await press('medications:all')(phone);
  await press('medications:today', 'tab')(phone);
  await expect(getDoseGroup(home, '08:00')).toContainText(
    /Ramipril.*Apixaban.*Bisoprolol.*Torasemid.*Metformin.*Pantoprazol/,
  );
  await expect(getDoseGroup(home, '08:00')).not.toContainText(/Methotrexat|Ibuprofen/);
  await expect(getDoseGroup(home, '12:00')).toContainText('Torasemid');
  await expect(getDoseGroup(home, '18:00')).toContainText(/Apixaban.*Metformin/);
  await expect(getDoseGroup(home, '22:00')).toContainText('Simvastatin');
});
