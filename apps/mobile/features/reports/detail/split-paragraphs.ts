import type { Schemas } from '@/lib/api';

const QUOTE_PREFIX = '> ';

export interface TextRun {
  text: string;
  /** Set where the run is a term of the result's glossary. */
  glossaryIndex: number | null;
}

export interface Paragraph {
  /** A line of the report itself, in the source language. */
  isQuote: boolean;
  runs: TextRun[];
}

function splitRuns(
  text: string,
  start: number,
  end: number,
  spans: Schemas['TermSpan'][],
): TextRun[] {
  const runs: TextRun[] = [];
  let offset = start;
  for (const span of spans) {
    if (span.start < offset || span.end > end) continue;
    runs.push(
      { text: text.slice(offset, span.start), glossaryIndex: null },
      { text: text.slice(span.start, span.end), glossaryIndex: span.glossaryIndex },
    );
    offset = span.end;
  }
  runs.push({ text: text.slice(offset, end), glossaryIndex: null });
  return runs.filter((run) => run.text !== '');
}

/** Splits a summary or a section's body at line breaks and at the borders of its terms. */
export function splitParagraphs(text: string, termSpans: Schemas['TermSpan'][]): Paragraph[] {
  const sortedSpans = [...termSpans].sort((first, second) => first.start - second.start);
  return Array.from(text.matchAll(/[^\n]+/g), ({ 0: line, index }) => {
    const isQuote = line.startsWith(QUOTE_PREFIX);
    return {
      isQuote,
      runs: splitRuns(
        text,
        index + (isQuote ? QUOTE_PREFIX.length : 0),
        index + line.length,
        sortedSpans,
      ),
    };
  });
}
