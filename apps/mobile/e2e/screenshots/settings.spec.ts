import { expect, getButton, pressButton, test } from '../support/phone';
import { buyCredits, openTranslatedReport } from '../support/reports';
import { captureScreen } from '../support/screenshots';
import {
  answerUnlockPrompts,
  createEmailAddress,
  exportData,
  importData,
  launchNewPhone,
  openReturningScreen,
  requestCode,
  submitCode,
  verifyEmail,
} from '../support/settings';

async function captureHeading(page, heading, name) {
  await expect(page.getByRole('heading', { name: heading }).last()).toBeVisible();
  await captureScreen(page, name);
}

test('captures settings and their screens', async ({ home }) => {
  await buyCredits(home, 5);
  await pressButton(home, 'Settings');
  for (const [rowName, heading, name] of [
    ['Privacy notice', 'Your rights', 'settings-privacy'],
    ['Data sources and licences', 'Fonts and software', 'settings-sources'],
    ['Delete all data', 'This is what you lose', 'settings-delete'],
    ['Import an export file', 'Bring your data along', 'settings-import'],
  ]) {
    await pressButton(home, rowName);
    await captureHeading(home, heading, name);
    await pressButton(home, 'Back');
  }
  await captureHeading(home, 'Settings', 'settings');
  await pressButton(home, /^Export all data/);
  await captureHeading(home, 'Everything in one file', 'settings-export');
  const file = await exportData(home, 'long password');
  await captureHeading(home, 'The file was created', 'settings-export-done');
  await pressButton(home, 'Back');
  await pressButton(home, 'Import an export file');
  await importData(home, file, 'another password');
  await expect(home.getByText(/The password is wrong/)).toBeVisible();
  await captureScreen(home, 'settings-import-refused');
});

test('captures settings on a small phone in dark mode, and the lock', async ({ home }) => {
  await home.setViewportSize({ width: 320, height: 568 });
  await home.emulateMedia({ colorScheme: 'dark' });
  answerUnlockPrompts(home, true);
  await pressButton(home, 'Settings');
  await home.getByRole('switch', { name: /App lock/ }).click();
  await expect(home.getByRole('switch', { name: /App lock/ })).toBeChecked();
  await captureScreen(home, 'settings-small-dark');
  answerUnlockPrompts(home, false);
  await home.reload();
  await captureHeading(home, 'Klarblatt is locked', 'settings-locked');
});

test('captures the move to a new phone', async ({ home, browser }) => {
  const email = createEmailAddress();
  await openTranslatedReport(home);
  await pressButton(home, 'Back');
  await pressButton(home, 'Settings');
  await pressButton(home, /^E-mail address/);
  await captureHeading(home, 'Keep your account', 'settings-email');
  const code = await requestCode(home, email);
  await captureScreen(home, 'settings-email-code');
  await submitCode(home, code);
  await pressButton(home, 'Withdraw consent');
  await captureHeading(home, 'Withdraw consent', 'settings-withdraw');

  const newPhone = await launchNewPhone(browser);
  await captureHeading(newPhone, 'Understand what', 'settings-welcome');
  await openReturningScreen(newPhone);
  await captureHeading(newPhone, 'Welcome back', 'settings-returning');
  await pressButton(newPhone, /^Sign in/);
  await verifyEmail(newPhone, email);
  await captureHeading(newPhone, 'Whose reports', 'settings-restore');
  await newPhone.getByRole('textbox', { name: 'Name of this person' }).fill('Anna');
  await pressButton(newPhone, 'Bring them back');
  await pressButton(newPhone, 'Settings');
  await pressButton(newPhone, /^Sign out other devices/);
  await pressButton(newPhone, 'Sign out');
  await expect(getButton(newPhone, /^Sign out other devices/)).toHaveCount(0);
  await home.goto('/');
  await captureHeading(home, 'This phone was signed out', 'settings-signed-out');
});
