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
