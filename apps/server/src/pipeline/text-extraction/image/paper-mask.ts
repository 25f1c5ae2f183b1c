import { findComponents, type Component } from './components.js';
import { createWhiteImage, WHITE, type GrayImage } from './gray-image.js';

/** A larger change of brightness across `EDGE_RADIUS` blocks separates two regions. */
const MAX_SMOOTH_CHANGE = 0.12;
const EDGE_RADIUS = 2;
const MIN_REGION_AREA_SHARE = 0.005;
/** Even under dense print, most of the paper is as bright as its background. Wood and cloth are not. */
const MIN_CLEAN_BRIGHTNESS = 0.88 * WHITE;
const MIN_CLEAN_SHARE = 0.55;
const MIN_INK_SAMPLE_COUNT = 8;

export interface Lighting {
  /** The brightness of the paper, with one pixel for each block of the image. */
  background: GrayImage;
  blockSize: number;
  minLitBrightness: number;
  solidInkThreshold: number;
}

function findSmoothRegions({ pixels, width, height }: GrayImage): Component[] {
  const edges = createWhiteImage(width, height);
  const isSmooth = (firstIndex: number, secondIndex: number): boolean => {
    const first = pixels[firstIndex] ?? 0;
    const second = pixels[secondIndex] ?? 0;
    return Math.abs(first - second) < MAX_SMOOTH_CHANGE * Math.max(first, second);
  };
  for (let y = 0; y < height; y += 1) {
    const upperRow = Math.max(0, y - EDGE_RADIUS) * width;
    const lowerRow = Math.min(height - 1, y + EDGE_RADIUS) * width;
    for (let x = 0; x < width; x += 1) {
      const left = y * width + Math.max(0, x - EDGE_RADIUS);
      const right = y * width + Math.min(width - 1, x + EDGE_RADIUS);
      if (isSmooth(left, right) && isSmooth(upperRow + x, lowerRow + x)) {
        edges.pixels[y * width + x] = 0;
      }
    }
  }
  return findComponents(edges, WHITE);
}

/** Paper is clean, and it is either lit or, in shadow, carries solid ink. */
function isPaper({ runs, area }: Component, flattened: GrayImage, lighting: Lighting): boolean {
  const { background, blockSize, minLitBrightness, solidInkThreshold } = lighting;
  let [cleanCount, litCount, inkCount] = [0, 0, 0];
  for (const { y, left, right } of runs) {
    for (let x = left; x < right; x += 1) {
      const value = flattened.pixels[(y * flattened.width + x) * blockSize] ?? WHITE;
      if (value >= MIN_CLEAN_BRIGHTNESS) cleanCount += 1;
      if (value < solidInkThreshold) inkCount += 1;
      if ((background.pixels[y * background.width + x] ?? 0) >= minLitBrightness) litCount += 1;
    }
  }
  const isLitOrPrinted = litCount >= area / 2 || inkCount >= MIN_INK_SAMPLE_COUNT;
  return isLitOrPrinted && cleanCount >= MIN_CLEAN_SHARE * area;
}

/**
 * Whitens, in place, the surface around the paper. It keeps the large regions of paper, and all
 * that lies between them, such as the edge of a shadow.
 */
export function eraseSurface(flattened: GrayImage, lighting: Lighting): void {
  const { background, blockSize } = lighting;
  const { width, height } = background;
  const paperRuns = findSmoothRegions(background)
    .filter((region) => region.area >= MIN_REGION_AREA_SHARE * width * height)
    .filter((region) => isPaper(region, flattened, lighting))
    .flatMap((region) => region.runs);
  if (paperRuns.length === 0) return;

  const rowSpans = Array.from({ length: height }, () => ({ start: width, end: 0 }));
  const columnSpans = Array.from({ length: width }, () => ({ start: height, end: 0 }));
  const extendSpan = (span: (typeof rowSpans)[number] | undefined, position: number): void => {
    if (!span) return;
    span.start = Math.min(span.start, position);
    span.end = Math.max(span.end, position + 1);
  };
  for (const { y, left, right } of paperRuns) {
    for (let x = left; x < right; x += 1) {
      extendSpan(rowSpans[y], x);
      extendSpan(columnSpans[x], y);
    }
  }

  rowSpans.forEach((row, y) => {
    columnSpans.forEach((column, x) => {
      if ((x >= row.start && x < row.end) || (y >= column.start && y < column.end)) return;
      const right = Math.min(flattened.width, (x + 1) * blockSize);
      for (let pixelY = y * blockSize; pixelY < (y + 1) * blockSize; pixelY += 1) {
        const offset = pixelY * flattened.width;
        flattened.pixels.fill(WHITE, offset + x * blockSize, offset + right);
      }
    });
  });
}
