import { createCipheriv, createDecipheriv, createHmac, hkdfSync, randomBytes } from 'node:crypto';

/**
 * AES-256-GCM. A ciphertext is `key id | IV | tag | data`. `recordId` is authenticated, so a
 * ciphertext that is copied to another record does not decrypt.
 */
export interface Encryption {
  encrypt(plaintext: Buffer, recordId: string): Buffer;
  decrypt(ciphertext: Buffer, recordId: string): Buffer;
  encryptJson(value: unknown, recordId: string): Buffer;
  decryptJson<TValue>(ciphertext: Buffer, recordId: string): TValue;
  usesFirstKey(ciphertext: Buffer): boolean;
  /** HMAC under the first key, for values that are too short for an unkeyed hash. */
  computeHmac(text: string): Buffer;
}

export const KEY_LENGTH = 32;

const ALGORITHM = 'aes-256-gcm';
const KEY_ID_LENGTH = 4;
const IV_LENGTH = 12;
const TAG_LENGTH = 16;
const TAG_OFFSET = KEY_ID_LENGTH + IV_LENGTH;
const DATA_OFFSET = TAG_OFFSET + TAG_LENGTH;

/** The first of `masterKeys` encrypts; all of them decrypt. */
export function createEncryption(masterKeys: Buffer[]): Encryption {
  const keys = masterKeys.map((masterKey) => ({
    id: deriveKey(masterKey, 'id', KEY_ID_LENGTH),
    cipherKey: deriveKey(masterKey, 'cipher', KEY_LENGTH),
    hmacKey: deriveKey(masterKey, 'hmac', KEY_LENGTH),
  }));
  if (keys[0] === undefined) throw new Error('masterKeys must hold at least one key');
  const activeKey = keys[0];

  function encrypt(plaintext: Buffer, recordId: string): Buffer {
    const iv = randomBytes(IV_LENGTH);
    const cipher = createCipheriv(ALGORITHM, activeKey.cipherKey, iv).setAAD(Buffer.from(recordId));
    const chunks = [cipher.update(plaintext), cipher.final()];
    return Buffer.concat([activeKey.id, iv, cipher.getAuthTag(), ...chunks]);
  }

  function decrypt(ciphertext: Buffer, recordId: string): Buffer {
    const keyId = ciphertext.subarray(0, KEY_ID_LENGTH);
    const key = keys.find(({ id }) => id.equals(keyId));
    if (!key) throw new Error(`ENCRYPTION_KEYS has no key with id ${keyId.toString('hex')}`);
    const iv = ciphertext.subarray(KEY_ID_LENGTH, TAG_OFFSET);
    const decipher = createDecipheriv(ALGORITHM, key.cipherKey, iv, { authTagLength: TAG_LENGTH })
      .setAAD(Buffer.from(recordId))
      .setAuthTag(ciphertext.subarray(TAG_OFFSET, DATA_OFFSET));
    return Buffer.concat([decipher.update(ciphertext.subarray(DATA_OFFSET)), decipher.final()]);
  }

  return {
    encrypt,
    decrypt,
    encryptJson: (value, recordId) => encrypt(Buffer.from(JSON.stringify(value)), recordId),
    decryptJson: (ciphertext, recordId) => JSON.parse(decrypt(ciphertext, recordId).toString()),
    usesFirstKey: (ciphertext) => activeKey.id.equals(ciphertext.subarray(0, KEY_ID_LENGTH)),
    computeHmac: (text) => createHmac('sha256', activeKey.hmacKey).update(text).digest(),
  };
}

function deriveKey(masterKey: Buffer, purpose: string, length: number): Buffer {
  return Buffer.from(hkdfSync('sha256', masterKey, '', purpose, length));
}
