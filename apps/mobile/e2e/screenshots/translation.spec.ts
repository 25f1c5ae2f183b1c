import { createPdf, createPhoto, LETTER_PAGES } from '../support/documents';
import {
  completeFirstLaunch,
  expect,
  getButton,
  launchApp,
  openTab,
  pressButton,
  test,
} from '../support/phone';
import { addPage, buyCredits, getReportRow, submitFile } from '../support/reports';
import { captureScreen } from '../support/screenshots';

test('captures first launch', async ({ page }) => {
  await launchApp(page);
  await expect(getButton(page, 'Continue')).toBeVisible();
  await captureScreen(page, 'welcome');
  await completeFirstLaunch(page);
  await page.context().setOffline(true);
  await expect(page.getByText(/You are offline/)).toBeVisible();
  await captureScreen(page, 'reports-empty-offline');
});

test('captures a new translation', async ({ home }) => {
  await pressButton(home, '0 credits');
  await expect(getButton(home, /^Buy 5/)).toBeVisible();
  await captureScreen(home, 'credits');
  await pressButton(home, 'Close');
  await buyCredits(home, 5);
  await expect(home.getByText(/credits added/)).toBeHidden();
  await pressButton(home, 'New translation');
  await captureScreen(home, 'new-translation-empty');
  await addPage(home, 'Photos', [
    await createPhoto(home, LETTER_PAGES[0]),
    await createPhoto(home, LETTER_PAGES[1]),
  ]);
  await expect(getButton(home, 'Page 2')).toBeVisible();
  await captureScreen(home, 'new-translation');
  await pressButton(home, 'Translate for 1 credit');
  await expect(getButton(home, 'I agree')).toBeVisible();
  await captureScreen(home, 'consent');
});

test('captures a report', async ({ home }) => {
  await buyCredits(home, 5);
  const letter = await createPdf(home);
  await submitFile(home, letter);
  await expect(getReportRow(home)).toBeVisible();
  await expect(home.getByText(/credits added/)).toBeHidden();
  await home.route('**/files', () => undefined);
  await submitFile(home, letter, { isFirst: false });
  await expect(home.getByTestId('job-card')).toBeVisible();
  await captureScreen(home, 'reports');
  await getReportRow(home).click();
  await expect(home.getByTestId('report-summary')).toBeVisible();
  await captureScreen(home, 'report');
  await home.getByRole('link').first().click();
  await expect(home.getByRole('dialog')).toBeVisible();
  await captureScreen(home, 'report-term');
  await pressButton(home, 'Close');
  for (const tab of ['Terms', 'Codes', 'Original']) {
    await openTab(home, tab);
    await captureScreen(home, `report-${tab.toLowerCase()}`);
  }
});
