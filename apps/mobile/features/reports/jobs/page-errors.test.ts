import { findFailedFileIndex } from './page-errors';

const PHOTO = { mediaType: 'image/jpeg' };
const PDF = { mediaType: 'application/pdf' };

test('identifies the file whose upload was refused', () => {
  const report = { errorCode: 'password_protected_file', errorPage: null, uploadedFileCount: 1 };

  expect(findFailedFileIndex(report, [PHOTO, PDF, PHOTO])).toBe(1);
});

test('identifies the photo of an unreadable page', () => {
  const report = { errorCode: 'unreadable_page', errorPage: 2, uploadedFileCount: 3 };

  expect(findFailedFileIndex(report, [PHOTO, PHOTO, PDF])).toBe(1);
});

test('identifies no file for an unreadable page in or after a PDF', () => {
  const report = { errorCode: 'unreadable_page', errorPage: 2, uploadedFileCount: 2 };

  expect(findFailedFileIndex(report, [PDF, PHOTO])).toBeNull();
});

test('identifies no file when there are too many pages', () => {
  const report = { errorCode: 'too_many_pages', errorPage: null, uploadedFileCount: 1 };

  expect(findFailedFileIndex(report, [PDF, PDF])).toBeNull();
});
