import { getSum } from '../statistics.js';

/** Long edge in pixels at which pages are analysed: about 270 dpi for A4. */
export const MAX_IMAGE_EDGE = 3200;

export const WHITE = 255;

/** 8-bit grayscale, row by row without padding. */
export interface GrayImage {
  pixels: Uint8Array;
  width: number;
  height: number;
}

export function createWhiteImage(width: number, height: number): GrayImage {
  return { pixels: new Uint8Array(width * height).fill(WHITE), width, height };
}

/** Binary PGM, which Tesseract reads without any decompression. */
export function encodePgm({ pixels, width, height }: GrayImage): Buffer {
  return Buffer.concat([Buffer.from(`P5\n${width} ${height}\n255\n`), pixels]);
}

export function rotateHalfTurn(image: GrayImage): GrayImage {
  return { ...image, pixels: image.pixels.toReversed() };
}

export function invertImage(image: GrayImage): GrayImage {
  return { ...image, pixels: image.pixels.map((value) => WHITE - value) };
}

/** Bilinear interpolation. Coordinates outside the image are clamped to its edge. */
export function samplePixel({ pixels, width, height }: GrayImage, x: number, y: number): number {
  const clampedX = Math.min(Math.max(x, 0), width - 1);
  const clampedY = Math.min(Math.max(y, 0), height - 1);
  const column = clampedX | 0;
  const row = clampedY | 0;
  const weightX = clampedX - column;
  const weightY = clampedY - row;
  const index = row * width + column;
  const upper = (pixels[index] ?? 0) * (1 - weightX) + (pixels[index + 1] ?? 0) * weightX;
  const lower =
    (pixels[index + width] ?? 0) * (1 - weightX) + (pixels[index + width + 1] ?? 0) * weightX;
  return upper * (1 - weightY) + lower * weightY;
}

function getHistogram({ pixels }: GrayImage): number[] {
  const counts = new Uint32Array(WHITE + 1);
  for (let index = 0; index < pixels.length; index += 1) {
    const value = pixels[index] ?? 0;
    counts[value] = (counts[value] ?? 0) + 1;
  }
  return [...counts];
}

/** The gray level below which `fraction` (0 to 1) of the counted pixels lie. */
export function getHistogramQuantile(histogram: number[], fraction: number): number {
  let remainingCount = fraction * getSum(histogram);
  return histogram.findIndex((count) => (remainingCount -= count) <= 0);
}

export function getBrightnessQuantile(image: GrayImage, fraction: number): number {
  return getHistogramQuantile(getHistogram(image), fraction);
}
