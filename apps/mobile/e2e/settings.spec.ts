import { completeFirstLaunch, expect, getButton, pressButton, test } from './support/phone';
import { buyCredits, getReportRow, openTranslatedReport } from './support/reports';
import {
  answerUnlockPrompts,
  createEmailAddress,
  deleteAllData,
  exportData,
  importData,
  launchNewPhone,
  linkEmail,
  openReturningScreen,
  openSetting,
  requestCode,
  signInOnNewPhone,
  submitCode,
  verifyEmail,
} from './support/settings';

async function createAccountProbe(page, apiUrl) {
  const { refreshToken } = await page.evaluate(() =>
    JSON.parse(localStorage.getItem('secure.credentials')),
  );
  return async () =>
    (await page.request.post(`${apiUrl}/auth/refresh`, { data: { refreshToken } })).status();
}

function setVisibility(page, state) {
  return page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, state);
}

test('moves to a new phone by signing in and importing, with each report once', async ({
  home,
  browser,
}) => {
  await openTranslatedReport(home);
  await pressButton(home, 'Back');
  await buyCredits(home, 5);
  const email = await linkEmail(home);
  await pressButton(home, /^Export all data/);
  const file = await exportData(home);

  const newPhone = await signInOnNewPhone(browser, ` ${email.toUpperCase()} `);
  await newPhone.getByRole('textbox', { name: 'Name of this person' }).fill('Anna');
  await pressButton(newPhone, 'Bring them back');
  await expect(getReportRow(newPhone)).toBeVisible();
  await expect(getButton(newPhone, '5 credits')).toBeVisible();
  await openSetting(newPhone, 'Import an export file');
  await importData(newPhone, file);

  await expect(newPhone.getByText('Your data was imported.')).toBeVisible();
  await expect(getButton(newPhone, /German →/)).toHaveCount(1);
});

test('imports a protected file at first launch, only with its password', async ({
  home,
  browser,
}) => {
  await openSetting(home, /^Export all data/);
  const file = await exportData(home, 'Grünkohl 1951');
  const newPhone = await launchNewPhone(browser);
  await openReturningScreen(newPhone);
  await pressButton(newPhone, /^Import an export file/);

  await importData(newPhone, file, 'another password');
  await expect(newPhone.getByText(/The password is wrong/)).toBeVisible();
  await newPhone.getByLabel('Password', { exact: true }).fill('Grünkohl 1951');
  await pressButton(newPhone, 'Import');

  await expect(getButton(newPhone, 'Profile: Anna')).toBeVisible();
});

test('accepts the right code after a wrong one', async ({ home }) => {
  await openSetting(home, /^E-mail address/);
  const code = await requestCode(home, createEmailAddress());

  await submitCode(home, code === '000000' ? '111111' : '000000');
  await expect(home.getByText('This code is wrong or has expired.')).toBeVisible();
  await submitCode(home, `${code.slice(0, 3)} ${code.slice(3)}`);

  await expect(home.getByText('Your e-mail address is linked.')).toBeVisible();
});

test("asks before switching to an address's account, and moves the credits", async ({
  home,
  browser,
}) => {
  await buyCredits(home, 1);
  const email = await linkEmail(home);
  const otherPhone = await launchNewPhone(browser);
  await completeFirstLaunch(otherPhone, 'Mehmet');
  await buyCredits(otherPhone, 5);

  await openSetting(otherPhone, /^E-mail address/);
  await verifyEmail(otherPhone, email);
  await pressButton(otherPhone.getByRole('dialog'), 'Sign in');
  await pressButton(otherPhone, 'Continue');

  await expect(getButton(otherPhone, '6 credits')).toBeVisible();
});

test('lets a phone that was signed out sign in again', async ({ home, browser }) => {
  await buyCredits(home, 5);
  const email = await linkEmail(home);
  const otherPhone = await signInOnNewPhone(browser, email);
  await pressButton(otherPhone, 'Continue');
  await otherPhone.getByRole('textbox', { name: 'Name' }).fill('Anna');
  await pressButton(otherPhone, 'Get started');
  await openSetting(otherPhone, /^Sign out other devices/);
  await pressButton(otherPhone, 'Sign out');
  await expect(otherPhone.getByText('The other devices were signed out.')).toBeVisible();

  await home.goto('/');
  await pressButton(home, 'Sign in again');
  await verifyEmail(home, email);
  await pressButton(home, 'Continue');

  await expect(getButton(home, '5 credits')).toBeVisible();
});

test('deletes the account and returns to an empty first launch', async ({ home, apiUrl }) => {
  await openTranslatedReport(home);
  await pressButton(home, 'Back');
  const getRefreshStatus = await createAccountProbe(home, apiUrl);

  await openSetting(home, 'Delete all data');
  await deleteAllData(home);

  await expect(home.getByText('All your data was deleted.')).toBeVisible();
  expect(await getRefreshStatus()).toBe(401);
  await completeFirstLaunch(home, 'Mehmet');
  await expect(home.getByRole('heading', { name: 'No reports yet' })).toBeVisible();
});

test('erases the phone at once and the account when the server is reachable', async ({
  home,
  apiUrl,
}) => {
  await buyCredits(home, 1);
  const getRefreshStatus = await createAccountProbe(home, apiUrl);
  await home.route(`${apiUrl}/**`, (route) => route.abort());

  await openSetting(home, 'Delete all data');
  await deleteAllData(home);
  await expect(home.getByText(/This phone was erased/)).toBeVisible();
  await home.unroute(`${apiUrl}/**`);
  await home.reload();

  await expect.poll(getRefreshStatus).toBe(401);
});

test('covers an open sheet with the lock screen and keeps it', async ({ home }) => {
  answerUnlockPrompts(home, true);
  await pressButton(home, 'Settings');
  await home.getByRole('switch', { name: /App lock/ }).click();
  await expect(home.getByRole('switch', { name: /App lock/ })).toBeChecked();
  await pressButton(home, /^Appearance/);

  answerUnlockPrompts(home, false);
  await home.clock.setFixedTime('2027-01-10T09:00:00Z');
  await setVisibility(home, 'hidden');
  await home.clock.setFixedTime('2027-01-10T09:05:00Z');
  await setVisibility(home, 'visible');
  await expect(home.getByRole('heading', { name: 'Klarblatt is locked' })).toBeVisible();
  await expect(home.getByRole('dialog')).toHaveCount(0);
  answerUnlockPrompts(home, true);
  await pressButton(home, 'Unlock');

  await expect(home.getByRole('dialog', { name: 'Appearance' })).toBeVisible();
});
