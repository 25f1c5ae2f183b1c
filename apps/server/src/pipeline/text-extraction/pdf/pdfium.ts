import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';

import { init } from '@embedpdf/pdfium';

import { PipelineError } from '../../pipeline-error.js';
import { exitAtMemoryLimit } from '../workers/memory-limit.js';

export const TEXT_RENDER_MODE_INVISIBLE = 3;
const FPDF_ERR_PASSWORD = 4;
const FPDF_ERR_SECURITY = 5;
const FLAT_NORMALDISPLAY = 0;
const FLATTEN_SUCCESS = 1;
const MAX_OUTPUT_BYTE_COUNT = 32;
/** Holds a 20 MB file and a decoded colour image at the pixel limit. */
const MAX_HEAP_BYTE_COUNT = 384 * 1024 * 1024;

const wasmModule = await WebAssembly.compile(
  await readFile(createRequire(import.meta.url).resolve('@embedpdf/pdfium/pdfium.wasm')),
);

/** Emscripten's instantiation hook. The heap would otherwise grow to 2 GB. */
function instantiateWithHeapLimit(
  imports: WebAssembly.Imports,
  receiveInstance: (instance: WebAssembly.Instance) => void,
): WebAssembly.Exports {
  const resizeHeap = imports.env?.emscripten_resize_heap as (byteCount: number) => boolean;
  const env = {
    ...imports.env,
    // `>>> 0` reads the 32-bit argument as unsigned.
    emscripten_resize_heap: (byteCount: number) =>
      byteCount >>> 0 > MAX_HEAP_BYTE_COUNT ? exitAtMemoryLimit() : resizeHeap(byteCount),
  };
  const instance = new WebAssembly.Instance(wasmModule, { ...imports, env });
  receiveInstance(instance);
  return instance.exports;
}

/** This thread's PDFium instance. Documents, pages and objects are pointers into its heap. */
export const pdfium = await init({ instantiateWasm: instantiateWithHeapLimit });
pdfium.PDFiumExt_Init();

const { malloc, free } = pdfium.pdfium.wasmExports;
const outputPointer = malloc(MAX_OUTPUT_BYTE_COUNT);

type OutputValues = [number, number, number, number, number, number];

/** Calls a function that has output parameters, and reads them as consecutive 32-bit values. */
export function readOutput(type: 'float' | 'i32', call: (pointer: number) => void): OutputValues {
  pdfium.pdfium.HEAPU8.fill(0, outputPointer, outputPointer + MAX_OUTPUT_BYTE_COUNT);
  call(outputPointer);
  const heap = type === 'float' ? pdfium.pdfium.HEAPF32 : pdfium.pdfium.HEAP32;
  return Array.from(heap.subarray(outputPointer / 4, outputPointer / 4 + 6)) as OutputValues;
}

export function readCharacterOrigin(textPage: number, index: number): { x: number; y: number } {
  pdfium.FPDFText_GetCharOrigin(textPage, index, outputPointer, outputPointer + 8);
  const { getValue } = pdfium.pdfium;
  return { x: getValue(outputPointer, 'double'), y: getValue(outputPointer + 8, 'double') };
}

function createLoadError(errorCode: number): PipelineError {
  return errorCode === FPDF_ERR_PASSWORD || errorCode === FPDF_ERR_SECURITY
    ? new PipelineError('password_protected_file', 'PDF requires a password')
    : new PipelineError('damaged_file', `PDF cannot be opened: PDFium error ${errorCode}`);
}

export function withDocument<Result>(file: Uint8Array, read: (document: number) => Result): Result {
  const filePointer = malloc(file.length);
  pdfium.pdfium.HEAPU8.set(file, filePointer);
  const document = pdfium.FPDF_LoadMemDocument(filePointer, file.length, '');
  try {
    if (!document) throw createLoadError(pdfium.FPDF_GetLastError());
    return read(document);
  } finally {
    pdfium.FPDF_CloseDocument(document);
    free(filePointer);
  }
}

function loadPage(document: number, pageIndex: number): number {
  const page = pdfium.FPDF_LoadPage(document, pageIndex);
  if (!page) throw new PipelineError('damaged_file', `PDF page ${pageIndex + 1} cannot be loaded`);
  return page;
}

/** Opens a page with its form fields and annotations merged into the content. */
export function withPage<Result>(
  document: number,
  pageIndex: number,
  read: (page: number) => Result,
): Result {
  let page = loadPage(document, pageIndex);
  if (pdfium.FPDFPage_Flatten(page, FLAT_NORMALDISPLAY) === FLATTEN_SUCCESS) {
    pdfium.FPDF_ClosePage(page);
    page = loadPage(document, pageIndex);
  }
  try {
    return read(page);
  } finally {
    pdfium.FPDF_ClosePage(page);
  }
}
