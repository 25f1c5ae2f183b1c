import type { ConceptCategory } from '../../glossary/index.js';
import type { CollectedTerm, GlossaryCollector } from '../glossary-collector.js';
import type { Passage, Segment, TranslatorRequest } from '../translator.types.js';
import { isInsideWord } from '../wording/cues.js';
import { joinLinkedText, linkTerm, type LinkedText } from '../wording/linked-text.js';
import { fillTemplate, getPhrases, quoteText, type HeadingKind } from '../wording/phrases.js';
import { isolateLeftToRightRuns, isolateSourceText } from '../wording/text-direction.js';
import { findAssertions } from './assertions.js';

const MAX_KEY_TERM_COUNT = 3;
const KEY_HEADING_KINDS: (HeadingKind | null)[] = ['diagnoses', 'assessment'];
const INDIRECT_HEADING_KINDS: (HeadingKind | null)[] = ['familyHistory', 'possibleDiagnoses'];

/** In order of preference. */
const KEY_CATEGORIES: ConceptCategory[] = ['diagnosis', 'finding', 'procedure'];
const KEY_LAB_CATEGORIES: ConceptCategory[] = ['analyte'];

function isKeySegment({ heading }: Segment): boolean {
  return KEY_HEADING_KINDS.includes(heading?.kind ?? null);
}

/** Whether a word, a negative test result or a code's marker makes `passage` no current finding. */
function isQualified(passage: Passage, { facts, sourceLang }: TranslatorRequest): boolean {
  const hasQualifiedCode = facts.codes.some(
    ({ certainty, sourceLineId }) =>
      certainty !== null &&
      certainty !== 'confirmed' &&
      passage.lines.some(({ id }) => id === sourceLineId),
  );
  return (
    hasQualifiedCode ||
    passage.terms.some(({ conceptId }) => conceptId === 'negative') ||
    findAssertions(passage, sourceLang).length > 0
  );
}

/** Leaves out the family's illnesses and whatever is negated, uncertain or past. */
function selectKeyPassages(request: TranslatorRequest): Passage[] {
  const { segments } = request;
  return (segments.some(isKeySegment) ? segments.filter(isKeySegment) : segments)
    .filter(({ heading }) => !INDIRECT_HEADING_KINDS.includes(heading?.kind ?? null))
    .flatMap((segment) => segment.passages)
    .filter((passage) => !passage.isLowConfidence && !isQualified(passage, request));
}

/** Returns the terms that the summary and the questions mention. */
export function findKeyTerms(
  collector: GlossaryCollector,
  request: TranslatorRequest,
): CollectedTerm[] {
  const wholeWordTerms = selectKeyPassages(request).flatMap((passage) =>
    collector
      .collectTerms(passage)
      .filter(
        ({ start, end }) => !isInsideWord(passage.text, start) && !isInsideWord(passage.text, end),
      ),
  );
  const categories =
    request.facts.documentKind === 'lab_report' ? KEY_LAB_CATEGORIES : KEY_CATEGORIES;
  const rankedTerms = categories.flatMap((category) =>
    wholeWordTerms.filter((term) => term.category === category),
  );
  return [...new Map(rankedTerms.map((term) => [term.conceptId, term])).values()].slice(
    0,
    MAX_KEY_TERM_COUNT,
  );
}

function writeTermSentence(
  keyTerms: CollectedTerm[],
  { targetLang }: TranslatorRequest,
): LinkedText {
  const [before = '', after = ''] = getPhrases(targetLang).summary.terms.split('{terms}');
  const labels = keyTerms.map(({ item, glossaryIndex }) =>
    linkTerm(isolateLeftToRightRuns(item.translatedTerm, targetLang), glossaryIndex),
  );
  const list = new Intl.ListFormat(targetLang)
    .formatToParts(labels.map((label) => label.text))
    .map(({ value }) => labels.find((label) => label.text === value) ?? value);
  return joinLinkedText([before, ...list, after]);
}

/** The description of a lab report or a medication plan already names its contents. */
function writeContentsSentence({ facts, targetLang }: TranslatorRequest): string | null {
  const { summary } = getPhrases(targetLang);
  const hasLabValues = facts.labValues.length > 0 && facts.documentKind !== 'lab_report';
  const hasMedications = facts.medications.length > 0 && facts.documentKind !== 'medication_plan';
  if (hasLabValues) return hasMedications ? summary.labValuesAndMedications : summary.labValues;
  return hasMedications ? summary.medications : null;
}

export function writeSummary(keyTerms: CollectedTerm[], request: TranslatorRequest): LinkedText {
  const { facts, targetLang } = request;
  const { descriptions, summary } = getPhrases(targetLang);
  const sentences = [
    descriptions[facts.documentKind],
    writeContentsSentence(request),
    keyTerms.length > 0 ? writeTermSentence(keyTerms, request) : null,
  ].filter((sentence) => sentence !== null);
  const contents = joinLinkedText(sentences, ' ');
  return joinLinkedText([contents, summary.method], '\n');
}

export function writeQuestions(keyTerms: CollectedTerm[], request: TranslatorRequest): string[] {
  const { facts, sourceLang, targetLang } = request;
  const { questions } = getPhrases(targetLang);
  const discontinued = facts.medications.find((medication) => medication.isDiscontinued);
  const discontinuedName =
    discontinued && isolateSourceText(discontinued.name, sourceLang, targetLang);
  return [
    ...keyTerms.map(({ item }) =>
      fillTemplate(questions.term, { term: quoteText(item.translatedTerm, targetLang) }),
    ),
    facts.labValues.length > 0 ? questions.labValues : null,
    facts.medications.some((medication) => !medication.isDiscontinued)
      ? questions.medications
      : null,
    discontinuedName ? fillTemplate(questions.discontinued, { name: discontinuedName }) : null,
    questions.nextSteps,
  ]
    .filter((question) => question !== null)
    .map((question) => isolateLeftToRightRuns(question, targetLang));
}
