import type { ExtractedLabValue } from '../../result.schema.js';
import type { DatedLine } from '../document-date.js';
import type { DocumentInput } from '../extraction.types.js';
import { hasDosePattern } from '../medications/dose-patterns.js';
import { assignSections } from '../section-headings.js';
import { foldText } from '../text-matching.js';
import { createAnalyteResolver } from './analyte-resolver.js';
import { tokenizeLine, type LabReading, type LabToken } from './lab-tokens.js';
import { detectDecimalSeparator } from './numbers.js';
import { parseRunningText } from './running-text.js';
import { parseTableHeader, type TableHeader } from './table-header.js';
import { parseTableRows } from './table-rows.js';
import { repairUnit } from './units.js';

function getRangeBounds(range: LabToken | undefined): [number | null, number | null] {
  const [first = null, second = null] = range?.numbers ?? [];
  if (range?.comparator) return range.comparator.startsWith('<') ? [null, first] : [first, null];
  // A reversed range results from a misread digit or separator.
  return first !== null && second !== null && first <= second ? [first, second] : [null, null];
}

function convertReading(
  { parameter, analyteId, result, unit, range }: LabReading,
  takenAt: string | null,
): ExtractedLabValue {
  const [refLow, refHigh] = getRangeBounds(range);
  const printedValue = result.numbers[0] ?? null;
  // Where the range admits no negative result, a leading minus is the laboratory's `low` flag.
  const hasFlagSign =
    printedValue !== null && refLow !== null && refLow > 0 && /^[+-]/.test(result.foldedText);
  return {
    parameter,
    analyteId,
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

export function extractLabValues(
  input: DocumentInput,
  samplingDates: DatedLine[],
): ExtractedLabValue[] {
  const { lines, language } = input;
  const foldedTexts = lines.map((line) => foldText(line.text));
  const sections = assignSections(foldedTexts);
  const decimalSeparator = detectDecimalSeparator(foldedTexts, language);
  const resolveAnalyte = createAnalyteResolver(input);
  const samplingDatesByLineId = new Map(
    samplingDates.map(({ lineId, isoDate }) => [lineId, isoDate]),
  );
  const labSectionDates = new Map<number, string | null>();
  const labValues: ExtractedLabValue[] = [];
  const paragraphs: LabToken[][][] = [[]];
  let header: TableHeader | null = null;
  let samplingDate: string | null = null;

  for (const [lineIndex, line] of lines.entries()) {
    const foldedText = foldedTexts[lineIndex] ?? '';
    const section = sections[lineIndex];
    const startsLabSection =
      section?.kind === 'lab_values' &&
      section.contentStart > 0 &&
      !/^labor(?:befund)?$/.test(section.heading);
    samplingDate = samplingDatesByLineId.get(line.id) ?? (startsLabSection ? null : samplingDate);
    const lineHeader = parseTableHeader(foldedText, language);
    if (lineHeader !== null || section?.kind === 'medications') header = lineHeader;
    if (lineHeader !== null || (hasDosePattern(foldedText) && foldedText.length < 80)) {
      paragraphs.push([]);
      continue;
    }

    const tokens = tokenizeLine(line, decimalSeparator);
    const rows = isEnumeration(tokens) ? [] : parseTableRows(tokens, header, resolveAnalyte);
    const takenAt = header?.takenAt ?? samplingDate;
    labValues.push(...rows.map((row) => convertReading(row, takenAt)));
    if (rows.length > 0 || (header !== null && foldedText.includes('\t'))) paragraphs.push([]);
    else paragraphs.at(-1)?.push(tokens);
    if (section?.kind === 'lab_values') labSectionDates.set(line.id, samplingDate);
  }

  for (const paragraph of paragraphs) {
    const readings = parseRunningText(
      paragraph.flat(),
      (lineId) => labSectionDates.has(lineId),
      resolveAnalyte,
    );
    for (const reading of readings) {
      labValues.push(convertReading(reading, labSectionDates.get(reading.result.line.id) ?? null));
    }
  }
  return labValues.sort((first, second) => first.sourceLineId - second.sourceLineId);
}
