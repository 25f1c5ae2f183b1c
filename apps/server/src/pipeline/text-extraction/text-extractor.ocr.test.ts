import sharp from 'sharp';
import { afterAll, describe, expect, test, vi } from 'vitest';

import { extractFiles } from '../../../scripts/evaluation/ocr/extract-files.js';
import { createPdf } from '../../../scripts/evaluation/ocr/page-builder.js';
import { simulatePhoto } from '../../../scripts/evaluation/ocr/photo-simulator.js';
import { getCharacterErrorRate } from '../../../scripts/evaluation/ocr/text-metrics.js';
import { createTextExtractor } from './index.js';

vi.setConfig({ testTimeout: 180_000 });

const extractor = createTextExtractor({ threadCount: 1 });
afterAll(() => extractor.close());

const LETTER_LINES = [
  'Die Wunde ist gut verheilt und reizlos.',
  'Wir haben heute alle Fäden entfernt.',
  'Bisoprolol 2,5 mg 1-0-1 wie bisher.',
];

function createPhoto(conditions = {}, block = {}, font = 'Helvetica') {
  const page = { font, blocks: [{ lines: LETTER_LINES, fontSize: 20, ...block }] };
  return simulatePhoto(page, { longEdge: 1600, ...conditions });
}

async function extractTexts(file) {
  return (await extractFiles(extractor, [file])).lines.map((line) => line.text);
}

describe('photos', () => {
  test.each([
    ['skewed', { rotationDegrees: 12 }],
    ['shadowed', { shadow: 0.55 }],
    ['sideways', { rotationDegrees: 92 }],
    ['upside-down', { rotationDegrees: 177 }],
    ['tilted', { tiltX: 0.1, tiltY: 0.08 }],
    ['curled', { curl: 0.015 }],
  ])('reads a page that is %s with under 2 percent character errors', async (_, conditions) => {
    const texts = await extractTexts(await createPhoto(conditions));

    expect(getCharacterErrorRate(texts.join(' '), LETTER_LINES.join(' '))).toBeLessThan(0.02);
  });

  test('separates the cells of a table with a grid by tabs', async () => {
    const lines = ['Natrium\t139\t136 - 145', 'Kalium\t4,7\t3,5 - 5,1', 'Lipase\t8\t< 60'];
    const block = { lines, columnLefts: [60, 220, 340], hasGrid: true, lineSpacing: 1.5 };

    expect(await extractTexts(await createPhoto({ rotationDegrees: 3 }, block))).toEqual(lines);
  });

  test('reads light text on a dark screenshot', async () => {
    const screenshot = await sharp(await createPhoto())
      .extract({ left: 150, top: 160, width: 850, height: 400 })
      .negate()
      .png()
      .toBuffer();

    expect(await extractTexts(screenshot)).toEqual(LETTER_LINES);
  });

  test('skips a blank page', async () => {
    expect(await extractTexts(await createPhoto({ shadow: 0.4 }, { lines: [] }))).toEqual([]);
  });

  test('names the page that is too blurred to read', async () => {
    const files = [await createPdf([{ blocks: [] }]), await createPhoto({ blur: 13 })];

    await expect(extractFiles(extractor, files)).rejects.toMatchObject({
      code: 'unreadable_page',
      details: { page: 2 },
    });
  });

  test.each([
    ['tr', ['Yara iyi bir şekilde iyileşti ve', 'dikişler bugün alındı.']],
    ['uk', ['Рана добре загоїлася, і сьогодні', 'було знято всі шви.']],
  ])('detects %s and reads it with its own model', async (language, lines) => {
    const photo = await createPhoto({}, { lines }, 'DejaVuSans');

    expect(await extractFiles(extractor, [photo])).toMatchObject({
      language,
      lines: lines.map((text) => ({ text })),
    });
  });
});

describe('PDFs with images', () => {
  test('reads a scanned page', async () => {
    const image = { jpeg: await createPhoto(), heightShare: 1 };

    expect(await extractTexts(await createPdf([{ blocks: [], image }]))).toEqual(LETTER_LINES);
  });

  test('reads the text layer of a page once, and then its image', async () => {
    const image = { jpeg: await createPhoto(), heightShare: 0.85 };
    const file = await createPdf([{ blocks: [{ lines: ['Anlage zum Arztbrief'] }], image }]);

    expect(await extractTexts(file)).toEqual(['Anlage zum Arztbrief', ...LETTER_LINES]);
  });
});

describe('scheduling', () => {
  test('finishes a text PDF while photos wait for OCR', async () => {
    const [photo, pdf] = [
      await createPhoto(),
      await createPdf([{ blocks: [{ lines: ['Befund'] }] }]),
    ];
    const controller = new AbortController();
    const onPageExtracted = vi.fn();
    const options = { signal: controller.signal, onPageExtracted };
    const photoJob = extractFiles(extractor, Array(10).fill(photo), options).catch(() => 'aborted');
    await vi.waitUntil(() => onPageExtracted.mock.calls.length > 0, { timeout: 120_000 });

    const texts = await extractTexts(pdf);
    controller.abort();

    expect([texts, await photoJob]).toEqual([['Befund'], 'aborted']);
  });

  test('rejects with the abort reason and keeps serving other jobs', async () => {
    const photo = await createPhoto();
    const controller = new AbortController();
    const reason = new Error('Job was deleted');
    const onPageExtracted = vi.fn(() => controller.abort(reason));
    const options = { signal: controller.signal, onPageExtracted };

    await expect(extractFiles(extractor, Array(10).fill(photo), options)).rejects.toBe(reason);

    expect(await extractTexts(photo)).toEqual(LETTER_LINES);
    expect(onPageExtracted).toHaveBeenCalledOnce();
  });
});
