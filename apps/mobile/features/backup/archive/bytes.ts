import type { RandomAccessFile } from '@/lib/device';

export async function hasPrefix(file: RandomAccessFile, prefix: Uint8Array): Promise<boolean> {
  const bytes = await file.readRange(0, prefix.length);
  return prefix.every((byte, index) => bytes[index] === byte);
}
