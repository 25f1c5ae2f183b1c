import { PipelineError } from '../../pipeline-error.js';

export const MAX_PAGE_COUNT = 10;

/** Admits the 48 to 64 megapixel modes of phone cameras and A4 scans at 600 dpi. */
export const MAX_PIXEL_COUNT = 65_000_000;

export function assertPageCount(pageCount: number): void {
  if (pageCount > MAX_PAGE_COUNT) {
    throw new PipelineError(
      'too_many_pages',
      `pageCount ${pageCount} exceeds the limit of ${MAX_PAGE_COUNT}`,
    );
  }
}

export function assertImageSize(width: number, height: number): void {
  if (width * height > MAX_PIXEL_COUNT) {
    throw new PipelineError(
      'image_too_large',
      `Image size ${width}x${height} exceeds the limit of ${MAX_PIXEL_COUNT} pixels`,
    );
  }
}
