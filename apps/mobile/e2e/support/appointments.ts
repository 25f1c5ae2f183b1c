import { expect, getButton, openTab, pressButton } from './phone';

export async function pickDateTime(page, label, value) {
  await pressButton(page, new RegExp(`^${label}:`));
  const input = page.getByLabel(label, { exact: true });
  await input.fill(value);
  await input.press('Enter');
}

export async function pickOption(page, label, optionName) {
  await pressButton(page, new RegExp(`^${label}:`));
  await page.getByRole('dialog').getByRole('radio', { name: optionName, exact: true }).click();
}

/** Opens the form from the Calendar tab and fills it, without saving. */
export async function fillAppointment(page, { title, date, time, place = '' }) {
  await openTab(page, 'Calendar');
  await pressButton(page, 'Add appointment');
  await page.getByRole('textbox', { name: 'Title' }).fill(title);
  if (date) await pickDateTime(page, 'Date', date);
  if (time) await pickDateTime(page, 'Time', time);
  await page.getByRole('textbox', { name: 'Place' }).fill(place);
}

export async function saveAppointment(page) {
  await pressButton(page, 'Save');
  await expect(getButton(page, 'Save')).toBeHidden();
  // The browser's address follows the navigator asynchronously, and a reload would use it.
  await expect(page).not.toHaveURL(/\/(new|edit)\b/);
}

export async function addAppointment(page, appointment) {
  await fillAppointment(page, appointment);
  await saveAppointment(page);
}

/** `dateText` is a day and month, such as "14 January". */
export function getDay(page, dateText) {
  return page.getByRole('radio', { name: new RegExp(` ${dateText}`) });
}
