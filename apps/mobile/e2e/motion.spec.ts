import { expect, getButton, pressButton, test } from './support/phone';

test.use({ reducedMotion: 'no-preference' });

test('leaves the screen usable after a sheet has closed with motion', async ({ home }) => {
  await pressButton(home, 'Profile: Anna');
  await pressButton(home, 'Close');
  await expect(home.getByRole('dialog')).toBeHidden();

  await pressButton(home, 'Settings');

  await expect(getButton(home, /^Language/)).toBeVisible();
});
