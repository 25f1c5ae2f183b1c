import type { LanguageCode } from '../languages.js';
import { createAnalyteLookup, type AnalyteLookup } from './analyte-names.js';
import { findCompoundTerms } from './compounds.js';
import {
  PART_ID_SEPARATOR,
  type Glossary,
  type GlossaryEntry,
  type TermMatch,
} from './glossary.types.js';
import { filterByContext } from './term-context.js';
import { createTermIndex } from './term-index.js';
import { createWordPartSplitter } from './word-parts.js';
import { MAX_WORD_LENGTH, tokenizeText, type Token } from './words.js';
import { memoizeByLanguage } from '../memoize-by-language.js';

type TermFinder = (text: string) => TermMatch[];

function createTermFinder(entries: GlossaryEntry[], language: LanguageCode): TermFinder {
  const wordParts = entries.filter((entry) => entry.category === 'word_part');
  const terms = entries.filter((entry) => entry.category !== 'word_part');
  const termIndex = createTermIndex(terms, language);
  const splitIntoParts = createWordPartSplitter(wordParts, termIndex, language);

  function findTermsInsideWord(token: Token): TermMatch[] {
    if (token.text.length > MAX_WORD_LENGTH) return [];
    const partIds = splitIntoParts(token);
    if (partIds) {
      const conceptId = partIds.join(PART_ID_SEPARATOR);
      return [{ conceptId, category: 'word_part', start: token.start, end: token.end }];
    }
    return language === 'de' ? findCompoundTerms(token, termIndex) : [];
  }

  return (text) => {
    const tokens = tokenizeText(text, language);
    const matches: TermMatch[] = [];
    let nextIndex = 0;
    for (const [index, token] of tokens.entries()) {
      if (index < nextIndex) continue;
      const match = termIndex.findTermAt(tokens, index);
      if (match) {
        const { conceptId, category } = match.entry;
        matches.push({ conceptId, category, start: token.start, end: match.end });
        nextIndex = index + match.tokenCount;
      } else {
        matches.push(...findTermsInsideWord(token));
      }
    }
    return filterByContext(matches, text);
  };
}

/** Calls `readEntries` once per language, on the first use of that language. */
export function createGlossary(readEntries: (language: LanguageCode) => GlossaryEntry[]): Glossary {
  const getEntries = memoizeByLanguage(readEntries);
  const getEntriesById = memoizeByLanguage(
    (language) => new Map(getEntries(language).map((entry) => [entry.conceptId, entry])),
  );
  const getTermFinder = memoizeByLanguage((language) =>
    createTermFinder(getEntries(language), language),
  );
  const getAnalyteLookup = memoizeByLanguage<AnalyteLookup>((language) =>
    createAnalyteLookup(getEntries(language), language),
  );

  return {
    findTerms: (text, language) => getTermFinder(language)(text),
    findAnalyteId: (name, language) =>
      getAnalyteLookup(language)(name) ??
      getAnalyteLookup('de')(name) ??
      getAnalyteLookup('en')(name),
    getEntry: (conceptId, language) => getEntriesById(language).get(conceptId) ?? null,
  };
}
