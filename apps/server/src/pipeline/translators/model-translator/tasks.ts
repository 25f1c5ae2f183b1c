import { z } from 'zod';

import { collectNumbers, replacePlaceholders, verifyReply } from '../../verification/index.js';
import type { GlossaryCollector } from '../glossary-collector.js';
import { getLineIds } from '../segmentation/passages.js';
import type { TranslatorRequest } from '../translator.types.js';
import type { Chunk } from './chunks.js';
import { writeOverviewPrompt, writeSegmentPrompt } from './prompts.js';
import type { ModelTask } from './verified-reply.js';

// A refinement stays out of the JSON schema, of which model servers support only a subset.
const textSchema = z.string().refine((text) => text.trim() !== '', 'must not be empty');

const segmentReplySchema = z.object({
  heading: textSchema,
  body: textSchema,
  terms: z.array(
    z.object({ term: textSchema, translatedTerm: textSchema, explanation: textSchema }),
  ),
});

const overviewReplySchema = z.object({
  title: textSchema,
  summary: textSchema,
  questions: z.array(textSchema),
});

export type SegmentReply = z.infer<typeof segmentReplySchema>;
export type OverviewReply = z.infer<typeof overviewReplySchema>;

export interface SegmentTask extends ModelTask<SegmentReply> {
  chunk: Chunk;
  allowedNumbers: ReadonlySet<number>;
}

interface LegendEntry {
  placeholder: string;
  name: string | null;
  isDiscontinued: boolean;
}

/** The facts come from the unredacted text, so a value is sent only if redaction kept it. */
function keepIfUnmasked(value: string, { passages }: Chunk): string | null {
  return passages.some((passage) => passage.text.includes(value)) ? value : null;
}

function createLegend(chunk: Chunk): LegendEntry[] {
  return chunk.statements.map(({ placeholder, medication }) => ({
    placeholder,
    name: keepIfUnmasked(medication.name, chunk),
    isDiscontinued: medication.isDiscontinued,
  }));
}

export function createSegmentTask(
  chunk: Chunk,
  collector: GlossaryCollector,
  request: TranslatorRequest,
): SegmentTask {
  const { facts, sourceLang, targetLang } = request;
  const lineIds = getLineIds(chunk.passages);
  const items = new Set(chunk.passages.flatMap(collector.collectTerms).map(({ item }) => item));
  const glossary = [...items].map(({ term, translatedTerm, explanation }) => ({
    term,
    translatedTerm,
    explanation,
  }));
  const medications = createLegend(chunk);
  const codes = facts.codes
    .filter(({ sourceLineId }) => lineIds.includes(sourceLineId))
    .map(({ code, title, certainty }) => ({ code, title, certainty }));
  const labValues = facts.labValues
    .filter(({ sourceLineId }) => lineIds.includes(sourceLineId))
    .filter(
      ({ parameter, valueText }) =>
        keepIfUnmasked(parameter, chunk) && keepIfUnmasked(valueText, chunk),
    )
    .map(({ parameter, valueText, unit }) => ({ parameter, valueText, unit }));
  const heading = chunk.heading?.text ?? null;

  const sourceTexts = [
    heading,
    replacePlaceholders(chunk.text, () => '\n'),
    ...medications.map(({ name }) => name),
    ...codes.flatMap(({ code, title }) => [code, title]),
    ...labValues.map(({ unit }) => unit),
  ];
  const allowedNumbers = new Set([
    ...collectNumbers(sourceTexts.join('\n'), sourceLang),
    ...collectNumbers(glossary.flatMap(Object.values).join('\n'), targetLang),
  ]);
  const placeholders = medications.map(({ placeholder }) => placeholder);
  return {
    chunk,
    allowedNumbers,
    schemaName: 'segment',
    schema: segmentReplySchema,
    systemPrompt: writeSegmentPrompt(sourceLang, targetLang),
    userPrompt: JSON.stringify({
      heading,
      text: chunk.text,
      glossary,
      medications,
      codes,
      labValues,
    }),
    verify: (reply) =>
      verifyReply(
        { body: reply.body, otherTexts: [reply.heading, ...reply.terms.flatMap(Object.values)] },
        { allowedNumbers, requiredPlaceholders: placeholders, allowedPlaceholders: placeholders },
      ),
  };
}

export interface TranslatedChunk {
  task: SegmentTask;
  reply: SegmentReply;
}

export function createOverviewTask(
  translatedChunks: TranslatedChunk[],
  request: TranslatorRequest,
): ModelTask<OverviewReply> {
  const medications = translatedChunks.flatMap(({ task }) => createLegend(task.chunk));
  const sections = translatedChunks.map(({ reply: { heading, body } }) => ({ heading, body }));
  return {
    schemaName: 'overview',
    schema: overviewReplySchema,
    systemPrompt: writeOverviewPrompt(request.sourceLang, request.targetLang),
    userPrompt: JSON.stringify({ documentKind: request.facts.documentKind, sections, medications }),
    verify: (reply) =>
      verifyReply(
        { body: reply.summary, otherTexts: [reply.title, ...reply.questions] },
        {
          allowedNumbers: new Set(translatedChunks.flatMap(({ task }) => [...task.allowedNumbers])),
          requiredPlaceholders: [],
          allowedPlaceholders: medications.map(({ placeholder }) => placeholder),
        },
      ),
  };
}
