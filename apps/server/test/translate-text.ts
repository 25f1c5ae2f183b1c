import { createPlainTextExtractor } from '../scripts/evaluation/plain-text-extractor.js';
import { createPipeline } from '../src/pipeline/create-pipeline.js';
import type { LanguageCode } from '../src/pipeline/languages.js';
import { createTranslator, type Translator } from '../src/pipeline/translators/index.js';

export interface TextOptions {
  sourceLang?: LanguageCode;
  targetLang?: LanguageCode;
  signal?: AbortSignal;
  onProgress?: (progressPercent: number) => void;
}

interface PipelineOptions {
  translator?: Translator;
  lowConfidenceLineIds?: number[];
}

/** Returns a function that runs text lines through the real pipeline, by default German to English. */
export async function createTextTranslator({
  translator = createTranslator({ type: 'glossary' }),
  lowConfidenceLineIds = [],
}: PipelineOptions = {}) {
  const plainTextExtractor = createPlainTextExtractor();
  const pipeline = await createPipeline({
    translator,
    catalogDirectory: null,
    textExtractor: {
      ...plainTextExtractor,
      async extractText(request) {
        const extractedText = await plainTextExtractor.extractText(request);
        for (const line of extractedText.lines)
          line.isLowConfidence = lowConfidenceLineIds.includes(line.id);
        return extractedText;
      },
    },
  });
  return async (lines: string[], options: TextOptions = {}) => {
    const { result } = await pipeline.translateDocument({
      files: [Buffer.from(lines.join('\n'))],
      sourceLang: 'de',
      targetLang: 'en',
      signal: new AbortController().signal,
      onProgress: () => {},
      ...options,
    });
    return result;
  };
}
