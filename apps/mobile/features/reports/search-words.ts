import { normalizeForSearch } from '@/lib/text-normalization';

import type { TranslationResult } from './report.types';

/** A word keeps its inner separators, so that `I48.0` and `1-0-1` are found as typed. */
const WORD_PATTERN = /[\p{L}\p{N}]+(?:[.,-]\p{N}+)*/gu;

export function splitSearchWords(text: string): string[] {
  return normalizeForSearch(text).match(WORD_PATTERN) ?? [];
}

/** Holds each word once, which keeps a scan of all reports short. */
export function createSearchText(texts: string[]): string {
  return [...new Set(splitSearchWords(texts.join('\n')))].join(' ');
}

export function createResultSearchText(result: TranslationResult): string {
  return createSearchText([
    result.title,
    result.summary,
    ...result.sections.flatMap(({ heading, body }) => [heading, body]),
    ...result.glossary.flatMap((item) => [item.term, item.translatedTerm, item.explanation]),
    ...result.codes.flatMap(({ code, title }) => [code, title ?? '']),
    ...result.sourceLines.map(({ text }) => text),
  ]);
}
