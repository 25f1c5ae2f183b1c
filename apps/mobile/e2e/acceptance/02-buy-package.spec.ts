import { expect, pressButton, test } from '../support/phone';

test('adds 5 credits, and restoring does not double them', async ({ home }) => {
  await pressButton(home, '0 credits');

  await pressButton(home, 'Buy 5 for €14.99');
  await expect(home.getByTestId('credit-balance')).toHaveText('5');
  await pressButton(home, 'Restore purchases');

  await expect(home.getByText('Your balance is up to date.')).toBeVisible();
  await expect(home.getByTestId('credit-balance')).toHaveText('5');
});
