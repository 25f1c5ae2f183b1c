import { CryptoDigestAlgorithm, digest } from 'expo-crypto';
import { strToU8, unzipSync, Zip, ZipPassThrough } from 'fflate';
import { z } from 'zod';

import { ArchiveError } from './archive-error';
import { concatenateChunks, hasPrefix } from './bytes';
import { decodeJson, encodeJson } from './json';

const FORMAT_NAME = 'klarblatt-export';
const FORMAT_VERSION = 1;
const MANIFEST_PATH = 'manifest.json';
const ZIP_SIGNATURE = strToU8('PK\x03\x04');
const COMPRESSION_METHOD_STORED = 0;
const MAX_ENTRY_COUNT = 50_000;

export const MAX_ARCHIVE_BYTES = 1024 ** 3;

const manifestHeaderSchema = z.object({ format: z.string(), version: z.int() }).partial();
const manifestSchema = z.object({ sha256ByPath: z.record(z.string(), z.string()) });

/** The contents of an archive's files by path, without the manifest. */
export type ArchiveEntries = Map<string, Uint8Array>;

async function computeSha256(bytes: Uint8Array): Promise<string> {
  const hash = await digest(CryptoDigestAlgorithm.SHA256, bytes as Uint8Array<ArrayBuffer>);
  return Array.from(new Uint8Array(hash), (byte) => byte.toString(16).padStart(2, '0')).join('');
}

/** Stores `entries` uncompressed: pages, which make up most bytes, are compressed already. */
export async function writeArchive(entries: ArchiveEntries, createdAt: Date): Promise<Uint8Array> {
  if (entries.size >= MAX_ENTRY_COUNT) {
    throw new ArchiveError('too_large', `${entries.size} entries exceed ${MAX_ENTRY_COUNT}`);
  }
  const chunks: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    chunks.push(chunk);
  });
  function addEntry(path: string, bytes: Uint8Array): void {
    const entry = new ZipPassThrough(path);
    zip.add(entry);
    entry.push(bytes, true);
  }

  const sha256ByPath: Record<string, string> = {};
  for (const [path, bytes] of entries) {
    sha256ByPath[path] = await computeSha256(bytes);
    addEntry(path, bytes);
  }
  addEntry(
    MANIFEST_PATH,
    encodeJson({ format: FORMAT_NAME, version: FORMAT_VERSION, createdAt, sha256ByPath }),
  );
  zip.end();
  return concatenateChunks(chunks);
}

/** Inflates nothing and refuses overlapping entries, so the output is smaller than `archive`. */
function extractStoredEntries(archive: Uint8Array): Record<string, Uint8Array> {
  let entryCount = 0;
  let byteCount = 0;
  let hasManifest = false;
  let files: Record<string, Uint8Array>;
  try {
    files = unzipSync(archive, {
      filter: ({ name, size, compression }) => {
        entryCount += 1;
        byteCount += size;
        if (entryCount > MAX_ENTRY_COUNT || byteCount > archive.length) {
          throw new RangeError(`The directory lists ${entryCount} entries of ${byteCount} bytes`);
        }
        hasManifest ||= name.endsWith(MANIFEST_PATH);
        return compression === COMPRESSION_METHOD_STORED;
      },
    });
  } catch (cause) {
    throw new ArchiveError('damaged', 'The zip directory is invalid', { cause });
  }
  if (!hasManifest) throw new ArchiveError('not_an_archive', `${MANIFEST_PATH} is missing`);
  return files;
}

function readManifest(bytes: Uint8Array | undefined): z.infer<typeof manifestSchema> {
  if (!bytes) throw new ArchiveError('damaged', `${MANIFEST_PATH} was compressed or moved`);
  const { format, version } = decodeJson(bytes, manifestHeaderSchema);
  if (format !== FORMAT_NAME || version === undefined) {
    throw new ArchiveError('not_an_archive', `The manifest's format is not ${FORMAT_NAME}`);
  }
  if (version > FORMAT_VERSION) {
    throw new ArchiveError('newer_version', `version ${version} exceeds ${FORMAT_VERSION}`);
  }
  return decodeJson(bytes, manifestSchema);
}

/** Returns the entries that the manifest lists, after checking each one's hash. */
export async function readArchive(archive: Uint8Array): Promise<ArchiveEntries> {
  if (!hasPrefix(archive, ZIP_SIGNATURE)) {
    throw new ArchiveError('not_an_archive', 'The file has no zip signature');
  }
  const files = extractStoredEntries(archive);
  const entries: ArchiveEntries = new Map();
  for (const [path, sha256] of Object.entries(readManifest(files[MANIFEST_PATH]).sha256ByPath)) {
    const bytes = files[path];
    if (!bytes || (await computeSha256(bytes)) !== sha256) {
      throw new ArchiveError('damaged', `${path} is missing or does not match its hash`);
    }
    entries.set(path, bytes);
  }
  return entries;
}
