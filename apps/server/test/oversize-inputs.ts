import { randomUUID } from 'node:crypto';
import { constants, crc32, deflateRawSync, deflateSync, gzipSync } from 'node:zlib';

import { PDFDocument, PDFName, type PDFContext, type PDFRawStream } from 'pdf-lib';

import type { ErrorCode } from '../src/common/errors.js';
import { buildPdf } from './pdf-builder.js';

const MEBIBYTE = 1024 * 1024;
const NESTING_DEPTH = 100_000;

export interface OversizeInput {
  name: string;
  errorCode: ErrorCode;
  /** A `Buffer` is uploaded as a file. A string is sent as the JSON body of a submission. */
  createContent(): Buffer | string | Promise<Buffer>;
}

/** Inputs that would exhaust memory, time or the stack if the server processed them. */
export const OVERSIZE_INPUTS: OversizeInput[] = [
  { name: 'PNG of 900 megapixels', errorCode: 'image_too_large', createContent: createPngBomb },
  {
    name: 'PDF stream that expands to 2 GB',
    errorCode: 'damaged_file',
    createContent: () =>
      createPdfWithContent((context) => [
        context.stream(deflateSpaces(2048), { Filter: 'FlateDecode' }),
      ]),
  },
  {
    name: 'PDF with 100 streams that expand to 3 GB',
    errorCode: 'damaged_file',
    createContent() {
      const content = deflateSpaces(30);
      return createPdfWithContent((context) =>
        Array.from({ length: 100 }, () => context.stream(content, { Filter: 'FlateDecode' })),
      );
    },
  },
  { name: 'PDF of 10,000 pages', errorCode: 'too_many_pages', createContent: createLongPdf },
  {
    name: 'Upload of 200 MB',
    errorCode: 'payload_too_large',
    createContent: () => Buffer.alloc(200 * MEBIBYTE),
  },
  {
    name: 'JSON nested 100,000 deep',
    errorCode: 'invalid_request',
    createContent: () => '{"id":'.repeat(NESTING_DEPTH) + '0' + '}'.repeat(NESTING_DEPTH),
  },
  {
    name: 'XML nested 100,000 deep',
    errorCode: 'unsupported_file_type',
    createContent: () => Buffer.from('<a>'.repeat(NESTING_DEPTH) + '</a>'.repeat(NESTING_DEPTH)),
  },
  {
    name: 'Archive nested 100 deep',
    errorCode: 'unsupported_file_type',
    createContent: createNestedArchive,
  },
  {
    name: 'PDF that expands to 2 GB behind two filters',
    errorCode: 'damaged_file',
    createContent() {
      const content = deflateSync(deflateSpaces(2048));
      return createPdfWithContent((context) => [
        context.stream(content, { Filter: ['FlateDecode', 'FlateDecode'] }),
      ]);
    },
  },
];

/** Returns the error code of the response. */
export async function sendOversizeInput(
  url: string,
  token: string,
  content: Buffer | string,
): Promise<string> {
  const headers = { Authorization: `Bearer ${token}` };
  const response = await (typeof content === 'string'
    ? fetch(`${url}/translations`, {
        method: 'POST',
        headers: { ...headers, 'Content-Type': 'application/json' },
        body: content,
      })
    : fetch(`${url}/translations/${randomUUID()}/files`, {
        method: 'POST',
        headers,
        body: createUploadForm(content),
      }));
  return ((await response.json()) as { code: string }).code;
}

export function createUploadForm(file: Buffer): FormData {
  const form = new FormData();
  form.append('file', new Blob([new Uint8Array(file)]), 'report');
  return form;
}

/** Repeats one self-contained block, so that the expanded data is never held in memory. */
function deflateSpaces(mebibyteCount: number): Buffer {
  const zlibHeader = Buffer.from([0x78, 0x9c]);
  const block = deflateRawSync(Buffer.alloc(MEBIBYTE, ' '), {
    finishFlush: constants.Z_FULL_FLUSH,
  });
  return Buffer.concat([zlibHeader, ...Array<Buffer>(mebibyteCount).fill(block)]);
}

/** A valid black image of 30,000 × 30,000 pixels, at 1 bit each. */
function createPngBomb(): Buffer {
  const edgeLength = 30_000;
  const header = Buffer.alloc(13);
  header.writeUInt32BE(edgeLength, 0);
  header.writeUInt32BE(edgeLength, 4);
  header.writeUInt8(1, 8);
  const rows = Buffer.alloc(edgeLength * (1 + edgeLength / 8));
  return Buffer.concat([
    Buffer.from('\x89PNG\r\n\x1a\n', 'latin1'),
    createPngChunk('IHDR', header),
    createPngChunk('IDAT', deflateSync(rows, { level: 1 })),
    createPngChunk('IEND', Buffer.alloc(0)),
  ]);
}

function createPngChunk(type: string, data: Buffer): Buffer {
  const chunk = Buffer.concat([Buffer.alloc(4), Buffer.from(type), data, Buffer.alloc(4)]);
  chunk.writeUInt32BE(data.length, 0);
  chunk.writeUInt32BE(crc32(chunk.subarray(4, -4)), chunk.length - 4);
  return chunk;
}

async function createPdfWithContent(
  createStreams: (context: PDFContext) => PDFRawStream[],
): Promise<Buffer> {
  const document = await PDFDocument.create();
  const { context } = document;
  const references = createStreams(context).map((stream) => context.register(stream));
  document.addPage().node.set(PDFName.of('Contents'), context.obj(references));
  return Buffer.from(await document.save({ useObjectStreams: false }));
}

function createLongPdf(): Buffer {
  return buildPdf(Array<string[]>(10_000).fill(['Befund']));
}

function createNestedArchive(): Buffer {
  let archive = Buffer.alloc(MEBIBYTE);
  for (let depth = 0; depth < 100; depth += 1) archive = gzipSync(archive);
  return archive;
}
