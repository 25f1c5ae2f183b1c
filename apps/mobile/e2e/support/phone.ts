import { test as baseTest, expect } from '@playwright/test';

import { API_URL } from './ports';

export { expect };

/** Opens the app in `page`. One browser context is one phone. */
export async function launchApp(page, apiUrl = API_URL) {
  await page.addInitScript((url) => localStorage.setItem('dev.apiUrl', url), apiUrl);
  await page.goto('/');
}

/** A string `name` must match the whole accessible name. */
export function getButton(scope, name) {
  return scope.getByRole('button', { name, exact: true });
}

export function pressButton(scope, name) {
  return getButton(scope, name).click();
}

export function openTab(page, name) {
  return page.getByRole('tab', { name }).click();
}

export async function completeFirstLaunch(page, profileName = 'Anna') {
  await page.getByRole('checkbox', { name: /only explains/ }).click();
  await pressButton(page, 'Continue');
  await page.getByRole('textbox', { name: 'Name' }).fill(profileName);
  await pressButton(page, 'Get started');
  await expect(getButton(page, `Profile: ${profileName}`)).toBeVisible();
}

/** `home` is a new phone after first launch, with the profile Anna. */
export const test = baseTest.extend({
  apiUrl: [API_URL, { option: true }],
  home: async ({ page, apiUrl }, use) => {
    const pageErrors = [];
    page.on('pageerror', (error) => pageErrors.push(error.message));
    await launchApp(page, apiUrl);
    await completeFirstLaunch(page);
    await use(page);
    expect(pageErrors).toEqual([]);
  },
});
