import { fromByteArray } from 'base64-js';

import type { BinaryFile } from '@/lib/device';

/** Displaying a page from memory keeps its plain bytes off the file system. */
export function createDataUri({ mediaType, bytes }: BinaryFile): string {
  return `data:${mediaType};base64,${fromByteArray(bytes)}`;
}
