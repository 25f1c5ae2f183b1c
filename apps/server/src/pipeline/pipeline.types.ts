import type { LanguageCode, SourceLanguage } from './languages.js';
import type { SourceLine, TranslationResult, TranslatorType } from './result.schema.js';

export type MediaType = 'image/jpeg' | 'image/png' | 'image/heic' | 'application/pdf';

export interface InspectedFile {
  mediaType: MediaType;
  pageCount: number;
}

export interface TextExtractionRequest {
  files: Buffer[];
  sourceLang: SourceLanguage;
  signal: AbortSignal;
  onPageExtracted: (extractedPageCount: number, pageCount: number) => void;
}

export interface ExtractedText {
  language: LanguageCode;
  /** In reading order, with `id` equal to the array index. A tab separates the cells of a table row. */
  lines: SourceLine[];
}

export interface TextExtractor {
  /** Identifies `file` by its bytes. Rejects with a `PipelineError` that has a `FileErrorCode`. */
  inspectFile(file: Buffer): Promise<InspectedFile>;
  extractText(request: TextExtractionRequest): Promise<ExtractedText>;
  close(): Promise<void>;
}

export interface PipelineRequest {
  files: Buffer[];
  sourceLang: SourceLanguage;
  targetLang: LanguageCode;
  signal: AbortSignal;
  onProgress: (progressPercent: number) => void;
}

export interface PipelineOutput {
  result: TranslationResult;
  /** The text that the `Translator` received. */
  redactedLines: SourceLine[];
}

export interface Pipeline {
  translatorType: TranslatorType;
  /** Rejects with a `PipelineError` for every expected failure. */
  translateDocument(request: PipelineRequest): Promise<PipelineOutput>;
  /** Runs `report` into every language, which loads the glossaries. It never calls a model. */
  warmUp(report: Buffer): Promise<void>;
}
