import type { SourceLanguage } from '../../languages.js';
import type { MediaType } from '../../pipeline.types.js';
import { decodeImage } from '../files/image-file.js';
import type { GrayImage } from '../image/gray-image.js';
import { createOcrEngine } from '../ocr/ocr-engine.js';
import { recognizePage, type RecognizedPage } from '../ocr/page-recognition.js';
import { createTaskHandler } from './task-handler.js';

export interface PageSource {
  file: Uint8Array;
  mediaType: MediaType;
  pageIndex: number;
  /** The PDF text layer was already read, so only the graphics remain to be recognized. */
  omitsTextLayer: boolean;
}

const engine = createOcrEngine();

async function loadPageImage(source: PageSource): Promise<GrayImage> {
  if (source.mediaType !== 'application/pdf') return decodeImage(source.file, source.mediaType);
  const { renderPdfPage } = await import('../pdf/pdf-file.js');
  return renderPdfPage(source.file, source.pageIndex, source);
}

async function readPage(input: {
  source: PageSource;
  sourceLang: SourceLanguage;
}): Promise<RecognizedPage> {
  return recognizePage(engine, await loadPageImage(input.source), input.sourceLang);
}

const tasks = { readPage };

export type OcrTasks = typeof tasks;
export default createTaskHandler(tasks);
