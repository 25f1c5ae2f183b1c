import {
  getBoundingBox,
  getCenterY,
  getHeight,
  getHorizontalOverlap,
  getVerticalOverlap,
  getWidth,
  type Box,
} from '../layout/box.js';
import { groupRows } from '../layout/rows.js';
import { getQuantile, getWeightedMedian } from '../statistics.js';

/** A wider gap, as a multiple of the height of the letters beside it, separates two cells. */
const MAX_WORD_GAP = 1.6;
/** Lower components, as a multiple of the glyph height, are punctuation, accents or specks. */
const MIN_LETTER_HEIGHT = 0.5;
const MIN_MARK_SIZE = 0.09;

/** The ink of one line of text, or of one table cell. */
export interface Segment extends Box {
  letters: Box[];
  marks: Box[];
}

interface Chain {
  letters: Box[];
  /** The latest letter that does not also touch another line. */
  reference: Box;
  right: number;
}

function createSegment(letters: Box[], marks: Box[]): Segment {
  const { left, right } = getBoundingBox([...letters, ...marks]);
  // Quantiles ignore the odd letter that has merged with the line above or below.
  const top = getQuantile(
    letters.map((letter) => letter.top),
    0.1,
  );
  const bottom = getQuantile(
    letters.map((letter) => letter.bottom),
    0.95,
  );
  return { left, top, right, bottom, letters, marks };
}

function chainLetters(letters: Box[], glyphHeight: number): Segment[] {
  const chains: Chain[] = [];
  let openChains: Chain[] = [];
  for (const letter of letters.toSorted((first, second) => first.left - second.left)) {
    openChains = openChains.filter(
      ({ right, reference }) => letter.left - right < Math.max(glyphHeight, getHeight(reference)),
    );
    const getOverlap = ({ reference }: Chain): number =>
      getVerticalOverlap(letter, reference) / Math.min(getHeight(letter), getHeight(reference));
    const [chain] = openChains
      .filter((candidate) => getOverlap(candidate) >= 0.5)
      .sort((first, second) => getOverlap(second) - getOverlap(first));
    if (chain) {
      chain.letters.push(letter);
      chain.right = Math.max(chain.right, letter.right);
      const maxHeight = 1.7 * Math.max(glyphHeight, getHeight(chain.reference));
      if (getHeight(letter) < maxHeight && getHeight(letter) > 0.35 * maxHeight) {
        chain.reference = letter;
      }
    } else {
      const newChain = { letters: [letter], reference: letter, right: letter.right };
      chains.push(newChain);
      openChains.push(newChain);
    }
  }
  return chains.map((chain) => createSegment(chain.letters, []));
}

function findOwner(mark: Box, segments: Segment[], glyphHeight: number): Segment | undefined {
  const getDistance = (segment: Segment): number =>
    Math.max(0, -getHorizontalOverlap(mark, segment)) +
    Math.abs(getCenterY(mark) - getCenterY(segment));
  return segments
    .filter(
      (segment) =>
        getVerticalOverlap(mark, segment) > -0.35 * glyphHeight &&
        getHorizontalOverlap(mark, segment) > -Math.max(glyphHeight, getHeight(segment)),
    )
    .sort((first, second) => getDistance(first) - getDistance(second))[0];
}

function isDash(mark: Box, glyphHeight: number): boolean {
  return getWidth(mark) > 0.25 * glyphHeight && getWidth(mark) > 1.4 * getHeight(mark);
}

/** A dash that stands alone in a cell, such as the flag for a low value, has no letters. */
function createDashSegment(dash: Box, glyphHeight: number): Segment {
  const top = Math.round(getCenterY(dash) - 0.6 * glyphHeight);
  const bottom = Math.round(top + glyphHeight);
  return { left: dash.left, top, right: dash.right, bottom, letters: [], marks: [dash] };
}

function mergeNeighbors(row: Segment[], glyphHeight: number): Segment[] {
  const merged: Segment[] = [];
  for (const segment of row) {
    const previous = merged.at(-1);
    const letters = [...(previous?.letters ?? []), ...segment.letters];
    const letterHeight = Math.max(glyphHeight, getQuantile(letters.map(getHeight), 0.8));
    if (
      previous &&
      letters.length > 0 &&
      segment.left - previous.right < MAX_WORD_GAP * letterHeight
    ) {
      merged[merged.length - 1] = createSegment(letters, [...previous.marks, ...segment.marks]);
    } else {
      merged.push(segment);
    }
  }
  return merged;
}

/** Whether `segment` is a group of accents or Arabic dots that belongs to a longer line. */
function isFragment(segment: Segment, segments: Segment[]): boolean {
  return (
    segment.letters.length <= 2 &&
    segments.some(
      (other) =>
        getHeight(other) > 1.5 * getHeight(segment) &&
        getHorizontalOverlap(segment, other) > 0 &&
        getVerticalOverlap(segment, other) > -0.1 * getHeight(other),
    )
  );
}

export function getBaseline(segment: Segment): number {
  if (segment.letters.length === 0) return segment.bottom;
  return getWeightedMedian(segment.letters, (letter) => letter.bottom, getWidth);
}

/** Groups the `components` of a rectified page into rows of cells. */
export function segmentRows(components: Box[], glyphHeight: number): Segment[][] {
  const isLetter = (box: Box): boolean => getHeight(box) >= MIN_LETTER_HEIGHT * glyphHeight;
  const chains = chainLetters(components.filter(isLetter), glyphHeight);
  const fragments = new Set(chains.filter((chain) => isFragment(chain, chains)));
  const segments = chains.filter((chain) => !fragments.has(chain));
  const marks = components.filter(
    (box) =>
      !isLetter(box) && Math.max(getWidth(box), getHeight(box)) >= MIN_MARK_SIZE * glyphHeight,
  );

  const dashes: Segment[] = [];
  for (const mark of [...marks, ...fragments]) {
    const owner = findOwner(mark, segments, glyphHeight);
    if (owner) owner.marks.push(mark);
    else if (isDash(mark, glyphHeight)) dashes.push(createDashSegment(mark, glyphHeight));
  }
  return groupRows([
    ...segments.map(({ letters, marks }) => createSegment(letters, marks)),
    ...dashes,
  ])
    .map((row) => mergeNeighbors(row, glyphHeight))
    .filter((row) => row.some((segment) => segment.letters.length > 0));
}
