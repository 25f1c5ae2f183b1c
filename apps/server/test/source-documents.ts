import type { DocumentInput } from '../src/pipeline/entity-extraction/extraction.types.js';
import {
  extractEntities,
  loadCodeCatalog,
  type ExtractedEntities,
} from '../src/pipeline/entity-extraction/index.js';
import { loadGlossary } from '../src/pipeline/glossary/index.js';
import type { LanguageCode } from '../src/pipeline/languages.js';

const glossary = loadGlossary();
const catalog = await loadCodeCatalog(null);

/** Builds the input of extraction and redaction from `text`, with one source line per line. */
export function createDocument(text: string, language: LanguageCode = 'de'): DocumentInput {
  const lines = text
    .split('\n')
    .map((lineText, id) => ({ id, page: 1, text: lineText, isLowConfidence: false }));
  return { lines, language, glossary };
}

export function extractFromText(text: string, language: LanguageCode = 'de'): ExtractedEntities {
  return extractEntities({ ...createDocument(text, language), catalog });
}
