import type { GlossaryItem, Section, TermSpan } from '../../result.schema.js';
import { replacePlaceholders } from '../../verification/index.js';
import { findLineId, type GlossaryCollector } from '../glossary-collector.js';
import { getLineIds } from '../segmentation/passages.js';
import type { TranslatorOutput, TranslatorRequest } from '../translator.types.js';
import { isInsideWord } from '../wording/cues.js';
import { describeDose, getMedicationLabel } from '../wording/doses.js';
import { replaceMasks } from '../wording/masks.js';
import { getPhrases } from '../wording/phrases.js';
import { isolateLeftToRightRuns, isolateSourceText } from '../wording/text-direction.js';
import type { MedicationStatement } from './chunks.js';
import type { OverviewReply, TranslatedChunk } from './tasks.js';

export interface AssemblyInput {
  translatedChunks: TranslatedChunk[];
  overview: OverviewReply;
  collector: GlossaryCollector;
  request: TranslatorRequest;
}

/** The app shows a paragraph that starts with ">" as the report's own words. */
const QUOTATION_PREFIX = /^(?:>\s+)+/;

function writeStatement(
  { medication, passage }: MedicationStatement,
  request: TranslatorRequest,
): string {
  const label = isolateSourceText(
    getMedicationLabel(medication),
    request.sourceLang,
    request.targetLang,
  );
  const dose = describeDose(medication, passage, request).join(' ').replace(/\.$/, '');
  return dose === '' ? label : `${label} (${dose})`;
}

function formatText(
  text: string,
  replacements: Map<string, string>,
  { targetLang }: TranslatorRequest,
): string {
  return replacePlaceholders(
    replaceMasks(text),
    (placeholder) => replacements.get(placeholder) ?? '',
  )
    .split('\n')
    .map((paragraph) => paragraph.trim().replace(QUOTATION_PREFIX, ''))
    .filter((paragraph) => paragraph !== '')
    .map((paragraph) => isolateLeftToRightRuns(paragraph, targetLang))
    .join('\n');
}

/** Adds the model's terms that the report really prints and that the glossary does not define. */
function addModelTerms(
  { translatedChunks, collector }: AssemblyInput,
  format: (text: string) => string,
): GlossaryItem[] {
  const items = [...collector.items];
  for (const { task, reply } of translatedChunks) {
    for (const { term, translatedTerm, explanation } of reply.terms) {
      const passage = task.chunk.passages.find(({ text }) => text.includes(term));
      if (!passage || items.some((item) => item.term.toLowerCase() === term.toLowerCase()))
        continue;
      items.push({
        term,
        translatedTerm: format(translatedTerm),
        explanation: format(explanation),
        origin: 'model',
        sourceLineId: findLineId(passage, passage.text.indexOf(term)),
      });
    }
  }
  return items;
}

/** Links the first occurrence of each glossary item, in any inflection that the matcher knows. */
function findTermSpans(
  text: string,
  items: GlossaryItem[],
  { collector, request }: AssemblyInput,
): TermSpan[] {
  const entrySpans = request.glossary
    .findTerms(text, request.targetLang)
    .flatMap(({ conceptId, start, end }) => {
      const glossaryIndex = collector.findIndex(conceptId);
      return glossaryIndex === undefined ? [] : [{ start, end, glossaryIndex }];
    });
  const literalSpans = items.flatMap(({ origin, translatedTerm }, glossaryIndex) => {
    const start = origin === 'entry' ? -1 : text.indexOf(translatedTerm);
    const isWordStart = start !== -1 && !isInsideWord(text, start);
    return isWordStart ? [{ start, end: start + translatedTerm.length, glossaryIndex }] : [];
  });
  const spans: TermSpan[] = [];
  for (const span of [...literalSpans, ...entrySpans].sort(
    (first, second) => first.start - second.start,
  )) {
    const isLinked = spans.some(({ glossaryIndex }) => glossaryIndex === span.glossaryIndex);
    if (!isLinked && span.start >= (spans.at(-1)?.end ?? 0)) spans.push(span);
  }
  return spans;
}

export function assembleOutput(input: AssemblyInput): TranslatorOutput {
  const { translatedChunks, overview, request } = input;
  const { sourceLang, targetLang } = request;
  const statements = translatedChunks.flatMap(({ task }) => task.chunk.statements);
  const statementTexts = new Map(
    statements.map((item) => [item.placeholder, writeStatement(item, request)]),
  );
  const names = new Map(
    statements.map(({ placeholder, medication }) => [
      placeholder,
      isolateSourceText(medication.name, sourceLang, targetLang),
    ]),
  );
  const formatWithNames = (text: string): string => formatText(text, names, request);
  const glossary = addModelTerms(input, formatWithNames);

  const sections = translatedChunks.map(({ task: { chunk }, reply }): Section => {
    const isLowConfidence = chunk.passages.some((passage) => passage.isLowConfidence);
    const note = isLowConfidence ? getPhrases(targetLang).notes.lowConfidence : '';
    const body = formatText(`${reply.body}\n${note}`, statementTexts, request);
    return {
      heading: formatWithNames(reply.heading),
      body,
      termSpans: findTermSpans(body, glossary, input),
      sourceLineIds: getLineIds(chunk.passages),
    };
  });
  const summary = formatWithNames(overview.summary);
  return {
    title: formatWithNames(overview.title),
    summary,
    summaryTermSpans: findTermSpans(summary, glossary, input),
    sections,
    glossary,
    suggestedQuestions: overview.questions.map(formatWithNames),
  };
}
