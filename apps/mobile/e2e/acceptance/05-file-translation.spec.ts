import { expect, getButton, test } from '../support/phone';
import { getReportRow, moveToNewFolder, openTranslatedReport, writeNote } from '../support/reports';

test('keeps the folder and the note of a report after a restart', async ({ home }) => {
  await openTranslatedReport(home);
  await moveToNewFolder(home, 'Cardiology');
  await writeNote(home, 'Bring this letter on Monday');

  await home.goto('/');

  await home.getByRole('radio', { name: 'Cardiology 1' }).click();
  await getReportRow(home).click();
  await expect(getButton(home, /Bring this letter on Monday/)).toBeVisible();
});
