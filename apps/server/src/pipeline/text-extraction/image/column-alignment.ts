import {
  getBoundingBox,
  getCenterX,
  getCenterY,
  getHeight,
  getWidth,
  type Box,
} from '../layout/box.js';
import { fitStraightLines, getLineOffset, getLineStretch } from './line-model.js';

/** Shifts `boxes` sideways to undo the perspective that slants margins and column gutters. */
export function alignColumns<Item extends Box>(boxes: Item[], glyphHeight: number): Item[] {
  if (boxes.length === 0) return [];
  const bounds = getBoundingBox(boxes);
  const [centerX, centerY] = [getCenterX(bounds), getCenterY(bounds)];
  // The line model describes horizontal lines, so the axes are swapped.
  const options = {
    halfWidth: getHeight(bounds) / 2,
    halfHeight: getWidth(bounds) / 2,
    lineHeight: 2 * glyphHeight,
  };
  const edgePoints = boxes.flatMap((box) =>
    [box.left, box.right].map((edge) => ({ x: getCenterY(box) - centerY, y: edge - centerX })),
  );
  const model = fitStraightLines(edgePoints, options);
  return boxes.map((box) => {
    const u = (getCenterY(box) - centerY) / options.halfWidth;
    const alignEdge = (edge: number): number =>
      (edge - centerX - getLineOffset(model, u)) / getLineStretch(model, u) + centerX;
    return { ...box, left: alignEdge(box.left), right: alignEdge(box.right) };
  });
}
