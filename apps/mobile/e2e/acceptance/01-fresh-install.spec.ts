import { completeFirstLaunch, expect, getButton, launchApp, test } from '../support/phone';

test('reaches Home with an empty Reports list and no sign-up', async ({ page }) => {
  await launchApp(page);

  await completeFirstLaunch(page, 'Anna');

  await expect(page.getByRole('heading', { name: 'No reports yet' })).toBeVisible();
  await expect(page.getByRole('tab')).toHaveText([
    /Reports/,
    /Meds/,
    /Calendar/,
    /Labs/,
    /Household/,
  ]);
});

test('does not continue before the disclaimer is acknowledged', async ({ page }) => {
  await launchApp(page);

  await expect(page.getByRole('checkbox', { name: /only explains/ })).not.toBeChecked();
  await expect(getButton(page, 'Continue')).toBeDisabled();
});

test('works while the server is down and creates the account later', async ({ page, apiUrl }) => {
  await page.route(`${apiUrl}/**`, (route) => route.abort());
  await launchApp(page);
  await completeFirstLaunch(page);

  const accountResponse = page.waitForResponse(`${apiUrl}/auth/anonymous`);
  await page.unroute(`${apiUrl}/**`);

  expect((await accountResponse).ok()).toBe(true);
});
