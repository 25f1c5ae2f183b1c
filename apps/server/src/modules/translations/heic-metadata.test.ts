import fc from 'fast-check';
import sharp from 'sharp';
import { expect, test } from 'vitest';

import { eraseHeicMetadata } from './heic-metadata.js';

const MARKER = 'Hauptstrasse';

// AVIF has the container of HEIC, and sharp can write it.
const photo = await sharp({ create: { width: 60, height: 40, channels: 3, background: 'teal' } })
  .withExif({ IFD3: { GPSMapDatum: `${MARKER} in EXIF` } })
  .withXmp(`<x:xmpmeta xmlns:x="adobe:ns:meta/">${MARKER} in XMP</x:xmpmeta>`)
  .avif()
  .toBuffer();

test.each(['EXIF', 'XMP'])('erases the %s item', (itemName) => {
  expect(photo.includes(`${MARKER} in ${itemName}`)).toBe(true);

  expect(eraseHeicMetadata(photo).includes(`${MARKER} in ${itemName}`)).toBe(false);
});

test('keeps the pixels', async () => {
  const expectedPixels = await sharp(photo).raw().toBuffer();

  expect(await sharp(eraseHeicMetadata(photo)).raw().toBuffer()).toEqual(expectedPixels);
});

test('returns a file of the same length or throws a RangeError for any corruption', () => {
  const byteChanges = fc.array(fc.tuple(fc.nat(photo.length - 1), fc.nat(255)), { maxLength: 20 });
  fc.assert(
    fc.property(byteChanges, (changes) => {
      const corrupted = Buffer.from(photo);
      for (const [offset, byte] of changes) corrupted[offset] = byte;
      try {
        return eraseHeicMetadata(corrupted).length === photo.length;
      } catch (error) {
        return error instanceof RangeError;
      }
    }),
    { seed: 1, numRuns: 1000 },
  );
});
