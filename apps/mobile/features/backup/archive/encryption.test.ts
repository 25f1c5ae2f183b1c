import { CHUNK_BYTES, decryptArchive, encryptArchive } from './encryption';

jest.mock('expo-crypto', () => require('@/test/crypto').nodeCrypto);

const PLAINTEXT = Uint8Array.of(1, 2, 3);
const ONE_BYTE_CHUNK_BYTES = 12 + 1 + 16;
const createTwoChunks = () => new Uint8Array(CHUNK_BYTES + 1).fill(7, CHUNK_BYTES - 1);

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
