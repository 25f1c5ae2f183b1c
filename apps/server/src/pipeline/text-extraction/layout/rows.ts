import {
  getCenterY,
  getHeight,
  getHorizontalOverlap,
  getVerticalOverlap,
  getWidth,
  type Box,
} from './box.js';

interface Row<Item> {
  /** The widest member. Comparing with it alone keeps a row from drifting into the next one. */
  anchor: Item;
  items: Item[];
}

function canJoinRow(box: Box, { anchor, items }: Row<Box>): boolean {
  const minHeight = Math.min(getHeight(box), getHeight(anchor));
  if (getVerticalOverlap(box, anchor) < 0.5 * minHeight) return false;
  return items.every(
    (item) =>
      getHorizontalOverlap(box, item) < minHeight ||
      Math.abs(getCenterY(box) - getCenterY(item)) < 0.4 * minHeight,
  );
}

/** Groups `boxes` into rows from top to bottom, each sorted from left to right. */
export function groupRows<Item extends Box>(boxes: readonly Item[]): Item[][] {
  const rows: Row<Item>[] = [];
  for (const box of boxes.toSorted((first, second) => getWidth(second) - getWidth(first))) {
    const getDistance = (row: Row<Item>): number =>
      Math.abs(getCenterY(row.anchor) - getCenterY(box));
    const [nearestRow] = rows
      .filter((row) => canJoinRow(box, row))
      .sort((first, second) => getDistance(first) - getDistance(second));
    if (nearestRow) nearestRow.items.push(box);
    else rows.push({ anchor: box, items: [box] });
  }
  return rows
    .sort((first, second) => getCenterY(first.anchor) - getCenterY(second.anchor))
    .map(({ items }) => items.sort((first, second) => first.left - second.left));
}
