import type { Glossary } from '../glossary/index.js';
import type { LanguageCode } from '../languages.js';
import type { SourceLine } from '../result.schema.js';

export interface DocumentInput {
  lines: SourceLine[];
  language: LanguageCode;
  glossary: Pick<Glossary, 'findTerms' | 'findAnalyteId'>;
}
