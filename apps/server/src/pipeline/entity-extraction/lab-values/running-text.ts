import { compileKeywords } from '../text-matching.js';
import {
  isResultToken,
  joinTokens,
  type AnalyteResolver,
  type LabReading,
  type LabToken,
} from './lab-tokens.js';

const MAX_NAME_TOKEN_COUNT = 5;
const MAX_FILLER_TOKEN_COUNT = 6;

/** Words that may stand between an analyte and its result. */
const FILLER = compileKeywords(
  'von, mit, bei, auf, lag, liegt, war, ist, betrug, beträgt, blieb, stieg, fiel, sank, wert, aktuell, zuletzt, initial, jetzt, leicht, deutlich, erhöht, erniedrigt, stabil, normwertig, aufnahme, entlassung, max., maximal, ca.',
  'of, was, is, at, to, level, elevated, raised, low, stable, à, de, est, était, en, di, era, a',
);
/** Marks a threshold or a treatment goal, which is not a measurement. */
const THRESHOLD = compileKeywords(
  'ziel*, *ziel, *zielwert, angestrebt*, anstreben, anzustreben, falls, wenn, sollte, target, goal, aim, if, objectif, cible',
);
const RANGE_LABEL = /^(?:[([,:.]|n|norm\p{L}*|ref\p{L}*|nb|nw)$/u;
/** Leads from an earlier result to a later one. */
const CHANGE = /^(?:auf|to|--?>|→)$/;
const UNITLESS_ANALYTE = /^(?:inr|ph)$/i;

/** Whether `tokens[index]` is the `120` of `von 120 auf 14` or of `120 mg/l -> 14 mg/l`. */
export function isSuperseded(tokens: LabToken[], index: number): boolean {
  const changeIndex = index + (tokens[index + 1]?.kind === 'unit' ? 2 : 1);
  return (
    tokens[index]?.kind === 'number' &&
    CHANGE.test(tokens[changeIndex]?.foldedText ?? '') &&
    tokens[changeIndex + 1]?.kind === 'number'
  );
}

function findAnalyteBefore(
  tokens: LabToken[],
  resultIndex: number,
  resolveAnalyte: AnalyteResolver,
): { parameter: string; analyteId: string; startIndex: number } | null {
  for (let end = resultIndex; end > 0 && end >= resultIndex - MAX_FILLER_TOKEN_COUNT; end -= 1) {
    for (let start = Math.max(0, end - MAX_NAME_TOKEN_COUNT); start < end; start += 1) {
      const nameTokens = tokens.slice(start, end);
      if (
        nameTokens[0]?.kind !== 'word' ||
        nameTokens.some((token) => isResultToken(token) || /^[,;:]$/.test(token.text))
      )
        continue;
      const parameter = joinTokens(nameTokens);
      const analyteId = resolveAnalyte(parameter);
      if (analyteId !== null) return { parameter, analyteId, startIndex: start };
    }
    const skipped = tokens[end - 1];
    const isEarlierResult =
      isSuperseded(tokens, end - 1) || (skipped?.kind === 'unit' && isSuperseded(tokens, end - 2));
    if (
      !skipped ||
      !(
        isEarlierResult ||
        CHANGE.test(skipped.foldedText) ||
        /^[:=(]$/.test(skipped.text) ||
        FILLER.test(skipped.foldedText)
      )
    )
      return null;
  }
  return null;
}

function findRangeAfter(following: LabToken[]): LabToken | undefined {
  const rangeIndex = following.findIndex(
    (token) => token.kind !== 'flag' && !RANGE_LABEL.test(token.foldedText),
  );
  const range = following[rangeIndex];
  const isEnclosed = following
    .slice(0, rangeIndex)
    .some(({ text }) => text === '(' || text === '[');
  return isEnclosed && (range?.kind === 'range' || range?.kind === 'bound') ? range : undefined;
}

/**
 * Finds results of known analytes in consecutive lines of running text.
 * A result needs a unit unless `isLabSection` holds for its line.
 */
export function parseRunningText(
  tokens: LabToken[],
  isLabSection: (lineId: number) => boolean,
  resolveAnalyte: AnalyteResolver,
): LabReading[] {
  return tokens.flatMap((result, index) => {
    if (!isResultToken(result) || isSuperseded(tokens, index)) return [];
    const next = tokens[index + 1];
    const unit = next?.kind === 'unit' ? next : undefined;
    const isListItem =
      next === undefined || next.kind === 'punctuation' || next.line !== result.line;
    if (
      (unit === undefined && !isListItem && result.kind !== 'textResult') ||
      /\/ ?(?:d|kg)$/.test(unit?.foldedText ?? '')
    )
      return [];

    const analyte = findAnalyteBefore(tokens, index, resolveAnalyte);
    if (analyte === null) return [];
    const { parameter, analyteId, startIndex } = analyte;
    const needsUnit =
      result.kind !== 'textResult' &&
      !UNITLESS_ANALYTE.test(parameter) &&
      !isLabSection(result.line.id);
    const context = [
      ...tokens.slice(Math.max(0, startIndex - 3), index),
      ...tokens.slice(index + 1, index + 3),
    ];
    if (
      (needsUnit && unit === undefined) ||
      context.some(({ foldedText }) => THRESHOLD.test(foldedText))
    )
      return [];
    const rangeStart = index + (unit ? 2 : 1);
    return [
      {
        parameter,
        analyteId,
        result,
        unit,
        range: findRangeAfter(tokens.slice(rangeStart, rangeStart + 6)),
      },
    ];
  });
}
