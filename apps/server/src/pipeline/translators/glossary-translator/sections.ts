import { foldText } from '../../glossary/index.js';
import type { Section } from '../../result.schema.js';
import type { CollectedTerm, GlossaryCollector } from '../glossary-collector.js';
import { getLineIds } from '../segmentation/passages.js';
import type { Heading, Passage, Segment, TranslatorRequest } from '../translator.types.js';
import { describeDose, getMedicationLabel } from '../wording/doses.js';
import {
  joinLinkedText,
  linkTerm,
  mapLinkedText,
  type LinkedText,
} from '../wording/linked-text.js';
import { replaceMasks } from '../wording/masks.js';
import { getPhrases, quoteText } from '../wording/phrases.js';
import {
  getIsolateMarks,
  isolateLeftToRightRuns,
  isolateSourceText,
} from '../wording/text-direction.js';
import { ASSERTION_KINDS_BY_CONCEPT_ID, findAssertions } from './assertions.js';

const QUOTATION_PREFIX = '> ';
const SAME_WORD_PREFIX_LENGTH = 5;

function capitalize(text: string, request: TranslatorRequest): string {
  // Mixed-case terms such as "eGFR" keep their spelling.
  return text.replace(/^\p{Ll}(?=\p{Ll}{2})/u, (letter) =>
    letter.toLocaleUpperCase(request.targetLang),
  );
}

function formatSourceText(text: string, { sourceLang, targetLang }: TranslatorRequest): string {
  return isolateSourceText(replaceMasks(text).trim(), sourceLang, targetLang);
}

/** The printed heading stays beside the plain one, because it may be more specific. */
function writeHeading(heading: Heading | null, request: TranslatorRequest): string {
  const { glossary, targetLang } = request;
  const { headings } = getPhrases(targetLang);
  if (!heading) return headings.general;
  const entry = heading.conceptId ? glossary.getEntry(heading.conceptId, targetLang) : null;
  const plainHeading = heading.kind ? headings[heading.kind] : entry?.term;
  const printedHeading = formatSourceText(heading.text, request);
  if (!plainHeading) return printedHeading;
  if (foldText(heading.text, targetLang).includes(foldText(plainHeading, targetLang)))
    return printedHeading;
  return `${capitalize(plainHeading, request)} (${printedHeading})`;
}

function writeQuotation(
  passage: Passage,
  terms: CollectedTerm[],
  request: TranslatorRequest,
): LinkedText {
  const [opening, closing] = getIsolateMarks(request.sourceLang, request.targetLang);
  const quotation = mapLinkedText({ text: passage.text, spans: terms }, (text) =>
    isolateLeftToRightRuns(replaceMasks(text).replace(/\s*\t\s*/g, '  '), request.sourceLang),
  );
  return joinLinkedText([QUOTATION_PREFIX, opening, quotation, closing]);
}

function writeDefinition(
  term: CollectedTerm,
  passage: Passage,
  request: TranslatorRequest,
): LinkedText {
  const { sourceLang, targetLang } = request;
  const { item, glossaryIndex } = term;
  const printedTerm = passage.text.slice(term.start, term.end);
  const comparedLength = sourceLang === targetLang ? SAME_WORD_PREFIX_LENGTH : undefined;
  const [printedKey, translatedKey] = [printedTerm, item.translatedTerm].map((text) =>
    foldText(text, targetLang).slice(0, comparedLength),
  );
  const label =
    item.origin === 'word_parts'
      ? formatSourceText(printedTerm, request)
      : isolateLeftToRightRuns(capitalize(item.translatedTerm, request), targetLang);
  const printedLabel =
    printedKey === translatedKey ? '' : ` (${formatSourceText(printedTerm, request)})`;
  return joinLinkedText([linkTerm(label, glossaryIndex), `${printedLabel}: ${item.explanation}`]);
}

/** Points out negation, doubt and history to a reader who cannot read the quotation. */
function writeAssertionNotes(passage: Passage, request: TranslatorRequest): string[] {
  const { sourceLang, targetLang } = request;
  if (sourceLang === targetLang) return [];
  return findAssertions(passage, sourceLang).map(({ kind, start, end }) => {
    const clause = quoteText(formatSourceText(passage.text.slice(start, end), request), targetLang);
    return `${clause}: ${getPhrases(targetLang).notes[kind]}`;
  });
}

function writeDoses(passage: Passage, request: TranslatorRequest): string[] {
  return passage.medications.flatMap((medication) => {
    const dose = describeDose(medication, passage, request).join(' ');
    if (dose === '') return [];
    const label = `${formatSourceText(getMedicationLabel(medication), request)} – `;
    const text = passage.medications.length > 1 ? label + dose : dose;
    return [isolateLeftToRightRuns(text, request.targetLang)];
  });
}

/** Quotes each passage that has something to explain. Returns null if there is none. */
export function writeSection(
  segment: Segment,
  collector: GlossaryCollector,
  request: TranslatorRequest,
): Section | null {
  const { notes } = getPhrases(request.targetLang);
  const definedIndexes = new Set<number>();
  const quotedPassages: Passage[] = [];
  const paragraphs: (LinkedText | string)[] = [];

  for (const passage of segment.passages) {
    const terms = collector.collectTerms(passage);
    if (terms.length === 0 && passage.medications.length === 0) continue;
    const assertionNotes = writeAssertionNotes(passage, request);
    quotedPassages.push(passage);
    paragraphs.push(writeQuotation(passage, terms, request));
    if (passage.isLowConfidence) paragraphs.push(notes.lowConfidence);
    paragraphs.push(...assertionNotes);
    for (const term of terms) {
      const isCoveredByNote =
        assertionNotes.length > 0 && term.conceptId in ASSERTION_KINDS_BY_CONCEPT_ID;
      if (isCoveredByNote || definedIndexes.has(term.glossaryIndex)) continue;
      definedIndexes.add(term.glossaryIndex);
      paragraphs.push(writeDefinition(term, passage, request));
    }
    paragraphs.push(...writeDoses(passage, request));
  }

  if (quotedPassages.length === 0) return null;
  const { text, spans } = joinLinkedText(paragraphs, '\n');
  return {
    heading: writeHeading(segment.heading, request),
    body: text,
    termSpans: spans,
    sourceLineIds: getLineIds(quotedPassages),
  };
}
