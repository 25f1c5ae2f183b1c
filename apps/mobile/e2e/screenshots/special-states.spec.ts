// States that the catalogue cannot hold: they need a second phone, lock the app, or are not screens.
import { writeFile } from 'node:fs/promises';

import { createPdf, renderPdf } from '../support/documents';
import { createInvite, joinHousehold, test } from '../support/household';
import { expect, getButton, pressButton } from '../support/phone';
import {
  addPage,
  buyCredits,
  confirmTranslation,
  exportReportHtml,
  openTranslatedReport,
  selectLanguage,
} from '../support/reports';
import { captureScreen, getOutputPath } from '../support/screenshots';
import { answerUnlockPrompts, linkEmail, signInOnNewPhone } from '../support/settings';

async function captureHeading(page, heading, name) {
  await expect(page.getByRole('heading', { name: heading }).last()).toBeVisible();
  await captureScreen(page, `special/${name}`);
}

test("captures a member's household", async ({ home, relative }) => {
  await joinHousehold(relative, await createInvite(home, ['Medications', 'May add and edit']));
  await captureScreen(relative, 'special/household-member');
});

test('captures the lock', async ({ home }) => {
  answerUnlockPrompts(home, true);
  await pressButton(home, 'Settings');
  await home.getByRole('switch', { name: /App lock/ }).click();
  await expect(home.getByRole('switch', { name: /App lock/ })).toBeChecked();
  answerUnlockPrompts(home, false);
  await home.reload();
  await captureHeading(home, 'Klarblatt is locked', 'locked');
});

test('captures the move to a new phone', async ({ home, browser }) => {
  await openTranslatedReport(home);
  await pressButton(home, 'Back');
  const newPhone = await signInOnNewPhone(browser, await linkEmail(home));
  await captureHeading(newPhone, 'Whose reports', 'restore');
  await newPhone.getByRole('textbox', { name: 'Name of this person' }).fill('Anna');
  await pressButton(newPhone, 'Bring them back');
  await pressButton(newPhone, 'Settings');
  await pressButton(newPhone, /^Sign out other devices/);
  await pressButton(newPhone, 'Sign out');
  await expect(getButton(newPhone, /^Sign out other devices/)).toHaveCount(0);
  await home.goto('/');
  await captureHeading(home, 'This phone was signed out', 'signed-out');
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
    await home.getByTestId('report-row').click();
    const pdf = await renderPdf(home, await exportReportHtml(home));
    await writeFile(getOutputPath(`special/report-${code}.pdf`), pdf);
  });
}
