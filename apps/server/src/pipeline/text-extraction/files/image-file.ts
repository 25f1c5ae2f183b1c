import sharp, { type Sharp } from 'sharp';

import { PipelineError } from '../../pipeline-error.js';
import type { MediaType } from '../../pipeline.types.js';
import { MAX_IMAGE_EDGE, type GrayImage } from '../image/gray-image.js';
import { assertImageSize, MAX_PIXEL_COUNT } from './file-limits.js';

// libvips would otherwise keep decoded pages in memory after their job.
sharp.cache(false);

async function rejectAsDamaged<Result>(decoding: Promise<Result>): Promise<Result> {
  try {
    return await decoding;
  } catch (error) {
    throw new PipelineError('damaged_file', `Image cannot be decoded: ${String(error)}`);
  }
}

async function openImage(file: Uint8Array, mediaType: MediaType): Promise<Sharp> {
  if (mediaType !== 'image/heic') {
    // Many cameras write JPEGs that cause harmless decoder warnings.
    return sharp(file, { failOn: 'error', limitInputPixels: MAX_PIXEL_COUNT, autoOrient: true });
  }
  // The prebuilt libvips reads HEIC headers but has no HEVC decoder.
  const { default: decodeHeic } = await import('heic-decode');
  const { data, width, height } = await decodeHeic({ buffer: file });
  return sharp(data, { raw: { width, height, channels: 4 } });
}

async function decodeToGray(
  file: Uint8Array,
  mediaType: MediaType,
  maxEdge: number,
): Promise<GrayImage> {
  const image = await openImage(file, mediaType);
  const { data, info } = await image
    .flatten({ background: 'white' })
    .grayscale()
    .resize(maxEdge, maxEdge, { fit: 'inside', withoutEnlargement: true })
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { pixels: data, width: info.width, height: info.height };
}

/** Whether the top-level ISO BMFF boxes of `file` end within it and include the media data. */
function hasCompleteBoxes(file: Uint8Array): boolean {
  const bytes = Buffer.from(file.buffer, file.byteOffset, file.byteLength);
  let offset = 0;
  while (offset + 16 <= bytes.length) {
    const shortSize = bytes.readUInt32BE(offset);
    const size = shortSize === 1 ? Number(bytes.readBigUInt64BE(offset + 8)) : shortSize;
    if (bytes.toString('latin1', offset + 4, offset + 8) === 'mdat') {
      return offset + size <= bytes.length;
    }
    offset += Math.max(size, 8);
  }
  return false;
}

export async function validateImage(file: Uint8Array, mediaType: MediaType): Promise<void> {
  const { width, height } = await rejectAsDamaged(
    sharp(file, { limitInputPixels: false }).metadata(),
  );
  assertImageSize(width, height);
  if (mediaType !== 'image/heic') {
    // Only a decode reveals truncation. The small output lets libjpeg skip most of the work.
    await rejectAsDamaged(decodeToGray(file, mediaType, 256));
  } else if (!hasCompleteBoxes(file)) {
    throw new PipelineError('damaged_file', 'HEIC media data is truncated');
  }
}

/** Decodes `file`, with its EXIF orientation applied, at no more than `MAX_IMAGE_EDGE`. */
export function decodeImage(file: Uint8Array, mediaType: MediaType): Promise<GrayImage> {
  return rejectAsDamaged(decodeToGray(file, mediaType, MAX_IMAGE_EDGE));
}
