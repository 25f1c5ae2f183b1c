import type { LanguageCode } from '../../languages.js';
import type { GrayImage } from '../image/gray-image.js';
import { createRowStrip } from '../image/row-strip.js';
import type { Segment } from '../image/segmentation.js';
import { isTextLike } from './clutter.js';
import { getMeanConfidence } from './confidence.js';
import { contradictsInk, restoreRangeSpaces, restoreSeparators } from './ink-check.js';
import type { LineMode, OcrEngine, RecognizedWord } from './ocr-engine.js';

const MIN_CONFIDENCE_WITHOUT_RETRY = 55;

export interface RecognitionContext {
  engine: OcrEngine;
  /** The upright, rectified page. */
  image: GrayImage;
  language: LanguageCode;
}

export interface RecognizedCell {
  segment: Segment;
  /** In logical order, with page coordinates. */
  words: RecognizedWord[];
}

async function recognizeStrip(
  { engine, image, language }: RecognitionContext,
  row: Segment[],
  mode: LineMode,
): Promise<RecognizedCell[]> {
  const { image: strip, cellOffsets, cellGap } = createRowStrip(image, row);
  const words = await engine.recognizeLine(strip, language, mode);
  const getCellIndex = ({ left, right }: RecognizedWord): number => {
    const center = (left + right) / 2;
    return cellOffsets.filter((offset, index) => index > 0 && offset - cellGap / 2 <= center)
      .length;
  };
  return row.map((segment, cellIndex) => {
    const toPageX = (x: number): number => x - (cellOffsets[cellIndex] ?? 0) + segment.left;
    const cellWords = words
      .filter((word) => getCellIndex(word) === cellIndex)
      .map((word) => ({ ...word, left: toPageX(word.left), right: toPageX(word.right) }));
    return restoreRangeSpaces(restoreSeparators({ segment, words: cellWords }));
  });
}

function getScore(cell: RecognizedCell): number {
  return contradictsInk(cell) ? 0 : getMeanConfidence(cell.words);
}

function needsRetry(cell: RecognizedCell): boolean {
  const isWord = cell.words.length === 0 || isTextLike(cell.segment);
  return (
    cell.segment.letters.length > 0 &&
    (contradictsInk(cell) || (isWord && getScore(cell) < MIN_CONFIDENCE_WITHOUT_RETRY))
  );
}

/** Reads the cells of `row` as one line, and again on its own each cell that came out badly. */
export async function recognizeRow(
  context: RecognitionContext,
  row: Segment[],
): Promise<RecognizedCell[]> {
  const retryModes: LineMode[] = row.length > 1 ? ['segmented', 'raw'] : ['raw'];
  const cells: RecognizedCell[] = [];
  for (let cell of await recognizeStrip(context, row, 'segmented')) {
    for (const mode of retryModes) {
      if (!needsRetry(cell)) break;
      const [retry = cell] = await recognizeStrip(context, [cell.segment], mode);
      if (getScore(retry) > getScore(cell)) cell = retry;
    }
    cells.push(cell);
  }
  return cells;
}
