import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import { readTranslatorConfig } from '../../src/config.js';
import { createPipeline } from '../../src/pipeline/create-pipeline.js';
import { PipelineError } from '../../src/pipeline/pipeline-error.js';
import { createModelClient } from '../../src/pipeline/translators/model-translator/model-client.js';
import { createModelTranslator } from '../../src/pipeline/translators/model-translator/model-translator.js';
import { listBasePaths } from './evaluation-files.js';
import { createPlainTextExtractor } from './plain-text-extractor.js';

const LONG_WORD_LENGTH = 7;

/** LIX: words per sentence plus the percentage of long words. Lower is easier to read. */
function calculateLix(text: string): number {
  const words = text.match(/\p{L}+/gu) ?? [];
  const sentenceCount = text
    .split(/[.!?:]\s|\n/)
    .filter((sentence) => /\p{L}/u.test(sentence)).length;
  const longWordCount = words.filter((word) => word.length >= LONG_WORD_LENGTH).length;
  return words.length / sentenceCount + (100 * longWordCount) / words.length;
}

function formatCounts(names: string[]): string {
  const counts = [...new Set(names)].map(
    (name) => `${name}: ${names.filter((other) => other === name).length}`,
  );
  return counts.length > 0 ? ` (${counts.join(', ')})` : '';
}

/** Rewrites the German letters in plain German, and prints rejection rates and readability. */
export async function evaluateModel(dataDirectory: string): Promise<void> {
  const config = readTranslatorConfig(process.env);
  if (config.type !== 'model') {
    console.log('Model: not measured, because TRANSLATOR_URL is not set');
    return;
  }
  const violatedRulesByReply: string[][] = [];
  const translator = createModelTranslator({
    client: createModelClient(config),
    onReplyVerified: (violatedRules) => violatedRulesByReply.push(violatedRules),
  });
  const pipeline = await createPipeline({
    textExtractor: createPlainTextExtractor(),
    translator,
    catalogDirectory: null,
  });
  const lettersDirectory = join(dataDirectory, 'letters');
  const letterPaths = await listBasePaths(lettersDirectory, '.txt');
  const errorCodes: string[] = [];
  const sourceTexts: string[] = [];
  const resultTexts: string[] = [];

  for (const letterPath of letterPaths) {
    const file = await readFile(`${letterPath}.txt`);
    try {
      const { result } = await pipeline.translateDocument({
        files: [file],
        sourceLang: 'de',
        targetLang: 'de',
        signal: new AbortController().signal,
        onProgress: () => {},
      });
      sourceTexts.push(file.toString('utf8'));
      resultTexts.push(result.summary, ...result.sections.map((section) => section.body));
    } catch (error) {
      if (!(error instanceof PipelineError)) throw error;
      errorCodes.push(error.code);
    }
  }

  const rejections = violatedRulesByReply.filter((rules) => rules.length > 0);
  console.log(`Model "${config.model}", ${letterPaths.length} German letters`);
  console.log(
    `  Replies rejected: ${rejections.length} of ${violatedRulesByReply.length}${formatCounts(rejections.flat())}`,
  );
  console.log(
    `  Letters failed: ${errorCodes.length} of ${letterPaths.length}${formatCounts(errorCodes)}`,
  );
  if (resultTexts.length === 0) return;
  const [sourceLix, resultLix] = [sourceTexts, resultTexts].map((texts) =>
    calculateLix(texts.join('\n')).toFixed(1),
  );
  console.log(`  Readability (LIX, lower is easier): letters ${sourceLix}, results ${resultLix}`);
}
