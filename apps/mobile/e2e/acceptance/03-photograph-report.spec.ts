import { createPhoto, LETTER_PAGES } from '../support/documents';
import { expect, getButton, openTab, pressButton, test } from '../support/phone';
import {
  addPage,
  buyCredits,
  confirmTranslation,
  getReportRow,
  selectLanguage,
} from '../support/reports';

test('explains two photographed German pages in Turkish for 1 credit', async ({ home }) => {
  test.slow();
  await buyCredits(home, 1);
  await pressButton(home, 'New translation');
  for (const [pageIndex, lines] of LETTER_PAGES.entries()) {
    await addPage(home, 'Camera', await createPhoto(home, lines));
    await expect(getButton(home, `Page ${pageIndex + 1}`)).toBeVisible();
  }
  await selectLanguage(home, 'Language of the report', 'German');
  await selectLanguage(home, 'Language of the explanation', 'Türkçe');

  await confirmTranslation(home);

  await expect(home.getByTestId('job-card')).toContainText(/Queued|Processing/);
  await expect(getButton(home, '0 credits')).toBeVisible();
  await getReportRow(home).click({ timeout: 180_000 });
  await expect(home.getByTestId('report-summary')).toContainText(/[ğış]/);
  await openTab(home, 'Terms');
  await expect(getButton(home, /Vorhofflimmern/)).toContainText(/atriyal fibrilasyon/i);
  await expect(getButton(home, /Ramipril/).first()).toBeVisible();
});
