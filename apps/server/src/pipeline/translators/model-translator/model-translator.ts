import pMap from 'p-map';

import { PipelineError } from '../../pipeline-error.js';
import { verifyLanguage } from '../../verification/index.js';
import { createGlossaryCollector } from '../glossary-collector.js';
import type { Translator, TranslatorOutput, TranslatorRequest } from '../translator.types.js';
import { assembleOutput } from './assemble-output.js';
import { splitIntoChunks } from './chunks.js';
import { createOverviewTask, createSegmentTask } from './tasks.js';
import { requestVerifiedReply, type ModelCallOptions } from './verified-reply.js';

export interface ModelTranslatorOptions extends ModelCallOptions {
  /** Time for all model calls of one report. */
  deadlineMs?: number;
}

/** Leaves time for text extraction within a job's 10 minutes. */
const DEFAULT_DEADLINE_MS = 8 * 60_000;
const MAX_CONCURRENT_CALL_COUNT = 4;

async function translateReport(
  request: TranslatorRequest,
  options: ModelCallOptions,
  signal: AbortSignal,
): Promise<TranslatorOutput> {
  const collector = createGlossaryCollector(request);
  const tasks = splitIntoChunks(request.segments).map((chunk) =>
    createSegmentTask(chunk, collector, request),
  );
  let completedCount = 0;
  const translatedChunks = await pMap(
    tasks,
    async (task) => {
      const reply = await requestVerifiedReply(task, options, signal);
      completedCount += 1;
      request.onProgress(completedCount, tasks.length + 1);
      return { task, reply };
    },
    { concurrency: MAX_CONCURRENT_CALL_COUNT },
  );
  const overview = await requestVerifiedReply(
    createOverviewTask(translatedChunks, request),
    options,
    signal,
  );
  verifyLanguage(
    [overview.summary, ...overview.questions, ...translatedChunks.map(({ reply }) => reply.body)],
    request.targetLang,
  );
  return assembleOutput({ translatedChunks, overview, collector, request });
}

export function createModelTranslator(options: ModelTranslatorOptions): Translator {
  const deadlineMs = options.deadlineMs ?? DEFAULT_DEADLINE_MS;
  return {
    type: 'model',
    async translate(request) {
      const controller = new AbortController();
      const deadlineTimer = setTimeout(() => {
        const message = `The model calls exceeded the deadline of ${deadlineMs} ms`;
        controller.abort(new PipelineError('translator_unavailable', message));
      }, deadlineMs);
      const signal = AbortSignal.any([request.signal, controller.signal]);
      try {
        return await translateReport(request, options, signal);
      } catch (error) {
        signal.throwIfAborted();
        throw error;
      } finally {
        clearTimeout(deadlineTimer);
        // Cancels the calls that are still running after one has failed.
        controller.abort();
      }
    },
  };
}
