import { createCipheriv, createDecipheriv, createHash, randomBytes, randomUUID } from 'node:crypto';

const NONCE_BYTES = 12;
const TAG_BYTES = 16;

/** The native functions of expo-crypto, on Node's implementation of the same algorithms. */
export const nodeCrypto = {
  CryptoDigestAlgorithm: { SHA256: 'sha256' },
  randomUUID,
  getRandomBytes: (byteCount) => new Uint8Array(randomBytes(byteCount)),
  digest: async (algorithm, bytes) => createHash(algorithm).update(bytes).digest(),
  AESEncryptionKey: { import: async (bytes) => bytes },
  AESSealedData: { fromCombined: (bytes) => bytes },
  async aesEncryptAsync(plaintext, key, { additionalData }) {
    const nonce = randomBytes(NONCE_BYTES);
    const cipher = createCipheriv('aes-256-gcm', key, nonce).setAAD(additionalData);
    const parts = [nonce, cipher.update(plaintext), cipher.final(), cipher.getAuthTag()];
    return { combined: async () => Buffer.concat(parts) };
  },
  async aesDecryptAsync(bytes, key, { additionalData }) {
    const decipher = createDecipheriv('aes-256-gcm', key, bytes.subarray(0, NONCE_BYTES));
    decipher.setAAD(additionalData).setAuthTag(bytes.subarray(-TAG_BYTES));
    return Buffer.concat([
      decipher.update(bytes.subarray(NONCE_BYTES, -TAG_BYTES)),
      decipher.final(),
    ]);
  },
};
