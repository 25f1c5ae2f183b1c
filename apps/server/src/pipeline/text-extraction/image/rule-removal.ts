import { getHeight, getWidth } from '../layout/box.js';
import { findComponents, type Component, type Run } from './components.js';
import { createWhiteImage, WHITE, type GrayImage } from './gray-image.js';
import type { RectifiedPage } from './rectification.js';

// Lengths are multiples of the glyph height.
const MAX_GLYPH_HEIGHT = 4;
const MIN_RULE_LENGTH = 2;
const MIN_UNDERLINE_LENGTH = 5;
/** Thin rules are lighter than text, and would fall to pieces at the threshold for ink. */
const RULE_THRESHOLD = 200;
/** Erasing also covers the gray fringe around the ink. */
const FRINGE_WIDTH = 2;

function isRule(component: Component, glyphHeight: number): boolean {
  const [width, height] = [getWidth(component), getHeight(component)];
  // Lines of text that touch each other are tall too, but neither hollow nor solid.
  const fillShare = component.area / (width * height);
  const isHollowOrSolid = fillShare < 0.2 || fillShare > 0.7;
  if (height > (isHollowOrSolid ? 1 : 2) * MAX_GLYPH_HEIGHT * glyphHeight) return true;
  if (height > 2 * glyphHeight && component.area / height < 0.18 * glyphHeight) return true;
  if (width > 3 * glyphHeight && height < 0.45 * glyphHeight) return true;
  // An Arabic or blurred word has long runs too, but is not this thin on average.
  const isThin = component.area / width < 0.2 * glyphHeight;
  const minLength = (isThin ? 1 : 3) * MIN_UNDERLINE_LENGTH * glyphHeight;
  return component.runs.some((run) => run.right - run.left > minLength);
}

function fillRun(image: GrayImage, { y, left, right }: Run, value: number, margin = 0): void {
  const [start, end] = [Math.max(0, left - margin), Math.min(image.width, right + margin)];
  for (let row = Math.max(0, y - margin); row <= y + margin; row += 1) {
    image.pixels.fill(value, row * image.width + start, row * image.width + end);
  }
}

function eraseVerticalRuns(mask: GrayImage, minLength: number): void {
  const { pixels, width, height } = mask;
  const lengths = new Uint16Array(width);
  for (let y = 0; y <= height; y += 1) {
    for (let x = 0; x < width; x += 1) {
      const length = lengths[x] ?? 0;
      const isInk = y < height && pixels[y * width + x] === 0;
      lengths[x] = isInk ? length + 1 : 0;
      if (isInk || length < minLength) continue;
      for (let row = y - length; row < y; row += 1) pixels[row * width + x] = WHITE;
    }
  }
}

/** Finds the glyphs that touch `rules`: what is left of them without their straight lines. */
function findAttachedGlyphs(rules: Component[], page: RectifiedPage): Component[] {
  const { image, glyphHeight } = page;
  const minLength = MIN_RULE_LENGTH * glyphHeight;
  const runs = rules.flatMap((rule) => rule.runs);
  const mask = createWhiteImage(image.width, image.height);
  for (const run of runs) fillRun(mask, run, 0);
  eraseVerticalRuns(mask, minLength);
  for (const run of runs) if (run.right - run.left >= minLength) fillRun(mask, run, WHITE, 1);
  return findComponents(mask, WHITE).filter(
    (piece) =>
      getHeight(piece) > 0.6 * glyphHeight &&
      getHeight(piece) < 2 * glyphHeight &&
      getWidth(piece) > 0.3 * glyphHeight &&
      piece.area > 0.12 * glyphHeight ** 2,
  );
}

/** Returns the image of `page` without table grids, underlines, page edges and pictures. */
export function removeRules(page: RectifiedPage, inkThreshold: number): GrayImage {
  const { image, glyphHeight } = page;
  const components = findComponents(image, Math.max(inkThreshold, RULE_THRESHOLD));
  const rules = new Set(components.filter((component) => isRule(component, glyphHeight)));
  if (rules.size === 0) return image;

  const output = { ...image, pixels: Uint8Array.from(image.pixels) };
  for (const rule of rules) {
    for (const run of rule.runs) fillRun(output, run, WHITE, FRINGE_WIDTH);
  }
  const glyphs = [
    ...components.filter((component) => !rules.has(component)),
    ...findAttachedGlyphs([...rules], page),
  ];
  for (const { y, left, right } of glyphs.flatMap((glyph) => glyph.runs)) {
    const start = y * image.width + left;
    output.pixels.set(image.pixels.subarray(start, start + right - left), start);
  }
  return output;
}
