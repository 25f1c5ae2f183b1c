import { findSpans, foldText, sliceBefore, type Span } from '../text-matching.js';
import { DISCONTINUED, DOSAGE_FORM, NON_NAME } from './medication-keywords.js';

export interface NameCandidate extends Span {
  /** The glossary lists the name as an ingredient, or it carries a trademark sign. */
  isKnownDrug: boolean;
}

const MAX_NAME_LENGTH = 80;
/** Admits `!`, which OCR reads in place of `l` or beside it. */
const WORD = String.raw`\p{L}[\p{L}\d®™!/+-]{0,40}\.?`;
const TRADEMARKED_NAME = /(?<![\p{L}-])\p{Lu}[\p{L}-]{2,30}[®™]/gu;
/** Up to four words and a parenthesis, directly before a strength or a dose. */
const NAME_BEFORE_AMOUNT = new RegExp(
  String.raw`(?<![\p{L}\d])(?:${WORD} ){0,3}${WORD}(?: ?[({][^()]{1,40}\))?(?: \d{1,5})?(?=[ \t:|.]{1,4}$)`,
  'u',
);
const LIST_ITEM_NAME = new RegExp(
  String.raw`^[\s•*·-]{0,4}(?:\d{1,2}[.)]\s)?(?<value>${WORD}(?: ${WORD}){0,2}?)(?=\t|$| [\d½(]| \p{Ll})`,
  'du',
);
const NAME_SUFFIX =
  /^(?:retard|ret\.?|forte|mite|comp\.?|plus|akut|depot|duo|uno|protect|zok|spray|glargin|lispro|aspart|sodium|xl|mr|lp)$/i;

/** Drops leading words that cannot be part of a name. Returns `null` if none is left. */
function trimToName(text: string, span: Span, allowsLowerCase = false): Span | null {
  let start: number | null = null;
  const [wordText = ''] = text.slice(span.start, span.end).split(/[({]/);
  for (const { 0: word, index } of wordText.matchAll(/\S+/g)) {
    const foldedWord = foldText(word);
    if (
      start !== null &&
      (NAME_SUFFIX.test(word) || DOSAGE_FORM.test(foldedWord) || /^\d/.test(word))
    )
      continue;
    const isNameWord =
      (allowsLowerCase || /^[\p{Lu}\p{Lo}](?!\.)/u.test(word)) &&
      !NON_NAME.test(foldedWord) &&
      !DISCONTINUED.test(foldedWord) &&
      !DOSAGE_FORM.test(foldedWord);
    start = isNameWord && !/\p{L}{5}\.$/u.test(word) ? (start ?? span.start + index) : null;
  }
  return start !== null && span.end - start >= 3 ? { start, end: span.end } : null;
}

function findNameBefore(text: string, amountStart: number): Span | null {
  const before = sliceBefore(text, amountStart, MAX_NAME_LENGTH);
  const match = NAME_BEFORE_AMOUNT.exec(before);
  if (match === null) return null;
  const start = amountStart - before.length + match.index;
  return trimToName(text, { start, end: start + match[0].length });
}

export function findListItemName(
  text: string,
  contentStart: number,
  allowsLowerCase: boolean,
): Span | null {
  const match = LIST_ITEM_NAME.exec(text.slice(contentStart, contentStart + MAX_NAME_LENGTH));
  const [start, end] = match?.indices?.groups?.value ?? [];
  if (start === undefined || end === undefined) return null;
  const name = trimToName(
    text,
    { start: contentStart + start, end: contentStart + end },
    allowsLowerCase,
  );
  return name?.start === contentStart + start ? name : null;
}

interface NameSources {
  ingredients: Span[];
  /** Strengths and doses, sorted by offset. */
  amounts: Span[];
  listItemName: Span | null;
}

/** Returns the medication names of one line, sorted and without overlap. */
export function findNames(
  text: string,
  { ingredients, amounts, listItemName }: NameSources,
): NameCandidate[] {
  const namesBeforeAmounts = amounts.map((amount, index) => {
    const name = findNameBefore(text, amount.start);
    const previousEnd = amounts[index - 1]?.end;
    // Words between a strength and its dose describe the same medication.
    const isBetweenAmounts =
      name &&
      previousEnd !== undefined &&
      name.start - previousEnd < 30 &&
      !/[,;+] ?$|\. $| (?:und|sowie|and|et|auf) $/.test(text.slice(previousEnd, name.start));
    return isBetweenAmounts ? null : name;
  });
  const candidates = [
    ...[...ingredients, ...findSpans(text, TRADEMARKED_NAME)].map(({ start, end }) => ({
      start,
      end,
      isKnownDrug: true,
    })),
    ...[...namesBeforeAmounts, listItemName].flatMap((span) =>
      span ? [{ ...span, isKnownDrug: false }] : [],
    ),
  ].sort((first, second) => first.start - second.start);

  const names: NameCandidate[] = [];
  for (const candidate of candidates) {
    const previous = names.at(-1);
    const gap = previous ? text.slice(previous.end, Math.max(previous.end, candidate.start)) : '';
    if (previous && /^ ?[/+-]? ?$/.test(gap) && candidate.end - previous.start < MAX_NAME_LENGTH) {
      previous.end = Math.max(previous.end, candidate.end);
      previous.isKnownDrug ||= candidate.isKnownDrug;
    } else if (previous && /^\t$|\([^)]{0,40}$/.test(gap.slice(-42))) {
      // A brand beside its ingredient, in the next cell or in parentheses.
      previous.isKnownDrug ||= candidate.isKnownDrug;
    } else {
      names.push(candidate);
    }
  }
  return names;
}
