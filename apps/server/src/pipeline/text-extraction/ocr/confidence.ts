import { getSum } from '../statistics.js';
import type { RecognizedWord } from './ocr-engine.js';
import type { RecognizedCell } from './row-recognition.js';
import { contradictsInk } from './ink-check.js';

// Character confidences lie between 75, a guess, and 100.
const MIN_LETTER_CONFIDENCE = 91;
const MIN_DIGIT_CONFIDENCE = 94;
/** Below this mean, so much of a page is wrong that none of its numbers can be trusted. */
const MIN_TRUSTED_PAGE_CONFIDENCE = 75;
/** Tesseract misreads these at high confidence: as each other, as Western digits or as letters. */
const EASTERN_ARABIC_DIGIT = /[\u0660-\u0669\u06F0-\u06F9]/;
/** `II-III` in a sans-serif font. */
const MISREAD_ROMAN_RANGE = /^1{1,2}-1{2,3}\W*$/;
/** The models lack `½` and `¼`, and read `%`, `Y2` or `V2` in doses such as `½-0-1` or `1 ½ Tbl.`. */
const MISREAD_DOSE_FRACTION =
  /(?:%|[YV][24a])(?: ?- ?\S{1,3} ?-| (?:Tbl|Tab|ML|Amp|Btl|Beutel|Messl))|- ?\S{1,3} ?- ?\d?(?:%|[YV][24a])|- ?(?:%|[YV][24a]) ?-/;
/** Such a unit scores low only because `l`, `I`, `i` and `1` look alike; it has one meaning. */
const UNAMBIGUOUS_UNIT = /^(?:mg|ng|mmol|mU)\/[dm]?[lLIi1][.,)]?$|^g\/d[lLIi1][.,)]?$/;

/** The mean confidence per character, from 0 to 100. */
export function getMeanConfidence(words: RecognizedWord[]): number {
  const characterCount = getSum(words.map(({ text }) => text.length));
  const confidenceSum = getSum(words.map(({ text, confidence }) => text.length * confidence));
  return characterCount === 0 ? 0 : confidenceSum / characterCount;
}

function isDoubtfulWord({ text, characterConfidence }: RecognizedWord): boolean {
  if (MISREAD_ROMAN_RANGE.test(text)) return true;
  if (UNAMBIGUOUS_UNIT.test(text)) return false;
  const isNumber = /^[^\p{L}]*\d/u.test(text) || /\d\d/.test(text);
  return characterConfidence < (isNumber ? MIN_DIGIT_CONFIDENCE : MIN_LETTER_CONFIDENCE);
}

function isDoubtfulCell(cell: RecognizedCell): boolean {
  if (cell.segment.letters.length === 0) return false;
  if (MISREAD_DOSE_FRACTION.test(cell.words.map(({ text }) => text).join(' '))) return true;
  return cell.words.length === 0 || cell.words.some(isDoubtfulWord) || contradictsInk(cell);
}

/** The cells of a page whose numbers or words may be misread. */
export function findDoubtfulCells(cells: RecognizedCell[]): Set<RecognizedCell> {
  const words = cells.flatMap((cell) => cell.words);
  const hasEasternDigits = words.some(({ text }) => EASTERN_ARABIC_DIGIT.test(text));
  const isPageDoubtful = getMeanConfidence(words) < MIN_TRUSTED_PAGE_CONFIDENCE;
  const isDoubtfulOnPage = ({ text }: RecognizedWord): boolean =>
    hasEasternDigits ? /[\p{Nd}A-Za-z]/u.test(text) : isPageDoubtful && /\d/.test(text);
  return new Set(cells.filter((cell) => isDoubtfulCell(cell) || cell.words.some(isDoubtfulOnPage)));
}
