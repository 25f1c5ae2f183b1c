import {
  getBoundingBox,
  getCenterX,
  getCenterY,
  getHeight,
  getWidth,
  type Box,
} from '../layout/box.js';
import { getQuantile, getSum, getWeightedMedian } from '../statistics.js';
import { findComponents, type Component } from './components.js';
import { createWhiteImage, samplePixel, type GrayImage } from './gray-image.js';
import {
  addToBins,
  fitCurvedLines,
  getLineOffset,
  getLineStretch,
  type Point,
} from './line-model.js';

const MIN_GLYPH_SIZE = 5;
const MIN_GLYPH_AREA = 10;
/** Smaller components count less towards the typical size, and larger ones no more. */
const FULL_WEIGHT_AREA = 100;
const MIN_GLYPH_COUNT = 4;
const SAMPLE_POINT_COUNT = 15_000;
const ANGLE_STEP_DEGREES = 2;
const TILE_SIZE_IN_GLYPHS = 10;
const BINS_PER_GLYPH = 3;
const MIN_OUTPUT_GLYPH_HEIGHT = 20;
const MAX_OUTPUT_GLYPH_HEIGHT = 40;
const MAX_OUTPUT_PIXEL_COUNT = 16_000_000;

/** A page whose lines are horizontal. It may still be upside down. */
export interface RectifiedPage {
  image: GrayImage;
  /** The median height of a glyph in pixels. */
  glyphHeight: number;
}

function getSize(box: Box): number {
  return Math.max(getWidth(box), getHeight(box));
}

/** Drops specks, rules, page edges and pictures. */
function selectGlyphs(components: Component[], image: GrayImage): Component[] {
  const maxSize = Math.max(image.width, image.height) / 8;
  const candidates = components.filter((component) => {
    const size = getSize(component);
    return component.area >= MIN_GLYPH_AREA && size >= MIN_GLYPH_SIZE && size <= maxSize;
  });
  const typicalSize = getWeightedMedian(candidates, getSize, ({ area }) =>
    Math.min(area, FULL_WEIGHT_AREA),
  );
  return candidates.filter(
    (glyph) => getSize(glyph) > 0.4 * typicalSize && getSize(glyph) < 6 * typicalSize,
  );
}

function sampleInk(glyphs: Component[]): Point[] {
  const interval = Math.max(1, getSum(glyphs.map(({ area }) => area)) / SAMPLE_POINT_COUNT);
  const points: Point[] = [];
  let offset = 0;
  for (const { y, left, right } of glyphs.flatMap(({ runs }) => runs)) {
    for (; offset < right - left; offset += interval) points.push({ x: left + offset, y });
    offset -= right - left;
  }
  return points;
}

function rotatePoint({ x, y }: Point, angle: number): Point {
  const [cosine, sine] = [Math.cos(angle), Math.sin(angle)];
  return { x: x * cosine + y * sine, y: y * cosine - x * sine };
}

/** Peaks when ink and gaps alternate at the pitch of lines, not at that of letters or columns. */
function getBandEnergy(bins: Float32Array): number {
  let energy = 0;
  for (let index = BINS_PER_GLYPH; index < bins.length - BINS_PER_GLYPH; index += 1) {
    const neighborSum = (bins[index - BINS_PER_GLYPH] ?? 0) + (bins[index + BINS_PER_GLYPH] ?? 0);
    energy += (2 * (bins[index] ?? 0) - neighborSum) ** 2;
  }
  return energy;
}

/**
 * The direction of the lines in radians, up to a half turn. It is judged in small tiles, where
 * neither perspective nor the columns of a table can outweigh the lines.
 */
