import { getSum } from '../statistics.js';
import {
  createWhiteImage,
  getBrightnessQuantile,
  getHistogramQuantile,
  WHITE,
  type GrayImage,
} from './gray-image.js';
import { eraseSurface } from './paper-mask.js';

const BLOCK_SIZE = 4;
/** Radius of the background filter, as a share of the long edge: wider than any stroke. */
const FILTER_RADIUS_SHARE = 1 / 150;
/** Areas darker than this share of the brightest paper are the surface that the page lies on. */
const MIN_PAPER_BRIGHTNESS_SHARE = 0.22;
/** The level of the ink is measured on lit paper only, where no surface texture can distort it. */
const MIN_LIT_BRIGHTNESS_SHARE = 0.7;
/** Lighter marks are noise, or print that shows through from the back. */
const MAX_INK_THRESHOLD = 212;
const MAX_SHARP_INK_LEVEL = 128;
/** About one line of print. */
const MIN_PRINTED_INK_SHARE = 0.0007;

function averageBlocks({ pixels, width, height }: GrayImage): GrayImage {
  const blocks = createWhiteImage(Math.ceil(width / BLOCK_SIZE), Math.ceil(height / BLOCK_SIZE));
  for (let row = 0; row < blocks.height; row += 1) {
    const bottom = Math.min(height, (row + 1) * BLOCK_SIZE);
    for (let column = 0; column < blocks.width; column += 1) {
      const right = Math.min(width, (column + 1) * BLOCK_SIZE);
      let sum = 0;
      let count = 0;
      for (let y = row * BLOCK_SIZE; y < bottom; y += 1) {
        for (let x = column * BLOCK_SIZE; x < right; x += 1) {
          sum += pixels[y * width + x] ?? 0;
          count += 1;
        }
      }
      blocks.pixels[row * blocks.width + column] = sum / count;
    }
  }
  return blocks;
}

/** Filters each row and transposes the result, so that two calls filter a square window. */
function filterRowsTransposed(image: GrayImage, radius: number, keeps: 'max' | 'min'): GrayImage {
  const { pixels, width, height } = image;
  const output = createWhiteImage(height, width);
  const sign = keeps === 'max' ? 1 : -1;
  for (let y = 0; y < height; y += 1) {
    for (let x = 0; x < width; x += 1) {
      let extreme = -WHITE;
      const end = y * width + Math.min(width - 1, x + radius);
      for (let index = y * width + Math.max(0, x - radius); index <= end; index += 1) {
        extreme = Math.max(extreme, sign * (pixels[index] ?? 0));
      }
      output.pixels[x * height + y] = sign * extreme;
    }
  }
  return output;
}

/** A morphological closing removes the ink and keeps the edges of shadows sharp. */
function estimateBackground(image: GrayImage): GrayImage {
  const longEdge = Math.max(image.width, image.height);
  const radius = Math.max(3, Math.round((longEdge * FILTER_RADIUS_SHARE) / BLOCK_SIZE));
  // The wider erosion keeps the edge of the paper from leaving a broken line of ink.
  return (['max', 'max', 'min', 'min'] as const).reduce(
    (background, keeps) =>
      filterRowsTransposed(background, keeps === 'min' ? radius + 1 : radius, keeps),
    averageBlocks(image),
  );
}

export interface FlattenedImage {
  image: GrayImage;
  /** Darker pixels are ink. */
  inkThreshold: number;
  /** The lit paper carries ink, and even the darkest of it is gray. */
  isBlurred: boolean;
}

/** Divides `photo` by its background, so that paper is white in light and shadow alike. */
export function flattenIllumination(photo: GrayImage): FlattenedImage {
  const { pixels, width, height } = photo;
  const background = estimateBackground(photo);
  const paperBrightness = getBrightnessQuantile(background, 0.95);
  const minLitBrightness = MIN_LIT_BRIGHTNESS_SHARE * paperBrightness;
  const image = createWhiteImage(width, height);
  const inkHistogram = new Array<number>(MAX_INK_THRESHOLD).fill(0);
  for (let y = 0; y < height; y += 1) {
    const blockRowOffset = Math.floor(y / BLOCK_SIZE) * background.width;
    for (let x = 0; x < width; x += 1) {
      const paper = background.pixels[blockRowOffset + Math.floor(x / BLOCK_SIZE)] ?? 0;
      const value = pixels[y * width + x] ?? 0;
      if (value >= paper || paper < MIN_PAPER_BRIGHTNESS_SHARE * paperBrightness) continue;
      const level = Math.floor((WHITE * value) / paper);
      image.pixels[y * width + x] = level;
      if (level < MAX_INK_THRESHOLD && paper >= minLitBrightness) {
        inkHistogram[level] = (inkHistogram[level] ?? 0) + 1;
      }
    }
  }

  const inkLevel = getHistogramQuantile(inkHistogram, 0.15);
  const getLevelTowardsPaper = (share: number): number =>
    Math.min(MAX_INK_THRESHOLD, Math.round(inkLevel + share * (WHITE - inkLevel)));
  eraseSurface(image, {
    background,
    blockSize: BLOCK_SIZE,
    minLitBrightness,
    solidInkThreshold: getLevelTowardsPaper(0.25),
  });
  const inkShare = getSum(inkHistogram) / pixels.length;
  const isBlurred = inkLevel > MAX_SHARP_INK_LEVEL && inkShare > MIN_PRINTED_INK_SHARE;
  return { image, inkThreshold: getLevelTowardsPaper(0.55), isBlurred };
}
