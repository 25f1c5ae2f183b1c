import { fillAppointment, saveAppointment } from '../support/appointments';
import {
  createInvite,
  joinHousehold,
  openSharedProfile,
  shareMedication,
  test,
  turnOnSharing,
  waitForItemUpload,
} from '../support/household';
import { expect, getButton, openTab } from '../support/phone';

test('shows a member the shared appointment and no medications', async ({ home, relative }) => {
  await joinHousehold(relative, await createInvite(home, ['Appointments']));
  await shareMedication(home);
  await fillAppointment(home, { title: 'Cardiology' });
  await turnOnSharing(home, { isFirst: false });
  await Promise.all([waitForItemUpload(home), saveAppointment(home)]);

  await openSharedProfile(relative);

  await openTab(relative, 'Calendar');
  await openTab(relative, 'Agenda');
  await expect(getButton(relative, /Cardiology/)).toBeVisible();
  await openTab(relative, 'Meds');
  await expect(relative.getByRole('heading', { name: 'Nothing shared here' })).toBeVisible();
  await expect(relative.getByText(/Ramipril/)).toHaveCount(0);
});
