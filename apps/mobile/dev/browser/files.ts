import axios from 'axios';

import type { BinaryFile, Files } from '@/lib/device';
import { compressImage } from '@/lib/device/compress-image';

function createBlob({ bytes, mediaType }: BinaryFile): Blob {
  return new Blob([bytes.slice()], { type: mediaType });
}

export const browserFiles: Files = {
  takeFile: async (uri) => new Uint8Array(await (await fetch(uri)).arrayBuffer()),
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
  shareFile(file, fileName) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(createBlob(file));
    link.download = fileName;
    link.click();
    return Promise.resolve();
  },
  deleteTemporaryFiles: () => undefined,
};
