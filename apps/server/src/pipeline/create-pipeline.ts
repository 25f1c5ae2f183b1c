import { setImmediate as yieldToEventLoop } from 'node:timers/promises';

import { extractEntities, loadCodeCatalog } from './entity-extraction/index.js';
import { loadGlossary } from './glossary/index.js';
import { LANGUAGE_CODES } from './languages.js';
import { PipelineError } from './pipeline-error.js';
import type { Pipeline, PipelineOutput, PipelineRequest, TextExtractor } from './pipeline.types.js';
import { redactLines } from './redaction/index.js';
import { translationResultSchema, type Section, type SourceLine } from './result.schema.js';
import {
  createTranslator,
  getLineIds,
  hasClinicalTerm,
  splitIntoSegments,
  type Segment,
  type Translator,
} from './translators/index.js';

export interface PipelineDependencies {
  textExtractor: TextExtractor;
  translator: Translator;
  /** Directory with the BfArM catalogue files, or null for the built-in code table. */
  catalogDirectory: string | null;
}

const EXTRACTED_PROGRESS_PERCENT = 50;
const TRANSLATED_PROGRESS_PERCENT = 95;

function interpolatePercent(startPercent: number, endPercent: number, fraction: number): number {
  return Math.round(startPercent + (endPercent - startPercent) * fraction);
}

function findUnexplainedLineIds(
  lines: SourceLine[],
  segments: Segment[],
  sections: Section[],
): number[] {
  const clinicalLineIds = new Set(segments.flatMap((segment) => getLineIds(segment.passages)));
  const coveredLineIds = new Set(sections.flatMap((section) => section.sourceLineIds));
  return lines
    .filter(
      ({ id, isLowConfidence }) =>
        isLowConfidence || (clinicalLineIds.has(id) && !coveredLineIds.has(id)),
    )
    .map((line) => line.id);
}

export async function createPipeline({
  textExtractor,
  translator: configuredTranslator,
  catalogDirectory,
}: PipelineDependencies): Promise<Pipeline> {
  const catalog = await loadCodeCatalog(catalogDirectory);
  const glossary = loadGlossary();

  async function translateDocument(
    request: PipelineRequest,
    translator: Translator,
  ): Promise<PipelineOutput> {
    const { files, sourceLang, targetLang, signal, onProgress } = request;
    const { language, lines } = await textExtractor.extractText({
      files,
      sourceLang,
      signal,
      onPageExtracted: (extractedPageCount, pageCount) =>
        onProgress(
          interpolatePercent(0, EXTRACTED_PROGRESS_PERCENT, extractedPageCount / pageCount),
        ),
    });
    signal.throwIfAborted();

    // These steps are synchronous, and an API in the same process answers only between them.
    const facts = extractEntities({ lines, language, catalog, glossary });
    await yieldToEventLoop();
    const redactedLines = redactLines({ lines, language, glossary });
    await yieldToEventLoop();
    const segments = splitIntoSegments({ lines: redactedLines, facts, language, glossary });
    const factCount = facts.codes.length + facts.labValues.length + facts.medications.length;
    if (factCount === 0 && !segments.some((segment) => segment.passages.some(hasClinicalTerm))) {
      throw new PipelineError(
        'non_medical_document',
        'The document contains no medical term, code, lab value or medication',
      );
    }

    await yieldToEventLoop();
    const translation = await translator.translate({
      segments,
      facts,
      sourceLang: language,
      targetLang,
      glossary,
      signal,
      onProgress: (completedStepCount, stepCount) =>
        onProgress(
          interpolatePercent(
            EXTRACTED_PROGRESS_PERCENT,
            TRANSLATED_PROGRESS_PERCENT,
            completedStepCount / stepCount,
          ),
        ),
    });
    await yieldToEventLoop();
    const result = translationResultSchema.parse({
      ...translation,
      ...facts,
      sourceLang: language,
      targetLang,
      translatorType: translator.type,
      isMachineGenerated: true,
      sourceLines: lines,
      unexplainedLineIds: findUnexplainedLineIds(lines, segments, translation.sections),
    });
    return { result, redactedLines };
  }

  return {
    translatorType: configuredTranslator.type,
    translateDocument: (request) => translateDocument(request, configuredTranslator),
    async warmUp(report): Promise<void> {
      const translator = createTranslator({ type: 'glossary' });
      const { signal } = new AbortController();
      for (const targetLang of LANGUAGE_CODES) {
        await translateDocument(
          { files: [report], sourceLang: 'auto', targetLang, signal, onProgress: () => {} },
          translator,
        );
      }
    },
  };
}
