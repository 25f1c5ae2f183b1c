import type { Glossary } from '../glossary/index.js';
import type { LanguageCode } from '../languages.js';
import type { SourceLine } from '../result.schema.js';

export interface DocumentInput {
  /** In reading order, with `id` equal to the array index. */
  lines: SourceLine[];
  language: LanguageCode;
  glossary: Pick<Glossary, 'findTerms' | 'findAnalyteId'>;
}
