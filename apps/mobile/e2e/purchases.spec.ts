import { createPdf } from './support/documents';
import { expect, getButton, pressButton, test } from './support/phone';
import { API_URL } from './support/ports';
import { addPage } from './support/reports';

async function buyFivePack(page) {
  await pressButton(page, '0 credits');
  await pressButton(page, 'Buy 5 for €14.99');
}

async function dropResponse(route) {
  await route.fetch();
  await route.abort();
}

for (const [outcome, expectedText] of [
  ['pending', /still checking the payment/],
  ['refused', /did not accept the payment/],
]) {
  test(`explains a ${outcome} purchase and adds nothing`, async ({ home }) => {
    await home.evaluate((value) => localStorage.setItem('dev.purchaseOutcome', value), outcome);

    await buyFivePack(home);

    await expect(home.getByText(expectedText)).toBeVisible();
    await expect(home.getByTestId('credit-balance')).toHaveText('0');
  });
}

for (const [step, handleRoute] of [
  ['request', (route) => route.abort()],
  ['response', dropResponse],
]) {
  test(`grants once after a restart when the purchase ${step} was lost`, async ({ home }) => {
    await home.route('**/purchases', handleRoute);
    await buyFivePack(home);
    await expect(home.getByText(/Your payment went through/)).toBeVisible();

    await home.goto(`${API_URL}/health`);
    await home.unrouteAll({ behavior: 'ignoreErrors' });
    await home.goto('/');

    await expect
      .poll(() => home.evaluate(() => localStorage.getItem('dev.unfinishedPurchases')))
      .toBe('[]');
    await expect(getButton(home, '5 credits')).toBeVisible();
  });
}

test('returns to the pages after buying a credit for them', async ({ home }) => {
  await pressButton(home, 'New translation');
  await addPage(home, 'File', await createPdf(home));
  await pressButton(home, 'Get credits');

  await pressButton(home, /^Buy 5 for/);

  await expect(getButton(home, 'Translate for 1 credit')).toBeEnabled();
});
