import { PipelineError } from '../../pipeline-error.js';
import type { MediaType } from '../../pipeline.types.js';

/** PDF readers accept the header anywhere in the first kilobyte. */
const HEADER_LENGTH = 1024;

export function detectMediaType(file: Buffer): MediaType {
  const header = file.toString('latin1', 0, HEADER_LENGTH);
  if (header.startsWith('\xff\xd8\xff')) return 'image/jpeg';
  if (header.startsWith('\x89PNG\r\n\x1a\n')) return 'image/png';
  if (/^.{4}ftyp(?:he[iv][cx]|m[is]f1.{4,24}he[iv][cx])/s.test(header)) return 'image/heic';
  if (header.includes('%PDF-')) return 'application/pdf';
  throw new PipelineError('unsupported_file_type', 'file is not a JPEG, PNG, HEIC or PDF');
}
