import { getBoundingBox, getHeight, type Box, type TextBox } from '../layout/box.js';
import { arrangeLines, type PageLine } from '../layout/reading-order.js';
import { groupRows } from '../layout/rows.js';
import { sortWordsLogically } from '../layout/text-direction.js';
import { UNMAPPED_CHARACTER, type Glyph } from './glyphs.js';

// Gaps are multiples of the font size.
const MIN_SPACE_GAP = 0.12;
const MAX_LETTER_GAP = 0.3;
const MIN_CELL_GAP = 0.85;
const SUPERSCRIPT_DIGITS = '⁰¹²³⁴⁵⁶⁷⁸⁹';

interface Word extends Box {
  text: string;
  baseline: number;
  followsSpace: boolean;
}

function continuesWord(word: Word, glyph: Glyph): boolean {
  const gap = Math.max(glyph.left - word.right, word.left - glyph.right);
  if (glyph.followsSpace || gap > MAX_LETTER_GAP * glyph.fontSize) return false;
  const baselineTolerance = /\p{M}/u.test(glyph.text) ? 1 : 0.15;
  return Math.abs(glyph.baseline - word.baseline) < baselineTolerance * glyph.fontSize;
}

function buildWords(glyphs: Glyph[]): Word[] {
  const words: Word[] = [];
  for (const glyph of glyphs) {
    const { text, left, right, baseline, fontSize, followsSpace } = glyph;
    const word = words.at(-1);
    if (word && continuesWord(word, glyph)) {
      word.text += text;
      word.left = Math.min(word.left, left);
      word.right = Math.max(word.right, right);
    } else {
      const top = baseline - 0.8 * fontSize;
      words.push({ text, left, right, top, bottom: top + fontSize, baseline, followsSpace });
    }
  }
  return words;
}

/** Keeps an exponent or a footnote mark from becoming another digit of the number before it. */
function formatSuperscript(word: Word, previous: Word): string {
  const isRaised = previous.baseline - word.baseline > 0.15 * getHeight(previous);
  if (!isRaised || getHeight(word) > 0.9 * getHeight(previous)) return word.text;
  return word.text.replace(/\d/g, (digit) => SUPERSCRIPT_DIGITS.charAt(Number(digit)));
}

/** Expands ligatures and Arabic presentation forms. NFKC on all text would turn `m²` into `m2`. */
function normalizeText(text: string): string {
  return text.replace(/[\uFB00-\uFEFC]+/g, (forms) => forms.normalize('NFKC')).normalize('NFC');
}

function buildCell(words: Word[]): TextBox {
  const tokens: string[] = [];
  words.forEach((word, index) => {
    const previous = words[index - 1];
    const isAttached = previous && word.left - previous.right < MIN_SPACE_GAP * getHeight(word);
    if (isAttached && !(word.followsSpace && word.baseline === previous.baseline)) {
      tokens.push(`${tokens.pop()}${formatSuperscript(word, previous)}`);
    } else {
      tokens.push(word.text);
    }
  });
  const text = normalizeText(sortWordsLogically(tokens).join(' '));
  // An unmapped character at the start of a cell, on its own, is a bullet from a symbol font.
  const labelledText = text.replace(/^\uFFFD(?= \p{L}|$)/u, '•');
  return {
    ...getBoundingBox(words),
    text: labelledText,
    isLowConfidence: labelledText.includes(UNMAPPED_CHARACTER),
  };
}

function splitIntoCells(row: Word[]): TextBox[] {
  const cells: Word[][] = [];
  let cellRight = -Infinity;
  for (const word of row) {
    if (word.left - cellRight > MIN_CELL_GAP * getHeight(word)) cells.push([]);
    cells.at(-1)?.push(word);
    cellRight = Math.max(cellRight, word.right);
  }
  return cells.map(buildCell);
}

/** Lays out `glyphs` by their coordinates. Text in another direction follows the main text. */
export function layOutGlyphs(glyphs: Glyph[]): PageLine[] {
  const angles = new Set(glyphs.map((glyph) => glyph.angleDegrees));
  return [...angles]
    .map((angle) => glyphs.filter((glyph) => glyph.angleDegrees === angle))
    .sort((first, second) => second.length - first.length)
    .flatMap((group) => arrangeLines(groupRows(buildWords(group)).flatMap(splitIntoCells)));
}
