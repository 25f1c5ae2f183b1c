import {
  foldText,
  PART_ID_SEPARATOR,
  type GlossaryEntry,
  type TermMatch,
} from '../glossary/index.js';
import type { LanguageCode } from '../languages.js';
import type { GlossaryItem, TermSpan } from '../result.schema.js';
import type { Passage, TranslatorRequest } from './translator.types.js';
import { fillTemplate, getPhrases } from './wording/phrases.js';
import { isolateLeftToRightRuns, isolateSourceText } from './wording/text-direction.js';

export interface CollectedTerm extends TermMatch, TermSpan {
  item: GlossaryItem;
}

/** Builds the result's glossary, with one item per concept in order of first occurrence. */
export interface GlossaryCollector {
  items: GlossaryItem[];
  collectTerms(passage: Passage): CollectedTerm[];
  findIndex(conceptId: string): number | undefined;
}

type Definition = Pick<GlossaryItem, 'translatedTerm' | 'explanation' | 'origin'>;

const MAX_ABBREVIATION_LENGTH = 5;

/** In the report's own language, a printed synonym is not replaced with a second technical term. */
function findPrintedSynonym(
  printedTerm: string,
  entry: GlossaryEntry,
  language: LanguageCode,
): string | undefined {
  // A brand name stays beside its ingredient, which is what the explanation describes.
  if (entry.category === 'ingredient') return undefined;
  const foldedTerm = foldText(printedTerm, language);
  return [entry.term, ...entry.variants].find(
    (form) =>
      form.length > MAX_ABBREVIATION_LENGTH &&
      !form.endsWith('.') &&
      foldedTerm.startsWith(foldText(form, language)),
  );
}

function defineEntry(
  term: string,
  conceptId: string,
  request: TranslatorRequest,
): Definition | null {
  const { glossary, sourceLang, targetLang } = request;
  const entry = glossary.getEntry(conceptId, targetLang);
  if (!entry) return null;
  const synonym =
    sourceLang === targetLang ? findPrintedSynonym(term, entry, targetLang) : undefined;
  return { translatedTerm: synonym ?? entry.term, explanation: entry.explanation, origin: 'entry' };
}

function defineFromParts(
  term: string,
  conceptId: string,
  request: TranslatorRequest,
): Definition | null {
  const { glossary, sourceLang, targetLang } = request;
  const parts: string[] = [];
  for (const partId of conceptId.split(PART_ID_SEPARATOR)) {
    const sourceEntry = glossary.getEntry(partId, sourceLang);
    const targetEntry = glossary.getEntry(partId, targetLang);
    if (!sourceEntry || !targetEntry) return null;
    const part = isolateSourceText(sourceEntry.term, sourceLang, targetLang);
    parts.push(`${part} (${targetEntry.explanation.replace(/\.$/, '')})`);
  }
  const explanation = fillTemplate(getPhrases(targetLang).notes.wordParts, {
    parts: parts.join(' + '),
  });
  return { translatedTerm: term, explanation, origin: 'word_parts' };
}

export function findLineId(passage: Passage, offset: number): number | null {
  return passage.lines.findLast((line) => line.start <= offset)?.id ?? null;
}

export function createGlossaryCollector(request: TranslatorRequest): GlossaryCollector {
  const items: GlossaryItem[] = [];
  const indexesByConceptId = new Map<string, number>();

  function addItem({ conceptId, category, start, end }: TermMatch, passage: Passage): void {
    const term = passage.text.slice(start, end);
    const definition =
      category === 'word_part'
        ? defineFromParts(term, conceptId, request)
        : defineEntry(term, conceptId, request);
    if (!definition) return;
    const explanation = isolateLeftToRightRuns(definition.explanation, request.targetLang);
    indexesByConceptId.set(conceptId, items.length);
    items.push({ term, ...definition, explanation, sourceLineId: findLineId(passage, start) });
  }

  return {
    items,
    findIndex: (conceptId) => indexesByConceptId.get(conceptId),
    collectTerms: (passage) =>
      passage.terms.flatMap((match) => {
        if (!indexesByConceptId.has(match.conceptId)) addItem(match, passage);
        const glossaryIndex = indexesByConceptId.get(match.conceptId) ?? -1;
        const item = items[glossaryIndex];
        return item ? [{ ...match, glossaryIndex, item }] : [];
      }),
  };
}
