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
  NOT_PRESCRIBED,
  REPLACED,
  SCHEDULE,
  STOP_REQUEST,
  TIME_CONDITION,
} from './medication-keywords.js';
import { findInstructions, findStatements, SENTENCE_END, type Statement } from './statements.js';

const CONJUNCTION = /^[\s,]{0,3}(?:und|sowie|and|et)?\s?$/;
const CONTINUATION_WORD =
  /^\(|^(?:dann|danach|fur|bis|ab|alle|jeden|nur|max\.?|then|for|every|puis)$/;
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
  if (isOwnEntry || !/^\s*[(\p{Ll}]/u.test(nextText)) return '';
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
    DEFERRED_STOP.test(wording) || (STOP_REQUEST.test(wording) && TIME_CONDITION.test(wording));
  return DISCONTINUED.test(wording) && !isDeferred;
}

function isStatementDiscontinued(
  foldedText: string,
  { name, isListItem }: Statement,
  { before, after, continuation }: Wording,
): boolean {
  const following = `${after} ${continuation}`;
  return (
    ((isListItem || DISCONTINUED.test(following.slice(0, MAX_STOP_DISTANCE))) &&
      statesDiscontinuation(following)) ||
    // `X wurde abgesetzt und Y begonnen`: a participle before the name concerns another drug.
    (statesDiscontinuation(before.split(/,| und | and /).at(-1) ?? '') &&
      !/durch|auf $|stattdessen/.test(before)) ||
    REPLACED.test(sliceBefore(foldedText, name.start, 50))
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
  const wordings = getWordings(foldedText, statements, input.lines[line.id + 1]?.text ?? '');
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
    const isDoseConditional =
      SCHEDULE.test(wording.continuation) ||
      (section.contentStart === 0 && AS_NEEDED.test(listHeading ?? ''));
    const quoted = isDoseConditional
      ? { ...statement, dose: undefined, isListItem: true }
      : statement;
    return [
      {
        name: line.text.slice(statement.name.start, statement.name.end),
        strength: readSpan(statement.strength),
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
    return extractLineMedications(line, section, input).map((medication) => ({
      medication,
      isOnAdmission,
      isCurrent: isListed && !isOnAdmission,
    }));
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
