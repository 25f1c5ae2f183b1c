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

const SHARPENING = { sigma: 2.5, m1: 0.5, m2: 2, y2: 30, y3: 40 };

async function sharpenImage({ pixels, width, height }: GrayImage): Promise<GrayImage> {
  const source = sharp(pixels, { raw: { width, height, channels: 1 } });
  return { pixels: await source.sharpen(SHARPENING).grayscale().raw().toBuffer(), width, height };
}

export interface PageAnalysis {
  /** `null` for an image without glyphs. */
  page: CleanPage | null;
  isBlurred: boolean;
}

export async function analyzePhoto(photo: GrayImage): Promise<PageAnalysis> {
  const flattened = flattenIllumination(photo);
  const { isBlurred } = flattened;
  const { image, inkThreshold } = isBlurred
    ? flattenIllumination(await sharpenImage(photo))
    : flattened;
  const page = rectifyPage(image, inkThreshold);
  return {
    page: page && { ...page, image: removeRules(page, inkThreshold), inkThreshold },
    isBlurred,
  };
}

export function findRows({ image, inkThreshold, glyphHeight }: CleanPage): Segment[][] {
  return segmentRows(findComponents(image, inkThreshold), glyphHeight);
}
