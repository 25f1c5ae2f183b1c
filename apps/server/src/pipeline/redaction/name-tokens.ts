import type { Span } from '../entity-extraction/text-matching.js';
import {
  COMMON_NOUN,
  HONORIFIC,
  NAME_PARTICLE,
  NON_NAME,
  ROLE,
  TITLE,
  TITLE_PART,
} from './name-keywords.js';
import type { LineText } from './redaction.types.js';

export interface Word extends Span {
  text: string;
  foldedText: string;
  /** The characters between the previous word and this one. */
  gapBefore: string;
  /** The word is part of a glossary term. */
  readonly isClinical: boolean;
}

const MAX_NAME_WORD_COUNT = 5;
const CELL_GAP = /[\t|]| {2}/;
const WORD_PATTERN = /\p{L}(?:[\p{L}\p{M}]|['-](?=\p{L}))*/gu;

/** `findTerms` is costly, so it runs only for lines in which `isClinical` is read. */
export function splitWords({ text, foldedText }: LineText, findTerms: () => Span[]): Word[] {
  let clinicalOffsets: Uint8Array | undefined;
  const isClinicalOffset = (offset: number): boolean => {
    if (clinicalOffsets === undefined) {
      clinicalOffsets = new Uint8Array(text.length);
      for (const { start, end } of findTerms()) clinicalOffsets.fill(1, start, end);
    }
    return clinicalOffsets[offset] === 1;
  };

  let previousEnd = 0;
  return Array.from(text.matchAll(WORD_PATTERN), ({ 0: word, index: start }) => {
    const end = start + word.length;
    const gapBefore = text.slice(previousEnd, start);
    previousEnd = end;
    return {
      start,
      end,
      text: word,
      foldedText: foldedText.slice(start, end),
      gapBefore,
      get isClinical(): boolean {
        return isClinicalOffset(start);
      },
    };
  });
}

export function isTitle({ foldedText, gapBefore }: Word): boolean {
  // The Austrian feminine form, `Dr.in`.
  if (foldedText === 'in') return gapBefore === '.';
  return HONORIFIC.test(foldedText) || TITLE.test(foldedText) || TITLE_PART.test(foldedText);
}

/** Whether `word` is capitalized, or in a script without case, and no known non-name. */
export function canBeName(word: Word): boolean {
  return (
    /^(?:[dl]'|[ae]l-)?[\p{Lu}\p{Lo}]/u.test(word.text) &&
    !NON_NAME.test(word.foldedText) &&
    !isTitle(word)
  );
}

function isAdjacent(previous: Word, next: Word, allowsComma: boolean): boolean {
  if (previous.text.length === 1 && /^\.-? ?$/.test(next.gapBefore)) return true;
  return /^ {1,2}\[?$/.test(next.gapBefore) || (allowsComma && /^ ?, ?$/.test(next.gapBefore));
}

/**
 * Returns the words of the name that starts at `startIndex`, after any titles.
 * `allowsComma` admits the form `Family, Given`, which running text must not assume.
 */
export function readNameForward(words: Word[], startIndex: number, allowsComma: boolean): Word[] {
  const window = words.slice(startIndex, startIndex + 12);
  const firstIndex = window.findIndex((word) => !isTitle(word));
  if (
    firstIndex < 0 ||
    window.slice(1, firstIndex + 1).some(({ gapBefore }) => !/^[. -]{1,3}$/.test(gapBefore))
  )
    return [];
  const name: Word[] = [];
  for (const word of window.slice(firstIndex, firstIndex + MAX_NAME_WORD_COUNT)) {
    const previous = name.at(-1);
    if (previous && !isAdjacent(previous, word, allowsComma && name.length <= 2)) break;
    const isParticle = NAME_PARTICLE.test(word.foldedText) && !word.gapBefore.includes(',');
    const isSentenceStart = previous?.text.length === 1 && name.length === 1 && word.isClinical;
    if (
      !isParticle &&
      (!canBeName(word) || isSentenceStart || (previous && COMMON_NOUN.test(word.foldedText)))
    )
      break;
    name.push(word);
  }
  return name.slice(0, name.findLastIndex(canBeName) + 1);
}

/** Returns the words of the name that ends at `endIndex`. */
export function readNameBackward(words: Word[], endIndex: number): Word[] {
  const name: Word[] = [];
  for (const word of words
    .slice(Math.max(0, endIndex + 1 - MAX_NAME_WORD_COUNT), endIndex + 1)
    .reverse()) {
    const [next] = name;
    if (next && !isAdjacent(word, next, name.length <= 2)) break;
    if (!canBeName(word) && !(next && NAME_PARTICLE.test(word.foldedText))) break;
    name.unshift(word);
  }
  return name.slice(Math.max(0, name.findIndex(canBeName)));
}

/** Returns the names of at least `minWordCount` words that fill a cell or a line. */
export function readNameCells(words: Word[], minWordCount = 2): Word[][] {
  return words.flatMap((word, index) => {
    if (!(index === 0 || CELL_GAP.test(word.gapBefore)) || /\d\s?$/.test(word.gapBefore)) return [];
    const name = readNameForward(words, index, true);
    const next = words
      .slice(index, index + 14)
      .find(({ start }) => start > (name.at(-1)?.start ?? Infinity));
    const fillsCell =
      next === undefined ||
      CELL_GAP.test(next.gapBefore) ||
      next.gapBefore.includes(',') ||
      ROLE.test(next.foldedText);
    return name.length >= minWordCount && fillsCell && !name.every(({ isClinical }) => isClinical)
      ? [name]
      : [];
  });
}
