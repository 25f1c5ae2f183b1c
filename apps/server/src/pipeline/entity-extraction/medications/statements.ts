import type { SourceLine } from '../../result.schema.js';
import type { DocumentInput } from '../extraction.types.js';
import type { LineSection } from '../section-headings.js';
import { countWords, foldText, normalizeText, sliceBefore, type Span } from '../text-matching.js';
import { findAmounts, hasDosePattern } from './dose-patterns.js';
import {
  AS_NEEDED,
  DEFERRED_STOP,
  DISCONTINUED,
  DOSAGE_FORM,
  DOSE_LIMIT,
  INTAKE,
  REFERENCE,
  SCHEDULE,
  STRENGTH_CHANGE,
} from './medication-keywords.js';
import { findListItemName, findNames, type NameCandidate } from './medication-names.js';

/** The part of a line that concerns one medication. Offsets refer to the line. */
export interface Statement {
  name: NameCandidate;
  strength: Span | undefined;
  dose: Span | undefined;
  /** From the start of the sentence, or the previous statement, to the name. */
  prefix: Span;
  end: number;
  /** The statement fills its line, as opposed to standing in running text. */
  isListItem: boolean;
}

const MAX_STATEMENT_LENGTH = 240;
const MAX_PREFIX_LENGTH = 80;
const MAX_LIST_ITEM_WORD_COUNT = 8;
/** In running text, a strength or a dose that is further from the name belongs to something else. */
const MAX_AMOUNT_DISTANCE = 40;

export const SENTENCE_END =
  /(?<=\p{L}{5}|\d|\)|mg| um| ab)(?<!taegl|wochentl|filmtbl|filmtabl| \d{1,2}|\d\.\d{1,2})\.(?: |$)|;/u;
