import { needsExplanation, type TermMatch } from '../../glossary/index.js';
import type { SourceLine } from '../../result.schema.js';
import type { Passage, ReportFacts, SegmentationInput } from '../translator.types.js';
import type { TextRange } from '../wording/cues.js';

const MIN_WRAPPED_LINE_LENGTH = 55;
const MAX_PASSAGE_LENGTH = 600;
const FULL_LINE_PERCENTILE = 0.9;
const MIN_WRAPPED_LINE_FILL = 0.7;
const LIST_MARKER = /^\s*(?:[•·▪●*–-]|\d{1,2}[.)])\s/;
const BULLET = /^\s*[•·▪●*]\s*/;
const BROKEN_WORD = /\p{Ll}[-\u00ad]$/u;
const ELLIPTIC_CONJUNCTION = /^(?:und|oder|bzw|sowie|and|or)\b/;

/** A short word before the dot may be an abbreviation, so only a long one ends a sentence. */
const SENTENCE_BOUNDARY = /(?<=(?:\p{L}{6}|\p{Lu}\p{Ll}{4}|[)%])[.!?؟]) +(?=[\p{Lu}\p{Lo}])/gu;
/** Endings of long German abbreviations, such as "seitengl." and "rektovag.". */
const TRUNCATED_WORD = /(?:[bdfgkmnpstz][lr]|[ao]g)\.$/;

export function getLineIds(passages: Passage[]): number[] {
  return [...new Set(passages.flatMap((passage) => passage.lines.map((line) => line.id)))];
}

/** A line that ends well before the right margin was not wrapped. */
function getMinWrappedLength(lines: SourceLine[]): number {
  const lengths = lines.map((line) => line.text.length).sort((first, second) => first - second);
  const fullLength = lengths[Math.floor(lengths.length * FULL_LINE_PERCENTILE)] ?? 0;
  return Math.max(MIN_WRAPPED_LINE_LENGTH, fullLength * MIN_WRAPPED_LINE_FILL);
}

function getText(line: SourceLine): string {
  return line.text.replace(BULLET, '').trim();
}

/** Whether `line` begins a list item, table row, medication or lab value of its own. */
function startsEntry(line: SourceLine, previousLine: SourceLine, facts: ReportFacts): boolean {
  const text = getText(line);
  if (LIST_MARKER.test(line.text) || text.includes('\t') || getText(previousLine).includes('\t'))
    return true;
  const startsWithMedication = (candidate: SourceLine): boolean =>
    facts.medications.some(
      (item) => item.sourceLineId === candidate.id && getText(candidate).startsWith(item.name),
    );
  const hasMedication = facts.medications.some((item) => item.sourceLineId === line.id);
  return (
    startsWithMedication(line) ||
    (hasMedication && startsWithMedication(previousLine)) ||
    facts.labValues.some((item) => item.sourceLineId === line.id && text.startsWith(item.parameter))
  );
}

/** Whether `line` begins with the dose of a medication that `previousLine` names. */
function continuesDose(line: SourceLine, previousLine: SourceLine, facts: ReportFacts): boolean {
  return facts.medications.some(
    ({ sourceLineId, doseText }) =>
      sourceLineId === previousLine.id &&
      doseText !== null &&
      !previousLine.text.includes(doseText) &&
      getText(line).startsWith(doseText),
  );
}

function continuesSentence(text: string, previousText: string, minWrappedLength: number): boolean {
  if (/^\p{Ll}/u.test(text) || /\p{L}[-\u00ad]$/u.test(previousText)) return true;
  return previousText.length >= minWrappedLength && !/(?:\p{L}{4}\.|[!?:)])$/u.test(previousText);
}

function groupWrappedLines(lines: SourceLine[], input: SegmentationInput): SourceLine[][] {
  const groups: SourceLine[][] = [];
  const minWrappedLength = getMinWrappedLength(input.lines);
  for (const line of lines) {
    const group = groups.at(-1) ?? [];
    const previousLine = group.at(-1);
    const isContinuation =
      previousLine !== undefined &&
      (continuesDose(line, previousLine, input.facts) ||
        (!startsEntry(line, previousLine, input.facts) &&
          continuesSentence(getText(line), getText(previousLine), minWrappedLength)));
    if (isContinuation) group.push(line);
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
    const lineText = getText(line);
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

/** Cuts at a comma, or else a space, so that work per passage and model requests stay bounded. */
function limitLength(text: string, { start, end }: TextRange): TextRange[] {
  const ranges: TextRange[] = [];
  let offset = start;
  while (end - offset > MAX_PASSAGE_LENGTH) {
    const head = text.slice(offset, offset + MAX_PASSAGE_LENGTH);
    const length = head.lastIndexOf(', ') + 1 || head.lastIndexOf(' ') + 1 || head.length;
    ranges.push({ start: offset, end: offset + length });
    offset += length;
  }
  return [...ranges, { start: offset, end }];
}

function findSentences(text: string, terms: TermMatch[]): TextRange[] {
  const boundaries = [...text.matchAll(SENTENCE_BOUNDARY)].filter(
    ({ index }) =>
      !TRUNCATED_WORD.test(text.slice(index - 3, index)) &&
      !terms.some((term) => term.start < index && index <= term.end),
  );
  const starts = [0, ...boundaries.map((boundary) => boundary.index + boundary[0].length)];
  return starts.flatMap((start, index) =>
    limitLength(text, { start, end: boundaries[index]?.index ?? text.length }),
  );
}

function splitIntoSentences(lines: SourceLine[], input: SegmentationInput): Passage[] {
  const { text, ranges } = joinLines(lines);
  const terms = input.glossary.findTerms(text, input.language).filter(needsExplanation);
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
