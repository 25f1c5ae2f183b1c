import { expect, getButton, pressButton, test } from './support/phone';
import {
  createImportCode,
  getReportRow,
  moveToNewFolder,
  openImportedReport,
  saveName,
  selectReportAction,
  submitImportCode,
} from './support/reports';

test('imports a code typed in lower case with a hyphen', async ({ home }) => {
  const importCode = (await createImportCode(home)).toLowerCase();

  await submitImportCode(home, `${importCode.slice(0, 4)}-${importCode.slice(4)} `);

  await expect(home.getByTestId('report-summary')).toBeVisible();
});

test('reports an unknown import code', async ({ home }) => {
  await submitImportCode(home, 'AAAA2222');

  await expect(home.getByRole('alert')).toContainText('Code not found');
});

test('imports again after a lost response', async ({ home }) => {
  await home.route('**/import/*', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await submitImportCode(home, await createImportCode(home));
  await expect(home.getByRole('alert')).toContainText('cannot be reached');

  await pressButton(home, 'Import');

  await expect(home.getByTestId('report-summary')).toBeVisible();
});

test('finds a report by its new title', async ({ home }) => {
  await openImportedReport(home);
  await selectReportAction(home, 'Rename');
  await saveName(home, 'Dr. Müller');
  await pressButton(home, 'Back');
  await pressButton(home, 'Search');

  await home.getByRole('textbox').pressSequentially('mullerx');
  await expect(home.getByRole('heading', { name: 'Nothing found' })).toBeVisible();
  await home.keyboard.press('Backspace');

  await expect(getButton(home, /Dr\. Müller/)).toBeVisible();
});

test('saves a note when the user leaves at once', async ({ home }) => {
  await openImportedReport(home);
  await selectReportAction(home, 'Add a note');

  await home.getByRole('textbox', { name: 'Your note' }).fill('Call on Friday');
  await pressButton(home, 'Back');

  await expect(getButton(home, /Call on Friday/)).toBeVisible();
});

test('shows all reports after the selected folder is deleted', async ({ home }) => {
  await openImportedReport(home);
  await moveToNewFolder(home, 'Knee');
  await pressButton(home, 'Back');
  await home.getByRole('radio', { name: 'Knee 1' }).click();
  await pressButton(home, 'Folders');
  await pressButton(home, /^Knee/);
  await pressButton(home, 'Delete');
  await pressButton(home.getByRole('dialog', { name: 'Delete this folder?' }), 'Delete');
  await expect(home.getByRole('heading', { name: 'No folders yet' })).toBeVisible();

  await pressButton(home, 'Back');

  await expect(getReportRow(home)).toBeVisible();
});

test('moves a report to another profile', async ({ home }) => {
  await pressButton(home, 'Profile: Anna');
  await pressButton(home.getByRole('dialog'), /^Add/);
  await home.getByRole('textbox', { name: 'Name' }).fill('Ben');
  await pressButton(home, 'Save');
  await expect(getButton(home, 'Profile: Ben')).toBeVisible();
  await openImportedReport(home);

  await selectReportAction(home, 'Move to another profile');
  await home.getByRole('radio', { name: 'Anna' }).click();

  await pressButton(home, 'Back');
  await pressButton(home, 'Profile: Ben');
  await home.getByRole('radio', { name: 'Anna' }).click();
  await expect(getButton(home, 'Profile: Anna')).toBeVisible();
  await expect(getReportRow(home)).toBeVisible();
});
