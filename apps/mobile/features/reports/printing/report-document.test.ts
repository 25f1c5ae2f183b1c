import { assert, property, string } from 'fast-check';

import { createTranslationResult } from '@/test/translation-result';

import { createPdfFileName, printDocument } from './printable-document';
import { createReportDocument } from './report-document';

async function renderReport({ title = 'Letter', note = '', ...resultOverrides }) {
  const printer = { readFont: async () => new Uint8Array([1, 2, 3]), print: jest.fn() };
  const result = createTranslationResult(resultOverrides);
  await printDocument(printer, await createReportDocument({ title, note, result }));
  return printer.print.mock.calls[0][0];
}

test.each(['title', 'note', 'summary'])('keeps markup in the %s as text', async (field) => {
  const html = await renderReport({ [field]: '<script>alert(1)</script>' });

  expect(html).toContain('&#60;script&#62;alert(1)');
  expect(html).not.toContain('<script>');
});

test("writes the disclaimer in the result's language", async () => {
  expect(await renderReport({ targetLang: 'de' })).toContain('Ersetzt keine ärztliche Beratung');
});

test('lays out Arabic from right to left, and its German quotes from left to right', async () => {
  const html = await renderReport({ targetLang: 'ar', summary: '> Ramipril 1-0-0\nدواء' });

  expect(html).toContain('<body lang="ar" dir="rtl">');
  expect(html).toContain('<bdi lang="de" dir="ltr">Ramipril 1-0-0</bdi>');
});

test('embeds the Arabic font for an Arabic note in an English document', async () => {
  expect(await renderReport({ note: 'ملاحظة' })).toContain('@font-face { font-family: Vazirmatn');
});

test("marks a model's text as generated", async () => {
  expect(await renderReport({ translatorType: 'model' })).toContain('trainedAlgorithmicMedia');
});

test('prints the certainty of a code', async () => {
  const code = { system: 'ICD-10-GM', code: 'C34.9', title: null, certainty: 'excluded' };

  expect(await renderReport({ codes: [code] })).toContain('Ruled out');
});

test('creates a short file name without path separators from any title', () => {
  assert(
    property(string({ unit: 'binary', maxLength: 200, size: 'max' }), (title) => {
      const fileName = createPdfFileName(title);
      expect(fileName).toMatch(/^[^./\\]+\.pdf$/);
      expect(Buffer.byteLength(fileName)).toBeLessThan(256);
    }),
  );
});
