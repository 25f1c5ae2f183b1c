import fc from 'fast-check';
import { degrees, PDFDocument } from 'pdf-lib';
import { afterAll, expect, test } from 'vitest';

import { extractFiles } from '../../../scripts/evaluation/ocr/extract-files.js';
import { createPdf } from '../../../scripts/evaluation/ocr/page-builder.js';
import { createTextExtractor } from './index.js';

const extractor = createTextExtractor({ threadCount: 1 });
afterAll(() => extractor.close());

const LEFT_COLUMN = [
  'Die Patientin kam wegen seit drei Wochen',
  'zunehmender Luftnot in unsere Klinik und',
  'wurde noch am selben Tag untersucht. Das',
];
const RIGHT_COLUMN = [
  'Herz war nicht vergrößert, und die Lunge',
  'war frei. Wir konnten sie daher schon am',
  'nächsten Morgen nach Hause entlassen.',
];

async function extractTexts(file) {
  return (await extractFiles(extractor, [file])).lines.map((line) => line.text);
}

async function drawPdf(draw) {
  const document = await PDFDocument.create();
  draw(document.addPage(), document);
  return Buffer.from(await document.save());
}

test('numbers lines and pages across files, and skips a blank page', async () => {
  const first = await createPdf([{ blocks: [{ lines: ['Befund'] }] }, { blocks: [] }]);
  const second = await createPdf([{ blocks: [{ lines: ['Verlauf'] }] }]);

  expect((await extractFiles(extractor, [first, second])).lines).toEqual([
    { id: 0, page: 1, text: 'Befund', isLowConfidence: false },
    { id: 1, page: 3, text: 'Verlauf', isLowConfidence: false },
  ]);
});

test('reports the progress after each page', async () => {
  const progress = [];
  const file = await createPdf([{ blocks: [] }, { blocks: [] }]);

  await extractFiles(extractor, [file], { onPageExtracted: (...counts) => progress.push(counts) });

  expect(progress).toEqual([
    [1, 2],
    [2, 2],
  ]);
});

test('restores the rows of any table that was written column by column', async () => {
  const cell = fc.constantFrom(
    'Kalium',
    '4,7',
    '+',
    'µg/l',
    'mg/m²',
    '3,5 - 5,1',
    '< 200',
    'CRP i. S.',
  );
  const rows = fc.array(fc.tuple(cell, cell, cell), { minLength: 1, maxLength: 12 });

  await fc.assert(
    fc.asyncProperty(rows, async (table) => {
      const lines = table.map((row) => row.join('\t'));
      const file = await createPdf([{ blocks: [{ lines, columnLefts: [60, 200, 340] }] }]);
      expect(await extractTexts(file)).toEqual(lines);
    }),
    { seed: 1, numRuns: 25 },
  );
});

test('reads running text in two columns column by column', async () => {
  const blocks = [
    { lines: RIGHT_COLUMN, columnLefts: [310], top: 90 },
    { lines: LEFT_COLUMN, top: 90 },
    { lines: ['Bericht über die stationäre Behandlung in der Klinik für Innere Medizin'] },
  ];

  expect((await extractTexts(await createPdf([{ blocks }]))).slice(1)).toEqual([
    ...LEFT_COLUMN,
    ...RIGHT_COLUMN,
  ]);
});

test('keeps the rows of a table that has two wordy columns', async () => {
  const lines = [
    'Ramipril Hexal 5 mg Tabletten\tmorgens eine Tablette mit Wasser',
    'Pantoprazol Aristo 20 mg Tabletten\tabends eine Tablette vor dem Essen',
    'Metformin Lich 500 mg Filmtabletten\tmittags eine Tablette zum Essen',
  ];
  const file = await createPdf([{ blocks: [{ lines, columnLefts: [60, 310] }] }]);

  expect(await extractTexts(file)).toEqual(lines);
});

test('keeps a footnote mark apart from the number before it', async () => {
  const file = await drawPdf((page) => {
    page.drawText('5,2', { x: 100, y: 500, size: 10 });
    page.drawText('1', { x: 114, y: 504, size: 6 });
  });

  expect(await extractTexts(file)).toEqual(['5,2¹']);
});

test('reads text that runs up the page', async () => {
  const file = await drawPdf((page) => {
    page.drawText('Kalium', { x: 100, y: 100, size: 10, rotate: degrees(90) });
    page.drawText('4,7 mmol/l', { x: 100, y: 300, size: 10, rotate: degrees(90) });
    page.drawText('Natrium', { x: 115, y: 100, size: 10, rotate: degrees(90) });
  });

  expect(await extractTexts(file)).toEqual(['Kalium\t4,7 mmol/l', 'Natrium']);
});

test('reads the value of a form field', async () => {
  const file = await drawPdf((page, document) => {
    const field = document.getForm().createTextField('diagnosis');
    field.setText('Gonarthrose');
    field.addToPage(page);
  });

  expect(await extractTexts(file)).toEqual(['Gonarthrose']);
});

test('returns the given source language without detection', async () => {
  const file = await createPdf([{ blocks: [{ lines: LEFT_COLUMN }] }]);

  expect((await extractFiles(extractor, [file], { sourceLang: 'tr' })).language).toBe('tr');
});
