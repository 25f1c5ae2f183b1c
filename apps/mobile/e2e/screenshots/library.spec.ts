import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import { createPdf, DAMAGED_PDF, renderPdf } from '../support/documents';
import { expect, getButton, pressButton, test } from '../support/phone';
import {
  addPage,
  buyCredits,
  confirmTranslation,
  exportReportHtml,
  getReportRow,
  moveToNewFolder,
  openImportedReport,
  openTranslatedReport,
  selectLanguage,
  submitFile,
  submitImportCode,
  writeNote,
} from '../support/reports';
import { captureScreen } from '../support/screenshots';

async function captureSheet(page, name) {
  await expect(page.getByRole('dialog')).toBeVisible();
  await captureScreen(page, name);
}

test('captures the library', async ({ home }) => {
  await submitImportCode(home, 'AAAA2222');
  await expect(home.getByRole('alert')).toBeVisible();
  await captureScreen(home, 'import');
  await pressButton(home, 'Close');
  await openTranslatedReport(home);
  await moveToNewFolder(home, 'Cardiology');
  await expect(home.getByText(/^Moved to/)).toBeHidden();
  await writeNote(home, 'Bring this letter to Dr. Aydin on Monday.');
  await captureScreen(home, 'report-note');
  await pressButton(home, 'Done');
  await getButton(home, 'Extract lab values').scrollIntoViewIfNeeded();
  await captureScreen(home, 'report-findings');
  await pressButton(home, 'Export or print');
  await captureSheet(home, 'report-export');
  await pressButton(home, 'Close');
  await pressButton(home, 'More actions');
  await captureSheet(home, 'report-menu');
  await pressButton(home, /^Move to folder/);
  await captureSheet(home, 'report-move');
  await pressButton(home, 'Close');
  await pressButton(home, 'Back');
  await openImportedReport(home);
  await pressButton(home, 'Back');
  await captureScreen(home, 'reports-library');
  await pressButton(home, 'Search');
  await home.getByRole('textbox').fill('aydin');
  await expect(getButton(home, /German →/)).toHaveCount(1);
  await captureScreen(home, 'reports-search');
  await pressButton(home, 'Close');
  await pressButton(home, 'Folders');
  await expect(getButton(home, /^Cardiology/)).toBeVisible();
  await captureScreen(home, 'folders');
});

test('captures the questions', async ({ home }) => {
  await openImportedReport(home);
  await pressButton(home, 'Questions for the doctor');
  await expect(getButton(home, /^Add: /).first()).toBeVisible();
  await captureScreen(home, 'questions-empty');
  for (const questionCount of [1, 2]) {
    await getButton(home, /^Add: /)
      .first()
      .click();
    await expect(home.getByRole('checkbox')).toHaveCount(questionCount);
  }
  await getButton(home, /Note the answer/)
    .first()
    .click();
  await home.getByRole('textbox', { name: /answer/ }).fill('We check it again in four weeks.');
  await captureScreen(home, 'question');
  await pressButton(home, 'Save');
  await expect(home.getByRole('checkbox', { checked: true })).toBeVisible();
  await captureScreen(home, 'questions');
});

test('captures a refused file', async ({ home }) => {
  await buyCredits(home, 1);
  await submitFile(home, [await createPdf(home), DAMAGED_PDF]);
  await expect(getButton(home, 'Change the pages')).toBeVisible();
  await expect(home.getByText(/credit added/)).toBeHidden();
  await captureScreen(home, 'reports-failed');
  await pressButton(home, 'Change the pages');
  await expect(getButton(home, 'Page 1')).toBeVisible();
  await captureScreen(home, 'change-pages');
});

for (const [code, languageName] of Object.entries({
  de: 'Deutsch',
  el: 'Ελληνικά',
  ar: 'العربية',
})) {
  test(`captures the PDF in ${code}`, async ({ home }) => {
    await buyCredits(home, 1);
    await pressButton(home, 'New translation');
    await addPage(home, 'File', await createPdf(home));
    await selectLanguage(home, 'Language of the explanation', languageName);
    await confirmTranslation(home);
    await (code === 'de' ? getButton(home, /· German$/) : getReportRow(home)).click();
    const pdf = await renderPdf(home, await exportReportHtml(home));
    await writeFile(path.join(__dirname, `../../screenshots/report-${code}.pdf`), pdf);
  });
}
