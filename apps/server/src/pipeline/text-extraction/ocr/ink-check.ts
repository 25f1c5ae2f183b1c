import { getBaseline, type Segment } from '../image/segmentation.js';
import { getCenterX, getCenterY, getHeight, getWidth, type Box } from '../layout/box.js';
import { getQuantile, getSum } from '../statistics.js';
import type { RecognizedWord } from './ocr-engine.js';
import type { RecognizedCell } from './row-recognition.js';

// Tesseract drops decimal separators and invents digits at confidences above 90, so numbers are
// also compared with the ink.

const NUMERIC_CELL = /^[-–<>\d.,]*\d[-–<>\d.,]*$/;

function getCompactText({ words }: RecognizedCell): string {
  return words.map((word) => word.text.replaceAll(' ', '')).join('');
}

function countGlyphs(numericText: string): number {
  return numericText.replace(/[-–.,]/g, '').length;
}

/** The dots and commas that stand on the baseline, close between two glyphs of digit height. */
function findSeparatorMarks(segment: Segment): Box[] {
  const letterHeight = getQuantile(segment.letters.map(getHeight), 0.8);
  const baseline = getBaseline(segment);
  const digits = segment.letters.filter((letter) => getHeight(letter) > 0.8 * letterHeight);
  const maxGap = 0.45 * letterHeight;
  return segment.marks.filter(
    (mark) =>
      Math.abs(getCenterY(mark) - baseline) < 0.2 * letterHeight &&
      getWidth(mark) < 0.4 * letterHeight &&
      digits.some((digit) => digit.right <= getCenterX(mark) && digit.right > mark.left - maxGap) &&
      digits.some((digit) => digit.left >= getCenterX(mark) && digit.left < mark.right + maxGap),
  );
}

/** Tesseract's word boxes are approximate, so they may overlap and must be judged together. */
function countSeparatorsNear(words: RecognizedWord[], word: RecognizedWord): number {
  return words
    .filter((other) => other.left <= word.right && other.right >= word.left)
    .flatMap((other) => other.text.match(/[.,:;]/g) ?? []).length;
}

/** Whether the ink of `cell` shows a separator inside a number that was read without it. */
function hasLostSeparator({ segment, words }: RecognizedCell): boolean {
  const marks = findSeparatorMarks(segment);
  return words.some(
    (word) =>
      /\d\d/.test(word.text) &&
      marks.filter((mark) => mark.left > word.left && mark.right < word.right).length >
        countSeparatorsNear(words, word),
  );
}

/** Whether a purely numeric cell was read with more or fewer digits than its ink can hold. */
function hasWrongDigitCount(cell: RecognizedCell): boolean {
  const text = getCompactText(cell);
  if (!NUMERIC_CELL.test(text)) return false;
  const letterHeight = getQuantile(cell.segment.letters.map(getHeight), 0.8);
  const digits = cell.segment.letters.filter((letter) => getHeight(letter) > 0.8 * letterHeight);
  // Touching digits form one component, and a broken digit forms several.
  const maxCount = getSum(
    cell.segment.letters.map(
      (letter) => Math.ceil(getWidth(letter) / (0.7 * letterHeight) - 0.3) || 1,
    ),
  );
  return countGlyphs(text) < digits.length || countGlyphs(text) > maxCount;
}

export function contradictsInk(cell: RecognizedCell): boolean {
  return hasLostSeparator(cell) || hasWrongDigitCount(cell);
}

/** Inserts each lost separator into a purely numeric cell whose glyphs match its text one to one. */
export function restoreSeparators(cell: RecognizedCell): RecognizedCell {
  const { segment, words } = cell;
  const text = getCompactText(cell);
  if (!NUMERIC_CELL.test(text) || countGlyphs(text) !== segment.letters.length) return cell;

  const baseline = getBaseline(segment);
  const separatorsByGlyphIndex = new Map(
    findSeparatorMarks(segment).map((mark) => [
      segment.letters.filter((letter) => getCenterX(letter) < getCenterX(mark)).length - 1,
      mark.bottom - baseline > 0.3 * getHeight(mark) ? ',' : '.',
    ]),
  );
  let glyphIndex = -1;
  const restoredWords = words.map((word) => ({
    ...word,
    text: word.text.replace(/[<>\d]/g, (glyph, offset: number) => {
      glyphIndex += 1;
      const isBetweenDigits = /^\d\d/.test(word.text.slice(offset));
      return glyph + ((isBetweenDigits && separatorsByGlyphIndex.get(glyphIndex)) || '');
    }),
  }));
  return { segment, words: restoredWords };
}

/** Tesseract is erratic about the spaces in `3,5 - 5,1` and `< 35`; the gaps in the ink are not. */
export function restoreRangeSpaces(cell: RecognizedCell): RecognizedCell {
  const { segment, words } = cell;
  const text = words.map((word) => word.text).join(' ');
  const match = /^(?:([\d.,]+) ?([-–])|([<>])) ?([\d.,]+)$/.exec(text);
  if (!match) return cell;
  const [, lowerBound, dash, comparator, bound] = match;

  const ink = [...segment.letters, ...segment.marks].sort(
    (first, second) => first.left - second.left,
  );
  const minSpaceWidth = 0.36 * getQuantile(segment.letters.map(getHeight), 0.8);
  const signIndex = comparator
    ? 0
    : ink.findIndex((box) => getWidth(box) > 1.4 * getHeight(box) && segment.marks.includes(box));
  const hasSpaceAfter = (index: number): boolean =>
    (ink[index + 1]?.left ?? 0) - (ink[index]?.right ?? Infinity) >= minSpaceWidth;
  if (!hasSpaceAfter(signIndex) || (dash && !hasSpaceAfter(signIndex - 1))) return cell;

  const word = {
    text: `${comparator ?? `${lowerBound} ${dash}`} ${bound}`,
    left: segment.left,
    right: segment.right,
    confidence: Math.max(...words.map(({ confidence }) => confidence)),
    characterConfidence: Math.min(...words.map(({ characterConfidence }) => characterConfidence)),
  };
  return { segment, words: [word] };
}
