import { getBoundingBox, getHeight, getWidth } from '../layout/box.js';
import { getQuantile, getSum } from '../statistics.js';
import { createWhiteImage, type GrayImage } from './gray-image.js';
import { getBaseline, type Segment } from './segmentation.js';

// Lengths are multiples of the letter height.
const CELL_GAP = 1.2;
const VERTICAL_MARGIN = 0.25;
const MAX_ASCENT = 1.45;
const MAX_DESCENT = 0.7;
const FRINGE_WIDTH = 2;

/** The cells of a row side by side on one baseline. Narrow gaps save recognition time. */
export interface RowStrip {
  image: GrayImage;
  /** For each cell, the x coordinate in `image` of its left edge. */
  cellOffsets: number[];
  cellGap: number;
}

export function createRowStrip(page: GrayImage, row: Segment[]): RowStrip {
  const letterHeight = Math.max(
    ...row.map((cell) => getQuantile(cell.letters.map(getHeight), 0.8)),
  );
  const cellGap = Math.round(CELL_GAP * letterHeight);
  const [widestCell] = row.toSorted((first, second) => getWidth(second) - getWidth(first));
  const crops = row.map((cell) => {
    // Too few letters, such as a lone `+` or `mg`, do not reveal their baseline.
    const baseline = getBaseline(cell.letters.length >= 8 ? cell : (widestCell ?? cell));
    const ink = getBoundingBox([...cell.letters, ...cell.marks]);
    const ascent = Math.min(baseline - ink.top, MAX_ASCENT * letterHeight);
    const descent = Math.min(ink.bottom - baseline, MAX_DESCENT * letterHeight);
    return { cell, baseline, ascent: Math.ceil(ascent) + 1, descent: Math.ceil(descent) + 1 };
  });

  const margin = Math.round(VERTICAL_MARGIN * letterHeight);
  const stripBaseline = margin + Math.max(...crops.map(({ ascent }) => ascent));
  const image = createWhiteImage(
    getSum(row.map((cell) => getWidth(cell) + cellGap)),
    stripBaseline +
      Math.max(Math.ceil(0.2 * letterHeight), ...crops.map(({ descent }) => descent)) +
      margin,
  );
  const cellOffsets: number[] = [];
  let offset = Math.floor(cellGap / 2);
  for (const { cell, baseline, ascent, descent } of crops) {
    const left = Math.max(0, cell.left - FRINGE_WIDTH);
    const right = Math.min(page.width, cell.right + FRINGE_WIDTH);
    for (let y = Math.max(0, baseline - ascent); y < baseline + descent; y += 1) {
      image.pixels.set(
        page.pixels.subarray(y * page.width + left, y * page.width + right),
        (y - baseline + stripBaseline) * image.width + offset + left - cell.left,
      );
    }
    cellOffsets.push(offset);
    offset += getWidth(cell) + cellGap;
  }
  return { image, cellOffsets, cellGap };
}
