import type { LanguageCode } from '../languages.js';

export const CONCEPT_CATEGORIES = [
  'diagnosis',
  'finding',
  'anatomy',
  'examination',
  'procedure',
  'analyte',
  'drug_class',
  'ingredient',
  'qualifier',
  'word_part',
] as const;

export type ConceptCategory = (typeof CONCEPT_CATEGORIES)[number];

export interface GlossaryEntry {
  conceptId: string;
  category: ConceptCategory;
  term: string;
  variants: string[];
  explanation: string;
}

/** `start` and `end` are UTF-16 offsets into the searched text; `end` is exclusive. */
export interface TermMatch {
  /** For the category `word_part`, the ids of the parts joined with `PART_ID_SEPARATOR`. */
  conceptId: string;
  category: ConceptCategory;
  start: number;
  end: number;
}

export const PART_ID_SEPARATOR = '+';

export interface Glossary {
  /** Returns non-overlapping matches in text order. A match may cover one part of a compound. */
  findTerms(text: string, language: LanguageCode): TermMatch[];
  /** Looks up a whole printed analyte name in `language`, then in German and English. */
  findAnalyteId(name: string, language: LanguageCode): string | null;
  getEntry(conceptId: string, language: LanguageCode): GlossaryEntry | null;
}
