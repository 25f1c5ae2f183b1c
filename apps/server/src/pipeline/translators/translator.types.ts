import type { Glossary, TermMatch } from '../glossary/index.js';
import type { LanguageCode } from '../languages.js';
import type {
  ExtractedMedication,
  SourceLine,
  TranslationResult,
  TranslatorType,
} from '../result.schema.js';
import type { HeadingKind } from './wording/phrases.js';

/** A sentence, list item or table row of the redacted report. It may span several lines. */
export interface Passage {
  text: string;
  /** `start` is the offset in `text` at which the line begins; it is negative for an earlier start. */
  lines: { id: number; start: number }[];
  terms: TermMatch[];
  medications: ExtractedMedication[];
  isLowConfidence: boolean;
}

export interface Heading {
  /** As printed, without the colon. */
  text: string;
  kind: HeadingKind | null;
  /** The glossary concept that the whole heading names, such as an examination. */
  conceptId: string | null;
}

/** The clinical passages under one heading of the report. */
export interface Segment {
  heading: Heading | null;
  passages: Passage[];
}

export type ReportFacts = Pick<
  TranslationResult,
  'codes' | 'labValues' | 'medications' | 'documentKind'
>;

export interface TranslatorRequest {
  /** Built from the redacted lines. */
  segments: Segment[];
  facts: ReportFacts;
  sourceLang: LanguageCode;
  targetLang: LanguageCode;
  glossary: Glossary;
  signal: AbortSignal;
  onProgress: (completedStepCount: number, stepCount: number) => void;
}

export type TranslatorOutput = Pick<
  TranslationResult,
  'title' | 'summary' | 'summaryTermSpans' | 'sections' | 'glossary' | 'suggestedQuestions'
>;

export interface Translator {
  type: TranslatorType;
  translate(request: TranslatorRequest): Promise<TranslatorOutput>;
}

export interface SegmentationInput {
  lines: SourceLine[];
  facts: ReportFacts;
  language: LanguageCode;
  glossary: Glossary;
}

export interface ModelConfig {
  type: 'model';
  /** Base URL of an OpenAI-compatible server, ending in `/v1`. */
  url: string;
  model: string;
  apiKey?: string | null;
}

export type TranslatorConfig = { type: 'glossary' } | ModelConfig;
