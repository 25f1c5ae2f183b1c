import type { AppendBytes, RandomAccessFile } from '@/lib/device';

import { openArchive, writeArchive } from './zip-archive';

export function createMemoryFile(bytes: Uint8Array): RandomAccessFile {
  return {
    size: bytes.length,
    readRange: async (offset, length) => bytes.slice(offset, offset + length),
  };
}

export async function collectBytes(
  writeContent: (appendBytes: AppendBytes) => Promise<unknown>,
): Promise<Uint8Array> {
  const chunks: Uint8Array[] = [];
  await writeContent(async (bytes) => void chunks.push(bytes));
  return new Uint8Array(Buffer.concat(chunks));
}

export function writeAllEntries(entries: Map<string, Uint8Array>): Promise<Uint8Array> {
  return collectBytes((appendBytes) =>
    writeArchive(appendBytes, new Date(2027, 0, 10), async (addEntry) => {
      for (const [path, bytes] of entries) await addEntry(path, bytes);
    }),
  );
}

export async function readAllEntries(bytes: Uint8Array): Promise<Map<string, Uint8Array>> {
  const { paths, readEntry } = await openArchive(createMemoryFile(bytes));
  const entries = new Map<string, Uint8Array>();
  for (const path of paths) entries.set(path, await readEntry(path));
  return entries;
}
