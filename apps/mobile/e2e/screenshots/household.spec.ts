import {
  createInvite,
  joinHousehold,
  openSharedProfile,
  shareMedication,
  test,
} from '../support/household';
import { advanceClock } from '../support/medications';
import { expect, getButton, openTab, pressButton } from '../support/phone';
import { captureScreen } from '../support/screenshots';

test('captures a household on both phones', async ({ home, relative }) => {
  test.slow();
  await openTab(home, 'Household');
  await expect(getButton(home, 'Invite someone')).toBeVisible();
  await captureScreen(home, 'household-empty');
  await joinHousehold(relative, await createInvite(home, ['Medications', 'May add and edit']));
  await captureScreen(relative, 'household-member');
  await shareMedication(home);
  await home.goto('/household');
  await expect(getButton(home, 'Actions for Emre')).toBeVisible();
  await captureScreen(home, 'household-admin');
  await pressButton(home, 'Invite');
  await captureScreen(home, 'household-invite');
  await pressButton(home, 'Create invite code');
  await expect(home.getByTestId('invite-code')).toBeVisible();
  await captureScreen(home, 'household-invite-code');
  await pressButton(home, 'Done');
  await pressButton(home, 'Anna');
  await expect(getButton(home, /Ramipril/)).toBeVisible();
  await captureScreen(home, 'profile');

  await openSharedProfile(relative);
  await captureScreen(relative, 'shared-tab-empty');
  await openTab(relative, 'Meds');
  await advanceClock(relative, '2027-01-11T11:00');
  await expect(relative.getByText('No dose recorded')).toBeVisible();
  await captureScreen(relative, 'shared-meds');
});
