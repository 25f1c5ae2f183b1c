import type { TermMatch } from './glossary.types.js';

/** The matcher knows these words so that it can split compounds, but readers need no definition. */
const EVERYDAY_CONCEPT_IDS = ['therapy', 'diagnosis'];

export function needsExplanation({ conceptId }: TermMatch): boolean {
  return !EVERYDAY_CONCEPT_IDS.includes(conceptId);
}
