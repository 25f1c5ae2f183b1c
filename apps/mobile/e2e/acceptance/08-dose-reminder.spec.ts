import {
  addMedication,
  advanceClock,
  getDoseGroup,
  getNotification,
  test,
  waitForPendingNotifications,
} from '../support/medications';
import { expect, openTab, pressButton } from '../support/phone';

test('a reminder fires at 08:00, and Taken logs the dose', async ({ meds }) => {
  await addMedication(meds, { doses: [['08:00', '1']] });
  const [firstFireTime] = await waitForPendingNotifications(meds, 14);
  expect(firstFireTime).toBe('2027-01-11T07:00:00.000Z');
  await openTab(meds, 'Reports');
  await expect(getNotification(meds)).toBeHidden();

  await advanceClock(meds, '2027-01-11T08:00');
  await expect(getNotification(meds)).toContainText('Anna · 08:00');
  await pressButton(getNotification(meds), 'Taken');

  await expect(meds.getByRole('tab', { name: 'Today · 1 of 1' })).toBeVisible();
  await expect(getNotification(meds)).toBeHidden();
  await meds.reload();
  await expect(getDoseGroup(meds, '08:00').getByRole('button')).toHaveText(/Ramipril.*Taken/);
});
