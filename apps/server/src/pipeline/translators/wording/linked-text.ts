import type { TermSpan } from '../../result.schema.js';

/** Text with the spans that link its terms to the result's glossary. */
export interface LinkedText {
  text: string;
  spans: TermSpan[];
}

export function linkTerm(text: string, glossaryIndex: number): LinkedText {
  return { text, spans: [{ start: 0, end: text.length, glossaryIndex }] };
}

export function joinLinkedText(parts: (LinkedText | string)[], separator = ''): LinkedText {
  let text = '';
  const spans: TermSpan[] = [];
  for (const [index, part] of parts.entries()) {
    if (index > 0) text += separator;
    if (typeof part === 'string') {
      text += part;
      continue;
    }
    const offset = text.length;
    spans.push(
      ...part.spans.map((span) => ({
        ...span,
        start: span.start + offset,
        end: span.end + offset,
      })),
    );
    text += part.text;
  }
  return { text, spans };
}

/** Applies `transformText` to each term and to the text between terms, and updates the spans. */
export function mapLinkedText(
  { text, spans }: LinkedText,
  transformText: (text: string) => string,
): LinkedText {
  const parts = spans.flatMap(({ start, end, glossaryIndex }, index) => [
    transformText(text.slice(spans[index - 1]?.end ?? 0, start)),
    linkTerm(transformText(text.slice(start, end)), glossaryIndex),
  ]);
  return joinLinkedText([...parts, transformText(text.slice(spans.at(-1)?.end ?? 0))]);
}
