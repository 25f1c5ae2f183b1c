import fc from 'fast-check';

import { CHUNK_BYTES, openEncrypted, writeEncrypted } from './encryption';
import { collectBytes, createMemoryFile } from './test-files';

jest.mock('expo-crypto', () => require('@/test/crypto').nodeCrypto);

const PLAINTEXT = Uint8Array.of(1, 2, 3);
const ONE_BYTE_CHUNK_BYTES = 12 + 1 + 16;
const createTwoChunks = () => new Uint8Array(CHUNK_BYTES + 1).fill(7, CHUNK_BYTES - 1);

const encryptArchive = (bytes, password) =>
  collectBytes((appendBytes) =>
    writeEncrypted(appendBytes, password, (appendPlaintext) => appendPlaintext(bytes)),
  );

async function decryptArchive(bytes, password) {
  const file = await openEncrypted(createMemoryFile(bytes), password);
  return file.readRange(0, file.size);
}

test('decrypts any range of a plaintext that was appended in parts', async () => {
  const plaintext = new Uint8Array(3 * CHUNK_BYTES).map((_, index) => index % 251);
  const bytes = await collectBytes((appendBytes) =>
    writeEncrypted(appendBytes, 'password', async (appendPlaintext) => {
      await appendPlaintext(plaintext.subarray(0, 100));
      await appendPlaintext(plaintext.subarray(100));
    }),
  );
  const file = await openEncrypted(createMemoryFile(bytes), 'password');

  await fc.assert(
    fc.asyncProperty(fc.nat(plaintext.length), fc.nat(plaintext.length), async (offset, length) => {
      const expected = plaintext.subarray(offset, offset + length);
      expect(Buffer.compare(await file.readRange(offset, length), expected)).toBe(0);
    }),
    { numRuns: 30 },
  );
});

test('refuses a truncated later chunk as damaged', async () => {
  const bytes = await encryptArchive(createTwoChunks(), 'password');

  await expect(decryptArchive(bytes.slice(0, -1), 'password')).rejects.toMatchObject({
    reason: 'damaged',
  });
});

test('decrypts an archive of several chunks', async () => {
  const archive = createTwoChunks();

  const result = await decryptArchive(await encryptArchive(archive, 'password'), 'password');

  expect(Buffer.compare(result, archive)).toBe(0);
});

test('accepts the password with decomposed accents and a trailing space', async () => {
  const bytes = await encryptArchive(PLAINTEXT, 'Gr\u00fcnkohl');

  expect(await decryptArchive(bytes, 'Gru\u0308nkohl ')).toEqual(PLAINTEXT);
});

test('refuses another password', async () => {
  const bytes = await encryptArchive(PLAINTEXT, 'password');

  await expect(decryptArchive(bytes, 'Password')).rejects.toMatchObject({
    reason: 'wrong_password',
  });
});

test('refuses a file that lacks its last chunk', async () => {
  const bytes = await encryptArchive(createTwoChunks(), 'password');

  await expect(decryptArchive(bytes.slice(0, -ONE_BYTE_CHUNK_BYTES), 'password')).rejects.toThrow(
    'failed authentication',
  );
});
