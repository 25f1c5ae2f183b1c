import { toByteArray } from 'base64-js';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import type { BinaryFile } from './files.types';

/** The server recognizes text at this size; more pixels only lengthen the upload. */
const MAX_LONG_EDGE_PX = 3000;
const JPEG_QUALITY = 0.7;

/** Re-encodes the image at `uri`. `outputUri` is the encoder's copy, which the caller deletes. */
export async function compressImage(
  uri: string,
): Promise<{ photo: BinaryFile; outputUri: string }> {
  const context = ImageManipulator.manipulate(uri);
  const original = await context.renderAsync();
  const { width, height } = original;
  // A decoded photo holds up to 200 MB of native memory, which the garbage collector frees late.
  original.release();
  if (Math.max(width, height) > MAX_LONG_EDGE_PX) {
    context.resize(width > height ? { width: MAX_LONG_EDGE_PX } : { height: MAX_LONG_EDGE_PX });
  }
  const image = await context.renderAsync();
  try {
    const { uri: outputUri, base64 = '' } = await image.saveAsync({
      format: SaveFormat.JPEG,
      compress: JPEG_QUALITY,
      base64: true,
    });
    return { photo: { mediaType: 'image/jpeg', bytes: toByteArray(base64) }, outputUri };
  } finally {
    image.release();
    context.release();
  }
}
