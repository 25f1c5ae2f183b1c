import { createPdf } from './documents';
import { expect, getButton, pressButton } from './phone';
import { API_URL } from './ports';

export async function buyCredits(page, creditCount) {
  await pressButton(page, /^\d+ credits?$/);
  await page.getByRole('radio', { name: new RegExp(`^${creditCount} translation`) }).click();
  await pressButton(page, new RegExp(`^Buy ${creditCount} for`));
  await expect(page.getByText(/credits? added/)).toBeVisible();
  await pressButton(page, 'Close');
}

/** `source` is the label of a button: Camera, Photos or File. */
export async function addPage(page, source, file) {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, source);
  await (await fileChooser).setFiles(file);
}

export async function selectLanguage(page, rowName, languageName) {
  await pressButton(page, new RegExp(rowName));
  await page.getByRole('radio', { name: languageName }).click();
}

export async function confirmTranslation(page, { isFirst = true } = {}) {
  await pressButton(page, 'Translate for 1 credit');
  if (isFirst) await pressButton(page, 'I agree');
}

export async function submitFile(page, file, options) {
  await pressButton(page, 'New translation');
  await addPage(page, 'File', file);
  await confirmTranslation(page, options);
}

export function getReportRow(page) {
  return getButton(page, /German →/).first();
}

/** From Home: buys a credit, translates `file` or the sample letter, and opens the result. */
export async function openTranslatedReport(page, file) {
  await buyCredits(page, 1);
  await submitFile(page, file ?? (await createPdf(page)));
  await getReportRow(page).click();
  await expect(page.getByTestId('report-summary')).toBeVisible();
}
