import { strFromU8 } from 'fflate';

import type { RandomAccessFile } from '@/lib/device';

import { ArchiveError } from './archive-error';

// fflate reads a zip directory only from a complete buffer. The field offsets below are those of
// PKWARE's APPNOTE, sections 4.3.7, 4.3.12 and 4.3.16.
const LOCAL_HEADER_BYTES = 30;
const DIRECTORY_HEADER_BYTES = 46;
const END_RECORD_BYTES = 22;
const END_RECORD_SIGNATURE = 0x06054b50;
const MAX_COMMENT_BYTES = 0xffff;
const COMPRESSION_METHOD_STORED = 0;

export const MAX_ENTRY_COUNT = 50_000;
export const MAX_ENTRY_BYTES = 128 * 1024 ** 2;

export interface ZipEntry {
  isStored: boolean;
  size: number;
  headerOffset: number;
}

function createView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
}

async function readCheckedRange(
  file: RandomAccessFile,
  offset: number,
  length: number,
): Promise<Uint8Array> {
  if (length > MAX_ENTRY_BYTES || offset + length > file.size) {
    throw new ArchiveError('damaged', `${length} bytes at offset ${offset} are out of range`);
  }
  return file.readRange(offset, length);
}

async function readEndRecord(file: RandomAccessFile): Promise<DataView> {
  const length = Math.min(file.size, END_RECORD_BYTES + MAX_COMMENT_BYTES);
  const tail = await file.readRange(file.size - length, length);
  const view = createView(tail);
  for (let offset = length - END_RECORD_BYTES; offset >= 0; offset -= 1) {
    if (view.getUint32(offset, true) === END_RECORD_SIGNATURE) {
      return createView(tail.subarray(offset));
    }
  }
  throw new ArchiveError('damaged', 'The zip file has no end record');
}

/** Lists the entries by path. Refuses overlapping entries that add up to more than `file.size`. */
export async function readZipDirectory(file: RandomAccessFile): Promise<Map<string, ZipEntry>> {
  const endRecord = await readEndRecord(file);
  const entryCount = endRecord.getUint16(10, true);
  const directoryLength = endRecord.getUint32(12, true);
  const directoryOffset = endRecord.getUint32(16, true);
  let directory = await readCheckedRange(file, directoryOffset, directoryLength);

  const entries = new Map<string, ZipEntry>();
  let byteCount = 0;
  for (let index = 0; index < entryCount; index += 1) {
    if (directory.length < DIRECTORY_HEADER_BYTES) {
      throw new ArchiveError('damaged', `The zip directory lacks entry ${index}`);
    }
    const header = createView(directory);
    const size = header.getUint32(20, true);
    const pathEnd = DIRECTORY_HEADER_BYTES + header.getUint16(28, true);
    const extraAndCommentLength = header.getUint16(30, true) + header.getUint16(32, true);
    entries.set(strFromU8(directory.subarray(DIRECTORY_HEADER_BYTES, pathEnd)), {
      isStored: header.getUint16(10, true) === COMPRESSION_METHOD_STORED,
      size,
      headerOffset: header.getUint32(42, true),
    });
    byteCount += size;
    directory = directory.subarray(pathEnd + extraAndCommentLength);
  }
  if (entryCount > MAX_ENTRY_COUNT || byteCount > file.size) {
    throw new ArchiveError('damaged', `The zip lists ${entryCount} entries of ${byteCount} bytes`);
  }
  return entries;
}

/** Refuses a compressed entry, so that nothing is inflated. */
export async function readZipEntry(
  file: RandomAccessFile,
  { isStored, size, headerOffset }: ZipEntry,
): Promise<Uint8Array> {
  if (!isStored) throw new ArchiveError('damaged', `The entry at ${headerOffset} is compressed`);
  const header = createView(await readCheckedRange(file, headerOffset, LOCAL_HEADER_BYTES));
  const pathAndExtraLength = header.getUint16(26, true) + header.getUint16(28, true);
  return readCheckedRange(file, headerOffset + LOCAL_HEADER_BYTES + pathAndExtraLength, size);
}
