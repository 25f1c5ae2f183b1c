import type { ExtractedLabValue, SourceLine } from '../../result.schema.js';
import { buildKeywordSource, foldText, WORD_END, type Span } from '../text-matching.js';
import { isCellCount, joinDigitGroups, parseNumber, type DecimalSeparator } from './numbers.js';
import { FLATTENED_POWER_SOURCE, UNIT_SOURCE } from './units.js';

type Comparator = ExtractedLabValue['comparator'];

/** `bound` is a number with a comparator, which is either a result or a one-sided range. */
type TokenKind =
  'date' | 'range' | 'bound' | 'number' | 'unit' | 'textResult' | 'flag' | 'word' | 'punctuation';

export interface LabToken extends Span {
  kind: TokenKind;
  /** As printed, without a footnote marker. */
  text: string;
  foldedText: string;
  line: SourceLine;
  cellIndex: number;
  isCellStart: boolean;
  comparator: Comparator;
  /** One number for `number` and `bound`, two for `range`. */
  numbers: number[];
}

const UNSIGNED = String.raw`(?:[1-9]\d{0,2}(?:[.,']\d{3}){1,3}(?:[.,]\d{1,4})?(?!\d)|\d{1,9}(?:[.,]\d{1,6})?)(?![.,]?\d)`;
const NUMBER = `[+-]?${UNSIGNED}`;
const RANGE_SEPARATOR = String.raw`\.?[ \t]?(?:-{1,2}|~|\.{2,3}|bis|to|a|до)[ \t]?`;
const UPPER_BOUND = buildKeywordSource(
  "bis, bis zu, unter, kleiner, up to, below, less than, jusqu'à, inf.à, inférieur à, inférieure à, hasta, fino a, até, до, έως",
);
const LOWER_BOUND = buildKeywordSource(
  'ab, über, größer, above, greater than, sup.à, supérieur à, supérieure à, более, понад',
);
const TEXT_RESULT = buildKeywordSource(
  'negativ*, positiv*, neg., pos., schwach positiv, grenzwertig, nicht nachweisbar, nachweisbar, nicht nachgewiesen, nicht reaktiv, reaktiv, wert folgt, folgt, spur, spuren',
  'not detected, detected, non-reactive, nonreactive, reactive, trace, pending, négatif, positif, absence, présence',
  'pozitif, ujemny, dodatni, отрицательн*, положительн*, не обнаружен*, негативн*, позитивн*, не виявлено, pozitiv*, αρνητικ*, θετικ*, سلبي, إيجابي, منفی, مثبت',
);

/** In order of precedence. */
const TOKEN_SOURCES: [TokenKind, string][] = [
  // An arrow, which would otherwise read as a flag and a lower bound.
  ['punctuation', '--?>'],
  [
    'word',
    String.raw`(?:ca|cyfra)[ -]?(?:125|15-3|19-9|72-4|21-1)(?![\d.,])|1,25(?=[ -]?\(?(?:oh|di))|[<>] ?1 ?: ?\d{2,5}`,
  ],
  [
    'date',
    String.raw`\d{1,2}[./]\d{1,2}[./]\d{2,4}|\d{4}-\d\d-\d\d|\d{1,2}:\d\d(?::\d\d)?(?!\d)|\d{1,2}/\d{2,4}(?!\d)`,
  ],
  [
    'unit',
    String.raw`(?:${UNIT_SOURCE}|(?<=\d[\s|]{1,3})(?:${FLATTENED_POWER_SOURCE}))(?:(?<=%)|(?![\p{L}\d]|-\p{L}))`,
  ],
  [
    'range',
    String.raw`(?!\d[\d.,]{0,9}\t-\t)(?<low>${NUMBER})${RANGE_SEPARATOR}(?<high>${NUMBER})(?! ?- ?\d)`,
  ],
  [
    'bound',
    String.raw`(?<comparator>[<>]=?|[≤≥]|(?<=/\p{L}{1,3}\t|%\t)-(?= )|${UPPER_BOUND}|(?<lowerBound>${LOWER_BOUND})) ?(?<limit>${NUMBER})`,
  ],
  ['textResult', String.raw`${TEXT_RESULT}|1 ?: ?\d{2,5}`],
  [
    'number',
    String.raw`(?<!(?<!\p{L})[oil][.,])(?<single>${NUMBER})(?=(?:${UNIT_SOURCE}|[hl])${WORD_END}(?<!\dh)|%|(?!-?\p{L}|-\d))`,
  ],
  ['flag', String.raw`[-+*!↑↓▲▼]{1,3}|(?:hh?|ll?|n)(?![\p{L}\d.-])`],
  ['word', String.raw`[\p{L}\d](?:[\p{L}\p{M}\d]|[-/'.](?=[\p{L}\d])){0,60}`],
  ['punctuation', String.raw`[^\s|]`],
];
const TOKEN_PATTERN = new RegExp(
  TOKEN_SOURCES.map(([, source], index) => `(?<token${index}>${source})`).join('|'),
  'gu',
);
const CELL_SEPARATOR = /[\t|]| {3}/;

