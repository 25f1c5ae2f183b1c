import sharp from 'sharp';

import { findComponents } from './components.js';
import type { GrayImage } from './gray-image.js';
import { flattenIllumination } from './illumination.js';
import { rectifyPage, type RectifiedPage } from './rectification.js';
import { removeRules } from './rule-removal.js';
import { segmentRows, type Segment } from './segmentation.js';

/** Dark text in horizontal lines on white, without rules. It may be upside down. */
export interface CleanPage extends RectifiedPage {
  inkThreshold: number;
}

/** Blur spreads ink until even its darkest parts are gray, which raises the threshold above this. */
const MAX_SHARP_INK_THRESHOLD = 198;
const SHARPENING = { sigma: 2.5, m1: 0.5, m2: 2, y2: 30, y3: 40 };

async function sharpenImage({ pixels, width, height }: GrayImage): Promise<GrayImage> {
  const source = sharp(pixels, { raw: { width, height, channels: 1 } });
  return { pixels: await source.sharpen(SHARPENING).grayscale().raw().toBuffer(), width, height };
}

/** Returns `null` for an image without glyphs. */
export async function cleanPage(photo: GrayImage): Promise<CleanPage | null> {
  let flattened = flattenIllumination(photo);
  if (flattened.inkThreshold > MAX_SHARP_INK_THRESHOLD) {
    flattened = flattenIllumination(await sharpenImage(photo));
  }
  const { image, inkThreshold } = flattened;
  const page = rectifyPage(image, inkThreshold);
  return page && { ...page, image: removeRules(page, inkThreshold), inkThreshold };
}

export function findRows({ image, inkThreshold, glyphHeight }: CleanPage): Segment[][] {
  return segmentRows(findComponents(image, inkThreshold), glyphHeight);
}
