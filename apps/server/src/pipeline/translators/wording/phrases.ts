import { readFileSync } from 'node:fs';

import { z } from 'zod';

import type { LanguageCode } from '../../languages.js';
import { memoizeByLanguage } from '../../memoize-by-language.js';
import { documentKindSchema } from '../../result.schema.js';

const PHRASES_DIRECTORY = new URL('../../../../data/phrases/', import.meta.url);

/** In order of precedence: "Familienanamnese" is `familyHistory`, not `history`. */
export const HEADING_KINDS = [
  'familyHistory',
  'allergies',
  'previousMedication',
  'medication',
  'possibleDiagnoses',
  'diagnoses',
  'history',
  'lab',
  'examination',
  'nextSteps',
  'procedures',
  'assessment',
  'course',
  'findings',
] as const;

export type HeadingKind = (typeof HEADING_KINDS)[number];

const textSchema = z.string().min(1);
const cueListSchema = z.array(textSchema);

const phrasesSchema = z.strictObject({
  quotation: textSchema,
  titles: z.record(documentKindSchema, textSchema),
  descriptions: z.record(documentKindSchema, textSchema),
  headings: z.record(z.enum(['general', ...HEADING_KINDS]), textSchema),
  summary: z.record(
    z.enum(['labValues', 'medications', 'labValuesAndMedications', 'terms', 'method']),
    textSchema,
  ),
  notes: z.record(
    z.enum([
      'negation',
      'uncertainty',
      'exclusion',
      'history',
      'relative',
      'lowConfidence',
      'wordParts',
    ]),
    textSchema,
  ),
  dose: z.record(
    z.enum([
      'morning',
      'noon',
      'evening',
      'night',
      'statement',
      'timesPerDay',
      'timesPerWeek',
      'furtherAmount',
      'certainDays',
      'asNeeded',
      'discontinued',
    ]),
    textSchema,
  ),
  questions: z.record(
    z.enum(['term', 'labValues', 'medications', 'discontinued', 'nextSteps']),
    textSchema,
  ),
  headingCues: z.record(z.enum(HEADING_KINDS), cueListSchema),
  cues: z.record(
    z.enum([
      'negationBefore',
      'negationAfter',
      'negatedWord',
      'uncertainty',
      'interval',
      'asNeeded',
      'daily',
      'weekly',
      'relative',
      'greeting',
      'closing',
      'letterhead',
    ]),
    cueListSchema,
  ),
});

export type Phrases = z.infer<typeof phrasesSchema>;

export const getPhrases = memoizeByLanguage<Phrases>((language) =>
  phrasesSchema.parse(
    JSON.parse(readFileSync(new URL(`${language}.json`, PHRASES_DIRECTORY), 'utf8')),
  ),
);

export function fillTemplate(template: string, values: Record<string, string | number>): string {
  return template.replace(/\{(\w+)\}/g, (slot, name: string) => String(values[name] ?? slot));
}

export function quoteText(text: string, language: LanguageCode): string {
  return fillTemplate(getPhrases(language).quotation, { text });
}
