import { findDates } from '../dates.js';
import type { DatedLine } from '../document-date.js';
import type { DocumentInput } from '../extraction.types.js';
import type { LineSection } from '../section-headings.js';
import { compileKeywords, countWords, foldText, sliceBefore } from '../text-matching.js';
import type { LabToken } from './lab-tokens.js';

export interface SampleContext {
  takenAt: string | null;
  isBloodSample: boolean;
}

const MAX_HEADING_WORD_COUNT = 6;
const SPECIMEN_CONTEXT_LENGTH = 200;

const OTHER_SPECIMEN = compileKeywords(
  '*urin, urin*, harn, harnstatus, harnbefund, harnsediment, u-status, sediment, liquor*, stuhl*, *punktat*, knochenmark*, csf, stool, ecbu, selles',
  'idrar, orina, moczu, мочи, моча, сечі, ούρων, mokraće, البول, ادرار',
);
const BLOOD_HEADING = compileKeywords(
  '*blut*, serum*, plasma, *chemie, hämatolog*, gerinnung*, hormon*, *serologie, elektrolyt*, *diagnostik, *stoffwechsel, schilddrüse*, *werte, blood, chemistry, haematology, hematology, sang*, hémato*, hémogramme, biochimie',
);

/** Returns the date at the start of a line such as `3.9.2024:` or `vom 3.9.2024: Hb 12`. */
function findLeadingDate(
  foldedText: string,
  { language }: DocumentInput,
): string | null | undefined {
  const [date] = findDates(foldedText.slice(0, 30), language);
  return date && /^\s*(?:vom |am )?$/.test(foldedText.slice(0, date.start))
    ? date.isoDate
    : undefined;
}

/** Creates a look-up of the sampling date and the specimen that apply to a result. */
export function createSampleContextLookup(
  input: DocumentInput,
  sections: LineSection[],
  samplingDates: DatedLine[],
): (result: LabToken) => SampleContext {
  const datesByLineId = new Map<number, string | null>();
  for (const { lineId, isoDate } of samplingDates) {
    const isAmbiguous = (datesByLineId.get(lineId) ?? isoDate) !== isoDate;
    datesByLineId.set(lineId, isAmbiguous ? null : isoDate);
  }

  let context: SampleContext = { takenAt: null, isBloodSample: true };
  const contexts = input.lines.map((line) => {
    const foldedText = foldText(line.text);
    const { kind, contentStart = 0 } = sections[line.id] ?? {};
    const isLabSection = kind === 'lab_values';
    const leadingDate = isLabSection ? findLeadingDate(foldedText, input) : undefined;
    if (
      leadingDate !== undefined ||
      (isLabSection && contentStart > 0 && foldedText.includes(':'))
    ) {
      context = { takenAt: leadingDate ?? null, isBloodSample: true };
    }
    const labelledDate = datesByLineId.get(line.id);
    if (labelledDate !== undefined) context = { ...context, takenAt: labelledDate };

    const isHeading =
      countWords(foldedText) <= MAX_HEADING_WORD_COUNT && !/[\d\t,]|neg|pos/.test(foldedText);
    if (contentStart > 0 || (isHeading && BLOOD_HEADING.test(foldedText)))
      context = { ...context, isBloodSample: true };
    if (isHeading && OTHER_SPECIMEN.test(foldedText) && !/blut|serum|blood/.test(foldedText))
      context = { ...context, isBloodSample: false };
    return context;
  });

  return ({ line, start }) => {
    const { takenAt = null, isBloodSample = true } = contexts[line.id] ?? {};
    const sentence =
      sliceBefore(line.text, start, SPECIMEN_CONTEXT_LENGTH)
        .split(/(?<=[\d%l])\. /)
        .at(-1) ?? '';
    return { takenAt, isBloodSample: isBloodSample && !OTHER_SPECIMEN.test(foldText(sentence)) };
  };
}
