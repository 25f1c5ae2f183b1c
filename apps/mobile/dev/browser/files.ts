import axios from 'axios';

import type { BinaryFile, Files } from '@/lib/device';
import { compressImage } from '@/lib/device/compress-image';

function createBlob({ bytes, mediaType }: BinaryFile): Blob {
  return new Blob([bytes.slice()], { type: mediaType });
}

function downloadBlob(blob: Blob, fileName: string): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(blob);
  link.download = fileName;
  link.click();
}

export const browserFiles: Files = {
  takeFile: async (uri) => new Uint8Array(await (await fetch(uri)).arrayBuffer()),
  async openFile(uri) {
    const blob = await (await fetch(uri)).blob();
    return {
      size: blob.size,
      readRange: async (offset, length) =>
        new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer()),
      delete: () => URL.revokeObjectURL(uri),
    };
  },
  async compressPhoto(photo) {
    // Chromium cannot decode HEIC; the server can.
    if (photo.mediaType === 'image/heic') return photo;
    return (await compressImage(URL.createObjectURL(createBlob(photo)))).photo;
  },
  async uploadFile({ url, headers, fields, file, signal, onProgress }) {
    const response = await axios.postForm<string>(
      url,
      { ...fields, file: createBlob(file) },
      {
        headers,
        signal,
        responseType: 'text',
        validateStatus: null,
        onUploadProgress: ({ progress }) => onProgress(progress ?? 0),
      },
    );
    return { status: response.status, body: response.data };
  },
  shareFile: async (file, fileName) => downloadBlob(createBlob(file), fileName),
  async writeAndShareFile({ fileName, mediaType }, writeContent) {
    const parts: Blob[] = [];
    const result = await writeContent(async (bytes) => {
      parts.push(createBlob({ bytes, mediaType }));
    });
    downloadBlob(new Blob(parts, { type: mediaType }), fileName);
    return result;
  },
  deleteTemporaryFiles: () => undefined,
};
