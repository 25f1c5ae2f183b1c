import type { Schemas } from '@/lib/api';
import type { LanguageCode } from '@/lib/i18n';

import type { TranslationResult } from '../report.types';
import { splitSearchWords } from '../search-words';

type GlossaryItem = Schemas['GlossaryItem'];

/** BfArM's terms of use require this attribution with its titles. */
export const CATALOG_ATTRIBUTION =
  'Die Erstellung erfolgt unter Verwendung der maschinenlesbaren Fassung des Bundesinstituts für Arzneimittel und Medizinprodukte (BfArM).';

/** Does not match terms whose case has a meaning, such as `eGFR` and `mg/dl`. */
const LOWER_CASE_WORD_PATTERN = /^\p{Ll}+(?:[\s,'’-]|$)/u;

export function getTermTitle({ translatedTerm }: GlossaryItem, language: LanguageCode): string {
  if (!LOWER_CASE_WORD_PATTERN.test(translatedTerm)) return translatedTerm;
  return translatedTerm.charAt(0).toLocaleUpperCase(language) + translatedTerm.slice(1);
}

function containsTerm(text: string, term: string): boolean {
  return ` ${splitSearchWords(text).join(' ')} `.includes(` ${splitSearchWords(term).join(' ')} `);
}

/**
 * Returns the glossary items on the line of `code`. On a line with several codes, an item belongs
 * to `code` only if its official title contains the term.
 */
export function listCodeTerms(
  { glossary, codes, sourceLines }: TranslationResult,
  code: Schemas['MedicalCode'],
): GlossaryItem[] {
  const lineText = sourceLines.find(({ id }) => id === code.sourceLineId)?.text ?? '';
  const isOnlyCode = codes.filter((other) => other.sourceLineId === code.sourceLineId).length === 1;
  return glossary.filter(
    ({ term }) =>
      containsTerm(lineText, term) && (isOnlyCode || containsTerm(code.title ?? '', term)),
  );
}
