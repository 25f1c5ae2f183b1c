import { existsSync, readFileSync } from 'node:fs';

import { z } from 'zod';

import type { LanguageCode } from '../languages.js';
import { CONCEPT_CATEGORIES, type ConceptCategory, type GlossaryEntry } from './glossary.types.js';

const GLOSSARY_DIRECTORY = new URL('../../../data/glossary/', import.meta.url);

const categorySchema = z.enum(CONCEPT_CATEGORIES);

/** Returns the rows of `<name>.tsv` without the header, or no rows if the file does not exist. */
export function readGlossaryRows(name: LanguageCode | 'concepts'): string[][] {
  const file = new URL(`${name}.tsv`, GLOSSARY_DIRECTORY);
  if (!existsSync(file)) return [];
  return readFileSync(file, 'utf8')
    .split(/\r?\n/)
    .slice(1)
    .filter((row) => row !== '')
    .map((row) => row.split('\t'));
}

export function readConceptCategories(): Map<string, ConceptCategory> {
  return new Map(
    readGlossaryRows('concepts').map(([id = '', category]) => [id, categorySchema.parse(category)]),
  );
}

export function readGlossaryEntries(language: LanguageCode): GlossaryEntry[] {
  const categories = readConceptCategories();
  return readGlossaryRows(language).flatMap(
    ([conceptId = '', term = '', variantList = '', explanation = '']) => {
      const category = categories.get(conceptId);
      if (!category) return [];
      const variants = variantList
        .split(';')
        .map((variant) => variant.trim())
        .filter((variant) => variant !== '');
      return [{ conceptId, category, term, variants, explanation }];
    },
  );
}
