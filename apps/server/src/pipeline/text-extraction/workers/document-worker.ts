import type { InspectedFile, MediaType } from '../../pipeline.types.js';
import { detectLanguage } from '../language-detection.js';
import { readPdfPages, validatePdf } from '../pdf/pdf-file.js';
import { createTaskHandler } from './task-handler.js';

async function validateFile(input: {
  file: Uint8Array;
  mediaType: MediaType;
}): Promise<InspectedFile> {
  const { file, mediaType } = input;
  if (mediaType === 'application/pdf') return { mediaType, pageCount: validatePdf(file) };
  // Loaded on demand, which shortens the start of a thread that only reads PDFs.
  const { validateImage } = await import('../files/image-file.js');
  await validateImage(file, mediaType);
  return { mediaType, pageCount: 1 };
}

const tasks = { validateFile, readPdfPages, detectLanguage };

export type DocumentTasks = typeof tasks;
export default createTaskHandler(tasks);
