import { readPdfText, renderPdf } from '../support/documents';
import { expect, test } from '../support/phone';
import { exportReportHtml, openTranslatedReport } from '../support/reports';

test('shares a PDF with the summary and the disclaimer', async ({ home }) => {
  await openTranslatedReport(home);
  const summary = await home.getByTestId('report-summary').innerText();

  const pdfText = readPdfText(await renderPdf(home, await exportReportHtml(home)));

  expect(pdfText).toContain(summary.replace(/\s+/g, ' '));
  expect(pdfText).toContain('It does not replace medical advice or a diagnosis.');
  expect(pdfText).toContain('digitalsourcetype/algorithmicMedia');
});
