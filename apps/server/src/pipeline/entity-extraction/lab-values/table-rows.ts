import { compileKeywords, countWords, foldText } from '../text-matching.js';
import {
  isResultToken,
  joinTokens,
  type AnalyteResolver,
  type LabReading,
  type LabToken,
} from './lab-tokens.js';
import type { TableHeader } from './table-header.js';

const MAX_ROW_TOKEN_COUNT = 80;
const MAX_PARAMETER_WORD_COUNT = 8;
const MAX_NAME_TOKEN_COUNT = 20;
const VITAL_SIGN_UNIT = /^(?:\/ ?min|mm(?!o)|bpm|cm|kg)/;
/** Stands in the first cell of the first row of a susceptibility test. */
const GROUP_LABEL = /^(?:antibiogram|resistogram)/;
const SEX_LABEL =
  /^(?:m|w|f|manner|frauen|mannlich|weiblich|male|female|men|women|hommes?|femmes?)$/;
const NON_PARAMETER = compileKeywords(
  'seite, page, version, tel., telefon, fax, *nummer, nr., alter, age, datum, date, ziel*, target, *ziffer, referenz*, normbereich, normwert*, gewicht, größe',
  // Legends that explain a result.
  '*mangel, optimal, normal, erhöht, erniedrigt, *diabetes, männer, frauen, kinder, graubereich, *risiko, deficien*, desirable, borderline, carence',
);

/** Returns the index of the first token after the parameter name, or -1. */
function findDataStart(tokens: LabToken[]): number {
  const nameStart = tokens.findIndex(({ kind }) => kind === 'word');
  if (nameStart < 0) return -1;
  const isData = (token: LabToken, index: number): boolean =>
    index > nameStart && (isResultToken(token) || token.kind === 'range' || token.kind === 'bound');
  const firstIndex = tokens.findIndex(isData);
  const cellIndex = tokens.findIndex(
    (token, index) => isData(token, index) && token.cellIndex > (tokens[nameStart]?.cellIndex ?? 0),
  );
  // A number inside the name cell belongs to the name if a later cell holds the result.
  const isNumberInName =
    cellIndex >= 0 &&
    (tokens[cellIndex]?.kind !== 'bound' || tokens[cellIndex + 1]?.kind === 'unit') &&
    tokens[cellIndex]?.kind !== 'range' &&
    !/[.,]/.test(tokens[firstIndex]?.text ?? '') &&
    tokens[firstIndex + 1]?.kind !== 'unit';
  return isNumberInName ? cellIndex : firstIndex;
}

/** Returns the index at which the row of a second page column starts, or `tokens.length`. */
function findNextRowStart(
  tokens: LabToken[],
  dataStart: number,
  resolveAnalyte: AnalyteResolver,
): number {
  const nextStart = tokens.findIndex((token, index) => {
    if (index <= dataStart || token.kind !== 'word' || tokens[index - 1]?.kind === 'punctuation')
      return false;
    const rest = tokens.slice(index);
    const resultIndex = rest.findIndex(isResultToken);
    if (resultIndex < 0 || SEX_LABEL.test(token.foldedText)) return false;
    const countRanges = (row: LabToken[]): number =>
      row.filter(({ kind }) => kind === 'range' || kind === 'bound').length;
    const hasOwnRange =
      token.isCellStart &&
      countRanges(tokens.slice(dataStart, index)) > 0 &&
      countRanges(rest.slice(resultIndex + 1)) > 0;
    return hasOwnRange || resolveAnalyte(joinTokens(rest.slice(0, resultIndex))) !== null;
  });
  return nextStart < 0 ? tokens.length : nextStart;
}

