import { PipelineError } from '../../pipeline-error.js';
import { assertImageSize, assertPageCount } from '../files/file-limits.js';
import { MAX_IMAGE_EDGE, type GrayImage } from '../image/gray-image.js';
import { containsCenter, getHeight, getWidth } from '../layout/box.js';
import type { PageLine } from '../layout/reading-order.js';
import { getShare, getSum } from '../statistics.js';
import { readGlyphs, UNMAPPED_CHARACTER, type Glyph } from './glyphs.js';
import {
  getImagePixelSize,
  getObjectBounds,
  listPageObjects,
  OBJECT_TYPES,
} from './page-objects.js';
import { pdfium, TEXT_RENDER_MODE_INVISIBLE, withDocument, withPage } from './pdfium.js';
import { assertStreamSizes } from './stream-limits.js';
import { layOutGlyphs } from './text-layer.js';

const MAX_UNMAPPED_SHARE = 0.1;
const MIN_IMAGE_AREA_SHARE = 0.1;
/** An image under this many characters is stationery; fewer are a stamp or a fax header. */
const MIN_BODY_GLYPH_COUNT = 200;
/** This many paths on a page with little text are letters that were converted to outlines. */
const MIN_OUTLINE_PATH_COUNT = 200;
const FPDF_BITMAP_GRAY = 1;
const OPAQUE_WHITE = 0xffffffff;

export interface PdfPageContent {
  /** The text layer; empty when there is none or it cannot be decoded. */
  lines: PageLine[];
  /** Whether the page may show text that `lines` lacks. */
  needsOcr: boolean;
}

function listPageIndexes(document: number): number[] {
  const pageCount = pdfium.FPDF_GetPageCount(document);
  if (pageCount < 1) throw new PipelineError('damaged_file', 'PDF has no pages');
  assertPageCount(pageCount);
  return Array.from({ length: pageCount }, (_, pageIndex) => pageIndex);
}

function assertImageSizes(page: number): void {
  for (const object of listPageObjects(page)) {
    if (object.type !== OBJECT_TYPES.image) continue;
    const { width, height } = getImagePixelSize(object);
    assertImageSize(width, height);
  }
}

/** Checks that every page of `file` loads within the limits, and returns the page count. */
export function validatePdf(file: Uint8Array): number {
  assertStreamSizes(file);
  return withDocument(file, (document) => {
    const pageIndexes = listPageIndexes(document);
    for (const pageIndex of pageIndexes) withPage(document, pageIndex, assertImageSizes);
    return pageIndexes.length;
  });
}

function mayHaveTextInGraphics(page: number, glyphs: Glyph[]): boolean {
  const objects = listPageObjects(page);
  if (glyphs.length === 0) return objects.length > 0;
  const pathCount = objects.filter(({ type }) => type === OBJECT_TYPES.path).length;
  if (glyphs.length < MIN_BODY_GLYPH_COUNT && pathCount >= MIN_OUTLINE_PATH_COUNT) return true;
  const imageAreas = objects
    .filter(({ type }) => type === OBJECT_TYPES.image)
    .map(getObjectBounds)
    .filter(
      (bounds) =>
        glyphs.filter(({ pageBox }) => containsCenter(bounds, pageBox)).length <
        MIN_BODY_GLYPH_COUNT,
    )
    .map((bounds) => getWidth(bounds) * getHeight(bounds));
  const pageArea = pdfium.FPDF_GetPageWidthF(page) * pdfium.FPDF_GetPageHeightF(page);
  return getSum(imageAreas) >= MIN_IMAGE_AREA_SHARE * pageArea;
}

function readPageContent(page: number): PdfPageContent {
  const glyphs = readGlyphs(page);
  if (getShare(glyphs, ({ text }) => text === UNMAPPED_CHARACTER) > MAX_UNMAPPED_SHARE) {
    return { lines: [], needsOcr: true };
  }
  return { lines: layOutGlyphs(glyphs), needsOcr: mayHaveTextInGraphics(page, glyphs) };
}

export function readPdfPages(file: Uint8Array): PdfPageContent[] {
  return withDocument(file, (document) =>
    listPageIndexes(document).map((pageIndex) => withPage(document, pageIndex, readPageContent)),
  );
}

function hideTextLayer(page: number): void {
  for (const { handle, type } of listPageObjects(page)) {
    if (type === OBJECT_TYPES.text) {
      pdfium.FPDFTextObj_SetTextRenderMode(handle, TEXT_RENDER_MODE_INVISIBLE);
    }
  }
}

function renderPage(page: number): GrayImage {
  const pageWidth = pdfium.FPDF_GetPageWidthF(page);
  const pageHeight = pdfium.FPDF_GetPageHeightF(page);
  const scale = MAX_IMAGE_EDGE / Math.max(pageWidth, pageHeight);
  // PDFium pads rows to 4 bytes, so a width that is a multiple of 4 has no padding.
  const width = Math.ceil((pageWidth * scale) / 4) * 4;
  const height = Math.ceil(pageHeight * scale);
  const bitmap = pdfium.FPDFBitmap_CreateEx(width, height, FPDF_BITMAP_GRAY, 0, 0);
  try {
    pdfium.FPDFBitmap_FillRect(bitmap, 0, 0, width, height, OPAQUE_WHITE);
    pdfium.FPDF_RenderPageBitmap(bitmap, page, 0, 0, width, height, 0, 0);
    const start = pdfium.FPDFBitmap_GetBuffer(bitmap);
    return { pixels: pdfium.pdfium.HEAPU8.slice(start, start + width * height), width, height };
  } finally {
    pdfium.FPDFBitmap_Destroy(bitmap);
  }
}

export function renderPdfPage(
  file: Uint8Array,
  pageIndex: number,
  { omitsTextLayer }: { omitsTextLayer: boolean },
): GrayImage {
  return withDocument(file, (document) =>
    withPage(document, pageIndex, (page) => {
      if (omitsTextLayer) hideTextLayer(page);
      return renderPage(page);
    }),
  );
}
