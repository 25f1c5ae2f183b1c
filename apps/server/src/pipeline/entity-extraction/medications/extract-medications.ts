import type { ExtractedMedication, SourceLine } from '../../result.schema.js';
import type { DocumentInput } from '../extraction.types.js';
import { assignSections, type LineSection } from '../section-headings.js';
import { foldText, sliceBefore, type Span } from '../text-matching.js';
import { hasDosePattern } from './dose-patterns.js';
import {
  ADMISSION_HEADING,
  AS_NEEDED,
  DEFERRED_STOP,
  DISCONTINUED,
  DOSAGE_FORM,
  FINAL_STOP_WORD,
  IMMEDIATELY,
  NOT_PRESCRIBED,
  RECOMMENDATION,
  REPLACED,
  REPLACED_BY,
  SCHEDULE,
  STOP_REQUEST,
  SUCCESSOR_INTRODUCTION,
  TIME_CONDITION,
} from './medication-keywords.js';
import { findInstructions, findStatements, SENTENCE_END, type Statement } from './statements.js';
import { readWrappedDose } from './wrapped-dose.js';

const CONJUNCTION = /^[\s,]{0,3}(?:und|sowie|and|et)?\s?$/;
const CONTINUATION_WORD =
  /^\(|^(?:dann|danach|fur|bis|ab|alle|jeden|nur|max\.?|then|for|every|puis)$/;
/** Continues the previous line even when it is capitalized. */
const RESTRICTION_START = /^\s*(?:nur |(?:pausiert|pause) (?:bis|seit|wegen) )/;
const NEXT_PHASE = /^\s*(?:dann|danach|anschlie(?:ß|ss)end|ab|then) \D{0,12}\d/;
const UNTITLED_LIST: LineSection = { kind: 'medications', heading: '', contentStart: 0 };
const MAX_LIST_ITEM_LENGTH = 80;
const MAX_ENUMERATION_LENGTH = 6;
/** In running text, a stop word that is further from the name belongs to something else. */
const MAX_STOP_DISTANCE = 70;

/** The folded wording around a statement, including what it shares with others in an enumeration. */
interface Wording {
  before: string;
  after: string;
  /** The rest of the statement on the next line. */
  continuation: string;
}

function getTail(foldedText: string, { name, strength, dose, end }: Statement): string {
  return foldedText.slice(Math.max(name.end, strength?.end ?? 0, dose?.end ?? 0), end);
}

function getContinuation(nextText: string): string {
  const foldedText = foldText(nextText.slice(0, 80));
  const [firstWord = '', secondWord = ''] = foldedText.trim().split(' ');
  // `bei Übelkeit: ...` and `aspirin 75 mg` start an entry of their own.
  const isOwnEntry =
    foldedText.includes(':') || (/^\d/.test(secondWord) && !CONTINUATION_WORD.test(firstWord));
  const isContinuation = /^\s*[(\p{Ll}]/u.test(nextText) || RESTRICTION_START.test(foldedText);
  if (isOwnEntry || !isContinuation) return '';
  return foldedText.split(SENTENCE_END)[0] ?? '';
}

/** In `Abgesetzt: A, B` and in `A und B wurden abgesetzt`, the wording covers both names. */
function getWordings(foldedText: string, statements: Statement[], nextText: string): Wording[] {
  const isEnumerated = (statement: Statement): boolean =>
    CONJUNCTION.test(getTail(foldedText, statement));
  let before = '';
  return statements.map((statement, index) => {
    const { name, strength, dose, prefix, end } = statement;
    const previous = statements[index - 1];
    if (previous?.end !== prefix.start || !isEnumerated(previous))
      before = foldedText.slice(prefix.start, prefix.end);
    const isOwnEntry =
      dose !== undefined ||
      (strength !== undefined && !/\p{L}/u.test(getTail(foldedText, statement)));
    const last =
      isOwnEntry || !isEnumerated(statement)
        ? undefined
        : statements
            .slice(index, index + MAX_ENUMERATION_LENGTH)
            .find((other) => !isEnumerated(other));
    return {
      before,
      after: `${foldedText.slice(name.end, end)} ${last ? getTail(foldedText, last) : ''}`,
      continuation: end === foldedText.length ? getContinuation(nextText) : '',
    };
  });
}

function statesDiscontinuation(wording: string): boolean {
  const isDeferred =
    DEFERRED_STOP.test(wording) ||
    (STOP_REQUEST.test(wording) && TIME_CONDITION.test(wording) && !IMMEDIATELY.test(wording));
  return DISCONTINUED.test(wording) && !isDeferred;
}

function isStatementDiscontinued(
  foldedText: string,
  statement: Statement,
  { before, after, continuation }: Wording,
): boolean {
  const { name, isListItem } = statement;
  const following = `${after} ${continuation}`;
  return (
    ((isListItem || DISCONTINUED.test(following.slice(0, MAX_STOP_DISTANCE))) &&
      statesDiscontinuation(following)) ||
    // `X wurde abgesetzt und Y begonnen`: a participle before the name concerns another drug.
    (statesDiscontinuation(before.split(/,| und | and /).at(-1) ?? '') &&
      !/durch|auf $|stattdessen/.test(before)) ||
    REPLACED.test(sliceBefore(foldedText, name.start, 50)) ||
    // `Ramipril wurde auf 5 mg umgestellt` names no second drug, so its statement includes the verb.
    (REPLACED_BY.test(foldedText.slice(name.end)) && / (?:auf|durch) +$/.test(after)) ||
    SUCCESSOR_INTRODUCTION.test(after) ||
    FINAL_STOP_WORD.test(getTail(foldedText, statement))
  );
}

/** Whether a name outside a medication list is evidently that of a medication. */
function hasMedicationEvidence(
  foldedText: string,
  { name, strength, dose, isListItem }: Statement,
  isDiscontinued: boolean,
): boolean {
  if (name.isKnownDrug) return isDiscontinued || strength !== undefined || dose !== undefined;
  if (strength) {
    const isDrugUnit = /(?:mg|µg|i\. ?e\.?|ie)$/.test(
      foldedText.slice(strength.start, strength.end),
    );
    return dose !== undefined || isDiscontinued || (isListItem && isDrugUnit);
  }
  if (dose && isListItem && DOSAGE_FORM.test(foldedText.slice(name.start, name.end))) return true;
  const doseText = dose ? foldedText.slice(dose.start, dose.end) : '';
  // Joint mobility is written like a dose, as in `Knie 0-5-90`.
  return hasDosePattern(doseText)
    ? !/\d[05](?!\d)/.test(doseText)
    : isListItem && /^\d ?x ?1$/.test(doseText);
}

function extractLineMedications(
  line: SourceLine,
  section: LineSection,
  input: DocumentInput,
): ExtractedMedication[] {
  const foldedText = foldText(line.text);
  const statements = findStatements(line, section, input);
  const nextLine = input.lines[line.id + 1];
  const wordings = getWordings(foldedText, statements, nextLine?.text ?? '');
  const readSpan = (span: Span | undefined): string | null =>
    span ? line.text.slice(span.start, span.end) : null;
  const listHeading = section.kind === 'medications' ? section.heading : null;

  return statements.flatMap((statement, index) => {
    const wording = wordings[index];
    if (wording === undefined) return [];
    const isDiscontinued =
      DISCONTINUED.test(listHeading ?? '') ||
      isStatementDiscontinued(foldedText, statement, wording);
    const isInList = listHeading !== null;
    const isNotPrescribed =
      NOT_PRESCRIBED.test(wording.before) ||
      (!isInList && !statement.dose && NOT_PRESCRIBED.test(wording.after));
    if (isNotPrescribed && !isDiscontinued) return [];
    if (!isInList && !hasMedicationEvidence(foldedText, statement, isDiscontinued)) return [];

    // Schedule wording on another line cannot be quoted, so the dose must not look unconditional.
    const isUnderAsNeededHeading = section.contentStart === 0 && AS_NEEDED.test(listHeading ?? '');
    const isDoseConditional =
      SCHEDULE.test(wording.continuation) ||
      NEXT_PHASE.test(wording.continuation) ||
      isUnderAsNeededHeading;
    const isCutOff = !statement.dose && statement.end === foldedText.length;
    const wrappedDose =
      nextLine && isCutOff && !isUnderAsNeededHeading
        ? readWrappedDose(nextLine, findStatements(nextLine, UNTITLED_LIST, input))
        : null;
    const quoted = isDoseConditional
      ? { ...statement, dose: undefined, isListItem: true }
      : statement;
    return [
      {
        name: line.text.slice(statement.name.start, statement.name.end),
        strength: readSpan(statement.strength),
        doseText: wrappedDose ?? readSpan(quoted.dose),
        instructions: readSpan(findInstructions(foldedText, quoted)),
        isDiscontinued: isDiscontinued || statesDiscontinuation(foldText(wrappedDose ?? '')),
        sourceLineId: line.id,
      },
    ];
  });
}

interface Mention {
  medication: ExtractedMedication;
  source: 'current_list' | 'admission_list' | 'text';
}

function findMentions(input: DocumentInput): Mention[] {
  const sections = assignSections(input.lines.map((line) => foldText(line.text)));
  let followsListItem = false;
  return input.lines.flatMap((line) => {
    const section = sections[line.id];
    if (section === undefined) return [];
    const isListed = section.kind === 'medications';
    // A list under an unknown heading continues for as long as its lines name medications.
    const continuesList =
      !isListed &&
      followsListItem &&
      section.contentStart === 0 &&
      line.text.length < MAX_LIST_ITEM_LENGTH;
    const medications = extractLineMedications(
      line,
      continuesList ? UNTITLED_LIST : section,
      input,
    );
    followsListItem = medications.length === 1 && line.text.length < MAX_LIST_ITEM_LENGTH;
    const listSource = ADMISSION_HEADING.test(section.heading) ? 'admission_list' : 'current_list';
    return medications.map((medication): Mention => ({
      medication,
      source: isListed ? listSource : 'text',
    }));
  });
}

function getNameKey({ name }: ExtractedMedication): string {
  return foldText(name).replace('®', '');
}

/** Returns the medications to take and the discontinued ones, without superseded mentions. */
export function extractMedications(input: DocumentInput): ExtractedMedication[] {
  const mentions = findMentions(input);
  const currentListIndex = mentions.findLastIndex(
    ({ medication, source }) => source === 'current_list' && !medication.isDiscontinued,
  );
  const discontinuedNames = new Set(
    mentions
      .filter(({ medication }) => medication.isDiscontinued)
      .map(({ medication }) => getNameKey(medication)),
  );
  const recommendationLineIds = new Set(
    input.lines.filter(({ text }) => RECOMMENDATION.test(foldText(text))).map(({ id }) => id),
  );
  return mentions
    .filter(({ medication, source }, index) => {
      if (medication.isDiscontinued || source === 'current_list') return true;
      // The current list supersedes the list on admission and the narrative that leads up to it.
      if (source === 'text')
        return index > currentListIndex || recommendationLineIds.has(medication.sourceLineId);
      return currentListIndex < 0 && !discontinuedNames.has(getNameKey(medication));
    })
    .map(({ medication }) => medication);
}
