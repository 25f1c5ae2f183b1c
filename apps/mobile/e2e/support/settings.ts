import { randomUUID } from 'node:crypto';

import { expect, launchApp, pressButton } from './phone';
import { API_URL } from './ports';

export function createEmailAddress() {
  return `anna.${randomUUID().slice(0, 8)}@example.com`;
}

export async function openSetting(page, name) {
  await pressButton(page, 'Settings');
  await pressButton(page, name);
}

export async function requestCode(page, email) {
  await page.getByRole('textbox', { name: 'E-mail address' }).fill(email);
  await pressButton(page, 'Send me a code');
  await expect(page.getByRole('heading', { name: 'Check your e-mail' })).toBeVisible();
  const response = await page.request.get(`${API_URL}/test/last-mail`, {
    params: { to: email.trim().toLowerCase() },
  });
  return (await response.json()).text.match(/\d{6}/)[0];
}

export async function submitCode(page, code) {
  await page.getByRole('textbox', { name: '6-digit code' }).fill(code);
}

export async function verifyEmail(page, email) {
  await submitCode(page, await requestCode(page, email));
}

/** From Home to Settings. Returns the linked address. */
export async function linkEmail(page) {
  const email = createEmailAddress();
  await openSetting(page, /^E-mail address/);
  await verifyEmail(page, email);
  await expect(page.getByText('Your e-mail address is linked.')).toBeVisible();
  return email;
}

export async function launchNewPhone(browser) {
  const page = await (await browser.newContext()).newPage();
  await launchApp(page);
  return page;
}

/** From the welcome screen to the choice between signing in and importing. */
export async function openReturningScreen(page) {
  await page.getByRole('checkbox', { name: /only explains/ }).click();
  await pressButton(page, 'I already use Klarblatt');
}

export async function signInOnNewPhone(browser, email) {
  const page = await launchNewPhone(browser);
  await openReturningScreen(page);
  await pressButton(page, /^Sign in/);
  await verifyEmail(page, email);
  await expect(page.getByText('You are signed in.')).toBeVisible();
  return page;
}

/** On the export screen. Returns the file's path. */
export async function exportData(page, password) {
  if (password) {
    await page.getByLabel('Password', { exact: true }).fill(password);
    await page.getByLabel('Repeat the password').fill(password);
  } else {
    await page.getByRole('switch', { name: /Protect with a password/ }).click();
  }
  const pendingDownload = page.waitForEvent('download');
  await pressButton(page, 'Create the file');
  const download = await pendingDownload;
  await download.saveAs(`${await download.path()}-${download.suggestedFilename()}`);
  return `${await download.path()}-${download.suggestedFilename()}`;
}

/** On the import screen. */
export async function importData(page, file, password) {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Choose the file');
  await (await fileChooser).setFiles(file);
  if (password) await page.getByLabel('Password', { exact: true }).fill(password);
  await pressButton(page, 'Import');
}

/** On the delete screen. */
export async function deleteAllData(page) {
  await pressButton(page, 'Delete all data');
  await pressButton(page, 'Yes, delete everything');
}

/** Answers the preview's stand-in for the biometric prompt, until it is called again. */
export function answerUnlockPrompts(page, isAccepted) {
  page.removeAllListeners('dialog');
  page.on('dialog', (dialog) => (isAccepted ? dialog.accept() : dialog.dismiss()));
}
