import { randomBytes } from 'node:crypto';

import { expect, test } from 'vitest';

import { createEncryption } from './encryption.js';

const OLD_KEY = randomBytes(32);
const NEW_KEY = randomBytes(32);
const PLAINTEXT = Buffer.from('Hypertonie');

const encryption = createEncryption([OLD_KEY]);
const rotatedEncryption = createEncryption([NEW_KEY, OLD_KEY]);

test('decrypts with a key that is no longer the first', () => {
  const ciphertext = encryption.encrypt(PLAINTEXT, 'record');

  expect(rotatedEncryption.decrypt(ciphertext, 'record')).toEqual(PLAINTEXT);
});

test('encrypts with the first key', () => {
  const ciphertext = rotatedEncryption.encrypt(PLAINTEXT, 'record');

  expect(() => encryption.decrypt(ciphertext, 'record')).toThrow('no key with id');
});

test('produces a different ciphertext each time', () => {
  expect(encryption.encrypt(PLAINTEXT, 'record')).not.toEqual(
    encryption.encrypt(PLAINTEXT, 'record'),
  );
});

test('rejects the ciphertext of another record', () => {
  expect(() => encryption.decrypt(encryption.encrypt(PLAINTEXT, 'record'), 'other')).toThrow();
});

test('rejects a change to any byte', () => {
  const ciphertext = encryption.encrypt(PLAINTEXT, 'record');

  for (const [offset, byte] of ciphertext.entries()) {
    const changed = Buffer.from(ciphertext).fill(byte ^ 1, offset, offset + 1);
    expect(() => encryption.decrypt(changed, 'record')).toThrow();
  }
});
