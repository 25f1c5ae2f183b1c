import { shareAsync } from 'expo-sharing';

import { phoneFiles } from './files';

const mockBytesByUri = new Map();
const mockUpload = jest.fn();
const mockCloseHandle = jest.fn();

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('../compress-image', () => ({}));
jest.mock('expo-file-system', () => {
  class Directory {
    exists = true;
    constructor(...segments) {
      this.uri = segments.join('/');
    }
    delete() {
      for (const uri of mockBytesByUri.keys())
        if (uri.startsWith(this.uri)) mockBytesByUri.delete(uri);
    }
  }
  class File extends Directory {
    get parentDirectory() {
      return new Directory(this.uri.replace(/[^/]+$/, ''));
    }
    create = jest.fn();
    write = (bytes) => mockBytesByUri.set(this.uri, bytes);
    bytes = async () => mockBytesByUri.get(this.uri);
    get size() {
      return mockBytesByUri.get(this.uri).length;
    }
    open = (mode) => {
      const getBytes = () => mockBytesByUri.get(this.uri) ?? [];
      const handle = { offset: 0, close: mockCloseHandle };
      if (mode === 'r') {
        handle.readBytes = (length) => getBytes().slice(handle.offset, handle.offset + length);
      } else {
        handle.writeBytes = (bytes) => this.write(Uint8Array.of(...getBytes(), ...bytes));
      }
      return handle;
    };
    upload = (url, options) => mockUpload(url, options, mockBytesByUri.get(this.uri));
  }
  return {
    Directory,
    File,
    FileMode: { ReadOnly: 'r', WriteOnly: 'w' },
    Paths: { cache: 'file:///cache' },
    UploadType: { MULTIPART: 1 },
  };
});

const PDF = { mediaType: 'application/pdf', bytes: new Uint8Array([1, 2]) };
const ZIP = { fileName: 'Export.zip', mediaType: 'application/zip' };

function uploadPdf(onProgress = jest.fn()) {
  return phoneFiles.uploadFile({
    url: 'https://api.test/files',
    headers: { Authorization: 'Bearer token' },
    fields: { fileIndex: '1' },
    file: PDF,
    signal: new AbortController().signal,
    onProgress,
  });
}

beforeEach(() => {
  mockBytesByUri.clear();
  mockUpload.mockReset();
  mockCloseHandle.mockClear();
  shareAsync.mockClear();
});

test("deletes the picker's copy after reading it", async () => {
  mockBytesByUri.set('file:///picked.pdf', PDF.bytes);

  expect(await phoneFiles.takeFile('file:///picked.pdf')).toBe(PDF.bytes);
  expect(mockBytesByUri.size).toBe(0);
});

test('reads a range of an opened file and closes the handle', async () => {
  mockBytesByUri.set('file:///picked.zip', Uint8Array.of(1, 2, 3, 4));

  const file = await phoneFiles.openFile('file:///picked.zip');

  expect(file.size).toBe(4);
  expect(await file.readRange(1, 2)).toEqual(Uint8Array.of(2, 3));
  expect(mockCloseHandle).toHaveBeenCalledTimes(1);
});

test("deletes the picker's copy of an opened file", async () => {
  mockBytesByUri.set('file:///picked.zip', PDF.bytes);

  (await phoneFiles.openFile('file:///picked.zip')).delete();

  expect(mockBytesByUri.size).toBe(0);
});

test('shares the appended bytes after closing the handle', async () => {
  await phoneFiles.writeAndShareFile(ZIP, async (appendBytes) => {
    await appendBytes(Uint8Array.of(1));
    await appendBytes(Uint8Array.of(2, 3));
  });

  expect(mockBytesByUri.get(shareAsync.mock.calls[0][0])).toEqual(Uint8Array.of(1, 2, 3));
  expect(mockCloseHandle.mock.invocationCallOrder[0]).toBeLessThan(
    shareAsync.mock.invocationCallOrder[0],
  );
});

test('deletes a partly written file', async () => {
  const sharing = phoneFiles.writeAndShareFile(ZIP, async (appendBytes) => {
    await appendBytes(Uint8Array.of(1));
    throw new Error('Disk is full');
  });

  await expect(sharing).rejects.toThrow('Disk is full');
  expect(mockBytesByUri.size).toBe(0);
});

test('uploads the bytes as the multipart field file', async () => {
  await uploadPdf();

  expect(mockUpload).toHaveBeenCalledWith(
    'https://api.test/files',
    expect.objectContaining({
      uploadType: 1,
      fieldName: 'file',
      parameters: { fileIndex: '1' },
      headers: { Authorization: 'Bearer token' },
    }),
    PDF.bytes,
  );
});

test('reports upload progress as a fraction', async () => {
  const onProgress = jest.fn();
  mockUpload.mockImplementation((_, options) =>
    options.onProgress({ bytesSent: 1, totalBytes: 4 }),
  );

  await uploadPdf(onProgress);

  expect(onProgress).toHaveBeenCalledWith(0.25);
});

test('deletes the unencrypted copy after a failed upload', async () => {
  mockUpload.mockRejectedValue(new Error('Connection lost'));

  await expect(uploadPdf()).rejects.toThrow('Connection lost');

  expect(mockBytesByUri.size).toBe(0);
});

test('keeps a shared file readable under its name', async () => {
  await phoneFiles.shareFile(PDF, 'Letter.pdf');

  const [uri, options] = shareAsync.mock.calls[0];
  expect(uri).toMatch(/\/Letter\.pdf$/);
  expect(options).toEqual({ mimeType: 'application/pdf' });
  expect(mockBytesByUri.get(uri)).toBe(PDF.bytes);
});

test('deletes a shared file with the temporary files', async () => {
  await phoneFiles.shareFile(PDF, 'Letter.pdf');

  phoneFiles.deleteTemporaryFiles();

  expect(mockBytesByUri.size).toBe(0);
});

test('deletes a picked file that was never read with the temporary files', () => {
  mockBytesByUri.set('file:///cache/DocumentPicker/refused.pdf', PDF.bytes);

  phoneFiles.deleteTemporaryFiles();

  expect(mockBytesByUri.size).toBe(0);
});
