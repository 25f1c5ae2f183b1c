import {
  createBirthYearCheck,
  findBirthLabelStart,
  findDates,
} from '../entity-extraction/dates.js';
import { sliceBefore, type Span } from '../entity-extraction/text-matching.js';
import type { LanguageCode } from '../languages.js';
import type { LineText } from './redaction.types.js';

export interface BirthDate extends Span {
  /** Offset of the label, or of the date if it has none. */
  labelStart: number;
}

/** `Frau Muster, Erika, 12.4.1957`: a date that directly follows the patient's name. */
const AFTER_NAME =
  /(?:Herrn?|Frau|Patient(?:in|en)?:?|Name:|Mrs?\.?|Ms\.?|Re:)(?:,?\s\p{Lu}[\p{L}.-]{1,30}){1,4}(?:, | ?\(|\t)$/u;
/** `Muster, Erika` or `Muster Erika` at the start of a cell, as on a patient label. */
const AFTER_BARE_NAME = /(?:^|\t)\p{Lu}[\p{L}-]{1,30}(?:,? \p{Lu}[\p{L}-]{1,30}){1,3}(?:, |\t)$/u;
const BIRTH_SUFFIX = /^ ?(?:г\. ?р|р\. ?н|года рождения|року народження|dogumlu|geborene)/;

function getCellIndex(text: string, offset: number): number {
  return sliceBefore(text, offset, 200).split('\t').length - 1;
}

/** Returns the birth dates of each of `lines`: labelled dates, and their repetitions. */
export function findBirthDates(lines: LineText[], language: LanguageCode): BirthDate[][] {
  const knownDates = new Set<string>();
  const matchesByLine = lines.map(({ foldedText }) => findDates(foldedText, language));
  const isBirthYear = createBirthYearCheck(matchesByLine.flat().map(({ isoDate }) => isoDate));
  const datesByLine = lines.map(({ text, foldedText }, lineIndex) => {
    const cellsAbove = lines[lineIndex - 1]?.foldedText.slice(-200).split('\t') ?? [];
    return (matchesByLine[lineIndex] ?? []).map(({ start, end, isoDate }) => {
      const labelStart = findBirthLabelStart(foldedText, start);
      const isCellStart = start === 0 || text[start - 1] === '\t';
      const cellAbove = isCellStart ? (cellsAbove[getCellIndex(text, start)] ?? '') : '';
      const key = isoDate ?? foldedText.slice(start, end);
      if (
        labelStart !== null ||
        findBirthLabelStart(cellAbove, cellAbove.length) !== null ||
        BIRTH_SUFFIX.test(foldedText.slice(end, end + 20)) ||
        AFTER_NAME.test(sliceBefore(text, start, 80)) ||
        (isoDate !== null &&
          isBirthYear(isoDate) &&
          AFTER_BARE_NAME.test(sliceBefore(text, start, 80)))
      ) {
        knownDates.add(key);
      }
      return { start, end, labelStart: labelStart ?? start, key };
    });
  });
  return datesByLine.map((dates) => dates.filter(({ key }) => knownDates.has(key)));
}
