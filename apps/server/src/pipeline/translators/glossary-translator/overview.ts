import type { ConceptCategory } from '../../glossary/index.js';
import type { CollectedTerm, GlossaryCollector } from '../glossary-collector.js';
import type { Segment, TranslatorRequest } from '../translator.types.js';
import { joinLinkedText, linkTerm, type LinkedText } from '../wording/linked-text.js';
import { fillTemplate, getPhrases, quoteText, type HeadingKind } from '../wording/phrases.js';
import { isolateLeftToRightRuns, isolateSourceText } from '../wording/text-direction.js';
import { findAssertions } from './assertions.js';

const MAX_KEY_TERM_COUNT = 3;
const KEY_CATEGORIES: ConceptCategory[] = ['diagnosis', 'finding', 'procedure', 'analyte'];
const KEY_HEADING_KINDS: (HeadingKind | null)[] = ['diagnoses', 'assessment'];

function isKeySegment({ heading }: Segment): boolean {
  return KEY_HEADING_KINDS.includes(heading?.kind ?? null);
}

/** Leaves out the family's illnesses and every passage with a negation, doubt or history cue. */
export function findKeyTerms(
  collector: GlossaryCollector,
  request: TranslatorRequest,
): CollectedTerm[] {
  const { segments, sourceLang } = request;
  const keyTerms = new Map<string, CollectedTerm>();
  const keySegments = segments.some(isKeySegment) ? segments.filter(isKeySegment) : segments;
  const passages = keySegments
    .filter(({ heading }) => heading?.kind !== 'familyHistory')
    .flatMap((segment) => segment.passages);
  for (const passage of passages) {
    if (keyTerms.size === MAX_KEY_TERM_COUNT) break;
    if (passage.isLowConfidence || findAssertions(passage, sourceLang).length > 0) continue;
    const term = collector
      .collectTerms(passage)
      .find(({ category }) => KEY_CATEGORIES.includes(category));
    if (term) keyTerms.set(term.conceptId, term);
  }
  return [...keyTerms.values()];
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
