import fc from 'fast-check';
import { strToU8, unzipSync, zipSync } from 'fflate';

import { ArchiveError } from './archive-error';
import { encodeJson } from './json';
import { readAllEntries, writeAllEntries } from './test-files';

jest.mock('expo-crypto', () => require('@/test/crypto').nodeCrypto);

const ENTRIES = new Map([['page.jpg', Uint8Array.of(1, 2, 3)]]);
const createArchive = () => writeAllEntries(ENTRIES);
const zipManifest = (bytes) => zipSync({ 'manifest.json': bytes }, { level: 0 });

test('refuses an archive that is truncated at any length', async () => {
  const archive = await createArchive();

  for (let length = 0; length < archive.length; length += 1) {
    await expect(readAllEntries(archive.slice(0, length))).rejects.toBeInstanceOf(ArchiveError);
  }
});

test('never returns changed contents after a byte is changed', async () => {
  const archive = await createArchive();
  const changes = [fc.nat(archive.length - 1), fc.nat(255)];

  await fc.assert(
    fc.asyncProperty(...changes, async (index, byte) => {
      const result = await readAllEntries(archive.slice().fill(byte, index, index + 1)).catch(
        (error) => error,
      );
      if (!(result instanceof ArchiveError)) expect(result).toEqual(ENTRIES);
    }),
    { numRuns: 500 },
  );
});

test('refuses a compressed entry instead of inflating it', async () => {
  const files = unzipSync(await createArchive());
  const archive = zipSync({
    'manifest.json': [files['manifest.json'], { level: 0 }],
    'page.jpg': [files['page.jpg'], { level: 9 }],
  });

  await expect(readAllEntries(archive)).rejects.toMatchObject({ reason: 'damaged' });
});

test('refuses entries that add up to more than the file', async () => {
  const archive = Buffer.from(await createArchive());
  const firstSizeOffset = archive.indexOf('PK\x01\x02') + 20;
  archive.writeUInt32LE(archive.length - 50, firstSizeOffset);

  await expect(readAllEntries(archive)).rejects.toThrow('The zip lists 2 entries');
});

test.each([
  ['a PDF', strToU8('%PDF-1.7'), 'not_an_archive'],
  ['another zip file', zipSync({ 'letter.txt': strToU8('Text') }), 'not_an_archive'],
  ["another app's manifest", zipManifest(encodeJson({ name: 'Other' })), 'not_an_archive'],
  [
    'a newer format',
    zipManifest(encodeJson({ format: 'klarblatt-export', version: 2 })),
    'newer_version',
  ],
  ['deep nesting', zipManifest(strToU8('['.repeat(1_000_000))), 'damaged'],
])('refuses %s', async (_, bytes, reason) => {
  await expect(readAllEntries(bytes)).rejects.toMatchObject({ reason });
});
