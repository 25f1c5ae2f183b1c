import type {
  ExtractedText,
  TextExtractionRequest,
  TextExtractor,
} from '../../../src/pipeline/pipeline.types.js';

/** Extracts `files` as one document, by default with language detection. */
export function extractFiles(
  extractor: TextExtractor,
  files: Buffer[],
  overrides: Partial<TextExtractionRequest> = {},
): Promise<ExtractedText> {
  return extractor.extractText({
    files,
    sourceLang: 'auto',
    signal: new AbortController().signal,
    onPageExtracted: () => undefined,
    ...overrides,
  });
}
