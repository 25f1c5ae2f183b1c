import type { LanguageCode } from '../languages.js';
import type { GlossaryEntry } from './glossary.types.js';
import { foldText } from './spelling.js';
import type { TermIndex } from './term-index.js';
import type { Word } from './words.js';

/** Returns the concept ids of the parts that cover the whole word, or null. */
export type WordPartSplitter = (word: Word) => string[] | null;

const MIN_WORD_LENGTH = 8;
const MIN_PREFIX_LENGTH = 3;
const MIN_FINAL_TERM_LENGTH = 5;
const MAX_PREFIX_COUNT = 3;
const MAX_ENDING_LENGTH = 3;
const FINAL_VOWEL = /(?:[aeiouyаеиоуыяіьه]|[αεηιουω]σ?)$/;
const INFLECTIONAL_ENDING = /^(?:[aeiouyаеиоуыяіюь]{0,2}[nsmrйм]?|[αεηιουω]{0,2}[σν]?)$/;

export function createWordPartSplitter(
  wordParts: GlossaryEntry[],
  termIndex: TermIndex,
  language: LanguageCode,
): WordPartSplitter {
  const prefixIds = new Map<string, string>();
  const suffixIds = new Map<string, string>();
  for (const { conceptId, term, variants } of wordParts) {
    for (const form of [term, ...variants]) {
      const letters = foldText(form.replaceAll('-', ''), language);
      if (form.startsWith('-')) {
        suffixIds.set(letters, conceptId);
        if (letters.length > MIN_PREFIX_LENGTH)
          suffixIds.set(letters.replace(FINAL_VOWEL, ''), conceptId);
      } else {
        prefixIds.set(letters, conceptId);
        // The linking vowel is dropped before a vowel: hepato- and -itis give "hepatitis".
        const root = letters.replace(/(?<=.{3})[oоο]$/, '');
        if (!prefixIds.has(root)) prefixIds.set(root, conceptId);
      }
    }
  }

  function findFinalPartId(text: string): string | null {
    for (let length = text.length; length >= text.length - MAX_ENDING_LENGTH; length--) {
      const suffixId = suffixIds.get(text.slice(0, length));
      if (suffixId && INFLECTIONAL_ENDING.test(text.slice(length))) return suffixId;
    }
    if (text.length < MIN_FINAL_TERM_LENGTH) return null;
    return termIndex.findWord(text)?.conceptId ?? null;
  }

  function splitText(text: string, maxPrefixCount: number): string[] | null {
    if (maxPrefixCount === 0) return null;
    for (let length = text.length - 2; length >= MIN_PREFIX_LENGTH; length--) {
      const prefixId = prefixIds.get(text.slice(0, length));
      if (!prefixId) continue;
      const remainder = text.slice(length);
      const finalPartId = findFinalPartId(remainder);
      const remainingIds = finalPartId ? [finalPartId] : splitText(remainder, maxPrefixCount - 1);
      if (remainingIds) return [prefixId, ...remainingIds];
    }
    return null;
  }

  return ({ folded }) =>
    folded.length >= MIN_WORD_LENGTH ? splitText(folded, MAX_PREFIX_COUNT) : null;
}
