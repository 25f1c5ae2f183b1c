import sharp from 'sharp';

import { PipelineError } from '../../pipeline/pipeline-error.js';
import type { MediaType } from '../../pipeline/pipeline.types.js';
import { eraseHeicMetadata } from './heic-metadata.js';

/** High enough that a second encoding does not affect OCR. */
const JPEG_QUALITY = 92;

/** Returns an upright image of the same type without EXIF, XMP, comments or appended data. */
export async function removeImageMetadata(
  image: Buffer,
  mediaType: Exclude<MediaType, 'application/pdf'>,
): Promise<Buffer> {
  try {
    if (mediaType === 'image/heic') return eraseHeicMetadata(image);
    // sharp writes no metadata unless asked. Many cameras cause harmless decoder warnings.
    const decoded = sharp(image, { autoOrient: true, failOn: 'error' });
    const encoded =
      mediaType === 'image/png' ? decoded.png() : decoded.jpeg({ quality: JPEG_QUALITY });
    return await encoded.toBuffer();
  } catch {
    throw new PipelineError('damaged_file', `The ${mediaType} file cannot be parsed`);
  }
}
