import { constants, inflateSync } from 'node:zlib';

import { PipelineError } from '../../pipeline-error.js';

const MEBIBYTE = 1024 * 1024;
/** An uncompressed colour scan of A4 at 600 dpi has 100 MiB. */
const MAX_IMAGE_STREAM_SIZE = 200 * MEBIBYTE;
const MAX_OTHER_STREAM_SIZE = 32 * MEBIBYTE;
const MAX_TOTAL_STREAM_SIZE = 400 * MEBIBYTE;

/** Returns Infinity above `maxSize`. */
function getInflatedSize(stream: Buffer, maxSize: number): number {
  try {
    return inflateSync(stream, { maxOutputLength: maxSize, finishFlush: constants.Z_SYNC_FLUSH })
      .length;
  } catch (error) {
    // Any other error means that the stream has another filter or is encrypted.
    return (error as NodeJS.ErrnoException).code === 'ERR_BUFFER_TOO_LARGE' ? Infinity : 0;
  }
}

/**
 * Refuses Flate decompression bombs before PDFium expands them, which for an image would be after
 * the charge. Bombs behind encryption or a second filter are left to PDFium's heap limit.
 */
export function assertStreamSizes(file: Uint8Array): void {
  const bytes = Buffer.from(file.buffer, file.byteOffset, file.byteLength);
  const source = bytes.toString('latin1');
  const streamStartPattern = />>\s{0,8}stream\r?\n/g;
  let previousEnd = 0;
  let totalSize = 0;
  while (streamStartPattern.test(source)) {
    const start = streamStartPattern.lastIndex;
    const end = source.indexOf('endstream', start);
    if (end === -1) return;
    const precedingText = source.slice(previousEnd, start);
    const dictionary = precedingText.slice(precedingText.lastIndexOf(' obj') + 1);
    const isImage = /\/Subtype\s*\/Image/.test(dictionary);
    const maxSize = isImage ? MAX_IMAGE_STREAM_SIZE : MAX_OTHER_STREAM_SIZE;
    totalSize += getInflatedSize(bytes.subarray(start, end), maxSize);
    if (totalSize > MAX_TOTAL_STREAM_SIZE) {
      throw new PipelineError(
        isImage ? 'image_too_large' : 'damaged_file',
        `PDF stream at offset ${start} expands beyond ${maxSize} bytes, or all streams beyond ${MAX_TOTAL_STREAM_SIZE}`,
      );
    }
    previousEnd = end;
    streamStartPattern.lastIndex = end;
  }
}
