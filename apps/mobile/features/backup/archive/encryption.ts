import { deriveKey as computeScrypt } from '@stablelib/scrypt';
import {
  aesDecryptAsync,
  aesEncryptAsync,
  AESEncryptionKey,
  AESSealedData,
  getRandomBytes,
} from 'expo-crypto';
import { strToU8 } from 'fflate';

import type { AppendBytes, RandomAccessFile } from '@/lib/device';

import { ArchiveError } from './archive-error';
import { hasPrefix } from './bytes';

// Layout: SIGNATURE, a version byte, the salt, then chunks of nonce, ciphertext and tag.
const SIGNATURE = strToU8('KLARBLATT');
const ENCRYPTION_VERSION = 1;
const SALT_BYTES = 16;
const HEADER_BYTES = SIGNATURE.length + 1 + SALT_BYTES;
const NONCE_AND_TAG_BYTES = 12 + 16;
const KEY_BYTES = 32;
// Hermes interprets scrypt, so this cost already takes seconds on a phone.
const SCRYPT_COST = { N: 2 ** 14, r: 8, p: 1 };

export const CHUNK_BYTES = 1024 ** 2;
const SEALED_CHUNK_BYTES = CHUNK_BYTES + NONCE_AND_TAG_BYTES;

async function deriveKey(password: string, salt: Uint8Array): Promise<AESEncryptionKey> {
  // The derivation blocks the thread, so the busy state has to render first.
  await new Promise((resolve) => setTimeout(resolve, 0));
  // Keyboards differ in how they compose accented letters, and some append a space.
  const passwordBytes = strToU8(password.normalize('NFKC').trim());
  const { N, r, p } = SCRYPT_COST;
  return AESEncryptionKey.import(computeScrypt(passwordBytes, salt, N, r, p, KEY_BYTES));
}

/** Authenticating a chunk's position detects reordered and missing chunks. */
function createAdditionalData(chunkIndex: number, isLast: boolean): Uint8Array {
  return strToU8(`${chunkIndex}/${isLast ? 'last' : 'more'}`);
}

export function isEncrypted(file: RandomAccessFile): Promise<boolean> {
  return hasPrefix(file, SIGNATURE);
}

/** Encrypts the output of `writePlaintext` with AES-256-GCM, under a key derived from `password`. */
export async function writeEncrypted<Result>(
  appendBytes: AppendBytes,
  password: string,
  writePlaintext: (appendPlaintext: AppendBytes) => Promise<Result>,
): Promise<Result> {
  const salt = getRandomBytes(SALT_BYTES);
  const key = await deriveKey(password, salt);
  await appendBytes(Uint8Array.of(...SIGNATURE, ENCRYPTION_VERSION, ...salt));

  const chunk = new Uint8Array(CHUNK_BYTES);
  let chunkLength = 0;
  let chunkIndex = 0;
  async function flushChunk({ isLast }: { isLast: boolean }): Promise<void> {
    const additionalData = createAdditionalData(chunkIndex, isLast);
    const sealedData = await aesEncryptAsync(chunk.slice(0, chunkLength), key, { additionalData });
    await appendBytes(await sealedData.combined());
    chunkLength = 0;
    chunkIndex += 1;
  }

  const result = await writePlaintext(async (bytes) => {
    let offset = 0;
    while (offset < bytes.length) {
      if (chunkLength === CHUNK_BYTES) await flushChunk({ isLast: false });
      const part = bytes.subarray(offset, offset + CHUNK_BYTES - chunkLength);
      chunk.set(part, chunkLength);
      chunkLength += part.length;
      offset += part.length;
    }
  });
  await flushChunk({ isLast: true });
  return result;
}

async function readSalt(file: RandomAccessFile): Promise<Uint8Array> {
  const header = await file.readRange(0, HEADER_BYTES);
  const version = header[SIGNATURE.length] ?? 0;
  if (version > ENCRYPTION_VERSION) {
    throw new ArchiveError('newer_version', `version ${version} exceeds ${ENCRYPTION_VERSION}`);
  }
  if (file.size <= HEADER_BYTES) throw new ArchiveError('damaged', 'The file has no chunk');
  return header.slice(-SALT_BYTES);
}

/** Returns a view of the plaintext that decrypts on demand and caches one chunk. */
export async function openEncrypted(
  file: RandomAccessFile,
  password: string,
): Promise<RandomAccessFile> {
  const key = await deriveKey(password, await readSalt(file));
  const chunkCount = Math.ceil((file.size - HEADER_BYTES) / SEALED_CHUNK_BYTES);
  const size = file.size - HEADER_BYTES - chunkCount * NONCE_AND_TAG_BYTES;

  async function decryptChunk(index: number): Promise<{ index: number; bytes: Uint8Array }> {
    const sealedBytes = await file.readRange(
      HEADER_BYTES + index * SEALED_CHUNK_BYTES,
      SEALED_CHUNK_BYTES,
    );
    try {
      const sealedData = AESSealedData.fromCombined(sealedBytes);
      const additionalData = createAdditionalData(index, index === chunkCount - 1);
      return { index, bytes: await aesDecryptAsync(sealedData, key, { additionalData }) };
    } catch (cause) {
      const reason = index === 0 ? 'wrong_password' : 'damaged';
      throw new ArchiveError(reason, `Chunk ${index} failed authentication`, { cause });
    }
  }

  // The first chunk authenticates the password, and the last one `size`.
  await decryptChunk(0);
  let cachedChunk = await decryptChunk(chunkCount - 1);

  async function readRange(offset: number, length: number): Promise<Uint8Array> {
    const end = Math.min(offset + length, size);
    const output = new Uint8Array(Math.max(end - offset, 0));
    let position = offset;
    while (position < end) {
      const index = Math.floor(position / CHUNK_BYTES);
      if (cachedChunk.index !== index) cachedChunk = await decryptChunk(index);
      const chunkOffset = index * CHUNK_BYTES;
      const part = cachedChunk.bytes.subarray(position - chunkOffset, end - chunkOffset);
      output.set(part, position - offset);
      position += part.length;
    }
    return output;
  }
  return { size, readRange };
}
