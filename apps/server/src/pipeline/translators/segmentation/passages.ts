import type { TermMatch } from '../../glossary/index.js';
import type { SourceLine } from '../../result.schema.js';
import type { Passage, SegmentationInput } from '../translator.types.js';
import type { TextRange } from '../wording/cues.js';

const MIN_WRAPPED_LINE_LENGTH = 55;
const LIST_MARKER = /^\s*(?:[•·▪●*–-]|\d{1,2}[.)])\s/;
const BULLET = /^\s*[•·▪●*]\s*/;
const BROKEN_WORD = /\p{Ll}[-\u00ad]$/u;
const ELLIPTIC_CONJUNCTION = /^(?:und|oder|bzw|sowie|and|or)\b/;

/** A short word before the dot may be an abbreviation, so only a long one ends a sentence. */
const SENTENCE_BOUNDARY = /(?<=(?:\p{L}{6}|\p{Lu}\p{Ll}{4}|[)%])[.!?؟]) +(?=[\p{Lu}\p{Lo}])/gu;

export function getLineIds(passages: Passage[]): number[] {
  return [...new Set(passages.flatMap((passage) => passage.lines.map((line) => line.id)))];
}

/** Whether `line` continues the sentence of `previousLine`. */
function continuesSentence(
  previousLine: SourceLine,
  line: SourceLine,
  { facts }: SegmentationInput,
): boolean {
  const previousText = previousLine.text.replace(BULLET, '').trim();
  const text = line.text.trim();
  if (previousText.includes('\t') || text.includes('\t') || LIST_MARKER.test(text)) return false;
  const startsEntry =
    facts.medications.some((item) => item.sourceLineId === line.id && text.startsWith(item.name)) ||
    facts.labValues.some(
      (item) => item.sourceLineId === line.id && text.startsWith(item.parameter),
    );
  if (startsEntry) return false;
  if (/^\p{Ll}/u.test(text) || /\p{L}[-\u00ad]$/u.test(previousText)) return true;
  return (
    previousText.length >= MIN_WRAPPED_LINE_LENGTH && !/(?:\p{L}{4}\.|[!?:)])$/u.test(previousText)
  );
}

function groupWrappedLines(lines: SourceLine[], input: SegmentationInput): SourceLine[][] {
  const groups: SourceLine[][] = [];
  for (const line of lines) {
    const group = groups.at(-1);
    const previousLine = group?.at(-1);
    if (group && previousLine && continuesSentence(previousLine, line, input)) group.push(line);
    else groups.push([line]);
  }
  return groups;
}

function joinLines(lines: SourceLine[]): {
  text: string;
  ranges: (TextRange & { line: SourceLine })[];
} {
  let text = '';
  const ranges = lines.map((line) => {
    const lineText = line.text.replace(BULLET, '').trim();
    const isWordContinued =
      /\p{L}[-\u00ad]$/u.test(text.slice(-2)) && !ELLIPTIC_CONJUNCTION.test(lineText);
    if (isWordContinued && BROKEN_WORD.test(text.slice(-2)) && /^\p{Ll}/u.test(lineText))
      text = text.slice(0, -1);
    else if (text !== '' && !isWordContinued) text += ' ';
    const start = text.length;
    text += lineText;
    return { line, start, end: text.length };
  });
  return { text, ranges };
}

function findSentences(text: string, terms: TermMatch[]): TextRange[] {
  const boundaries = [...text.matchAll(SENTENCE_BOUNDARY)].filter(
    ({ index }) => !terms.some((term) => term.start < index && index <= term.end),
  );
  const starts = [0, ...boundaries.map((boundary) => boundary.index + boundary[0].length)];
  return starts.map((start, index) => ({ start, end: boundaries[index]?.index ?? text.length }));
}

function splitIntoSentences(lines: SourceLine[], input: SegmentationInput): Passage[] {
  const { text, ranges } = joinLines(lines);
  const terms = input.glossary.findTerms(text, input.language);
  const medications = ranges.flatMap(({ line, start }) =>
    input.facts.medications
      .filter((medication) => medication.sourceLineId === line.id)
      .map((medication) => ({
        medication,
        offset: Math.max(start, text.indexOf(medication.name, start)),
      })),
  );
  return findSentences(text, terms).map(({ start, end }) => {
    const sentenceRanges = ranges.filter((range) => range.start < end && range.end > start);
    return {
      text: text.slice(start, end),
      lines: sentenceRanges.map((range) => ({ id: range.line.id, start: range.start - start })),
      terms: terms
        .filter((term) => term.start >= start && term.end <= end)
        .map((term) => ({ ...term, start: term.start - start, end: term.end - start })),
      medications: medications
        .filter(({ offset }) => offset >= start && offset < end)
        .map(({ medication }) => medication),
      isLowConfidence: sentenceRanges.some((range) => range.line.isLowConfidence),
    };
  });
}

/** Rejoins wrapped and hyphenated lines, so that a negation stays with the term it negates. */
export function splitIntoPassages(lines: SourceLine[], input: SegmentationInput): Passage[] {
  return groupWrappedLines(lines, input)
    .flatMap((group) => splitIntoSentences(group, input))
    .filter((passage) => /[\p{L}\p{N}]/u.test(passage.text));
}
