import { AppError } from '@/lib/app-error';
import type { BinaryFile } from '@/lib/device';

export const MAX_PAGE_COUNT = 10;
export const MAX_TOTAL_BYTES = 20_000_000;
export const PDF_MEDIA_TYPE = 'application/pdf';

/** PDF readers accept a header anywhere in this many leading bytes. */
const HEADER_BYTE_COUNT = 1024;

const SIGNATURES = [
  { mediaType: 'image/jpeg', pattern: /^\xff\xd8\xff/ },
  { mediaType: 'image/png', pattern: /^\x89PNG/ },
  { mediaType: 'image/heic', pattern: /^[^]{4}ftyp(hei[cxms]|hev[cx]|m[is]f1)/ },
  { mediaType: PDF_MEDIA_TYPE, pattern: /%PDF-/ },
];

/** Returns the media type that the bytes show, whatever the file's name says. */
export function detectMediaType(bytes: Uint8Array): string | null {
  const header = String.fromCharCode(...bytes.subarray(0, HEADER_BYTE_COUNT));
  return SIGNATURES.find(({ pattern }) => pattern.test(header))?.mediaType ?? null;
}

export function getTotalBytes(files: BinaryFile[]): number {
  return files.reduce((totalBytes, file) => totalBytes + file.bytes.length, 0);
}

/** A PDF counts as one page here; the server counts its pages before it charges. */
export function assertWithinLimits(fileCount: number, totalBytes: number): void {
  if (fileCount > MAX_PAGE_COUNT)
    throw new AppError('too_many_pages', `fileCount ${fileCount} exceeds ${MAX_PAGE_COUNT}`);
  if (totalBytes > MAX_TOTAL_BYTES)
    throw new AppError('payload_too_large', `totalBytes ${totalBytes} exceeds ${MAX_TOTAL_BYTES}`);
}