const LEADING_SEPARATORS = /^[\s,;:|.)®-]*/;
const TRAILING_SEPARATORS = /(?:[\s,;:|(+-]|(?<!\p{L})(?:und|sowie|and|et|auf)(?!\p{L})){1,12}$/u;

function shiftSpan(span: Span | undefined, offset: number): Span | undefined {
  return span && { start: span.start + offset, end: span.end + offset };
}

function parseStatement(
  foldedText: string,
  name: NameCandidate,
  bounds: Span,
  isListItem: boolean,
): Statement {
  const rest = foldedText.slice(name.end, Math.min(bounds.end, name.end + MAX_STATEMENT_LENGTH));
  const body = isListItem ? rest : (rest.split(SENTENCE_END)[0] ?? '');
  const prefixText =
    foldedText
      .slice(Math.max(bounds.start, name.start - MAX_PREFIX_LENGTH), name.start)
      .split(SENTENCE_END)
      .at(-1) ?? '';
  const prefix = { start: name.start - prefixText.length, end: name.start };

  const amountsAfter = findAmounts(body);
  const amountsBefore = findAmounts(prefixText);
  const selectAmount = (after: Span[], before: Span[]): Span | undefined =>
    shiftSpan(
      after.find(({ start }) => isListItem || start < MAX_AMOUNT_DISTANCE),
      name.end,
    ) ??
    shiftSpan(
      before.find(({ end }) => end >= prefixText.length - 1),
      prefix.start,
    );
  // `(1 x 20 Stück)` is a pack size.
  const doses = amountsAfter.doses.filter(
    ({ start }) => !(body[start - 1] === '(' && body[start] === '1'),
  );
  const strengths = amountsAfter.strengths.filter(({ end }, index, spans) => {
    const nextStart = spans[index + 1]?.start;
    return nextStart === undefined || !STRENGTH_CHANGE.test(body.slice(end, nextStart));
  });
  const dose = selectAmount(doses, amountsBefore.doses);
  const isLimit = dose !== undefined && DOSE_LIMIT.test(sliceBefore(foldedText, dose.start, 12));
  return {
    name,
    strength: selectAmount(strengths, amountsBefore.strengths),
    dose: isLimit ? undefined : dose,
    prefix,
    end: name.end + body.length,
    isListItem,
  };
}

/** Whether the line has the shape of an entry in a medication list. */
function hasListShape(foldedText: string, amounts: Span[], section: LineSection): boolean {
  const content = foldedText.slice(section.contentStart);
  const isShort = countWords(content) <= MAX_LIST_ITEM_WORD_COUNT;
  const isInList = section.kind === 'medications';
  const [firstAmount] = amounts;
  if (firstAmount === undefined) {
    return (
      isInList &&
      isShort &&
      [INTAKE, DISCONTINUED, DOSAGE_FORM].some((keywords) => keywords.test(content))
    );
  }
  const isAmountNear = firstAmount.start - section.contentStart < 60;
  return (
    isAmountNear &&
    (isInList || (isShort && !/\p{L}{5}\. /u.test(content)) || hasDosePattern(content))
  );
}

/** Whether `name` is only mentioned in the instructions for another medication. */
function isReference(foldedText: string, name: Span, amounts: Span[]): boolean {
  return (
    REFERENCE.test(sliceBefore(foldedText, name.start, 12)) &&
    (amounts.at(-1)?.start ?? 0) < name.end &&
    !DISCONTINUED.test(foldedText.slice(name.end))
  );
}

export function findStatements(
  line: SourceLine,
  section: LineSection,
  { glossary, language }: DocumentInput,
): Statement[] {
  const text = normalizeText(line.text);
  const foldedText = foldText(line.text);
  const { strengths, doses } = findAmounts(foldedText);
  const amounts = [...strengths, ...doses].sort((first, second) => first.start - second.start);
  const isInList = section.kind === 'medications';
  const hasStopWord =
    DISCONTINUED.test(foldedText) || /umgestellt|ersetzt|sistiert/.test(foldedText);
  if (amounts.length === 0 && !isInList && !hasStopWord) return [];

  const isListLine = hasListShape(foldedText, amounts, section);
  const ingredients = glossary
    .findTerms(line.text, language)
    .filter(({ category }) => category === 'ingredient');
  const firstName = isListLine
    ? findListItemName(text, section.contentStart, isInList && language !== 'de')
    : null;
  // In `Allergie auf Ibuprofen 400 mg`, the first word begins a sentence about another name.
  const wordsAfterName = text.slice(
    firstName?.end,
    amounts[0]?.start ?? ingredients[0]?.start ?? 0,
  );
  const listItemName =
    /^ \p{Ll}{2,}.{0,40} \p{Lu}/u.test(wordsAfterName) &&
    ingredients.some(({ start }) => start > (firstName?.end ?? 0))
      ? null
      : firstName;
  const names = findNames(text, { ingredients, amounts, listItemName }).filter(
    (name, index) => !((isInList || index > 0) && isReference(foldedText, name, amounts)),
  );
  const isListItem =
    isListLine && names.length === 1 && (isInList || names[0]?.start === listItemName?.start);

  let previousEnd = isInList && !AS_NEEDED.test(section.heading) ? section.contentStart : 0;
  return names.map((name, index) => {
    const bounds = { start: previousEnd, end: names[index + 1]?.start ?? text.length };
    const statement = parseStatement(foldedText, name, bounds, isListItem);
    previousEnd = statement.end;
    return statement;
  });
}

function trimSpan(foldedText: string, { start, end }: Span): Span {
  const text = foldedText.slice(start, end);
  const trimmedStart = start + (LEADING_SEPARATORS.exec(text)?.[0].length ?? 0);
  const trimmedEnd = end - (TRAILING_SEPARATORS.exec(text)?.[0].length ?? 0);
  return { start: trimmedStart, end: Math.max(trimmedStart, trimmedEnd) };
}

/** Returns the text after the dose, extended to any schedule wording that stands earlier. */
export function findInstructions(foldedText: string, statement: Statement): Span | undefined {
  const { name, strength, dose, prefix, end, isListItem } = statement;
  const parts = [name, strength, dose]
    .filter((part) => part !== undefined)
    .sort((first, second) => first.start - second.start);
  const gaps = [{ start: prefix.start, end: prefix.start }, ...parts].map((part, index) =>
    trimSpan(foldedText, { start: part.end, end: parts[index]?.start ?? end }),
  );
  const spans = gaps.filter((gap, index) => {
    const gapText = foldedText.slice(gap.start, gap.end);
    if (SCHEDULE.test(gapText)) return true;
    if (index < parts.length) return isListItem && index === 0 && /^bei /.test(gapText);
    // In running text, the rest of the sentence is narrative unless it limits the intake.
    if (!isListItem)
      return (
        DISCONTINUED.test(gapText) ||
        DEFERRED_STOP.test(gapText) ||
        /^\(?(?:bei|bis|vor|nach|fur) /.test(gapText)
      );
    return /[\p{L}\d]/u.test(gapText.replace(DOSAGE_FORM, ''));
  });
  const [first, last] = [spans.at(0), spans.at(-1)];
  return first && last && { start: first.start, end: last.end };
}
