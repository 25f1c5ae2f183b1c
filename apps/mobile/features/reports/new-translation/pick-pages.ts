import { randomUUID } from 'expo-crypto';
import { getDocumentAsync } from 'expo-document-picker';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

import { AppError } from '@/lib/app-error';
import type { BinaryFile, Files } from '@/lib/device';

import { createDataUri } from '../report-file-uri';
import { assertWithinLimits, detectMediaType, PDF_MEDIA_TYPE } from './page-rules';

export type PageSource = 'camera' | 'photos' | 'file';

export interface Page extends BinaryFile {
  id: string;
  /** `null` for a PDF. */
  previewUri: string | null;
}

export interface PickedFile {
  uri: string;
  size?: number;
  mimeType?: string;
}

/** Resolves with no files when the user cancels. */
export async function pickFiles(source: PageSource, selectionLimit: number): Promise<PickedFile[]> {
  if (source === 'file') {
    return (
      (await getDocumentAsync({ type: [PDF_MEDIA_TYPE, 'image/*'], multiple: true })).assets ?? []
    );
  }
  if (source === 'photos') {
    return (
      (
        await launchImageLibraryAsync({
          allowsMultipleSelection: true,
          orderedSelection: true,
          selectionLimit,
        })
      ).assets ?? []
    );
  }
  const permission = await requestCameraPermissionsAsync();
  if (!permission.granted)
    throw new AppError('camera_denied', `Camera permission is ${permission.status}`);
  return (await launchCameraAsync()).assets ?? [];
}

export function createPage(file: BinaryFile): Page {
  const previewUri = file.mediaType === PDF_MEDIA_TYPE ? null : createDataUri(file);
  return { ...file, id: randomUUID(), previewUri };
}

export async function readPage(
  files: Files,
  { uri, size = 0, mimeType }: PickedFile,
): Promise<Page> {
  // A photo shrinks below; any other file is refused before it is read into memory.
  if (!mimeType?.startsWith('image/')) assertWithinLimits(1, size);

  const bytes = await files.takeFile(uri);
  const mediaType = detectMediaType(bytes);
  if (!mediaType)
    throw new AppError('unsupported_file_type', 'The file is not a JPEG, PNG, HEIC or PDF');
  if (mediaType === PDF_MEDIA_TYPE) return createPage({ mediaType, bytes });

  const photo = await files.compressPhoto({ mediaType, bytes }).catch((error: unknown) => {
    throw new AppError('damaged_file', `The ${mediaType} file cannot be decoded`, { cause: error });
  });
  return createPage(photo);
}
