import type { ExtractedLabValue } from '../../result.schema.js';
import type { DatedLine } from '../document-date.js';
import type { DocumentInput } from '../extraction.types.js';
import { hasDosePattern } from '../medications/dose-patterns.js';
import { assignSections } from '../section-headings.js';
import { foldText } from '../text-matching.js';
import { createAnalyteResolver } from './analyte-resolver.js';
import { tokenizeLine, type LabReading, type LabToken } from './lab-tokens.js';
import { detectDecimalSeparator } from './numbers.js';
import { isSuperseded, parseRunningText } from './running-text.js';
import { createSampleContextLookup, type SampleContext } from './sample-context.js';
import { parseTableHeader, type TableHeader } from './table-header.js';
import { parseTableRows } from './table-rows.js';
import { repairUnit } from './units.js';

const MAX_PRESCRIPTION_LENGTH = 80;

type RangeBounds = [refLow: number | null, refHigh: number | null];

function parseRangeBounds(range: LabToken | undefined): RangeBounds {
  const [first = null, second = null] = range?.numbers ?? [];
  if (range?.comparator) return range.comparator.startsWith('<') ? [null, first] : [first, null];
  return [first, second];
}

/** Returns no bounds if the range was evidently misread, as when OCR loses a decimal separator. */
function getRangeBounds({ result, range, flag }: LabReading): RangeBounds {
  const [refLow, refHigh] = parseRangeBounds(range);
  const [value] = result.kind === 'number' ? result.numbers : [];
  const flagText = flag?.foldedText ?? '';
  const isReversed = refLow !== null && refHigh !== null && refLow > refHigh;
  const hasLeadingZero = /(?<![\d.,'])0\d/.test(range?.foldedText ?? '');
  const contradictsFlag =
    value !== undefined &&
    ((/^[h+↑▲]/.test(flagText) && value < (refHigh ?? -Infinity)) ||
      (/^[l↓▼]/.test(flagText) && value > (refLow ?? Infinity)));
  return isReversed || hasLeadingZero || contradictsFlag ? [null, null] : [refLow, refHigh];
}

function convertReading(
  reading: LabReading,
  { takenAt, isBloodSample }: SampleContext,
): ExtractedLabValue {
  const { parameter, analyteId, result, unit } = reading;
  const [refLow, refHigh] = getRangeBounds(reading);
  const printedValue = result.numbers[0] ?? null;
  // Where the range admits no negative result, a leading minus is the laboratory's `low` flag.
  const hasFlagSign =
    printedValue !== null && refLow !== null && refLow > 0 && /^[+-]/.test(result.foldedText);
  return {
    parameter,
    // The glossary's analytes are those of blood: leukocytes in urine must not join that series.
    analyteId: isBloodSample ? analyteId : null,
    valueText: hasFlagSign ? result.text.slice(1) : result.text,
    value: hasFlagSign ? Math.abs(printedValue) : printedValue,
    comparator: result.comparator,
    unit: unit ? repairUnit(unit.text) : null,
    refLow,
    refHigh,
    takenAt,
    sourceLineId: result.line.id,
  };
}

/** Commas or semicolons between results mark an enumeration, which is running text. */
function isEnumeration(tokens: LabToken[]): boolean {
  return (
    tokens.every(({ cellIndex }) => cellIndex === 0) &&
    tokens.some(({ text }, index) => /^[,;]$/.test(text) && tokens[index - 1]?.kind !== 'word')
  );
}

/** Removes rows that the report prints twice. */
function removeRepetitions(labValues: ExtractedLabValue[]): ExtractedLabValue[] {
  const keys = new Set<string>();
  return labValues.filter((labValue) => {
    const key = JSON.stringify({ ...labValue, sourceLineId: null });
    const isRepetition = keys.has(key);
    keys.add(key);
    return !isRepetition;
  });
}

export function extractLabValues(
  input: DocumentInput,
  samplingDates: DatedLine[],
): ExtractedLabValue[] {
  const { lines, language } = input;
  const foldedTexts = lines.map((line) => foldText(line.text));
  const sections = assignSections(foldedTexts);
  const decimalSeparator = detectDecimalSeparator(foldedTexts, language);
  const resolveAnalyte = createAnalyteResolver(input);
  const getSampleContext = createSampleContextLookup(input, sections, samplingDates);
  const labValues: ExtractedLabValue[] = [];
  const paragraphs: LabToken[][][] = [[]];
  let header: TableHeader | null = null;

  for (const line of lines) {
    const foldedText = foldedTexts[line.id] ?? '';
    const lineHeader = parseTableHeader(foldedText, language);
    if (lineHeader !== null || sections[line.id]?.kind === 'medications') header = lineHeader;
    const isPrescription =
      foldedText.length < MAX_PRESCRIPTION_LENGTH && hasDosePattern(foldedText);
    if (lineHeader !== null || isPrescription) {
      paragraphs.push([]);
      continue;
    }

    const tokens = tokenizeLine(line, decimalSeparator);
    const isRunningText =
      isEnumeration(tokens) || tokens.some((_, index) => isSuperseded(tokens, index));
    const rows = isRunningText ? [] : parseTableRows(tokens, header, resolveAnalyte);
    const isInMedicationList = header === null && sections[line.id]?.kind === 'medications';
    for (const row of rows) {
      // A concentration such as `300 E/ml` is the strength of a medication.
      if (isInMedicationList && row.analyteId === null && !row.range) continue;
      const context = getSampleContext(row.result);
      labValues.push(
        convertReading(row, { ...context, takenAt: header?.takenAt ?? context.takenAt }),
      );
    }
    if (rows.length > 0 || (header !== null && foldedText.includes('\t'))) paragraphs.push([]);
    else paragraphs.at(-1)?.push(tokens);
  }

  const isLabSection = (lineId: number): boolean => sections[lineId]?.kind === 'lab_values';
  for (const paragraph of paragraphs) {
    for (const reading of parseRunningText(paragraph.flat(), isLabSection, resolveAnalyte)) {
      const context = getSampleContext(reading.result);
      // Elsewhere in a letter, a result may be of any date.
      const takenAt = isLabSection(reading.result.line.id) ? context.takenAt : null;
      labValues.push(convertReading(reading, { ...context, takenAt }));
    }
  }
  return removeRepetitions(
    labValues.sort((first, second) => first.sourceLineId - second.sourceLineId),
  );
}
