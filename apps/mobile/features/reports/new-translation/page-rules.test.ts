import { assertWithinLimits, detectMediaType } from './page-rules';

test.each([
  ['\xff\xd8\xff\xe0', 'image/jpeg'],
  ['\x89PNG\r\n', 'image/png'],
  ['\0\0\0\x18ftypheic', 'image/heic'],
  ['\r\n%PDF-1.7', 'application/pdf'],
  ['PK\x03\x04', null],
  ['', null],
])('detects %j as %s', (header, expectedType) => {
  expect(detectMediaType(Buffer.from(header, 'latin1'))).toBe(expectedType);
});

test('accepts 10 files of 20 MB in total', () => {
  expect(() => assertWithinLimits(10, 20_000_000)).not.toThrow();
});

test.each([
  [11, 1, 'too_many_pages'],
  [1, 20_000_001, 'payload_too_large'],
])('refuses %i files of %i bytes as %s', (fileCount, totalBytes, code) => {
  expect(() => assertWithinLimits(fileCount, totalBytes)).toThrow(
    expect.objectContaining({ code }),
  );
});
