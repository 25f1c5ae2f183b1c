import { createPdf } from '../support/documents';
import { expect, getButton, test } from '../support/phone';
import { FAILING_API_URL } from '../support/ports';
import { buyCredits, submitFile } from '../support/reports';

test.use({ apiUrl: FAILING_API_URL });

test('refunds the credit when the translator fails', async ({ home }) => {
  await buyCredits(home, 1);

  await submitFile(home, await createPdf(home));

  await expect(home.getByTestId('job-card')).toContainText('Refunded');
  await expect(getButton(home, '1 credit')).toBeVisible();
});
