import { addMedication, openMedication } from './medications';
import {
  test as phoneTest,
  completeFirstLaunch,
  expect,
  launchApp,
  openTab,
  pressButton,
} from './phone';

const START_TIME = new Date('2027-01-11T07:10:00+01:00');

/** `relative` is a second phone with the profile Emre. Both start on 11 January 2027 at 07:10. */
export const test = phoneTest.extend({
  page: async ({ page }, use) => {
    await page.clock.install({ time: START_TIME });
    await use(page);
  },
  relative: async ({ browser }, use) => {
    const context = await browser.newContext();
    const page = await context.newPage();
    await page.clock.install({ time: START_TIME });
    await launchApp(page);
    await completeFirstLaunch(page, 'Emre');
    await use(page);
    await context.close();
  },
});

/** `switchNames` are the permissions to turn on. Returns the invite code. */
export async function createInvite(page, switchNames) {
  await openTab(page, 'Household');
  await pressButton(page, 'Invite someone');
  await page.getByRole('textbox', { name: 'Name of the household' }).fill('Yılmaz');
  await page.getByRole('textbox', { name: 'Your name' }).fill('Anna');
  for (const name of switchNames) await page.getByRole('switch', { name }).click();
  await pressButton(page, 'Create invite code');
  const inviteCode = await page.getByTestId('invite-code').innerText();
  await pressButton(page, 'Done');
  return inviteCode;
}

export async function joinHousehold(page, inviteCode) {
  await openTab(page, 'Household');
  await pressButton(page, 'I have an invite code');
  await page.getByRole('textbox', { name: 'Invite code' }).fill(inviteCode.toLowerCase());
  await page.getByRole('textbox', { name: 'Your name' }).fill('Emre');
  await pressButton(page, 'Join household');
  await expect(page.getByText('What you can see')).toBeVisible();
}

export function waitForItemUpload(page) {
  return page.waitForResponse(
    (response) =>
      response.request().method() === 'PUT' && response.url().includes('/items/') && response.ok(),
  );
}

export async function turnOnSharing(page, { isFirst = true } = {}) {
  await page.getByRole('switch', { name: /Share with household/ }).click();
  if (isFirst) await pressButton(page, 'I agree');
  await pressButton(page, 'Share');
}

/** Adds Ramipril at 08:00 and shares it as the phone's first shared item. */
export async function shareMedication(page) {
  await openTab(page, 'Meds');
  await addMedication(page);
  await openMedication(page, 'Ramipril');
  await Promise.all([waitForItemUpload(page), turnOnSharing(page)]);
  await pressButton(page, 'Back');
}

/** Restarts the app, so that it loads the household, and selects Anna's shared profile. */
export async function openSharedProfile(page) {
  await page.goto('/');
  await pressButton(page, 'Profile: Emre');
  await page.getByRole('radio', { name: /Shared by Anna/ }).click();
}
