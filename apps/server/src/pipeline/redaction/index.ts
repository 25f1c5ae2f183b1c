import type { DocumentInput } from '../entity-extraction/extraction.types.js';
import { foldText, normalizeText, type Span } from '../entity-extraction/text-matching.js';
import type { SourceLine } from '../result.schema.js';
import { findBirthDates } from './birth-dates.js';
import { findContactDetails } from './contact-details.js';
import { splitWords } from './name-tokens.js';
import { findPersonNames } from './person-names.js';
import type { MaskedSpan, MaskKind } from './redaction.types.js';

function assignKind(spans: Span[] | undefined, kind: MaskKind): MaskedSpan[] {
  return (spans ?? []).map(({ start, end }) => ({ start, end, kind }));
}

/** Replaces `spans` by their masks. Overlapping spans, and neighbours of one kind, share a mask. */
function applyMasks(text: string, spans: MaskedSpan[]): string {
  let maskedText = '';
  let offset = 0;
  let previousKind: MaskKind | null = null;
  for (const { start, end, kind } of spans.toSorted(
    (first, second) => first.start - second.start,
  )) {
    const gap = text.slice(offset, Math.max(offset, start));
    const sharesMask = start < offset || (kind === previousKind && /^[.,]?-? {0,2}$/.test(gap));
    if (!sharesMask) {
      maskedText += `${gap}[${kind}]`;
      previousKind = kind;
    }
    offset = Math.max(offset, end);
  }
  return maskedText + text.slice(offset);
}

/** Returns the spans of the direct identifiers in each of `lines`. */
export function findIdentifiers({ lines, language, glossary }: DocumentInput): MaskedSpan[][] {
  const texts = lines.map(({ text }) => ({
    text: normalizeText(text),
    foldedText: foldText(text),
  }));
  const birthDates = findBirthDates(texts, language);
  const contactDetails = texts.map((line, index) =>
    findContactDetails(line, texts[index - 1]?.text ?? '', texts[index + 1]?.text ?? ''),
  );
  const names = findPersonNames(
    texts.map((line, index) => ({
      ...line,
      words: splitWords(line, () => glossary.findTerms(line.text, language)),
      birthDateStarts: birthDates[index]?.map(({ labelStart }) => labelStart) ?? [],
      startsWithAddress:
        contactDetails[index]?.some(({ kind, start }) => kind === 'ADDRESS' && start === 0) ??
        false,
    })),
    language,
  );
  return contactDetails.map((spans, index) => [
    ...assignKind(birthDates[index], 'BIRTH_DATE'),
    ...spans,
    ...assignKind(names[index], 'NAME'),
  ]);
}

/** Masks direct identifiers. The result is not anonymous: the clinical history itself remains. */
export function redactLines(input: DocumentInput): SourceLine[] {
  const identifiers = findIdentifiers(input);
  return input.lines.map((line, index) => ({
    ...line,
    text: applyMasks(line.text, identifiers[index] ?? []),
  }));
}
