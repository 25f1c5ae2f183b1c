import {
  createInvite,
  joinHousehold,
  openSharedProfile,
  shareMedication,
  test,
} from './support/household';
import { advanceClock, getNotification } from './support/medications';
import { expect, getButton, openTab, pressButton } from './support/phone';

/** Delays the phone's requests for household items until the returned function is called. */
async function holdItemRequests(page) {
  let releaseRequests;
  const released = new Promise((resolve) => (releaseRequests = resolve));
  await page.route('**/households/*/items', (route) => released.then(() => route.continue()));
  return releaseRequests;
}

test("Taken on a reminder keeps a member's earlier log", async ({ home, relative }) => {
  await joinHousehold(relative, await createInvite(home, ['Medications', 'May add and edit']));
  await shareMedication(home);
  await advanceClock(home, '2027-01-11T08:00');
  await expect(getNotification(home)).toContainText('Please check the app first');
  const releaseRequests = await holdItemRequests(home);
  await openSharedProfile(relative);
  await openTab(relative, 'Meds');
  await advanceClock(relative, '2027-01-11T08:05');
  await getButton(relative, /Ramipril/)
    .first()
    .click();
  await pressButton(relative, 'I agree');
  await pressButton(relative, 'Taken');
  await expect(relative.getByRole('dialog')).toBeHidden();

  await pressButton(getNotification(home), 'Taken');
  releaseRequests();

  await expect(home.getByText(/has already logged this dose/)).toBeVisible();
  await expect(home.getByText('Taken 08:05 by Emre')).toBeVisible();
});
