import { randomUUID } from 'expo-crypto';
import { Directory, File, FileMode, Paths, UploadType, type FileHandle } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { compressImage } from '../compress-image';
import type { Files } from '../files.types';

const TEMPORARY_DIRECTORY_NAME = 'temporary';
/** Where Expo's modules leave plain-text copies, for example of a picked file that was refused. */
const MODULE_CACHE_DIRECTORY_NAMES = [
  'Camera',
  'DocumentPicker',
  'ImageManipulator',
  'ImagePicker',
  'Print',
  'uploads',
];

function createTemporaryFile(fileName: string): File {
  const file = new File(Paths.cache, TEMPORARY_DIRECTORY_NAME, randomUUID(), fileName);
  file.create({ intermediates: true });
  return file;
}

function writeTemporaryFile(bytes: Uint8Array, fileName: string): File {
  const file = createTemporaryFile(fileName);
  file.write(bytes);
  return file;
}

async function runWithHandle<Result>(
  file: File,
  mode: FileMode,
  task: (handle: FileHandle) => Result | Promise<Result>,
): Promise<Result> {
  const handle = file.open(mode);
  try {
    return await task(handle);
  } finally {
    handle.close();
  }
}

async function runWithTemporaryFile<Result>(
  bytes: Uint8Array,
  task: (file: File) => Promise<Result>,
): Promise<Result> {
  const file = writeTemporaryFile(bytes, 'page');
  try {
    return await task(file);
  } finally {
    file.parentDirectory.delete();
  }
}

export const phoneFiles: Files = {
  async takeFile(uri) {
    const file = new File(uri);
    const bytes = await file.bytes();
    file.delete();
    return bytes;
  },
  async openFile(uri) {
    const file = new File(uri);
    return {
      size: file.size,
      readRange: (offset, length) =>
        runWithHandle(file, FileMode.ReadOnly, (handle) => {
          handle.offset = offset;
          return handle.readBytes(length);
        }),
      delete() {
        if (file.exists) file.delete();
      },
    };
  },
  compressPhoto: ({ bytes }) =>
    runWithTemporaryFile(bytes, async (file) => {
      const { photo, outputUri } = await compressImage(file.uri);
      new File(outputUri).delete();
      return photo;
    }),
  uploadFile: ({ url, headers, fields, file: { bytes, mediaType }, signal, onProgress }) =>
    runWithTemporaryFile(bytes, (file) =>
      file.upload(url, {
        uploadType: UploadType.MULTIPART,
        fieldName: 'file',
        mimeType: mediaType,
        parameters: fields,
        // A background session would wait for a connection instead of failing to the outbox.
        sessionType: 'foreground',
        headers,
        signal,
        onProgress: ({ bytesSent, totalBytes }) => onProgress(bytesSent / totalBytes),
      }),
    ),
  // On Android the receiving app may read the file after `shareAsync` resolves, so the copy stays
  // until `deleteTemporaryFiles` runs at the next start.
  shareFile: ({ bytes, mediaType }, fileName) =>
    shareAsync(writeTemporaryFile(bytes, fileName).uri, { mimeType: mediaType }),
  async writeAndShareFile({ fileName, mediaType }, writeContent) {
    const file = createTemporaryFile(fileName);
    try {
      const result = await runWithHandle(file, FileMode.WriteOnly, (handle) =>
        writeContent(async (bytes) => handle.writeBytes(bytes)),
      );
      await shareAsync(file.uri, { mimeType: mediaType });
      return result;
    } catch (error) {
      file.parentDirectory.delete();
      throw error;
    }
  },
  deleteTemporaryFiles() {
    for (const name of [TEMPORARY_DIRECTORY_NAME, ...MODULE_CACHE_DIRECTORY_NAMES]) {
      const directory = new Directory(Paths.cache, name);
      if (directory.exists) directory.delete();
    }
  },
};
