import { CryptoDigestAlgorithm, digest } from 'expo-crypto';
import { strToU8, Zip, ZipPassThrough } from 'fflate';
import { z } from 'zod';

import type { AppendBytes, RandomAccessFile } from '@/lib/device';

import { ArchiveError } from './archive-error';
import { hasPrefix } from './bytes';
import { decodeJson, encodeJson } from './json';
import { MAX_ENTRY_BYTES, MAX_ENTRY_COUNT, readZipDirectory, readZipEntry } from './zip-directory';

const FORMAT_NAME = 'klarblatt-export';
const FORMAT_VERSION = 1;
const MANIFEST_PATH = 'manifest.json';
const ZIP_SIGNATURE = strToU8('PK\x03\x04');

const MAX_ARCHIVE_BYTES = 1024 ** 3;

const manifestHeaderSchema = z.object({ format: z.string(), version: z.int() }).partial();
const manifestSchema = z.object({ sha256ByPath: z.record(z.string(), z.string()) });

export type AddEntry = (path: string, bytes: Uint8Array) => Promise<void>;

export interface Archive {
  /** Excludes the manifest. */
  paths: string[];
  readEntry: (path: string) => Promise<Uint8Array>;
}

export function assertArchiveSize(byteCount: number): void {
  if (byteCount > MAX_ARCHIVE_BYTES) {
    throw new ArchiveError('too_large', `${byteCount} bytes exceed ${MAX_ARCHIVE_BYTES}`);
  }
}

async function computeSha256(bytes: Uint8Array): Promise<string> {
  const hash = await digest(CryptoDigestAlgorithm.SHA256, bytes as Uint8Array<ArrayBuffer>);
  return Array.from(new Uint8Array(hash), (byte) => byte.toString(16).padStart(2, '0')).join('');
}

/** Stores each entry uncompressed: pages, which make up most bytes, are compressed already. */
export async function writeArchive<Result>(
  appendBytes: AppendBytes,
  createdAt: Date,
  writeEntries: (addEntry: AddEntry) => Promise<Result>,
): Promise<Result> {
  const pendingChunks: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    pendingChunks.push(chunk);
  });
  async function flushChunks(): Promise<void> {
    for (const chunk of pendingChunks.splice(0)) await appendBytes(chunk);
  }

  let entryCount = 0;
  async function storeEntry(path: string, bytes: Uint8Array): Promise<void> {
    entryCount += 1;
    if (entryCount > MAX_ENTRY_COUNT || bytes.length > MAX_ENTRY_BYTES) {
      throw new ArchiveError('too_large', `Entry ${entryCount} has ${bytes.length} bytes`);
    }
    const entry = new ZipPassThrough(path);
    zip.add(entry);
    entry.push(bytes, true);
    await flushChunks();
  }

  const sha256ByPath: Record<string, string> = {};
  const result = await writeEntries(async (path, bytes) => {
    sha256ByPath[path] = await computeSha256(bytes);
    await storeEntry(path, bytes);
  });
  await storeEntry(
    MANIFEST_PATH,
    encodeJson({ format: FORMAT_NAME, version: FORMAT_VERSION, createdAt, sha256ByPath }),
  );
  zip.end();
  await flushChunks();
  return result;
}

function readManifest(bytes: Uint8Array): z.infer<typeof manifestSchema> {
  const { format, version } = decodeJson(bytes, manifestHeaderSchema);
  if (format !== FORMAT_NAME || version === undefined) {
    throw new ArchiveError('not_an_archive', `The manifest's format is not ${FORMAT_NAME}`);
  }
  if (version > FORMAT_VERSION) {
    throw new ArchiveError('newer_version', `version ${version} exceeds ${FORMAT_VERSION}`);
  }
  return decodeJson(bytes, manifestSchema);
}

/** Checks the hash of each entry that the manifest lists, with one entry in memory at a time. */
export async function openArchive(file: RandomAccessFile): Promise<Archive> {
  if (!(await hasPrefix(file, ZIP_SIGNATURE))) {
    throw new ArchiveError('not_an_archive', 'The file has no zip signature');
  }
  const entries = await readZipDirectory(file);
  if (![...entries.keys()].some((path) => path.endsWith(MANIFEST_PATH))) {
    throw new ArchiveError('not_an_archive', `${MANIFEST_PATH} is missing`);
  }
  async function readEntry(path: string): Promise<Uint8Array> {
    const entry = entries.get(path);
    if (!entry) throw new ArchiveError('damaged', `${path} is missing or was moved`);
    return readZipEntry(file, entry);
  }

  const { sha256ByPath } = readManifest(await readEntry(MANIFEST_PATH));
  for (const [path, sha256] of Object.entries(sha256ByPath)) {
    if ((await computeSha256(await readEntry(path))) !== sha256) {
      throw new ArchiveError('damaged', `${path} does not match its hash`);
    }
  }
  return { paths: Object.keys(sha256ByPath), readEntry };
}
