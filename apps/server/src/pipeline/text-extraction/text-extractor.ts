// sharp requires the main thread to load it before any worker thread does.
import 'sharp';

import type { SourceLanguage } from '../languages.js';
import { PipelineError } from '../pipeline-error.js';
import type {
  ExtractedText,
  InspectedFile,
  TextExtractionRequest,
  TextExtractor,
} from '../pipeline.types.js';
import { assertPageCount } from './files/file-limits.js';
import { detectMediaType } from './files/media-type.js';
import type { PageLine } from './layout/reading-order.js';
import { getSum } from './statistics.js';
import type { DocumentTasks } from './workers/document-worker.js';
import type { OcrTasks, PageSource } from './workers/ocr-worker.js';
import { createWorkerPool } from './workers/worker-pool.js';

/** Two, so that one slow file does not hold up every upload. */
const DOCUMENT_THREAD_COUNT = 2;
const DOCUMENT_TIMEOUT_MS = 30_000;
const OCR_TIMEOUT_MS = 180_000;
/** A text layer of this length is the page's content, and an unreadable image is an illustration. */
const MIN_BODY_TEXT_LENGTH = 200;

export interface TextExtractorOptions {
  /** The number of pages that are recognized at once, each on one core. */
  threadCount: number;
}

interface Page {
  textLayerLines: PageLine[];
  ocrSource: PageSource | null;
}

export function createTextExtractor({ threadCount }: TextExtractorOptions): TextExtractor {
  // Separate pools keep uploads and text PDFs from waiting behind OCR.
  const documentPool = createWorkerPool<DocumentTasks>({
    moduleName: 'document-worker',
    threadCount: DOCUMENT_THREAD_COUNT,
    residentThreadCount: 1,
    taskTimeoutMs: DOCUMENT_TIMEOUT_MS,
    createTimeoutError: () =>
      new PipelineError('damaged_file', `Parsing exceeded ${DOCUMENT_TIMEOUT_MS} ms`),
  });
  const ocrPool = createWorkerPool<OcrTasks>({
    moduleName: 'ocr-worker',
    threadCount,
    residentThreadCount: 0,
    taskTimeoutMs: OCR_TIMEOUT_MS,
    createTimeoutError: () =>
      new PipelineError('unreadable_page', `OCR exceeded ${OCR_TIMEOUT_MS} ms`),
  });

  async function inspectFile(file: Buffer, signal?: AbortSignal): Promise<InspectedFile> {
    return documentPool.run('validateFile', { file, mediaType: detectMediaType(file) }, signal);
  }

  async function listPages(file: Buffer, signal: AbortSignal): Promise<Page[]> {
    const { mediaType } = await inspectFile(file, signal);
    const contents =
      mediaType === 'application/pdf'
        ? await documentPool.run('readPdfPages', file, signal)
        : [{ lines: [], needsOcr: true }];
    return contents.map(({ lines, needsOcr }, pageIndex) => ({
      textLayerLines: lines,
      ocrSource: needsOcr ? { file, mediaType, pageIndex, omitsTextLayer: lines.length > 0 } : null,
    }));
  }

  async function readPage(
    { textLayerLines, ocrSource }: Page,
    sourceLang: SourceLanguage,
    signal: AbortSignal,
  ): Promise<PageLine[]> {
    if (!ocrSource) return textLayerLines;
    const recognized = await ocrPool.run('readPage', { source: ocrSource, sourceLang }, signal);
    if (!recognized.isUnreadable) return [...textLayerLines, ...recognized.lines];
    if (getSum(textLayerLines.map(({ text }) => text.length)) >= MIN_BODY_TEXT_LENGTH) {
      return textLayerLines;
    }
    throw new PipelineError('unreadable_page', 'OCR confidence is below the limit');
  }

  async function readDocument(request: TextExtractionRequest): Promise<ExtractedText> {
    const { files, sourceLang, signal, onPageExtracted } = request;
    const pages: Page[] = [];
    for (const file of files) {
      pages.push(...(await listPages(file, signal)));
      assertPageCount(pages.length);
    }

    let extractedPageCount = 0;
    const linesByPage = await Promise.all(
      pages.map(async (page, pageIndex) => {
        const pageNumber = pageIndex + 1;
        const pageLines = await readPage(page, sourceLang, signal).catch((error: unknown) => {
          if (!(error instanceof PipelineError)) throw error;
          throw new PipelineError(error.code, error.message, { page: pageNumber });
        });
        extractedPageCount += 1;
        onPageExtracted(extractedPageCount, pages.length);
        return pageLines.map((line) => ({ ...line, page: pageNumber }));
      }),
    );

    const lines = linesByPage.flat().map((line, id) => ({ id, ...line }));
    if (sourceLang !== 'auto') return { language: sourceLang, lines };
    const text = lines.map((line) => line.text).join('\n');
    return { language: await documentPool.run('detectLanguage', text, signal), lines };
  }

  return {
    inspectFile: (file) => inspectFile(file),
    async extractText(request): Promise<ExtractedText> {
      const failure = new AbortController();
      const signal = AbortSignal.any([request.signal, failure.signal]);
      try {
        return await readDocument({ ...request, signal });
      } catch (error) {
        // Frees the workers that are busy with the other pages.
        failure.abort();
        throw error;
      }
    },
    async close(): Promise<void> {
      await Promise.all([documentPool.close(), ocrPool.close()]);
    },
  };
}
