import {
  addMedication,
  advanceClock,
  getDoseGroup,
  getNotification,
  openMedication,
  test,
  waitForPendingNotifications,
} from './support/medications';
import { expect, getButton, pressButton } from './support/phone';

test('a missed dose of yesterday can be logged late', async ({ meds }) => {
  await addMedication(meds);
  await waitForPendingNotifications(meds, 14);
  await advanceClock(meds, '2027-01-12T07:00');
  await pressButton(getNotification(meds), 'Dismiss');

  await meds.getByRole('radio', { name: /^Monday/ }).click();
  await pressButton(getDoseGroup(meds, '08:00'), /Missed/);
  await pressButton(meds.getByRole('dialog'), 'Taken');

  await expect(meds.getByRole('radio', { name: /^Monday.*1 of 1 taken/ })).toBeVisible();
});

test('a dose of an as-needed medication appears in the day', async ({ meds }) => {
  await addMedication(meds, { name: 'Ibuprofen', frequency: 'When needed', doses: [] });

  await pressButton(meds, /Log a dose/);
  await meds.getByRole('textbox', { name: 'Amount' }).fill('1,5');
  await pressButton(meds.getByRole('dialog'), 'Taken');

  await expect(getDoseGroup(meds, /^07:1/)).toContainText(/Ibuprofen.*1½.*tablets.*Taken/);
});

test('stopping cancels the reminders and keeps the history', async ({ meds }) => {
  await addMedication(meds);
  await pressButton(meds.getByRole('group', { name: 'Next dose' }), 'Taken');
  await waitForPendingNotifications(meds, 13);
  await openMedication(meds, 'Ramipril');

  await pressButton(meds, 'More actions');
  await pressButton(meds, 'Stop taking');

  await waitForPendingNotifications(meds, 0);
  await expect(getButton(meds, /^08:00.*Taken/)).toBeVisible();
});

test('the add flow needs a frequency and a readable amount', async ({ meds }) => {
  await meds.goto('/medications/new?name=Ramipril&form=tablet&source=package');
  await pressButton(meds, 'Continue');
  await expect(meds.getByText('What form is it?')).toBeVisible();
  await pressButton(meds, 'Continue');
  await expect(meds.getByText('How often do you take it?')).toBeVisible();

  await pressButton(meds, 'Continue');
  await expect(meds.getByText('Please choose how often.')).toBeVisible();
  await meds.getByRole('radio', { name: 'Every day' }).click();
  await pressButton(meds, 'Continue');
  await meds.getByRole('textbox', { name: 'Amount' }).fill('1,5,0');
  await pressButton(meds, 'Continue');

  await expect(meds.getByText(/more than one comma or point/)).toBeVisible();
});