function findTextAngle(points: Point[], glyphSize: number): number {
  const tileSize = TILE_SIZE_IN_GLYPHS * glyphSize;
  const tiles = new Map<string, Point[]>();
  for (const { x, y } of points) {
    const key = `${Math.floor(x / tileSize)},${Math.floor(y / tileSize)}`;
    const tile = tiles.get(key) ?? [];
    tile.push({ x: x % tileSize, y: y % tileSize });
    tiles.set(key, tile);
  }

  const binSize = glyphSize / BINS_PER_GLYPH;
  const bins = new Float32Array(Math.ceil((3 * tileSize) / binSize));
  let best = { angle: 0, energy: 0 };
  // Starts past -45°, so that the common case of an upright page is not turned over.
  for (let degrees = -44; degrees < 136; degrees += ANGLE_STEP_DEGREES) {
    const angle = (degrees * Math.PI) / 180;
    const [cosine, sine] = [Math.cos(angle), Math.sin(angle)];
    let energy = 0;
    for (const tile of tiles.values()) {
      bins.fill(0);
      for (const { x, y } of tile) {
        addToBins(bins, (y * cosine - x * sine) / binSize + bins.length / 2, 1);
      }
      energy += getBandEnergy(bins);
    }
    if (energy > best.energy) best = { angle, energy };
  }
  return best.angle;
}

function getRotatedBox({ runs }: Component, angle: number): Box {
  const [cosine, sine] = [Math.cos(angle), Math.sin(angle)];
  const xs = runs.flatMap(({ y, left, right }) => [left, right].map((x) => x * cosine + y * sine));
  const ys = runs.flatMap(({ y, left, right }) => [left, right].map((x) => y * cosine - x * sine));
  return {
    left: Math.min(...xs),
    top: Math.min(...ys),
    right: Math.max(...xs),
    bottom: Math.max(...ys) + 1,
  };
}

/** Crops a flattened `image` to its text and straightens the lines; `null` if it has no glyphs. */
export function rectifyPage(image: GrayImage, inkThreshold: number): RectifiedPage | null {
  const glyphs = selectGlyphs(findComponents(image, inkThreshold), image);
  if (glyphs.length < MIN_GLYPH_COUNT) return null;
  const inkPoints = sampleInk(glyphs);
  const angle = findTextAngle(inkPoints, getQuantile(glyphs.map(getSize), 0.4));

  const boxes = glyphs.map((glyph) => getRotatedBox(glyph, angle));
  const glyphHeight = Math.max(MIN_GLYPH_SIZE, getWeightedMedian(boxes, getHeight, getWidth));
  const bounds = getBoundingBox(boxes);
  const center = { x: getCenterX(bounds), y: getCenterY(bounds) };
  const halfWidth = getWidth(bounds) / 2 + 3 * glyphHeight;
  const halfHeight = getHeight(bounds) / 2 + 3 * glyphHeight;
  const points = inkPoints
    .map((point) => rotatePoint(point, angle))
    .map(({ x, y }) => ({ x: x - center.x, y: y - center.y }));
  const model = fitCurvedLines(points, { halfWidth, halfHeight, lineHeight: glyphHeight });

  const maxOffset = Math.abs(model.slope) + Math.abs(model.curvature);
  const minStretch = 1 - Math.abs(model.convergence) - Math.abs(model.bulge);
  const outputHalfHeight = (halfHeight + maxOffset) / minStretch;
  const scale = Math.min(
    Math.max(1, MIN_OUTPUT_GLYPH_HEIGHT / glyphHeight),
    MAX_OUTPUT_GLYPH_HEIGHT / glyphHeight,
    Math.sqrt(MAX_OUTPUT_PIXEL_COUNT / (4 * halfWidth * outputHalfHeight)),
  );
  const output = createWhiteImage(
    Math.ceil(2 * halfWidth * scale),
    Math.ceil(2 * outputHalfHeight * scale),
  );
  for (let column = 0; column < output.width; column += 1) {
    const x = column / scale - halfWidth;
    const stretch = getLineStretch(model, x / halfWidth);
    const top = getLineOffset(model, x / halfWidth) - outputHalfHeight * stretch;
    const start = rotatePoint({ x: center.x + x, y: center.y + top }, -angle);
    const step = rotatePoint({ x: 0, y: stretch / scale }, -angle);
    resampleColumn(image, output, column, start, step);
  }
  return { image: output, glyphHeight: glyphHeight * scale };
}

function resampleColumn(
  source: GrayImage,
  output: GrayImage,
  column: number,
  start: Point,
  step: Point,
): void {
  for (let row = 0; row < output.height; row += 1) {
    const x = start.x + row * step.x;
    const y = start.y + row * step.y;
    if (x >= 0 && y >= 0 && x < source.width && y < source.height) {
      output.pixels[row * output.width + column] = samplePixel(source, x, y) + 0.5;
    }
  }
}