/** Blanks out footnote markers such as the `2)` of `4.6-18.72)`. Preserves all offsets. */
function removeFootnoteMarkers(text: string): string {
  let depth = 0;
  return text.replace(/\(|(?<=\d ?)\d\)|\)/g, (match) => {
    if (match === '(') depth += 1;
    else if (depth > 0) depth -= 1;
    else return ' '.repeat(match.length);
    return match;
  });
}

function parseComparator({
  comparator,
  lowerBound,
}: Record<string, string | undefined>): Comparator {
  if (comparator === undefined) return null;
  if (comparator === '≤' || comparator === '<=') return '<=';
  if (comparator === '≥' || comparator === '>=') return '>=';
  return comparator === '>' || lowerBound ? '>' : '<';
}

export function tokenizeLine(line: SourceLine, decimalSeparator: DecimalSeparator): LabToken[] {
  const foldedText = joinDigitGroups(foldText(line.text));
  let cellIndex = 0;
  let previousEnd = 0;
  return Array.from(removeFootnoteMarkers(foldedText).matchAll(TOKEN_PATTERN), (match, index) => {
    const groups = match.groups ?? {};
    const [start, end] = [match.index + match[0].search(/\S/), match.index + match[0].length];
    const isCellStart = index === 0 || CELL_SEPARATOR.test(foldedText.slice(previousEnd, start));
    if (isCellStart && index > 0) cellIndex += 1;
    previousEnd = end;
    return {
      kind: TOKEN_SOURCES.find((_, kindIndex) => groups[`token${kindIndex}`])?.[0] ?? 'punctuation',
      start,
      end,
      text: line.text.slice(start, end),
      foldedText: foldedText.slice(start, end),
      line,
      cellIndex,
      isCellStart,
      comparator: parseComparator(groups),
      numbers: [groups.low, groups.high, groups.limit, groups.single]
        .filter((numberText) => numberText !== undefined)
        .map((numberText) =>
          parseNumber(numberText, isCellCount(foldedText, end) ? null : decimalSeparator),
        ),
    };
  });
}

export function isResultToken(token: LabToken): boolean {
  if (token.kind === 'bound') return /^[<>≤≥]/.test(token.text);
  return token.kind === 'number' || token.kind === 'textResult';
}

/** Returns the printed text from the first to the last of `tokens`. */
export function joinTokens(tokens: LabToken[]): string {
  return tokens
    .map(
      (token, index) =>
        (index > 0 && tokens[index - 1]?.end !== token.start ? ' ' : '') + token.text,
    )
    .join('');
}

/** One result with the tokens that describe it, before conversion to the result schema. */
export interface LabReading {
  parameter: string;
  analyteId: string | null;
  result: LabToken;
  unit: LabToken | undefined;
  range: LabToken | undefined;
  /** The laboratory's own mark beside the result, such as `H` or `↓`. */
  flag?: LabToken;
}

export type AnalyteResolver = (name: string) => string | null;
