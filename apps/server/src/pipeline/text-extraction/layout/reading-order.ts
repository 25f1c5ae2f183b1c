import { getQuantile, getShare } from '../statistics.js';
import { getBoundingBox, getHeight, getWidth, type TextBox } from './box.js';
import { groupRows } from './rows.js';
import { isMostlyRightToLeft } from './text-direction.js';

export interface PageLine {
  text: string;
  isLowConfidence: boolean;
}

type Row = TextBox[];

/** Rows `start` to `end` (exclusive), which a gutter divides into two page columns. */
interface ColumnBlock {
  start: number;
  end: number;
  leftCells: TextBox[];
  rightCells: TextBox[];
}

const MIN_COLUMN_LINE_COUNT = 3;
const MIN_SIDEBAR_LINE_COUNT = 6;

/** Wrapped paragraphs: one cell per row, wordy, filling the column, and continuing sentences. */
function isRunningText(cells: TextBox[]): boolean {
  const rows = groupRows(cells);
  if (rows.length < MIN_COLUMN_LINE_COUNT) return false;
  const columnWidth = getWidth(getBoundingBox(cells));
  const isFullLine = (row: Row): boolean =>
    row.some(
      (cell) => getWidth(cell) > 0.7 * columnWidth && cell.text.split(/\p{L}{2,}/u).length > 3,
    );
  const continuesSentence = ([cell]: Row): boolean => /^[\p{Ll}\p{Lo}]/u.test(cell?.text ?? '');
  return getShare(rows, isFullLine) >= 0.5 && getShare(rows, continuesSentence) >= 0.15;
}

/** A margin column of a letterhead: many lines in smaller type than the text beside it. */
function isSidebar(cells: TextBox[], bodyCells: TextBox[]): boolean {
  const getLineHeight = (boxes: TextBox[]): number => getQuantile(boxes.map(getHeight), 0.75);
  return (
    cells.length >= MIN_SIDEBAR_LINE_COUNT &&
    groupRows(cells).length >= 0.9 * cells.length &&
    getLineHeight(cells) < 0.85 * getLineHeight(bodyCells) &&
    getWidth(getBoundingBox(cells)) < 0.5 * getWidth(getBoundingBox(bodyCells)) &&
    getShare(cells, (cell) => /^\p{L}{3}/u.test(cell.text)) >= 0.6 &&
    getShare(bodyCells, (cell) => cell.text.split(' ').length > 3) >= 0.5
  );
}

function arePageColumns(leftCells: TextBox[], rightCells: TextBox[]): boolean {
  return (
    (isRunningText(leftCells) && isRunningText(rightCells)) ||
    isSidebar(leftCells, rightCells) ||
    isSidebar(rightCells, leftCells)
  );
}

/** The longest block from row `start` on that has a gutter at `gutterX`, if it holds columns. */
function findBlockAt(rows: Row[], start: number, gutterX: number): ColumnBlock | null {
  const crossesGutter = (row: Row): boolean =>
    row.some((cell) => cell.left < gutterX && cell.right > gutterX);
  if (start > 0 && !crossesGutter(rows[start - 1] ?? [])) return null;
  const crossingIndex = rows.findIndex((row, index) => index >= start && crossesGutter(row));
  const end = crossingIndex === -1 ? rows.length : crossingIndex;
  if (end - start < MIN_COLUMN_LINE_COUNT) return null;
  const cells = rows.slice(start, end).flat();
  const leftCells = cells.filter((cell) => cell.right <= gutterX);
  const rightCells = cells.filter((cell) => cell.right > gutterX);
  return arePageColumns(leftCells, rightCells) ? { start, end, leftCells, rightCells } : null;
}

function findColumnBlock(rows: Row[]): ColumnBlock | null {
  // A gutter lies just left of a cell that has a neighbour on its left.
  const gutterCandidates = new Set(
    rows.flatMap((row) => row.slice(1).map((cell) => Math.floor(cell.left - getHeight(cell) / 2))),
  );
  for (let start = 0; start < rows.length; start += 1) {
    for (const gutterX of gutterCandidates) {
      const block = findBlockAt(rows, start, gutterX);
      if (block) return block;
    }
  }
  return null;
}

function orderRows(cells: TextBox[], isRightToLeft: boolean): Row[] {
  const rows = groupRows(cells);
  const block = findColumnBlock(rows);
  if (!block) return rows;
  const columns = [block.leftCells, block.rightCells];
  if (isRightToLeft) columns.reverse();
  return [
    ...rows.slice(0, block.start),
    ...columns.flatMap((columnCells) => orderRows(columnCells, isRightToLeft)),
    ...orderRows(rows.slice(block.end).flat(), isRightToLeft),
  ];
}

/** Puts `cells` into reading order: page columns in turn, table rows with tabs between cells. */
export function arrangeLines(cells: TextBox[]): PageLine[] {
  const isRightToLeft = isMostlyRightToLeft(cells.map((cell) => cell.text).join(' '));
  return orderRows(cells, isRightToLeft).map((row) => ({
    text: (isRightToLeft ? row.toReversed() : row).map((cell) => cell.text).join('\t'),
    isLowConfidence: row.some((cell) => cell.isLowConfidence),
  }));
}
