import { createPdf } from '../support/documents';
import { expect, getButton, test } from '../support/phone';
import { buyCredits, getReportRow, submitFile } from '../support/reports';

test('keeps a translation uploading while offline, and finishes it online', async ({ home }) => {
  await buyCredits(home, 1);
  const letter = await createPdf(home);
  await home.context().setOffline(true);

  await submitFile(home, letter);

  await expect(home.getByTestId('job-card')).toContainText('Uploading');
  await expect(home.getByTestId('job-card')).toContainText('Waiting for a connection');
  await expect(getButton(home, '1 credit')).toBeVisible();

  await home.context().setOffline(false);

  await expect(getReportRow(home)).toBeVisible();
  await expect(getButton(home, '0 credits')).toBeVisible();
});
