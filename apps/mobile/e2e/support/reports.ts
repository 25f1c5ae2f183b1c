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

export async function createImportCode(page) {
  const response = await page.request.post(`${API_URL}/test/import-code`);
  return (await response.json()).importCode;
}

export async function submitImportCode(page, importCode) {
  await pressButton(page, /^(I have an import code|Import a translation)$/);
  await page.getByRole('textbox', { name: 'Import code' }).fill(importCode);
  await pressButton(page, 'Import');
}

/** From Home: imports the server's sample report, which then is open. Costs no credit. */
export async function openImportedReport(page) {
  await submitImportCode(page, await createImportCode(page));
  await expect(page.getByTestId('report-summary')).toBeVisible();
}

/** `name` matches the start of an entry in the open report's menu. */
export async function selectReportAction(page, name) {
  await pressButton(page, 'More actions');
  await pressButton(page.getByRole('dialog'), new RegExp(`^${name}`));
}

export async function saveName(page, name) {
  await page.getByRole('textbox', { name: 'Name' }).fill(name);
  await pressButton(page, 'Save');
  await expect(page.getByRole('dialog')).toBeHidden();
}

export async function moveToNewFolder(page, folderName) {
  await selectReportAction(page, 'Move to folder');
  await pressButton(page, 'New folder');
  await saveName(page, folderName);
}

export async function writeNote(page, note) {
  await selectReportAction(page, 'Add a note');
  await page.getByRole('textbox', { name: 'Your note' }).fill(note);
  await expect(page.getByText('Saved', { exact: true })).toBeVisible();
}

/** Exports the open report, and returns the HTML that the share sheet received. */
export async function exportReportHtml(page) {
  await pressButton(page, 'Export or print');
  await pressButton(page, 'Export PDF');
  return page
    .getByRole('dialog', { name: /^Share sheet: .+\.pdf$/ })
    .locator('iframe')
    .getAttribute('srcdoc');
}

/** Returns the balance and the statuses of the jobs that the server holds for this phone. */
export async function getServerState(page, authorization) {
  const getJson = async (path) =>
    (await page.request.get(`${API_URL}${path}`, { headers: { authorization } })).json();
  const { translations } = await getJson('/translations');
  const { credits } = await getJson('/account');
  return { credits, statuses: translations.map(({ status }) => status) };
}
