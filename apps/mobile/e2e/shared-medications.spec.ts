import { createInvite, joinHousehold, shareMedication, test } from './support/household';
import { expect, getButton } from './support/phone';

test('the medication list marks a shared medication', async ({ home, relative }) => {
  await joinHousehold(relative, await createInvite(home, ['Medications']));

  await shareMedication(home);

  await expect(getButton(home, /^Ramipril/)).toContainText('Shared');
});
