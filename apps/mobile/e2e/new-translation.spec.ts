import { createPdf } from './support/documents';
import { expect, getButton, pressButton, test } from './support/phone';
import { addPage, buyCredits, submitFile } from './support/reports';

test('names the reason when a file is no photo or PDF', async ({ home }) => {
  await pressButton(home, 'New translation');

  await addPage(home, 'File', {
    name: 'letter.pdf',
    mimeType: 'application/pdf',
    buffer: Buffer.from('plain text'),
  });

  await expect(home.getByRole('alert')).toContainText('This kind of file cannot be read');
});

test('charges nothing for a PDF with more than 10 pages', async ({ home }) => {
  await buyCredits(home, 1);

  await submitFile(home, await createPdf(home, Array(11).fill(['Befund'])));

  await expect(home.getByTestId('job-card')).toContainText('up to 10 pages');
  await expect(getButton(home, '1 credit')).toBeVisible();
});

test('asks before discarding added pages', async ({ home }) => {
  await pressButton(home, 'New translation');
  await addPage(home, 'File', await createPdf(home));
  await expect(getButton(home, 'Page 1')).toBeVisible();

  await pressButton(home, 'Close');
  await pressButton(home, 'Leave');

  await expect(home.getByRole('heading', { name: 'No reports yet' })).toBeVisible();
});
