import { foldText } from '../../glossary/index.js';
import type { LanguageCode } from '../../languages.js';
import type { Section } from '../../result.schema.js';
import type { CollectedTerm, GlossaryCollector } from '../glossary-collector.js';
import { getLineIds } from '../segmentation/passages.js';
import type { Heading, Passage, Segment, TranslatorRequest } from '../translator.types.js';
import { isInsideWord } from '../wording/cues.js';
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

/** Mixed-case terms such as "eGFR" and abbreviations such as "i.v." keep their spelling. */
function capitalize(text: string, language: LanguageCode): string {
  return text.replace(/^\p{Ll}(?=\p{Ll}[\p{Ll} ])/u, (letter) =>
    letter.toLocaleUpperCase(language),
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
  const [printedKey = '', plainKey = ''] = [heading.text, plainHeading].map((text) =>
    foldText(text, targetLang),
  );
  const isRedundant = request.sourceLang === targetLang && plainKey.includes(printedKey);
  if (isRedundant || printedKey.includes(plainKey)) return printedHeading;
  return `${capitalize(plainHeading, targetLang)} (${printedHeading})`;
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

/** Marks a term that is only one part of a compound: "Punktions…" in "Punktionsstelle". */
function getPrintedTerm({ text }: Passage, { start, end }: CollectedTerm): string {
  const [prefix, suffix] = [start, end].map((offset) => (isInsideWord(text, offset) ? '…' : ''));
  return `${prefix}${text.slice(start, end)}${suffix}`;
}

/** An explanation may begin with the term itself, which the paragraph already shows. */
function removeLeadingLabel(explanation: string, label: string): string {
  const [leadingText = '', ...remainder] = explanation.split(': ');
  const isLabel = remainder.length > 0 && leadingText.replace(/[„“”«»"]/g, '').trim() === label;
  return isLabel ? remainder.join(': ') : explanation;
}

function writeDefinition(
  term: CollectedTerm,
  passage: Passage,
  request: TranslatorRequest,
): LinkedText {
  const { sourceLang, targetLang } = request;
  const { translatedTerm, explanation, origin } = term.item;
  const printedTerm = passage.text.slice(term.start, term.end);
  if (origin === 'word_parts') {
    const label = formatSourceText(capitalize(printedTerm, sourceLang), request);
    return joinLinkedText([linkTerm(label, term.glossaryIndex), `: ${explanation}`]);
  }

  const label = capitalize(translatedTerm, targetLang);
  const [printedKey = '', labelKey = ''] = [printedTerm, label].map((text) =>
    foldText(text, targetLang).replace(/[ .-]/g, ''),
  );
  const isEvident =
    sourceLang === targetLang ? printedKey.startsWith(labelKey) : printedKey === labelKey;
  return joinLinkedText([
    linkTerm(isolateLeftToRightRuns(label, targetLang), term.glossaryIndex),
    isEvident ? '' : ` (${formatSourceText(getPrintedTerm(passage, term), request)})`,
    `: ${removeLeadingLabel(explanation, label)}`,
  ]);
}

/** Points out negation, doubt and history to a reader who cannot read the quotation. */
function writeAssertionNotes(passage: Passage, request: TranslatorRequest): string[] {
  const { sourceLang, targetLang } = request;
  if (sourceLang === targetLang) return [];
  return findAssertions(passage, sourceLang).map(({ kind, excerpt }) => {
    const clause = quoteText(formatSourceText(excerpt, request), targetLang);
    return `${clause}: ${getPhrases(targetLang).notes[kind]}`;
  });
}

function writeDoses(passage: Passage, request: TranslatorRequest): string[] {
  return passage.medications.flatMap((medication) => {
    const dose = describeDose(medication, passage, request).join(' ');
    if (dose === '') return [];
    const label = `${formatSourceText(getMedicationLabel(medication), request)} – `;
    const isOnlyMedication =
      passage.medications.length === 1 &&
      passage.text.startsWith(medication.name) &&
      passage.terms.filter((term) => term.category === 'ingredient').length <= 1;
    const text = isOnlyMedication ? dose : label + dose;
    return [isolateLeftToRightRuns(text, request.targetLang)];
  });
}

/** A sentence without terms is quoted if its line is, because that line counts as covered. */
function selectQuotedPassages({ passages }: Segment, collector: GlossaryCollector): Passage[] {
  const coveredLineIds = new Set(
    getLineIds(
      passages.filter(
        (passage) => collector.collectTerms(passage).length + passage.medications.length > 0,
      ),
    ),
  );
  return passages.filter((passage) => passage.lines.some((line) => coveredLineIds.has(line.id)));
}

/** Returns null if the segment has nothing to explain. */
export function writeSection(
  segment: Segment,
  collector: GlossaryCollector,
  request: TranslatorRequest,
): Section | null {
  const { notes } = getPhrases(request.targetLang);
  const definedIndexes = new Set<number>();
  const quotedPassages = selectQuotedPassages(segment, collector);
  const paragraphs: (LinkedText | string)[] = [];

  for (const passage of quotedPassages) {
    const terms = collector.collectTerms(passage);
    const assertionNotes = writeAssertionNotes(passage, request);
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
