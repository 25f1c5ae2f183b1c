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

/** Leaves out the family's illnesses and whatever is negated, uncertain or past. */
function selectKeyPassages({ segments, sourceLang }: TranslatorRequest): Passage[] {
  return (segments.some(isKeySegment) ? segments.filter(isKeySegment) : segments)
    .filter(({ heading }) => !INDIRECT_HEADING_KINDS.includes(heading?.kind ?? null))
    .flatMap((segment) => segment.passages)
    .filter(
      (passage) => !passage.isLowConfidence && findAssertions(passage, sourceLang).length === 0,
    );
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

export function writeSummary(keyTerms: CollectedTerm[], request: TranslatorRequest): LinkedText {
  const { facts, targetLang } = request;
  const { descriptions, summary } = getPhrases(targetLang);
  const countSentences = (['labValues', 'medications', 'codes'] as const)
    .filter((name) => facts[name].length > 0)
    .map((name) => fillTemplate(summary[name], { count: facts[name].length }));
  const termSentences = keyTerms.length > 0 ? [writeTermSentence(keyTerms, request)] : [];
  const contents = joinLinkedText(
    [descriptions[facts.documentKind], ...termSentences, ...countSentences],
    ' ',
  );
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
