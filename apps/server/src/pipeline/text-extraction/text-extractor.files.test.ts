import { crc32, deflateSync } from 'node:zlib';

import fc from 'fast-check';
import { PDFDocument, PDFHexString, PDFName } from 'pdf-lib';
import sharp from 'sharp';
import { afterAll, expect, test } from 'vitest';

import { extractFiles } from '../../../scripts/evaluation/ocr/extract-files.js';
import { createPdf } from '../../../scripts/evaluation/ocr/page-builder.js';
import { PipelineError } from '../pipeline-error.js';
import { createTextExtractor } from './index.js';

const extractor = createTextExtractor({ threadCount: 1 });
afterAll(() => extractor.close());

function createImage() {
  const noise = { type: 'gaussian', mean: 128, sigma: 30 } as const;
  return sharp({ create: { width: 400, height: 400, channels: 3, background: 'white', noise } });
}

function createTextPdf(pageCount) {
  return createPdf(Array(pageCount).fill({ blocks: [{ lines: ['Befund'] }] }));
}

async function createEditedPdf(edit) {
  const document = await PDFDocument.create();
  edit(document, document.addPage());
  return Buffer.from(await document.save({ useObjectStreams: false }));
}

function expectRefusal(file, code) {
  return expect(extractor.inspectFile(file)).rejects.toMatchObject({ name: 'PipelineError', code });
}

test.each(['jpeg', 'png'] as const)('identifies a %s by its bytes', async (format) => {
  const file = await createImage().toFormat(format).toBuffer();

  expect(await extractor.inspectFile(file)).toEqual({ mediaType: `image/${format}`, pageCount: 1 });
});

test('counts the pages of a PDF', async () => {
  expect(await extractor.inspectFile(await createTextPdf(10))).toEqual({
    mediaType: 'application/pdf',
    pageCount: 10,
  });
});

test.each(['gif', 'webp', 'avif'] as const)('refuses a %s as unsupported', async (format) => {
  const file = await createImage().resize(16).toFormat(format).toBuffer();

  await expectRefusal(file, 'unsupported_file_type');
});

test('refuses an empty file as unsupported', async () => {
  await expectRefusal(Buffer.alloc(0), 'unsupported_file_type');
});

test.each(['jpeg', 'png'] as const)('refuses a truncated %s as damaged', async (format) => {
  const file = await createImage().toFormat(format).toBuffer();

  await expectRefusal(file.subarray(0, file.length / 2), 'damaged_file');
});

test('refuses a truncated PDF as damaged', async () => {
  await expectRefusal((await createTextPdf(1)).subarray(0, 200), 'damaged_file');
});

test('refuses a HEIC header without an image as damaged', async () => {
  await expectRefusal(Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic'), 'damaged_file');
});

test('refuses a PDF that needs a password', async () => {
  const file = await createEditedPdf(({ context }) => {
    const hash = PDFHexString.of('ab'.repeat(32));
    context.trailerInfo.ID = context.obj([hash, hash]);
    context.trailerInfo.Encrypt = context.register(
      context.obj({ Filter: 'Standard', V: 1, R: 2, O: hash, U: hash, P: -4 }),
    );
  });

  await expectRefusal(file, 'password_protected_file');
});

test.each([11, 10_000])('refuses a PDF of %i pages', async (pageCount) => {
  const file = await createEditedPdf(({ catalog, context }, page) => {
    catalog.Pages().set(PDFName.of('Kids'), context.obj(Array(pageCount).fill(page.ref)));
    catalog.Pages().set(PDFName.of('Count'), context.obj(pageCount));
  });

  await expectRefusal(file, 'too_many_pages');
});

test('applies the page limit across files', async () => {
  const file = await createTextPdf(6);

  await expect(extractFiles(extractor, [file, file])).rejects.toMatchObject({
    code: 'too_many_pages',
  });
});

test('refuses a PNG that declares 900 megapixels', async () => {
  const file = await createImage().png().toBuffer();
  file.writeUInt32BE(30_000, 16);
  file.writeUInt32BE(30_000, 20);
  file.writeUInt32BE(crc32(file.subarray(12, 29)), 29);

  await expectRefusal(file, 'image_too_large');
});

test('refuses a PDF with an image that declares 900 megapixels', async () => {
  const file = await createEditedPdf(({ context }, page) => {
    const size = { Width: 30_000, Height: 30_000, BitsPerComponent: 8, ColorSpace: 'DeviceGray' };
    const image = context.flateStream('\0', { Subtype: 'Image', ...size });
    page.node.setXObject(PDFName.of('Scan'), context.register(image));
    page.node.addContentStream(context.register(context.stream('/Scan Do')));
  });

  await expectRefusal(file, 'image_too_large');
});

test('refuses a PDF whose content expands to 40 MB', async () => {
  const file = await createEditedPdf(({ context }, page) => {
    const content = deflateSync(Buffer.alloc(40_000_000, ' '));
    page.node.addContentStream(
      context.register(context.stream(content, { Filter: 'FlateDecode' })),
    );
  });

  await expectRefusal(file, 'damaged_file');
});

test('accepts a corrupted PDF or refuses it by name', async () => {
  const original = await createTextPdf(2);
  const edits = fc.array(fc.tuple(fc.nat(original.length - 1), fc.nat(255)), { maxLength: 5 });

  await fc.assert(
    fc.asyncProperty(edits, async (byteEdits) => {
      const file = Buffer.from(original);
      for (const [offset, value] of byteEdits) file[offset] = value;
      const outcome = await extractor.inspectFile(file).catch((error) => error);
      expect(outcome instanceof PipelineError || outcome.pageCount > 0).toBe(true);
    }),
    { seed: 1, numRuns: 100 },
  );
});
