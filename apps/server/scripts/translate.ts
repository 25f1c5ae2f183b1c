import { readFile } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';

import { z } from 'zod';

import { readTranslatorConfig } from '../src/config.js';
import { createPipeline } from '../src/pipeline/create-pipeline.js';
import { languageCodeSchema, sourceLanguageSchema } from '../src/pipeline/languages.js';
import { PipelineError } from '../src/pipeline/pipeline-error.js';
import type { Pipeline, PipelineOutput } from '../src/pipeline/pipeline.types.js';
import { createTextExtractor } from '../src/pipeline/text-extraction/index.js';
import { createTranslator } from '../src/pipeline/translators/index.js';

const USAGE = 'Usage: translate [--source auto|LANGUAGE] --target LANGUAGE FILE...';
const MAX_THREAD_COUNT = 2;

const argumentsSchema = z.object({
  source: sourceLanguageSchema.default('auto'),
  target: languageCodeSchema,
  files: z.array(z.string()).min(1, 'Expected at least one file'),
});

type Arguments = z.infer<typeof argumentsSchema>;
type FileOutcome = PipelineOutput | { error: { code: string; message: string } };

/** `npm --prefix` changes the working directory and keeps the caller's in `INIT_CWD`. */
function resolvePath(path: string): string {
  return resolve(process.env.INIT_CWD ?? '.', path);
}

function parseArguments(): Arguments {
  const { values, positionals } = parseArgs({
    options: { source: { type: 'string' }, target: { type: 'string' } },
    allowPositionals: true,
  });
  const parsed = argumentsSchema.safeParse({ ...values, files: positionals });
  if (!parsed.success) throw new Error(`${z.prettifyError(parsed.error)}\n${USAGE}`);
  return parsed.data;
}

async function translateFile(
  file: string,
  pipeline: Pipeline,
  { source, target }: Arguments,
): Promise<FileOutcome> {
  const content = await readFile(resolvePath(file)).catch((error: Error) => error);
  if (content instanceof Error)
    return { error: { code: 'unreadable_file', message: content.message } };
  try {
    return await pipeline.translateDocument({
      files: [content],
      sourceLang: source,
      targetLang: target,
      signal: new AbortController().signal,
      onProgress: () => {},
    });
  } catch (error) {
    if (!(error instanceof PipelineError)) throw error;
    return { error: { code: error.code, message: error.message, ...error.details } };
  }
}

async function translateFiles(): Promise<void> {
  const commandArguments = parseArguments();
  const translator = createTranslator(readTranslatorConfig(process.env));
  const { CATALOG_DIRECTORY } = process.env;
  const catalogDirectory = CATALOG_DIRECTORY ? resolvePath(CATALOG_DIRECTORY) : null;
  const textExtractor = createTextExtractor({
    threadCount: Math.min(availableParallelism(), MAX_THREAD_COUNT),
  });
  try {
    const pipeline = await createPipeline({ textExtractor, translator, catalogDirectory });
    for (const file of commandArguments.files) {
      console.log(
        JSON.stringify({ file, ...(await translateFile(file, pipeline, commandArguments)) }),
      );
    }
  } finally {
    await textExtractor.close();
  }
}

await translateFiles().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
