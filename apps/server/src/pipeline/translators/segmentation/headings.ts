import type { Heading, SegmentationInput } from '../translator.types.js';
import { hasCue } from '../wording/cues.js';
import { hasMask } from '../wording/masks.js';
import { getPhrases, HEADING_KINDS } from '../wording/phrases.js';

export interface HeadingLine {
  heading: Heading;
  /** False when report text follows the heading on the same line. */
  fillsLine: boolean;
}

const LABEL_PATTERN = /^(\p{L}[^:\t]{2,59}?)\s*(?::(?!\d)\s*(.*))?$/u;
const MAX_LABEL_WORD_COUNT = 6;
const MAX_BARE_WORD_COUNT = 3;
const SENTENCE_PUNCTUATION = /[.,;!?]$/;
const STARTS_WITH_VALUE = /^[<>]?\s?\d[\d.,/]*\s*\S{0,8}$/;

export function countWords(text: string): number {
  return text.split(/\s+/).length;
}

/** Recognizes "Diagnosen:", "Anamnese: text", "Beurteilung" and "Echokardiographie: text". */
export function parseHeading(
  lineText: string,
  { language, glossary }: Pick<SegmentationInput, 'language' | 'glossary'>,
): HeadingLine | null {
  const [, text, remainder] = LABEL_PATTERN.exec(lineText.trim()) ?? [];
  if (!text || hasMask(text) || /^\p{Ll}/u.test(text)) return null;
  const hasColon = remainder !== undefined;
  if (countWords(text) > (hasColon ? MAX_LABEL_WORD_COUNT : MAX_BARE_WORD_COUNT)) return null;
  if (!hasColon && (SENTENCE_PUNCTUATION.test(text) || /\d/.test(text))) return null;
  if (remainder && STARTS_WITH_VALUE.test(remainder)) return null;

  const { headingCues, cues } = getPhrases(language);
  if (hasCue(text, [...cues.negationBefore, ...cues.negationAfter], language)) return null;
  const terms = glossary.findTerms(text, language);
  const examination = terms.find((term) => term.category === 'examination' && term.start === 0);
  const kind = HEADING_KINDS.find((name) => hasCue(text, headingCues[name], language)) ?? null;
  const conceptId = kind === null && hasColon ? (examination?.conceptId ?? null) : null;
  const fillsLine = !remainder;
  const isHeading = kind !== null || conceptId !== null || (hasColon && fillsLine);
  return isHeading ? { heading: { text, kind, conceptId }, fillsLine } : null;
}
