import {
  createInvite,
  joinHousehold,
  openSharedProfile,
  shareMedication,
  test,
  turnOnSharing,
  waitForItemUpload,
} from './support/household';
import { advanceClock } from './support/medications';
import { expect, getButton, openTab, pressButton } from './support/phone';
import { openTranslatedReport } from './support/reports';

async function openSharedMedication(owner, member, switchNames = ['Medications']) {
  await joinHousehold(member, await createInvite(owner, switchNames));
  await shareMedication(owner);
  await openSharedProfile(member);
  await openTab(member, 'Meds');
  await expect(member.getByText('Ramipril 5 mg').first()).toBeVisible();
}

test('shows the owner a dose that a member gave', async ({ home, relative }) => {
  await openSharedMedication(home, relative, ['Medications', 'May add and edit']);
  await advanceClock(relative, '2027-01-11T08:05');

  await getButton(relative, /Ramipril/)
    .first()
    .click();
  await pressButton(relative, 'I agree');
  await pressButton(relative, 'Taken');
  await expect(relative.getByRole('dialog')).toBeHidden();
  await home.reload();

  await expect(home.getByText('Taken 08:05 by Emre')).toBeVisible();
});

test('tells a member that no dose is recorded, never that it was missed', async ({
  home,
  relative,
}) => {
  await openSharedMedication(home, relative);

  await advanceClock(relative, '2027-01-11T11:00');

  await expect(relative.getByText('No dose recorded')).toBeVisible();
  await expect(relative.getByText('Missed')).toHaveCount(0);
});

test('hides shared items while the member is offline', async ({ home, relative }) => {
  await openSharedMedication(home, relative);

  await relative.context().setOffline(true);

  await expect(relative.getByRole('heading', { name: 'Needs connection' })).toBeVisible();
  await expect(relative.getByText(/Ramipril/)).toHaveCount(0);
});

test('returns a removed member to their own profile', async ({ home, relative }) => {
  await openSharedMedication(home, relative);
  await home.goto('/household');

  await pressButton(home, 'Actions for Emre');
  await pressButton(home, 'Remove from household');
  await pressButton(home, 'Remove from household');
  await expect(home.getByText(/Nobody has joined yet/)).toBeVisible();
  await advanceClock(relative, '2027-01-11T07:20');

  await expect(getButton(relative, 'Profile: Emre')).toBeVisible();
  await expect(relative.getByText(/Ramipril/)).toHaveCount(0);
});

test('lets a member read a shared report', async ({ home, relative }) => {
  await joinHousehold(relative, await createInvite(home, ['Reports']));
  await openTab(home, 'Reports');
  await openTranslatedReport(home);
  await pressButton(home, 'More actions');
  await pressButton(home, 'Share with household');
  await Promise.all([waitForItemUpload(home), turnOnSharing(home, { isFirst: false })]);

  await openSharedProfile(relative);
  await pressButton(relative, /Shared by Anna/);

  await expect(relative.getByTestId('report-summary')).toContainText(/atrial fibrillation/i);
});

test("shows a profile's details on its page", async ({ home }) => {
  await openTab(home, 'Household');
  await pressButton(home, 'Anna');

  await pressButton(home, 'Edit profile');
  await home.getByRole('textbox', { name: 'Allergies' }).fill('Penicillin');
  await pressButton(home, 'Save');

  await expect(getButton(home, 'Save')).toBeHidden();
  await expect(home.getByText('Penicillin')).toBeVisible();
});

test('selects the remaining profile after the active one is deleted', async ({ home }) => {
  await openTab(home, 'Household');
  await pressButton(home, 'Add a profile');
  await home.getByRole('textbox', { name: 'Name' }).fill('Mehmet');
  await pressButton(home, 'Save');
  await pressButton(home, 'Mehmet');

  await pressButton(home, 'Delete profile');
  await pressButton(home, 'Delete');

  await expect(getButton(home, 'Profile: Anna')).toBeVisible();
});
