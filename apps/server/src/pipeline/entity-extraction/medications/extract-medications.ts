import type { ExtractedMedication, SourceLine } from '../../result.schema.js';
import type { DocumentInput } from '../extraction.types.js';
import { assignSections, type LineSection } from '../section-headings.js';
import { countWords, foldText, normalizeText, sliceBefore, type Span } from '../text-matching.js';
import { findDoses, findStrengths, hasDosePattern } from './dose-patterns.js';
import {
  ADMISSION_HEADING,
  AS_NEEDED,
  DEFERRED_STOP,
  DISCONTINUED,
  DOSAGE_FORM,
  NOT_PRESCRIBED,
  REPLACED,
  SCHEDULE,
  STOP_REQUEST,
  TIME_CONDITION,
} from './medication-keywords.js';
import { findListItemName, findNames, type NameCandidate } from './medication-names.js';

const MAX_STATEMENT_LENGTH = 240;
const SENTENCE_END =
  /(?<=\p{L}{5}|\d|\)|mg)(?<!taegl|wochentl|filmtbl|filmtabl| \d{1,2}|\d\.\d{1,2})\.(?: |$)|;/u;
const LEADING_SEPARATORS = /^[\s,;:|.)®-]*/;
const TRAILING_SEPARATORS = /(?:[\s,;:|(+-]|(?<!\p{L})(?:und|sowie|and|et|auf)(?!\p{L})){1,12}$/u;
const CONJUNCTION = /^[\s,]{0,3}(?:und|sowie|and|et)?\s?$/;

/** The part of a line that concerns one medication. Offsets refer to the line. */
interface Statement {
  name: NameCandidate;
  strength: Span | undefined;
  dose: Span | undefined;
  /** From the start of the sentence, or the previous statement, to the name. */
  prefix: Span;
  end: number;
}

function parseStatement(
  foldedText: string,
  name: NameCandidate,
  previousEnd: number,
  nextStart: number,
  isListItem: boolean,
): Statement {
  const rest = foldedText.slice(name.end, Math.min(nextStart, name.end + MAX_STATEMENT_LENGTH));
  const sentenceLength = isListItem ? -1 : rest.search(SENTENCE_END);
  const body = sentenceLength < 0 ? rest : rest.slice(0, sentenceLength);
  const shiftSpan = (span: Span | undefined): Span | undefined =>
    span && { start: span.start + name.end, end: span.end + name.end };
  const before = foldedText.slice(Math.max(previousEnd, name.start - 80), name.start);
  const prefixLength = before.split(SENTENCE_END).at(-1)?.length ?? 0;
  return {
    name,
    strength: shiftSpan(findStrengths(body)[0]),
    dose: shiftSpan(findDoses(body)[0]),
    prefix: { start: name.start - prefixLength, end: name.start },
    end: name.end + body.length,
  };
}

function trimSpan(foldedText: string, { start, end }: Span): Span {
  const text = foldedText.slice(start, end);
  const trimmedStart = start + (LEADING_SEPARATORS.exec(text)?.[0].length ?? 0);
  return {
    start: trimmedStart,
    end: Math.max(trimmedStart, end - (TRAILING_SEPARATORS.exec(text)?.[0].length ?? 0)),
  };
}

/** Returns the text after the dose, extended to any schedule wording that stands earlier. */
function findInstructions(foldedText: string, statement: Statement): Span | undefined {
  const { name, strength, dose, prefix, end } = statement;
  const parts = [name, strength, dose]
    .filter((part) => part !== undefined)
    .sort((first, second) => first.start - second.start);
  const gaps = parts.map((part, index) =>
    trimSpan(foldedText, { start: part.end, end: parts[index + 1]?.start ?? end }),
  );
  const tail = gaps.at(-1);
  const tailText = foldedText.slice(tail?.start, tail?.end);
  const hasTail = /[\p{L}\d]/u.test(tailText.replace(DOSAGE_FORM, ''));
  const spans = [trimSpan(foldedText, prefix), ...gaps].filter((gap) =>
    gap === tail ? hasTail : SCHEDULE.test(foldedText.slice(gap.start, gap.end)),
  );
  const [first, last] = [spans.at(0), spans.at(-1)];
  return first && last && { start: first.start, end: last.end };
}

function statesDiscontinuation(wording: string): boolean {
  const isDeferred =
    DEFERRED_STOP.test(wording) || (STOP_REQUEST.test(wording) && TIME_CONDITION.test(wording));
  return DISCONTINUED.test(wording) && !isDeferred;
}

function findStatements(
  line: SourceLine,
  section: LineSection,
  { glossary, language }: DocumentInput,
): Statement[] {
  const text = normalizeText(line.text);
  const foldedText = foldText(line.text);
  const amounts = [...findStrengths(foldedText), ...findDoses(foldedText)].sort(
    (first, second) => first.start - second.start,
  );
  const isInList = section.kind === 'medications';
  if (amounts.length === 0 && !isInList && !DISCONTINUED.test(foldedText)) return [];

  const hasListShape =
    amounts.length > 0
      ? (amounts[0]?.start ?? 0) - section.contentStart < 60
      : countWords(text.slice(section.contentStart)) <= 6 &&
        (SCHEDULE.test(foldedText) || DISCONTINUED.test(foldedText));
  const listItemName =
    (isInList || hasDosePattern(foldedText)) && hasListShape
      ? findListItemName(text, section.contentStart)
      : null;
  const ingredients = glossary
    .findTerms(line.text, language)
    .filter(({ category }) => category === 'ingredient');
  const names = findNames(text, { ingredients, amounts, listItemName });
  let previousEnd = isInList && !AS_NEEDED.test(section.heading) ? section.contentStart : 0;
  return names.map((name, index) => {
    const isListItem = names.length === 1 && name.start === listItemName?.start;
    const statement = parseStatement(
      foldedText,
      name,
      previousEnd,
      names[index + 1]?.start ?? Infinity,
      isListItem,
    );
    previousEnd = statement.end;
    return statement;
  });
}

function extractLineMedications(
  line: SourceLine,
  section: LineSection,
  nextText: string,
  input: DocumentInput,
): ExtractedMedication[] {
  const foldedText = foldText(line.text);
  const statements = findStatements(line, section, input);
  const readSpan = (span: Span | undefined): string | null =>
    span ? line.text.slice(span.start, span.end) : null;
  const getTail = ({ name, strength, dose, end }: Statement): string =>
    foldedText.slice(Math.max(name.end, strength?.end ?? 0, dose?.end ?? 0), end);
  const isInList = section.kind === 'medications';
  let sharedPrefix = '';

  return statements.flatMap((statement, index) => {
    const { name, strength, dose, prefix, end } = statement;
    const previous = statements[index - 1];
    // In `Abgesetzt: A, B` and `A und B wurden abgesetzt`, the wording covers both names.
    if (!previous || previous.end < prefix.start || !CONJUNCTION.test(getTail(previous)))
      sharedPrefix = foldedText.slice(prefix.start, prefix.end);
    const enumerationEnd =
      dose || (strength && !/und|and|et|sowie/.test(getTail(statement)))
        ? undefined
        : statements.slice(index, index + 6).find((other) => !CONJUNCTION.test(getTail(other)));
    const isContinued =
      index === statements.length - 1 &&
      end === foldedText.length &&
      /^\s*[(\p{Ll}]/u.test(nextText) &&
      findStrengths(foldText(nextText)).length === 0;
    const continuation = isContinued ? foldText(nextText.slice(0, 80)).split(SENTENCE_END)[0] : '';
    const wording = `${foldedText.slice(name.end, end)} ${enumerationEnd ? getTail(enumerationEnd) : ''} ${continuation}`;
    const isDiscontinued =
      statesDiscontinuation(wording) ||
      statesDiscontinuation(sharedPrefix.split(',').at(-1) ?? '') ||
      REPLACED.test(sliceBefore(foldedText, name.start, 30)) ||
      (isInList && DISCONTINUED.test(section.heading));

    const hasSlotDose = hasDosePattern(foldedText.slice(dose?.start ?? 0, dose?.end ?? 0));
    const hasEvidence = name.isKnownDrug
      ? isInList || isDiscontinued || strength !== undefined || dose !== undefined
      : isInList ||
        hasSlotDose ||
        (strength !== undefined && (dose !== undefined || isDiscontinued));
    const isNotPrescribed =
      NOT_PRESCRIBED.test(sharedPrefix) ||
      (!isInList && !hasSlotDose && NOT_PRESCRIBED.test(wording));
    if (!hasEvidence || (isNotPrescribed && !isDiscontinued)) return [];

    // Schedule wording on another line cannot be quoted, so the dose must not look unconditional.
    const isDoseConditional =
      dose !== undefined &&
      (SCHEDULE.test(continuation ?? '') ||
        (isInList && section.contentStart === 0 && AS_NEEDED.test(section.heading)));
    const quoted = isDoseConditional ? { ...statement, dose: undefined } : statement;
    return [
      {
        name: line.text.slice(name.start, name.end),
        strength: readSpan(strength),
        doseText: readSpan(quoted.dose),
        instructions: readSpan(findInstructions(foldedText, quoted)),
        isDiscontinued,
        sourceLineId: line.id,
      },
    ];
  });
}

export function extractMedications(input: DocumentInput): ExtractedMedication[] {
  const { lines } = input;
  const sections = assignSections(lines.map((line) => foldText(line.text)));
  const entries = lines.flatMap((line, lineIndex) => {
    const section = sections[lineIndex];
    if (section === undefined) return [];
    const isListed = section.kind === 'medications';
    const isOnAdmission = isListed && ADMISSION_HEADING.test(section.heading);
    return extractLineMedications(line, section, lines[lineIndex + 1]?.text ?? '', input).map(
      (medication) => ({ medication, isOnAdmission, isCurrent: isListed && !isOnAdmission }),
    );
  });
  // The list at discharge supersedes the list on admission.
  const hasCurrentList = entries.some(({ isCurrent }) => isCurrent);
  return entries
    .filter(
      ({ medication, isOnAdmission }) =>
        !(hasCurrentList && isOnAdmission) || medication.isDiscontinued,
    )
    .map(({ medication }) => medication);
}
