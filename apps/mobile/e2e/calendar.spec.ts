import {
  addAppointment,
  fillAppointment,
  getDay,
  pickDateTime,
  pickOption,
  saveAppointment,
} from './support/appointments';
import {
  addMedication,
  advanceClock,
  getDoseGroup,
  getNotification,
  test,
  waitForPendingNotifications,
} from './support/medications';
import { expect, getButton, openTab, pressButton } from './support/phone';

const CARDIOLOGY = {
  title: 'Cardiology',
  date: '2027-01-14',
  time: '10:30',
  place: 'Praxis am Markt',
};

async function addProfile(page, name) {
  await page.goto('/profiles/new');
  await page.getByRole('textbox', { name: 'Name' }).fill(name);
  await pressButton(page, 'Save');
  await expect(getButton(page, `Profile: ${name}`)).toBeVisible();
}

test('an appointment is on its day after a restart', async ({ home }) => {
  await addAppointment(home, CARDIOLOGY);
  await home.reload();

  await getDay(home, '14 January, 1 appointment').click();

  await expect(getButton(home, /10:30 · Cardiology.*Praxis am Markt/)).toBeVisible();
});

test('an appointment needs a title', async ({ home }) => {
  await fillAppointment(home, { title: '  ' });
  await pressButton(home, 'Save');

  await expect(home.getByRole('alert')).toContainText('Please enter a title.');
});

test('editing changes the time, duration and reminder', async ({ home }) => {
  await addAppointment(home, CARDIOLOGY);
  await openTab(home, 'Agenda');
  await pressButton(home, /Cardiology/);

  await pressButton(home, 'Edit');
  await pickDateTime(home, 'Time', '14:15');
  await pickOption(home, 'Duration', '1 hour');
  await pickOption(home, 'Reminder', '1 day before');
  await saveAppointment(home);

  await expect(home.getByText('14:15–15:15')).toBeVisible();
  await expect(home.getByText('1 day before')).toBeVisible();
});

test('a deleted appointment leaves the agenda', async ({ home }) => {
  await addAppointment(home, CARDIOLOGY);
  await openTab(home, 'Agenda');
  await pressButton(home, /Cardiology/);

  await pressButton(home, 'Delete');
  await pressButton(home.getByRole('dialog'), 'Delete');

  await expect(home.getByText('Nothing is planned yet')).toBeVisible();
});

test("another profile's appointment appears only in the view of everyone", async ({ home }) => {
  await addAppointment(home, { title: 'Dentist' });
  await addProfile(home, 'Mehmet');
  await openTab(home, 'Calendar');
  await expect(home.getByText('Nothing is planned for this day.')).toBeVisible();

  await home.getByRole('radio', { name: 'Everyone' }).click();

  await expect(getButton(home, /Dentist.*Anna/)).toBeVisible();
});

test('a dose logged in the calendar is taken on the Meds tab', async ({ meds }) => {
  await addMedication(meds);
  await openTab(meds, 'Calendar');

  await pressButton(meds, /08:00 · 1 dose/);
  await pressButton(meds.getByRole('dialog'), /^Ramipril/);
  await pressButton(meds, 'Taken');
  await pressButton(meds.getByRole('dialog', { name: /11 January/ }), 'Close');

  await openTab(meds, 'Meds');
  await openTab(meds, 'Today');
  await expect(getDoseGroup(meds, '08:00')).toContainText('Taken');
});

test('the next month shows the doses of its days', async ({ meds }) => {
  await addMedication(meds);
  await openTab(meds, 'Calendar');

  await pressButton(meds, 'Next month');

  await expect(getDay(meds, '28 February, Medications')).toBeVisible();
});

test("an appointment's reminder opens it", async ({ home }) => {
  await addAppointment(home, CARDIOLOGY);
  await waitForPendingNotifications(home, 1);

  await advanceClock(home, '2027-01-14T08:30');
  await pressButton(getNotification(home), /Anna · Appointment/);

  await expect(home.getByRole('heading', { name: 'Cardiology' })).toBeVisible();
});

test('a log is undone from the toast above the open sheet', async ({ meds }) => {
  await addMedication(meds);
  await openTab(meds, 'Calendar');
  await pressButton(meds, /08:00 · 1 dose/);
  await pressButton(meds.getByRole('dialog'), /^Ramipril/);
  await pressButton(meds, 'Taken');
  await expect(getDoseGroup(meds.getByRole('dialog'), '08:00')).toContainText('Taken');

  await pressButton(meds.getByRole('status'), 'Undo');

  await expect(getDoseGroup(meds.getByRole('dialog'), '08:00')).not.toContainText('Taken');
});
