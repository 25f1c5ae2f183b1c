import { createGlossary } from './create-glossary.js';
import { readGlossaryEntries } from './glossary-files.js';
import type { Glossary } from './glossary.types.js';

export { createGlossary } from './create-glossary.js';
export { needsExplanation } from './everyday-concepts.js';
export { readGlossaryEntries } from './glossary-files.js';
export { PART_ID_SEPARATOR } from './glossary.types.js';
export type { ConceptCategory, Glossary, GlossaryEntry, TermMatch } from './glossary.types.js';
export { foldText } from './spelling.js';
export { TOKEN_PATTERN } from './words.js';

/** Returns the glossary in `data/glossary`. Each language is read on first use. */
export function loadGlossary(): Glossary {
  return createGlossary(readGlossaryEntries);
}
