import { deriveKey as computeScrypt } from '@stablelib/scrypt';
import {
  aesDecryptAsync,
  aesEncryptAsync,
  AESEncryptionKey,
  AESSealedData,
  getRandomBytes,
} from 'expo-crypto';
import { strToU8 } from 'fflate';

import { ArchiveError } from './archive-error';
import { concatenateChunks, hasPrefix } from './bytes';

// Layout: SIGNATURE, a version byte, the salt, then chunks of nonce, ciphertext and tag.
const SIGNATURE = strToU8('KLARBLATT');
const ENCRYPTION_VERSION = 1;
const SALT_BYTES = 16;
const HEADER_BYTES = SIGNATURE.length + 1 + SALT_BYTES;
const NONCE_AND_TAG_BYTES = 12 + 16;
const KEY_BYTES = 32;
// Hermes interprets scrypt, so this cost already takes seconds on a phone.
const SCRYPT_COST = { N: 2 ** 14, r: 8, p: 1 };

/** The native cipher copies its input, so it gets one chunk at a time. */
export const CHUNK_BYTES = 4 * 1024 ** 2;

async function deriveKey(password: string, salt: Uint8Array): Promise<AESEncryptionKey> {
  // The derivation blocks the thread, so the busy state has to render first.
  await new Promise((resolve) => setTimeout(resolve, 0));
  // Keyboards differ in how they compose accented letters, and some append a space.
  const passwordBytes = strToU8(password.normalize('NFKC').trim());
  const { N, r, p } = SCRYPT_COST;
  return AESEncryptionKey.import(computeScrypt(passwordBytes, salt, N, r, p, KEY_BYTES));
}

/** Authenticating a chunk's position detects reordered and missing chunks. */
function createAdditionalData(chunkIndex: number, chunkCount: number): Uint8Array {
  return strToU8(`${chunkIndex}/${chunkCount}`);
}

export function isEncrypted(bytes: Uint8Array): boolean {
  return hasPrefix(bytes, SIGNATURE);
}

/** Encrypts with AES-256-GCM under a key that scrypt derives from `password`. */
export async function encryptArchive(archive: Uint8Array, password: string): Promise<Uint8Array> {
  const salt = getRandomBytes(SALT_BYTES);
  const key = await deriveKey(password, salt);
  const chunkCount = Math.ceil(archive.length / CHUNK_BYTES);
  const output = new Uint8Array(HEADER_BYTES + archive.length + chunkCount * NONCE_AND_TAG_BYTES);
  output.set([...SIGNATURE, ENCRYPTION_VERSION, ...salt]);
  for (let chunkIndex = 0; chunkIndex < chunkCount; chunkIndex += 1) {
    const offset = chunkIndex * CHUNK_BYTES;
    const sealedData = await aesEncryptAsync(archive.slice(offset, offset + CHUNK_BYTES), key, {
      additionalData: createAdditionalData(chunkIndex, chunkCount),
    });
    output.set(
      await sealedData.combined(),
      HEADER_BYTES + offset + chunkIndex * NONCE_AND_TAG_BYTES,
    );
  }
  return output;
}

export async function decryptArchive(bytes: Uint8Array, password: string): Promise<Uint8Array> {
  const version = bytes[SIGNATURE.length] ?? 0;
  if (version > ENCRYPTION_VERSION) {
    throw new ArchiveError('newer_version', `version ${version} exceeds ${ENCRYPTION_VERSION}`);
  }
  if (bytes.length <= HEADER_BYTES) throw new ArchiveError('damaged', 'The file has no chunk');

  const key = await deriveKey(password, bytes.slice(HEADER_BYTES - SALT_BYTES, HEADER_BYTES));
  const sealedChunkBytes = CHUNK_BYTES + NONCE_AND_TAG_BYTES;
  const chunkCount = Math.ceil((bytes.length - HEADER_BYTES) / sealedChunkBytes);
  const chunks: Uint8Array[] = [];
  for (let chunkIndex = 0; chunkIndex < chunkCount; chunkIndex += 1) {
    const offset = HEADER_BYTES + chunkIndex * sealedChunkBytes;
    try {
      const sealedData = AESSealedData.fromCombined(bytes.slice(offset, offset + sealedChunkBytes));
      const additionalData = createAdditionalData(chunkIndex, chunkCount);
      chunks.push(await aesDecryptAsync(sealedData, key, { additionalData }));
    } catch (cause) {
      const reason = chunkIndex === 0 ? 'wrong_password' : 'damaged';
      throw new ArchiveError(reason, `Chunk ${chunkIndex} failed authentication`, { cause });
    }
  }
  return concatenateChunks(chunks);
}
