import type { SourceLanguage } from '../../languages.js';
import { alignColumns } from '../image/column-alignment.js';
import {
  getBrightnessQuantile,
  invertImage,
  rotateHalfTurn,
  type GrayImage,
} from '../image/gray-image.js';
import { analyzePhoto, findRows } from '../image/page-analysis.js';
import type { Segment } from '../image/segmentation.js';
import { detectLanguage } from '../language-detection.js';
import { getWidth, type TextBox } from '../layout/box.js';
import { arrangeLines, type PageLine } from '../layout/reading-order.js';
import { getSum } from '../statistics.js';
import { isTextLike, removeClutter } from './clutter.js';
import { getMeanConfidence, findDoubtfulCells } from './confidence.js';
import type { OcrEngine } from './ocr-engine.js';
import { probeReading } from './reading-probe.js';
import { recognizeRow, type RecognitionContext, type RecognizedCell } from './row-recognition.js';

/** Below this, no model reads the sample lines, and reading the whole page would be futile. */
const MIN_PROBE_CONFIDENCE = 40;
const MIN_PAGE_CONFIDENCE = 62;
const MIN_TEXT_LIKE_SHARE = 0.6;
const MAX_DARK_MODE_BRIGHTNESS = 80;

export interface RecognizedPage {
  lines: PageLine[];
  /** The page shows text, but too little of it could be read. */
  isUnreadable: boolean;
}

const BLANK_PAGE: RecognizedPage = { lines: [], isUnreadable: false };
const UNREADABLE_PAGE: RecognizedPage = { lines: [], isUnreadable: true };

function getCellText({ segment, words }: RecognizedCell): string {
  if (segment.letters.length === 0) return '-';
  // U+FFFD marks a cell that has ink but no reading.
  return words.map((word) => word.text).join(' ') || '\uFFFD';
}

function getConfidence(cells: RecognizedCell[]): number {
  return getMeanConfidence(cells.flatMap((cell) => cell.words));
}

async function recognizeRows(
  context: RecognitionContext,
  rows: Segment[][],
): Promise<RecognizedCell[]> {
  const cells: RecognizedCell[] = [];
  for (const row of rows) {
    cells.push(...(await recognizeRow(context, row)));
  }
  return removeClutter(cells);
}

/** The whole page is better evidence of its language than the probe's few lines. */
async function recognizeInDetectedLanguage(
  context: RecognitionContext,
  rows: Segment[][],
): Promise<RecognizedCell[]> {
  const cells = await recognizeRows(context, rows);
  const language = detectLanguage(cells.map(getCellText).join(' '));
  if (language === context.language) return cells;
  const rereadCells = await recognizeRows({ ...context, language }, rows);
  return getConfidence(rereadCells) > getConfidence(cells) ? rereadCells : cells;
}

function toTextBoxes(cells: RecognizedCell[]): TextBox[] {
  const doubtfulCells = findDoubtfulCells(cells);
  return cells.map((cell) => {
    const { left, top, right, bottom } = cell.segment;
    const isLowConfidence = doubtfulCells.has(cell);
    return { left, top, right, bottom, text: getCellText(cell), isLowConfidence };
  });
}

/** Tells print that the user should photograph again from a picture without text. */
function showsText(rows: Segment[][]): boolean {
  const segments = rows.flat();
  const textWidth = getSum(segments.filter(isTextLike).map(getWidth));
  return textWidth >= MIN_TEXT_LIKE_SHARE * getSum(segments.map(getWidth));
}

async function recognizeDarkText(
  engine: OcrEngine,
  photo: GrayImage,
  sourceLang: SourceLanguage,
): Promise<RecognizedPage> {
  const { page, isBlurred } = await analyzePhoto(photo);
  // Heavy blur leaves no glyphs, and such a page must not pass as blank.
  const pageWithoutText = isBlurred ? UNREADABLE_PAGE : BLANK_PAGE;
  if (!page) return pageWithoutText;
  const detectedRows = findRows(page);
  if (!detectedRows.flat().some(isTextLike)) return pageWithoutText;
  const reading = await probeReading(engine, page.image, detectedRows, sourceLang);
  if (reading.confidence < MIN_PROBE_CONFIDENCE) {
    return showsText(detectedRows) ? UNREADABLE_PAGE : pageWithoutText;
  }

  const image = reading.isUpsideDown ? rotateHalfTurn(page.image) : page.image;
  const rows = reading.isUpsideDown ? findRows({ ...page, image }) : detectedRows;
  const recognize = reading.language === sourceLang ? recognizeRows : recognizeInDetectedLanguage;
  const cells = await recognize({ engine, image, language: reading.language }, rows);
  if (getConfidence(cells) < MIN_PAGE_CONFIDENCE) return UNREADABLE_PAGE;

  const boxes = toTextBoxes(cells);
  return { lines: arrangeLines(alignColumns(boxes, page.glyphHeight)), isUnreadable: false };
}

export async function recognizePage(
  engine: OcrEngine,
  photo: GrayImage,
  sourceLang: SourceLanguage,
): Promise<RecognizedPage> {
  const page = await recognizeDarkText(engine, photo, sourceLang);
  if (page.lines.length > 0 || getBrightnessQuantile(photo, 0.7) > MAX_DARK_MODE_BRIGHTNESS) {
    return page;
  }
  // A screenshot in dark mode has light text.
  const invertedPage = await recognizeDarkText(engine, invertImage(photo), sourceLang);
  return invertedPage.lines.length > 0 ? invertedPage : page;
}
