import type { TranslationResult } from '@/features/reports';
import { DAY_PARTS } from '@/features/scanning';
import { parseDecimal } from '@/lib/parse-decimal';

import type { DayPartAmount, ImportLine } from './import.types';
import { getRestriction } from './restriction-rules';

export interface ReportLine extends ImportLine {
  sourceLineId: number;
}

const AMOUNT_PATTERN = /^(\d|\d[.,]\d{1,2}|[1-3]\/[2-4]|\d?[½¼¾])$/;
/** A report's scheme has no unit, so a larger number may be milligrams, drops or insulin units. */
const MAX_AMOUNT = 4;

/** In a table, tabs separate the amounts, and a dash is an empty cell. */
function splitDoseScheme(doseText: string): string[] {
  if (!doseText.includes('\t')) return doseText.split(/\s*[-–]\s*/);
  return doseText.split('\t').map((cell) => (cell === '-' ? '0' : cell));
}

/** Reads `1-0-½` and `1-0-0-1`, also from table cells. Returns no amounts for any other text. */
function parseDoseScheme(doseText: string): DayPartAmount[] {
  const texts = splitDoseScheme(doseText.trim());
  if (texts.length < 3 || texts.length > DAY_PARTS.length) return [];
  const amounts: DayPartAmount[] = [];
  for (const [index, dayPart] of DAY_PARTS.entries()) {
    const text = texts[index] ?? '0';
    const parsed = parseDecimal(text, ',');
    if (!AMOUNT_PATTERN.test(text) || 'error' in parsed || parsed.value > MAX_AMOUNT) return [];
    if (parsed.value > 0) amounts.push({ dayPart, amount: parsed.value, text });
  }
  return amounts;
}

/** Returns the report's medications, without those that it calls discontinued. */
export function toReportLines({
  medications,
  sourceLines,
}: Pick<TranslationResult, 'medications' | 'sourceLines'>): ReportLine[] {
  return medications
    .filter(({ isDiscontinued }) => !isDiscontinued)
    .map(({ name, strength, doseText, instructions, sourceLineId }) => {
      const sourceLine = sourceLines.find(({ id }) => id === sourceLineId);
      const amounts = sourceLine?.isLowConfidence ? [] : parseDoseScheme(doseText ?? '');
      const restriction = getRestriction({
        text: [sourceLine?.text, instructions].join('\n'),
        hasAmounts: amounts.length > 0,
        freeTextDose: amounts.length > 0 ? null : doseText,
        weekday: null,
      });
      return {
        sourceLineId,
        name,
        strength,
        isLabelFromTable: false,
        pzn: null,
        form: 'other',
        unit: null,
        amounts,
        weekday: null,
        doseText,
        instructions:
          restriction && sourceLine ? sourceLine.text.replace(/\s+/g, ' ') : instructions,
        reason: null,
        restriction,
      };
    });
}
