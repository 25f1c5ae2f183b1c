import { expect, getButton, openTab, pressButton, test as phoneTest } from './phone';

/** Sets the phone's clock to a Berlin winter time such as `2027-01-11T08:00`, and runs due timers. */
export async function advanceClock(page, localTime) {
  const now = await page.evaluate(() => Date.now());
  await page.clock.fastForward(new Date(`${localTime}:01+01:00`).getTime() - now);
}

/** `meds` is a new phone on its Meds tab, on Monday, 11 January 2027 at 07:10. */
export const test = phoneTest.extend({
  page: async ({ page }, use) => {
    await page.clock.install({ time: new Date('2027-01-11T07:10:00+01:00') });
    await use(page);
  },
  meds: async ({ home }, use) => {
    await openTab(home, 'Meds');
    await use(home);
  },
});

export function getNotification(page) {
  return page.getByRole('alertdialog', { name: 'Notification' });
}

export function getDoseGroup(page, time) {
  return page.getByRole('group', { name: time });
}

/** Waits until the phone holds `expectedCount` pending notifications, and returns their times. */
export async function waitForPendingNotifications(page, expectedCount) {
  const listFireTimes = () =>
    page.evaluate(() =>
      JSON.parse(localStorage.getItem('dev.notifications'))
        .state.pending.map(({ fireAt }) => new Date(fireAt).toISOString())
        .sort(),
    );
  await expect.poll(listFireTimes).toHaveLength(expectedCount);
  return listFireTimes();
}

export async function setDoseTime(page, slotIndex, time) {
  const timeButton = getButton(page, /^Time: /).nth(slotIndex);
  await timeButton.click();
  await page.getByLabel('Time', { exact: true }).fill(time);
  await timeButton.click();
}

/** Completes the add flow from the Meds tab. `onStep` runs before each step is confirmed. */
export async function addMedication(
  page,
  {
    name = 'Ramipril',
    strength = '5 mg',
    form = 'Tablet',
    frequency = 'Every day',
    doses = [['08:00', '1']],
    instructions = '',
    onStep = async (_stepName) => undefined,
  } = {},
) {
  async function confirmStep(stepName, buttonName = 'Continue') {
    await onStep(stepName);
    await pressButton(page, buttonName);
  }

  await pressButton(page, 'Add medication');
  await page.getByRole('textbox', { name: 'Name' }).fill(name);
  await page.getByRole('textbox', { name: 'Strength' }).fill(strength);
  await confirmStep('name');
  await page.getByRole('radio', { name: form }).click();
  await confirmStep('form');
  await page.getByRole('radio', { name: frequency }).click();
  await confirmStep('frequency');
  for (const [slotIndex, [time, amount]] of doses.entries()) {
    if (slotIndex > 0) await pressButton(page, 'Add a time');
    await setDoseTime(page, slotIndex, time);
    await page.getByRole('textbox', { name: 'Amount' }).nth(slotIndex).fill(amount);
  }
  await confirmStep('dose');
  await page.getByRole('textbox', { name: 'Instructions' }).fill(instructions);
  await confirmStep('details', 'Save');
  await expect(page.getByRole('tab', { name: 'All medications' })).toBeVisible();
}

export async function openMedication(page, name) {
  await openTab(page, 'All medications');
  await pressButton(page, new RegExp(`^${name}`));
}
