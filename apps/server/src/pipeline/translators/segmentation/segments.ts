import type { SourceLine } from '../../result.schema.js';
import type { Heading, Passage, Segment, SegmentationInput } from '../translator.types.js';
import { findCues, hasCue } from '../wording/cues.js';
import { hasMask } from '../wording/masks.js';
import { getPhrases } from '../wording/phrases.js';
import { countWords, parseHeading, type HeadingLine } from './headings.js';
import { splitIntoPassages } from './passages.js';

/** The lines from one heading, greeting or closing formula up to the next. */
interface Block {
  heading: Heading | null;
  /** Text before the greeting or first heading, or after the closing formula. */
  isLetterFrame: boolean;
  lines: SourceLine[];
}

const MIN_SENTENCE_WORD_COUNT = 4;
const MAX_FORMULA_WORD_COUNT = 12;

export function hasClinicalTerm(passage: Passage): boolean {
  return passage.terms.some((term) => term.category !== 'qualifier');
}

function isFormula(text: string, cues: string[], { language }: SegmentationInput): boolean {
  return (
    countWords(text) <= MAX_FORMULA_WORD_COUNT &&
    findCues(text, cues, language).some((cue) => cue.start === 0)
  );
}

/** Restores the `I` of a code that OCR read as `125.12` and that extraction repaired. */
function repairCodes(line: SourceLine, { facts }: SegmentationInput): SourceLine {
  const text = facts.codes
    .filter(({ code, sourceLineId }) => sourceLineId === line.id && code.startsWith('I'))
    .reduce((lineText, { code }) => {
      const digits = code.slice(1).replace('.', '[.,]');
      return lineText.replace(new RegExp(`(?<![\\p{L}\\d.,])[1l|]${digits}(?!\\d)`, 'u'), code);
    }, line.text);
  return { ...line, text };
}

/** A plain "Diagnosen:" needs no explanation; "Verdachtsdiagnose:" and "Bedarfsmedikation:" do. */
function isSelfExplanatory({ heading, fillsLine }: HeadingLine, input: SegmentationInput): boolean {
  const { language, glossary } = input;
  const { uncertainty, asNeeded } = getPhrases(language).cues;
  return (
    fillsLine &&
    heading.kind !== null &&
    !hasCue(heading.text, [...uncertainty, ...asNeeded], language) &&
    (countWords(heading.text) === 1 ||
      glossary.findTerms(heading.text, language).every((term) => term.category === 'qualifier'))
  );
}

function splitIntoBlocks(input: SegmentationInput): Block[] {
  const { greeting, closing } = getPhrases(input.language).cues;
  let block: Block = { heading: null, isLetterFrame: true, lines: [] };
  const blocks = [block];
  function startBlock(heading: Heading | null, isLetterFrame: boolean): void {
    block = { heading, isLetterFrame, lines: [] };
    blocks.push(block);
  }

  const valueLineIds = new Set(input.facts.labValues.map((value) => value.sourceLineId));
  for (const line of input.lines) {
    const text = line.text.trim();
    const isGreeting = isFormula(text, greeting, input);
    if (isGreeting || isFormula(text, closing, input)) {
      startBlock(null, !isGreeting);
      continue;
    }
    const headingLine = parseHeading(text, input);
    if (headingLine && (headingLine.heading.kind !== null || !valueLineIds.has(line.id))) {
      const { heading } = headingLine;
      const isRecognized = heading.kind !== null || heading.conceptId !== null;
      if (isRecognized || !block.isLetterFrame) startBlock(heading, false);
      if (isSelfExplanatory(headingLine, input)) continue;
    }
    block.lines.push(repairCodes(line, input));
  }
  return blocks;
}

/** Tells report content from letterhead, addresses, signatures and page footers. */
function isClinical(passage: Passage, block: Block, input: SegmentationInput): boolean {
  const { facts, language } = input;
  const hasFact = [...facts.codes, ...facts.labValues, ...facts.medications].some((fact) =>
    passage.lines.some((line) => line.id === fact.sourceLineId),
  );
  const isSentence =
    countWords(passage.text) >= MIN_SENTENCE_WORD_COUNT && /\p{L}{3}[.!?]$/u.test(passage.text);
  if (hasFact || isSentence) return true;

  const hasLetterheadCue = hasCue(passage.text, getPhrases(language).cues.letterhead, language);
  if (block.isLetterFrame)
    return hasClinicalTerm(passage) && !hasLetterheadCue && !hasMask(passage.text);
  const isPageFooter = hasMask(passage.text) || (hasLetterheadCue && /\d/.test(passage.text));
  return hasClinicalTerm(passage) || !isPageFooter;
}

/** Groups the clinical passages of the report under the report's own headings. */
export function splitIntoSegments(input: SegmentationInput): Segment[] {
  const segments: Segment[] = [];
  for (const block of splitIntoBlocks(input)) {
    const passages = splitIntoPassages(block.lines, input).filter((passage) =>
      isClinical(passage, block, input),
    );
    if (passages.length === 0) continue;
    const previous = segments.at(-1);
    if (previous && previous.heading?.text === block.heading?.text)
      previous.passages.push(...passages);
    else segments.push({ heading: block.heading, passages });
  }
  return segments;
}
