import type { Segment } from '../image/segmentation.js';
import {
  containsCenter,
  getBoundingBox,
  getHeight,
  getVerticalOverlap,
  getWidth,
} from '../layout/box.js';
import { getQuantile, getSum } from '../statistics.js';
import { getMeanConfidence } from './confidence.js';
import type { RecognizedCell } from './row-recognition.js';

const MIN_TEXT_CONFIDENCE = 60;

/** Whether `segment` has the shape of a word: glyphs close together in a line. */
export function isTextLike(segment: Segment): boolean {
  const inkWidth = getSum(segment.letters.map(getWidth));
  return inkWidth >= 2.5 * getHeight(segment) && inkWidth >= 0.45 * getWidth(segment);
}

function isCertainText({ words }: RecognizedCell): boolean {
  return (
    getMeanConfidence(words) >= MIN_TEXT_CONFIDENCE &&
    words.some((word) => /[\p{L}\p{N}]{3}|\d[.,]?\d/u.test(word.text))
  );
}

/** Dirt and remains of rules read as bars and quotes, or as a `1` that is too thin to be one. */
function isSpeck({ segment, words }: RecognizedCell): boolean {
  const text = words.map((word) => word.text).join('');
  const isThinBar = getWidth(segment) < 0.25 * getHeight(segment) && segment.letters.length > 0;
  return isThinBar ? !/^[Il]$/.test(text) : /^[|!¦_.,:;'"`´‘’‚„“”[\]{}\\]+$/.test(text);
}

/** A flag, a unit or a one-digit value in the first or last column of a table. */
function isCellOfTableRow(
  { segment, words }: RecognizedCell,
  certainCells: RecognizedCell[],
): boolean {
  const neighbors = certainCells.filter(
    (other) => getVerticalOverlap(segment, other.segment) > 0.6 * getHeight(segment),
  );
  return neighbors.length >= 2 && words.length > 0;
}

/**
 * Drops specks, and short marks outside the text area that read as nothing definite: punch holes,
 * logos and the surface around the page. Whatever has the shape of a word stays.
 */
export function removeClutter(cells: RecognizedCell[]): RecognizedCell[] {
  const certainCells = cells.filter(isCertainText);
  const bounds = getBoundingBox(certainCells.map((cell) => cell.segment));
  // List numbers hang to the side of the text.
  const margin =
    3 *
    getQuantile(
      certainCells.map((cell) => getHeight(cell.segment)),
      0.5,
    );
  const textArea = { ...bounds, left: bounds.left - margin, right: bounds.right + margin };
  return cells.filter(
    (cell) =>
      !isSpeck(cell) &&
      (containsCenter(textArea, cell.segment) ||
        (isTextLike(cell.segment) && cell.segment.letters.length >= 3) ||
        isCellOfTableRow(cell, certainCells)),
  );
}
