import { constants, inflateSync } from 'node:zlib';

import { PipelineError } from '../../pipeline-error.js';

const MEBIBYTE = 1024 * 1024;
/** An uncompressed colour scan of A4 at 600 dpi has 100 MiB. */
const MAX_IMAGE_STREAM_SIZE = 200 * MEBIBYTE;
const MAX_OTHER_STREAM_SIZE = 32 * MEBIBYTE;
/** Deflate's highest possible compression ratio. */
const MAX_DEFLATE_RATIO = 1032;

function exceedsWhenInflated(stream: Buffer, maxSize: number): boolean {
  if (stream.length * MAX_DEFLATE_RATIO <= maxSize) return false;
  try {
    inflateSync(stream, { maxOutputLength: maxSize, finishFlush: constants.Z_SYNC_FLUSH });
    return false;
  } catch (error) {
    // Any other error means that the stream has another filter or is encrypted.
    return (error as NodeJS.ErrnoException).code === 'ERR_BUFFER_TOO_LARGE';
  }
}

/**
 * Refuses Flate decompression bombs before PDFium, which has no configurable memory limit, expands
 * them. Bombs behind encryption or a second filter are left to the task timeout.
 */
export function assertStreamSizes(file: Uint8Array): void {
  const bytes = Buffer.from(file.buffer, file.byteOffset, file.byteLength);
  const source = bytes.toString('latin1');
  const streamStartPattern = />>\s{0,8}stream\r?\n/g;
  let previousEnd = 0;
  while (streamStartPattern.test(source)) {
    const start = streamStartPattern.lastIndex;
    const end = source.indexOf('endstream', start);
    if (end === -1) return;
    const precedingText = source.slice(previousEnd, start);
    const dictionary = precedingText.slice(precedingText.lastIndexOf(' obj') + 1);
    const isImage = /\/Subtype\s*\/Image/.test(dictionary);
    const maxSize = isImage ? MAX_IMAGE_STREAM_SIZE : MAX_OTHER_STREAM_SIZE;
    if (exceedsWhenInflated(bytes.subarray(start, end), maxSize)) {
      throw new PipelineError(
        isImage ? 'image_too_large' : 'damaged_file',
        `PDF stream at offset ${start} expands to more than ${maxSize} bytes`,
      );
    }
    previousEnd = end;
    streamStartPattern.lastIndex = end;
  }
}