function selectParameter(
  nameTokens: LabToken[],
  resolveAnalyte: AnalyteResolver,
): Pick<LabReading, 'parameter' | 'analyteId'> {
  const names = [
    ...new Set(
      nameTokens
        .filter(({ kind, foldedText }) => kind === 'word' && !GROUP_LABEL.test(foldedText))
        .map(({ cellIndex }) => cellIndex),
    ),
  ].map((cellIndex) =>
    joinTokens(nameTokens.filter((token) => token.cellIndex === cellIndex)).replace(
      /^[-•*·\s]+|[\s:=(*+!-]{1,8}$|\.{2,}/g,
      '',
    ),
  );
  // Further cells hold the method or the material, or follow the laboratory's own short code.
  const parameter =
    (/^[A-Z\d]{2,6}$/.test(names[0] ?? '')
      ? names.findLast((name) => resolveAnalyte(name))
      : undefined) ??
    names[0] ??
    '';
  return { parameter, analyteId: resolveAnalyte(parameter) };
}

function selectRange(tokens: LabToken[], result: LabToken): LabToken | undefined {
  const ranges = tokens.filter(
    (token) => token !== result && (token.kind === 'range' || token.kind === 'bound'),
  );
  const twoSidedRanges = ranges.filter(({ kind }) => kind === 'range');
  // Ranges by sex, age or cycle phase: the document does not say which one applies.
  const isConditional =
    twoSidedRanges.length > 1 ||
    (ranges.length > 1 && tokens.some(({ foldedText }) => SEX_LABEL.test(foldedText)));
  return isConditional ? undefined : (twoSidedRanges[0] ?? ranges[0]);
}

function selectResultAndRange(
  data: LabToken[],
  header: TableHeader | null,
): Pick<LabReading, 'result' | 'range'> | null {
  const leadingRange = header?.isRangeBeforeResult
    ? data.find(({ kind }) => kind === 'range' || kind === 'bound')
    : undefined;
  const results = data.filter((token) => isResultToken(token) && token !== leadingRange);
  const { resultColumnCount = 1, currentResultIndex = 0, takenAt = null } = header ?? {};
  const numberCount = results.filter(({ kind }) => kind !== 'bound').length;
  const cellCount =
    results.length -
    (!leadingRange && numberCount < results.length && !data.some(({ kind }) => kind === 'range')
      ? 1
      : 0);
  // An empty cell leaves no trace in the text, so the date of the remaining results is unknown.
  if (takenAt !== null && cellCount < resultColumnCount) return null;
  const resultIndex = Math.min(currentResultIndex, Math.max(0, cellCount - 1));
  const result = results[resultIndex];
  if (result === undefined) return null;
  const previousResults = results.slice(0, resultIndex);
  return {
    result,
    range:
      leadingRange ??
      selectRange(
        data.filter((token) => !previousResults.includes(token)),
        result,
      ),
  };
}

function selectUnit(
  tokens: LabToken[],
  result: LabToken,
  header: TableHeader | null,
): LabToken | undefined {
  const following = tokens.slice(tokens.indexOf(result) + 1).filter(({ kind }) => kind !== 'flag');
  const [next, afterNext] = following;
  const isUnknownUnit =
    header?.hasUnitColumn &&
    result.kind !== 'textResult' &&
    next?.kind === 'word' &&
    next.isCellStart &&
    next.text.length <= 10 &&
    afterNext?.kind !== 'word' &&
    !/^(?:normal|hoch|niedrig|erhoht|high|low)/.test(next.foldedText);
  return (
    following.find(({ kind }) => kind === 'unit') ??
    tokens.find(
      ({ kind, isCellStart, cellIndex }) => kind === 'unit' && isCellStart && cellIndex > 0,
    ) ??
    (isUnknownUnit ? next : undefined)
  );
}

/** Returns the graded result of a test strip, as in `Eiweiß ++ negativ`, which reads as a flag. */
function findGradedResult(nameTokens: LabToken[], data: LabToken[]): LabToken | undefined {
  const last = nameTokens.at(-1);
  const [reference, ...rest] = data;
  const isGraded =
    last?.isCellStart &&
    /^\+{1,3}$/.test(last.text) &&
    reference?.isCellStart &&
    /^neg/.test(reference.foldedText) &&
    !rest.some(isResultToken);
  return isGraded ? { ...last, kind: 'textResult' } : undefined;
}

/** Tells a result row from other lines with a name and a number, such as opening hours. */
function isResultRow(
  { parameter, analyteId, result, unit, range }: LabReading,
  data: LabToken[],
  header: TableHeader | null,
): boolean {
  const trailingWordCount = data.filter(
    (token) => token.kind === 'word' && token.cellIndex === result.cellIndex,
  ).length;
  if (countWords(parameter) > MAX_PARAMETER_WORD_COUNT || trailingWordCount > (range ? 3 : 1))
    return false;
  const hasCells = result.cellIndex > 0;
  if (analyteId !== null) {
    return (
      result.kind === 'textResult' ||
      Boolean(range ?? unit) ||
      (hasCells && trailingWordCount === 0)
    );
  }
  if (parameter.length < 2 || /[:;]/.test(parameter) || NON_PARAMETER.test(foldText(parameter)))
    return false;

  const isInTable = header !== null && hasCells;
  if (result.kind === 'textResult') {
    return isInTable || (hasCells && data.filter(({ kind }) => kind === 'textResult').length > 1);
  }
  if (range)
    return (
      isInTable ||
      (unit?.kind === 'unit' &&
        (hasCells || header !== null || (countWords(parameter) <= 4 && /[/%]/.test(unit.text))))
    );
  if (unit === undefined || VITAL_SIGN_UNIT.test(unit.foldedText)) return false;
  return unit.text.includes('/')
    ? hasCells || (header !== null && trailingWordCount === 0)
    : isInTable;
}

function parseRow(
  tokens: LabToken[],
  dataStart: number,
  header: TableHeader | null,
  resolveAnalyte: AnalyteResolver,
): LabReading | null {
  const nameTokens = tokens.slice(0, dataStart);
  const data = tokens.slice(dataStart);
  const selection = selectResultAndRange(data, header);
  if (selection === null || nameTokens.length > MAX_NAME_TOKEN_COUNT) return null;
  const result = findGradedResult(nameTokens, data) ?? selection.result;
  const lastNameToken = nameTokens.at(-1);
  const unitBeforeResult =
    lastNameToken?.kind === 'unit' &&
    (lastNameToken.text.includes('/') || lastNameToken.isCellStart)
      ? nameTokens.pop()
      : undefined;
  // In `CRP | mg/l | < 5`, the result is missing and the bound is the range.
  if (unitBeforeResult && result.kind === 'bound' && selection.range === undefined) return null;
  if (nameTokens.length > 1 && lastNameToken?.kind === 'flag') nameTokens.pop();

  const reading = {
    ...selectParameter(nameTokens, resolveAnalyte),
    result,
    range: selection.range,
    unit: unitBeforeResult ?? selectUnit(tokens, selection.result, header),
    // Beside previous results, a flag may belong to one of them.
    flag:
      data.filter(({ kind }) => kind === 'number').length === 1
        ? data.find(({ kind }) => kind === 'flag')
        : undefined,
  };
  return isResultRow(reading, data, header) ? reading : null;
}

/** Reads `tokens` as one table row, or as two on a page with two columns. */
export function parseTableRows(
  tokens: LabToken[],
  header: TableHeader | null,
  resolveAnalyte: AnalyteResolver,
): LabReading[] {
  const dataStart = tokens.length > MAX_ROW_TOKEN_COUNT ? -1 : findDataStart(tokens);
  if (dataStart < 0) return [];
  const nextRowStart = findNextRowStart(tokens, dataStart, resolveAnalyte);
  const reading = parseRow(tokens.slice(0, nextRowStart), dataStart, header, resolveAnalyte);
  const nextReadings = parseTableRows(tokens.slice(nextRowStart), header, resolveAnalyte);
  return reading ? [reading, ...nextReadings] : nextReadings;
}
