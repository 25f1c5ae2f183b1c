import {
  addMedication,
  advanceClock,
  getDoseGroup,
  getNotification,
  openMedication,
  test,
  waitForPendingNotifications,
} from './support/medications';
import { expect, getButton, openTab, pressButton } from './support/phone';

async function deliverMorningReminder(page) {
  await addMedication(page);
  await waitForPendingNotifications(page, 14);
  await advanceClock(page, '2027-01-11T08:00');
  await expect(getNotification(page)).toBeVisible();
}

test('Snooze repeats the reminder after 15 minutes, also after a restart', async ({ meds }) => {
  await deliverMorningReminder(meds);

  await pressButton(getNotification(meds), 'Snooze 15 min');
  await expect(getNotification(meds)).toBeHidden();
  await meds.reload();
  await expect(getDoseGroup(meds, '08:00')).toBeVisible();
  await waitForPendingNotifications(meds, 15);
  await advanceClock(meds, '2027-01-11T08:17');

  await expect(getNotification(meds)).toContainText('Anna · 08:00');
});

test('Taken opens the profile that the notification names, with undo', async ({ meds }) => {
  await addMedication(meds);
  await waitForPendingNotifications(meds, 14);
  await pressButton(meds, 'Profile: Anna');
  await pressButton(meds, /^Add/);
  await meds.getByRole('textbox', { name: 'Name' }).fill('Mehmet');
  await pressButton(meds, 'Save');
  await expect(getButton(meds, 'Profile: Mehmet')).toBeVisible();
  await advanceClock(meds, '2027-01-11T08:00');

  await pressButton(getNotification(meds), 'Taken');

  await expect(getButton(meds, 'Profile: Anna')).toBeVisible();
  await expect(meds.getByRole('tab', { name: 'Today · 1 of 1' })).toBeVisible();
  await pressButton(meds, 'Undo');
  await expect(meds.getByRole('tab', { name: 'Today · 0 of 1' })).toBeVisible();
});

test('Taken logs nothing after a schedule change, and opens the doses', async ({ meds }) => {
  await deliverMorningReminder(meds);
  await openMedication(meds, 'Ramipril');
  await pressButton(meds, 'Edit');
  await meds.getByRole('textbox', { name: 'Strength' }).fill('10 mg');
  await pressButton(meds, 'Save');
  await expect(meds.getByRole('heading', { name: /Ramipril.*10 mg/ })).toBeVisible();

  await pressButton(getNotification(meds), 'Taken');

  await expect(meds.getByText(/nothing was logged/)).toBeVisible();
  await expect(getDoseGroup(meds, '08:00')).toContainText(/Due now.*10 mg/);
});

// Chromium allows one time zone override, so this test replaces the configured one with its own.
const travelTest = test.extend({
  timezoneId: async ({ browserName: _browserName }, use) => use(undefined),
});

travelTest('a dose taken in Berlin stays taken in Istanbul', async ({ meds }) => {
  const session = await meds.context().newCDPSession(meds);
  async function restartInTimeZone(timezoneId) {
    await session.send('Emulation.setTimezoneOverride', { timezoneId });
    await meds.reload();
  }
  await restartInTimeZone('Europe/Berlin');
  await deliverMorningReminder(meds);
  await pressButton(getNotification(meds), 'Taken');
  await expect(meds.getByRole('tab', { name: 'Today · 1 of 1' })).toBeVisible();

  await restartInTimeZone('Europe/Istanbul');

  await expect(meds.getByRole('tab', { name: 'Today · 1 of 1' })).toBeVisible();
  await expect(async () => {
    const [nextFireTime] = await waitForPendingNotifications(meds, 14);
    expect(nextFireTime).toBe('2027-01-12T05:00:00.000Z');
  }).toPass();
});

test('a banner explains that notifications are denied', async ({ meds }) => {
  await meds.evaluate(() => localStorage.setItem('dev.notificationPermission', 'denied'));
  await meds.reload();

  await addMedication(meds);

  await expect(meds.getByText(/does not allow notifications/)).toBeVisible();
  await pressButton(meds, 'Turn on reminders');
  await expect(getButton(meds, "Open the phone's settings")).toBeVisible();
});

test('the test reminder arrives', async ({ meds }) => {
  await addMedication(meds);
  await openTab(meds, 'All medications');
  await pressButton(meds, 'Reminder settings');

  await pressButton(meds, 'Send a test reminder');

  await expect(getNotification(meds)).toContainText('Your reminders work.');
});
